import * as z from 'zod'

const MAX_DATE_MS = 8.64e15

export const idSchema = z.string().min(1)

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().min(0).max(MAX_DATE_MS)

/** A calendar day as `YYYY-MM-DD`, independent of any time zone. */
export const calendarDateSchema = z.iso.date()
