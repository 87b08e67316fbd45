import { expect, it } from 'vitest'
import { buildNote } from '../../../../test/fakes/records'
import { moveSentence } from './content'
import { appendSentence, removeSentence } from './sentences'

it.each([
  ['', 'Next.'],
  ['First. ', 'First. Next.'],
  ['Say “hello.”', 'Say “hello.” Next.'],
  ['No full stop', 'No full stop\nNext.'],
])('appends a sentence to %j', (text, expected) => {
  expect(appendSentence(text, 'Next.')).toBe(expected)
})

it.each([
  ['Good work. Last.', 'Last.'],
  ['First. Good work. Good work.', 'First. Good work.'],
  ['First.\nGood work. Last.', 'First.\nLast.'],
  ['First. Good work.\nLast.', 'First.\nLast.'],
  ['Very Good work.', 'Very Good work.'],
])('removes one whole sentence from %j', (text, expected) => {
  expect(removeSentence(text, 'Good work.')).toBe(expected)
})

it('moves a sentence only once when the move is repeated', () => {
  const applyMove = (content) => moveSentence(content, 'Reading is strong.', 'strengths', 'closing')
  expect(applyMove(applyMove(buildNote().content)).sections).toMatchObject({
    strengths: '',
    closing: 'Keep going, Maya. Reading is strong.',
  })
})
