import type { Assignment } from './assignment'
import type { Batch } from './batch'
import { type Entitlement, FREE_ENTITLEMENT } from './entitlement'
import type { Note } from './note'
import type { Phrase } from './phrase'
import type { SchoolClass } from './schoolClass'
import { DEFAULT_SETTINGS, type Settings } from './settings'
import type { Student } from './student'
import type { UnreadableValue } from './unreadableValue'

/** Everything on the device except audio. Immutable: an unchanged record keeps its identity. */
export interface Notebook {
  readonly classes: readonly SchoolClass[]
  readonly students: readonly Student[]
  readonly assignments: readonly Assignment[]
  /** Sorted by `createdAt`, newest first. */
  readonly notes: readonly Note[]
  readonly phrases: readonly Phrase[]
  readonly settings: Settings
  readonly entitlement: Entitlement
  readonly batch?: Batch
  /** Audio files that no note references any more and that are still to be deleted. */
  readonly discardedAudioFiles: readonly string[]
  readonly unreadableValues: readonly UnreadableValue[]
}

export const EMPTY_NOTEBOOK: Notebook = {
  classes: [],
  students: [],
  assignments: [],
  notes: [],
  phrases: [],
  settings: DEFAULT_SETTINGS,
  entitlement: FREE_ENTITLEMENT,
  discardedAudioFiles: [],
  unreadableValues: [],
}
