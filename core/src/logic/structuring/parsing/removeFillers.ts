import {
  AMBIGUOUS_OPENING_FILLERS,
  HESITATIONS,
  OPENING_FILLERS,
  PARENTHETICAL_FILLERS,
  WORDS_MODIFIED_BY_SO,
} from '../../../data/structuring/fillers'
import {
  AMBIGUOUS_PRONOUNS,
  AUXILIARIES,
  DETERMINERS,
  FINAL_ADVERBS,
  OBJECT_PRONOUNS,
  SUBJECT_PRONOUNS,
} from '../../../data/structuring/functionWords'
import { tagCues } from '../text/tagCues'
import { createToken, isWordIn, isWordInAny, type Token } from '../text/tokenize'
import { isContentWord, isPronounWithVerb } from './wordClasses'

/** Removes hesitations, parenthetical fillers and the fillers that open a sentence. */
export function removeFillers(tokens: readonly Token[]): Token[] {
  const kept: Token[] = []
  let fillerEnd = 0
  for (const [index, token] of tokens.entries()) {
    if (index >= fillerEnd) fillerEnd = index + countFillerTokens(tokens, index, kept.length === 0)
    if (index >= fillerEnd) kept.push(token)
    else if (index === fillerEnd - 1) mendPunctuation(kept, token)
  }
  return kept
}

function countFillerTokens(tokens: readonly Token[], index: number, isOpening: boolean): number {
  if (isHesitation(tokens, index) || (isOpening && isOpeningFiller(tokens, index))) return 1
  if (!isOpening && !tokens[index - 1]?.hasPause) return 0

  const phrase = tokens.slice(index, tokens[index]?.hasPause ? index + 1 : index + 2)
  const isParenthetical = phrase.some(({ hasPause }) => hasPause)
  const words = phrase.map(({ word }) => word).join(' ')
  return isParenthetical && PARENTHETICAL_FILLERS.includes(words) ? phrase.length : 0
}

/** A hesitation that is quoted, in capitals or named as a topic is content: "-er", "er verbs". */
function isHesitation(tokens: readonly Token[], index: number): boolean {
  return (
    isWordIn(tokens[index], HESITATIONS) &&
    /^[A-Za-z][a-z]/.test(tokens[index]?.text ?? '') &&
    !/^(?:verb|ending|sound)s?$/.test(tokens[index + 1]?.word ?? '')
  )
}

/** True for "Well, …" and "right your essay is…". False for "Well done" and "Right angles are…". */
function isOpeningFiller(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index]
  const next = tokens[index + 1]
  if (isWordIn(token, OPENING_FILLERS)) {
    return token?.hasPause === true || !['at', 'with'].includes(next?.word ?? '')
  }
  if (!isWordIn(token, AMBIGUOUS_OPENING_FILLERS)) return false
  if (!next || token?.hasPause) return true
  if (token?.word === 'so') return isJoiningSo(next)
  return (
    isWordInAny(
      next,
      HESITATIONS,
      OPENING_FILLERS,
      AMBIGUOUS_OPENING_FILLERS,
      DETERMINERS,
      SUBJECT_PRONOUNS,
      AMBIGUOUS_PRONOUNS,
    ) || isPronounWithVerb(next)
  )
}

/** False where "so" carries meaning: "so is the spelling", "so much better", "so proud". */
function isJoiningSo(next: Token): boolean {
  const isJudgement = tagCues([next]).some(({ cue }) => cue === 'praise' || cue === 'criticism')
  return !isJudgement && !isWordInAny(next, AUXILIARIES, WORDS_MODIFIED_BY_SO)
}

/** Updates the last of `kept` after the removal of `filler`, which may carry punctuation. */
function mendPunctuation(kept: Token[], filler: Token): void {
  const previous = kept.pop()
  if (!previous) return

  const bareText = previous.text.replace(/,? $/, '')
  const terminator = /[.!?]$/.exec(filler.text)?.[0]
  if (terminator) kept.push(createToken(bareText + terminator))
  else if (
    filler.hasPause &&
    !isContentWord(previous) &&
    !isWordInAny(previous, FINAL_ADVERBS, OBJECT_PRONOUNS)
  ) {
    kept.push(createToken(`${bareText} `))
  } else kept.push(previous)
}
