import type { Note } from '../domain/note'

function hasNextStep(note: Note): boolean {
  return note.status === 'final' && note.content.sections.nextSteps.trim() !== ''
}

/** The newest note with a next step, unless that step is met. `notes` are newest first. */
export function findCurrentStepNote(notes: readonly Note[]): Note | undefined {
  const latest = notes.find(hasNextStep)
  return latest?.nextStepMetAt === undefined ? latest : undefined
}

/** The same student's last next step before `note`, met or not. `notes` are newest first. */
export function findPreviousStepNote(notes: readonly Note[], note: Note): Note | undefined {
  return notes.find(
    (candidate) =>
      candidate.studentId === note.studentId &&
      candidate.createdAt < note.createdAt &&
      hasNextStep(candidate),
  )
}

export function listMetStepNotes(notes: readonly Note[]): Note[] {
  return notes.filter((note) => hasNextStep(note) && note.nextStepMetAt !== undefined)
}
