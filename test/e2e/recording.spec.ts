import { expect, test } from './support/fixtures'
import { createNotebook } from './support/notebooks'
import { installScriptedTranscriber } from './support/scriptedServices'

test('acceptance 2: 20 seconds of speech become an editable transcript with its audio', async ({
  app,
  page,
}) => {
  test.slow()
  await app.startNote(createNotebook())
  await app.holdRecordButton(20)

  const transcript = app.getField('Transcript')
  await expect(transcript).toHaveValue(/strong.*spelling.*plan/is, { timeout: 240_000 })
  await expect(app.getField('Strengths')).toHaveValue(/strong/)
  await transcript.fill(`${await transcript.inputValue()} Lovely handwriting.`)
  await app.press('Save final')
  await expect(app.getSnackbar()).toHaveText('Note saved')

  await page.reload()
  await app.press('Maya Okafor', 'Play recording 1')
  await expect(app.getButton('Pause recording 1')).toBeVisible()
  await expect(transcript).toHaveValue(/strong.*Lovely handwriting/is)
})

test.describe('with a scripted recognizer', () => {
  let transcriber

  test.beforeEach(async ({ app, page }) => {
    transcriber = await installScriptedTranscriber(page)
    await app.startNote(createNotebook())
  })

  test('a tap records hands-free until the next tap', async ({ app, page }) => {
    await app.getButton('Record').press('Enter')
    await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/)
    await app.press('Stop recording')
    await expect(app.getButton('Play recording 1')).toBeVisible()
  })

  test('the level meter responds to speech', async ({ app }) => {
    await app.getButton('Record').press('Enter')
    await expect(app.getControl('progressbar', 'Microphone level')).toHaveAttribute(
      'aria-valuenow',
      /^[3-9]\d$/,
    )
  })

  test('a second take adds to the transcript and keeps the first recording', async ({ app }) => {
    await app.holdRecordButton()
    await transcriber.finish('Reading is strong.')
    await app.holdRecordButton()
    await transcriber.finish('Next time try a plan.')
    await expect(app.getField('Transcript')).toHaveValue(
      'Reading is strong.\nNext time try a plan.',
    )
    expect(await app.countAudioFiles()).toBe(2)
  })

  test('a failed transcription can be retried', async ({ app }) => {
    await app.holdRecordButton()
    await transcriber.fail()
    await app.press('Try again')
    await transcriber.finish('Reading is strong.')
    await expect(app.getField('Strengths')).toHaveValue('Reading is strong.')
  })

  test('an empty transcription keeps the audio', async ({ app }) => {
    await app.holdRecordButton()
    await transcriber.finish('')
    await expect(app.getText('No words were heard. The recording is kept.')).toBeVisible()
    expect(await app.countAudioFiles()).toBe(1)
  })

  test('removing the recording of a final note deletes its file at once', async ({ app }) => {
    await app.holdRecordButton()
    await transcriber.finish('Reading is strong.')
    await expect(app.getText('Template')).toBeVisible()
    await app.press('Save final', 'Maya Okafor', 'Remove recording 1', 'Remove recording')
    await expect.poll(() => app.countAudioFiles()).toBe(0)
  })

  test('a transcription that a restart interrupted resumes', async ({ app, page }) => {
    await app.holdRecordButton()
    await expect(app.getButton('Play recording 1')).toBeVisible()
    await page.reload()
    await transcriber.finish('Reading is strong.')
    await expect(app.getButton('Maya Okafor')).toContainText('Reading is strong.')
  })
})

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] })

  test('a banner links to the system settings and typing still works', async ({ app }) => {
    await app.startNote(createNotebook())
    await app.press('Record')
    await expect(app.getButton('Open settings')).toBeVisible()
    await app.structureText('Reading is strong.')
    await expect(app.getField('Strengths')).toHaveValue('Reading is strong.')
  })
})
