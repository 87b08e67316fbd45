import type { LabelStock } from '@saywell/core/data/labelStock'
import { wording } from '@saywell/core/data/wording'
import { chunk, range } from 'es-toolkit'
import { View } from 'react-native'
import { createStyles, SPACING } from '../../app/theme'
import { Card } from '../../ui/Card'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'

interface LabelGridProps {
  stock: LabelStock
  startIndex: number
  onChange: (startIndex: number) => void
}

/** A picture of the sheet, on which the teacher taps the first free label. */
export function LabelGrid({ stock, startIndex, onChange }: LabelGridProps) {
  const styles = useStyles()
  const rows = chunk(range(stock.rowCount * stock.columnCount), stock.columnCount)
  return (
    <Card>
      <View role="radiogroup" aria-label={wording.printing.firstLabel} style={styles.grid}>
        {rows.map((indices, rowIndex) => (
          <Row key={rowIndex} gap="xs">
            {indices.map((index) => (
              <Touchable
                key={index}
                role="radio"
                label={wording.printing.formatLabel(index + 1)}
                aria-checked={index === startIndex}
                onPress={() => onChange(index)}
                style={[
                  styles.label,
                  index < startIndex && styles.used,
                  index === startIndex && styles.selected,
                ]}
              >
                <Text
                  variant="label"
                  color={index === startIndex ? 'onAccent' : 'textMuted'}
                  isCentered
                  isTabular
                >
                  {index + 1}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  grid: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  label: { flex: 1, borderRadius: SPACING.sm, backgroundColor: colors.soft },
  used: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
}))
