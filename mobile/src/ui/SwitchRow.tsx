import { StyleSheet, Switch, View } from 'react-native'
import { SPACING, useColors } from '../app/theme'
import { Column } from './layout'
import { ListRow } from './ListRow'

interface SwitchRowProps {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <Column isFlexible>
        <ListRow title={title} subtitle={subtitle} />
      </Column>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onBand}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
})
