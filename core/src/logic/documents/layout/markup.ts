import { escape } from 'es-toolkit'

/** HTML that is already escaped. */
export interface Markup {
  readonly html: string
}

type MarkupValue = string | number | undefined | Markup | Markup[]

/** A template tag that escapes every interpolated string and omits `undefined`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + toHtml(values[index])).join('') }
}

function toHtml(value: MarkupValue): string {
  if (value === undefined) return ''
  if (Array.isArray(value)) return value.map(toHtml).join('')
  return typeof value === 'object' ? value.html : escape(String(value))
}
