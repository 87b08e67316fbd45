import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { MIN_TOUCH_SIZE } from '../app/theme'
import { blockSecondTap } from './DoubleTapGuard'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Read by screen readers. */
  label: string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: labelled, at least 44 points, and dimmed while pressed. */
export function Touchable({ label, role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={(event) => {
        blockSecondTap(event)
        onPress?.(event)
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
