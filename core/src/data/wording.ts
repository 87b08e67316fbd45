import { backup, restore } from './wording/backup'
import { assignments, classes, students } from './wording/classes'
import { common, languages, storage, tones } from './wording/common'
import { coverage, dashboard, onboarding, search } from './wording/home'
import { privacy, terms } from './wording/legal'
import { batch, notes, phrases, recording, themes } from './wording/notes'
import { printing, reports } from './wording/printing'
import { rosterImport } from './wording/rosterImport'
import { plan, settings } from './wording/settings'
import { account, sharing } from './wording/sharing'

/** Every string of the app's interface. Wording for families is in the export-language tables. */
export const wording = {
  account,
  assignments,
  backup,
  batch,
  classes,
  common,
  coverage,
  dashboard,
  languages,
  notes,
  onboarding,
  phrases,
  plan,
  printing,
  privacy,
  recording,
  reports,
  restore,
  rosterImport,
  search,
  settings,
  sharing,
  storage,
  students,
  terms,
  themes,
  tones,
}
