import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createFakeRuntime } from '../../../../test/fakes/runtime'
import { createShare } from './createShare'
import { formatShareLink, parseLinkFragment } from './link'

const VIEWER_URL = 'https://viewer.example/viewer'
const shareArbitrary = fc.string().map((seed) => createShare(createFakeRuntime(seed)))
const share = createShare(createFakeRuntime())
const { token, key } = share

it('puts the token and the key, and nothing else, in the fragment', () => {
  expect(formatShareLink(VIEWER_URL, share)).toBe(`${VIEWER_URL}#${token}.${key}`)
})

it('reads a link whatever is appended to it', () => {
  fc.assert(
    fc.property(shareArbitrary, fc.string({ unit: 'grapheme' }), (randomShare, suffix) => {
      const { hash } = new URL(formatShareLink(VIEWER_URL, randomShare) + suffix)
      expect(parseLinkFragment(hash)).toEqual({ token: randomShare.token, key: randomShare.key })
    }),
  )
})

it('reads a percent-encoded separator', () => {
  expect(parseLinkFragment(`#${token}%2E${key}`)).toEqual({ token, key })
})

it('rejects a fragment truncated at any index', () => {
  const fragment = `#${token}.${key}`
  for (let length = 0; length < fragment.length; length += 1) {
    expect(parseLinkFragment(fragment.slice(0, length))).toBeUndefined()
  }
})

it('rejects random text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ size: 'large' }),
    fc.string({ unit: 'binary', size: 'large' }),
  )
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseLinkFragment(text)).toBeUndefined()
    }),
  )
})
