import { wording } from '@saywell/core/data/wording'
import type { NotebookChange } from '@saywell/core/ports/notebookStore'
import { commitWithAudioCleanup } from '@saywell/core/store/audioCleanup'
import { listRemovedShares } from '@saywell/core/logic/sharing/onlineShares'
import { revokeRemovedShares } from '@saywell/core/store/sharing/revoke'
import { getErrorMessage } from '../../app/getErrorMessage'
import type { AppContext } from '../../store/createAppContext'
import { requestConfirmation } from '../../ui/sheets/requestConfirmation'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { getSharingContext } from './getSharingContext'

const text = wording.sharing

/**
 * Revokes the cloud records that `change` would remove from the notebook. If that fails, asks
 * whether to delete from this phone only. Returns whether `change` may be committed.
 */
export async function revokeBeforeDeletion(
  app: AppContext,
  change: NotebookChange,
): Promise<boolean> {
  const countOnlineRecords = () => listRemovedShares(app.store.getNotebook(), change).length
  if (countOnlineRecords() === 0) return true
  try {
    await runWithProgress(text.takingDown, () =>
      revokeRemovedShares(getSharingContext(app), change),
    )
    return true
  } catch (error) {
    return requestConfirmation({
      title: text.takeDownFailed,
      message: text.formatStillOnline(getErrorMessage(error), countOnlineRecords()),
      confirmLabel: text.deleteLocally,
      isDestructive: true,
    })
  }
}

/** Commits a change that removes records, with their cloud copies and audio. False if cancelled. */
export async function commitDeletion(app: AppContext, change: NotebookChange): Promise<boolean> {
  if (!(await revokeBeforeDeletion(app, change))) return false
  await commitWithAudioCleanup(app, change)
  return true
}
