import { attempt } from 'es-toolkit'
import * as z from 'zod'
import { NewerFormatError } from '../../domain/errors'

export const NOTEBOOK_FORMAT_VERSION = 1

const versionSchema = z.object({ version: z.int() })
const envelopeSchema = z.object({
  version: z.literal(NOTEBOOK_FORMAT_VERSION),
  records: z.array(z.unknown()),
})

export function encodeRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: NOTEBOOK_FORMAT_VERSION, records })
}

/**
 * Returns the records of `value` that match `schema`; `isIntact` is false if anything else was in
 * it. Throws `NewerFormatError` if a later release wrote `value`.
 */
export function decodeRecords<Item>(
  value: string,
  schema: z.ZodType<Item>,
): { records: Item[]; isIntact: boolean } {
  const [, json] = attempt((): unknown => JSON.parse(value))
  const version = versionSchema.safeParse(json).data?.version ?? NOTEBOOK_FORMAT_VERSION
  if (version > NOTEBOOK_FORMAT_VERSION)
    throw new NewerFormatError(version, NOTEBOOK_FORMAT_VERSION)

  const candidates = envelopeSchema.safeParse(json).data?.records
  const records = (candidates ?? [])
    .map((candidate) => schema.safeParse(candidate).data)
    .filter((record) => record !== undefined)
  return { records, isIntact: records.length === candidates?.length }
}
