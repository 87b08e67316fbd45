import { wording } from '@saywell/core/data/wording'
import { isPro } from '@saywell/core/logic/plan'
import { getById } from '@saywell/core/logic/records'
import { publishProfile } from '@saywell/core/store/sharing/publish'
import { revokeProfile } from '@saywell/core/store/sharing/revoke'
import type { AppContext } from '../../store/createAppContext'
import { requestConfirmation } from '../../ui/sheets/requestConfirmation'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { showSnackbar } from '../../ui/Snackbar'
import { getSharingContext } from './getSharingContext'

const text = wording.sharing

/** Publishes a profile and reports the result, including any notes that did not fit. */
export async function publishAndReport(app: AppContext, studentId: string): Promise<void> {
  const { omittedNoteCount } = await publishProfile(getSharingContext(app), studentId)
  showSnackbar(omittedNoteCount > 0 ? text.formatOmitted(omittedNoteCount) : text.published)
}

/** Call after a note leaves a student. Without Pro, revoking is the only way to take it down. */
export async function offerProfileUpdate(app: AppContext, studentId: string): Promise<void> {
  const notebook = app.store.getNotebook()
  const { firstName, share } = getById(notebook.students, studentId)
  if (!share.mayBeOnline) return

  const canUpdate = share.publication !== undefined && isPro(notebook, app.runtime.getTime())
  const actionLabel = canUpdate ? text.update : text.revoke
  const isConfirmed = await requestConfirmation({
    title: text.title,
    message: text.formatUpdateOffer(firstName),
    confirmLabel: actionLabel,
    dismissLabel: wording.common.notNow,
  })
  if (!isConfirmed) return
  if (canUpdate) await runWithProgress(text.publishing, () => publishAndReport(app, studentId))
  else {
    await runWithProgress(text.takingDown, () => revokeProfile(getSharingContext(app), studentId))
  }
}
