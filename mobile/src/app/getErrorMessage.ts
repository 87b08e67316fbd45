import { wording } from '@saywell/core/data/wording'
import { BackupError } from '@saywell/core/domain/backup'
import {
  CloudUnavailableError,
  EmptyFeedbackError,
  OfflineError,
  StorageWriteError,
} from '@saywell/core/domain/errors'
import { SharingError } from '@saywell/core/domain/sharingError'

/** The teacher's wording for `error`. */
export function getErrorMessage(error: unknown, fallback = wording.common.unexpectedError): string {
  if (error instanceof OfflineError) return wording.common.offline
  if (error instanceof StorageWriteError) return wording.storage.saveFailed
  if (error instanceof EmptyFeedbackError) return wording.notes.feedbackMissing
  if (error instanceof CloudUnavailableError) return wording.sharing.notSetUp
  if (error instanceof SharingError) return wording.sharing.failures[error.reason]
  if (error instanceof BackupError) return wording.restore.failures[error.reason]
  return fallback
}
