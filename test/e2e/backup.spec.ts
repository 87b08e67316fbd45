import { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent } from './support/notebooks'
import { fetchCloudDocument, getProfileLink, publishProfile } from './support/sharing'

/** Starts and ends on a tab screen. */
async function createBackup(app) {
  await app.press('Settings', 'Back up')
  const recoveryCode = await app.readRecoveryCode()
  const file = await app.downloadFile('Save backup file')
  await app.press('It is saved', 'Back', 'Back')
  return { file, recoveryCode }
}

async function openBackup(app, { file, recoveryCode }) {
  await app.press('Settings', 'Restore')
  await app.chooseFile(file)
  await app.getField('Recovery code').fill(recoveryCode)
  await app.press('Open backup')
}

async function restoreOnNewPhone(page, backup, accountEmail) {
  const newPhone = new AppDriver(page)
  newPhone.accountEmail = accountEmail
  await newPhone.launch(undefined, { isPro: true })
  await newPhone.press('Skip')
  await openBackup(newPhone, backup)
  await newPhone.press('Restore this backup')
  await newPhone.openProfile()
  return newPhone
}

let maya

test.beforeEach(async ({ app }) => {
  maya = createStudent('Maya Okafor')
  await app.launch(
    createNotebook({ students: [maya], notes: [createNote('maya', { daysAgo: 40 })] }),
    { isPro: true },
  )
})

test('a new phone updates the profile behind the original link', async ({
  app,
  openOtherDevice,
}) => {
  await app.openProfile()
  await publishProfile(app)
  await app.press('Back', 'Back')
  const newPhone = await restoreOnNewPhone(
    await openOtherDevice(),
    await createBackup(app),
    app.accountEmail,
  )

  await newPhone.press('New feedback')
  await newPhone.structureText('Spelling is excellent.')
  await newPhone.press('Save final')
  await publishProfile(newPhone, 'Update profile')

  const viewer = await openOtherDevice(getProfileLink(maya))
  await expect(viewer.getByText('Spelling is excellent.')).toBeVisible()
  await expect(viewer.getByText('Reading is strong.')).toBeVisible()
})

test('a new phone revokes a profile that was published after the backup', async ({
  app,
  openOtherDevice,
}) => {
  const backup = await createBackup(app)
  await app.openProfile()
  await publishProfile(app)
  const newPhone = await restoreOnNewPhone(await openOtherDevice(), backup, app.accountEmail)
  await newPhone.press('Revoke', 'Keep code')
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

test('a wrong recovery code is refused', async ({ app, page }) => {
  await openBackup(app, { ...(await createBackup(app)), recoveryCode: 'AAAA-BBBB' })
  await expect(page.getByRole('alert')).toHaveText("That recovery code doesn't open this backup.")
})

test('a damaged file is refused', async ({ app, page }) => {
  const { file, recoveryCode } = await createBackup(app)
  await openBackup(app, { file: file.subarray(0, -1), recoveryCode })
  await expect(page.getByRole('alert')).toContainText('This backup is damaged.')
})

test('replacing existing records needs a typed confirmation', async ({ app }) => {
  const backup = await createBackup(app)
  await app.press('Maya Okafor', 'More actions', 'Delete note', 'Delete note')
  await openBackup(app, backup)
  await app.press('Restore this backup')
  await expect(app.getSheet('Replace everything')).toContainText('1 class, 1 student and 0 notes')
  await expect(app.getButton('Replace everything')).toBeDisabled()
  await app.confirmByTyping('replace', 'Replace everything')
  await expect(app.getButton('Maya Okafor')).toContainText('Reading is strong.')
})

test('the Dashboard reminder is hidden after a backup', async ({ app }) => {
  await expect(app.getButton('Back up')).toBeVisible()
  await createBackup(app)
  await expect(app.getButton('Back up')).toHaveCount(0)
})
