import { wording } from '@saywell/core/data/wording'
import { formatShortDate } from '@saywell/core/logic/dates'
import { listNotes } from '@saywell/core/logic/queries'
import { findById, getById } from '@saywell/core/logic/records'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { CardList } from '../../ui/CardList'
import { Group } from '../../ui/Group'
import { Screen } from '../../ui/Screen'
import { StepHistory } from '../followUp/StepHistory'
import { NoNotesState } from '../notes/NoNotesState'
import { NoteRow } from '../notes/NoteRow'
import { useStartNote } from '../notes/useStartNote'
import { ClassAccessBanner } from '../plan/ClassAccessBanner'
import { useStudentExportMenu } from '../printing/useStudentExportMenu'
import { ProfileSharingCard } from '../sharing/ProfileSharingCard'
import { RecurringThemes } from '../themes/RecurringThemes'
import { listRecurringThemes } from '@saywell/core/logic/themes'
import { useNow } from '../../store/useNow'

export function StudentProfileScreen({ route, navigation }: RouteProps<'StudentProfile'>) {
  const { studentId } = route.params
  const notebook = useNotebook()
  const now = useNow()
  const startNote = useStartNote()
  const openExportMenu = useStudentExportMenu()
  const student = findById(notebook.students, studentId)
  if (!student) return null
  const { classId } = student
  const notes = listNotes(notebook, studentId)

  return (
    <Screen
      title={getStudentLabel(notebook, studentId)}
      subtitle={getById(notebook.classes, classId).name}
      isScrollable={false}
      actions={[
        { icon: Share, label: wording.printing.menuTitle, onPress: () => openExportMenu(student) },
        {
          icon: Pencil,
          label: wording.students.edit,
          onPress: () => navigation.navigate('StudentEditor', { classId, studentId }),
        },
      ]}
      footer={
        <Button
          icon={Mic}
          label={wording.dashboard.newFeedback}
          onPress={() => startNote({ studentId })}
        />
      }
    >
      <CardList
        items={notes}
        getKey={({ id }) => id}
        renderItem={(note) => (
          <NoteRow
            note={note}
            title={formatShortDate(note.createdAt)}
            subtitle={wording.common.joinDetails(
              findById(notebook.assignments, note.content.assignmentId)?.title,
              ...note.content.themes,
            )}
          />
        )}
        emptyState={<NoNotesState />}
        header={
          <>
            <ClassAccessBanner classId={classId} />
            <StepHistory notes={notes} />
            {student.privateNote !== '' && <Banner icon={Lock} message={student.privateNote} />}
            <RecurringThemes themes={listRecurringThemes(notebook, studentId, now)} />
            <ProfileSharingCard student={student} />
            <Group label={wording.students.timeline} />
          </>
        }
      />
    </Screen>
  )
}
