import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from '@playwright/test'
import { afterAll, onTestFinished } from 'vitest'

const findChromium = () =>
  process.env.PATH.split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => join(directory, name)))
    .find(existsSync)

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
})
afterAll(() => browser.close())

/** A page in a new browser context, closed at the end of the test. */
export async function createPage(contextOptions = {}) {
  const context = await browser.newContext({ locale: 'en-US', ...contextOptions })
  onTestFinished(() => context.close())
  return context.newPage()
}
