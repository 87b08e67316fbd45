import type { NameOrder, RosterField, RosterProblem, RowError } from '../../logic/roster/types'
import { formatCount } from './formatCount'

const BYTES_PER_MEGABYTE = 1024 * 1024
const SAVE_AS_CSV = 'Save it as “CSV UTF-8” and choose it again.'
const FIELD_NOUNS = {
  firstName: 'first name',
  lastName: 'last name',
  fullName: 'name',
  externalId: 'ID',
}

function formatProblem(problem: RosterProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'This file is empty.'
    case 'workbook':
      return `This is a spreadsheet workbook. ${SAVE_AS_CSV}`
    case 'notCsv':
      return `This isn't a CSV file. ${SAVE_AS_CSV}`
    case 'tooLarge':
      return `This file is over ${Math.round(problem.maxByteCount / BYTES_PER_MEGABYTE)} MB. Export fewer rows or columns.`
    case 'tooManyRows':
      return `This file has over ${problem.maxRowCount.toLocaleString('en')} rows. Export one class or year.`
    case 'unreadableText':
      return `Line ${problem.line} of this file has letters that can't be read. ${SAVE_AS_CSV}`
    case 'unclosedQuote':
      return `A quotation mark on line ${problem.line} is never closed. Fix it and choose the file again.`
    case 'noHeader':
      return 'No header row was found. Choose the columns that hold the names.'
    case 'missingNameColumns':
      return 'Choose the columns that hold the names.'
    case 'unknownNameOrder':
      return 'The names are in one column. Choose which name comes first.'
  }
}

function formatErrorCause(error: RowError): string {
  switch (error.code) {
    case 'missingName':
      return `no ${FIELD_NOUNS[error.field]}`
    case 'tooLong':
      return `the ${FIELD_NOUNS[error.field]} is over ${error.maxLength} characters`
    case 'invalidName':
      return `“${error.value}” isn't a name`
    case 'unsplittableName':
      return `“${error.value}” needs a first and a last name`
    case 'notStudent':
      return `not a student (${error.value})`
    case 'inactive':
      return `not enrolled (${error.value})`
    case 'duplicateId':
      return `ID ${error.externalId} is also on line ${error.keptLine}, which is used`
    case 'extraCells':
      return 'more cells than the header has'
  }
}

export const rosterImport = {
  title: 'Import roster',
  hint: "A CSV file from your school's system",
  pickTitle: 'Choose your class list',
  pickHint: 'Export it as CSV. Only names and student IDs are kept.',
  pickFile: 'Choose file',
  pickAnother: 'Other file',
  reading: 'Reading the file',
  saving: 'Saving students',
  columns: 'Columns',
  hasHeader: 'Has a header row',
  unusedColumn: 'Not used',
  fields: {
    firstName: 'First name',
    lastName: 'Last name',
    secondLastName: 'Second last name',
    fullName: 'Full name',
    externalId: 'Student ID',
  } satisfies Record<RosterField, string>,
  nameOrder: 'Name order',
  nameOrders: {
    firstLast: 'First Last',
    lastCommaFirst: 'Last, First',
    lastFirst: 'Last First',
  } satisfies Record<NameOrder, string>,
  filter: 'Rows',
  filterColumn: 'Narrow by column',
  allRows: 'All rows',
  statuses: { new: 'New', updated: 'Updated', unchanged: 'Unchanged' },
  formatProblem,
  formatRowError: (error: RowError) => `Line ${error.line}: ${formatErrorCause(error)}`,
  formatColumn: (ordinal: number) => `Column ${ordinal}`,
  formatPair: (name: string, value: string) => `${name}: ${value}`,
  formatRowCount: (count: number) => formatCount(count, 'row'),
  formatPreviousName: (name: string) => `Was ${name}`,
  formatSummary: (
    counts: Partial<Record<'new' | 'updated' | 'unchanged', number>>,
    errorCount: number,
  ) =>
    `${counts.new ?? 0} new, ${counts.updated ?? 0} updated, ${counts.unchanged ?? 0} unchanged, ${errorCount} skipped`,
  formatSave: (count: number) => `Import ${formatCount(count, 'student')}`,
  formatResult: (addedCount: number, updatedCount: number) =>
    `${formatCount(addedCount, 'student')} added, ${updatedCount} updated`,
}
