import { StyleSheet } from 'react-native'
import { SPACING } from '../app/theme'
import { ProgressBar } from './ProgressBar'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface MeterRowProps {
  title: string
  caption: string
  value: number
  max: number
  onPress: () => void
}

export function MeterRow({ title, caption, value, max, onPress }: MeterRowProps) {
  return (
    <Touchable label={`${title}, ${caption}`} onPress={onPress} style={styles.row}>
      <Text variant="strong">{title}</Text>
      {max > 0 && <ProgressBar label={caption} value={value} max={max} />}
      <Text variant="caption" color="textMuted" isTabular>
        {caption}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})
