import * as z from 'zod'
import { idSchema, timestampSchema } from './primitives'
import { SECTION_KEYS } from './sections'

export const phraseSchema = z.object({
  id: idSchema,
  /** The sentence, split at each position where the student's name is inserted. */
  segments: z.array(z.string()).min(1),
  section: z.enum(SECTION_KEYS),
  useCount: z.int().min(0),
  createdAt: timestampSchema,
})

export type Phrase = z.infer<typeof phraseSchema>
