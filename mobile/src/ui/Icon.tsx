import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'
import { type ColorRole, useColors } from '../app/theme'

interface IconProps {
  icon: LucideIcon
  color?: ColorRole
  size?: number
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'accent', size = 22 }: IconProps) {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  )
})
