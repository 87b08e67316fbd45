import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { type ColorRole, TYPOGRAPHY, useColors } from '../app/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY
  color?: ColorRole
  isCentered?: boolean
  /** Uses figures of equal width, for timers and counts. */
  isTabular?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors()
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
