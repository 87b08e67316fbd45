import { attemptAsync } from 'es-toolkit'
import type { Recording } from '../domain/note'
import { createTaskQueue } from '../logic/createTaskQueue'
import { appendTranscript, getWorkingContent, setTranscription } from '../logic/notes/content'
import type { AudioStore } from '../ports/files'
import type { Runtime } from '../ports/runtime'
import type { StateContainer } from '../ports/stateContainer'
import type { Transcriber } from '../ports/transcriber'
import type { PersistentNotebookStore } from './createNotebookStore'
import type { Structurer } from './createStructurer'
import { type ContentEdit, editNoteContent } from './notes'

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
  /** Resolves once the audio is saved with the note. Transcription continues in the background. */
  addRecording: (noteId: string, audio: { uri: string; durationMs: number }) => Promise<void>
  /** Never rejects: the outcome is stored in the recording's `transcription`. */
  transcribeRecording: (noteId: string, fileName: string) => Promise<void>
  /** Restarts the transcriptions that were pending when the app last stopped. */
  resumeTranscriptions: () => void
  isTranscribing: (noteId: string) => boolean
}

export function createDictation(
  { store, runtime, audioStore, structurer, transcriber }: DictationContext,
  state: StateContainer<DictationState>,
): Dictation {
  // One at a time, so that the takes of a note reach its transcript in order.
  const enqueueRecognition = createTaskQueue()
  const getJobs = () => state.getState().jobs
  const editContent = (noteId: string, edit: ContentEdit) =>
    store.update((notebook) => editNoteContent(notebook, noteId, edit, runtime.getTime()))

  async function recognizeSpeech(
    fileName: string,
  ): Promise<{ outcome: Recording['transcription']; text: string }> {
    if (!transcriber || !(await transcriber.isAvailable()))
      return { outcome: 'unavailable', text: '' }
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
    if (getJobs().some((job) => job.fileName === fileName)) return
    state.setState({ jobs: [...getJobs(), { noteId, fileName, progress: 0 }] })
    editContent(noteId, (content) => setTranscription(content, fileName, 'pending'))

    const [, result] = await attemptAsync(() => enqueueRecognition(() => recognizeSpeech(fileName)))
    editContent(noteId, (content) => {
      if (!content.recordings.some((recording) => recording.fileName === fileName)) return content
      const updated = setTranscription(content, fileName, result?.outcome ?? 'failed')
      return result?.outcome === 'done' ? appendTranscript(updated, result.text) : updated
    })
    await structurer.structureChanges(noteId)
    state.setState({ jobs: getJobs().filter((job) => job.fileName !== fileName) })
  }

  const addRecording: Dictation['addRecording'] = async (noteId, { uri, durationMs }) => {
    const fileName = await audioStore.saveRecording(uri)
    const recording: Recording = { fileName, durationMs, transcription: 'pending' }
    editContent(noteId, (content) => ({
      ...content,
      recordings: [...content.recordings, recording],
    }))
    void transcribeRecording(noteId, fileName)
    await store.flush()
  }

  function resumeTranscriptions() {
    for (const note of store.getNotebook().notes) {
      for (const { fileName, transcription } of getWorkingContent(note).recordings) {
        if (transcription === 'pending') void transcribeRecording(note.id, fileName)
      }
    }
  }

  const isTranscribing = (noteId: string) => getJobs().some((job) => job.noteId === noteId)

  return { addRecording, transcribeRecording, resumeTranscriptions, isTranscribing }
}
