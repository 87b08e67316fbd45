import { describe, expect, it } from 'vitest'
import { DEFAULT_SETTINGS } from '../../domain/settings'
import { getPaperSize } from './paperSize'

describe('getPaperSize', () => {
  it.each([
    ['US', 'letter'],
    ['mx', 'letter'],
    ['GB', 'a4'],
    [undefined, 'a4'],
  ])('maps region %s to %s', (regionCode, expected) => {
    expect(getPaperSize(DEFAULT_SETTINGS, regionCode)).toBe(expected)
  })

  it('prefers the setting to the region', () => {
    expect(getPaperSize({ ...DEFAULT_SETTINGS, paperSize: 'a4' }, 'US')).toBe('a4')
  })
})
