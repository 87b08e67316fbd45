import { wording } from '@saywell/core/data/wording'
import type { Assignment } from '@saywell/core/domain/assignment'
import { getAssignmentCoverage } from '@saywell/core/logic/coverage'
import { formatDueDate } from '@saywell/core/logic/dates'
import { listAssignments } from '@saywell/core/logic/queries'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import type { ReactNode } from 'react'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { CardList } from '../../ui/CardList'
import { EmptyState } from '../../ui/EmptyState'
import { MeterRow } from '../../ui/MeterRow'

export function AssignmentList({ classId, header }: { classId: string; header: ReactNode }) {
  const navigation = useStackNavigation()
  const notebook = useNotebook()

  function renderAssignment(assignment: Assignment) {
    const { coveredCount, studentCount } = getAssignmentCoverage(notebook, assignment)
    return (
      <MeterRow
        title={assignment.title}
        caption={wording.common.joinDetails(
          wording.coverage.formatAssignment(coveredCount, studentCount),
          formatDueDate(assignment.dueDate),
        )}
        value={coveredCount}
        max={studentCount}
        onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
      />
    )
  }

  return (
    <CardList
      items={listAssignments(notebook, classId)}
      getKey={({ id }) => id}
      renderItem={renderAssignment}
      header={header}
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={wording.assignments.emptyTitle}
          hint={wording.assignments.emptyHint}
        />
      }
    />
  )
}
