import { describe, expect, it } from 'vitest'
import { describeColumns, listColumnValues } from './describeColumns'

const buildTable = (...lines) =>
  lines.map((text, index) => ({ line: index + 1, cells: text.split(',') }))
const WITH_HEADER = { headerIndex: 0, columns: {} }

describe('describeColumns', () => {
  it('samples the fullest row', () => {
    const table = buildTable('Student,ID', 'Points Possible,', 'Ann Lee,7')
    expect(describeColumns(table, WITH_HEADER)).toEqual([
      { column: 0, header: 'Student', sample: 'Ann Lee' },
      { column: 1, header: 'ID', sample: '7' },
    ])
  })

  it('omits a column with neither a header nor a value', () => {
    expect(describeColumns(buildTable('Ann,,Lee'), { columns: {} })).toEqual([
      { column: 0, header: '', sample: 'Ann' },
      { column: 2, header: '', sample: 'Lee' },
    ])
  })
})

describe('listColumnValues', () => {
  it('counts each non-empty value, in natural order', () => {
    const table = buildTable('Name,Class', 'Ann,10A', 'Bo, 9B', 'Cy,9B', 'Di,')
    expect(listColumnValues(table, WITH_HEADER, 1)).toEqual([
      { value: '9B', rowCount: 2 },
      { value: '10A', rowCount: 1 },
    ])
  })
})
