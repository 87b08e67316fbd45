import type { RosterField, RosterLayout } from './types'

/** Maps `field` to `column`. One full-name column and separate name columns exclude each other. */
export function assignColumn(
  layout: RosterLayout,
  field: RosterField,
  column: number | undefined,
): RosterLayout {
  const { externalId, fullName, ...nameParts } = layout.columns
  if (column === undefined || field === 'externalId') {
    return { ...layout, columns: { ...layout.columns, [field]: column } }
  }
  const keptNameParts = field === 'fullName' ? {} : nameParts
  return { ...layout, columns: { externalId, ...keptNameParts, [field]: column } }
}
