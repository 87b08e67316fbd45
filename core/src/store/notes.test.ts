import { describe, expect, it } from 'vitest'
import { buildRecording } from '../../../test/fakes/audioStore'
import { buildDraft } from '../../../test/fakes/drafts'
import { buildNote, buildNotebook } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { EmptyFeedbackError } from '../domain/errors'
import { setSection, setTranscript } from '../logic/notes/content'
import {
  discardBlankDrafts,
  discardUnsavedContent,
  editNoteContent,
  finalizeNote,
  insertNote,
  setNextStepMet,
} from './notes'

const LATER = NOW + 1000
const finalNotebook = buildNotebook({ notes: [buildNote()] })
const { content: savedContent } = buildNote()

const editNote = (notebook, edit) => editNoteContent(notebook, 'note-1', edit, LATER)
const setStrengths = (notebook, text) =>
  editNote(notebook, (content) => setSection(content, 'strengths', text))

describe('insertNote', () => {
  it('keeps the notes newest first', () => {
    const notes = [2, 1, 3].map((createdAt) => buildNote({ id: `note-${createdAt}`, createdAt }))
    const notebook = notes.reduce(insertNote, buildNotebook())
    expect(notebook.notes.map(({ createdAt }) => createdAt)).toEqual([3, 2, 1])
  })

  it.each([
    ['an existing id', buildNote()],
    ['an unknown student', buildNote({ id: 'note-2', studentId: 'unknown' })],
  ])('ignores a note with %s', (_, note) => {
    expect(insertNote(finalNotebook, note)).toBe(finalNotebook)
  })
})

describe('edits to a final note', () => {
  const editedNotebook = setStrengths(finalNotebook, 'Edited.')

  it('are kept apart from the saved content', () => {
    expect(editedNotebook.notes[0]).toMatchObject({
      content: savedContent,
      unsavedContent: { sections: { strengths: 'Edited.' } },
      updatedAt: NOW,
    })
  })

  it('replace the saved content when saved', () => {
    expect(finalizeNote(editedNotebook, 'note-1', LATER).notes[0]).toMatchObject({
      content: { sections: { strengths: 'Edited.' } },
      unsavedContent: undefined,
      updatedAt: LATER,
    })
  })

  it('can be discarded', () => {
    expect(discardUnsavedContent(editedNotebook, 'note-1')).toEqual(finalNotebook)
  })

  it('are cleared when a section is typed back to its saved text', () => {
    expect(setStrengths(editedNotebook, savedContent.sections.strengths)).toEqual(finalNotebook)
  })

  it('are cleared when the transcript is typed back to its saved text', () => {
    const typed = editNote(finalNotebook, (content) => setTranscript(content, 'Typo'))
    const reverted = editNote(typed, (content) => setTranscript(content, savedContent.transcript))
    expect(reverted).toEqual(finalNotebook)
  })
})

describe('finalizeNote', () => {
  it('structures text that was only typed', () => {
    const notebook = buildNotebook({ notes: [buildDraft('Reading is strong.')] })
    expect(finalizeNote(notebook, 'note-1', NOW).notes[0]).toMatchObject({
      status: 'final',
      content: { sections: { strengths: 'Reading is strong.' } },
    })
  })

  it('refuses a note that has only a closing', () => {
    const notebook = editNote(buildNotebook({ notes: [buildDraft()] }), (content) =>
      setSection(content, 'closing', 'Well done.'),
    )
    expect(() => finalizeNote(notebook, 'note-1', NOW)).toThrow(EmptyFeedbackError)
  })

  it('is idempotent', () => {
    expect(finalizeNote(finalNotebook, 'note-1', LATER)).toBe(finalNotebook)
  })
})

describe('discardBlankDrafts', () => {
  it('removes a draft that holds only whitespace', () => {
    expect(discardBlankDrafts(buildNotebook({ notes: [buildDraft(' \n')] })).notes).toEqual([])
  })

  it.each([
    { transcript: 'Text' },
    { themes: ['fractions'] },
    { recordings: [buildRecording('a')] },
  ])('keeps a draft with %j', (patch) => {
    const blankNotebook = buildNotebook({ notes: [buildDraft()] })
    const notebook = editNote(blankNotebook, (content) => ({ ...content, ...patch }))
    expect(discardBlankDrafts(notebook)).toBe(notebook)
  })
})

it('marks a next step as met, reversibly', () => {
  const notebook = setNextStepMet(finalNotebook, 'note-1', true, LATER)
  expect(notebook.notes[0].nextStepMetAt).toBe(LATER)
  expect(setNextStepMet(notebook, 'note-1', false, LATER)).toEqual(finalNotebook)
})
