import { mapValues } from 'es-toolkit'
import { LIGHT_PALETTE } from '../../../data/palette'
import { PAGE_SIZES } from '../../../data/paper'
import type { PaperSize } from '../../../domain/settings'
import { formatPercent, formatRem } from '../layout/cssUnits'

// The style sheet and the pagination both read these lengths. All are in points.

export interface Font {
  size: number
  lineHeight: number
  isBold?: boolean
}

export const FONTS = {
  caption: { size: 8.5, lineHeight: 14, isBold: true },
  name: { size: 24, lineHeight: 32, isBold: true },
  assignment: { size: 14, lineHeight: 20 },
  field: { size: 10.5, lineHeight: 15 },
  heading: { size: 10.5, lineHeight: 15, isBold: true },
} satisfies Record<string, Font>

export const SPACING = { inset: 20, gap: 14, headingPadding: 7, border: 0.75 }

const PAGE_MARGIN = 46
const FOOTER_HEIGHT = FONTS.caption.lineHeight

/** `spacious` sets each label above its text. `compact` sets it to the left, within `textIndent`. */
const DENSITIES = {
  spacious: {
    bodyFont: { size: 12.5, lineHeight: 18.75 },
    rowPadding: 17,
    labelHeight: 24,
    textIndent: 25,
  },
  compact: {
    bodyFont: { size: 10, lineHeight: 14.25 },
    rowPadding: 6,
    labelHeight: 0,
    textIndent: 124,
  },
}

export type Density = keyof typeof DENSITIES

export type SheetMetrics = (typeof DENSITIES)[Density] & {
  /** The area inside the margins and above the footer. */
  contentWidth: number
  contentHeight: number
}

export function getSheetMetrics(paperSize: PaperSize, density: Density): SheetMetrics {
  const { width, height } = PAGE_SIZES[paperSize]
  return {
    ...DENSITIES[density],
    contentWidth: width - 2 * PAGE_MARGIN,
    contentHeight: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT,
  }
}

/**
 * No text has a fixed height or hidden overflow: text that exceeds the estimate pushes the footer
 * down and continues on an extra page. The floated `::before` is the page's minimum height.
 */
export function createSheetCss(paperSize: PaperSize, density: Density): string {
  const { bodyFont, contentWidth, contentHeight, ...rowLengths } = getSheetMetrics(
    paperSize,
    density,
  )
  const { rowPadding, labelHeight, textIndent } = mapValues(rowLengths, formatRem)
  const { inset, gap, headingPadding, border } = mapValues(SPACING, formatRem)
  const { accent, canvas, divider, soft } = LIGHT_PALETTE
  const margin = formatPercent(PAGE_MARGIN, PAGE_SIZES[paperSize].width)
  const bottomMargin = formatPercent(PAGE_MARGIN - FOOTER_HEIGHT, PAGE_SIZES[paperSize].width)
  const labelCss: Record<Density, string> = {
    spacious: `h3 { min-height: ${labelHeight} } h3 + p { margin-left: ${textIndent} }`,
    compact: `.row { display: flex } h3 { width: ${textIndent} } h3 + p { flex: 1 }`,
  }
  return `
.page { padding: ${margin} ${margin} ${bottomMargin}; box-decoration-break: clone }
.page::before { content: ''; float: left; padding-top: ${formatPercent(contentHeight, contentWidth)} }
header, .card { margin-bottom: ${gap}; border-radius: 1rem }
header { padding: ${inset}; background: ${soft} }
.caption { ${formatFont(FONTS.caption)}; color: ${accent} }
h1 { ${formatFont(FONTS.name)} }
.assignment { ${formatFont(FONTS.assignment)} }
dl { display: flex; gap: ${gap}; margin-top: ${gap}; padding-top: ${gap} }
dl { border-top: ${border} solid ${accent}40 }
dl > div { flex: auto; min-width: 22% }
dd { ${formatFont(FONTS.field)} }
.running-header { ${formatFont(FONTS.heading)}; padding: 0 ${inset} ${gap}; color: ${accent} }
.card { border: ${border} solid ${divider} }
h2 { ${formatFont(FONTS.heading)}; padding: ${headingPadding} ${inset} }
h2 { border-radius: 1rem 1rem 0 0; background: ${canvas} }
.row { ${formatFont(bodyFont)}; padding: ${rowPadding} ${inset} }
* + .row { border-top: ${border} solid ${divider} }
.row p { white-space: pre-line; unicode-bidi: plaintext }
h3 { display: flex; gap: 0.65em; font-size: inherit; break-after: avoid }
.icon { flex: none; width: 1.35em; height: ${formatRem(bodyFont.lineHeight)} }
${labelCss[density]}
footer { clear: both; display: flex; justify-content: space-between; padding: 0 ${inset} }`
}

function formatFont({ size, lineHeight, isBold }: Font): string {
  const weight = isBold ? 700 : 400
  return `font-size: ${formatRem(size)}; line-height: ${formatRem(lineHeight)}; font-weight: ${weight}`
}
