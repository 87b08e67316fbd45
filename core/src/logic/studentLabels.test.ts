import { expect, it } from 'vitest'
import { buildNotebook, buildStudent } from '../../../test/fakes/records'
import { getStudentLabel } from './studentLabels'

function listLabels(...overrides) {
  const students = overrides.map((fields, index) =>
    buildStudent({ id: `student-${index}`, ...fields }),
  )
  return students.map(({ id }) => getStudentLabel(buildNotebook({ students }), id))
}

it('adds nothing to namesakes in different classes', () => {
  expect(listLabels({}, { classId: 'class-2' })).toEqual(['Maya Okafor', 'Maya Okafor'])
})

it('numbers namesakes in one class, regardless of case', () => {
  expect(listLabels({}, { firstName: 'MAYA' })).toEqual(['Maya Okafor (1)', 'MAYA Okafor (2)'])
})

it('prefers the roster id', () => {
  expect(listLabels({ externalId: 'S7' }, {})).toEqual(['Maya Okafor (S7)', 'Maya Okafor (2)'])
})

it.each([
  ['2', undefined],
  ['S7', 'S7'],
])('keeps labels distinct for the roster ids %s and %s', (firstId, secondId) => {
  const labels = listLabels({ externalId: firstId }, { externalId: secondId })
  expect(labels).toEqual(['Maya Okafor (1)', 'Maya Okafor (2)'])
})
