import { setTranscript } from '../../core/src/logic/notes/content'
import { createBlankNote } from '../../core/src/store/notes'
import { NOW } from './runtime'

/** A draft in which `transcript` was typed but not yet structured. */
export function buildDraft(transcript = '', fields = {}) {
  const defaults = { id: 'note-1', studentId: 'student-1', tone: 'encouraging' }
  const note = createBlankNote({ ...defaults, ...fields }, NOW)
  return { ...note, content: setTranscript(note.content, transcript) }
}
