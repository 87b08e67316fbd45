import type { Notebook } from '../domain/notebook'
import type { Student } from '../domain/student'
import { toComparisonKey } from './normalizeText'
import { listStudents } from './queries'
import { countThemes, includesTheme, listThemeWindowNotes } from './themes'

export interface ClassTheme {
  theme: string
  /** In register order. */
  studentIds: string[]
}

/** The themes of a class's final notes in the last 12 months, those with most students first. */
export function listClassThemes(notebook: Notebook, classId: string, now: number): ClassTheme[] {
  const themes = new Map<string, ClassTheme>()
  for (const student of listStudents(notebook, classId)) {
    for (const { theme } of countThemes(listThemeWindowNotes(notebook, student.id, now))) {
      const key = toComparisonKey(theme)
      const entry = themes.get(key) ?? { theme, studentIds: [] }
      entry.studentIds.push(student.id)
      themes.set(key, entry)
    }
  }
  return [...themes.values()].sort(
    (left, right) => right.studentIds.length - left.studentIds.length,
  )
}

export function listStudentsWithTheme(
  notebook: Notebook,
  classId: string,
  theme: string,
  now: number,
): Student[] {
  return listStudents(notebook, classId).filter((student) =>
    listThemeWindowNotes(notebook, student.id, now).some((note) =>
      includesTheme(note.content.themes, theme),
    ),
  )
}
