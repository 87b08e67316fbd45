import { expect, test } from './support/fixtures'
import { createNote, createNotebook } from './support/notebooks'

const buildPhrase = (text, useCount) => ({
  id: text,
  segments: [text],
  section: 'strengths',
  useCount,
  createdAt: 0,
})

test("a kept sentence is inserted in two taps, without any other student's name", async ({
  app,
}) => {
  await app.launch(
    createNotebook({
      notes: [createNote('maya', { sections: { strengths: 'Maya worked well with Leo.' } })],
    }),
  )
  await app.press(
    'Maya Okafor',
    /sentence from Strengths/,
    'Keep as a phrase',
    'Back',
    'New feedback',
    'Zoë Álvarez',
  )
  await app.press('Insert a phrase into Strengths', /^Zoë worked well/)
  await expect(app.getField('Strengths')).toHaveValue('Zoë worked well with a classmate.')
})

test('the most used phrase comes first', async ({ app }) => {
  await app.startNote(
    createNotebook({ phrases: [buildPhrase('Neat work.', 1), buildPhrase('Clear work.', 5)] }),
  )
  await app.press('Insert a phrase into Strengths')
  await expect(app.getButton(/^\w+ work\.$/)).toHaveText(['Clear work.', 'Neat work.'])
})

test('deleting a phrase can be undone', async ({ app }) => {
  await app.startNote(createNotebook({ phrases: [buildPhrase('Neat work.', 1)] }))
  await app.press('Insert a phrase into Strengths', 'Delete phrase: Neat work.')
  await expect(app.getButton('Insert a phrase into Strengths')).toHaveCount(0)
  await app.press('Undo', 'Insert a phrase into Strengths')
  await expect(app.getButton('Neat work.')).toBeVisible()
})
