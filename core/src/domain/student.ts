import * as z from 'zod'
import { LANGUAGES } from './language'
import { calendarDateSchema, idSchema, timestampSchema } from './primitives'
import { shareSchema } from './share'

export const studentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  /** Visible to the teacher only: never exported or published. */
  privateNote: z.string(),
  /** The id in the school's system, from a roster import. */
  externalId: z.string().optional(),
  /** The family's language. Overrides `Settings.exportLanguage`. */
  language: z.enum(LANGUAGES).optional(),
  /** The teacher's edit of the report draft for the period that ends on `toDate`. Never published. */
  reportEdit: z
    .object({ text: z.string(), toDate: calendarDateSchema, editedAt: timestampSchema })
    .optional(),
  share: shareSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export type Student = z.infer<typeof studentSchema>
