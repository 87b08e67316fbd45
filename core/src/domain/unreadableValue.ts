import * as z from 'zod'
import { idSchema } from './primitives'

/** A stored value that failed validation, preserved verbatim. */
export const unreadableValueSchema = z.object({
  id: idSchema,
  key: z.string(),
  value: z.string(),
  /** The teacher has dismissed the Dashboard's notice. Settings still lists the value. */
  isAcknowledged: z.boolean(),
})

export type UnreadableValue = z.infer<typeof unreadableValueSchema>
