import { wording } from '@saywell/core/data/wording'
import { listStudentsWithTheme } from '@saywell/core/logic/classThemes'
import { findById } from '@saywell/core/logic/records'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Button } from '../../ui/Button'
import { Group } from '../../ui/Group'
import { Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { useStartNote } from '../notes/useStartNote'
import { StudentList } from '../students/StudentList'

export function ClassThemeScreen({ route, navigation }: RouteProps<'ClassTheme'>) {
  const { classId, theme } = route.params
  const notebook = useNotebook()
  const startNote = useStartNote()
  const students = listStudentsWithTheme(notebook, classId, theme, useNow())
  const studentIds = students.map(({ id }) => id)
  const [studentId, ...recipientIds] = studentIds

  return (
    <Screen
      title={theme}
      subtitle={findById(notebook.classes, classId)?.name}
      isScrollable={false}
      footer={
        studentId !== undefined && (
          <Row>
            <Button
              variant="secondary"
              label={wording.themes.writeGroupNote}
              onPress={() => startNote({ studentId, recipientIds })}
              isFlexible
            />
            <Button
              label={wording.themes.startBatch}
              onPress={() => navigation.navigate('BatchSetup', { classId, studentIds })}
              isFlexible
            />
          </Row>
        )
      }
    >
      <StudentList
        classId={classId}
        students={students}
        header={<Group label={wording.students.formatCount(students.length)} />}
      />
    </Screen>
  )
}
