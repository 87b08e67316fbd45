import type { Note } from '@saywell/core/domain/note'
import { EMPTY_NOTEBOOK, type Notebook } from '@saywell/core/domain/notebook'
import type { Student } from '@saywell/core/domain/student'
import { toCalendarDate } from '@saywell/core/logic/dates'
import { structureWithTemplate } from '@saywell/core/logic/notes/template'
import type { Runtime } from '@saywell/core/ports/runtime'
import { createAssignment } from '@saywell/core/store/assignments'
import { createClass } from '@saywell/core/store/classes'
import { createBlankNote } from '@saywell/core/store/notes'
import { createStudent } from '@saywell/core/store/students'
import { millisecondsInDay } from 'date-fns/constants'
import { range } from 'es-toolkit'
import {
  ASSIGNMENT_TITLES,
  CLASSES,
  FIRST_NAMES,
  LAST_NAMES,
  STRENGTHS,
  TARGETS,
} from './sampleData'

interface NotebookSize {
  classCount: number
  classSize: number
  noteCount: number
  /** The notes are spread evenly over this many days before the runtime's time. */
  dayCount: number
}

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length]
  if (item === undefined) throw new RangeError('items is empty')
  return item
}

function pickRandom<Item>(items: readonly Item[], runtime: Runtime): Item {
  return getCyclic(items, new DataView(runtime.getRandomBytes(4).buffer).getUint32(0))
}

function generateClass(
  classIndex: number,
  { classSize, dayCount }: NotebookSize,
  runtime: Runtime,
) {
  const schoolClass = createClass(getCyclic(CLASSES, classIndex), runtime)
  const students = range(classIndex * classSize, (classIndex + 1) * classSize).map((index) => {
    const name = {
      firstName: getCyclic(FIRST_NAMES, index),
      lastName: getCyclic(LAST_NAMES, index),
    }
    return createStudent(schoolClass.id, { ...name, privateNote: '' }, runtime)
  })
  const assignments = ASSIGNMENT_TITLES.map((title, index) => {
    const createdAt =
      runtime.getTime() - (index / ASSIGNMENT_TITLES.length) * dayCount * millisecondsInDay
    const fields = { title, description: '', dueDate: toCalendarDate(createdAt) }
    return { ...createAssignment(schoolClass.id, fields, runtime), createdAt }
  })
  return { schoolClass, students, assignments }
}

function generateNote(
  student: Student,
  assignmentId: string,
  createdAt: number,
  runtime: Runtime,
): Note {
  const note = createBlankNote(
    { id: runtime.createId(), studentId: student.id, assignmentId, tone: 'encouraging' },
    createdAt,
  )
  const { theme, text } = pickRandom(TARGETS, runtime)
  const content = {
    ...note.content,
    transcript: `${pickRandom(STRENGTHS, runtime)} ${text}`,
    themes: [theme],
  }
  return {
    ...note,
    status: 'final',
    content: structureWithTemplate(content, { firstName: student.firstName, seed: note.id }),
  }
}

export function generateNotebook(size: NotebookSize, runtime: Runtime): Notebook {
  const rosters = range(size.classCount).map((index) => generateClass(index, size, runtime))
  const now = runtime.getTime()
  const notes = range(size.noteCount).map((index) => {
    const relativeAge = index / size.noteCount
    const { students, assignments } = pickRandom(rosters, runtime)
    const assignment = getCyclic(assignments, Math.floor(relativeAge * assignments.length))
    const createdAt = Math.round(now - relativeAge * size.dayCount * millisecondsInDay)
    return generateNote(pickRandom(students, runtime), assignment.id, createdAt, runtime)
  })
  return {
    ...EMPTY_NOTEBOOK,
    classes: rosters.map(({ schoolClass }) => schoolClass),
    students: rosters.flatMap(({ students }) => students),
    assignments: rosters.flatMap(({ assignments }) => assignments),
    notes,
    settings: {
      ...EMPTY_NOTEBOOK.settings,
      hasCompletedOnboarding: true,
      teacherName: 'Ms Rivera',
    },
  }
}
