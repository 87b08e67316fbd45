import { wording } from '@saywell/core/data/wording'
import { assignColumn } from '@saywell/core/logic/roster/assignColumn'
import { describeColumns, listColumnValues } from '@saywell/core/logic/roster/describeColumns'
import type { RosterLayout, RosterTable, RowFilter } from '@saywell/core/logic/roster/types'
import { partition } from 'es-toolkit'
import Columns3 from 'lucide-react-native/icons/columns-3'
import ListFilter from 'lucide-react-native/icons/list-filter'
import { useMemo, useState } from 'react'
import { prependUnsetOption } from '../../app/options'
import { RowCard } from '../../ui/Card'
import { ListRow } from '../../ui/ListRow'
import { SelectRow } from '../../ui/selectors'
import { requestChoice } from '../../ui/sheets/requestChoice'
import { SwitchRow } from '../../ui/SwitchRow'

const text = wording.rosterImport
const FIELDS = ['firstName', 'lastName', 'secondLastName', 'fullName', 'externalId'] as const
const NAME_ORDER_OPTIONS = (['firstLast', 'lastCommaFirst', 'lastFirst'] as const).map((value) => ({
  value,
  label: text.nameOrders[value],
}))
/** A column with more distinct values identifies students, not groups of them. */
const MAX_FILTER_VALUE_COUNT = 400

interface RosterOptionsProps {
  table: RosterTable
  layout: RosterLayout
  filter: RowFilter | undefined
  isInitiallyExpanded: boolean
  onLayoutChange: (layout: RosterLayout) => void
  onFilterChange: (filter: RowFilter | undefined) => void
}

/** Shows which columns and rows are imported, and lets the teacher change them. */
export function RosterOptions({
  table,
  layout,
  filter,
  isInitiallyExpanded,
  onLayoutChange,
  onFilterChange,
}: RosterOptionsProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const [detectedHeaderIndex] = useState(layout.headerIndex ?? 0)
  const columnOptions = useMemo(
    () =>
      describeColumns(table, layout).map(({ column, header, sample }) => ({
        value: column,
        label: header || text.formatColumn(column + 1),
        hint: sample,
      })),
    [table, layout],
  )
  const getColumnLabel = (column: number | undefined) =>
    columnOptions.find(({ value }) => value === column)?.label ?? ''
  const mappingSummary = FIELDS.filter((field) => layout.columns[field] !== undefined).map(
    (field) => text.formatPair(text.fields[field], getColumnLabel(layout.columns[field])),
  )

  async function chooseFilter() {
    const groupColumns = columnOptions.filter(
      ({ value }) => listColumnValues(table, layout, value).length <= MAX_FILTER_VALUE_COUNT,
    )
    const suggestedFirst = partition(
      groupColumns,
      ({ value }) => value === layout.classColumn,
    ).flat()
    const columnChoice = await requestChoice(
      text.filterColumn,
      prependUnsetOption(text.allRows, suggestedFirst),
      filter?.column,
    )
    if (!columnChoice) return
    const column = columnChoice.value
    if (column === undefined) {
      onFilterChange(undefined)
      return
    }
    const valueOptions = listColumnValues(table, layout, column).map(({ value, rowCount }) => ({
      value,
      label: value,
      hint: text.formatRowCount(rowCount),
    }))
    const valueChoice = await requestChoice(columnChoice.label, valueOptions, filter?.value)
    if (valueChoice) onFilterChange({ column, value: valueChoice.value })
  }

  return (
    <RowCard>
      <ListRow
        icon={Columns3}
        title={text.columns}
        subtitle={mappingSummary.join('\n')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <SwitchRow
          title={text.hasHeader}
          value={layout.headerIndex !== undefined}
          onChange={(hasHeader) =>
            onLayoutChange({ ...layout, headerIndex: hasHeader ? detectedHeaderIndex : undefined })
          }
        />
      )}
      {isExpanded &&
        FIELDS.map((field) => (
          <SelectRow
            key={field}
            label={text.fields[field]}
            options={prependUnsetOption(text.unusedColumn, columnOptions)}
            value={layout.columns[field]}
            onChange={(column) => onLayoutChange(assignColumn(layout, field, column))}
          />
        ))}
      {isExpanded && layout.columns.fullName !== undefined && (
        <SelectRow
          label={text.nameOrder}
          options={NAME_ORDER_OPTIONS}
          value={layout.nameOrder}
          onChange={(nameOrder) => onLayoutChange({ ...layout, nameOrder })}
        />
      )}
      <ListRow
        icon={ListFilter}
        title={text.filter}
        subtitle={
          filter ? text.formatPair(getColumnLabel(filter.column), filter.value) : text.allRows
        }
        onPress={() => void chooseFilter()}
      />
    </RowCard>
  )
}
