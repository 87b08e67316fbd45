import { expect, it } from 'vitest'
import { buildStudent } from '../../../../test/fakes/records'
import { findReportEdit } from './findReportEdit'

const reportEdit = { text: 'My own report.', toDate: '2027-01-08', editedAt: 0 }
const student = buildStudent({ reportEdit })

it('applies an edit when the end date has moved by a few days', () => {
  expect(findReportEdit(student, '2027-01-15')).toBe(reportEdit)
})

it("does not apply an edit to the next term's report", () => {
  expect(findReportEdit(student, '2027-03-26')).toBeUndefined()
})
