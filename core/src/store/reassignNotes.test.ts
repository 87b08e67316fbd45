import { describe, expect, it } from 'vitest'
import { buildRecording } from '../../../test/fakes/audioStore'
import {
  buildClass,
  buildNote,
  buildNotebook,
  buildStudent,
  PRO_ENTITLEMENT,
} from '../../../test/fakes/records'
import { createFakeRuntime, NOW } from '../../../test/fakes/runtime'
import { listNotes } from '../logic/queries'
import { createShare } from '../logic/sharing/createShare'
import { distributeGroupNote, moveNote } from './reassignNotes'

const classes = [buildClass(), buildClass({ id: 'class-2' })]
const students = [
  buildStudent(),
  buildStudent({ id: 'ben', firstName: 'Ben' }),
  buildStudent({ id: 'zoe', firstName: 'Zoë', lastName: 'Adler', classId: 'class-2' }),
]
const buildNotebookWith = (note, overrides = {}) =>
  buildNotebook({ classes, students, notes: [note], entitlement: PRO_ENTITLEMENT, ...overrides })

describe('moveNote', () => {
  const moveTo = (studentId, note, overrides) =>
    moveNote(
      buildNotebookWith(note, overrides),
      { noteId: note.id, studentId, replacementNoteId: 'replacement' },
      NOW,
    )

  it('replaces the name in saved and unsaved text', () => {
    const { content } = buildNote({ content: { transcript: 'Maya’s essay is strong.' } })
    const expected = {
      transcript: 'Ben’s essay is strong.',
      sections: { closing: 'Keep going, Ben.' },
    }
    expect(moveTo('ben', buildNote({ content, unsavedContent: content })).notes).toMatchObject([
      { studentId: 'ben', content: expected, unsavedContent: expected },
    ])
  })

  it('keeps the full name of a new student with the same surname', () => {
    const note = buildNote({ content: { transcript: 'Ben Okafor reads well.' } })
    expect(moveTo('ben', note).notes[0].content.transcript).toBe('Ben Okafor reads well.')
  })

  it('drops the link', () => {
    const note = buildNote({ share: createShare(createFakeRuntime()) })
    expect(moveTo('ben', note).notes[0].share).toBeUndefined()
  })

  it('keeps the assignment only within the class', () => {
    const note = buildNote({ content: { assignmentId: 'assignment-1' } })
    expect(moveTo('ben', note).notes[0].content.assignmentId).toBe('assignment-1')
    expect(moveTo('zoe', note).notes[0].content.assignmentId).toBeUndefined()
  })

  it('resets the batch step that reserved the note', () => {
    const batch = { steps: [{ studentId: 'student-1', noteId: 'note-1', isDeferred: true }] }
    expect(moveTo('ben', buildNote(), { batch }).batch.steps).toEqual([
      { studentId: 'student-1', noteId: 'replacement', isDeferred: false },
    ])
  })
})

describe('distributeGroupNote', () => {
  const distributeNote = (overrides) =>
    distributeGroupNote(
      buildNotebookWith(buildNote({ recipientIds: ['ben', 'zoe'], ...overrides })),
      'note-1',
    )
  const listContents = (notebook) => students.map(({ id }) => listNotes(notebook, id)[0].content)
  const listClosings = (notebook) => listContents(notebook).map(({ sections }) => sections.closing)

  it('gives each recipient a copy in their own name', () => {
    expect(listClosings(distributeNote())).toEqual([
      'Keep going, Maya.',
      'Keep going, Ben.',
      'Keep going, Zoë.',
    ])
  })

  it.each(['', 'Well done.'])('adds each name to the closing "%s"', (closing) => {
    expect(listClosings(distributeNote({ sections: { closing } }))).toEqual(
      students.map(({ firstName }) => expect.stringMatching(`^${closing}.*${firstName}`)),
    )
  })

  it('leaves the audio with the original', () => {
    const notebook = distributeNote({ content: { recordings: [buildRecording('a.m4a')] } })
    expect(listContents(notebook).map(({ recordings }) => recordings.length)).toEqual([1, 0, 0])
  })

  it('skips a deleted recipient and the student of the original', () => {
    expect(distributeNote({ recipientIds: ['deleted', 'student-1'] }).notes).toHaveLength(1)
  })

  it('is idempotent', () => {
    const notebook = distributeNote()
    expect(distributeGroupNote(notebook, 'note-1')).toBe(notebook)
  })
})

describe('the text of a moved note', () => {
  function moveStrengths(strengths) {
    const notebook = buildNotebook({
      students: [
        buildStudent({ lastName: 'Powers' }),
        buildStudent({ id: 'leo', firstName: 'Leo', lastName: 'Powers' }),
      ],
      notes: [buildNote({ sections: { strengths } })],
    })
    const moved = moveNote(
      notebook,
      { noteId: 'note-1', studentId: 'leo', replacementNoteId: 'unused' },
      NOW,
    )
    return moved.notes[0].content.sections.strengths
  }

  it("keeps an ordinary word that is also the first student's surname", () => {
    expect(moveStrengths('You understand powers of ten.')).toBe('You understand powers of ten.')
  })

  it('replaces the full name when both students share a surname', () => {
    expect(moveStrengths('Maya Powers reads well.')).toBe('Leo reads well.')
  })

  it('keeps both names if it already names the new student', () => {
    expect(moveStrengths('Leo explained it well to Maya.')).toBe('Leo explained it well to Maya.')
  })
})
