import { wording } from '@saywell/core/data/wording'
import { LANGUAGES } from '@saywell/core/domain/language'
import type { Notebook } from '@saywell/core/domain/notebook'
import type { SchoolClass } from '@saywell/core/domain/schoolClass'
import { TONES } from '@saywell/core/domain/tone'
import { listAssignments } from '@saywell/core/logic/queries'
import type { Option } from '../ui/sheets/requestChoice'

export const TONE_OPTIONS = TONES.map((value) => ({ value, ...wording.tones[value] }))

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: wording.languages[value],
}))

export function toClassOption({ id, name, subject, year }: SchoolClass): Option<string> {
  return { value: id, label: name, hint: wording.common.joinDetails(subject, year) }
}

export function listAssignmentOptions(
  notebook: Pick<Notebook, 'assignments'>,
  classId: string,
): Option<string>[] {
  return listAssignments(notebook, classId).map(({ id, title }) => ({ value: id, label: title }))
}

export function prependUnsetOption<Value>(
  label: string,
  options: Option<Value>[],
): Option<Value | undefined>[] {
  return [{ value: undefined, label }, ...options]
}
