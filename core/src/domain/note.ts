import * as z from 'zod'
import { idSchema, timestampSchema } from './primitives'
import { shareSchema } from './share'
import { TONES } from './tone'

const recordingSchema = z.object({
  /** Relative to the audio directory, because the iOS container path changes on update. */
  fileName: z.string().min(1),
  durationMs: z.number().min(0),
  transcription: z.enum(['pending', 'done', 'empty', 'failed', 'unavailable']),
})

/** The part of a note that the Note editor changes. */
const noteContentSchema = z.object({
  assignmentId: idSchema.optional(),
  recordings: z.array(recordingSchema),
  transcript: z.string(),
  /** The transcript that `sections` came from. Present only while it differs from `transcript`. */
  structuredTranscript: z.string().optional(),
  tone: z.enum(TONES),
  sections: z.object({
    strengths: z.string(),
    growthAreas: z.string(),
    nextSteps: z.string(),
    closing: z.string(),
  }),
  /** Whether the teacher changed `sections` since they were last generated in full. */
  hasManualEdits: z.boolean(),
  /** Absent until the note is first structured. */
  engine: z.enum(['device', 'template']).optional(),
  themes: z.array(z.string()),
})

export const noteSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  status: z.enum(['draft', 'final']),
  content: noteContentSchema,
  /** Edits to a final note, held apart from `content` until the teacher saves them. */
  unsavedContent: noteContentSchema.optional(),
  /** On the draft of a group note: the other students, who each get a copy once it is final. */
  recipientIds: z.array(idSchema).optional(),
  nextStepMetAt: timestampSchema.optional(),
  /** The note's own link, once the teacher has created one. */
  share: shareSchema.optional(),
  /** The date shown for the note. Immutable: it selects the note's storage key. */
  createdAt: timestampSchema,
  /** The last change to `content`. */
  updatedAt: timestampSchema,
})

export type Recording = z.infer<typeof recordingSchema>
export type NoteContent = z.infer<typeof noteContentSchema>
export type Engine = NonNullable<NoteContent['engine']>
export type Note = z.infer<typeof noteSchema>
