import * as z from 'zod'
import { LANGUAGES } from './language'
import { timestampSchema } from './primitives'
import { TONES } from './tone'

export const PAPER_SIZES = ['a4', 'letter'] as const
export type PaperSize = (typeof PAPER_SIZES)[number]

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  teacherName: z.string(),
  defaultTone: z.enum(TONES),
  exportLanguage: z.enum(LANGUAGES),
  /** Absent until the teacher overrides the region's paper size. */
  paperSize: z.enum(PAPER_SIZES).optional(),
  reportCharacterLimit: z.int().positive(),
  /** Generated for the first backup and reused, so that one code opens every backup. */
  recoveryCode: z.string().optional(),
  lastBackupAt: timestampSchema.optional(),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  teacherName: '',
  defaultTone: 'encouraging',
  exportLanguage: 'en',
  reportCharacterLimit: 600,
}
