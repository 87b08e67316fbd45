import { DOCUMENT_WORDING } from '../../data/documentWording'
import type { PageGrid } from '../../data/labelStock'
import { LIGHT_PALETTE } from '../../data/palette'
import { PAGE_SIZES, POINTS_PER_MM } from '../../data/paper'
import type { Notebook } from '../../domain/notebook'
import type { PaperSize } from '../../domain/settings'
import type { Student } from '../../domain/student'
import type { PrintableDocument } from '../../ports/files'
import { formatFullName } from '../names'
import { getExportLanguage, listStudents } from '../queries'
import { getById } from '../records'
import { formatShareLink } from '../sharing/link'
import { convertMmToEm, formatPercent, formatRem } from './layout/cssUnits'
import { createGridDocument } from './layout/gridDocument'
import { type Markup, markup } from './layout/markup'
import { BOLD_WIDTH_RATIO, estimateWidthEm } from './layout/measureText'
import { renderQrCode } from './layout/qrCode'

const CARD_GRID = { rowCount: 4, columnCount: 2, cellWidth: 93, cellHeight: 64, columnPitch: 93 }
const PADDING_MM = 6
const NAME_SIZE_PT = 15

// The negative margins of `.qr` align its modules, rather than its quiet zone, with the text.
const CARD_CSS = `
.cell { border: dashed ${LIGHT_PALETTE.outline}; border-width: 0 thin thin 0 }
.cell:nth-child(${CARD_GRID.columnCount}n + 1) { border-left-width: thin }
.cell:nth-child(-n + ${CARD_GRID.columnCount}) { border-top-width: thin }
.card {
  display: flex;
  flex-direction: column;
  justify-content: center;
  height: 100%;
  padding: 0 ${formatPercent(PADDING_MM, CARD_GRID.cellWidth)};
  font-size: ${formatRem(9)};
  line-height: 1.35;
}
.card > * { flex: none }
h2, .brand { font-weight: 700; color: ${LIGHT_PALETTE.accent} }
h2 { font-size: ${formatRem(NAME_SIZE_PT)} }
h2.long { font-size: ${formatRem(10)}; -webkit-line-clamp: 2 }
hr { margin: 0.8em 0 0.3em; border: 0; border-top: thin solid ${LIGHT_PALETTE.divider} }
.body { display: flex; align-items: center; gap: 0.5em }
.qr { flex: none; width: 46%; margin: 0 0 -2% -3.2% }
.notice, .brand { margin-top: 0.75em; font-size: ${formatRem(7.5)} }`

interface QrCardOptions {
  classId: string
  /** The students of the class who get a card. Cards are printed in register order. */
  viewerUrl: string
  paperSize: PaperSize
}

/** Cards to cut out and send home. Throws if the class has no student. */
export function buildQrCards(
  notebook: Notebook,
  { classId, viewerUrl, paperSize }: QrCardOptions,
): PrintableDocument {
  const { qrCardsTitle } = DOCUMENT_WORDING[notebook.settings.exportLanguage]
  return createGridDocument({
    titleParts: [qrCardsTitle, getById(notebook.classes, classId).name],
    grid: centerGrid(paperSize),
    css: CARD_CSS,
    cells: listStudents(notebook, classId).map((student) =>
      renderCard(notebook, student, viewerUrl),
    ),
  })
}

function centerGrid(paperSize: PaperSize): PageGrid {
  const { width, height } = PAGE_SIZES[paperSize]
  return {
    ...CARD_GRID,
    paperSize,
    left: (width / POINTS_PER_MM - CARD_GRID.columnCount * CARD_GRID.cellWidth) / 2,
    top: (height / POINTS_PER_MM - CARD_GRID.rowCount * CARD_GRID.cellHeight) / 2,
  }
}

function renderCard(notebook: Notebook, student: Student, viewerUrl: string): Markup {
  const language = getExportLanguage(notebook, student)
  const { scanInstruction, privacyNotice } = DOCUMENT_WORDING[language]
  const name = formatFullName(student)
  const nameWidthEm = convertMmToEm(CARD_GRID.cellWidth - 2 * PADDING_MM, NAME_SIZE_PT)
  const isLongName = estimateWidthEm(name) * BOLD_WIDTH_RATIO > nameWidthEm
  const className = getById(notebook.classes, student.classId).name
  const teacherName = notebook.settings.teacherName.trim()

  return markup`<div class="card" lang="${language}">
    <h2 class="${isLongName ? 'clamp long' : 'clamp'}"><bdi>${name}</bdi></h2>
    <p class="clamp muted"><bdi>${className}</bdi>${teacherName && markup` · <bdi>${teacherName}</bdi>`}</p>
    <hr>
    <div class="body">
      ${renderQrCode(formatShareLink(viewerUrl, student.share))}
      <div>
        <p>${scanInstruction}</p>
        <p class="notice muted">${privacyNotice}</p>
        <p class="brand">Saywell</p>
      </div>
    </div>
  </div>`
}
