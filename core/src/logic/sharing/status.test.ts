import { describe, expect, it } from 'vitest'
import {
  buildAssignment,
  buildClass,
  buildNote,
  buildNotebook,
  buildStudent,
} from '../../../../test/fakes/records'
import { DAY_MS, NOW } from '../../../../test/fakes/runtime'
import { computeNoteFingerprint, computeProfileFingerprint } from './fingerprint'
import { getNoteLinkStatus, getProfileStatus } from './status'

const note = buildNote({ content: { assignmentId: 'assignment-1', themes: ['fractions'] } })
const olderNote = { ...note, id: 'note-2', createdAt: NOW - 300 * DAY_MS }

const buildChangedNotebook = (changes = {}) =>
  buildNotebook({ assignments: [buildAssignment()], notes: [note, olderNote], ...changes })
const publishedNotebook = buildChangedNotebook()

const markPublished = (record, fingerprint) => ({
  ...record,
  share: { publication: { publishedAt: NOW, fingerprint } },
})

const CHANGES_TO_BOTH_KINDS = Object.entries({
  'the note is edited': { notes: [{ ...note, updatedAt: NOW + 1 }, olderNote] },
  'the student is edited': { students: [buildStudent({ updatedAt: NOW })] },
  'the class is renamed': { classes: [buildClass({ name: '6A' })] },
  'the assignment is renamed': { assignments: [buildAssignment({ title: 'Decimals' })] },
  'the assignment is deleted': { assignments: [] },
  'the export language changes': { settings: { exportLanguage: 'de' } },
  'the teacher name changes': { settings: { teacherName: 'Ms Lee' } },
})

describe('getProfileStatus', () => {
  function getStatusAfter(changes, now = NOW) {
    const fingerprint = computeProfileFingerprint(publishedNotebook, buildStudent(), NOW)
    const notebook = buildChangedNotebook(changes)
    return getProfileStatus(notebook, markPublished(notebook.students[0], fingerprint), now)
  }

  it('is notShared before the first upload', () => {
    expect(getProfileStatus(publishedNotebook, buildStudent(), NOW)).toBe('notShared')
  })

  it.each([
    ...CHANGES_TO_BOTH_KINDS,
    ['a final note is added', { notes: [note, olderNote, buildNote({ id: 'note-3' })] }],
    ['a note is deleted', { notes: [note] }],
    ['a step is met', { notes: [{ ...note, nextStepMetAt: NOW }, olderNote] }],
  ])('is needsUpdate after %s', (_name, changes) => {
    expect(getStatusAfter(changes)).toBe('needsUpdate')
  })

  it('is needsUpdate once a theme no longer recurs within 12 months', () => {
    expect(getStatusAfter({}, NOW + 100 * DAY_MS)).toBe('needsUpdate')
  })

  it('stays shared as time passes', () => {
    expect(getStatusAfter({}, NOW + 30 * DAY_MS)).toBe('shared')
  })

  it.each([
    ['a draft', [note, olderNote, buildNote({ id: 'note-3', status: 'draft' })]],
    [
      'a note for another student',
      [note, olderNote, buildNote({ id: 'note-3', studentId: 'student-2' })],
    ],
    ['an unsaved edit', [{ ...note, unsavedContent: buildNote().content }, olderNote]],
  ])('stays shared after %s', (_name, notes) => {
    expect(getStatusAfter({ notes })).toBe('shared')
  })
})

describe('getNoteLinkStatus', () => {
  function getStatusAfter(changes) {
    const fingerprint = computeNoteFingerprint(publishedNotebook, note)
    const notebook = buildChangedNotebook(changes)
    return getNoteLinkStatus(notebook, markPublished(notebook.notes[0], fingerprint))
  }

  it('is notShared without a link', () => {
    expect(getNoteLinkStatus(publishedNotebook, note)).toBe('notShared')
  })

  it.each(CHANGES_TO_BOTH_KINDS)('is needsUpdate after %s', (_name, changes) => {
    expect(getStatusAfter(changes)).toBe('needsUpdate')
  })

  it('stays shared after another note is deleted', () => {
    expect(getStatusAfter({ notes: [note] })).toBe('shared')
  })
})
