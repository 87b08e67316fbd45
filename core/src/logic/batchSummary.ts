import { wording } from '../data/wording'
import type { Batch } from '../domain/batch'
import type { Note } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import { listNotes } from './queries'
import { findById } from './records'

export interface BatchSummary {
  savedCount: number
  skippedStudentIds: string[]
  /** Drafts that were still being processed when the teacher moved on, and unsaved edits. */
  reviewNotes: Note[]
}

export function summarizeBatch(notebook: Notebook, batch: Batch): BatchSummary {
  const summary: BatchSummary = { savedCount: 0, skippedStudentIds: [], reviewNotes: [] }
  for (const step of batch.steps) {
    const note = findById(listNotes(notebook, step.studentId), step.noteId)
    if (note?.unsavedContent || (step.isDeferred && note?.status === 'draft')) {
      summary.reviewNotes.push(note)
    } else if (note?.status === 'final') summary.savedCount += 1
    else summary.skippedStudentIds.push(step.studentId)
  }
  return summary
}

export function formatBatchProgress({ stepIndex, steps }: Batch): string {
  return wording.common.formatProgress(Math.min(stepIndex + 1, steps.length), steps.length)
}
