import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../app/theme'

interface LayoutProps {
  children?: ReactNode
  gap?: keyof typeof SPACING | 'none'
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean
}

export function Column({ children, gap = 'sm', isFlexible }: LayoutProps) {
  return (
    <View style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible]}>
      {children}
    </View>
  )
}

export function Row({
  children,
  gap = 'sm',
  isFlexible,
  isWrapping,
}: LayoutProps & { isWrapping?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        gap !== 'none' && { columnGap: SPACING[gap] },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
})
