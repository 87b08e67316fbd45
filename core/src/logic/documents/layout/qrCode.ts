import { utf8fromString } from '@exodus/bytes/utf8.js'
import { type BitMatrix, create as createQrCode } from 'qrcode'
import { type Markup, markup } from './markup'

const QUIET_ZONE_MODULES = 4
/**
 * Scoring all eight masks is most of the encoding cost. A link's token and key are random, so its
 * modules are evenly spread under any mask.
 */
const MASK_PATTERN = 2

/** An SVG of class `qr`, quiet zone included. */
export function renderQrCode(link: string): Markup {
  const { modules } = createQrCode([{ mode: 'byte', data: utf8fromString(link) }], {
    errorCorrectionLevel: 'M',
    maskPattern: MASK_PATTERN,
  })
  const size = modules.size + 2 * QUIET_ZONE_MODULES
  const path = Array.from({ length: modules.size }, (_, row) => traceRow(modules, row)).join('')
  return markup`<svg class="qr" viewBox="0 0 ${size} ${size}"><path stroke="#000" d="${path}"/></svg>`
}

/** SVG path data with one horizontal stroke for each run of dark modules in `row`. */
function traceRow(modules: BitMatrix, row: number): string {
  let path = `M${QUIET_ZONE_MODULES} ${QUIET_ZONE_MODULES + row + 0.5}`
  let runStart = 0
  for (let column = 1; column <= modules.size; column++) {
    const runValue = modules.get(row, runStart)
    if (column < modules.size && modules.get(row, column) === runValue) continue
    path += runValue ? `h${column - runStart}` : `m${column - runStart} 0`
    runStart = column
  }
  return path
}
