import fc from 'fast-check'
import { expect, it } from 'vitest'
import { SECTION_KEYS } from '../../domain/sections'
import { routeTranscript } from './routeTranscript'

const CONTENT_PHRASES = [
  'reading is strong',
  'great intro',
  'she no longer struggles',
  'the ending is rushed',
  'needs to show working',
  'not very clear',
  'try a plan',
  'you should check it',
  'when he is stuck',
  'p. 12',
  '3.5',
  'Mr. Lee',
  'fractions',
  'très bien',
  '阅读很好',
  '$&',
  'constructor',
]
const DROPPABLE_WORDS = [
  'um',
  'okay',
  'and',
  'but',
  'so',
  'however',
  'although',
  'strengths',
  'weaknesses',
]

const transcripts = fc
  .array(
    fc.tuple(
      fc.constantFrom(...CONTENT_PHRASES, ...DROPPABLE_WORDS),
      fc.constantFrom(' ', ' ', ', ', '. ', '? ', ': ', ' - ', '\n'),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((parts) => parts.flat().join(''))

function listWords(text) {
  return (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).sort()
}

function listContentWords(text) {
  return listWords(text).filter((word) => !DROPPABLE_WORDS.includes(word))
}

function listRoutedSentences(transcript) {
  return Object.values(routeTranscript(transcript)).flat()
}

it('keeps exactly the words of the transcript, except fillers, joining words and headings', () => {
  fc.assert(
    fc.property(transcripts, (transcript) => {
      const routedText = listRoutedSentences(transcript).join(' ')
      expect(listContentWords(routedText)).toEqual(listContentWords(transcript))
    }),
    { numRuns: 500 },
  )
})

it('invents no word for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (transcript) => {
      const routedWords = listWords(listRoutedSentences(transcript).join(' '))
      expect(listWords(transcript)).toEqual(expect.arrayContaining(routedWords))
    }),
  )
})

it('returns only trimmed, non-empty, single-line sentences', () => {
  fc.assert(
    fc.property(fc.oneof(transcripts, fc.string()), (transcript) => {
      const sentences = listRoutedSentences(transcript)
      expect(sentences.filter((sentence) => !/^\S(.*\S)?$/.test(sentence))).toEqual([])
    }),
  )
})

it('leaves earlier sentences unchanged when a line is appended', () => {
  fc.assert(
    fc.property(transcripts, transcripts, (transcript, appendedText) => {
      const before = routeTranscript(transcript)
      const after = routeTranscript(`${transcript}\n${appendedText}`)
      for (const key of SECTION_KEYS) {
        expect(after[key].slice(0, before[key].length)).toEqual(before[key])
      }
    }),
  )
})

it('keeps a critical sentence out of strengths, whatever praise surrounds it', () => {
  const praise = fc.array(fc.constantFrom('Great intro.', 'It is excellent.', 'And very neat.'))
  const criticism = fc.constantFrom('It is not very good.', 'This lacks a strong, clear ending.')
  fc.assert(
    fc.property(praise, criticism, praise, (before, sentence, after) => {
      const routed = routeTranscript([...before, sentence, ...after].join(' '))
      expect(routed.growthAreas).toContain(sentence)
    }),
  )
})
