import { parsePhrases } from './parseList'

/** Criticism on their own ("no labels"), and praise before criticism ("no mistakes"). */
export const NEGATORS = parsePhrases(`
  not, no, never, none, nothing, nobody, nowhere, nor, rarely, seldom, hardly, barely, scarcely,
  avoid, very few, no longer
`)

/** Mild negators. What follows them is absent: "without a clear plan". */
export const EXCLUSIONS = parsePhrases(`
  without, instead of, rather than, at the expense of, less, fewer, few, used to be
`)

/** Praise before criticism ("fixed the errors"), and nothing on their own. */
export const RESOLVERS = parsePhrases(`
  no more, used to, reduced, free of|from, overcome, fix, corrected, corrects, correcting,
  self-correct, spot, catch, solve, resolve, tackle, stopped, eliminated, learn from, cope with,
  deal with, work|push through, sorted out, admit, identifies, identified, zero, checks|checked for,
  checks|checked|edits|proofreads his|her|their|your work|writing for, resist the urge|temptation, resist distractions,
  stay|keep out of, refrain from, recover from,
  bounce back from, minimises|minimised
`)

/** The rest of the clause is background, so its cues count for less: "calm even when stuck". */
export const BACKGROUND_MARKERS = parsePhrases(`
  when, whenever, if, despite, in spite of, even though|when|if|with|on|after, before, after, until,
  so that, about, how, why, who, what, to avoid|prevent|correct|eliminate,
  to improve his|her|their|your
`)

/** Phrases that contain a cue word but carry no judgement. The longest match hides the cue. */
export const NEUTRAL_PHRASES = parsePhrases(`
  as well, not only|just, no doubt|end|matter|wonder, whether or not, if not, a great|good deal,
  problem solving|solver, word|story|maths|math|multi-step|practice problem, trial and error,
  error analysis|bar|handling|message, percentage|standard|experimental error,
  sources|margin of error, missing number|angle|value|addend,
  right angle|hand|foot|now|away|side|triangle|at|after, pretty much, perfect tense|square,
  present|past perfect, great fire|depression|war|britain|gatsby|wall, strong|weak acid|base|alkali,
  best fit, short story|division|vowel|answer, tricky words, rough draft,
  independent variable|reading|work, creative writing, persuasive essay|letter|writing,
  the|his|her|their|special|others needs of, at the same time, sit still, sitting still, still life,
  this|that|what|the kind of, a bit of, future tense, you know, lately, likely, fairly, shortly,
  basically, roughly, evening, a little more, slow down|right, step by step, little ones,
  quiet confidence|determination|reading, a little bit of,
  will often|always|happily|usually|readily, would say, must say|admit, will say|admit,
  i|we could see|hear|tell|feel|picture|follow, you could see|hear|tell|feel, i'll give you that,
  a few, less than, one less, last|past|first|next few, in need, if|when|as needed|required,
  level of difficulty, and weaknesses, negative number|space|sign|integer, conflict resolution,
  only child, lot|loads|plenty|full|number|couple of, concerned, full stop, capital letter,
  times table, speech|question|quotation|exclamation mark, place value, topic sentence, eye contact,
  word order|choice|count, on the other hand, best fit line, the way you|he|she|they|it|you've|the,
  underlined, underlining, underlying, underpin, undertake, overarching, overlap, unexpected, unpack,
  uncover, unfold, unlock, can be found|seen, that said, in order to,
  mind you, at least, this week|term|quarter|semester|year|time|morning|half
`)
