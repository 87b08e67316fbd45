import { SECTION_LABELS } from '../../../data/sectionLabels'
import type { Language } from '../../../domain/language'
import type { PaperSize } from '../../../domain/settings'
import type { PrintableDocument } from '../../../ports/files'
import { createDocument } from '../layout/createDocument'
import { type Markup, markup } from '../layout/markup'
import { renderSectionIcon } from '../layout/sectionIcon'
import { paginateSheet } from './paginateSheet'
import type { Sheet, SheetCard, SheetRow } from './sheet'
import { createSheetCss, type Density, getSheetMetrics } from './sheetStyle'

interface SheetDocumentContent {
  titleParts: string[]
  paperSize: PaperSize
  density: Density
  /** Each starts on a new page and has its own page numbers. */
  sheets: Sheet[]
}

export function createSheetDocument(content: SheetDocumentContent): PrintableDocument {
  const { titleParts, paperSize, density, sheets } = content
  const metrics = getSheetMetrics(paperSize, density)
  return createDocument({
    titleParts,
    paperSize,
    css: createSheetCss(paperSize, density),
    pages: sheets.flatMap((sheet) => renderPages(sheet, paginateSheet(sheet, metrics))),
  })
}

function renderPages(sheet: Sheet, pages: SheetCard[][]): Markup[] {
  return pages.map((cards, index) => {
    const pageNumber = pages.length > 1 ? `${index + 1} / ${pages.length}` : undefined
    return markup`<div class="page" lang="${sheet.language}">
      ${index === 0 ? renderHeader(sheet) : renderRunningHeader(sheet)}
      ${cards.map((card) => renderCard(card, sheet.language))}
      <footer class="caption"><span>Saywell</span><span>${pageNumber}</span></footer>
    </div>`
  })
}

function renderHeader({ title, studentName, assignmentTitle, fields }: Sheet): Markup {
  const fieldItems = fields.map(
    ({ label, value }) =>
      markup`<div><dt class="caption">${label}</dt><dd><bdi>${value}</bdi></dd></div>`,
  )
  return markup`<header>
    <p class="caption">${title}</p>
    <h1><bdi>${studentName}</bdi></h1>
    ${assignmentTitle && markup`<p class="assignment"><bdi>${assignmentTitle}</bdi></p>`}
    <dl>${fieldItems}</dl>
  </header>`
}

function renderRunningHeader({ title, studentName }: Sheet): Markup {
  return markup`<p class="running-header">${title} · <bdi>${studentName}</bdi></p>`
}

function renderCard({ heading, rows }: SheetCard, language: Language): Markup {
  return markup`<section class="card">
    ${heading && markup`<h2>${heading}</h2>`}
    ${rows.map((row) => renderRow(row, language))}
  </section>`
}

function renderRow({ section, text }: SheetRow, language: Language): Markup {
  if (!section) return markup`<div class="row"><p>${text}</p></div>`
  return markup`<div class="row">
    <h3 class="${section}">${renderSectionIcon(section)}${SECTION_LABELS[language][section]}</h3>
    <p>${text}</p>
  </div>`
}
