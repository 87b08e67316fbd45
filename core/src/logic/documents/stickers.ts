import { DOCUMENT_WORDING } from '../../data/documentWording'
import { LABEL_STOCKS, type LabelStockId } from '../../data/labelStock'
import type { Notebook } from '../../domain/notebook'
import type { PrintableDocument } from '../../ports/files'
import { formatFullName } from '../names'
import { getExportLanguage } from '../queries'
import { getById } from '../records'
import { formatShareLink } from '../sharing/link'
import { listAssignmentEntries } from './assignmentEntries'
import { createGridDocument } from './layout/gridDocument'
import { type Markup, markup } from './layout/markup'
import { renderQrCode } from './layout/qrCode'
import { renderSectionIcon } from './layout/sectionIcon'
import { createStickerCss, fitSticker, type StickerLayout, type StickerRow } from './stickerLayout'

interface StickerOptions {
  assignmentId: string
  stockId: LabelStockId
  /** The first unused label of the first sheet, counted from 0 along the rows. */
  startIndex: number
  /** Adds the QR code of each student's profile. */
  viewerUrl?: string
}

/** A sticker for each student of the assignment's class. Throws if the class is empty. */
export function buildStickers(
  notebook: Notebook,
  { assignmentId, stockId, startIndex, viewerUrl }: StickerOptions,
): PrintableDocument {
  const stock = LABEL_STOCKS[stockId]
  const labelCount = stock.rowCount * stock.columnCount
  if (!Number.isInteger(startIndex) || startIndex < 0 || startIndex >= labelCount) {
    throw new RangeError(`startIndex ${startIndex} is not an integer from 0 to ${labelCount - 1}`)
  }
  const entries = listAssignmentEntries(notebook, assignmentId)
  if (entries.length === 0) throw new RangeError(`No students for assignmentId ${assignmentId}`)

  const assignmentTitle = getById(notebook.assignments, assignmentId).title
  const hasQrCode = viewerUrl !== undefined
  const stickers = entries.map(({ student, note }) => {
    const language = getExportLanguage(notebook, student)
    const { strengths = '', nextSteps = '' } = note?.content.sections ?? {}
    const content = {
      language,
      name: formatFullName(student),
      assignmentTitle,
      strengths,
      nextSteps,
    }
    const text = renderText(fitSticker(content, stock, hasQrCode))
    const qrCode = hasQrCode ? renderQrCode(formatShareLink(viewerUrl, student.share)) : undefined
    return markup`<div class="sticker" lang="${language}">${text}${qrCode}</div>`
  })
  const usedLabels = Array.from({ length: startIndex }, () => undefined)

  return createGridDocument({
    titleParts: [DOCUMENT_WORDING[notebook.settings.exportLanguage].stickersTitle, assignmentTitle],
    grid: stock,
    css: createStickerCss(stock, hasQrCode),
    cells: [...usedLabels, ...stickers],
  })
}

/** The line clamps keep the text on its label even in a font wider than the estimate. */
function renderText({ name, nameLineCount, assignmentTitle, rows }: StickerLayout): Markup {
  return markup`<div class="text">
    <h2 class="clamp" style="-webkit-line-clamp:${nameLineCount}"><bdi>${name}</bdi></h2>
    <p class="clamp muted"><bdi>${assignmentTitle}</bdi></p>
    ${rows.map(renderRow)}
  </div>`
}

/** `dir="auto"` skips `<bdi>`, so the row takes its direction from `text`, not from `label`. */
function renderRow({ section, label, text, lineCount }: StickerRow): Markup {
  const labelledText = markup`<bdi class="${section}">${label}</bdi>${text}`
  return markup`<div class="row" dir="auto">
    ${renderSectionIcon(section)}
    <p class="clamp" style="-webkit-line-clamp:${lineCount}">${labelledText}</p>
  </div>`
}
