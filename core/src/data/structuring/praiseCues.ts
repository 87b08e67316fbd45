import { parsePhrases, parseWords } from './parseList'

/** Wording that is praise in almost any context. */
export const PRAISE = [
  ...parseWords(`
  good great strong well excellent outstanding superb fantastic brilliant wonderful amazing awesome
  terrific fabulous marvellous marvelous exceptional exemplary remarkable phenomenal stellar
  splendid lovely nice beautiful gorgeous stunning delightful delight delighted perfect flawless
  faultless impeccable immaculate impressive impress admirable admire commendable commend praise
  congratulations bravo kudos wow love loved proud pleased pleasing pleasure joy thrilled appreciate
  thank cracking smashing smashed nailed aced ace solid secure accurate precise fluent confident
  clear neat legible thorough meticulous methodical systematic thoughtful insightful perceptive
  astute sophisticated nuanced mature elegant eloquent articulate persuasive convincing compelling
  engaging gripping captivating vivid evocative expressive imaginative creative inventive innovative
  effective successful skilful skillful skilled adept proficient competent capable talent talented
  gifted flair knack aptitude excel exceed shine thrive flourish blossom mastered coherent cohesive
  logical concise succinct lucid polished powerful striking memorable clever enthusiastic eager keen
  motivated self-motivated diligent conscientious industrious hardworking hard-working dedicated
  committed determined resilient persevere resourceful reliable dependable responsible trustworthy
  punctual attentive polite courteous respectful considerate caring compassionate empathetic
  generous friendly cheerful pleasant helpful supportive cooperative co-operative inquisitive
  curious enjoy enjoyable asset strength strongest improved improving progressing progressed
  effortless rigorous comprehensive fascinating entertaining witty charming apt crisp spot-on
  first-rate top-notch high-quality thought-provoking error-free valuable valued watertight seamless
  exquisite sublime masterful magnificent spectacular sensational tremendous incredible stupendous
  inspired inspiring inspirational refreshing heartfelt poignant atmospheric graceful poised assured
  accomplished incisive shrewd ingenious tenacious tireless studious proactive amiable affable
  personable likeable likable gracious selfless tactful thoroughly wisely privilege wealth
  exceptionally praiseworthy enrich standout hilarious riveting vibrant self-assured self-reliant
  self-disciplined self-starter tenacity excellence mastery superior extraordinary brilliance avid
  voracious receptive intelligent unwavering unfailing overjoyed glad congrats punchy slick cracker
  compliment applaud
`),
  ...parsePhrases(`
  i|we like|liked, i|we really|do|particularly|especially|also like|liked, spot on, on point,
  bang on, full|top marks, high quality|standard|standards|level|marks|score, role model,
  work|try hard, work|try very|really|so|extremely|incredibly|consistently hard, hard worker,
  your|his|her|their|the hard work, tries|tried|trying|does|did|gives|gave his|her|their|your best,
  always try your|their best, best yet|work|piece|effort|part|bit|thing,
  one of the|your|his|her best, personal best, come on|along, come a long way, pay off,
  blow me|us away, stand out, a credit to, to his|her|their|your credit, above and beyond,
  extra mile, takes|took|taken|taking pride|care|initiative, you take pride|care|initiative,
  with ease,
  above average|expectations|grade|target|expected, on track, keep it|this up, keep up the,
  keep being, way to go, meet|meeting expectations,
  meet the|all expectations|standard|criteria|brief,
  much|far|lot|getting better|clearer|neater|calmer|stronger|happier|tidier, leaps and bounds,
  big|huge|real|marked|noticeable|significant|vast|massive|steady improvement|progress|strides|growth,
  made|making|makes progress|strides|gains, grow|gain in confidence,
  gaining|gained|growing confidence, plus|positive|bright side,
  positive attitude|approach|influence|contribution|start|note|outlook, to life, come alive,
  rise to, step forward, a natural|star|treat|highlight|triumph|superstar, be kind to|and,
  a|very|so|always|and kind, quick learner, quick to learn|grasp|help|understand,
  by himself|herself|yourself|themselves, on his|her|your|their own, without being asked|told,
  without|no help|prompting|support|reminders|assistance|fuss|hesitation|notes,
  without any|a|much|adult help|prompting|support|reminder|assistance|fuss,
  need|require no|little|minimal, with little|minimal support|help|prompting|guidance|supervision,
  not fault, not be happier|prouder, not be more pleased|proud, not ask for more,
  not wait to see|read, not put it down, not stop reading|smiling|laughing, second to none,
  nothing to improve|fix|add|change, make me laugh|smile|cry, me chills|goosebumps, get the hang,
  eye|ear for, wide range|variety, all|every|everything right|correct, exactly|just right,
  get it|them|that right, plenty of effort, asks|asked|seeks for help|clarification,
  love|enjoy|relish|welcome|embrace a|new|the challenge, own up, stick with|at it, get stuck in,
  puts|put in|forth effort, lot|lots of effort|thought|care, first class|rate, top notch|drawer,
  should be proud|pleased|congratulated|commended|delighted,
  should be very|really|so|extremely proud|pleased, should feel proud|very, turn a corner,
  a model for|of|student|pupil|answer,
  set a|an good|fine|great|excellent|positive|wonderful example, an example to|for, concern for,
  can be relied|trusted|counted|depended, need|require very little|few, outside the box, on board,
  has|had a go, kept|keeps going|trying, easy to read|follow|understand|see|hear, be sound,
  real sense|feel|gift|understanding|effort|care, hundred percent,
  much straighter|smoother|faster|quicker|tighter|steadier|sharper|easier|cleaner,
  hit the mark|nail|spot, does|did the job|trick, the right idea|track|lines,
  so much character|energy|personality|thought|effort|detail,
  grab|hold|held|caught the|my reader|reader's|attention|audience|interest, draw|pull me|us in,
  draw|pull the reader, inside out, down pat, in leaps, gone up, shot up, my favourite|favorite,
  you've got it, hats off, credit for|where, lend a hand, asks|asked questions,
  checks|checked|proofreads his|her|their|your work|answers, a fresh take,
  full of ideas|life|energy|detail|character, will be missed, will miss him|her|having|teaching|you,
  i am sure|confident|certain, i'm sure|confident|certain, will do well, will go far, will serve,
  bright future, ignores|ignored distractions, good luck, best wishes,
  have a great|wonderful|lovely|good|happy|safe|fantastic summer|holiday|break|weekend, rock solid,
  not have asked|done|wished|hoped for|more|better, throws|threw himself|herself, unfazed,
  to his|her|their potential|ability, to potential, thirst for, to full capacity|potential, lot|much|plenty to like|admire|enjoy|celebrate,
  challenges|pushes|stretches|challenged|pushed|pushing|challenging himself|herself|themselves,
  getting|gotten quicker|faster|smoother|steadier, go out of his|her|their|your way,
  errors|mistakes|absences have decreased|reduced|dropped|fallen|gone|disappeared,
  errors|mistakes|absences be rare|few|infrequent|minimal, anxious|eager to please|learn|help
`),
]

/** Wording that leans to praise, and is praise after a linking verb: "the line is smooth". */
export const MILD_PRAISE = [
  ...parseWords(`
  correct right able organised tidy careful detailed focused focussed engaged consistent steady
  smooth balanced relevant appropriate original interesting exciting funny fun lively rich varied
  bold brave bright smart sharp clean calm patient gentle honest kind sensible happy positive
  popular willing ready prepared independent active natural controlled sturdy realistic believable
  authentic ambitious professional efficient useful informative valid fine decent satisfactory
  comfortable settled better best easy understand know grasp master achieve achievement earn win
  succeed success progress confidence enthusiasm curiosity creativity imagination kindness empathy
  leadership initiative maturity resilience perseverance persistence determination grit insight
  accuracy fluency clarity precision pride respect integrity passion dedication commitment
  volunteers participates contributes cooperates collaborates helps listens shares remembers
  remembered managed works worked flows hooked reflective analytical structured supported clearly
  perfectly critically extensive sensitive sensitivity tolerant inclusive outgoing sociable
  energetic observant alert flexible adaptable versatile agile athletic musical artistic
  knowledgeable informed reasoned measured subtle authority firm tight snug safely properly promptly
  readily fluid catchy dramatic colourful colorful attractive appealing moving touching sincere
  genuine loyal humour humor variety rapport sportsmanship teamwork independence accept respects
  improvement growth grown increased meaningful constructive productive worthwhile beneficial
  suitable reasonable plausible feasible sustained rounded loves likes interested excited enthused
  spotted noticed solved supports encourages strives retains acknowledges applies actively seriously
  deserve command distinction merit rewarding judicious probing discerning notable noteworthy
  promising gratifying heartening admired liked trusted bubbly sunny mannerly obedient orderly
  steadfast earnest attuned aware mindful purposeful strategic scholarly robust depth breadth
  originality competence proficiency expertise eloquence courtesy generosity honesty diligence
  courage courageous zest zeal keenness eagerness willingness fascination accomplishment award prize
  advanced deep wide distinctive unique fresh favourite favorite quickly intuitive wise unaided
  unprompted self-control self-discipline stamina poise charisma contagious infectious
  reliability creditable acceptable adequate capably ably cooperation consistency effectiveness
`),
  ...parsePhrases(`
  on time|task|topic|target, in tune|time|detail|depth, make sense, join in, take part|turns,
  pick up, every time|lesson, all the way through, at grade level, able to, beginning|starting to,
  take responsibility|ownership, get along, pay attention, follow directions|instructions|rules,
  in order, hand up, to the letter, from memory, by heart, first time, on the ball, in character,
  interest in, best behaviour|behavior, the gist, for fun|pleasure,
  a sound, sound knowledge|understanding|grasp|reasoning, at the expected, follows|followed through,
  goes|went|gone beyond, look forward, shape up, make friends, many friends, pick out, struck by,
  you know the|your|how|all,
  look after, care for|about, bounce back, standard|level|quality be high
`),
]

/** Verbs that credit a skill without judging it: "you labelled the axes". */
export const SKILL_VERBS = parseWords(`
  can demonstrate display exhibit use included explain describe identify apply complete create label
  cite link compare analyse evaluate recognise calculate justify infer define predict interpret
  classify investigate construct compose connect organise integrate incorporate distinguish
  synthesise illustrate convey capture establish
`)

/** Verbs that report what the student did, which can also be a fault: "you added the powers". */
export const FAINT_PRAISE = parseWords(`
  always show include finish build produce quote support check answer record plan choose select
  present provide add attempt keep handle lead make give read write count ask draw sing measure
  summarise retell research revise practise follow sort order match name locate recall discuss
  explore observe design perform communicate express respond develop learn study estimate multiply
  subtract divide convert contribute offer suggest consider reflect maintain meet cover address
  recite speak think engage take bring gain grow manage represent pose weigh adapt acquire attain
  accomplish assist employ utilise possess embrace outline determine formulate generate initiate
  sustain value welcome adjust settle wait raise model test prepare attend submit translate
  pronounce decode blend edit sequence
`)
