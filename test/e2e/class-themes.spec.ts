import { expect, test } from './support/fixtures'
import { createNote, createNotebook } from './support/notebooks'

test.beforeEach(async ({ app }) => {
  const themesByStudent = { zoë: ['spelling'], leo: ['fractions'], maya: ['Fractions'] }
  const notes = Object.entries(themesByStudent).map(([id, themes]) =>
    createNote(id, { content: { themes } }),
  )
  await app.launch(createNotebook({ notes }))
  await app.openClass()
  await app.chooseOption('Themes')
})

test('the commonest theme comes first', async ({ app }) => {
  await expect(app.getButton(/, \d students?$/)).toHaveText([
    /fractions.*2 students/,
    /spelling.*1 student/,
  ])
})

test('a theme starts a batch for just its students', async ({ app }) => {
  await app.press('fractions', 'Batch for them', 'Start batch')
  await expect(app.getHeading('Leo Bennett')).toBeVisible()
  await expect(app.getText('1 of 2')).toBeVisible()
})

test('one note reaches each student with their own name in the closing', async ({ app }) => {
  await app.press('fractions', 'One note for all')
  await app.structureText('Try drawing a bar model.')
  await app.press('Save final')
  await expect(app.getSnackbar()).toHaveText('Note saved')

  const { notes } = await app.readStoredNotebook()
  const closings = notes
    .filter(({ content }) => content.sections.nextSteps === 'Try drawing a bar model.')
    .map(({ studentId, content }) => [studentId, content.sections.closing])
  expect(Object.fromEntries(closings)).toEqual({
    leo: expect.stringContaining('Leo'),
    maya: expect.stringContaining('Maya'),
  })
})
