import { MAX_LENGTH } from '../../domain/limits'
import { readCell } from './cells'
import { splitFullName } from './fullName'
import { readExternalId } from './readExternalId'
import type {
  ColumnMapping,
  PersonName,
  RosterLayout,
  RosterRow,
  RosterStudent,
  RowError,
} from './types'

const MAX_EXTERNAL_ID_LENGTH = 255
const LETTER = /\p{L}/u
/** An address, a caption, a formula or its error, or a letter that an earlier save corrupted. */
const INVALID_NAME = /[@:?]|^[=#]|[ÂÃ][\u00a1-\u00bf]/

function readNameParts(row: RosterRow, columns: ColumnMapping): PersonName {
  return {
    firstName: readCell(row, columns.firstName),
    lastName: `${readCell(row, columns.lastName)} ${readCell(row, columns.secondLastName)}`.trim(),
  }
}

/** Joins the row's name cells without validating them. */
export function readNameText(row: RosterRow, columns: ColumnMapping): string {
  if (columns.fullName !== undefined) return readCell(row, columns.fullName)
  const { firstName, lastName } = readNameParts(row, columns)
  return `${firstName} ${lastName}`.trim()
}

function validateStudent(student: RosterStudent): RowError | undefined {
  const { line, externalId = '' } = student
  for (const field of ['firstName', 'lastName'] as const) {
    const value = student[field]
    if (value === '') return { line, code: 'missingName', field }
    if (value.length > MAX_LENGTH.personName) {
      return { line, code: 'tooLong', field, maxLength: MAX_LENGTH.personName }
    }
    if (!LETTER.test(value) || INVALID_NAME.test(value)) return { line, code: 'invalidName', value }
  }
  return externalId.length > MAX_EXTERNAL_ID_LENGTH
    ? { line, code: 'tooLong', field: 'externalId', maxLength: MAX_EXTERNAL_ID_LENGTH }
    : undefined
}

export function readStudent(
  row: RosterRow,
  { columns, nameOrder }: RosterLayout,
): RosterStudent | RowError {
  const { line } = row
  const nameText = readNameText(row, columns)
  if (nameText === '') return { line, code: 'missingName', field: 'fullName' }

  const name =
    columns.fullName !== undefined && nameOrder
      ? splitFullName(nameText, nameOrder)
      : readNameParts(row, columns)
  if (!name) return { line, code: 'unsplittableName', value: nameText }

  const student = { line, ...name, externalId: readExternalId(row, columns.externalId) }
  return validateStudent(student) ?? student
}
