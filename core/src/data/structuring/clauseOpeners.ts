import { parsePhrases, parseWords } from './parseList'

/** Phrases that can precede the subject or the imperative of a clause. */
export const INTRODUCTIONS = {
  advice: parsePhrases(`
    please, maybe, perhaps, next time|term|week|lesson|year, for next time|term|week|lesson,
    going|moving forward|forwards, from now on, in future, in the future, for homework, tomorrow,
    tonight, at home, to improve, over the summer|holidays|break|weekend, now, then, next, first,
    just, always, never, also, instead, ideally, finally, definitely, really, simply, carefully,
    firstly, secondly, lastly, additionally, alternatively, in addition, in order, briefly,
    explicitly, regularly
  `),
  statement: parsePhrases(`
    unfortunately, sadly, sometimes, occasionally, overall, honestly, at the moment, at times,
    after that, mind you,
    right now, so far, that said, on the plus|positive|down side, on the other hand, otherwise
  `),
}

/** Phrases that open a suggestion without an imperative or a subject of their own. */
export const SUGGESTION_OPENERS = parsePhrases(`
  let's, don't, do not, how|what about, why not, why don't, even better if, can|could you,
  back up your|each|every|his|her,
  make sure, be sure, remember to, try, please, have a|another go|look|think|read|try|listen
`)

/** A sentence that opens with one of these continues the point of the sentence before it. */
export const CONTINUATION_OPENERS = parsePhrases(`
  which, and, or, also, plus, then, especially, particularly, mostly, mainly, even, like, same,
  the same, likewise, similarly, because, so be|do|have, as be|do|have, for example|instance, e.g,
  such as, in particular, including, things like
`)

/** A clause that opens with one of these refers to the clause before it. */
export const REFERRING_PRONOUNS = parseWords("it it's that that's this they they're these those")

/** A sentence that opens with one of these turns away from the sentence before it. */
export const CONTRAST_OPENERS = parsePhrases(`
  but, however, yet, that said, having said that, on the other hand, nevertheless, even so,
  the only thing, only thing, it's just, my only, mind you
`)

/** Words that open a judgement without a verb: "lovely colours", "no labels". */
export const FRAGMENT_OPENERS = parseWords(`
  good great lovely nice excellent brilliant fantastic superb wonderful beautiful amazing awesome
  outstanding impressive terrific perfect solid strong weak poor messy sloppy careless shaky no not
  too fabulous gorgeous
`)
