import { range } from 'es-toolkit'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook } from './support/notebooks'

test('acceptance 6: a theme on two final notes is listed as recurring', async ({ app }) => {
  await app.launch(
    createNotebook({ notes: [createNote('maya', { content: { themes: ['Fractions'] } })] }),
  )
  await app.openProfile()
  await app.press('New feedback')
  await app.getField('Strengths').fill('Clear diagrams.')
  await app.getField('Add a theme').fill(' fractions')
  await app.press('Save final')
  await expect(app.getHeading('Recurring themes')).toBeVisible()
  await expect(app.getText('fractions (2)')).toBeVisible()
})

test('the Dashboard shows the last 10 notes', async ({ app }) => {
  await app.launch(
    createNotebook({ notes: range(12).map((daysAgo) => createNote('maya', { daysAgo })) }),
  )
  await expect(app.getButton('Maya Okafor')).toHaveCount(10)
})

test('a draft does not count towards coverage', async ({ app }) => {
  await app.launch(
    createNotebook({ notes: [createNote('maya'), createNote('leo', { status: 'draft' })] }),
  )
  await expect(app.getText('1/3 students have feedback in the last 30 days')).toBeVisible()
})

test('the Dashboard leads to the drafts', async ({ app }) => {
  await app.launch(
    createNotebook({ notes: [createNote('maya'), createNote('leo', { status: 'draft' })] }),
  )
  await app.press('Show drafts')
  await expect(app.getButton(/Reading is strong/)).toHaveText([/Leo Bennett/])
})

test('the coverage bar opens the students who have waited longest', async ({ app }) => {
  await app.launch(
    createNotebook({ notes: [createNote('zoë'), createNote('leo', { daysAgo: 40 })] }),
  )
  await app.press('5B Maths')
  await expect(app.getButton(/Okafor|Bennett|Álvarez/)).toHaveText([/Maya/, /Leo/, /Zoë/])
})
