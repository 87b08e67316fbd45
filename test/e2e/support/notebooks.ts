import { randomBytes } from 'node:crypto'
import { createShare } from '../../../core/src/logic/sharing/createShare'
import { buildNote, buildNotebook, buildStudent } from '../../fakes/records'
import { DAY_MS } from '../../fakes/runtime'

export const TRANSCRIPT = 'Reading is strong. Needs to show working. Next time try a plan.'
export const OFFLINE_MESSAGE = "You're offline – try again when connected."

/** The id is the lower-case first name. The token is random, because tests share one emulator. */
export function createStudent(fullName, overrides = {}) {
  const [firstName, ...lastNames] = fullName.split(' ')
  const share = createShare({ getRandomBytes: randomBytes })
  return buildStudent({
    id: firstName.toLowerCase(),
    firstName,
    lastName: lastNames.join(' '),
    share,
    ...overrides,
  })
}

export const createNumberedStudents = (count, overrides) =>
  Array.from({ length: count }, (_, index) =>
    createStudent(`First${index + 1} Last${index + 1}`, overrides),
  )

export function createNote(studentId, { daysAgo = 1, ...overrides } = {}) {
  const createdAt = Date.now() - daysAgo * DAY_MS
  return buildNote({
    id: `${studentId}-${daysAgo}`,
    studentId,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  })
}

/** The class "5B Maths". In register order: Zoë Álvarez, Leo Bennett, Maya Okafor. */
export const createNotebook = (overrides = {}) =>
  buildNotebook({
    students: ['Maya Okafor', 'Leo Bennett', 'Zoë Álvarez'].map((name) => createStudent(name)),
    ...overrides,
  })
