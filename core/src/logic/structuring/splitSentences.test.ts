import fc from 'fast-check'
import { expect, it } from 'vitest'
import { splitSentences } from './splitSentences'

it.each([
  ['Good work. Why the rush? Slow down!', ['Good work.', 'Why the rush?', 'Slow down!']],
  ['good work. slow down', ['good work.', 'slow down']],
  ['Good work\r\n\nSlow down', ['Good work', 'Slow down']],
  ['阅读很好。需要练习！', ['阅读很好。', '需要练习！']],
  ['She wrote “The end.” It works.', ['She wrote “The end.”', 'It works.']],
  ['You got a B. Next time aim higher.', ['You got a B.', 'Next time aim higher.']],
  ['Bring pens, etc. Then begin.', ['Bring pens, etc.', 'Then begin.']],
  ['He said no. Ask again.', ['He said no.', 'Ask again.']],
  [' \n ', []],
])('splits %j', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected)
})

it.each([
  'Ask Mr. Lee about p. 12.',
  'The mass is 3.5 grams.',
  'Use a source, e.g. The Times.',
  'Read J. K. Rowling.',
  'It was... fine.',
  '1. Read aloud.',
  'Visit example.org today.',
])('keeps %j whole', (sentence) => {
  expect(splitSentences(sentence)).toEqual([sentence])
})

it('loses no character except whitespace', () => {
  const unit = fc.oneof(
    fc.constantFrom('.', '. ', '?', '。', '”', '\n', ' ', 'Mr', 'The'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  )
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''))
    }),
  )
})
