import { zodResolver } from '@hookform/resolvers/zod'
import { wording } from '@saywell/core/data/wording'
import { studentFormSchema } from '@saywell/core/logic/forms'
import { formatFullName } from '@saywell/core/logic/names'
import { findById } from '@saywell/core/logic/records'
import {
  addStudent,
  createStudent,
  editStudent,
  type StudentFields,
} from '@saywell/core/store/students'
import Languages from 'lucide-react-native/icons/languages'
import { useController, useForm } from 'react-hook-form'
import { LANGUAGE_OPTIONS } from '../../app/options'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useDiscardGuard } from '../../app/useDiscardGuard'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { FormTextField } from '../../ui/FormTextField'
import { Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { SelectRow } from '../../ui/selectors'
import { showSnackbar } from '../../ui/Snackbar'
import { StudentManagementRows } from './StudentManagementRows'

const text = wording.students
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
} as const

export function StudentEditorScreen({ route, navigation }: RouteProps<'StudentEditor'>) {
  const { classId, studentId } = route.params
  const { store, runtime } = useApp()
  const { students, classes, settings } = useNotebook()
  const student = findById(students, studentId)
  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(studentFormSchema),
    defaultValues: {
      firstName: student?.firstName ?? '',
      lastName: student?.lastName ?? '',
      privateNote: student?.privateNote ?? '',
      language: student?.language ?? null,
    },
  })
  const { value: language, onChange: setLanguage } = useController({
    control,
    name: 'language',
  }).field
  const allowClosing = useDiscardGuard(formState.isDirty)
  const defaultLanguageLabel = text.formatDefaultLanguage(
    wording.languages[settings.exportLanguage],
  )

  async function commitStudent(fields: StudentFields) {
    const now = runtime.getTime()
    if (student) return store.commit((notebook) => editStudent(notebook, student.id, fields, now))
    const newStudent = createStudent(classId, fields, runtime)
    await store.commit((notebook) => addStudent(notebook, newStudent, now))
    showSnackbar(text.formatAdded(formatFullName(newStudent)))
  }

  const saveStudent = useAction((onSaved: () => void) =>
    handleSubmit((fields) => commitStudent(fields).then(onSaved))(),
  )

  function closeScreens(screenCount = 1) {
    allowClosing()
    navigation.pop(screenCount)
  }

  function clearForm() {
    setFocus('firstName')
    reset(undefined, { keepFieldsRef: true })
  }

  return (
    <Screen
      title={student ? text.edit : text.create}
      subtitle={findById(classes, student?.classId ?? classId)?.name}
      footer={
        <Row>
          {!student && (
            <Button
              variant="secondary"
              label={text.saveAndAdd}
              onPress={() => saveStudent.run(clearForm)}
              isFlexible
            />
          )}
          <Button
            label={wording.common.save}
            onPress={() => saveStudent.run(closeScreens)}
            isFlexible
          />
        </Row>
      }
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label={text.firstName}
        autoFocus={!student}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label={text.lastName}
      />
      <FormTextField
        control={control}
        name="privateNote"
        label={text.privateNote}
        hint={text.privateNoteHint}
        multiline
      />
      <RowCard>
        <SelectRow
          icon={Languages}
          label={text.language}
          options={[{ value: null, label: defaultLanguageLabel }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={setLanguage}
        />
      </RowCard>
      {/* Deleting closes both this editor and the student's profile beneath it. */}
      {student && <StudentManagementRows student={student} onDeleted={() => closeScreens(2)} />}
    </Screen>
  )
}
