import { LIGHT_PALETTE, type Palette } from '@saywell/core/data/palette'
import { memoizeByReference } from '@saywell/core/logic/memoizeByReference'
import { createContext, use } from 'react'
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const RADIUS = { field: 12, card: 14, sheet: 18, pill: 999 } as const
export const MIN_TOUCH_SIZE = 44
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)'

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} satisfies ViewStyle

export const TYPOGRAPHY = {
  title: { fontFamily: 'Figtree_700Bold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'Figtree_600SemiBold', fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Figtree_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: 'Figtree_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>

export type ColorRole = keyof Palette

export const PaletteContext = createContext(LIGHT_PALETTE)

export function useColors(): Palette {
  return use(PaletteContext)
}

/** Returns a hook for a style sheet that is built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((colors: Palette) => StyleSheet.create(defineStyles(colors)))
  return function useStyles() {
    return getStyles(useColors())
  }
}
