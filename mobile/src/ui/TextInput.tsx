import type { Ref } from 'react'
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY, useColors } from '../app/theme'

export interface TextInputProps extends NativeTextInputProps {
  /** Read by screen readers. */
  label: string
  /** Omits the border and padding, for text that is edited directly on a card. */
  isBorderless?: boolean
  isInvalid?: boolean
  ref?: Ref<NativeTextInput>
}

export function TextInput({ label, isBorderless, isInvalid, style, ...props }: TextInputProps) {
  const colors = useColors()
  const styles = useStyles()
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      scrollEnabled={!props.multiline}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        !isBorderless && styles.outlined,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  )
}

const useStyles = createStyles((colors) => ({
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
  // iOS misaligns a single-line input that has a line height.
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, verticalAlign: 'top' },
  outlined: {
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}))
