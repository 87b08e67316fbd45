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
import { decodeRecords } from './envelope'

interface DecodedNotebook {
  /** Holds every valid record, including those of a partly invalid value. */
  notebook: Notebook
  /** The values that have an unknown key or hold anything invalid. */
  corruptValues: Map<string, string>
}

export function decodeNotebook(values: ReadonlyMap<string, string>): DecodedNotebook {
  const corruptValues = new Map(values)
  const entriesByCollection = groupBy([...values], ([key]) => key.split('/')[0] ?? key)

  function decodeCollection<Item>(collection: keyof Notebook, schema: z.ZodType<Item>): Item[] {
    return (entriesByCollection[collection] ?? []).flatMap(([key, value]) => {
      const { records, isIntact } = decodeRecords(value, schema)
      if (isIntact) corruptValues.delete(key)
      return records
    })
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
  return { notebook, corruptValues }
}
