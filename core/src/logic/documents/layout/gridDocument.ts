import { chunk } from 'es-toolkit'
import type { PageGrid } from '../../../data/labelStock'
import { PAGE_SIZES, POINTS_PER_MM } from '../../../data/paper'
import type { PrintableDocument } from '../../../ports/files'
import { createDocument } from './createDocument'
import { formatPercent } from './cssUnits'
import { type Markup, markup } from './markup'

interface GridContent {
  titleParts: string[]
  grid: PageGrid
  css: string
  /** In reading order. An `undefined` cell stays empty. */
  cells: (Markup | undefined)[]
}

/** Positions are percentages of the page, so the print scale cannot move a cell off its label. */
export function createGridDocument({
  titleParts,
  grid,
  css,
  cells,
}: GridContent): PrintableDocument {
  const pageWidth = PAGE_SIZES[grid.paperSize].width / POINTS_PER_MM
  // The page element ends at the last row. At full page height, rounding could add a blank page.
  const gridBottom = grid.top + grid.rowCount * grid.cellHeight
  const gridCss = `
.page { position: relative; padding-top: ${formatPercent(gridBottom, pageWidth)} }
.cell {
  position: absolute;
  overflow: hidden;
  width: ${formatPercent(grid.cellWidth, pageWidth)};
  height: ${formatPercent(grid.cellHeight, gridBottom)};
}
.clamp { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1; overflow: hidden }`

  function renderCell(content: Markup | undefined, index: number): Markup {
    const left = grid.left + (index % grid.columnCount) * grid.columnPitch
    const top = grid.top + Math.floor(index / grid.columnCount) * grid.cellHeight
    const style = `left:${formatPercent(left, pageWidth)};top:${formatPercent(top, gridBottom)}`
    return markup`<div class="cell" style="${style}">${content}</div>`
  }

  const pages = chunk(cells, grid.rowCount * grid.columnCount).map(
    (pageCells) => markup`<div class="page">${pageCells.map(renderCell)}</div>`,
  )
  return createDocument({ titleParts, paperSize: grid.paperSize, css: gridCss + css, pages })
}
