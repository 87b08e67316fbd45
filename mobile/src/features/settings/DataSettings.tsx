import { wording } from '@saywell/core/data/wording'
import { formatLastBackup } from '@saywell/core/logic/backup/backupStatus'
import { clearNotebook } from '@saywell/core/store/settings'
import { signOut } from '@saywell/core/store/sharing/account'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import { useStackNavigation } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { ListRow } from '../../ui/ListRow'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { commitDeletion } from '../sharing/commitDeletion'
import { getSharingContext } from '../sharing/getSharingContext'
import { openLegalSheet } from './openLegalSheet'
import { useReviewUnreadableValues } from './useReviewUnreadableValues'

const text = wording.settings

export function DataSettings() {
  const app = useApp()
  const navigation = useStackNavigation()
  const { settings, unreadableValues } = useNotebook()
  const reviewUnreadableValues = useReviewUnreadableValues()

  const deleteAllAction = useAction(async () => {
    if (
      !(await confirmDestructiveAction(
        text.deleteAll,
        text.deleteAllWarning,
        text.deleteAllKeyword,
      ))
    ) {
      return
    }
    // First, so that no export outlives the records if the app is killed part-way.
    await app.exporter.deleteCachedExports()
    if (!(await commitDeletion(app, clearNotebook))) return
    await app.audioStore.deleteAllRecordings()
    if (app.cloud?.getAccount()) await signOut(getSharingContext(app))
  })

  return (
    <Group label={text.data}>
      <RowCard>
        <ListRow
          icon={HardDriveDownload}
          title={wording.backup.title}
          subtitle={formatLastBackup(settings)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={HardDriveUpload}
          title={wording.restore.title}
          subtitle={wording.restore.hint}
          onPress={() => navigation.navigate('Restore')}
        />
        {unreadableValues.length > 0 && (
          <ListRow
            icon={CircleAlert}
            title={wording.storage.unreadableTitle}
            subtitle={wording.storage.formatUnreadableCount(unreadableValues.length)}
            onPress={reviewUnreadableValues.run}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={wording.privacy.title}
          onPress={() => openLegalSheet(wording.privacy)}
        />
        <ListRow icon={Trash} title={text.deleteAll} isDestructive onPress={deleteAllAction.run} />
      </RowCard>
    </Group>
  )
}
