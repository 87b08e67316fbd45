import { capitalizeSentence } from '../routing/formatSentence'

/** Each pattern needs context, because "this kind of essay" and "I think about" are not hedges. */
const OPENING_HEDGE =
  /^(?:(?:I (?:think|feel like|guess|suppose|reckon)|I['’]d say)(?: that(?= (?:the|you|your|he|she|his|her|they|their|it)\b))?(?! (?:about|of|so)\b)|maybe|perhaps|basically|actually|honestly|to be honest|to be fair|in my opinion),? (?=\w)/i
const INNER_HEDGE =
  /(?<=(?:\b(?:is|are|was|were|you|he|she|they|it|could|should|feels|seems)|\b(?:he|she|it|that)['’]s|['’]re) )(?:kind of|sort of|kinda|basically|actually|maybe|perhaps|really) (?!(?:you|him|her|them)\b)/g
const MAX_STACKED_HEDGE_COUNT = 3

/** Removes words that only soften a sentence. "Sometimes", "a bit" and the like are facts, and stay. */
export function removeHedges(text: string): string {
  let result = text
  for (let count = 0; count < MAX_STACKED_HEDGE_COUNT; count++) {
    if (OPENING_HEDGE.test(result)) result = capitalizeSentence(result.replace(OPENING_HEDGE, ''))
    result = result.replace(INNER_HEDGE, '')
  }
  return result
}
