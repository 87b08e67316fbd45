import type { PaperSize } from '../domain/settings'

/** Equal cells on a page, with no gap between rows. Lengths are in millimetres. */
export interface PageGrid {
  paperSize: PaperSize
  rowCount: number
  columnCount: number
  cellWidth: number
  cellHeight: number
  columnPitch: number
  left: number
  top: number
}

export interface LabelStock extends PageGrid {
  sticker: { fontSizePt: number; paddingXMm: number; paddingYMm: number; qrSizeMm: number }
}

/** Avery product codes. */
export const LABEL_STOCK_IDS = ['5160', '5163', 'L7160', 'L7163'] as const
export type LabelStockId = (typeof LABEL_STOCK_IDS)[number]

export const DEFAULT_LABEL_STOCK_IDS: Record<PaperSize, LabelStockId> = {
  a4: 'L7163',
  letter: '5163',
}

export const LABEL_STOCKS: Record<LabelStockId, LabelStock> = {
  '5160': {
    paperSize: 'letter',
    rowCount: 10,
    columnCount: 3,
    cellWidth: 66.68,
    cellHeight: 25.4,
    columnPitch: 69.85,
    left: 4.78,
    top: 12.7,
    sticker: { fontSizePt: 6.75, paddingXMm: 2.5, paddingYMm: 1.5, qrSizeMm: 23 },
  },
  '5163': {
    paperSize: 'letter',
    rowCount: 5,
    columnCount: 2,
    cellWidth: 101.6,
    cellHeight: 50.8,
    columnPitch: 106.36,
    left: 3.96,
    top: 12.7,
    sticker: { fontSizePt: 9.5, paddingXMm: 4.5, paddingYMm: 3, qrSizeMm: 28 },
  },
  L7160: {
    paperSize: 'a4',
    rowCount: 7,
    columnCount: 3,
    cellWidth: 63.5,
    cellHeight: 38.1,
    columnPitch: 66.04,
    left: 7.2,
    top: 15.15,
    sticker: { fontSizePt: 7.25, paddingXMm: 3, paddingYMm: 2.5, qrSizeMm: 23 },
  },
  L7163: {
    paperSize: 'a4',
    rowCount: 7,
    columnCount: 2,
    cellWidth: 99.06,
    cellHeight: 38.1,
    columnPitch: 101.6,
    left: 4.67,
    top: 15.15,
    sticker: { fontSizePt: 8, paddingXMm: 4, paddingYMm: 2.5, qrSizeMm: 27 },
  },
}
