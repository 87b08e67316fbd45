import { wording } from '@saywell/core/data/wording'
import type { SchoolClass } from '@saywell/core/domain/schoolClass'
import { listStudents } from '@saywell/core/logic/queries'
import {
  archiveClass,
  canUndoArchiving,
  deleteClass,
  unarchiveClass,
} from '@saywell/core/store/classes'
import Archive from 'lucide-react-native/icons/archive'
import Trash from 'lucide-react-native/icons/trash'
import { performAction, useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { RowCard } from '../../ui/Card'
import { ListRow } from '../../ui/ListRow'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { showSnackbar } from '../../ui/Snackbar'
import { commitDeletion } from '../sharing/commitDeletion'

export function ClassManagementRows({
  schoolClass,
  onRemoved,
}: {
  schoolClass: SchoolClass
  onRemoved: () => void
}) {
  const app = useApp()
  const { store, runtime } = app
  const { id, name } = schoolClass

  const undoArchiving = () =>
    store.commit((notebook) => unarchiveClass(notebook, id, runtime.getTime()))

  const archiveAction = useAction(async () => {
    const canUndo = canUndoArchiving(store.getNotebook(), id, runtime.getTime())
    if (
      !canUndo &&
      !(await confirmDestructiveAction(wording.classes.archive, wording.classes.archiveWarning))
    ) {
      return
    }
    await store.commit((notebook) => archiveClass(notebook, id))
    onRemoved()
    const undoAction = {
      label: wording.common.undo,
      onPress: () => void performAction(undoArchiving),
    }
    showSnackbar(wording.classes.formatArchived(name), canUndo ? undoAction : undefined)
  })

  const deleteAction = useAction(async () => {
    const warning = wording.classes.formatDeleteWarning(
      listStudents(store.getNotebook(), id).length,
    )
    if (!(await confirmDestructiveAction(wording.classes.delete, warning, name))) return
    if (!(await commitDeletion(app, (notebook) => deleteClass(notebook, id)))) return
    onRemoved()
    showSnackbar(wording.classes.deleted)
  })

  return (
    <RowCard>
      {!schoolClass.isArchived && (
        <ListRow
          icon={Archive}
          title={wording.classes.archive}
          subtitle={wording.classes.archiveHint}
          onPress={archiveAction.run}
        />
      )}
      <ListRow
        icon={Trash}
        title={wording.classes.delete}
        isDestructive
        onPress={deleteAction.run}
      />
    </RowCard>
  )
}
