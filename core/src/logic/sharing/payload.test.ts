import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import {
  buildAssignment,
  buildNote,
  buildNotebook,
  buildStudent,
} from '../../../../test/fakes/records'
import { DAY_MS } from '../../../../test/fakes/runtime'
import { getPlaceholder } from '../placeholders'
import {
  buildNotePayload,
  buildProfilePayload,
  encodePayload,
  MAX_PAYLOAD_BYTE_COUNT,
} from './payload'

const LOCAL_NOON = new Date(2027, 0, 8, 12).getTime()

function buildProfile(notebookOverrides) {
  const notebook = buildNotebook(notebookOverrides)
  return buildProfilePayload(notebook, notebook.students[0], LOCAL_NOON)
}

it('holds the names, the date, the assignment title and the sections of a note', () => {
  const note = buildNote({ createdAt: LOCAL_NOON, content: { assignmentId: 'assignment-1' } })
  const notebook = buildNotebook({
    assignments: [buildAssignment()],
    settings: { teacherName: 'Ms Lee' },
  })
  expect(buildNotePayload(notebook, note)).toEqual({
    version: 1,
    kind: 'note',
    language: 'en',
    studentName: 'Maya Okafor',
    className: '5B Maths',
    teacherName: 'Ms Lee',
    note: {
      date: '2027-01-08',
      assignmentTitle: 'Fractions quiz',
      sections: note.content.sections,
    },
  })
})

it('excludes everything that is private to the teacher', () => {
  const sections = { strengths: 'PRIVATE', nextSteps: 'PRIVATE' }
  const payload = buildProfile({
    students: [buildStudent({ privateNote: 'PRIVATE', externalId: 'PRIVATE' })],
    assignments: [buildAssignment({ description: 'PRIVATE' })],
    notes: [
      buildNote({ id: 'draft', status: 'draft', sections }),
      buildNote({ id: 'classmate', studentId: 'student-2', sections }),
      buildNote({
        content: {
          assignmentId: 'assignment-1',
          transcript: 'PRIVATE',
          recordings: [{ fileName: 'PRIVATE' }],
          themes: ['PRIVATE'],
        },
        unsavedContent: buildNote({ sections }).content,
      }),
    ],
  })
  expect(payload.notes).toHaveLength(1)
  expect(JSON.stringify(payload)).not.toContain('PRIVATE')
})

it('holds the current step and the met steps', () => {
  const metNote = buildNote({
    id: 'met',
    createdAt: LOCAL_NOON - 7 * DAY_MS,
    nextStepMetAt: LOCAL_NOON - DAY_MS,
    sections: { nextSteps: 'Check the units.' },
  })
  expect(buildProfile({ notes: [metNote, buildNote({ createdAt: LOCAL_NOON })] })).toMatchObject({
    currentStep: { text: 'Next time try a plan.', date: '2027-01-08' },
    metSteps: [{ text: 'Check the units.', date: '2027-01-07' }],
  })
})

it('holds the recurring themes', () => {
  const notes = ['a', 'b'].map((id) => buildNote({ id, content: { themes: ['fractions'] } }))
  expect(buildProfile({ notes }).themes).toEqual([{ theme: 'fractions', count: 2 }])
})

it('fills a blank section in the language of the family', () => {
  const { notes } = buildProfile({
    students: [buildStudent({ language: 'fr' })],
    notes: [buildNote({ sections: { growthAreas: '' } })],
  })
  expect(notes[0].sections.growthAreas).toBe(getPlaceholder('growthAreas', 'encouraging', 'fr'))
})

describe('a profile of 20 notes of 90 KB', () => {
  const notes = range(20).map((index) =>
    buildNote({
      id: `note-${index}`,
      createdAt: LOCAL_NOON - index * DAY_MS,
      sections: { strengths: '好'.repeat(30_000) },
    }),
  )
  const payload = buildProfile({ notes })

  it('fits in one record', () => {
    expect(encodePayload(payload).length).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_COUNT)
  })

  it('keeps the newest eight and counts the rest', () => {
    expect(payload.notes.map(({ date }) => date)).toEqual(
      range(8).map((index) => `2027-01-0${8 - index}`),
    )
    expect(payload.omittedNoteCount).toBe(12)
  })
})
