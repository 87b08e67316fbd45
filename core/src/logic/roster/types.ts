export interface RosterRow {
  /** The 1-based file line on which the row starts. */
  line: number
  /** Raw text. Read it with `readCell`. */
  cells: readonly string[]
}

/** The non-blank rows of a file. */
export type RosterTable = readonly RosterRow[]

export type RosterField = 'firstName' | 'lastName' | 'secondLastName' | 'fullName' | 'externalId'

/** The 0-based column of each field. `fullName`, if set, overrides the other name fields. */
export type ColumnMapping = Partial<Record<RosterField, number>>

/** "Lee, Ann", "Ann Lee" and "Lee Ann". */
export type NameOrder = 'lastCommaFirst' | 'firstLast' | 'lastFirst'

export interface RosterLayout {
  /** The header's index in the table. Absent if there is no header. Earlier rows are titles. */
  headerIndex?: number
  columns: ColumnMapping
  /** Required with `columns.fullName`. */
  nameOrder?: NameOrder
  /** The column to suggest for a `RowFilter`. */
  classColumn?: number
}

export interface RowFilter {
  column: number
  value: string
}

export interface PersonName {
  firstName: string
  lastName: string
}

export interface RosterStudent extends PersonName {
  line: number
  externalId?: string
}

/** Why one row is skipped. */
export type RowError = { line: number } & (
  | { code: 'missingName'; field: 'firstName' | 'lastName' | 'fullName' }
  | { code: 'tooLong'; field: 'firstName' | 'lastName' | 'externalId'; maxLength: number }
  | { code: 'invalidName' | 'unsplittableName' | 'notStudent' | 'inactive'; value: string }
  | { code: 'duplicateId'; externalId: string; keptLine: number }
  | { code: 'extraCells' }
)

/** The teacher must pick another file. */
export type FileProblem =
  | { code: 'empty' | 'workbook' | 'notCsv' }
  | { code: 'tooLarge'; maxByteCount: number }
  | { code: 'tooManyRows'; maxRowCount: number }
  | { code: 'unreadableText' | 'unclosedQuote'; line: number }

/** The teacher must complete the `RosterLayout`. */
export interface LayoutProblem {
  code: 'noHeader' | 'missingNameColumns' | 'unknownNameOrder'
}

export type RosterProblem = FileProblem | LayoutProblem

/** Both lists are in line order. No two students share an `externalId`. */
export interface Roster {
  students: RosterStudent[]
  errors: RowError[]
}

export type RosterResult = Roster | { problem: RosterProblem }
