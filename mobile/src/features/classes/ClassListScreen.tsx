import { wording } from '@saywell/core/data/wording'
import type { SchoolClass } from '@saywell/core/domain/schoolClass'
import { listActiveClasses, listArchivedClasses } from '@saywell/core/logic/queries'
import { countBy } from 'es-toolkit'
import Plus from 'lucide-react-native/icons/plus'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { CardList } from '../../ui/CardList'
import { Group } from '../../ui/Group'
import { ListRow } from '../../ui/ListRow'
import { TabScreen } from '../../ui/TabScreen'
import { usePlanGate } from '../plan/usePlanGate'
import { NoClassesState } from './NoClassesState'

export function ClassListScreen() {
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const runIfAllowed = usePlanGate()
  const activeClasses = listActiveClasses(notebook)
  const archivedClasses = listArchivedClasses(notebook)
  const studentCounts = countBy(notebook.students, (student) => student.classId)

  const openClassEditor = () =>
    runIfAllowed({ type: 'activateClass', studentCount: 0 }, () =>
      navigation.navigate('ClassEditor', {}),
    )

  const renderClass = ({ id, name, subject, year }: SchoolClass) => (
    <ListRow
      key={id}
      title={name}
      subtitle={wording.common.joinDetails(
        subject,
        year,
        wording.students.formatCount(studentCounts[id] ?? 0),
      )}
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    />
  )

  return (
    <TabScreen
      title={wording.classes.title}
      subtitle={wording.classes.formatCount(activeClasses.length)}
      isScrollable={false}
    >
      <CardList
        items={archivedClasses}
        getKey={({ id }) => id}
        renderItem={renderClass}
        header={
          <>
            {activeClasses.length === 0 ? (
              <NoClassesState />
            ) : (
              <>
                <RowCard>{activeClasses.map(renderClass)}</RowCard>
                <Button
                  variant="secondary"
                  icon={Plus}
                  label={wording.classes.add}
                  onPress={openClassEditor}
                />
              </>
            )}
            {archivedClasses.length > 0 && <Group label={wording.classes.archived} />}
          </>
        }
      />
    </TabScreen>
  )
}
