import { expect, it } from 'vitest'
import {
  buildAssignment,
  buildNote,
  buildNotebook,
  buildStudent,
} from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { setTimeZone } from '../../../test/support/timeZone'
import {
  getAssignmentCoverage,
  getClassCoverage,
  hasRecentFeedback,
  isAwaitingFeedback,
  listStudentsByLastFeedback,
} from './coverage'

const students = ['ann', 'ben', 'cai'].map((id) => buildStudent({ id, firstName: id }))

it.each([
  ['UTC', '2027-01-31T12:00Z', '2027-01-01T00:00Z'],
  ['Pacific/Kiritimati', '2027-01-31T00:00+14:00', '2027-01-01T00:00+14:00'],
  // The remaining windows span a daylight-saving change.
  ['America/New_York', '2027-03-31T00:30-04:00', '2027-03-01T00:00-05:00'],
  ['America/New_York', '2027-11-20T23:30-05:00', '2027-10-21T00:00-04:00'],
])('in %s at %s, the window opens at %s', (timeZone, now, windowStart) => {
  setTimeZone(timeZone)
  const isCovered = (createdAt) =>
    hasRecentFeedback(
      buildNotebook({ notes: [buildNote({ createdAt })] }),
      'student-1',
      Date.parse(now),
    )
  expect(isCovered(Date.parse(windowStart))).toBe(true)
  expect(isCovered(Date.parse(windowStart) - 1)).toBe(false)
})

it('counts each student with a final note once, and no drafts', () => {
  const notes = [
    buildNote({ studentId: 'ann' }),
    buildNote({ studentId: 'ann' }),
    buildNote({ studentId: 'ben', status: 'draft' }),
  ]
  const coverage = getClassCoverage(buildNotebook({ students, notes }), 'class-1', NOW)
  expect(coverage).toEqual({ coveredCount: 1, studentCount: 3 })
})

it('counts only final notes on an assignment, whatever their age', () => {
  const content = { assignmentId: 'assignment-1' }
  const notes = [
    buildNote({ studentId: 'ann', content, createdAt: 0 }),
    buildNote({ studentId: 'ann', content, status: 'draft' }),
    buildNote({ studentId: 'ben', content, status: 'draft' }),
    buildNote({ studentId: 'cai' }),
  ]
  const coverage = getAssignmentCoverage(buildNotebook({ students, notes }), buildAssignment())
  expect(coverage).toEqual({ coveredCount: 1, studentCount: 3 })
})

it('awaits feedback on an assignment despite a recent general note', () => {
  const notebook = buildNotebook({ notes: [buildNote()] })
  expect(isAwaitingFeedback(notebook, 'student-1', undefined, NOW)).toBe(false)
  expect(isAwaitingFeedback(notebook, 'student-1', 'assignment-1', NOW)).toBe(true)
})

it('lists the students who have waited longest first', () => {
  const notes = [buildNote({ studentId: 'ann' }), buildNote({ studentId: 'ben', createdAt: 1 })]
  const waitingStudents = listStudentsByLastFeedback(buildNotebook({ students, notes }), 'class-1')
  expect(waitingStudents.map(({ id }) => id)).toEqual(['cai', 'ben', 'ann'])
})
