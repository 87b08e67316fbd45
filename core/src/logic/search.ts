import { deburr } from 'es-toolkit'
import type { Note, NoteContent } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import { SECTION_KEYS } from '../domain/sections'
import type { Student } from '../domain/student'
import { memoizeByReference } from './memoizeByReference'
import { formatFullName } from './names'
import { foldCaseAndAccents } from './normalizeText'
import { getWorkingContent } from './notes/content'

export interface NoteFilters {
  classId?: string
  assignmentId?: string
  status?: Note['status']
}

export interface NoteQuery extends NoteFilters {
  text: string
}

/** Also folds letters that have no decomposition (ø, ł, ß) and the apostrophe that iOS types. */
function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^\s -~]+/g, (nonAscii) => deburr(foldCaseAndAccents(nonAscii)).replaceAll('’', "'"))
}

const getContentSearchText = memoizeByReference(({ sections, themes, transcript }: NoteContent) =>
  toSearchText([...SECTION_KEYS.map((key) => sections[key]), ...themes, transcript].join('\n')),
)

const indexStudents = memoizeByReference(
  (students: readonly Student[]) =>
    new Map(
      students.map((student) => [
        student.id,
        { classId: student.classId, name: toSearchText(formatFullName(student)) },
      ]),
    ),
)

/** A note matches if every word of `query.text` occurs in its student's name, text or themes. */
export function createNoteMatcher(notebook: Notebook, query: NoteQuery): (note: Note) => boolean {
  const students = indexStudents(notebook.students)
  const words = toSearchText(query.text).split(/\s+/).filter(Boolean)
  return (note) => {
    const student = students.get(note.studentId)
    const content = getWorkingContent(note)
    if (query.status && note.status !== query.status) return false
    if (query.classId && student?.classId !== query.classId) return false
    if (query.assignmentId && content.assignmentId !== query.assignmentId) return false
    return words.every(
      (word) => student?.name.includes(word) || getContentSearchText(content).includes(word),
    )
  }
}
