import { parsePhrases, parseWords } from './parseList'

/** Wording that proposes an action. Imperatives are recognised by grammar and are not listed. */
export const ADVICE = parsePhrases(`
  should, shouldn't, must, mustn't, ought to, please, let's, next time,
  going|moving forward|forwards, from now|here on, in future, in the future, for next, for the next,
  in|on|for your|his|her|their next,
  next term|week|lesson|year|semester|quarter|session|draft|job|goal|target|challenge|task,
  would|will|could|might|may also|really|greatly|now|definitely|further|certainly benefit|help|improve,
  would be good|great|nice|useful|helpful|beneficial|wise|sensible|worthwhile|lovely to|if|for,
  would be to, would do well|you|him|her|them, would|will make,
  would be stronger|better|clearer|improved,
  could|can|would be improved|strengthened|enhanced|extended by|with|if, can improve|help|extend by,
  might|may want|like|wish|try|consider|find, be worth, worth a|trying|doing|checking|looking,
  even better if, ebi, how|what about, why not, why don't you|we, see if,
  have you tried|considered|thought, recommend,
  i|we|would suggest|advise|urge|encourage|challenge|invite, advisable,
  i|we also|strongly|do suggest|advise|urge|encourage, my|one|a suggestion|advice|tip,
  be encouraged|advised|urged|invited|reminded to, be now|also|strongly encouraged|advised,
  would like|love, would really|also|now like|love, i|we want you|him|her|them|to, i|we hope to see,
  i|we expect you|him|her|them, i've|we've asked, i have asked, can|could you,
  you|he|she|they|we could,
  goal|target|aim|priority|homework|plan|job|challenge|focus|step|task is|be to,
  goal|target|aim for, your|his|her|their goal|target is, we will, we'll, i'll, i will,
  we're going to, we are going to, be important|essential|vital|crucial that|to|for, make sure,
  be sure to, don't forget, get into the habit, the way to go, way forward, it's time to,
  ready to move, the next thing|stage,
  idea|option|thing|step|strategy|approach|exercise|target|goal would|might|could be, good idea to,
  i'm going to, i am going to, it may help, it helps to, the best way|thing to, one way to,
  thing to try|do, something to try|consider|think, i'd start|try|go|focus|spend|look|add|cut|use,
  he's|she's|you're to, needs now to, now need, advice be, tip be, the key|trick is to,
  can improve|strengthen|boost|raise his|her|their|your|this|it,
  be advised|requested|suggested|encouraged, a good|great|fun|useful|simple way to,
  to focus|work on next, will need|have to, you'll|he'll|she'll|they'll need|have|want to,
  would|may|might|could be helpful|useful|beneficial|wise|sensible|worthwhile,
  i'd expect|point|get to|him|her|them|more,
  would|will|might|may benefit|help|profit|gain|strengthen|improve|boost|enhance|lift|support,
  could benefit|help|strengthen|boost|enhance|support, could improve by|his|her|their|your|this|it,
  my|one|a recommendation, priority now|is, feel free to
`)

/** Wording that leans to advice: a time to act, or a predicted result. */
export const MILD_ADVICE = parsePhrases(`
  could, maybe, perhaps, ideally, tomorrow, tonight, at home, daily, nightly,
  every|each|a|per day|night|evening|morning|week, over the summer|holidays|holiday|break|weekend,
  by|for|before|on monday|tuesday|wednesday|thursday|friday, before the next, little and often,
  more|extra|regular|further|additional|continued practice, try, next, future, suggests
`)

/** An infinitive of one of these at the start of a clause introduces advice: "to improve, …". */
export const PURPOSE_VERBS = parseWords(`
  improve get reach move make take push develop build strengthen help raise achieve
  progress extend boost gain earn avoid fix support further go stretch continue prepare
`)

/** Praise after one of these is the result of an action not yet taken: "a chart would be great". */
export const PREDICTIONS = parsePhrases('will, would, might')
