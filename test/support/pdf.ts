import { readFileSync } from 'node:fs'
import type { Browser } from '@playwright/test'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { POINTS_PER_MM } from '../../core/src/data/paper'
import { IOS_FEATURE_QUERY, IOS_PRINT_SCALE } from '../../core/src/logic/documents/layout/cssUnits'
import { collapseWhitespace } from '../../core/src/logic/normalizeText'
import type { PrintableDocument } from '../../core/src/ports/files'

const POINTS_PER_INCH = 72
const SCAN_DPI = 150

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } })

/** Prints with no margins and no scripts. `imitateIos` applies the iOS print scale and styles. */
export async function renderPdf(
  browser: Browser,
  { html, pageSize }: PrintableDocument,
  { imitateIos = false } = {},
): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false })
  try {
    await page.setContent(imitateIos ? html.replace(IOS_FEATURE_QUERY, '(display: block)') : html)
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
      scale: imitateIos ? IOS_PRINT_SCALE : 1,
    })
  } finally {
    await page.close()
  }
}

async function mapPages(pdf, readPage) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs')
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise
  const results = []
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    results.push(await readPage(await document.getPage(pageNumber), document))
  }
  await document.destroy()
  return results
}

/** The text of each page in drawing order, with each run of whitespace as one space. */
export function readPageTexts(pdf) {
  return mapPages(pdf, async (page) => {
    const { items } = await page.getTextContent()
    return collapseWhitespace(items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join(''))
  })
}

/** The text runs of each page. Edges are in millimetres from the top left corner of the page. */
export function readTextBoxes(pdf) {
  return mapPages(pdf, async (page) => {
    const viewport = page.getViewport({ scale: 1 / POINTS_PER_MM })
    return (await page.getTextContent()).items.map(({ str, transform, width, height }) => {
      const [x, y] = transform.slice(4)
      const [left, bottom] = viewport.convertToViewportPoint(x, y)
      const [right, top] = viewport.convertToViewportPoint(x + width, y + height)
      return { text: str, left, top, right, bottom }
    })
  })
}

/** The contents of the QR codes of each page, in reading order. */
export function decodePdfQrCodes(pdf) {
  return mapPages(pdf, async (page, document) => {
    const viewport = page.getViewport({ scale: SCAN_DPI / POINTS_PER_INCH })
    const { canvas } = document.canvasFactory.create(viewport.width, viewport.height)
    await page.render({ canvas, viewport }).promise
    return decodePngQrCodes(canvas.toBuffer('image/png'))
  })
}

/** The contents of the QR codes in `png`, in reading order. */
export async function decodePngQrCodes(png: Uint8Array): Promise<string[]> {
  const results = await readBarcodes(png, { formats: ['QRCode'] })
  return results
    .toSorted(({ position: first }, { position: second }) => {
      const verticalOffset = first.topLeft.y - second.topLeft.y
      const isSameRow = Math.abs(verticalOffset) < (first.bottomLeft.y - first.topLeft.y) / 2
      return isSameRow ? first.topLeft.x - second.topLeft.x : verticalOffset
    })
    .map(({ text }) => text)
}
