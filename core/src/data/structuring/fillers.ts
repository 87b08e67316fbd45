import { parsePhrases, parseWords } from './parseList'

/** Dropped wherever they stand. */
export const HESITATIONS = parseWords('um umm ummm uh uhh uhm er erm hmm hm mmm ah')

/** Dropped between commas. */
export const PARENTHETICAL_FILLERS = parsePhrases('you know, i mean, like')

/** Dropped at the start of a sentence. */
export const OPENING_FILLERS = parseWords('okay ok alright yeah oh anyway')

/** Dropped at the start of a sentence, unless they belong to the next word: "well done". */
export const AMBIGUOUS_OPENING_FILLERS = parseWords('right well so')

export const WORDS_MODIFIED_BY_SO = parseWords('much many few little far long often close that')
