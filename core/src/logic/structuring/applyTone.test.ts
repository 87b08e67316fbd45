import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { TONES } from '../../domain/tone'
import { applyTone } from './applyTone'

describe.each([
  {
    tone: 'formal',
    rewrites: [
      ['You didn’t finish the intro.', 'You did not finish the introduction.'],
      ["She's got loads of ideas.", 'She has got plenty of ideas.'],
      ["It's a bit short.", 'It is somewhat short.'],
      ["He's labelled the axes.", 'He has labelled the axes.'],
      ["I'd like more.", 'I would like more.'],
      ["You'd finished early.", 'You had finished early.'],
      ["Can't fault it.", 'Cannot fault it.'],
      ['You did a great job.', 'You did an excellent job.'],
    ],
    unchanged: [
      "Sam's map is neat.",
      "Why don't you ask?",
      "She's distracted.",
      'Read Diary of a Wimpy Kid.',
    ],
  },
  {
    tone: 'parentFriendly',
    rewrites: [
      ['Decoding is secure.', 'Sounding out is secure.'],
      ['Add a fronted adverbial.', 'Add an opening phrase.'],
      ['CVC words are secure.', 'Simple three-letter words are secure.'],
      ['He reads CVC words.', 'He reads simple three-letter words.'],
    ],
    unchanged: ['Fix the syntax error.'],
  },
  {
    tone: 'concise',
    rewrites: [
      ['I think the ending is kind of rushed.', 'The ending is rushed.'],
      ['I think that works.', 'That works.'],
      ['Maybe plan in order to save time.', 'Plan to save time.'],
    ],
    unchanged: [
      'This kind of essay needs a plan.',
      'That was kind of you.',
      'She sometimes rushes.',
      'It is not really clear.',
    ],
  },
  {
    tone: 'encouraging',
    rewrites: [
      ['Spelling is poor.', 'Spelling is still developing.'],
      ['A sloppy diagram.', 'An untidy diagram.'],
      ['You failed to label it.', 'You did not label it.'],
    ],
    unchanged: ['She never fails to help.', 'Name a weak acid.'],
  },
])('$tone', ({ tone, rewrites, unchanged }) => {
  it.each(rewrites)('rewrites %j', (sentence, expected) => {
    expect(applyTone(sentence, tone)).toBe(expected)
  })

  it.each(unchanged)('keeps %j', (sentence) => {
    expect(applyTone(sentence, tone)).toBe(sentence)
  })

  it('keeps quoted text', () => {
    const sentence = 'You wrote “it’s actually sloppy phonics stuff”.'
    expect(applyTone(sentence, tone)).toBe(sentence)
  })
})

it('keeps every number and name', () => {
  const words = fc.constantFrom('Zoë', '3.5', '12', 'is', 'a', 'sloppy', 'maybe', "didn't", 'peers')
  const listFacts = (text) => text.match(/Zoë|[\d.]+/g)
  fc.assert(
    fc.property(fc.array(words), fc.constantFrom(...TONES), (parts, tone) => {
      const sentence = parts.join(' ')
      expect(listFacts(applyTone(sentence, tone))).toEqual(listFacts(sentence))
    }),
  )
})
