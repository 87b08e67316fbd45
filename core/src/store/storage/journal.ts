import * as z from 'zod'
import { decodeRecords, encodeRecords } from './envelope'
import type { ValueChanges, ValueStore } from './valueStore'

const JOURNAL_KEY = 'journal'
const journalEntrySchema = z.strictObject({ key: z.string(), value: z.string().optional() })

function createAtomicWriter(
  writeValues: ValueStore['writeValues'],
  initialUnapplied: ValueChanges,
) {
  /** Changes that are committed in the journal but may be missing from their own keys. */
  let unapplied = initialUnapplied

  // An empty journal keeps its key, because adding or removing a key rewrites the iOS manifest.
  function writeJournal(changes: ValueChanges) {
    const entries = [...changes].map(([key, value]) => ({ key, value }))
    return writeValues(new Map([[JOURNAL_KEY, encodeRecords(entries)]]))
  }

  return async function writeAtomically(newChanges: ValueChanges) {
    if (unapplied.size === 0 && newChanges.size <= 1) return writeValues(newChanges)

    const changes = new Map([...unapplied, ...newChanges])
    changes.delete(JOURNAL_KEY)
    await writeJournal(changes)
    try {
      await writeValues(changes)
      await writeJournal(new Map())
      unapplied = new Map()
    } catch {
      // The changes are durable in the journal. The next write retries them and reports a failure.
      unapplied = changes
    }
  }
}

/**
 * Makes a write of several keys atomic: the changes are first stored under one key, which is
 * replayed on opening if the process was killed before they were all applied.
 */
export function addJournal({ values, orphanChunks, writeValues }: ValueStore): ValueStore {
  const journal = decodeRecords(values.get(JOURNAL_KEY) ?? encodeRecords([]), journalEntrySchema)
  // A corrupt journal is not replayed. It stays among the values, to be set aside like any other.
  if (journal.corruptValue !== undefined) {
    return { values, orphanChunks, writeValues: createAtomicWriter(writeValues, new Map()) }
  }

  const unapplied = new Map(journal.records.map(({ key, value }) => [key, value]))
  const currentValues = new Map(values)
  currentValues.delete(JOURNAL_KEY)
  for (const [key, value] of unapplied) {
    if (value === undefined) currentValues.delete(key)
    else currentValues.set(key, value)
  }
  return {
    values: currentValues,
    orphanChunks,
    writeValues: createAtomicWriter(writeValues, unapplied),
  }
}
