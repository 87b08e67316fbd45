import { parseWords } from './parseList'

export const DETERMINERS = parseWords(`
  the a an your his her their its our my this these those some any each every all both most many
  several few no another half one two three four five six ten
`)

export const DEFINITE_DETERMINERS = parseWords('the your his her their')

/** Words that typically open the object of an imperative. */
export const OBJECT_OPENERS = parseWords(`
  the your each every these those them yourself
`)

/** Pronouns that can only be a subject. */
export const SUBJECT_PRONOUNS = parseWords('i he she we they')

/** Pronouns that are a subject only when a verb follows. */
export const AMBIGUOUS_PRONOUNS = parseWords(`
  you it there this that these those everything nothing everyone nobody
`)

export const OBJECT_PRONOUNS = parseWords(`
  it them him me us yourself himself herself themselves everything everyone others something
`)

export const AUXILIARIES = parseWords(`
  am is are was were has have had do does did can cannot could will would shall should may might
  must ought
`)

export const MODAL_VERBS = parseWords('would will might may could should')

/** A clause does not end at one of these, even if adverbs follow. */
export const NON_FINAL_WORDS = parseWords(`
  to not be been let's need needs require requires find finds include includes
`)

export const PREPOSITIONS = parseWords(`
  of to in on at for with from by about into onto as than like between during without within across
  towards toward against under per despite through over along above below beyond near beside among
  upon via
`)

/** These introduce the topic of the work: "an essay on crop failure". */
export const TOPIC_PREPOSITIONS = parseWords('of on into')

/** Words that complete a phrasal verb. Unlike other prepositions, they can end a clause. */
export const PARTICLES = parseWords('up out down back off away over through around ahead in')

/** The particles that are seldom prepositions, so the word before one is likely to be a verb. */
export const ADVERBIAL_PARTICLES = parseWords('up out down off')

export const CONJUNCTIONS = parseWords('and or but so nor plus')

export const SUBORDINATORS = parseWords(`
  that which who whose what when whenever where why how if unless because since until till before
  after once whether while whilst although though whereas
`)

export const DEGREE_ADVERBS = parseWords(`
  very really quite pretty fairly rather so more most less extremely incredibly absolutely truly
  super such much totally completely
`)

/** Adverbs that stand between a subject and its verb. Words in "-ly" are recognised by rule. */
export const MEDIAL_ADVERBS = parseWords(`
  always often sometimes never seldom still also just now even already then ever almost maybe
  perhaps only fully badly sadly
`)

export const NON_ADVERBS_IN_LY = parseWords(`
  lovely friendly lively wobbly orderly timely scholarly lonely woolly family assembly anomaly
`)

/** Adverbs that tend to be the last word of a clause. */
export const FINAL_ADVERBS = parseWords(`
  well today yesterday tonight tomorrow now again either yet here throughout overall together aloud
  first twice though enough anymore instead
`)

/** After one of these verbs, an adjective is a judgement of the subject: "the ending is short". */
export const LINKING_VERBS = parseWords('be seem look sound feel get become remain stay appear go')

/** Words whose complement can be a whole clause: "I think it works", "the way you explain". */
export const CLAUSE_TAKING_WORDS = parseWords(`
  think know say said see tell show mean hope wish feel suggest recommend notice believe realise
  prove ensure check remember forget assume argue like love sure glad pleased seem thank as than
`)

export const CONTRAST_WORDS = parseWords('but however although though whereas except yet')

/** At the start of a sentence, these contrast its first clause with its second. */
export const CONCESSION_WORDS = parseWords('although though while whilst whereas')

/** Dropped from the start of a routed sentence, whose neighbour may be in another section. */
export const JOINING_WORDS = parseWords('and but however so')

/** Determiners that can also end a clause: "I agree with her", "in question four". */
export const STANDALONE_DETERMINERS = parseWords(`
  her this one two three four five six ten more all half both each
`)

/** These open a condition or a time, which belongs with the main clause after it. */
export const CONDITION_OPENERS = parseWords('if when whenever unless before after once')

/** A clause that opens with one of these cannot stand alone. */
export const DEPENDENT_OPENERS = parseWords(`
  when whenever if unless because since until before after once as despite which who where what even
  especially particularly including
`)

/** Words in "-ing" that are usually nouns, so they take no object. */
export const NOUNS_IN_ING = parseWords(`
  reading writing handwriting spelling listening speaking thinking working learning understanding
  reasoning drawing painting opening ending beginning meaning setting timing morning evening thing
`)

/** Frequent words of other Latin-script languages that are not English words. */
export const FOREIGN_FUNCTION_WORDS = parseWords(`
  el la los las un una es muy pero que de del con su sus tu y en por para ha tiene debe bien le les
  une est et mais il elle des du pas ne avec dans sur ses au der das und ist nicht aber sie sehr ein
  eine zu mit den dem im auf muss sich seine ele ela uma muito mas com bom os di che molto ma gli
  het een niet maar
`)

/** Before one of these, "'s" is a verb and not a possessive: "Sam's been". */
export const WORDS_AFTER_CONTRACTED_VERB = parseWords(`
  a an the not got been had done made missing always never still really now
`)
