import { chromium } from '@playwright/test'
import { afterAll, onTestFinished } from 'vitest'
import { findChromium } from '../../test/support/chromium'

const browser = await chromium.launch({ executablePath: findChromium() })
afterAll(() => browser.close())

/** A page in a new browser context, closed at the end of the test. */
export async function createPage(contextOptions = {}) {
  const context = await browser.newContext({ locale: 'en-US', ...contextOptions })
  onTestFinished(() => context.close())
  return context.newPage()
}
