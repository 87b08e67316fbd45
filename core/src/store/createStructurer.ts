import type { NoteContent } from '../domain/note'
import { getWorkingContent } from '../logic/notes/content'
import { requestRefinement } from '../logic/notes/requestRefinement'
import {
  mergeTranscriptChanges,
  replaceSections,
  structureWithTemplate,
} from '../logic/notes/template'
import { findById } from '../logic/records'
import type { NotebookStore } from '../ports/notebookStore'
import type { Refiner } from '../ports/refiner'
import type { Runtime } from '../ports/runtime'
import { getClosingOptions } from './notes'
import { updateNoteContent } from './updateNoteContent'

interface StructurerContext {
  store: NotebookStore
  runtime: Runtime
  refiner?: Refiner
}

export interface Structurer {
  /** Regenerates all sections, unless the teacher changes the note before the result arrives. */
  structureNote: (noteId: string) => Promise<void>
  /** Brings the sections up to date with the transcript while preserving manual edits. */
  structureChanges: (noteId: string) => Promise<void>
  /** Discards the result of any request in flight. */
  cancelStructuring: (noteId: string) => void
}

function hasSameInput(left: NoteContent, right: NoteContent): boolean {
  return (
    left.transcript === right.transcript &&
    left.tone === right.tone &&
    left.sections === right.sections
  )
}

export function createStructurer(context: StructurerContext): Structurer {
  const { store, refiner } = context
  const latestRequests = new Map<string, object>()
  const findNote = (noteId: string) => findById(store.getNotebook().notes, noteId)

  async function structureNote(noteId: string) {
    const note = findNote(noteId)
    if (!note) return
    const input = getWorkingContent(note)
    if (input.transcript.trim() === '') return

    const closingOptions = getClosingOptions(store.getNotebook(), note)
    const request = {
      transcript: input.transcript,
      tone: input.tone,
      firstName: closingOptions.firstName,
    }
    latestRequests.set(noteId, request)
    const refined = await requestRefinement(refiner, request)
    if (latestRequests.get(noteId) !== request) return
    latestRequests.delete(noteId)

    const currentNote = findNote(noteId)
    if (!currentNote) return
    const currentOptions = getClosingOptions(store.getNotebook(), currentNote)
    updateNoteContent(context, noteId, (content) => {
      if (!hasSameInput(content, input)) return mergeTranscriptChanges(content, currentOptions)
      return refined
        ? replaceSections(content, refined, 'device')
        : structureWithTemplate(content, currentOptions)
    })
  }

  async function structureChanges(noteId: string) {
    const note = findNote(noteId)
    if (!note) return
    const { structuredTranscript, hasManualEdits } = getWorkingContent(note)
    if (structuredTranscript === undefined) return
    if (!hasManualEdits) return structureNote(noteId)
    const closingOptions = getClosingOptions(store.getNotebook(), note)
    updateNoteContent(context, noteId, (content) => mergeTranscriptChanges(content, closingOptions))
  }

  return {
    structureNote,
    structureChanges,
    cancelStructuring: (noteId) => latestRequests.delete(noteId),
  }
}
