import { deburr, uniq, upperFirst } from 'es-toolkit'
import {
  MODAL_QUESTION,
  MONTH_PHRASE,
  NAME_HOMOGRAPHS,
  ORDINARY_OPENING,
} from '../data/nameHomographs'
import { wording } from '../data/wording'
import type { Student } from '../domain/student'
import { formatFullName } from './names'
import { foldCaseAndAccents } from './normalizeText'

const NAME_SEPARATOR = /[\s-]+/
/** A word of a compound name that can stand alone, unlike the particles "de" and "van". */
const STANDALONE_NAME_PART = /^\p{Lu}.{2}/u
const INITIAL = /^[a-z]?\.?$/i

interface NameMention {
  student: Student
  start: number
  end: number
}

interface Spelling {
  name: string
  isSurname: boolean
}

/** Folds case, accents and apostrophes per character, so that every index stays valid in `text`. */
function foldPreservingIndices(text: string): string {
  return text.replaceAll('’', "'").replace(/[A-Z]|[^\s -~]/gu, (character) => {
    const folded = deburr(foldCaseAndAccents(character))
    return folded.length === character.length ? folded : character
  })
}

/** Scripts without letter case, such as Chinese and Japanese, have no word boundary to check. */
function hasLetterCase(text: string): boolean {
  return text.toLowerCase() !== text.toUpperCase()
}

function isSentenceStart(text: string, index: number): boolean {
  return /(^|[.!?\n])[\s"“‘(]*$/.test(text.slice(0, index))
}

function listNameVariants(name: string): string[] {
  const parts = name.split(NAME_SEPARATOR).filter((part) => STANDALONE_NAME_PART.test(part))
  return uniq([name, ...parts]).filter((variant) => !INITIAL.test(variant))
}

function listSpellings(student: Student): Spelling[] {
  const { firstName, lastName } = student
  const fullName = hasLetterCase(firstName) ? formatFullName(student) : lastName + firstName
  // A surname of one character, such as 高, is part of many ordinary words.
  const surnames = listNameVariants(lastName).filter((name) => name.length > 1)
  return [
    ...[fullName, ...listNameVariants(firstName)].map((name) => ({ name, isSurname: false })),
    ...surnames.map((name) => ({ name, isSurname: true })),
  ].map(({ name, isSurname }) => ({
    name: foldPreservingIndices(name.normalize('NFC')),
    isSurname,
  }))
}

/**
 * Tells "Will" from "will", and the surname in "with Strong" from the word in "Strong start".
 * An ambiguous given name counts as a name if the text is about that student (`isSubject`).
 */
function isUsedAsName(
  text: string,
  start: number,
  { name, isSurname }: Spelling,
  isSubject: boolean,
): boolean {
  const end = start + name.length
  if (hasLetterCase(text.charAt(start - 1) + text.charAt(end))) return false
  if (/^['’]t\b/.test(text.slice(end))) return false

  const isLowerCase = /\p{Ll}/u.test(text.charAt(start))
  const isHomograph = name.split(NAME_SEPARATOR).every((word) => NAME_HOMOGRAPHS.has(word))
  // Speech recognition may lower-case a given name. A lower-case surname is usually a word.
  if (!isHomograph) return !(isLowerCase && isSurname)
  if (isLowerCase) return false
  if (!isSentenceStart(text, start)) return isSubject || !MONTH_PHRASE.test(text.slice(0, end))

  const sentence = text.slice(start)
  if (isSubject && !isSurname) return !MODAL_QUESTION.test(sentence)
  const isPossessive = /^['’]s\b/.test(text.slice(end))
  return !ORDINARY_OPENING.test(sentence) && (!isSurname || isPossessive)
}

function findOccurrences(text: string, substring: string): number[] {
  const indices = []
  let index = text.indexOf(substring)
  while (index !== -1 && index < text.length) {
    indices.push(index)
    index = text.indexOf(substring, index + 1)
  }
  return indices
}

/**
 * Finds the names of `subject` and `otherStudents` in NFC-normalized `text`, in text order. Where
 * matches overlap, the longest wins, then `subject`. Adjacent parts of a name are one mention.
 */
function findNameMentions(
  text: string,
  subject: Student,
  otherStudents: readonly Student[],
): NameMention[] {
  const foldedText = foldPreservingIndices(text)
  const matches = [subject, ...otherStudents].flatMap((student) =>
    listSpellings(student).flatMap((spelling) =>
      findOccurrences(foldedText, spelling.name)
        .filter((start) => isUsedAsName(text, start, spelling, student.id === subject.id))
        .map((start) => ({ student, start, end: start + spelling.name.length })),
    ),
  )
  matches.sort((left, right) => left.start - right.start || right.end - left.end)

  const mentions: NameMention[] = []
  for (const match of matches) {
    const previous = mentions.at(-1)
    if (previous && match.start < previous.end) continue
    if (
      previous?.student === match.student &&
      /^[ -]?$/.test(text.slice(previous.end, match.start))
    ) {
      previous.end = match.end
    } else mentions.push(match)
  }
  return mentions
}

/**
 * Returns the text around each mention of `student`, to be joined with another name. Mentions of
 * `otherStudents` are anonymized.
 */
export function splitAtName(
  text: string,
  student: Student,
  otherStudents: readonly Student[],
): string[] {
  const normalized = text.normalize('NFC')
  const { anonymousName } = wording.phrases
  const segments = []
  let segment = ''
  let position = 0
  for (const mention of findNameMentions(normalized, student, otherStudents)) {
    segment += normalized.slice(position, mention.start)
    position = mention.end
    if (mention.student.id === student.id) {
      segments.push(segment)
      segment = ''
    } else {
      const isCapitalized = isSentenceStart(normalized, mention.start)
      segment += isCapitalized ? upperFirst(anonymousName) : anonymousName
    }
  }
  return [...segments, segment + normalized.slice(position)]
}

/** Replaces each mention of `source` with the first name of `target`. */
export function replaceName(text: string, source: Student, target: Student): string {
  const normalized = text.normalize('NFC')
  return findNameMentions(normalized, source, [target])
    .filter(({ student }) => student === source)
    .reduceRight(
      (result, { start, end }) => result.slice(0, start) + target.firstName + result.slice(end),
      normalized,
    )
}

/** A name that `student` shares with `subject`, whom the text is about, counts as the subject's. */
export function includesName(text: string, student: Student, subject = student): boolean {
  return findNameMentions(text.normalize('NFC'), subject, [student]).some(
    (mention) => mention.student === student,
  )
}
