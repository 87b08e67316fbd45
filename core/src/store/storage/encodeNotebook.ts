import { millisecondsInWeek } from 'date-fns/constants'
import { groupBy } from 'es-toolkit'
import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import { encodeRecords } from './envelope'
import type { ValueChanges } from './valueStore'

type Partition = [key: string, records: readonly unknown[]]
/** Records by storage key. */
export type Partitions = ReadonlyMap<string, readonly unknown[]>

function partitionRecords<Item>(
  collection: keyof Notebook,
  records: readonly Item[],
  getSuffix: (record: Item) => string | number,
): Partition[] {
  return Object.entries(groupBy(records, getSuffix)).map(([suffix, group]) => [
    `${collection}/${suffix}`,
    group,
  ])
}

function getNoteKey({ createdAt }: Note): string {
  return `notes/${Math.floor(createdAt / millisecondsInWeek)}`
}

/** A note that follows its predecessor as it does in `stored` joins it without its date being read. */
function partitionNotes(notes: readonly Note[], stored: Partitions): Map<string, Note[]> {
  const groups = new Map<string, Note[]>()
  let group: Note[] = []
  let storedGroup: readonly unknown[] = []
  for (const note of notes) {
    if (note !== storedGroup[group.length]) {
      const key = getNoteKey(note)
      group = groups.get(key) ?? []
      storedGroup = stored.get(key) ?? []
      groups.set(key, group)
    }
    group.push(note)
  }
  return groups
}

/** Assigns each record to its storage key. */
export function partitionNotebook(notebook: Notebook, stored: Partitions): Partitions {
  return new Map<string, readonly unknown[]>([
    ['classes', notebook.classes],
    ...partitionRecords('students', notebook.students, ({ classId }) => classId),
    ...partitionRecords('assignments', notebook.assignments, ({ classId }) => classId),
    ...partitionNotes(notebook.notes, stored),
    ['phrases', notebook.phrases],
    ['settings', [notebook.settings]],
    ['entitlement', [notebook.entitlement]],
    ['batch', notebook.batch ? [notebook.batch] : []],
    ['discardedAudioFiles', notebook.discardedAudioFiles],
    ...partitionRecords('unreadableValues', notebook.unreadableValues, ({ id }) => id),
  ])
}

function hasSameRecords(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((record, index) => record === right[index])
}

/** Encodes the values that differ between `previous` and `next`, plus those of `forcedKeys`. */
export function encodeChanges(
  previous: Partitions,
  next: Partitions,
  forcedKeys: ReadonlySet<string>,
): ValueChanges {
  const changes = new Map<string, string | undefined>()
  for (const key of new Set([...previous.keys(), ...next.keys(), ...forcedKeys])) {
    const records = next.get(key) ?? []
    if (forcedKeys.has(key) || !hasSameRecords(previous.get(key) ?? [], records)) {
      changes.set(key, records.length > 0 ? encodeRecords(records) : undefined)
    }
  }
  return changes
}
