import { describe, expect, it } from 'vitest'
import { detectNameOrder, splitFullName } from './fullName'

describe('splitFullName', () => {
  it.each([
    ['de la Cruz, María José', 'lastCommaFirst', 'María José', 'de la Cruz'],
    ['King, Jr., Martin', 'lastCommaFirst', 'Martin', 'King Jr.'],
    ['King, Martin, III', 'lastCommaFirst', 'Martin', 'King III'],
    ['Lee, Ann', 'firstLast', 'Ann', 'Lee'],
    ['Mary Jo Lee', 'firstLast', 'Mary Jo', 'Lee'],
    ['Ilse van der Veld', 'firstLast', 'Ilse', 'van der Veld'],
    ['Van Nguyen', 'firstLast', 'Van', 'Nguyen'],
    ['Martin King Jr.', 'firstLast', 'Martin', 'King Jr.'],
    ['Martin King, Jr.', 'firstLast', 'Martin', 'King Jr.'],
    ['Léa MARTIN DUPONT', 'firstLast', 'Léa', 'MARTIN DUPONT'],
    ['MARTIN DUPONT Léa Rose', 'lastFirst', 'Léa Rose', 'MARTIN DUPONT'],
    ['von Weiß Karl Otto', 'lastFirst', 'Karl Otto', 'von Weiß'],
    ['Le Minh', 'lastFirst', 'Minh', 'Le'],
    ['LEE ANN', 'lastFirst', 'ANN', 'LEE'],
    ['霧島 颯真', 'lastFirst', '颯真', '霧島'],
  ])('splits %s as %s', (fullName, order, firstName, lastName) => {
    expect(splitFullName(fullName, order)).toEqual({ firstName, lastName })
  })

  it.each([
    ['Suryawati', 'firstLast'],
    ['Lee,', 'lastCommaFirst'],
    ['Ann Lee', 'lastCommaFirst'],
  ])('cannot split %s as %s', (fullName, order) => {
    expect(splitFullName(fullName, order)).toBeUndefined()
  })
})

describe('detectNameOrder', () => {
  it.each([
    ['Full name', 'Lee, Ann', 'lastCommaFirst'],
    ['Élève', 'DUPONT Léa', 'lastFirst'],
    ['Élève', 'Léa DUPONT', 'firstLast'],
    ['Surname Forename', 'Lee Ann', 'lastFirst'],
    ['Forename Surname', 'Ann Lee', 'firstLast'],
    ['Student (last first)', 'Lee Ann', 'lastFirst'],
    ['Prénom Nom', 'Léa Dupont', 'firstLast'],
    ['Student name', 'Ann Lee', 'firstLast'],
    ['Name', 'Ellery Sutton', undefined],
    ['Schüler', 'Peter Martin', undefined],
  ])('reads the header %s with %s as %s', (header, fullName, order) => {
    expect(detectNameOrder(header, [fullName])).toBe(order)
  })
})
