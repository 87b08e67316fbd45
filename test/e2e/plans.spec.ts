import { buildClass } from '../fakes/records'
import { createReceipt } from './support/AppDriver'
import { expect, test } from './support/fixtures'
import {
  createNote,
  createNotebook,
  createNumberedStudents,
  createStudent,
  OFFLINE_MESSAGE,
  TRANSCRIPT,
} from './support/notebooks'

async function setStoreOutcome(app, outcome) {
  await app.getText('Dev').click()
  await app.page.getByRole('combobox').selectOption(outcome)
  await app.getText('Dev').click()
}

test.describe('adding an 11th student on the free plan', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(createNotebook({ students: createNumberedStudents(10) }))
    await app.openClass()
    await app.press('Add student')
    await app.getField('First name').fill('Ann')
    await app.getField('Last name').fill('Adams')
    await app.press('Save')
    await expect(app.getButton('Buy')).toBeVisible()
  })

  test('acceptance 1: the Upgrade sheet appears and no student is saved', async ({ app }) => {
    await expect(app.getSheet('Saywell Pro')).toContainText(
      'The free plan holds up to 10 students.',
    )
    await app.press('Cancel')
    expect((await app.readStoredNotebook()).students).toHaveLength(10)
  })

  test('a purchase resumes the save with the typed input', async ({ app }) => {
    await app.press('Buy')
    await expect(app.getButton('Ann Adams')).toBeVisible()
  })

  test('a cancelled purchase leaves the plan and the form as they were', async ({ app }) => {
    await setStoreOutcome(app, 'cancel')
    await app.press('Buy', 'Cancel')
    await expect(app.getField('First name')).toHaveValue('Ann')
    await app.press('Save')
    await expect(app.getSheet('Saywell Pro')).toBeVisible()
  })

  test('a failed purchase says that the plan is unchanged', async ({ app, page }) => {
    await setStoreOutcome(app, 'fail')
    await app.press('Buy')
    await expect(page.getByRole('alert')).toContainText('Your plan is unchanged.')
  })

  test('buying offline shows the offline message', async ({ app, page, context }) => {
    await context.setOffline(true)
    await app.press('Buy')
    await expect(page.getByRole('alert')).toHaveText(OFFLINE_MESSAGE)
  })

  test('restoring without a purchase says that none was found', async ({ app, page }) => {
    await app.press('Restore purchases')
    await expect(page.getByRole('alert')).toContainText('No active subscription')
  })
})

test('a second class opens the Upgrade sheet with the store price', async ({ app }) => {
  await app.launch(createNotebook())
  await app.openTab('Classes')
  await app.press('Add class')
  await expect(app.getSheet('Saywell Pro')).toContainText(/one active class.*\$29\.99 a year/)
})

for (const [reason, buttons] of [
  ['Roster import', ['Edit class', 'Import roster']],
  ['Printing QR codes', ['Print and share', 'Class QR roster']],
  ['Sharing with families', ['Maya Okafor', 'Publish profile']],
]) {
  test(`${reason} opens the Upgrade sheet on the free plan`, async ({ app }) => {
    await app.launch(createNotebook())
    await app.openClass()
    await app.press(...buttons)
    await expect(app.getSheet('Saywell Pro')).toContainText(`${reason} is part of Pro.`)
  })
}

test('Settings restores a purchase made on another phone', async ({ app }) => {
  await app.launch(createNotebook(), {
    extraEntries: [['local-billing/account-receipt', createReceipt()]],
  })
  await app.press('Settings', 'Restore purchases')
  await expect(app.getText(/^Paid until/)).toBeVisible()
})

test.describe('after a downgrade', () => {
  test.beforeEach(async ({ app, page }) => {
    const notebook = createNotebook({
      classes: [
        buildClass({ createdAt: 1 }),
        buildClass({ id: 'class-2', name: '6A English', createdAt: 2 }),
      ],
      students: [
        ...createNumberedStudents(12),
        createStudent('Maya Okafor', { classId: 'class-2' }),
      ],
      notes: [createNote('maya')],
    })
    await app.launch(notebook, { isPro: true })
    await app.getText('Dev').click()
    await Promise.all([page.waitForEvent('load'), app.press('Expire Pro')])
  })

  test('the oldest class stays editable with over 10 students', async ({ app }) => {
    await app.openProfile('First1 Last1')
    await app.press('New feedback')
    await app.structureText(TRANSCRIPT)
    await app.press('Save final')
    await expect(app.getSnackbar()).toHaveText('Note saved')
  })

  test('a note of another class is read-only and says why', async ({ app }) => {
    await app.press('Maya Okafor')
    await expect(app.getText(/This class is read-only, because/)).toBeVisible()
    await expect(app.getField('Transcript')).not.toBeEditable()
  })

  test('archiving warns if the class could not be brought back', async ({ app }) => {
    await app.openClass()
    await app.press('Edit class', 'Archive class')
    await expect(app.getSheet('Archive class')).toContainText('would need Pro')
  })

  test('a read-only note can still be exported', async ({ app }) => {
    expect(await app.copyText('Maya Okafor', 'Share note', 'Copy text')).toContain(
      'Reading is strong.',
    )
  })
})
