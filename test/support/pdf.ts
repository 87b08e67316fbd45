import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import type { Browser } from '@playwright/test'
import { unescape } from 'es-toolkit'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { POINTS_PER_MM } from '../../core/src/data/paper'
import { IOS_FEATURE_QUERY, IOS_PRINT_SCALE } from '../../core/src/logic/documents/layout/cssUnits'
import type { PrintableDocument } from '../../core/src/ports/files'

// Reading a PDF requires Poppler's `pdftotext` and `pdftoppm` on PATH.

const POINTS_PER_INCH = 72
const WORD_ELEMENT = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g

/** Edges are in millimetres from the top left corner of the page. */
export interface WordBox {
  text: string
  left: number
  top: number
  right: number
  bottom: number
}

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

/** The text of each page in drawing order, with each run of whitespace as one space. */
export function readPageTexts(pdf: Uint8Array): string[] {
  const pages = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f')
  return pages.slice(0, -1).map((text) => text.replace(/\s+/g, ' ').trim())
}

/** The words of each page. A box spans its font's height, which in CJK fonts far exceeds the ink. */
export function readWordBoxes(pdf: Uint8Array): WordBox[][] {
  const pages = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf).toString().split('<page ')
  return pages.slice(1).map((page) =>
    Array.from(page.matchAll(WORD_ELEMENT), ([, left, top, right, bottom, text]) => ({
      text: unescape(text),
      left: Number(left) / POINTS_PER_MM,
      top: Number(top) / POINTS_PER_MM,
      right: Number(right) / POINTS_PER_MM,
      bottom: Number(bottom) / POINTS_PER_MM,
    })),
  )
}

/** The contents of the QR codes of each page, in reading order. */
export async function decodePdfQrCodes(pdf: Uint8Array, { dpi = 150 } = {}): Promise<string[][]> {
  const pageCount = readPageTexts(pdf).length
  const pages: string[][] = []
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const options = ['-png', '-gray', '-singlefile', '-r', `${dpi}`, '-f', `${pageNumber}`, '-']
    pages.push(await decodePngQrCodes(runPoppler('pdftoppm', options, pdf)))
  }
  return pages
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

function runPoppler(command: string, options: string[], pdf: Uint8Array): Buffer {
  return execFileSync(command, options, { input: pdf, maxBuffer: Infinity })
}
