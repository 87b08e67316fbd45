import { unescape } from 'es-toolkit'
import type { PrintableDocument } from '../../core/src/ports/files'

/** The text of each page or cell of a document's HTML, for tests that run without a browser. */
export function readDocumentTexts(
  { html }: PrintableDocument,
  className: 'page' | 'cell',
): string[] {
  return html
    .split(new RegExp(`<div class="${className}"[^>]*>`))
    .slice(1)
    .map((part) =>
      unescape(part.replace(/<[^>]*>/g, ' '))
        .replace(/\s+/g, ' ')
        .trim(),
    )
}
