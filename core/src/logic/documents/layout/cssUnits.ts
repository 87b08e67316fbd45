import { round } from 'es-toolkit'
import { POINTS_PER_MM } from '../../../data/paper'

const POINTS_PER_REM = 10

/** WebKit on iOS can print CSS points this much larger than their nominal size. */
export const IOS_PRINT_SCALE = 1.07
/** A feature query that only WebKit on iOS matches. */
export const IOS_FEATURE_QUERY = '(-webkit-touch-callout: none)'

/** Every length is a percentage or in rem, so the root font size compensates for the iOS scale. */
export const ROOT_FONT_SIZE_CSS = `
html { font-size: ${POINTS_PER_REM}pt }
@supports ${IOS_FEATURE_QUERY} { html { font-size: ${round(POINTS_PER_REM / IOS_PRINT_SCALE, 3)}pt } }`

export function formatRem(lengthPt: number): string {
  return `${round(lengthPt / POINTS_PER_REM, 4)}rem`
}

export function formatPercent(length: number, totalLength: number): string {
  return `${round((100 * length) / totalLength, 3)}%`
}

export function convertMmToEm(lengthMm: number, fontSizePt: number): number {
  return (lengthMm * POINTS_PER_MM) / fontSizePt
}
