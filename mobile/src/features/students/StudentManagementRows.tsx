import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { formatFullName } from '@saywell/core/logic/names'
import { listActiveClasses } from '@saywell/core/logic/queries'
import { deleteStudents, moveStudent } from '@saywell/core/store/students'
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Trash from 'lucide-react-native/icons/trash'
import { toClassOption } from '../../app/options'
import { performAction, useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { ListRow } from '../../ui/ListRow'
import { requestChoice } from '../../ui/sheets/requestChoice'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { showSnackbar } from '../../ui/Snackbar'
import { commitDeletion } from '../sharing/commitDeletion'

const text = wording.students

export function StudentManagementRows({
  student,
  onDeleted,
}: {
  student: Student
  onDeleted: () => void
}) {
  const app = useApp()
  const otherClasses = listActiveClasses(useNotebook()).filter(({ id }) => id !== student.classId)

  const moveToClass = (classId: string) =>
    app.store.commit((notebook) =>
      moveStudent(notebook, student.id, classId, app.runtime.getTime()),
    )

  const moveAction = useAction(async () => {
    const choice = await requestChoice(text.move, otherClasses.map(toClassOption))
    if (!choice) return
    await performAction(async () => {
      await moveToClass(choice.value)
      showSnackbar(text.formatMoved(choice.label), {
        label: wording.common.undo,
        onPress: () => void performAction(() => moveToClass(student.classId)),
      })
    })
  })

  const deleteAction = useAction(async () => {
    if (
      !(await confirmDestructiveAction(
        text.delete,
        text.formatDeleteWarning(formatFullName(student)),
      ))
    ) {
      return
    }
    if (!(await commitDeletion(app, (notebook) => deleteStudents(notebook, [student.id])))) return
    onDeleted()
    showSnackbar(text.deleted)
  })

  return (
    <RowCard>
      {otherClasses.length > 0 && (
        <ListRow
          icon={ArrowRightLeft}
          title={text.move}
          subtitle={text.moveHint}
          onPress={moveAction.run}
        />
      )}
      <ListRow icon={Trash} title={text.delete} isDestructive onPress={deleteAction.run} />
    </RowCard>
  )
}
