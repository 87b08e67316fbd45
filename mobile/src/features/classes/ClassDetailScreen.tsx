import { wording } from '@saywell/core/data/wording'
import { listStudents } from '@saywell/core/logic/queries'
import { findById } from '@saywell/core/logic/records'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import type { RouteProps } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { RadioChips } from '../../ui/selectors'
import { AssignmentList } from '../assignments/AssignmentList'
import { CoverageRow } from '../coverage/CoverageRow'
import { ClassAccessBanner } from '../plan/ClassAccessBanner'
import { usePlanGate } from '../plan/usePlanGate'
import { useClassExportMenu } from '../printing/useClassExportMenu'
import { StudentList } from '../students/StudentList'
import { ClassThemeList } from '../themes/ClassThemeList'

const VIEWS = ['students', 'assignments', 'themes'] as const
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: wording[value].title }))

export function ClassDetailScreen({ route, navigation }: RouteProps<'ClassDetail'>) {
  const { classId } = route.params
  const notebook = useNotebook()
  const runIfAllowed = usePlanGate()
  const openExportMenu = useClassExportMenu(classId)
  const [view, setView] = useState<(typeof VIEWS)[number]>('students')
  const schoolClass = findById(notebook.classes, classId)
  if (!schoolClass) return null
  const students = listStudents(notebook, classId)

  const openEditor = (screen: 'StudentEditor' | 'AssignmentEditor') =>
    runIfAllowed({ type: 'editClass', classId }, () => navigation.navigate(screen, { classId }))
  const openImport = () =>
    runIfAllowed({ type: 'rosterImport' }, () => navigation.navigate('RosterImport', { classId }))

  const addAction =
    view === 'assignments'
      ? { label: wording.assignments.add, onPress: () => openEditor('AssignmentEditor') }
      : { label: wording.students.add, onPress: () => openEditor('StudentEditor') }

  const header = (
    <>
      <ClassAccessBanner classId={classId} />
      {students.length > 0 && (
        <RowCard>
          <CoverageRow classId={classId} title={wording.coverage.title} />
        </RowCard>
      )}
      <RadioChips
        label={wording.classes.view}
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
    </>
  )

  return (
    <Screen
      title={schoolClass.name}
      subtitle={wording.common.joinDetails(
        schoolClass.subject,
        schoolClass.year,
        wording.students.formatCount(students.length),
      )}
      isScrollable={false}
      actions={[
        { icon: Share, label: wording.printing.menuTitle, onPress: openExportMenu },
        {
          icon: Pencil,
          label: wording.classes.edit,
          onPress: () => navigation.navigate('ClassEditor', { classId }),
        },
      ]}
      footer={
        !schoolClass.isArchived && (
          <Row>
            <Button
              {...addAction}
              variant={students.length > 0 ? 'secondary' : 'primary'}
              isFlexible
            />
            {students.length > 0 && (
              <Button
                label={wording.batch.start}
                onPress={() => navigation.navigate('BatchSetup', { classId })}
                isFlexible
              />
            )}
          </Row>
        )
      }
    >
      {view === 'students' && (
        <StudentList
          classId={classId}
          students={students}
          header={header}
          emptyAction={{ label: wording.rosterImport.title, onPress: openImport }}
        />
      )}
      {view === 'assignments' && <AssignmentList classId={classId} header={header} />}
      {view === 'themes' && <ClassThemeList classId={classId} header={header} />}
    </Screen>
  )
}
