import * as z from 'zod'
import { calendarDateSchema, idSchema, timestampSchema } from './primitives'

export const assignmentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  title: z.string(),
  dueDate: calendarDateSchema.optional(),
  description: z.string(),
  createdAt: timestampSchema,
})

export type Assignment = z.infer<typeof assignmentSchema>
