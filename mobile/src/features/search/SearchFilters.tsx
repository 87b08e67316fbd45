import { wording } from '@saywell/core/data/wording'
import type { Notebook } from '@saywell/core/domain/notebook'
import { listActiveClasses, listArchivedClasses } from '@saywell/core/logic/queries'
import type { NoteFilters } from '@saywell/core/logic/search'
import { listAssignmentOptions, prependUnsetOption, toClassOption } from '../../app/options'
import { Row } from '../../ui/layout'
import { SelectChip } from '../../ui/selectors'

const STATUS_OPTIONS = prependUnsetOption(
  wording.search.anyStatus,
  (['draft', 'final'] as const).map((value) => ({ value, label: wording.notes[value] })),
)

interface SearchFiltersProps {
  notebook: Notebook
  filters: NoteFilters
  onChange: (filters: NoteFilters) => void
}

export function SearchFilters({ notebook, filters, onChange }: SearchFiltersProps) {
  const classes = [...listActiveClasses(notebook), ...listArchivedClasses(notebook)]
  const onlyClassId = classes.length === 1 ? classes[0]?.id : undefined
  const assignmentClassId = filters.classId ?? onlyClassId
  const assignmentOptions = assignmentClassId
    ? listAssignmentOptions(notebook, assignmentClassId)
    : []
  return (
    <Row isWrapping>
      <SelectChip
        label={wording.classes.label}
        options={prependUnsetOption(wording.search.allClasses, classes.map(toClassOption))}
        value={filters.classId}
        onChange={(classId) => onChange({ status: filters.status, classId })}
      />
      <SelectChip
        label={wording.search.status}
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      {assignmentOptions.length > 0 && (
        <SelectChip
          label={wording.assignments.label}
          options={prependUnsetOption(wording.search.allAssignments, assignmentOptions)}
          value={filters.assignmentId}
          onChange={(assignmentId) => onChange({ ...filters, assignmentId })}
        />
      )}
    </Row>
  )
}
