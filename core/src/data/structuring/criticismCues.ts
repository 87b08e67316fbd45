import { parsePhrases, parseWords } from './parseList'

/** Wording that is criticism in almost any context. */
export const CRITICISM = [
  ...parseWords(`
  struggle miss missing lack weak weaker weakest weakness weaken poor bad worse worst wrong fail
  failure mistake mistaken error typo flaw flawed fault faulty difficulty trouble concern worry
  worried disappointing disappointed unfortunately sadly shame pity terrible awful dreadful horrible
  rubbish hopeless appalling sloppy careless messy mess scruffy untidy lazy rush hasty hurried vague
  muddle jumbled confuse confusion garbled clumsy clunky awkward choppy disjointed stilted wordy
  waffle ramble repetitive repetitious monotone monotonous robotic dull bland boring superficial
  shallow simplistic sketchy patchy shaky wobbly wonky rusty sparse skimpy flimsy limited minimal
  erratic sporadic forget forgetful omit omission overlook neglect ignore overuse overcomplicate
  overwhelm overdue overreact plagiarism plagiarise cheat illegible illogical inaccurate inaccuracy
  inadequate inappropriate inattentive inattention inaudible incoherent incomplete inconsistent
  inconsistency incorrect ineffective inefficient insecure insufficient imprecise impatient impolite
  impulsive immature invalid irrelevant irresponsible infrequent inability unable unacceptable
  unsatisfactory unsure uncertain uneven unnecessary unanswered unreadable unaware disorganised
  disengaged disrespectful disrupt disruptive disruption distract distraction disturb interrupt
  blurt chatty talkative rude silly bossy aggressive defiant argumentative fidget fidgety restless
  daydream mumble stumble falter hesitate hesitant reluctant reluctance refuse resistant panic
  anxious nervous afraid timid frustrated frustration flustered discouraged tantrum outburst
  meltdown sulk complain absent absence tardy tardiness lateness misconception misunderstand misread
  misspell misspelt misuse miscount miscalculate misinterpret mispronounce misplace misbehave
  mislabel misleading misjudge misquote contradict contradictory detract undermine hinder hamper
  interfere suffer deteriorate slipped slipping dipped drift wander stray fizzle waste smudge
  cramped cluttered crowded blurry abrupt redundant excessive reliant lapse shortcoming problematic
  run-on off-task off-topic off-key one-sided lopsided iffy dodgy neither guesswork afterthought
  downhill non-existent nonexistent muffled jumpy jerky shrill squeaky scratchy breathy lumpy soggy
  burnt blotchy streaky crooked skewed distorted squashed crammed scribbled scrawl chaotic haphazard
  slapdash convoluted verbose long-winded rambling bloated cliché cliche clichéd formulaic
  derivative lifeless wooden half-hearted lacklustre lackluster mediocre subpar substandard scant
  meagre meager cursory tenuous dubious questionable ambiguous woolly fuzzy hazy outdated biased
  gabble stump baffle flounder fumble flub botch bungle dawdle procrastinate slouch squabble bicker
  tease bully hog swear hurtful spiteful cheeky disobedient stubborn apathetic indifferent
  complacent lethargic listless withdrawn distractible distractibility disinterested intolerant
  insensitive indistinct incomprehensible indecipherable implausible irregular inflexible unwilling
  unkind unsafe unfair unhappy unprepared unfinished unstable untrue overly overlong overconfident
  overtime jeopardise impede deficient deficit regress relapse plateau lag digress conflate mix-up
  mix-ups slip-ups blunder oversight carelessness sloppiness anxiety tearful ruin spoil clash
  disappear haste disarray disappointment disinclined disconnected disjoint dishonest discourteous
  disorderly disregard dislike disinterest dissatisfied annoyed annoying irritable bother fluctuate
  duplication duplicated misbehaviour misbehavior misconduct rudeness laziness untidiness
  unwillingness impulsivity immaturity disobey defy refusal apathy negligent neglectful reckless
  thoughtless inconsiderate inexact inconclusive illogically deficiency inadequacy truant truancy
  suspended overdependent worsen lowered hindrance obstacle troublesome nuisance boisterous rowdy
  moody sullen arrogant selfish sarcastic skips skipped dismissive wane
`),
  ...parsePhrases(`
  too, a bit|tad, not enough|yet|quite|always|fully, not so much, yet to,
  show|be|have|make|with|take|put|pay|offer|provide little, little evidence|effort|attempt|or,
  mix up, mix them|it|these|those up, leave out, leave it|them out|blank, give up, run out,
  fall apart, fall behind|short|flat|down|asleep, break down when|in|at,
  call|shout|act|zone|tune out, show off, trail|tail|drop|switch|doze off,
  off task|topic|track|key|balance|beat, be|way|slightly off, off the point|beat|mark|topic,
  out of tune|time|order|place|focus|proportion|control|sync|breath, out of turn|nowhere|steam|date,
  out of his|her|your|their seat, all over the place, hit and|or miss, up and down, comes and goes,
  last minute, bare minimum, cut corners, gloss over, on the surface,
  lose marks|points|focus|track|interest|concentration|control|momentum|confidence|patience,
  lose his|her|your|their|the|me|a|some|its, get lost|stuck|upset|angry|cross|sidetracked,
  carried away, cost you|him|her|them, drop marks|points,
  let you|him|her|them|it|himself|herself|yourself down, let down, hold you|him|her|them|it back,
  get in the way, hard|difficult|tricky|impossible|tough to,
  hard|difficult|tricky|challenging|tough for, hard|tough|difficult time, slow to,
  tend|tendency|prone to, find it|this|that|them|these hard|difficult|tricky|challenging|tough,
  rely on|heavily|upon, be|remain|still|become a|an problem|issue|challenge|barrier|battle,
  problem|issue be|with, have|cause problems|issues,
  main|only|biggest|real|some|several|minor|major|serious|ongoing|recurring|slight problem|issue,
  behaviour|behavior|attendance|grammar|grammatical|spelling|formatting|timing problem|issue,
  a few problems|issues, there be problems|issues, get the better|best of, come unstuck,
  difficult|challenging|tough|rough|rocky term|year|start|semester|quarter|week,
  take a knock|dip|hit, take shortcuts, under grade|target|expectations, capable of a higher|better,
  than be necessary, than necessary, stop|fall short,
  comma splice, below average|expectations|grade|target|expected|standard|age|the|where|what,
  well below|behind|short, well under|over, room|scope for|to,
  area of|for concern|growth|improvement|development,
  area|thing|something to work|improve|develop|watch, be|still working on|towards|toward,
  be|still learning to|how, still developing|learning|emerging|building|finding,
  should|could|would|might have, should've|could've|would've, ought to have, supposed|meant to,
  could be, could do better|with|more, could use more|some|work, wanted|expected|expecting more,
  i wish, was hoping, have to remind|ask|tell|guess|speak|move|stop, have to be reminded|told|asked,
  frequent|constant|repeated|many|several|regular reminders|prompting|prompts|redirection,
  less clear|secure|confident|successful|convincing|effective|strong|accurate|so|well|focused|sure,
  word for word, copied from|straight|directly|and, over and over, again and again, nowhere near,
  far from, only just|half|partly|partially|sometimes|occasionally, at times, in places, down side,
  just lists|listed|retells|retold|describes|described|repeats|copied|stops|guesses|guessed,
  trip you|him|her|them up, trip up|over, catch you|him|her|them out, sticking point,
  stumbling block, another matter|story, different matter|story, over your|his|her|their head,
  at face value, get thrown|buried|muddled|tangled|overexcited, capable of more|much|better|far|so,
  must be reminded|told, take a long, take ages|forever,
  slower|lower|shorter|less than expected|required|usual|it,
  depend|dependent on adult|others|help|support|teacher, would rather, inclined to, at risk,
  words over|under|short, over the word|time|limit,
  just a list|summary|restatement|copy|description|guess, mess|muck|fool about|around,
  answer|talk back, fall out|off|away, on a tangent, peter out, work in progress, hard going,
  a long way off|from, some way off|to, ways|way to go with|on|before, all the same,
  the same mistake|word|thing|way, sound|look the same, back to front, upside down, the other way,
  left to be desired, to be desired, not quite there, have liked|preferred, gone down, drop to|from,
  was looking for, only thing|criticism|niggle|quibble, out by, the weak, more to do,
  leaves|left early|questions, in a hurry, race|raced|races through, speed through,
  reason for concern, very little, unfamiliar with, when|than he|she|you|they|it should,
  the|my|your|his|her only, in need of, ability|potential to do better|more, can|could do better,
  had hoped|expected, find it a, area where|that, only when|if|with|after,
  quite a few mistakes|errors,
  could participate|contribute|work|try|listen|concentrate more|harder|better,
  more effort|care|attention|work be, greater effort|care|attention be, no effort,
  attention seeking, seek attention, not up to, behind in|with|on, be behind, not as,
  struggles|struggled when, easily led|upset|discouraged|influenced, slow start|progress|pace,
  low score|grade|mark|test|quiz, late assignment|work|homework|submission, in late,
  with considerable|significant|much|constant|frequent support|help|assistance|guidance,
  am|i'm|are|we're concerned, am|i'm|are|we're very|quite|increasingly concerned,
  area to strengthen|address|target, have fallen|dropped|declined|decreased,
  after|past the deadline|due, sit out, opt out, more of a, demand attention|a, shy away,
  could improve, habit of leaving|rushing|talking|calling|forgetting, been|keeps skipping,
  exceed the word|page|time|limit
`),
]

/** Wording that leans to criticism, and is criticism after a linking verb: "the ending is flat". */
export const MILD_CRITICISM = [
  ...parseWords(`
  hard harder difficult tricky tough challenging gap late slow low little short brief thin
  flat narrow basic generic predictable descriptive informal casual loose stiff rough faint muddy
  blank empty quiet loud noisy shy passive stuck behind reverse upset tired bored variable varies
  mixed odd random heavy still sometimes occasionally somewhat slightly rather instead lose drop
  slip dip decline fade drag guess copied copies repeats chat chatting shout snatch argues
  pushes pushed hitting crash freeze collapse wobble blur flinch affect incident detention reminders
  prompting jumps switches stops hardest tiny forced slower cries cried tears fight kicked poke
  vaguely assume dominate merely partial partly loosely dense lengthy cramp rigid limp crack leak
  stall rattle squeak bleed spill broke broken delay doubt fear excuse blame phone negative dispute
  conflict anecdotal fragment assertion generalisation colloquial slang jargon tangent supervised
  supervision encouragement redirection drown overpower obscure restrict prevent limits hurry coast
  sleepy apparently supposedly doodle giggle whisper chatter socialise interruption only below
  minimum demanding reassurance assistance approaching emerging dated dependent repetition arbitrary
  daunting rare modest scattered astray adrift sidetracked sluggish
  laboured labored strained cautious tentative reserved reticent resists resisted diminish stagnant
  sparingly bare ordinary approval check-ins
`),
  ...parsePhrases(`
  a little, a touch, the same, kind|sort of, with support|help|assistance|guidance,
  with adult|teacher|some|extra support|help|assistance|guidance, reads like a,
  where is|are|was|were, where's, what happened, half the|of, on the short|slow|thin side,
  keeps|kept|keep forgetting|changing|switching|losing|dropping|talking|getting|leaving|stopping,
  come in early, quite|very|rather|pretty long|fast|small|general|broad|simple|similar|dark,
  speed up, talk over|during|while, can be|become|get|seem
`),
]

/** Mild criticism that describes the task, not the student, when it stands before a noun. */
export const DIFFICULTY_WORDS = parseWords(`
  hard harder hardest difficult tricky tough challenging demanding daunting
`)

/** A stated need is a growth area, unless the words around it make it a next step. */
export const NEEDS = parsePhrases(`
  need, require, have|got to work|learn|be|try|start|stop|get
`)

/** A negation reaches these nouns across their modifiers: "not a single spelling mistake". */
export const FAULT_NOUNS = parseWords(`
  mistake error typo problem issue difficulty trouble concern weakness flaw gap incident
`)

/** The mild criticism whose negation is praise: "no problems", but not "no short quotations". */
export const REVERSIBLE_FAULTS = parseWords(`
  problem issue gap late shy stuck upset lose drop slip guess shout argues wobble incident detention
  reminders prompting crash reverse cries tears fight copies chat freeze fear conflict dispute
  difficult
`)
