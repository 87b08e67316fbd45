import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import type { ColorRole } from '../app/theme'
import type { LabeledAction } from './Button'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export interface IconAction extends LabeledAction {
  icon: LucideIcon
}

interface IconButtonProps extends IconAction {
  color?: ColorRole
  size?: number
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'textMuted',
  size = 18,
}: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } })
