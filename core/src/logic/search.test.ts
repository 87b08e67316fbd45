import { expect, it } from 'vitest'
import { buildNote, buildNotebook, buildStudent } from '../../../test/fakes/records'
import { setSection } from './notes/content'
import { createNoteMatcher } from './search'

const notebook = buildNotebook({
  students: [
    buildStudent({ id: 'zoe', firstName: 'Zoë', lastName: "O'Brien" }),
    buildStudent({ id: 'soren', firstName: 'Søren', lastName: 'Νικολάου', classId: 'class-2' }),
  ],
  notes: [
    buildNote({
      id: 'final',
      studentId: 'zoe',
      content: { themes: ['Fractions'], assignmentId: 'assignment-1' },
    }),
    buildNote({
      id: 'draft',
      studentId: 'soren',
      status: 'draft',
      sections: { closing: 'Olé (a+b)' },
    }),
  ],
})

const searchNotes = (query) =>
  notebook.notes.filter(createNoteMatcher(notebook, { text: '', ...query })).map(({ id }) => id)

it.each([
  [' ', ['final', 'draft']],
  ['ZOE', ['final']],
  ['Zoe\u0308', ['final']],
  ['o’brien', ['final']],
  ['soren', ['draft']],
  ['νικολαου', ['draft']],
  ['fract', ['final']],
  ['ole', ['draft']],
  ['(a+b)', ['draft']],
  ['reading zoe', ['final']],
  ['soren fractions', []],
])('searching for %j finds %j', (text, expectedIds) => {
  expect(searchNotes({ text })).toEqual(expectedIds)
})

it.each([
  [{ classId: 'class-2' }, ['draft']],
  [{ assignmentId: 'assignment-1' }, ['final']],
  [{ status: 'draft' }, ['draft']],
  [{ status: 'draft', text: 'zoe' }, []],
])('filtering by %j finds %j', (query, expectedIds) => {
  expect(searchNotes(query)).toEqual(expectedIds)
})

it('finds the unsaved edits of a final note', () => {
  const unsavedContent = setSection(buildNote().content, 'strengths', 'Vivid verbs.')
  expect(createNoteMatcher(notebook, { text: 'vivid' })(buildNote({ unsavedContent }))).toBe(true)
})
