import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { resolve } from 'node:path'
import { beforeAll, expect, it } from 'vitest'
import { buildFunctions } from '../scripts/buildFunctions.mjs'
import { createReceipt } from './support'

const OUTPUT_DIRECTORY = resolve('.cache/release-functions')
const BUNDLE_PATH = resolve(OUTPUT_DIRECTORY, 'index.js')

beforeAll(() =>
  buildFunctions({ entryPoint: 'web/functions/src/index.ts', outputDirectory: OUTPUT_DIRECTORY }),
)

it('grants Pro to nobody without a PurchaseVerifier', async () => {
  const { submitReceipt } = createRequire(import.meta.url)(BUNDLE_PATH)
  const request = { auth: { uid: 'teacher' }, data: { receipt: createReceipt() } }
  await expect(submitReceipt.run(request)).rejects.toMatchObject({ code: 'permission-denied' })
})

it('requires only Node modules and the packages that a deploy installs', () => {
  const { dependencies } = JSON.parse(readFileSync('web/functions/package.json', 'utf8'))
  const requireCalls = readFileSync(BUNDLE_PATH, 'utf8').matchAll(/require\("(?!node:)([^"/]+)/g)
  const packageNames = new Set(Array.from(requireCalls, ([, packageName]) => packageName))
  expect(packageNames).toEqual(new Set(Object.keys(dependencies)))
})
