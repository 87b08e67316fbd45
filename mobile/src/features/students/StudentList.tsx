import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import type { LabeledAction } from '../../ui/Button'
import { CardList } from '../../ui/CardList'
import { EmptyState } from '../../ui/EmptyState'
import { ListRow, type ListRowProps } from '../../ui/ListRow'
import { getCoverageBadge } from '../coverage/getCoverageBadge'

interface StudentListProps {
  classId: string
  students: readonly Student[]
  header?: ReactNode
  /** Defaults to opening the student's profile. */
  onSelect?: (studentId: string) => void
  /** Defaults to the coverage badge. */
  getDetails?: (student: Student) => Pick<ListRowProps, 'badge' | 'subtitle'>
  /** Defaults to adding a student. */
  emptyAction?: LabeledAction
}

export function StudentList({
  classId,
  students,
  header,
  onSelect,
  getDetails,
  emptyAction,
}: StudentListProps) {
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const now = useNow()
  const selectStudent =
    onSelect ?? ((studentId: string) => navigation.navigate('StudentProfile', { studentId }))
  const addAction = {
    label: wording.students.add,
    onPress: () => navigation.navigate('StudentEditor', { classId }),
  }

  return (
    <CardList
      items={students}
      getKey={(student) => student.id}
      header={header}
      renderItem={(student) => (
        <ListRow
          title={getStudentLabel(notebook, student.id)}
          {...(getDetails?.(student) ?? { badge: getCoverageBadge(notebook, student.id, now) })}
          onPress={() => selectStudent(student.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={UserPlus}
          title={wording.students.emptyTitle}
          hint={wording.students.emptyHint}
          action={emptyAction ?? addAction}
        />
      }
    />
  )
}
