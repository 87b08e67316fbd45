import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { buildHistorySheet } from '@saywell/core/logic/documents/feedbackSheets'
import { listFinalNotes } from '@saywell/core/logic/queries'
import FileText from 'lucide-react-native/icons/file-text'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { openActionMenu } from '../../app/openActionMenu'
import { useStackNavigation } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { showSnackbar } from '../../ui/Snackbar'
import { sharePdf } from './sharePdf'

const { printing, reports } = wording

export function useStudentExportMenu(): (student: Student) => void {
  const app = useApp()
  const navigation = useStackNavigation()

  return function openExportMenu({ id: studentId, classId }) {
    if (listFinalNotes(app.store.getNotebook(), studentId).length === 0) {
      showSnackbar(printing.noFinalNotes)
      return
    }
    const exportHistory = () =>
      sharePdf(app, (notebook, paperSize) => buildHistorySheet(notebook, { studentId, paperSize }))
    openActionMenu(printing.menuTitle, [
      {
        icon: FileText,
        title: printing.history,
        subtitle: printing.historyHint,
        action: exportHistory,
      },
      {
        icon: ScrollText,
        title: reports.singleTitle,
        subtitle: reports.hint,
        action: () => navigation.navigate('Report', { classId, studentId }),
      },
    ])
  }
}
