import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import type { Notebook } from '@saywell/core/domain/notebook'
import { formatRelativeDay } from '@saywell/core/logic/dates'
import { findById } from '@saywell/core/logic/records'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import { NoteRow } from './NoteRow'

/** A note in a list that spans students and classes. */
export function NoteSummaryRow({
  notebook,
  note,
  now,
}: {
  notebook: Notebook
  note: Note
  now: number
}) {
  const classId = findById(notebook.students, note.studentId)?.classId
  const subtitle = wording.common.joinDetails(
    formatRelativeDay(note.createdAt, now),
    findById(notebook.classes, classId)?.name,
    findById(notebook.assignments, note.content.assignmentId)?.title,
  )
  return (
    <NoteRow
      note={note}
      title={getStudentLabel(notebook, note.studentId)}
      subtitle={subtitle}
      isCompact
    />
  )
}
