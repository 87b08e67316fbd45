import type { Student } from '../domain/student'

type PersonName = Pick<Student, 'firstName' | 'lastName'>

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true })

export function formatFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`
}

export function compareText(left: string, right: string): number {
  return collator.compare(left, right)
}

/** Register order: last name, then first name. */
export function compareNames(left: PersonName, right: PersonName): number {
  return compareText(left.lastName, right.lastName) || compareText(left.firstName, right.firstName)
}
