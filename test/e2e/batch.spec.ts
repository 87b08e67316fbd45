import { buildAssignment } from '../fakes/records'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, TRANSCRIPT } from './support/notebooks'
import { installScriptedTranscriber } from './support/scriptedServices'

test.describe('a batch of three', () => {
  let transcriber

  test.beforeEach(async ({ app, page }) => {
    transcriber = await installScriptedTranscriber(page)
    await app.launch(createNotebook())
    await app.startBatch()
  })

  test('acceptance 5: save, skip and save give two final notes and coverage of 2/3', async ({
    app,
  }) => {
    await app.structureText(TRANSCRIPT)
    await app.press('Save & next')
    await expect(app.getText('2 of 3')).toBeVisible()
    await app.press('Skip')
    await app.structureText(TRANSCRIPT)
    await app.press('Save & next')
    await expect(app.getText('2 saved, 1 skipped')).toBeVisible()
    await app.press('Done')

    await expect(app.getText('2/3 students have feedback in the last 30 days')).toBeVisible()
    expect((await app.readStoredNotebook()).notes).toMatchObject([
      { studentId: 'maya', status: 'final' },
      { studentId: 'zoë', status: 'final' },
    ])
  })

  test('a student takes two gestures, both within reach without scrolling', async ({ app }) => {
    await expect(app.getButton('Record')).toBeInViewport({ ratio: 1 })
    await app.holdRecordButton()
    await transcriber.finish(`${TRANSCRIPT} `.repeat(8))
    await expect(app.getText('Template')).toBeVisible()
    await expect(app.getButton('Save & next')).toBeInViewport({ ratio: 1 })
    await app.press('Save & next')

    await expect(app.getHeading('Leo Bennett')).toBeVisible()
    expect((await app.readStoredNotebook()).notes).toMatchObject([
      { studentId: 'zoë', status: 'final' },
    ])
  })

  test('a slow transcript is saved to the student it was recorded for', async ({ app }) => {
    await app.holdRecordButton()
    await app.press('Save & next')
    await expect(app.getHeading('Leo Bennett')).toBeVisible()
    await transcriber.finish(TRANSCRIPT)

    await expect(app.getField('Transcript')).toHaveValue('')
    await app.press('Previous')
    await expect(app.getHeading('Zoë Álvarez')).toBeVisible()
    await expect(app.getField('Strengths')).toHaveValue('Reading is strong.')
  })

  test('one button makes the reviewed drafts final', async ({ app }) => {
    for (const nextStudent of ['Leo Bennett', 'Maya Okafor']) {
      await app.holdRecordButton()
      await app.press('Save & next')
      await expect(app.getHeading(nextStudent)).toBeVisible()
    }
    await app.press('Skip')
    await transcriber.finish('Reading is strong.')
    await transcriber.finish('Spelling is excellent.')

    await expect(app.getText('Spelling is excellent.')).toBeVisible()
    await app.press('Make 2 drafts final')
    await expect(app.getText('2 saved, 1 skipped')).toBeVisible()
  })

  test('the review shows a failed transcription and can retry it', async ({ app }) => {
    await app.getField('Strengths').fill('Neat work.')
    await app.holdRecordButton()
    await app.press('Save & next')
    await expect(app.getText('2 of 3')).toBeVisible()
    await app.press('Finish batch')
    await transcriber.fail()
    await expect(app.getButton('Try again')).toBeVisible()
    await expect(app.getButton('Make 1 draft final')).toHaveCount(0)
  })

  test('the review includes an unsaved correction to an earlier note', async ({ app }) => {
    await app.structureText(TRANSCRIPT)
    await app.press('Save & next', 'Previous')
    await app.getField('Strengths').fill('A correction.')
    await app.press('Finish batch')
    await expect(app.getText('A correction.')).toBeVisible()
  })

  test('it can be finished early', async ({ app }) => {
    await app.press('Finish batch', 'Done')
    await expect(app.getHeading('Dashboard')).toBeVisible()
    await expect(app.getButton('Resume')).toHaveCount(0)
  })

  test('it resumes with its draft after a restart', async ({ app, page }) => {
    await app.press('Skip')
    await app.getField('Transcript').fill('Half a thought')
    await page.reload()
    await app.press('Resume')
    await expect(app.getText('2 of 3')).toBeVisible()
    await expect(app.getField('Transcript')).toHaveValue('Half a thought')
  })
})

test('the assignment and tone are chosen once for every note', async ({ app }) => {
  await app.launch(createNotebook({ assignments: [buildAssignment()] }))
  await app.press('New feedback', 'Whole class')
  await app.selectValue('Assignment', 'Fractions quiz')
  await app.selectValue('Tone', 'Concise')
  await app.press('Start batch', 'Skip')
  await app.getField('Transcript').fill(TRANSCRIPT)
  await app.press('Save & next')
  await expect(app.getText('3 of 3')).toBeVisible()
  expect((await app.readStoredNotebook()).notes).toMatchObject([
    { content: { assignmentId: 'assignment-1', tone: 'concise' } },
  ])
})

test('a batch can be limited to students without feedback', async ({ app }) => {
  await app.launch(createNotebook({ notes: [createNote('zoë')] }))
  await app.press('New feedback', 'Whole class')
  await app.getControl('switch', 'Only students without feedback').check()
  await app.press('Start batch')
  await expect(app.getHeading('Leo Bennett')).toBeVisible()
  await expect(app.getText('1 of 2')).toBeVisible()
})
