import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/fixtures'
import { createTourNotebook, SCREEN_TOURS } from './support/screenTour'
import { getProfileLink, publishProfile, UNAVAILABLE_MESSAGE } from './support/sharing'

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_AA_TAGS)
    .exclude('#dev-panel')
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme })

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`the screens of ${tourName} have no WCAG AA violation`, async ({ app, page }) => {
        test.slow()
        await runTour(app, async (screenName, ...buttonNames) => {
          await app.press(...buttonNames)
          expect.soft(await listViolations(page), screenName).toEqual([])
        })
      })
    }

    test('the viewer has no WCAG AA violation', async ({ app, page }) => {
      const notebook = createTourNotebook()
      const [published, unpublished] = notebook.students
      await app.launch(notebook, { isPro: true })
      await app.openProfile()
      await publishProfile(app)

      for (const [student, heading] of [
        [published, 'Maya Okafor'],
        [unpublished, UNAVAILABLE_MESSAGE],
      ]) {
        await page.goto(getProfileLink(student))
        await expect(page.getByRole('heading', { name: heading })).toBeVisible()
        expect(await listViolations(page)).toEqual([])
      }
    })
  })
}
