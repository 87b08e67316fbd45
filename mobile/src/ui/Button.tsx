import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { type ColorRole, RADIUS, SPACING, useColors } from '../app/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger'

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'soft' },
  text: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'card' },
}

export interface LabeledAction {
  label: string
  onPress: () => void
}

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant
  icon?: LucideIcon
  isBusy?: boolean
  isDisabled?: boolean
  /** Shares the width of its row equally with its siblings. */
  isFlexible?: boolean
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps) {
  const colors = useColors()
  const { foreground, background } = VARIANT_COLORS[variant]
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={18} />}
      <Text variant="strong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  filled: {
    minHeight: 48,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  flexible: { flex: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
})
