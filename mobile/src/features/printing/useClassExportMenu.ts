import { wording } from '@saywell/core/data/wording'
import { buildQrCards } from '@saywell/core/logic/documents/qrCards'
import { listStudents } from '@saywell/core/logic/queries'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Sticker from 'lucide-react-native/icons/sticker'
import { openActionMenu } from '../../app/openActionMenu'
import { useStackNavigation } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { showSnackbar } from '../../ui/Snackbar'
import { getProBadge } from '../plan/getProBadge'
import { prepareQrCodes } from './prepareQrCodes'
import { sharePdf } from './sharePdf'

const { printing, sharing, reports } = wording

export function useClassExportMenu(classId: string): () => void {
  const app = useApp()
  const navigation = useStackNavigation()

  async function exportQrCards() {
    const viewerUrl = await prepareQrCodes(app, classId)
    if (viewerUrl === undefined) return
    await sharePdf(app, (notebook, paperSize) =>
      buildQrCards(notebook, { classId, viewerUrl, paperSize }),
    )
  }

  return function openExportMenu() {
    if (listStudents(app.store.getNotebook(), classId).length === 0) {
      showSnackbar(printing.noStudents)
      return
    }
    const badge = getProBadge(app)
    openActionMenu(printing.menuTitle, [
      {
        icon: Sticker,
        title: printing.stickers,
        subtitle: printing.stickersHint,
        action: () => navigation.navigate('Stickers', { classId }),
      },
      {
        icon: ScrollText,
        title: reports.title,
        subtitle: reports.hint,
        action: () => navigation.navigate('Report', { classId }),
      },
      {
        icon: QrCode,
        title: printing.qrRoster,
        subtitle: printing.qrRosterHint,
        badge,
        action: exportQrCards,
      },
      {
        icon: CloudUpload,
        title: sharing.publishClass,
        subtitle: sharing.publishClassHint,
        badge,
        action: () => navigation.navigate('ClassPublishing', { classId }),
      },
    ])
  }
}
