import { expect, it } from 'vitest'
import { compareNames, compareText } from './names'

it('sorts by last name, then first name, ignoring case and accents', () => {
  const expected = [
    { firstName: 'Zoe', lastName: 'adams' },
    { firstName: 'Ana', lastName: 'Álvarez' },
    { firstName: 'Émile', lastName: 'Baker' },
    { firstName: 'Finn', lastName: 'Baker' },
  ]
  expect(expected.toReversed().sort(compareNames)).toEqual(expected)
})

it('sorts numbers by value', () => {
  expect(['10A', '9B', '9A'].sort(compareText)).toEqual(['9A', '9B', '10A'])
})
