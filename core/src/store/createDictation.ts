import { attemptAsync, withTimeout } from 'es-toolkit'
import type { Recording } from '../domain/note'
import { createTaskQueue } from '../logic/createTaskQueue'
import { appendTranscript, getWorkingContent, setTranscription } from '../logic/notes/content'
import { findById } from '../logic/records'
import type { AudioStore } from '../ports/files'
import type { Runtime } from '../ports/runtime'
import type { StateContainer } from '../ports/stateContainer'
import type { Transcriber } from '../ports/transcriber'
import { discardAudioFile } from './audioCleanup'
import type { PersistentNotebookStore } from './createNotebookStore'
import type { Structurer } from './createStructurer'
import { updateNoteContent } from './updateNoteContent'

/** Stops a recognizer that never answers from blocking every later take. */
export const TRANSCRIPTION_TIMEOUT_MS = 5 * 60_000

interface DictationContext {
  store: PersistentNotebookStore
  runtime: Runtime
  audioStore: AudioStore
  structurer: Structurer
  transcriber?: Transcriber
}

/** A recording that is queued, being transcribed, or whose text is being structured. */
export interface DictationJob {
  noteId: string
  fileName: string
  progress: number
}

export interface DictationState {
  jobs: readonly DictationJob[]
}

export interface Dictation {
  /**
   * Resolves once the audio is saved with the note, or deleted if the note no longer exists.
   * Transcription continues in the background.
   */
  addRecording: (noteId: string, audio: { uri: string; durationMs: number }) => Promise<void>
  /** Never rejects: the outcome is stored in the recording's `transcription`. */
  transcribeRecording: (noteId: string, fileName: string) => Promise<void>
  /** Restarts the transcription and structuring that were pending when the app last stopped. */
  resumeTranscriptions: () => void
  isTranscribing: (noteId: string) => boolean
}

export function createDictation(
  context: DictationContext,
  state: StateContainer<DictationState>,
): Dictation {
  const { store, audioStore, structurer, transcriber } = context
  // One at a time, so that the takes of a note reach its transcript in order.
  const enqueueRecognition = createTaskQueue()
  const getJobs = () => state.getState().jobs

  function findRecording(noteId: string, fileName: string): Recording | undefined {
    const note = findById(store.getNotebook().notes, noteId)
    const recordings = note ? getWorkingContent(note).recordings : []
    return recordings.find((recording) => recording.fileName === fileName)
  }

  async function recognizeSpeech(
    fileName: string,
  ): Promise<{ outcome: Recording['transcription']; text: string }> {
    if (!transcriber || !(await transcriber.isAvailable())) {
      return { outcome: 'unavailable', text: '' }
    }
    const uri = await audioStore.resolveUri(fileName)
    if (uri === undefined) return { outcome: 'failed', text: '' }
    const text = await transcriber.transcribe(uri, (progress) =>
      state.setState({
        jobs: getJobs().map((job) => (job.fileName === fileName ? { ...job, progress } : job)),
      }),
    )
    return { outcome: text.trim() === '' ? 'empty' : 'done', text }
  }

  async function transcribeRecording(noteId: string, fileName: string) {
    if (findRecording(noteId, fileName)?.transcription === 'done') return
    if (getJobs().some((job) => job.fileName === fileName)) return
    state.setState({ jobs: [...getJobs(), { noteId, fileName, progress: 0 }] })
    updateNoteContent(context, noteId, (content) => setTranscription(content, fileName, 'pending'))

    const [, result] = await attemptAsync(() =>
      enqueueRecognition(() =>
        withTimeout(() => recognizeSpeech(fileName), TRANSCRIPTION_TIMEOUT_MS),
      ),
    )
    if (findRecording(noteId, fileName)) {
      updateNoteContent(context, noteId, (content) => {
        const updated = setTranscription(content, fileName, result?.outcome ?? 'failed')
        return result?.outcome === 'done' ? appendTranscript(updated, result.text) : updated
      })
      await structurer.structureChanges(noteId)
    }
    state.setState({ jobs: getJobs().filter((job) => job.fileName !== fileName) })
  }

  const addRecording: Dictation['addRecording'] = async (noteId, { uri, durationMs }) => {
    const fileName = await audioStore.saveRecording(uri)
    if (!findById(store.getNotebook().notes, noteId)) {
      return discardAudioFile({ store, audioStore }, fileName)
    }
    const recording: Recording = { fileName, durationMs, transcription: 'pending' }
    updateNoteContent(context, noteId, (content) => ({
      ...content,
      recordings: [...content.recordings, recording],
    }))
    void transcribeRecording(noteId, fileName)
    await store.flush()
  }

  function resumeTranscriptions() {
    for (const note of store.getNotebook().notes) {
      const { recordings, structuredTranscript } = getWorkingContent(note)
      for (const { fileName, transcription } of recordings) {
        if (transcription === 'pending') void transcribeRecording(note.id, fileName)
      }
      const isDictated = recordings.some(({ transcription }) => transcription === 'done')
      if (isDictated && structuredTranscript !== undefined) {
        void structurer.structureChanges(note.id)
      }
    }
  }

  // The job of a removed recording runs to its end, but must not block saving the note.
  const isTranscribing = (noteId: string) =>
    getJobs().some((job) => job.noteId === noteId && findRecording(noteId, job.fileName))

  return { addRecording, transcribeRecording, resumeTranscriptions, isTranscribing }
}
