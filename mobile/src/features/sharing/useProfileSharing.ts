import { wording } from '@saywell/core/data/wording'
import { resetProfileCode, revokeProfile } from '@saywell/core/store/sharing/revoke'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { confirmDestructiveAction, requestConfirmation } from '../../ui/sheets/requestConfirmation'
import { showSnackbar } from '../../ui/Snackbar'
import { getSharingContext } from './getSharingContext'
import { publishAndReport } from './profileUpdates'

const text = wording.sharing

export function useProfileSharing(studentId: string) {
  const app = useApp()

  async function resetCode() {
    await resetProfileCode(getSharingContext(app), studentId)
    showSnackbar(text.codeReset)
  }

  const publishAction = useAction(() => publishAndReport(app, studentId))

  const revokeAction = useAction(async () => {
    await revokeProfile(getSharingContext(app), studentId)
    const shouldReset = await requestConfirmation({
      title: text.revokedTitle,
      message: text.resetOffer,
      confirmLabel: text.reset,
      dismissLabel: text.keepCode,
      isDestructive: true,
    })
    if (shouldReset) await resetCode()
  })

  const resetAction = useAction(async () => {
    if (await confirmDestructiveAction(text.reset, text.resetWarning)) await resetCode()
  })

  return { publishAction, revokeAction, resetAction }
}
