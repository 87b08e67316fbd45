import { buildAssignment, buildClass } from '../fakes/records'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent } from './support/notebooks'

const getResults = (app) => app.getButton(/Strengths:/)

test.beforeEach(async ({ app }) => {
  await app.launch(
    createNotebook({
      classes: [buildClass(), buildClass({ id: 'class-2', name: '6A English' })],
      students: [
        createStudent('Maya Okafor'),
        createStudent('Leo Bennett'),
        createStudent('Zoë Álvarez', { classId: 'class-2' }),
      ],
      assignments: [buildAssignment()],
      notes: [
        createNote('maya', { content: { themes: ['Decimals'], assignmentId: 'assignment-1' } }),
        createNote('leo', { status: 'draft', sections: { strengths: 'A vivid café scene.' } }),
        createNote('zoë'),
      ],
    }),
  )
  await app.openTab('Notes')
  await expect(getResults(app)).toHaveCount(3)
})

for (const [subject, query, expectedName] of [
  ['names', 'ZOE alva', /Zoë/],
  ['text', 'cafe', /Leo/],
  ['themes', 'decimals', /Maya/],
]) {
  test(`search matches ${subject}, ignoring case and accents`, async ({ app }) => {
    await app.getField('Search notes').pressSequentially(query)
    await expect(getResults(app)).toHaveText([expectedName])
  })
}

test('notes are filtered by class', async ({ app }) => {
  await app.selectValue('Class', '6A English')
  await expect(getResults(app)).toHaveText([/Zoë/])
})

test('notes are filtered by assignment', async ({ app }) => {
  await app.selectValue('Class', '5B Maths')
  await app.selectValue('Assignment', 'Fractions quiz')
  await expect(getResults(app)).toHaveText([/Maya/])
})

test('notes are filtered by status', async ({ app }) => {
  await app.selectValue('Status', 'Draft')
  await expect(getResults(app)).toHaveText([/Leo/])
})

test('a search without results offers to clear itself', async ({ app }) => {
  await app.selectValue('Status', 'Final')
  await app.getField('Search notes').fill('.*')
  await app.press('Clear search')
  await expect(getResults(app)).toHaveCount(3)
})
