import { decodePngQrCodes } from '../support/pdf'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent, OFFLINE_MESSAGE } from './support/notebooks'
import {
  fetchCloudDocument,
  getProfileLink,
  publishProfile,
  UNAVAILABLE_MESSAGE,
} from './support/sharing'

test.use({ deviceScaleFactor: 2 })

let maya, leo, requests

test.beforeEach(async ({ app, page }) => {
  maya = createStudent('Maya Okafor', { privateNote: 'Sits near the front' })
  leo = createStudent('Leo Bennett')
  requests = []
  page.on('request', (request) => requests.push(request))
  const notes = [
    createNote('maya'),
    createNote('maya', {
      daysAgo: 2,
      status: 'draft',
      sections: { strengths: 'Unfinished thought.' },
    }),
  ]
  await app.launch(createNotebook({ students: [maya, leo], notes }), { isPro: true })
  await app.openProfile()
})

test('acceptance 7: the QR code opens a read-only profile on another device', async ({
  app,
  openOtherDevice,
}) => {
  await publishProfile(app)
  const [link] = await decodePngQrCodes(
    await app.getControl('img', 'QR code for Maya Okafor').screenshot(),
  )
  const viewer = await openOtherDevice(link)
  await expect(viewer.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible()
  await expect(viewer.getByText('Reading is strong.')).toBeVisible()
  await expect(viewer.getByRole('textbox')).toHaveCount(0)
})

test('acceptance 8: a revoked profile is no longer available', async ({ app, openOtherDevice }) => {
  await publishProfile(app)
  const viewer = await openOtherDevice(getProfileLink(maya))
  await expect(viewer.getByText('Reading is strong.')).toBeVisible()
  await app.press('Revoke', 'Keep code')
  await viewer.reload()
  await expect(viewer.getByText(UNAVAILABLE_MESSAGE)).toBeVisible()
})

test('acceptance 9: editing a note makes the status "Needs update"', async ({ app }) => {
  await publishProfile(app)
  await app.press(/Reading is strong/)
  await app.getField('Strengths').fill('Reading is fluent.')
  await app.press('Save changes')
  await expect(app.getText('Needs update')).toBeVisible()
})

test('acceptance 10: publishing offline shows the message and changes nothing', async ({
  app,
  context,
}) => {
  await context.setOffline(true)
  await app.press('Publish profile')
  await expect(app.getSnackbar()).toHaveText(OFFLINE_MESSAGE)
  await expect(app.getText('Not shared')).toBeVisible()
  expect((await app.readStoredNotebook()).students).toEqual([maya, leo])
})

test('a publish refused offline does not appear after reconnecting', async ({ app, context }) => {
  await context.setOffline(true)
  await app.press('Publish profile')
  await expect(app.getSnackbar()).toHaveText(OFFLINE_MESSAGE)
  await context.setOffline(false)
  // A queued write would be sent before this later one.
  await app.press('Back', 'Leo Bennett')
  await publishProfile(app)
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

test('no request or stored document holds plaintext or the key', async ({
  app,
  openOtherDevice,
}) => {
  await publishProfile(app)
  const viewer = await openOtherDevice()
  viewer.on('request', (request) => requests.push(request))
  await viewer.goto(getProfileLink(maya))
  await expect(viewer.getByText('Reading is strong.')).toBeVisible()

  const { fields } = await fetchCloudDocument(maya)
  const transmitted = JSON.stringify([
    fields,
    atob(fields.ciphertext.stringValue),
    requests.map((request) => [request.url(), request.headers(), request.postData()]),
  ])
  expect(transmitted).toContain(maya.share.token)
  for (const secret of [maya.share.key, 'Okafor', '5B Maths', 'Reading is strong']) {
    expect(transmitted).not.toContain(secret)
  }
})

test('the app makes no request until the teacher shares, even when signed in', async ({
  app,
  page,
  baseURL,
}) => {
  await publishProfile(app)
  requests.length = 0
  await page.reload()
  await app.press('Settings')
  await expect(app.getText(app.accountEmail)).toBeVisible()
  expect(
    requests.map((request) => request.url()).filter((url) => !url.startsWith(baseURL)),
  ).toEqual([])
})

test('the viewer shows no draft or private note', async ({ app, openOtherDevice }) => {
  await publishProfile(app)
  const viewer = await openOtherDevice(getProfileLink(maya))
  await expect(viewer.getByText('Reading is strong.')).toBeVisible()
  await expect(viewer.getByText(/Unfinished thought|Sits near the front/)).toHaveCount(0)
})

test('resetting the code removes the old record permanently', async ({ app }) => {
  await publishProfile(app)
  await app.press('More sharing options', 'Reset QR code')
  await expect(app.getSheet('Reset QR code')).toContainText('stops working for good')
  await app.press('Reset QR code')
  await publishProfile(app)
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

test('a cancelled sign-in leaves the status as it was', async ({ app }) => {
  app.accountEmail = undefined
  await app.press('Publish profile')
  await expect(app.getSnackbar()).toHaveText('Sign-in was cancelled.')
  await expect(app.getText('Not shared')).toBeVisible()
})

test('publishing the class skips a revoked student', async ({ app }) => {
  await publishProfile(app)
  await app.press(
    'Revoke',
    'Keep code',
    'Back',
    'Print and share',
    'Publish class',
    'Publish 1 profile',
  )
  await expect(app.getButton('Leo Bennett, Shared')).toBeVisible()
  await expect(app.getButton('Maya Okafor')).toContainText('Revoked')
  expect(await fetchCloudDocument(maya)).toBeUndefined()
})

test('a record of another account is reported as such', async ({ app }) => {
  await publishProfile(app)
  await app.press('Back', 'Back', 'Settings', 'Sign out')
  await expect(app.getText('Not signed in')).toBeVisible()
  app.accountEmail = `other-${app.accountEmail}`
  await app.press('Back', '5B Maths', 'Maya Okafor', 'Revoke')
  await expect(app.getSnackbar()).toContainText('Another Google account published this.')
})

test.describe("a note's link", () => {
  let viewer

  test.beforeEach(async ({ app, openOtherDevice }) => {
    viewer = await openOtherDevice(
      await app.copyText(/Reading is strong/, 'Share note', 'Create link', 'Copy link'),
    )
    await expect(viewer.getByText('Reading is strong.')).toBeVisible()
  })

  test('is updated after an edit', async ({ app }) => {
    await app.getField('Strengths').fill('Reading is fluent.')
    await app.press('Save changes', /Reading is fluent/, 'Share note', 'Update link', 'Copy link')
    await viewer.reload()
    await expect(viewer.getByText('Reading is fluent.')).toBeVisible()
  })

  test('can be revoked', async ({ app }) => {
    await app.press('Share note', 'Revoke link')
    await expect(app.getSnackbar()).toHaveText('Link revoked')
    await viewer.reload()
    await expect(viewer.getByText(UNAVAILABLE_MESSAGE)).toBeVisible()
  })
})
