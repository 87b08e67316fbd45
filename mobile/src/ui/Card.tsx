import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../app/theme'

export function Card({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return <View style={[styles.card, styles.padded]}>{children}</View>
}

/** A card whose children are full-width rows, separated by dividers. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const rows = Children.toArray(children)
  return (
    <View style={styles.card}>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  )
}

/** One row of a card. Consecutive segments form a card in a virtualized list. */
export function CardSegment({
  index,
  count,
  children,
}: {
  index: number
  count: number
  children: ReactNode
}) {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.segment,
        index === 0 ? styles.first : styles.divided,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: '0 1px 3px rgba(16, 32, 27, 0.08)',
  },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  segment: { backgroundColor: colors.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}))
