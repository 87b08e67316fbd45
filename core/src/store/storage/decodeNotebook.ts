import { groupBy } from 'es-toolkit'
import * as z from 'zod'
import { assignmentSchema } from '../../domain/assignment'
import { batchSchema } from '../../domain/batch'
import { entitlementSchema, FREE_ENTITLEMENT } from '../../domain/entitlement'
import { noteSchema } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import { phraseSchema } from '../../domain/phrase'
import { schoolClassSchema } from '../../domain/schoolClass'
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings'
import { studentSchema } from '../../domain/student'
import { unreadableValueSchema } from '../../domain/unreadableValue'
import type { Partitions } from './encodeNotebook'
import { decodeRecords } from './envelope'

interface DecodedNotebook {
  /** Holds every valid record, including those of a partly invalid value. */
  notebook: Notebook
  /** The records of `notebook`, by the key that they were read from. */
  partitions: Partitions
  /** The invalid part of each value. Every record under an unknown key is invalid. */
  corruptValues: Map<string, string>
}

export function decodeNotebook(values: ReadonlyMap<string, string>): DecodedNotebook {
  const partitions = new Map<string, readonly unknown[]>()
  const corruptValues = new Map<string, string>()
  const entriesByCollection = groupBy([...values], ([key]) => key.split('/')[0] ?? key)

  function decodeValue<Item>(key: string, value: string, schema: z.ZodType<Item>): Item[] {
    const { records, corruptValue } = decodeRecords(value, schema)
    partitions.set(key, records)
    if (corruptValue !== undefined) corruptValues.set(key, corruptValue)
    return records
  }

  function decodeCollection<Item>(collection: keyof Notebook, schema: z.ZodType<Item>): Item[] {
    const entries = entriesByCollection[collection] ?? []
    return entries.flatMap(([key, value]) => decodeValue(key, value, schema))
  }

  const notebook: Notebook = {
    classes: decodeCollection('classes', schoolClassSchema),
    students: decodeCollection('students', studentSchema),
    assignments: decodeCollection('assignments', assignmentSchema),
    notes: decodeCollection('notes', noteSchema).sort(
      (left, right) => right.createdAt - left.createdAt,
    ),
    phrases: decodeCollection('phrases', phraseSchema),
    settings: decodeCollection('settings', settingsSchema)[0] ?? DEFAULT_SETTINGS,
    entitlement: decodeCollection('entitlement', entitlementSchema)[0] ?? FREE_ENTITLEMENT,
    batch: decodeCollection('batch', batchSchema)[0],
    discardedAudioFiles: decodeCollection('discardedAudioFiles', z.string()),
    unreadableValues: decodeCollection('unreadableValues', unreadableValueSchema),
  }
  // An unknown key may come from a later release, so its version is checked too.
  for (const [key, value] of values) {
    if (!partitions.has(key)) decodeValue(key, value, z.never())
  }
  return { notebook, partitions, corruptValues }
}
