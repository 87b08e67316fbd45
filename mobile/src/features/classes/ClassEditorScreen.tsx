import { zodResolver } from '@hookform/resolvers/zod'
import { wording } from '@saywell/core/data/wording'
import { classFormSchema } from '@saywell/core/logic/forms'
import { findById } from '@saywell/core/logic/records'
import { addClass, type ClassFields, createClass, editClass } from '@saywell/core/store/classes'
import FileUp from 'lucide-react-native/icons/file-up'
import { useForm } from 'react-hook-form'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useDiscardGuard } from '../../app/useDiscardGuard'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { FormTextField } from '../../ui/FormTextField'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { usePlanGate } from '../plan/usePlanGate'
import { getProBadge } from '../plan/getProBadge'
import { ClassManagementRows } from './ClassManagementRows'

export function ClassEditorScreen({ route, navigation }: RouteProps<'ClassEditor'>) {
  const { store, runtime } = useApp()
  const schoolClass = findById(useNotebook().classes, route.params.classId)
  const runIfAllowed = usePlanGate()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(classFormSchema),
    defaultValues: {
      name: schoolClass?.name ?? '',
      subject: schoolClass?.subject ?? '',
      year: schoolClass?.year ?? '',
    },
  })
  const allowClosing = useDiscardGuard(formState.isDirty)

  async function commitClass(fields: ClassFields): Promise<string> {
    const now = runtime.getTime()
    if (schoolClass) {
      await store.commit((notebook) => editClass(notebook, schoolClass.id, fields, now))
      return schoolClass.id
    }
    const newClass = createClass(fields, runtime)
    await store.commit((notebook) => addClass(notebook, newClass, now))
    return newClass.id
  }

  const saveClass = useAction((nextScreen: 'ClassDetail' | 'RosterImport') =>
    handleSubmit(async (fields) => {
      const classId = await commitClass(fields)
      allowClosing()
      // For a new class, popTo replaces this screen.
      navigation.popTo('ClassDetail', { classId })
      if (nextScreen === 'RosterImport') navigation.navigate('RosterImport', { classId })
    })(),
  )

  return (
    <Screen
      title={schoolClass ? wording.classes.edit : wording.classes.create}
      footer={<Button label={wording.common.save} onPress={() => saveClass.run('ClassDetail')} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={wording.classes.name}
        autoFocus={!schoolClass}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="subject" label={wording.classes.subject} />
      <FormTextField control={control} name="year" label={wording.classes.year} />
      <RowCard>
        <ListRow
          icon={FileUp}
          title={wording.rosterImport.title}
          subtitle={wording.rosterImport.hint}
          badge={getProBadge({ store, runtime })}
          onPress={() =>
            runIfAllowed({ type: 'rosterImport' }, () => saveClass.run('RosterImport'))
          }
        />
      </RowCard>
      {schoolClass && (
        <ClassManagementRows
          schoolClass={schoolClass}
          onRemoved={() => {
            allowClosing()
            navigation.popToTop()
          }}
        />
      )}
    </Screen>
  )
}
