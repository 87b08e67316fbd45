import { LIGHT_PALETTE } from '../../../data/palette'
import { PAGE_SIZES } from '../../../data/paper'
import { SECTION_KEYS } from '../../../domain/sections'
import type { PaperSize } from '../../../domain/settings'
import type { PrintableDocument } from '../../../ports/files'
import { ROOT_FONT_SIZE_CSS } from './cssUnits'
import { formatFileStem } from './fileName'
import { type Markup, markup } from './markup'
import { SECTION_ICON_SPRITE } from './sectionIcon'

const BASE_CSS = `${ROOT_FONT_SIZE_CSS}
* { box-sizing: border-box; margin: 0 }
html {
  color: ${LIGHT_PALETTE.text};
  font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page + .page { break-before: page }
.muted { color: ${LIGHT_PALETTE.textMuted} }
.icon { fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
${SECTION_KEYS.map((key) => `.${key} { color: ${LIGHT_PALETTE[key]} }`).join('\n')}`

interface DocumentContent {
  /** The document's fixed title, then what it is about. They form the file name. */
  titleParts: string[]
  paperSize: PaperSize
  /** Not escaped: it must hold no user text. */
  css: string
  /** One element of class `page` each. */
  pages: Markup[]
}

export function createDocument({
  titleParts,
  paperSize,
  css,
  pages,
}: DocumentContent): PrintableDocument {
  if (pages.length === 0) throw new RangeError('A document requires at least one page')

  const pageSize = PAGE_SIZES[paperSize]
  const fileStem = formatFileStem(titleParts)
  const pageCss = `
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0 }
@media screen { body { width: ${pageSize.width}pt; margin: auto } }`
  const { html } = markup`<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${fileStem}</title>
<style>${{ html: BASE_CSS + pageCss + css }}</style>
</head>
<body>${SECTION_ICON_SPRITE}${pages}</body>
</html>`
  return { fileName: `${fileStem}.pdf`, html, pageSize }
}
