import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import {
  buildAssignment,
  buildClass,
  buildNote,
  buildNotebook,
  buildStudent,
  PRO_ENTITLEMENT,
} from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { findPlanLimit, isPro } from '../logic/plan'
import { listActiveClasses, listStudents } from '../logic/queries'
import { addAssignment, editAssignment } from './assignments'
import { startBatch } from './batch'
import { addClass, archiveClass, deleteClass, editClass, unarchiveClass } from './classes'
import { finalizeNote, setNextStepMet } from './notes'
import { moveNote } from './reassignNotes'
import { addStudent, editStudent, moveStudent } from './students'

const buildRoster = (classId, studentCount) =>
  range(studentCount).map((index) => buildStudent({ id: `${classId}-${index}`, classId }))

/** Two active classes on the free plan, as after a downgrade. */
const buildDowngradedNotebook = (oldestStudentCount, overrides = {}) =>
  buildNotebook({
    classes: [
      buildClass({ id: 'newer', createdAt: 2 }),
      buildClass({ id: 'oldest', createdAt: 1 }),
    ],
    students: [...buildRoster('oldest', oldestStudentCount), ...buildRoster('newer', 1)],
    assignments: ['oldest', 'newer'].map((id) => buildAssignment({ id, classId: id })),
    notes: ['oldest', 'newer'].map((id) =>
      buildNote({ id, studentId: `${id}-0`, status: 'draft' }),
    ),
    ...overrides,
  })

describe.each([
  ['creating', (notebook) => addStudent(notebook, buildStudent({ classId: 'oldest' }), NOW)],
  ['moving', (notebook) => moveStudent(notebook, 'newer-0', 'oldest', NOW)],
])('%s a student', (_, addToClass) => {
  it('allows the 10th on the free plan', () => {
    expect(listStudents(addToClass(buildDowngradedNotebook(9)), 'oldest')).toHaveLength(10)
  })

  it('refuses the 11th on the free plan', () => {
    expect(() => addToClass(buildDowngradedNotebook(10))).toThrow('studentCount')
  })

  it('allows the 11th on Pro', () => {
    const notebook = buildDowngradedNotebook(10, { entitlement: PRO_ENTITLEMENT })
    expect(listStudents(addToClass(notebook), 'oldest')).toHaveLength(11)
  })
})

it('ignores a move within a full class', () => {
  const notebook = buildDowngradedNotebook(10)
  expect(moveStudent(notebook, 'oldest-0', 'oldest', NOW)).toBe(notebook)
})

describe('active classes on the free plan', () => {
  const archiveBoth = (notebook) => ['oldest', 'newer'].reduce(archiveClass, notebook)

  it('refuses to create a second one', () => {
    expect(() => addClass(buildNotebook(), buildClass({ id: 'new' }), NOW)).toThrow('classCount')
  })

  it('does not count archived classes', () => {
    const notebook = archiveBoth(buildDowngradedNotebook(10))
    expect(addClass(notebook, buildClass(), NOW).classes).toHaveLength(3)
  })

  it('refuses to un-archive a second one', () => {
    const notebook = archiveClass(buildDowngradedNotebook(1), 'newer')
    expect(() => unarchiveClass(notebook, 'newer', NOW)).toThrow('classCount')
  })

  it('un-archives a class of 10', () => {
    const notebook = unarchiveClass(archiveBoth(buildDowngradedNotebook(10)), 'oldest', NOW)
    expect(listActiveClasses(notebook)).toMatchObject([{ id: 'oldest' }])
  })

  it('refuses to un-archive a class of 11', () => {
    const notebook = archiveBoth(buildDowngradedNotebook(11))
    expect(() => unarchiveClass(notebook, 'oldest', NOW)).toThrow('studentCount')
  })
})

it('holds Pro until the instant of expiresAt', () => {
  const notebook = buildNotebook({ entitlement: PRO_ENTITLEMENT })
  expect(isPro(notebook, PRO_ENTITLEMENT.expiresAt - 1)).toBe(true)
  expect(isPro(notebook, PRO_ENTITLEMENT.expiresAt)).toBe(false)
})

describe('after a downgrade', () => {
  const notebook = buildDowngradedNotebook(25, {
    entitlement: { ...PRO_ENTITLEMENT, expiresAt: NOW },
  })

  describe.each([
    ['editClass', (id) => editClass(notebook, id, { name: 'Renamed' }, NOW)],
    ['editStudent', (id) => editStudent(notebook, `${id}-0`, { firstName: 'Ann' }, NOW)],
    ['addAssignment', (id) => addAssignment(notebook, buildAssignment({ classId: id }), NOW)],
    ['editAssignment', (id) => editAssignment(notebook, id, { title: 'Renamed' }, NOW)],
    ['finalizeNote', (id) => finalizeNote(notebook, id, NOW)],
    ['setNextStepMet', (id) => setNextStepMet(notebook, id, true, NOW)],
    ['moveNote', (id) => moveNote(notebook, { noteId: 'newer', studentId: `${id}-0` }, NOW)],
    ['startBatch', (id) => startBatch(notebook, { classId: id }, NOW)],
  ])('%s', (_, editInClass) => {
    it('works in the oldest active class, even with over 10 students', () => {
      expect(editInClass('oldest')).not.toEqual(notebook)
    })

    it('is refused in another class', () => {
      expect(() => editInClass('newer')).toThrow('readOnlyClass')
    })
  })

  it.each(['rosterImport', 'qrExport', 'publishing'])('refuses %s', (type) => {
    expect(findPlanLimit(notebook, { type }, NOW)).toBe(type)
  })

  it.each([
    ['archiving', archiveClass],
    ['deleting', deleteClass],
  ])('allows %s a read-only class', (_, removeClass) => {
    expect(listActiveClasses(removeClass(notebook, 'newer'))).toMatchObject([{ id: 'oldest' }])
  })

  it('makes the next class editable once the oldest is archived', () => {
    const operation = { type: 'editClass', classId: 'newer' }
    expect(findPlanLimit(archiveClass(notebook, 'oldest'), operation, NOW)).toBeUndefined()
  })
})
