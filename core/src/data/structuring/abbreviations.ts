import { parseWords } from './parseList'

/** The full stop after one of these never ends a sentence. */
export const NON_FINAL_ABBREVIATIONS = parseWords(`
  mr mrs ms mx dr prof sr sra mme mlle st mt e.g eg i.e ie vs cf approx incl esp
`)

/** Abbreviations only when a number follows: "p. 12", but "I said no. Try again". */
export const NUMBER_ABBREVIATIONS = parseWords(`
  p pp pg no nos fig figs ch chap q qu ex vol para sec eq yr gr wk
`)

/** These can stand at the end of a sentence or inside one, as can initials such as "B." */
export const AMBIGUOUS_ABBREVIATIONS = parseWords(`
  etc al jr dept govt jan feb apr aug sep sept oct nov dec mon tue tues thu thurs fri
`)

/** After an ambiguous abbreviation, one of these words with a capital starts a new sentence. */
export const SENTENCE_OPENERS = parseWords(`
  i you he she it we they your his her its our their my the a an this that these those there
  but however also so now next then if when in on at for to please try keep make use check add
  remember practise practice needs well good great excellent
`)
