import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildNotebook, buildStudent } from '../../../test/fakes/records'
import { createFakeRuntime, NOW } from '../../../test/fakes/runtime'
import { formatPhrase, rankPhrases } from '../logic/phrases'
import { addPhrase, createPhrase, recordPhraseUse } from './phrases'

const MAYA = ['Maya', 'Okafor']

/** Keeps `sentence` from a note on the first of `names` and inserts it into a note on Sam. */
function reuseSentence(sentence, ...names) {
  const students = names.map(([firstName, lastName], index) =>
    buildStudent({ id: `student-${index}`, firstName, lastName }),
  )
  const source = { sentence, section: 'strengths', studentId: 'student-0' }
  return formatPhrase(createPhrase(buildNotebook({ students }), source, createFakeRuntime()), 'Sam')
}

it('never carries the name of the student or a classmate', () => {
  // No word of the sentence below starts with Q or X.
  const namePart = fc.stringMatching(/^[QX][a-zéøñł]{2,6}('[A-Z][a-z]{2,4})?$/)
  const name = fc.tuple(namePart, namePart)
  const mention = fc.constantFrom(
    ([firstName]) => firstName,
    ([firstName]) => firstName.toLowerCase(),
    ([firstName]) => firstName.toUpperCase(),
    ([firstName]) => firstName.normalize('NFD'),
    ([, lastName]) => lastName.replace("'", '’'),
    (parts) => parts.join(' '),
  )
  fc.assert(
    fc.property(name, name, mention, (student, classmate, formatMention) => {
      const [own, other] = [student, classmate].map(formatMention)
      const sentence = `${own}’s work with ${other} was good (well done, ${own}!)`
      expect(reuseSentence(sentence, student, classmate)).toMatch(
        /^Sam’s work with (a classmate|Sam) was good \(well done, Sam!\)$/,
      )
    }),
  )
})

it.each([
  [['Zoë', 'Adler'], 'Zoe reads well.', 'Sam reads well.'],
  [['Søren', 'Holm'], 'Soren reads well.', 'Sam reads well.'],
  [["D'Andre", 'Cole'], 'D’Andre reads well.', 'Sam reads well.'],
  [['Mary Jane', 'Cole'], 'Mary reads well.', 'Sam reads well.'],
  [['Ana', 'García López'], 'Ana García reads well.', 'Sam reads well.'],
  [['Will', 'Cole'], 'Will will do well.', 'Sam will do well.'],
  [['Mark', 'Cole'], 'Mark your essay is good.', 'Sam your essay is good.'],
  [['Ann', 'Brown'], 'Brown’s essay is good.', 'Sam’s essay is good.'],
  [['小明', '王'], '王小明很努力。', 'Sam很努力。'],
])('replaces %j in "%s"', (name, sentence, expected) => {
  expect(reuseSentence(sentence, name)).toBe(expected)
})

it.each([
  [['Grace', 'Cole'], 'Grace helped Maya.', 'A classmate helped Sam.'],
  [['Maya', 'Cole'], 'Maya helped Maya Cole.', 'Sam helped a classmate.'],
  [['May', 'Cole'], 'Work with May.', 'Work with a classmate.'],
])('anonymizes the classmate %j in "%s"', (name, sentence, expected) => {
  expect(reuseSentence(sentence, MAYA, name)).toBe(expected)
})

it.each([
  [['Ann', 'Lee'], 'Planning and annotation are sleek.'],
  [['Ann', 'Strong'], 'Strong start, with a strong ending.'],
  [['Will', 'Read'], 'Soon you will read fluently.'],
  [['Will', 'Cole'], 'Will you try a plan next time?'],
  [['Don', 'Cole'], 'Don’t rush.'],
  [['Maya', 'A'], 'A plan is a good start.'],
  [['小明', '高'], '阅读有提高。'],
])('does not mistake a word for the student %j in "%s"', (name, sentence) => {
  expect(reuseSentence(sentence, name)).toBe(sentence)
})

it.each([
  [['Mark', 'Cole'], 'Mark each step clearly.'],
  [['An', 'Nguyen'], 'An excellent start.'],
  [['My', 'Tran'], 'My advice is to plan.'],
  [['Lin', 'He'], 'He’s working hard.'],
  [['May', 'Cole'], 'The exam is in May.'],
  [['Tom', 'Pace'], 'Keep a steady pace.'],
])('does not mistake a word for the classmate %j in "%s"', (name, sentence) => {
  expect(reuseSentence(sentence, MAYA, name)).toBe(sentence)
})

describe('the phrase list', () => {
  const buildPhrase = (id, overrides = {}) => ({
    id,
    segments: [id],
    section: 'strengths',
    useCount: 0,
    createdAt: NOW,
    ...overrides,
  })

  it('ignores a duplicate', () => {
    const notebook = buildNotebook({ phrases: [buildPhrase('a')] })
    expect(addPhrase(notebook, buildPhrase('b', { segments: ['a'] }))).toBe(notebook)
  })

  it('is ranked by use count, then section, then recency', () => {
    const phrases = [
      buildPhrase('older', { createdAt: NOW - 1 }),
      buildPhrase('newer'),
      buildPhrase('sameSection', { section: 'closing', createdAt: 0 }),
      buildPhrase('used', { createdAt: 0 }),
    ]
    const notebook = recordPhraseUse(buildNotebook({ phrases }), 'used')
    const rankedIds = rankPhrases(notebook.phrases, 'closing').map(({ id }) => id)
    expect(rankedIds).toEqual(['used', 'sameSection', 'newer', 'older'])
  })
})
