import { create as createQrCode } from 'qrcode'
import { describe, expect, it } from 'vitest'
import { renderQrCode } from './qrCode'

const LINK = `https://example.test/viewer#${'0a'.repeat(16)}.${'k'.repeat(43)}`
const { modules } = createQrCode([{ mode: 'byte', data: Buffer.from(LINK) }], { maskPattern: 2 })

describe('renderQrCode', () => {
  it('strokes exactly the dark modules', () => {
    const runs = [...renderQrCode(LINK).html.matchAll(/([hm])(\d+)/g)]
    const drawnModules = runs.flatMap(([, command, length]) =>
      Array(Number(length)).fill(command === 'h' ? 1 : 0),
    )

    expect(drawnModules).toEqual([...modules.data])
  })

  it('leaves a quiet zone of four modules', () => {
    const { html } = renderQrCode(LINK)

    expect(html).toContain(`viewBox="0 0 ${modules.size + 8} ${modules.size + 8}"`)
    expect(html).toContain('d="M4 4.5h7')
  })
})
