import { test as base, expect } from '@playwright/test'
import { AppDriver } from './AppDriver'

export { expect }

export const test = base.extend({
  /** Also fails the test on any uncaught error in the page. */
  async app({ page }, use) {
    const app = new AppDriver(page)
    await use(app)
    expect(app.pageErrors).toEqual([])
  },

  /** Opens a page with no shared state, as on another person's device. */
  async openOtherDevice({ browser }, use) {
    const contexts = []
    await use(async (url) => {
      const context = await browser.newContext()
      contexts.push(context)
      const page = await context.newPage()
      if (url) await page.goto(url)
      return page
    })
    for (const context of contexts) await context.close()
  },
})
