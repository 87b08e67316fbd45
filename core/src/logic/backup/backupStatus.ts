import { subMonths } from 'date-fns/subMonths'
import { wording } from '../../data/wording'
import type { Settings } from '../../domain/settings'
import { formatShortDate } from '../dates'
import type { Notebook } from '../../domain/notebook'

/** Whether a note has gone without a backup for more than a month. */
export function isBackupDue({ notes, settings }: Notebook, now: number): boolean {
  const lastBackupAt = settings.lastBackupAt ?? 0
  const threshold = subMonths(now, 1).getTime()
  return notes.some(({ updatedAt }) => updatedAt > lastBackupAt && updatedAt < threshold)
}

export function formatLastBackup({ lastBackupAt }: Settings): string {
  return lastBackupAt === undefined
    ? wording.backup.never
    : wording.backup.formatLast(formatShortDate(lastBackupAt))
}
