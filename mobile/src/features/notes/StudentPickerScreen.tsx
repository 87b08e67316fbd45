import { wording } from '@saywell/core/data/wording'
import { findLastUsedClass, listActiveClasses, listStudents } from '@saywell/core/logic/queries'
import Layers from 'lucide-react-native/icons/layers'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { toClassOption } from '../../app/options'
import type { RouteProps } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { SelectRow } from '../../ui/selectors'
import { ClassAccessBanner } from '../plan/ClassAccessBanner'
import { StudentList } from '../students/StudentList'

export function StudentPickerScreen({ navigation }: RouteProps<'StudentPicker'>) {
  const { runtime } = useApp()
  const notebook = useNotebook()
  const [classId, setClassId] = useState(() => findLastUsedClass(notebook)?.id)
  if (classId === undefined) return null
  const classes = listActiveClasses(notebook)

  return (
    <Screen
      title={wording.dashboard.newFeedback}
      subtitle={wording.notes.pickStudent}
      isScrollable={false}
    >
      <StudentList
        classId={classId}
        students={listStudents(notebook, classId)}
        onSelect={(studentId) =>
          navigation.replace('NoteEditor', { noteId: runtime.createId(), studentId })
        }
        header={
          <>
            <RowCard>
              <SelectRow
                icon={Users}
                label={wording.classes.label}
                options={classes.map(toClassOption)}
                value={classId}
                onChange={setClassId}
              />
              <ListRow
                icon={Layers}
                title={wording.batch.wholeClass}
                subtitle={wording.batch.wholeClassHint}
                onPress={() => navigation.replace('BatchSetup', { classId })}
              />
            </RowCard>
            <ClassAccessBanner classId={classId} />
            <Group label={wording.notes.oneStudent} />
          </>
        }
      />
    </Screen>
  )
}
