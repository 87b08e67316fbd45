import { upperFirst } from 'es-toolkit'
import { NAME_HOMOGRAPHS } from '../data/nameHomographs'
import { wording } from '../data/wording'
import type { Student } from '../domain/student'
import { formatFullName } from './names'
import { foldCaseAndAccents } from './normalizeText'

interface NameMention {
  student: Student
  start: number
  end: number
}

/** Folds case and accents one character at a time, so that every index stays valid in `text`. */
function foldPreservingIndices(text: string): string {
  return text.replace(/\p{L}/gu, (letter) => {
    const folded = foldCaseAndAccents(letter)
    return folded.length === letter.length ? folded : letter
  })
}

/** Scripts without letter case, such as Chinese and Japanese, have no word boundary to check. */
function isCasedLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase()
}

/** Tells "Will" from "will", and the surname in "with Strong" from the word in "Strong start". */
function isUsedAsName(text: string, start: number, name: string, isSurname: boolean): boolean {
  if (isCasedLetter(text.charAt(start - 1)) || isCasedLetter(text.charAt(start + name.length)))
    return false
  if (!NAME_HOMOGRAPHS.has(name)) return true
  const isCapitalized = /\p{Lu}/u.test(text.charAt(start))
  const startsSentence = /(^|[.!?\n])\s*$/.test(text.slice(0, start))
  return isCapitalized && !(isSurname && startsSentence)
}

/**
 * Finds the full, first and last names of `students` in NFC-normalized `text`, in text order.
 * Where matches overlap, the longest wins, then the student who is earlier in `students`.
 */
function findNameMentions(text: string, students: readonly Student[]): NameMention[] {
  const foldedText = foldPreservingIndices(text)
  const matches: NameMention[] = []
  for (const student of students) {
    for (const spelling of [formatFullName(student), student.firstName, student.lastName]) {
      const name = foldPreservingIndices(spelling.normalize('NFC'))
      // An initial, as in "Maya A", would match ordinary words.
      if (/^[a-z]?\.?$/.test(name)) continue
      for (
        let start = foldedText.indexOf(name);
        start !== -1;
        start = foldedText.indexOf(name, start + 1)
      ) {
        if (isUsedAsName(text, start, name, spelling === student.lastName)) {
          matches.push({ student, start, end: start + name.length })
        }
      }
    }
  }

  const mentions: NameMention[] = []
  for (const match of matches.sort(
    (left, right) => left.start - right.start || right.end - left.end,
  )) {
    if (match.start >= (mentions.at(-1)?.end ?? 0)) mentions.push(match)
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
  otherStudents: readonly Student[] = [],
): string[] {
  const normalized = text.normalize('NFC')
  const { anonymousName } = wording.phrases
  const segments = []
  let segment = ''
  let position = 0
  for (const mention of findNameMentions(normalized, [student, ...otherStudents])) {
    segment += normalized.slice(position, mention.start)
    position = mention.end
    if (mention.student.id === student.id) {
      segments.push(segment)
      segment = ''
    } else {
      segment += mention.start === 0 ? upperFirst(anonymousName) : anonymousName
    }
  }
  return [...segments, segment + normalized.slice(position)]
}
