import { expect, it } from 'vitest'
import { assignColumn } from './assignColumn'

const separateNames = { firstName: 0, lastName: 1, secondLastName: 2, externalId: 3 }

it.each([
  [
    'a full name replaces the name parts',
    separateNames,
    'fullName',
    4,
    { fullName: 4, externalId: 3 },
  ],
  ['a name part replaces the full name', { fullName: 0 }, 'firstName', 1, { firstName: 1 }],
  ['a name part keeps the others', separateNames, 'lastName', 4, { ...separateNames, lastName: 4 }],
  ['an id keeps the full name', { fullName: 0 }, 'externalId', 1, { fullName: 0, externalId: 1 }],
  ['unsetting the full name keeps the parts', separateNames, 'fullName', undefined, separateNames],
])('%s', (_, columns, field, column, expectedColumns) => {
  const layout = assignColumn({ headerIndex: 0, columns }, field, column)
  expect(layout).toEqual({ headerIndex: 0, columns: expectedColumns })
})
