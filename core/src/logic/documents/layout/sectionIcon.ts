import { SECTION_ICON_PATHS } from '../../../data/sectionIconPaths'
import { SECTION_KEYS, type SectionKey } from '../../../domain/sections'
import { type Markup, markup } from './markup'

function renderSymbol(section: SectionKey): Markup {
  const paths = SECTION_ICON_PATHS[section].map((path) => markup`<path d="${path}"/>`)
  return markup`<symbol id="${section}" viewBox="0 0 24 24">${paths}</symbol>`
}

/** Defines each icon once per document. `renderSectionIcon` references these definitions. */
export const SECTION_ICON_SPRITE = markup`<svg display="none">${SECTION_KEYS.map(renderSymbol)}</svg>`

export function renderSectionIcon(section: SectionKey): Markup {
  return markup`<svg class="icon ${section}"><use href="#${section}"/></svg>`
}
