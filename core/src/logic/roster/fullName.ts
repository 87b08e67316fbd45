import { dropRightWhile, partition, takeRightWhile, takeWhile } from 'es-toolkit'
import { FIRST_LAST_HEADER, LAST_FIRST_HEADER } from '../../data/roster/headers'
import { GENERATIONAL_SUFFIX, LAST_NAME_PARTICLES } from '../../data/roster/nameParts'
import { isTrueForMost } from './cells'
import { toHeaderKey } from './headers'
import type { NameOrder, PersonName } from './types'

function isSuffix(word: string): boolean {
  return GENERATIONAL_SUFFIX.test(word)
}

function isParticle(word: string): boolean {
  return LAST_NAME_PARTICLES.has(word.toLowerCase())
}

/** True for "DUPONT", false for an initial or a script without case. */
function isUpperCaseWord(word: string): boolean {
  return /\p{Lu}{2}/u.test(word) && !/\p{Ll}/u.test(word)
}

/** Counts the words of an upper-case last name at the start of a name that is otherwise not. */
function countLeadingUpperCase(words: string[]): number {
  return words.every(isUpperCaseWord) ? 0 : takeWhile(words, isUpperCaseWord).length
}

function countTrailingUpperCase(words: string[]): number {
  return words.every(isUpperCaseWord) ? 0 : takeRightWhile(words, isUpperCaseWord).length
}

function splitLastFirst(words: string[]): PersonName {
  const wordCount = countLeadingUpperCase(words) || takeWhile(words, isParticle).length + 1
  const index = Math.min(wordCount, words.length - 1)
  return { firstName: words.slice(index).join(' '), lastName: words.slice(0, index).join(' ') }
}

function splitFirstLast(words: string[]): PersonName {
  const nameWords = dropRightWhile(words, isSuffix)
  const wordCount =
    countTrailingUpperCase(nameWords) ||
    takeRightWhile(nameWords.slice(0, -1), isParticle).length + 1
  const index = Math.max(nameWords.length - wordCount, 1)
  return { firstName: words.slice(0, index).join(' '), lastName: words.slice(index).join(' ') }
}

function splitWords(words: string[], order: NameOrder): PersonName | undefined {
  if (words.length < 2 || order === 'lastCommaFirst') return undefined
  return order === 'firstLast' ? splitFirstLast(words) : splitLastFirst(words)
}

/**
 * Splits a one-column name. A comma means "Last, First" in every `order`, unless it only sets off
 * a suffix such as "Jr.". Returns undefined if `fullName` does not have two parts in that `order`.
 */
export function splitFullName(fullName: string, order: NameOrder): PersonName | undefined {
  const segments = fullName
    .split(',')
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '')
  const [suffixes, [head = '', ...tail]] = partition(segments, isSuffix)
  const name =
    tail.length > 0
      ? { firstName: tail.join(' '), lastName: head }
      : splitWords(head.split(' '), order)
  return name && { ...name, lastName: [name.lastName, ...suffixes].join(' ') }
}

/** Returns undefined unless commas, upper-case last names or `header` show the order. */
export function detectNameOrder(header: string, fullNames: string[]): NameOrder | undefined {
  if (isTrueForMost(fullNames, (name) => name.includes(','))) return 'lastCommaFirst'
  const wordLists = fullNames.map((name) => name.split(' '))
  if (isTrueForMost(wordLists, (words) => countLeadingUpperCase(words) > 0)) return 'lastFirst'
  if (isTrueForMost(wordLists, (words) => countTrailingUpperCase(words) > 0)) return 'firstLast'
  const headerKey = toHeaderKey(header)
  if (LAST_FIRST_HEADER.test(headerKey)) return 'lastFirst'
  return FIRST_LAST_HEADER.test(headerKey) ? 'firstLast' : undefined
}
