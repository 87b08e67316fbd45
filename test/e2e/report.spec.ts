import { expect, test } from './support/fixtures'
import { createNote, createNotebook } from './support/notebooks'

const getComment = (app) => app.getField('Report comment for Maya Okafor')

test.beforeEach(async ({ app }) => {
  const notes = [
    createNote('maya', { sections: { nextSteps: 'Check each answer.' } }),
    createNote('maya', { daysAgo: 20, nextStepMetAt: Date.now() }),
    createNote('maya', { daysAgo: 300, sections: { strengths: 'Handwriting is neat.' } }),
    createNote('leo', { sections: { strengths: 'Spelling is excellent.' } }),
  ]
  await app.launch(createNotebook({ notes }))
})

test.describe('for one student', () => {
  async function openReport(app) {
    await app.openProfile()
    await app.press('Print and share', 'Report draft')
  }

  test.beforeEach(({ app }) => openReport(app))

  test("the draft uses the teacher's sentences in the date range, once each", async ({ app }) => {
    await app.press('Draft comments')
    const sentences = (await getComment(app).inputValue()).match(
      /Reading is strong|Next time try a plan|Check each answer|Handwriting/g,
    )
    expect(sentences).toEqual(['Reading is strong', 'Next time try a plan', 'Check each answer'])
  })

  test('the draft stays within the character limit', async ({ app }) => {
    await app.getField('Character limit').fill('55')
    await app.press('Draft comments')
    await expect(getComment(app)).toHaveValue(/^.{10,54}\.$/)
  })

  test('an inverted date range is refused', async ({ app, page }) => {
    await app.press('To')
    await page.getByLabel('To', { exact: true }).fill('2001-01-01')
    await app.press('Draft comments')
    await expect(page.getByRole('alert')).toHaveText('The first date must not be after the last.')
  })

  test('an edit survives a restart', async ({ app, page }) => {
    await app.press('Draft comments')
    await getComment(app).fill('My own report.')
    await page.reload()
    await openReport(app)
    expect(await app.copyText('Draft comments', 'Copy the comment for Maya Okafor')).toBe(
      'My own report.',
    )
  })

  test('"Redraft" returns to the generated comment', async ({ app }) => {
    await app.press('Draft comments')
    await getComment(app).fill('My own report.')
    await app.press('Redraft')
    await expect(getComment(app)).toHaveValue(/^Reading is strong/)
  })
})

test('the class report exports every comment, with edits', async ({ app, page }) => {
  await app.openClass()
  await app.press('Print and share', 'Report drafts', 'Draft comments')
  await getComment(app).fill('My own report.')
  await app.press('Export PDF')
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /Leo Bennett.*Spelling is excellent.*Maya Okafor.*My own report/s,
  )
})
