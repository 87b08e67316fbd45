import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { getAssignmentCoverage } from '@saywell/core/logic/coverage'
import { formatDueDate } from '@saywell/core/logic/dates'
import { findAssignmentNote, listStudents } from '@saywell/core/logic/queries'
import { findById, getById } from '@saywell/core/logic/records'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import type { BadgeProps } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import { Group } from '../../ui/Group'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { useStartNote } from '../notes/useStartNote'
import { AssignmentExportRows } from '../printing/AssignmentExportRows'
import { StudentList } from '../students/StudentList'

const STATUS_BADGES: Record<Note['status'] | 'none', BadgeProps> = {
  final: { label: wording.notes.final, icon: Check, color: 'strengths' },
  draft: { label: wording.notes.draft, color: 'growthAreas' },
  none: { label: wording.coverage.noFeedback },
}

export function AssignmentDetailScreen({ route, navigation }: RouteProps<'AssignmentDetail'>) {
  const { assignmentId } = route.params
  const notebook = useNotebook()
  const startNote = useStartNote()
  const assignment = findById(notebook.assignments, assignmentId)
  if (!assignment) return null
  const { classId } = assignment
  const { coveredCount, studentCount } = getAssignmentCoverage(notebook, assignment)

  function openNote(studentId: string) {
    const note = findAssignmentNote(notebook, studentId, assignmentId)
    if (note) navigation.navigate('NoteEditor', { noteId: note.id, studentId })
    else startNote({ studentId, assignmentId })
  }

  return (
    <Screen
      title={assignment.title}
      subtitle={wording.common.joinDetails(
        formatDueDate(assignment.dueDate),
        getById(notebook.classes, classId).name,
      )}
      isScrollable={false}
      actions={[
        {
          icon: Pencil,
          label: wording.assignments.edit,
          onPress: () => navigation.navigate('AssignmentEditor', { classId, assignmentId }),
        },
      ]}
      footer={
        <Button
          label={wording.batch.start}
          onPress={() => navigation.navigate('BatchSetup', { classId, assignmentId })}
        />
      }
    >
      <StudentList
        classId={classId}
        students={listStudents(notebook, classId)}
        onSelect={openNote}
        getDetails={({ id }) => ({
          badge: STATUS_BADGES[findAssignmentNote(notebook, id, assignmentId)?.status ?? 'none'],
        })}
        header={
          <>
            {assignment.description !== '' && (
              <Text color="textMuted">{assignment.description}</Text>
            )}
            <AssignmentExportRows assignment={assignment} />
            <Group label={wording.coverage.formatAssignment(coveredCount, studentCount)} />
          </>
        }
      />
    </Screen>
  )
}
