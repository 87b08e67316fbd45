import * as z from 'zod'
import { idSchema, timestampSchema } from './primitives'

export const schoolClassSchema = z.object({
  id: idSchema,
  name: z.string(),
  subject: z.string(),
  year: z.string(),
  isArchived: z.boolean(),
  createdAt: timestampSchema,
})

export type SchoolClass = z.infer<typeof schoolClassSchema>
