import type { Assignment } from '../domain/assignment'
import type { Language } from '../domain/language'
import type { Note } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import type { SchoolClass } from '../domain/schoolClass'
import type { Student } from '../domain/student'
import { memoizeByReference } from './memoizeByReference'
import { compareNames, compareText } from './names'
import { findById } from './records'

const groupNotesByStudent = memoizeByReference((notes: readonly Note[]) => {
  const groups = new Map<string, Note[]>()
  for (const note of notes) {
    const group = groups.get(note.studentId)
    if (group) group.push(note)
    else groups.set(note.studentId, [note])
  }
  return groups
})

/** Sorted by name. */
export function listActiveClasses(notebook: Notebook): SchoolClass[] {
  return notebook.classes
    .filter((schoolClass) => !schoolClass.isArchived)
    .sort((left, right) => compareText(left.name, right.name))
}

/** In register order. */
export function listStudents(notebook: Notebook, classId: string): Student[] {
  return notebook.students.filter((student) => student.classId === classId).sort(compareNames)
}

/** Newest first. */
export function listAssignments(
  notebook: Pick<Notebook, 'assignments'>,
  classId: string,
): Assignment[] {
  return notebook.assignments
    .filter((assignment) => assignment.classId === classId)
    .sort((left, right) => right.createdAt - left.createdAt)
}

/** Drafts and final notes, newest first. */
export function listNotes(notebook: Notebook, studentId: string): readonly Note[] {
  return groupNotesByStudent(notebook.notes).get(studentId) ?? []
}

/** Newest first. */
export function listFinalNotes(notebook: Notebook, studentId: string): Note[] {
  return listNotes(notebook, studentId).filter((note) => note.status === 'final')
}

export function getExportLanguage(notebook: Notebook, student: Student): Language {
  return student.language ?? notebook.settings.exportLanguage
}

/** The active class of the newest note, or else the first active class. */
export function findLastUsedClass(notebook: Notebook): SchoolClass | undefined {
  const activeClasses = listActiveClasses(notebook)
  const lastStudent = findById(notebook.students, notebook.notes[0]?.studentId)
  return findById(activeClasses, lastStudent?.classId) ?? activeClasses[0]
}

/** The student's newest final note on the assignment, or else their newest draft on it. */
export function findAssignmentNote(
  notebook: Notebook,
  studentId: string,
  assignmentId: string,
): Note | undefined {
  const notes = listNotes(notebook, studentId).filter(
    (note) => note.content.assignmentId === assignmentId,
  )
  return notes.find((note) => note.status === 'final') ?? notes[0]
}

export function findFinalAssignmentNote(
  notebook: Notebook,
  studentId: string,
  assignmentId: string,
): Note | undefined {
  const note = findAssignmentNote(notebook, studentId, assignmentId)
  return note?.status === 'final' ? note : undefined
}

/** Newest first. */
export function listArchivedClasses(notebook: Notebook): SchoolClass[] {
  return notebook.classes
    .filter((schoolClass) => schoolClass.isArchived)
    .sort((left, right) => right.createdAt - left.createdAt)
}
