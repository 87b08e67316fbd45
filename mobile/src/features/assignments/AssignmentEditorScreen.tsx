import { zodResolver } from '@hookform/resolvers/zod'
import { wording } from '@saywell/core/data/wording'
import { assignmentFormSchema } from '@saywell/core/logic/forms'
import { findById } from '@saywell/core/logic/records'
import {
  addAssignment,
  type AssignmentFields,
  createAssignment,
  deleteAssignment,
  editAssignment,
} from '@saywell/core/store/assignments'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Trash from 'lucide-react-native/icons/trash'
import { useController, useForm } from 'react-hook-form'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useDiscardGuard } from '../../app/useDiscardGuard'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { DateRow } from '../../ui/DateRow'
import { FormTextField } from '../../ui/FormTextField'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { showSnackbar } from '../../ui/Snackbar'

const text = wording.assignments

export function AssignmentEditorScreen({ route, navigation }: RouteProps<'AssignmentEditor'>) {
  const { classId, assignmentId } = route.params
  const { store, runtime } = useApp()
  const { assignments, classes } = useNotebook()
  const assignment = findById(assignments, assignmentId)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: {
      title: assignment?.title ?? '',
      dueDate: assignment?.dueDate ?? null,
      description: assignment?.description ?? '',
    },
  })
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field
  const allowClosing = useDiscardGuard(formState.isDirty)

  async function saveAssignment(fields: AssignmentFields) {
    const now = runtime.getTime()
    if (assignment) {
      await store.commit((notebook) => editAssignment(notebook, assignment.id, fields, now))
    } else {
      const newAssignment = createAssignment(classId, fields, runtime)
      await store.commit((notebook) => addAssignment(notebook, newAssignment, now))
    }
    allowClosing()
    navigation.goBack()
  }

  const saveAction = useAction(() => handleSubmit(saveAssignment)())

  const deleteAction = useAction(async (id: string) => {
    if (!(await confirmDestructiveAction(text.delete, text.deleteWarning))) return
    await store.commit((notebook) => deleteAssignment(notebook, id))
    allowClosing()
    navigation.popTo('ClassDetail', { classId })
    showSnackbar(text.deleted)
  })

  return (
    <Screen
      title={assignment ? text.edit : text.create}
      subtitle={findById(classes, classId)?.name}
      footer={<Button label={wording.common.save} onPress={saveAction.run} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={text.titleField}
        autoFocus={!assignment}
      />
      <RowCard>
        <DateRow label={text.dueDate} value={dueDate} onChange={setDueDate} />
        {dueDate !== null && (
          <ListRow icon={CalendarOff} title={text.clearDueDate} onPress={() => setDueDate(null)} />
        )}
      </RowCard>
      <FormTextField control={control} name="description" label={text.description} multiline />
      {assignment && (
        <RowCard>
          <ListRow
            icon={Trash}
            title={text.delete}
            isDestructive
            onPress={() => deleteAction.run(assignment.id)}
          />
        </RowCard>
      )}
    </Screen>
  )
}
