import { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent, OFFLINE_MESSAGE } from './support/notebooks'
import { fetchCloudDocument, getProfileLink, publishProfile } from './support/sharing'

const DELETE_STUDENT_BUTTONS = ['Edit student', 'Delete student', 'Delete student']
let maya

test.beforeEach(async ({ app }) => {
  maya = createStudent('Maya Okafor')
  await app.launch(
    createNotebook({ students: [maya, createStudent('Leo Bennett')], notes: [createNote('maya')] }),
    { isPro: true },
  )
  await app.openProfile()
  await publishProfile(app)
})

test('deleting a student revokes their profile', async ({ app }) => {
  await app.press(...DELETE_STUDENT_BUTTONS)
  await expect(app.getSnackbar()).toHaveText('Student deleted')
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

test('nothing local is deleted if revoking fails', async ({ app, context }) => {
  await context.setOffline(true)
  await app.press(...DELETE_STUDENT_BUTTONS)
  await expect(app.getSheet('Nothing was deleted')).toContainText(OFFLINE_MESSAGE)
  await app.press('Cancel')
  expect((await app.readStoredNotebook()).students).toHaveLength(2)
})

test('after a failed revoke the teacher may delete from this phone only', async ({
  app,
  context,
}) => {
  await context.setOffline(true)
  await app.press(...DELETE_STUDENT_BUTTONS)
  await expect(app.getSheet('Nothing was deleted')).toContainText(
    /1 shared profile or link may still be online.*Stop sharing everything/,
  )
  await app.press('Delete from this phone only')
  await expect(app.getSnackbar()).toHaveText('Student deleted')
})

test('a student who was never shared is deleted offline', async ({ app, context }) => {
  await context.setOffline(true)
  await app.press('Back', 'Leo Bennett', ...DELETE_STUDENT_BUTTONS)
  await expect(app.getSnackbar()).toHaveText('Student deleted')
})

test('deleting a published note offers to update the profile', async ({ app, openOtherDevice }) => {
  await app.press(/Reading is strong/, 'More actions', 'Delete note', 'Delete note')
  await app.getSheet('Family access').getByRole('button', { name: 'Update profile' }).click()
  await expect(app.getText('Shared')).toBeVisible()
  const viewer = await openOtherDevice(getProfileLink(maya))
  await expect(viewer.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible()
  await expect(viewer.getByText('Reading is strong.')).toHaveCount(0)
})

test('"Delete all data" revokes and signs out', async ({ app }) => {
  await app.press('Back', 'Back', 'Settings', 'Delete all data')
  await app.confirmByTyping('delete', 'Delete all data')
  await app.press('Skip', 'Settings')
  await expect(app.getText('Not signed in')).toBeVisible()
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

for (const [action, confirmation] of [
  ['Stop sharing everything', 'Nothing is shared any more'],
  ['Delete account', 'Account deleted'],
]) {
  test(`"${action}" works from a new phone on the free plan`, async ({ app, openOtherDevice }) => {
    const newPhone = new AppDriver(await openOtherDevice())
    newPhone.accountEmail = app.accountEmail
    await newPhone.launch()
    await newPhone.press('Skip', 'Settings', action, action)
    await expect(newPhone.getSnackbar()).toHaveText(confirmation)
    expect(await fetchCloudDocument(maya)).toBeUndefined()
  })
}
