import { wording } from '@saywell/core/data/wording'
import type { Assignment } from '@saywell/core/domain/assignment'
import { getAssignmentCoverage } from '@saywell/core/logic/coverage'
import { buildAssignmentSheets } from '@saywell/core/logic/documents/feedbackSheets'
import FileText from 'lucide-react-native/icons/file-text'
import Sticker from 'lucide-react-native/icons/sticker'
import { useStackNavigation } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { RowCard } from '../../ui/Card'
import { ListRow } from '../../ui/ListRow'
import { showSnackbar } from '../../ui/Snackbar'
import { sharePdf } from './sharePdf'

const text = wording.printing

export function AssignmentExportRows({ assignment }: { assignment: Assignment }) {
  const app = useApp()
  const navigation = useStackNavigation()
  const { id: assignmentId, classId } = assignment

  const exportSheets = useAction(async () => {
    if (getAssignmentCoverage(app.store.getNotebook(), assignment).coveredCount === 0) {
      showSnackbar(text.noFinalNotes)
      return
    }
    await sharePdf(app, (notebook, paperSize) =>
      buildAssignmentSheets(notebook, { assignmentId, paperSize }),
    )
  })

  return (
    <RowCard>
      <ListRow
        icon={FileText}
        title={text.sheets}
        subtitle={text.sheetsHint}
        onPress={exportSheets.run}
      />
      <ListRow
        icon={Sticker}
        title={text.stickers}
        subtitle={text.stickersHint}
        onPress={() => navigation.navigate('Stickers', { classId, assignmentId })}
      />
    </RowCard>
  )
}
