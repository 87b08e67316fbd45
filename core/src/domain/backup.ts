import * as z from 'zod'
import { assignmentSchema } from './assignment'
import { noteSchema } from './note'
import { phraseSchema } from './phrase'
import { timestampSchema } from './primitives'
import { schoolClassSchema } from './schoolClass'
import { settingsSchema } from './settings'
import { studentSchema } from './student'

export const MAX_BACKUP_MEGABYTES = 100
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024

export const backupSchema = z.object({
  createdAt: timestampSchema,
  classes: z.array(schoolClassSchema).readonly(),
  students: z.array(studentSchema).readonly(),
  assignments: z.array(assignmentSchema).readonly(),
  notes: z.array(noteSchema).readonly(),
  phrases: z.array(phraseSchema).readonly(),
  settings: settingsSchema,
})

export type Backup = z.infer<typeof backupSchema>

export type BackupFailure = 'notABackup' | 'newerVersion' | 'wrongCode' | 'corrupt' | 'tooLarge'

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Invalid backup file: ${reason}`, options)
  }
}
