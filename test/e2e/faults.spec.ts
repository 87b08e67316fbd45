import { buildClass } from '../fakes/records'
import { DAY_MS } from '../fakes/runtime'
import { expect, test } from './support/fixtures'
import {
  createNote,
  createNotebook,
  createStudent,
  OFFLINE_MESSAGE,
  TRANSCRIPT,
} from './support/notebooks'
import { installScriptedTranscriber, limitStorageWrites } from './support/scriptedServices'
import { fetchCloudDocument, FIRESTORE_ORIGIN, publishProfile } from './support/sharing'

test.describe('storage', () => {
  test('a full disk is reported, and the save succeeds on retry', async ({ app, page }) => {
    await app.startNote(createNotebook())
    await limitStorageWrites(page, 0)
    await app.getField('Strengths').fill('Precious words.')
    await app.press('Save final')
    await expect(page.getByRole('alert')).toContainText("aren't saved yet")
    await expect(app.getField('Strengths')).toHaveValue('Precious words.')

    await limitStorageWrites(page, Infinity)
    await app.press('Save final')
    await expect(app.getSnackbar()).toHaveText('Note saved')
    await page.reload()
    await expect(app.getButton('Maya Okafor')).toContainText('Precious words.')
  })

  for (const writeCount of [0, 1, 2, 3]) {
    test(`a kill after ${writeCount} writes of a deletion leaves all of it or none`, async ({
      app,
      page,
    }) => {
      await app.launch(
        createNotebook({
          notes: [createNote('maya'), createNote('maya', { daysAgo: 5 }), createNote('leo')],
        }),
      )
      await app.openProfile()
      await app.press('Edit student', 'Delete student')
      await expect
        .poll(async () => (await app.readStoredNotebook()).entitlement.lastChecked)
        .toBeGreaterThan(0)
      await limitStorageWrites(page, writeCount)
      await app.press('Delete student')
      await expect(app.getSnackbar()).toBeVisible()

      await page.reload()
      await expect(app.getButton('Leo Bennett')).toBeVisible()
      await expect(app.getButton(/Strengths:/)).toHaveCount(writeCount === 0 ? 3 : 1)
    })
  }

  test('a corrupt record is reported and kept while the rest opens', async ({ app, page }) => {
    await app.launch(createNotebook({ notes: [createNote('maya')] }), {
      extraEntries: [['saywell/notes/1', '{"half a rec']],
    })
    await expect(app.getButton('Maya Okafor')).toBeVisible()
    await page.reload()
    await expect(page.getByRole('alert')).toContainText('1 damaged record was set aside.')
    await app.press('Review')
    expect(JSON.parse(await app.downloadFile('Save to a file'))).toEqual([
      { key: 'notes/1', value: '{"half a rec' },
    ])
  })

  test('data from a newer version is refused untouched', async ({ app }) => {
    const extraEntries = [['saywell/settings', '{"version":2,"records":[]}']]
    await app.launch(undefined, { extraEntries })
    await expect(app.getHeading('Update Saywell to continue')).toBeVisible()
    expect(await app.readStorageEntries()).toEqual(extraEntries)
  })
})

test.describe('recording', () => {
  test.beforeEach(async ({ app, page }) => {
    await installScriptedTranscriber(page)
    await app.startNote(createNotebook())
  })

  async function recordHandsFree(app) {
    await app.getButton('Record').press('Enter')
    await expect(app.page.getByRole('timer')).not.toHaveText('0:00')
  }

  test('leaving the foreground stops and saves the take', async ({ app, page }) => {
    await recordHandsFree(app)
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
      document.dispatchEvent(new Event('visibilitychange'))
    })
    await expect(app.getButton('Play recording 1')).toBeVisible()
  })

  test('going back while recording keeps the take in a draft', async ({ app }) => {
    await recordHandsFree(app)
    await app.press('Back', 'Maya Okafor')
    await expect(app.getButton('Play recording 1')).toBeVisible()
  })

  test('a take that ends at once leaves the microphone off', async ({ app, page }) => {
    await app.getButton('Record').press('Enter')
    await page.keyboard.press('Enter')
    await expect(app.getButton('Record')).toBeVisible()
    await expect(page.getByRole('timer')).toHaveCount(0)
  })

  test('a missing audio file is reported', async ({ app, page, context, baseURL }) => {
    await app.holdRecordButton()
    await app.press('Save draft')
    await expect(app.getSnackbar()).toHaveText('Draft saved')
    const devTools = await context.newCDPSession(page)
    await devTools.send('Storage.clearDataForOrigin', {
      origin: baseURL,
      storageTypes: 'indexeddb',
    })
    await page.reload()
    await app.press('Maya Okafor', 'Play recording 1')
    await expect(app.getSnackbar()).toHaveText('This recording is no longer on this phone.')
  })
})

test.describe('a double tap', () => {
  test.beforeEach(({ app }) => app.launch(createNotebook(), { isPro: true }))

  test('on Save adds one student', async ({ app }) => {
    await app.openClass()
    await app.press('Add student')
    await app.getField('First name').fill('Ann')
    await app.getField('Last name').fill('Lee')
    await app.getButton('Save').dblclick()
    await expect(app.getSnackbar()).toHaveText('Ann Lee added')
    expect((await app.readStoredNotebook()).students).toHaveLength(4)
  })

  test('on Import adds each student once', async ({ app }) => {
    await app.openClass()
    await app.press('Edit class', 'Import roster')
    await app.chooseFile('First name,Last name\nAnn,Lee\n')
    await app.getButton('Import 1 student').dblclick()
    await expect(app.getSnackbar()).toContainText('added')
    expect((await app.readStoredNotebook()).students).toHaveLength(4)
  })

  test('on "Start batch" does not skip the setup screen', async ({ app }) => {
    await app.openClass()
    await app.getButton('Start batch').dblclick({ delay: 40 })
    await app.getButton('Start batch').click({ trial: true })
    expect((await app.readStoredNotebook()).batch).toBeUndefined()
  })

  test("on a sheet's option does not press the record button beneath it", async ({ app }) => {
    await app.press('New feedback', 'Maya Okafor', 'Tone')
    await app.getControl('radio', 'Concise').dblclick({ delay: 40 })
    await expect(app.getButton('Tone')).toHaveText('Concise')
    await expect(app.getButton('Record')).toBeVisible()
  })

  for (const name of ['Skip', 'Save & next']) {
    test(`on "${name}" advances by one student`, async ({ app }) => {
      await app.startBatch()
      await app.getField('Strengths').fill('Neat work.')
      await app.getButton(name).dblclick()
      await app.getButton('Skip').click({ trial: true })
      await expect(app.getText('2 of 3')).toBeVisible()
    })
  }
})

test.describe('the connection', () => {
  const FIRESTORE_REQUESTS = `${FIRESTORE_ORIGIN}/**`
  let maya

  test.beforeEach(async ({ app }) => {
    maya = createStudent('Maya Okafor')
    await app.launch(createNotebook({ students: [maya] }), { isPro: true })
    await app.openProfile()
  })

  for (const [step, url] of [
    ['sign-in', /signInWithIdp/],
    ['the receipt check', /us-central1/],
    ['the upload', FIRESTORE_REQUESTS],
  ]) {
    test(`drops during ${step} and the status is unchanged`, async ({ app, page }) => {
      await page.route(url, (route) => route.abort())
      await app.press('Publish profile')
      await expect(app.getSnackbar()).toHaveText(OFFLINE_MESSAGE)
      await expect(app.getText('Not shared')).toBeVisible()
    })
  }

  test('drops during a revoke and the profile still reads "Shared"', async ({ app, page }) => {
    await publishProfile(app)
    await page.route(FIRESTORE_REQUESTS, (route) => route.abort())
    await app.press('Revoke')
    await expect(app.getSnackbar()).toHaveText(OFFLINE_MESSAGE)
    await expect(app.getText('Shared')).toBeVisible()
  })

  test('stalls after the upload is committed, which can still be revoked after a restart', async ({
    app,
    page,
  }) => {
    await page.route(FIRESTORE_REQUESTS, (route) => void route.fetch())
    await app.press('Publish profile')
    await expect(app.getSnackbar()).toContainText("didn't answer in 10 seconds", {
      timeout: 40_000,
    })
    expect(await fetchCloudDocument(maya)).toBeDefined()

    await page.reload()
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    await app.openProfile()
    await app.press('Revoke', 'Keep code')
    expect(await fetchCloudDocument(maya)).toBeUndefined()
  })
})

test('a plan that lapses in the middle of a batch keeps the draft', async ({ app, page }) => {
  const classes = [buildClass({ id: 'oldest', name: '6A English', createdAt: 0 }), buildClass()]
  await app.launch(createNotebook({ classes }), { isPro: true })
  await app.startBatch()
  await app.getField('Strengths').fill('Precious words.')
  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS)
  await app.press('Save & next')
  await expect(app.getSheet('Saywell Pro')).toContainText('read-only')
  await app.press('Cancel', 'Back')
  await expect(app.getButton('Zoë Álvarez')).toContainText(/Draft.*Precious words/)
})

test('a screen that crashes shows a way back, with the draft kept', async ({ app, page }) => {
  await app.startNote(createNotebook())
  // The editor formats the note's date on every render.
  await page.evaluate(() => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format')
    window.shouldFormatThrow = true
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        if (window.shouldFormatThrow) throw new Error('Injected render failure')
        return get.call(this)
      },
    })
  })
  await app.getField('Transcript').fill(TRANSCRIPT)
  await expect(app.getHeading('Something went wrong')).toBeVisible()

  await page.evaluate(() => (window.shouldFormatThrow = false))
  await app.press('Back to the Dashboard', 'Maya Okafor')
  await expect(app.getField('Transcript')).toHaveValue(TRANSCRIPT)
})
