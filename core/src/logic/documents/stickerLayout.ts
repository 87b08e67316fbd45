import { DOCUMENT_WORDING } from '../../data/documentWording'
import type { LabelStock } from '../../data/labelStock'
import { SECTION_LABELS } from '../../data/sectionLabels'
import type { Language } from '../../domain/language'
import type { SectionKey } from '../../domain/sections'
import { splitSentences } from '../structuring/splitSentences'
import { convertMmToEm, formatPercent, formatRem } from './layout/cssUnits'
import { truncateSentences, truncateWords } from './layout/fitText'
import { BOLD_WIDTH_RATIO, estimateWidthEm, measureText } from './layout/measureText'

const LINE_HEIGHT_EM = 1.22
const NAME_SIZE_EM = 1.2
const ICON_COLUMN_EM = 1.4
const ROW_GAP_EM = 0.25
const MAX_NAME_LINE_COUNT = 2
/** On narrower lines the icon stands alone, because a label would displace the feedback. */
const MIN_LABELLED_WIDTH_EM = 18
/** The code's quiet zone serves as padding, so this only allows for printer misalignment. */
const QR_MARGIN_MM = 1

interface StickerContent {
  language: Language
  name: string
  assignmentTitle: string
  strengths: string
  nextSteps: string
}

export interface StickerRow {
  section: SectionKey
  /** Empty where the icon stands alone. */
  label: string
  text: string
  lineCount: number
}

export interface StickerLayout {
  name: string
  nameLineCount: number
  assignmentTitle: string
  rows: StickerRow[]
}

export function createStickerCss({ cellWidth, sticker }: LabelStock, hasQrCode: boolean): string {
  const paddingRight = hasQrCode ? QR_MARGIN_MM : sticker.paddingXMm
  const innerWidth = cellWidth - sticker.paddingXMm - paddingRight
  return `
.sticker {
  display: flex;
  align-items: center;
  height: 100%;
  padding: 0 ${formatPercent(paddingRight, cellWidth)} 0 ${formatPercent(sticker.paddingXMm, cellWidth)};
  font-size: ${formatRem(sticker.fontSizePt)};
  line-height: ${LINE_HEIGHT_EM};
}
.text, .row p { flex: 1; min-width: 0 }
h2 { font-size: ${NAME_SIZE_EM}em }
.row { display: flex; margin-top: ${ROW_GAP_EM}em }
.row p { white-space: pre-line }
.row bdi { font-weight: 700; unicode-bidi: normal }
.icon { flex: none; width: ${ICON_COLUMN_EM}em; height: ${LINE_HEIGHT_EM}em; padding-inline-end: 0.35em }
.qr { flex: none; width: ${formatPercent(sticker.qrSizeMm, innerWidth)} }`
}

/** Cuts `content` to what one label of `stock` holds. Blank sections get no row. */
export function fitSticker(
  content: StickerContent,
  stock: LabelStock,
  hasQrCode: boolean,
): StickerLayout {
  const { fontSizePt, paddingXMm, paddingYMm, qrSizeMm } = stock.sticker
  const rightInset = hasQrCode ? qrSizeMm + QR_MARGIN_MM : paddingXMm
  const widthEm = convertMmToEm(stock.cellWidth - paddingXMm - rightInset, fontSizePt)
  const heightEm = convertMmToEm(stock.cellHeight - 2 * paddingYMm, fontSizePt)

  const nameBox = {
    widthEm: widthEm / (NAME_SIZE_EM * BOLD_WIDTH_RATIO),
    maxLineCount: MAX_NAME_LINE_COUNT,
  }
  const name = truncateWords(content.name, nameBox)
  const nameLineCount = measureText(name, nameBox).lineCount
  const headerHeightEm = (nameLineCount * NAME_SIZE_EM + 1) * LINE_HEIGHT_EM
  const lineCount = Math.floor((heightEm - headerHeightEm - 2 * ROW_GAP_EM) / LINE_HEIGHT_EM)

  return {
    name,
    nameLineCount,
    assignmentTitle: truncateWords(content.assignmentTitle, { widthEm, maxLineCount: 1 }),
    rows: fitRows(content, widthEm - ICON_COLUMN_EM, lineCount),
  }
}

/**
 * Allots `totalLineCount` in this order: the first sentence of the next steps (up to half of the
 * lines), the first sentence of the strengths, the other next steps, the other strengths.
 */
function fitRows(content: StickerContent, widthEm: number, totalLineCount: number): StickerRow[] {
  const { language, strengths, nextSteps } = content

  function fitRow(section: SectionKey, fullText: string, maxLineCount: number): StickerRow {
    const label =
      widthEm < MIN_LABELLED_WIDTH_EM
        ? ''
        : DOCUMENT_WORDING[language].formatField(SECTION_LABELS[language][section], '')
    const box = { widthEm, indentEm: estimateWidthEm(label) * BOLD_WIDTH_RATIO, maxLineCount }
    const text = truncateSentences(fullText, box)
    return { section, label, text, lineCount: text === '' ? 0 : measureText(text, box).lineCount }
  }

  const [firstStep = ''] = splitSentences(nextSteps)
  const [firstStrength = ''] = splitSentences(strengths)
  const firstStepRow = fitRow('nextSteps', firstStep, Math.ceil(totalLineCount / 2))
  const firstStrengthRow = fitRow(
    'strengths',
    firstStrength,
    totalLineCount - firstStepRow.lineCount,
  )
  const nextStepsRow = fitRow('nextSteps', nextSteps, totalLineCount - firstStrengthRow.lineCount)
  const strengthsRow = fitRow('strengths', strengths, totalLineCount - nextStepsRow.lineCount)
  return [strengthsRow, nextStepsRow].filter((row) => row.lineCount > 0)
}
