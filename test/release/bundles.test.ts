import { beforeAll, describe, expect, test } from 'vitest'
import { exportReleaseBundles, HAS_HERMES_COMPILER } from '../support/releaseBundles.mts'

const MAX_BUNDLE_BYTE_COUNT = 7_000_000
const DEVELOPMENT_PATH = /^(dev|test|node_modules\/@saywell\/dev)\/|\.test\.tsx?$/

let bundles

beforeAll(async () => {
  bundles = await exportReleaseBundles()
})

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the release entry', () => {
    expect(bundles[platform].sourcePaths).toContain('mobile/index.ts')
  })

  test('holds nothing from dev/ or test/', () => {
    expect(bundles[platform].sourcePaths.filter((path) => DEVELOPMENT_PATH.test(path))).toEqual([])
  })

  test.runIf(HAS_HERMES_COMPILER)('is under 7 MB of Hermes bytecode', () => {
    expect(bundles[platform].byteCount).toBeLessThan(MAX_BUNDLE_BYTE_COUNT)
  })
})
