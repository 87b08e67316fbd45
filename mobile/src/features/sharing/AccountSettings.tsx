import { wording } from '@saywell/core/data/wording'
import {
  deleteAccount,
  signIn,
  signOut,
  stopSharingEverything,
} from '@saywell/core/store/sharing/account'
import type { SharingContext } from '@saywell/core/store/sharing/context'
import CircleUser from 'lucide-react-native/icons/circle-user'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useSyncExternalStore } from 'react'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { ListRow } from '../../ui/ListRow'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { showSnackbar } from '../../ui/Snackbar'
import { getSharingContext } from './getSharingContext'

const text = wording.account

function AccountRows({ context }: { context: SharingContext }) {
  const account = useSyncExternalStore(context.cloud.subscribeToAccount, context.cloud.getAccount)
  const toggleSession = useAction(() => (account ? signOut(context) : signIn(context)))

  const stopSharingAction = useAction(async () => {
    if (!(await confirmDestructiveAction(text.stopSharing, text.stopSharingWarning))) return
    await runWithProgress(wording.sharing.takingDown, () => stopSharingEverything(context))
    showSnackbar(text.sharingStopped)
  })

  const deleteAction = useAction(async () => {
    if (!(await confirmDestructiveAction(text.delete, text.deleteWarning))) return
    await runWithProgress(wording.sharing.takingDown, () => deleteAccount(context))
    showSnackbar(text.deleted)
  })

  return (
    <RowCard>
      <ListRow
        icon={CircleUser}
        title={account ? text.signedIn : text.signedOut}
        subtitle={account?.email ?? text.signedOutHint}
      />
      <ListRow
        icon={account ? LogOut : LogIn}
        title={account ? text.signOut : text.signIn}
        onPress={toggleSession.run}
      />
      <ListRow
        icon={CloudOff}
        title={text.stopSharing}
        isDestructive
        onPress={stopSharingAction.run}
      />
      <ListRow icon={UserX} title={text.delete} isDestructive onPress={deleteAction.run} />
    </RowCard>
  )
}

export function AccountSettings() {
  const app = useApp()
  if (!app.cloud) return <Group label={text.title} footnote={wording.sharing.notSetUp} />
  return (
    <Group label={text.title}>
      <AccountRows context={getSharingContext(app)} />
    </Group>
  )
}
