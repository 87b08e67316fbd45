import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'
import type { Assignment } from '../domain/assignment'
import type { Notebook } from '../domain/notebook'
import type { Student } from '../domain/student'
import { findFinalAssignmentNote, listNotes, listStudents } from './queries'

const COVERAGE_WINDOW_DAYS = 30

export interface Coverage {
  coveredCount: number
  studentCount: number
}

export function getLastFeedbackTime(notebook: Notebook, studentId: string): number | undefined {
  return listNotes(notebook, studentId).find((note) => note.status === 'final')?.createdAt
}

/** The window opens at the start of the local day 30 days before `now`. */
export function hasRecentFeedback(notebook: Notebook, studentId: string, now: number): boolean {
  const lastFeedbackTime = getLastFeedbackTime(notebook, studentId)
  if (lastFeedbackTime === undefined) return false
  return lastFeedbackTime >= startOfDay(subDays(now, COVERAGE_WINDOW_DAYS)).getTime()
}

function countCoverage(
  notebook: Notebook,
  classId: string,
  isCovered: (student: Student) => boolean,
): Coverage {
  const students = notebook.students.filter((student) => student.classId === classId)
  return { coveredCount: students.filter(isCovered).length, studentCount: students.length }
}

export function getClassCoverage(notebook: Notebook, classId: string, now: number): Coverage {
  return countCoverage(notebook, classId, ({ id }) => hasRecentFeedback(notebook, id, now))
}

export function getAssignmentCoverage(notebook: Notebook, assignment: Assignment): Coverage {
  return countCoverage(
    notebook,
    assignment.classId,
    ({ id }) => findFinalAssignmentNote(notebook, id, assignment.id) !== undefined,
  )
}

/** No final note on the assignment or, without an `assignmentId`, none in the coverage window. */
export function isAwaitingFeedback(
  notebook: Notebook,
  studentId: string,
  assignmentId: string | undefined,
  now: number,
): boolean {
  return assignmentId === undefined
    ? !hasRecentFeedback(notebook, studentId, now)
    : !findFinalAssignmentNote(notebook, studentId, assignmentId)
}

/** Students with no feedback first, then by the age of their last final note. */
export function listStudentsByLastFeedback(notebook: Notebook, classId: string): Student[] {
  const getSortKey = (student: Student) => getLastFeedbackTime(notebook, student.id) ?? 0
  return listStudents(notebook, classId).sort((left, right) => getSortKey(left) - getSortKey(right))
}
