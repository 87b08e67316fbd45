import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../app/theme'
import type { LabeledAction } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ChipProps extends LabeledAction {
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  isSelected?: boolean
  role?: 'radio' | 'checkbox'
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role,
}: ChipProps) {
  const styles = useStyles()
  const color = isSelected ? 'onAccent' : 'accent'
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role && isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.soft,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}))
