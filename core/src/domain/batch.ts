import * as z from 'zod'
import { idSchema } from './primitives'
import { TONES } from './tone'

const batchStepSchema = z.object({
  studentId: idSchema,
  /** Reserved when the batch starts. The note exists once the teacher has added content. */
  noteId: idSchema,
  /** The teacher moved on while the note was being processed, so it awaits review. */
  isDeferred: z.boolean(),
})

export const batchSchema = z.object({
  classId: idSchema,
  assignmentId: idSchema.optional(),
  tone: z.enum(TONES),
  steps: z.array(batchStepSchema),
  /** Equals `steps.length` on the summary. */
  stepIndex: z.int().min(0),
})

export type BatchStep = z.infer<typeof batchStepSchema>
export type Batch = z.infer<typeof batchSchema>
