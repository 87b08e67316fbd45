import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildStudent } from '../../../../test/fakes/records'
import { planImport } from './planImport'

const buildRow = (overrides = {}) => ({
  line: 2,
  firstName: 'Maya',
  lastName: 'Okafor',
  ...overrides,
})

const summarizePlan = (rows, students) =>
  planImport(rows.map(buildRow), students.map(buildStudent)).map(({ status, existing }) =>
    existing ? `${status} ${existing.id}` : status,
  )

describe('planImport', () => {
  it('updates the student who has the id of the row', () => {
    const rows = [{ firstName: 'Maia', externalId: '7' }]
    expect(summarizePlan(rows, [{ id: 'a', externalId: '7' }])).toEqual(['updated a'])
  })

  it('adds a namesake who has another id', () => {
    expect(summarizePlan([{ externalId: '8' }], [{ id: 'a', externalId: '7' }])).toEqual(['new'])
  })

  it('adds only the namesakes that the class lacks', () => {
    expect(summarizePlan([{}, {}], [{ id: 'a' }])).toEqual(['unchanged a', 'new'])
  })

  it('gives an id to a student who was entered without one', () => {
    expect(summarizePlan([{ externalId: '7' }], [{ id: 'a' }])).toEqual(['updated a'])
  })

  it('matches a name that differs in case, accents and punctuation', () => {
    const rows = [{ firstName: 'Jean-Noël', lastName: 'D’ARC' }]
    const students = [{ id: 'a', firstName: 'Jean Noel', lastName: "d'Arc" }]
    expect(summarizePlan(rows, students)).toEqual(['updated a'])
  })

  it('prefers an exact name to a loose match on an earlier row', () => {
    expect(summarizePlan([{ firstName: 'Mayá' }, {}], [{ id: 'a' }])).toEqual([
      'new',
      'unchanged a',
    ])
  })

  it('prefers an id to a name match on an earlier row', () => {
    const rows = [{}, { firstName: 'Maia', externalId: '7' }]
    expect(summarizePlan(rows, [{ id: 'a', externalId: '7' }])).toEqual(['new', 'updated a'])
  })

  it('keeps the stored id when the row has none', () => {
    const plan = planImport([buildRow({ lastName: 'OKAFOR' })], [buildStudent({ externalId: '7' })])
    expect(plan).toMatchObject([{ status: 'updated', externalId: '7' }])
  })

  it('never matches one student to two rows', () => {
    const people = fc.array(
      fc.record({
        firstName: fc.constantFrom('Zoë', 'Zoe', 'Bo'),
        externalId: fc.constantFrom(undefined, '1', '2'),
      }),
    )
    fc.assert(
      fc.property(people, people, (rows, students) => {
        const plan = planImport(rows.map(buildRow), students.map(buildStudent))
        const matched = plan.flatMap(({ existing }) => existing ?? [])
        expect(new Set(matched).size).toBe(matched.length)
      }),
    )
  })
})
