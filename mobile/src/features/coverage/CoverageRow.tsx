import { wording } from '@saywell/core/data/wording'
import { getClassCoverage } from '@saywell/core/logic/coverage'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { MeterRow } from '../../ui/MeterRow'

export function CoverageRow({ classId, title }: { classId: string; title: string }) {
  const navigation = useStackNavigation()
  const { coveredCount, studentCount } = getClassCoverage(useNotebook(), classId, useNow())
  const caption =
    studentCount === 0
      ? wording.coverage.noStudents
      : wording.coverage.formatClass(coveredCount, studentCount)
  return (
    <MeterRow
      title={title}
      caption={caption}
      value={coveredCount}
      max={studentCount}
      onPress={() => navigation.navigate('Coverage', { classId })}
    />
  )
}
