import { sumBy } from 'es-toolkit'
import { splitToFit } from '../layout/fitText'
import { BOLD_WIDTH_RATIO, measureText } from '../layout/measureText'
import type { Sheet, SheetCard, SheetRow } from './sheet'
import { type Font, FONTS, type SheetMetrics, SPACING } from './sheetStyle'

/** A row is split only if at least this many of its lines stay on the page. */
const MIN_SPLIT_LINE_COUNT = 3

/**
 * Returns the cards of each page. A card that does not fit below the previous one starts a new
 * page, and a card taller than a page is split, repeating its heading and the split row's label.
 */
export function paginateSheet(sheet: Sheet, metrics: SheetMetrics): SheetCard[][] {
  let page: SheetCard[] = []
  let freeHeight = metrics.contentHeight - measureHeader(sheet, metrics)
  const pages = [page]

  function startPage(): void {
    page = []
    pages.push(page)
    freeHeight = metrics.contentHeight - measureRunningHeader(sheet, metrics)
  }

  for (const card of sheet.cards) {
    const frameHeight = measureCardFrame(card, metrics)
    if (page.length > 0 && frameHeight + measureRows(card.rows, metrics) > freeHeight) startPage()

    let pendingRows = card.rows
    while (pendingRows.length > 0) {
      const [rows, remainingRows] = splitRows(pendingRows, freeHeight - frameHeight, metrics)
      page.push({ ...card, rows })
      freeHeight -= frameHeight + measureRows(rows, metrics)
      pendingRows = remainingRows
      if (pendingRows.length > 0) startPage()
    }
  }
  return pages
}

/** `fitting` is never empty, whatever `maxHeight` is, so pagination always terminates. */
function splitRows(
  rows: SheetRow[],
  maxHeight: number,
  metrics: SheetMetrics,
): [fitting: SheetRow[], remaining: SheetRow[]] {
  let freeHeight = maxHeight
  for (const [index, row] of rows.entries()) {
    const rowHeight = measureRows([row], metrics)
    if (rowHeight <= freeHeight) {
      freeHeight -= rowHeight
      continue
    }

    const { size, lineHeight } = metrics.bodyFont
    const lineCount = Math.floor((freeHeight - measureRowFrame(row, metrics)) / lineHeight)
    if (index > 0 && lineCount < MIN_SPLIT_LINE_COUNT) {
      return [rows.slice(0, index), rows.slice(index)]
    }

    const [text, remainder] = splitToFit(row.text, {
      widthEm: getTextWidth(row, metrics) / size,
      maxLineCount: Math.max(lineCount, 1),
    })
    const continuation = remainder === '' ? [] : [{ ...row, text: remainder }]
    return [
      [...rows.slice(0, index), { ...row, text }],
      [...continuation, ...rows.slice(index + 1)],
    ]
  }
  return [rows, []]
}

function measureHeader(sheet: Sheet, metrics: SheetMetrics): number {
  const width = getInnerWidth(metrics)
  const fieldWidth = width / sheet.fields.length - SPACING.gap
  const titleHeight =
    FONTS.caption.lineHeight +
    measureParagraph(sheet.studentName, FONTS.name, width) +
    (sheet.assignmentTitle ? measureParagraph(sheet.assignmentTitle, FONTS.assignment, width) : 0)
  const fieldsHeight =
    FONTS.caption.lineHeight +
    Math.max(...sheet.fields.map(({ value }) => measureParagraph(value, FONTS.field, fieldWidth)))
  return titleHeight + fieldsHeight + 2 * SPACING.inset + 3 * SPACING.gap + SPACING.border
}

function measureRunningHeader({ title, studentName }: Sheet, metrics: SheetMetrics): number {
  return (
    measureParagraph(`${title} · ${studentName}`, FONTS.heading, getInnerWidth(metrics)) +
    SPACING.gap
  )
}

/** The height of a card without its rows. */
function measureCardFrame({ heading }: SheetCard, metrics: SheetMetrics): number {
  const headingHeight = heading
    ? measureParagraph(heading, FONTS.heading, getInnerWidth(metrics)) + 2 * SPACING.headingPadding
    : 0
  return headingHeight + 2 * SPACING.border + SPACING.gap
}

/** The height of a row without its text. */
function measureRowFrame(row: SheetRow, { rowPadding, labelHeight }: SheetMetrics): number {
  return 2 * rowPadding + SPACING.border + (row.section ? labelHeight : 0)
}

function measureRows(rows: SheetRow[], metrics: SheetMetrics): number {
  return sumBy(
    rows,
    (row) =>
      measureParagraph(row.text, metrics.bodyFont, getTextWidth(row, metrics)) +
      measureRowFrame(row, metrics),
  )
}

function measureParagraph(text: string, font: Font, width: number): number {
  const widthEm = width / font.size / (font.isBold ? BOLD_WIDTH_RATIO : 1)
  return measureText(text, { widthEm }).lineCount * font.lineHeight
}

function getTextWidth(row: SheetRow, metrics: SheetMetrics): number {
  return getInnerWidth(metrics) - (row.section ? metrics.textIndent : 0)
}

function getInnerWidth({ contentWidth }: SheetMetrics): number {
  return contentWidth - 2 * (SPACING.inset + SPACING.border)
}
