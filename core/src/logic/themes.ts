import { startOfDay } from 'date-fns/startOfDay'
import { subMonths } from 'date-fns/subMonths'
import type { Note } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import { collapseWhitespace, toComparisonKey } from './normalizeText'
import { listFinalNotes } from './queries'

const THEME_WINDOW_MONTHS = 12
const MIN_RECURRING_COUNT = 2
/** Bounds the cost of collecting earlier tags, whatever the size of the notebook. */
const TAG_HISTORY_NOTE_COUNT = 1000

export interface ThemeCount {
  theme: string
  count: number
}

/** Notes per theme, highest count first. A theme keeps its first spelling in `notes`. */
export function countThemes(notes: readonly Note[]): ThemeCount[] {
  const counts = new Map<string, ThemeCount>()
  for (const theme of notes.flatMap((note) => note.content.themes)) {
    const key = toComparisonKey(theme)
    const entry = counts.get(key)
    if (entry) entry.count += 1
    else counts.set(key, { theme, count: 1 })
  }
  return [...counts.values()].sort((left, right) => right.count - left.count)
}

export function countRecurringThemes(notes: readonly Note[]): ThemeCount[] {
  return countThemes(notes).filter(({ count }) => count >= MIN_RECURRING_COUNT)
}

/** Final notes from the start of the local day 12 months before `now`. */
export function listThemeWindowNotes(notebook: Notebook, studentId: string, now: number): Note[] {
  const windowStart = startOfDay(subMonths(now, THEME_WINDOW_MONTHS)).getTime()
  return listFinalNotes(notebook, studentId).filter((note) => note.createdAt >= windowStart)
}

export function listRecurringThemes(
  notebook: Notebook,
  studentId: string,
  now: number,
): ThemeCount[] {
  return countRecurringThemes(listThemeWindowNotes(notebook, studentId, now))
}

/** The teacher's recent tags, most used first. */
export function listEarlierThemes(notebook: Notebook): string[] {
  return countThemes(notebook.notes.slice(0, TAG_HISTORY_NOTE_COUNT)).map(({ theme }) => theme)
}

export function includesTheme(themes: readonly string[], theme: string): boolean {
  const key = toComparisonKey(theme)
  return themes.some((candidate) => toComparisonKey(candidate) === key)
}

/** Ignores a blank or duplicate `theme`. */
export function addTheme(themes: string[], theme: string): string[] {
  const label = collapseWhitespace(theme)
  return label === '' || includesTheme(themes, label) ? themes : [...themes, label]
}
