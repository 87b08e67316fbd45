import { unescape } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { markup } from './markup'

describe('markup', () => {
  it('escapes any string reversibly', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        const { html } = markup`${text}`
        expect(html).not.toMatch(/[<>"']/)
        expect(unescape(html)).toBe(text)
      }),
    )
  })

  it('escapes nested markup once', () => {
    const items = ['a&b', '<c>'].map((text) => markup`<li>${text}</li>`)

    expect(markup`<ul>${items}</ul>`.html).toBe('<ul><li>a&amp;b</li><li>&lt;c&gt;</li></ul>')
  })

  it('omits undefined but not zero', () => {
    expect(markup`${undefined}|${0}`.html).toBe('|0')
  })
})
