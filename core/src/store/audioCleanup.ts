import { attemptAsync, difference, union } from 'es-toolkit'
import type { Note } from '../domain/note'
import { trimSharedRecords } from '../logic/records'
import type { AudioStore } from '../ports/files'
import type { NotebookChange, NotebookStore } from '../ports/notebookStore'

interface AudioContext {
  store: NotebookStore
  audioStore: AudioStore
}

function listAudioFiles(notes: readonly Note[]): string[] {
  return notes
    .flatMap((note) => note.content.recordings.concat(note.unsavedContent?.recordings ?? []))
    .map(({ fileName }) => fileName)
}

/** A file that cannot be deleted stays in `discardedAudioFiles` and is retried on the next call. */
export async function deleteDiscardedAudio({ store, audioStore }: AudioContext): Promise<void> {
  const deletedFiles: string[] = []
  for (const fileName of store.getNotebook().discardedAudioFiles) {
    const [error] = await attemptAsync(() => audioStore.deleteRecording(fileName))
    if (error === null) deletedFiles.push(fileName)
  }
  if (deletedFiles.length === 0) return
  store.update((notebook) => ({
    ...notebook,
    discardedAudioFiles: difference(notebook.discardedAudioFiles, deletedFiles),
  }))
}

/** Deletes a file that no note references. */
export function discardAudioFile(context: AudioContext, fileName: string): Promise<void> {
  context.store.update((notebook) => ({
    ...notebook,
    discardedAudioFiles: [...notebook.discardedAudioFiles, fileName],
  }))
  return deleteDiscardedAudio(context)
}

/**
 * Commits `change`, then deletes the audio that it left unreferenced. The file names are part of
 * the commit, so that the next start completes an interrupted deletion.
 */
export async function commitWithAudioCleanup(
  context: AudioContext,
  change: NotebookChange,
): Promise<void> {
  await context.store.commit((previous) => {
    const next = change(previous)
    const [oldNotes, newNotes] = trimSharedRecords(previous.notes, next.notes)
    const unreferencedFiles = difference(listAudioFiles(oldNotes), listAudioFiles(newNotes))
    return { ...next, discardedAudioFiles: union(previous.discardedAudioFiles, unreferencedFiles) }
  })
  await deleteDiscardedAudio(context)
}
