import { wording } from '@saywell/core/data/wording'
import { listStudentsByLastFeedback } from '@saywell/core/logic/coverage'
import { findById } from '@saywell/core/logic/records'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { Screen } from '../../ui/Screen'
import { useStartNote } from '../notes/useStartNote'
import { StudentList } from '../students/StudentList'

export function CoverageScreen({ route, navigation }: RouteProps<'Coverage'>) {
  const { classId } = route.params
  const notebook = useNotebook()
  const startNote = useStartNote()
  const students = listStudentsByLastFeedback(notebook, classId)
  return (
    <Screen
      title={wording.coverage.longestWait}
      subtitle={findById(notebook.classes, classId)?.name}
      isScrollable={false}
      footer={
        students.length > 0 && (
          <Button
            label={wording.batch.start}
            onPress={() => navigation.navigate('BatchSetup', { classId })}
          />
        )
      }
    >
      <StudentList
        classId={classId}
        students={students}
        onSelect={(studentId) => startNote({ studentId })}
      />
    </Screen>
  )
}
