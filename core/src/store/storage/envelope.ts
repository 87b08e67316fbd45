import { attempt } from 'es-toolkit'
import * as z from 'zod'
import { NewerFormatError } from '../../domain/errors'

const NOTEBOOK_FORMAT_VERSION = 1

const versionSchema = z.object({ version: z.int() })
const envelopeSchema = z.object({
  version: z.literal(NOTEBOOK_FORMAT_VERSION),
  records: z.array(z.unknown()),
})

export function encodeRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: NOTEBOOK_FORMAT_VERSION, records })
}

interface DecodedRecords<Item> {
  records: Item[]
  /** The invalid records in an envelope, or the whole value if its envelope is invalid. */
  corruptValue?: string
}

/** Validates each record of `value`. Throws `NewerFormatError` if a later release wrote it. */
export function decodeRecords<Item>(value: string, schema: z.ZodType<Item>): DecodedRecords<Item> {
  const [, json] = attempt((): unknown => JSON.parse(value))
  const version = versionSchema.safeParse(json).data?.version ?? NOTEBOOK_FORMAT_VERSION
  if (version > NOTEBOOK_FORMAT_VERSION) {
    throw new NewerFormatError(version, NOTEBOOK_FORMAT_VERSION)
  }

  const envelope = envelopeSchema.safeParse(json).data
  if (!envelope) return { records: [], corruptValue: value }

  const records: Item[] = []
  const invalidRecords: unknown[] = []
  for (const candidate of envelope.records) {
    const result = schema.safeParse(candidate)
    if (result.success) records.push(result.data)
    else invalidRecords.push(candidate)
  }
  if (invalidRecords.length === 0) return { records }
  return { records, corruptValue: encodeRecords(invalidRecords) }
}
