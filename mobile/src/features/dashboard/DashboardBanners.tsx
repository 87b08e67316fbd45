import { wording } from '@saywell/core/data/wording'
import { isBackupDue } from '@saywell/core/logic/backup/backupStatus'
import { formatBatchProgress } from '@saywell/core/logic/batchSummary'
import { findById } from '@saywell/core/logic/records'
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import Layers from 'lucide-react-native/icons/layers'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Banner } from '../../ui/Banner'
import { useReviewUnreadableValues } from '../settings/useReviewUnreadableValues'

export function DashboardBanners() {
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const now = useNow()
  const reviewUnreadableValues = useReviewUnreadableValues()
  const { batch, unreadableValues } = notebook
  const batchClass = findById(notebook.classes, batch?.classId)
  const draftCount = notebook.notes.filter((note) => note.status === 'draft').length

  return (
    <>
      {unreadableValues.some((value) => !value.isAcknowledged) && (
        <Banner
          isError
          message={wording.storage.formatUnreadableCount(unreadableValues.length)}
          action={{ label: wording.storage.reviewUnreadable, onPress: reviewUnreadableValues.run }}
        />
      )}
      {batch && batchClass && (
        <Banner
          icon={Layers}
          message={wording.batch.formatResume(batchClass.name, formatBatchProgress(batch))}
          action={{ label: wording.batch.resume, onPress: () => navigation.navigate('Batch') }}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon={PencilLine}
          message={wording.dashboard.formatDraftCount(draftCount)}
          action={{
            label: wording.dashboard.showDrafts,
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Notes', params: { status: 'draft' } }),
          }}
        />
      )}
      {isBackupDue(notebook, now) && (
        <Banner
          icon={HardDriveDownload}
          message={wording.backup.reminder}
          action={{ label: wording.backup.title, onPress: () => navigation.navigate('Backup') }}
        />
      )}
    </>
  )
}
