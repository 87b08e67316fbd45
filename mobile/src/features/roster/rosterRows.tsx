import { wording } from '@saywell/core/data/wording'
import { formatFullName } from '@saywell/core/logic/names'
import type { PlannedRow } from '@saywell/core/logic/roster/planImport'
import type { RowError } from '@saywell/core/logic/roster/types'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { ListRow } from '../../ui/ListRow'

const text = wording.rosterImport
const STATUS_COLORS = { new: 'strengths', updated: 'nextSteps', unchanged: 'textMuted' } as const

export function ErrorRow({ error }: { error: RowError }) {
  return <ListRow icon={CircleAlert} title={text.formatRowError(error)} isDestructive />
}

export function StudentRow({
  row,
  isChecked,
  onToggle,
}: {
  row: PlannedRow
  isChecked: boolean
  onToggle: () => void
}) {
  const name = formatFullName(row)
  const previousName = row.status === 'updated' ? formatFullName(row.existing) : name
  return (
    <ListRow
      icon={isChecked ? SquareCheck : Square}
      title={name}
      subtitle={wording.common.joinDetails(
        row.externalId,
        previousName === name ? undefined : text.formatPreviousName(previousName),
      )}
      badge={{ label: text.statuses[row.status], color: STATUS_COLORS[row.status] }}
      selection={{ role: 'checkbox', isChecked }}
      onPress={onToggle}
    />
  )
}
