import { expect, it } from 'vitest'
import { buildNote } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { findCurrentStepNote, findPreviousStepNote, listMetStepNotes } from './followUp'

const olderNote = buildNote({ id: 'older', createdAt: 1 })
const metNote = buildNote({ id: 'met', createdAt: 2, nextStepMetAt: NOW })

it.each([
  ['a draft', buildNote({ status: 'draft' })],
  ['a note without a next step', buildNote({ sections: { nextSteps: ' ' } })],
])('skips %s to find the current step', (_, newerNote) => {
  expect(findCurrentStepNote([newerNote, olderNote])).toBe(olderNote)
})

it('has no current step once the latest is met', () => {
  expect(findCurrentStepNote([metNote, olderNote])).toBeUndefined()
})

it('finds the previous step of the same student, even if it is met', () => {
  const note = buildNote({ createdAt: 4 })
  const classmateNote = buildNote({ studentId: 'student-2', createdAt: 3 })
  const notes = [buildNote(), note, classmateNote, metNote, olderNote]
  expect(findPreviousStepNote(notes, note)).toBe(metNote)
})

it('lists only met steps', () => {
  expect(listMetStepNotes([metNote, olderNote])).toEqual([metNote])
})
