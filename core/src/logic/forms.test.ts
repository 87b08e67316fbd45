import { expect, it } from 'vitest'
import { assignmentFormSchema, classFormSchema, reportFormSchema, studentFormSchema } from './forms'

const classFields = { name: '5B', subject: '', year: '' }
const studentFields = { firstName: 'Maya', lastName: 'Okafor', privateNote: '', language: null }
const assignmentFields = { title: 'Quiz', dueDate: null, description: '' }
const reportFields = { fromDate: '2027-01-01', toDate: '2027-01-01', characterLimit: '600' }

it.each([
  ['name', classFormSchema, classFields, 'x', ' '],
  ['name', classFormSchema, classFields, 'x'.repeat(60), 'x'.repeat(61)],
  ['firstName', studentFormSchema, studentFields, 'x', ' '],
  ['lastName', studentFormSchema, studentFields, 'x'.repeat(40), 'x'.repeat(41)],
  ['dueDate', assignmentFormSchema, assignmentFields, '2028-02-29', '2027-02-29'],
  ['toDate', reportFormSchema, reportFields, '2027-01-01', '2026-12-31'],
  ['characterLimit', reportFormSchema, reportFields, '1', '0'],
])('validates a boundary of %s (case %#)', (field, schema, fields, validValue, invalidValue) => {
  const listIssues = (value) => schema.safeParse({ ...fields, [field]: value }).error?.issues ?? []
  expect(listIssues(validValue)).toEqual([])
  expect(listIssues(invalidValue)).toMatchObject([{ path: [field] }])
})

it('converts form values to record fields', () => {
  const fields = studentFormSchema.parse({ ...studentFields, firstName: ' Maya ' })
  expect(fields).toEqual({ firstName: 'Maya', lastName: 'Okafor', privateNote: '' })
})
