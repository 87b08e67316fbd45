import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import type { Student } from '../../domain/student'
import { findFinalAssignmentNote, listStudents } from '../queries'
import { getById } from '../records'

export interface AssignmentEntry {
  student: Student
  /** The student's newest final note on the assignment. */
  note: Note | undefined
}

/** One entry for each student of the assignment's class, in register order. */
export function listAssignmentEntries(notebook: Notebook, assignmentId: string): AssignmentEntry[] {
  const { classId } = getById(notebook.assignments, assignmentId)
  return listStudents(notebook, classId).map((student) => ({
    student,
    note: findFinalAssignmentNote(notebook, student.id, assignmentId),
  }))
}
