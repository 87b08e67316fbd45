import { wording } from '@saywell/core/data/wording'
import { listClassThemes } from '@saywell/core/logic/classThemes'
import { listStudents } from '@saywell/core/logic/queries'
import Tags from 'lucide-react-native/icons/tags'
import type { ReactNode } from 'react'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { CardList } from '../../ui/CardList'
import { EmptyState } from '../../ui/EmptyState'
import { MeterRow } from '../../ui/MeterRow'

export function ClassThemeList({ classId, header }: { classId: string; header: ReactNode }) {
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const themes = listClassThemes(notebook, classId, useNow())
  const classSize = listStudents(notebook, classId).length
  return (
    <CardList
      items={themes}
      getKey={({ theme }) => theme}
      header={header}
      renderItem={({ theme, studentIds }) => (
        <MeterRow
          title={theme}
          caption={wording.students.formatCount(studentIds.length)}
          value={studentIds.length}
          max={classSize}
          onPress={() => navigation.navigate('ClassTheme', { classId, theme })}
        />
      )}
      emptyState={
        <EmptyState icon={Tags} title={wording.themes.emptyTitle} hint={wording.themes.emptyHint} />
      }
    />
  )
}
