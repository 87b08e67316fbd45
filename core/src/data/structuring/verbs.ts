import { parsePhrases, parseWords } from './parseList'

/** Verbs whose base form, at the start of a clause, is an instruction. */
export const ACTION_VERBS = parseWords(`
  accept acknowledge adapt add adjust adopt aim allow analyse annotate apologise apply argue arrange
  arrive ask assess attend avoid be begin bend borrow breathe bring brainstorm broaden brush build
  calculate carry catch check choose cite clap clarify collaborate collect combine come commit
  communicate compare complete compose concentrate conclude confirm connect consider consolidate
  construct consult continue contribute convert create cut decide dedicate deepen define delete
  demonstrate describe develop devote dig discuss distinguish divide do double-check draw edit
  elaborate eliminate email embed emphasise encourage engage ensure establish evaluate examine
  expand explain explore express extend familiarise fill find finish fix focus follow gather get
  give go have hold identify imagine improve include incorporate increase indicate insert integrate
  interpret introduce investigate invite involve join jot justify keep lean learn leave let lift
  listen locate look maintain make manage meet memorise mention monitor move multiply observe offer
  organise paraphrase participate pay perform persevere pick polish practise predict prepare pretend
  prioritise produce proofread proof-read prove provide pull push put raise re-read reach read
  recite reconsider redo redraft redraw reduce refer refine reflect rehearse relate relax remember
  remind remove reorder reorganise repeat rephrase replace reread resist respond restate restructure
  resubmit retake retell rethink revise revisit reword rework rewrite save say see seek select send
  set share sharpen shorten show simplify sing sit skim solve speak specify spell spend split stand
  start stay stick stop strengthen stretch strive submit substitute summarise swap tackle take talk
  teach tell think throw tighten translate treat trim trust try underline unpack update use vary
  verify visit volunteer wait walk watch wear weave weigh widen write exaggerate alternate allocate
  anticipate attach cross-check condense customise deliver differentiate download enter minimise
  maximise modify pronounce quantify reinforce rearrange recap recheck recalculate refactor rename
  reserve signpost substantiate synthesise skim-read visualise utilise adhere align alter amend
  assemble assign bake blow buy categorise classify compile consume dampen darken debug declare
  decode derive detach dictate enlarge enrol equip erase exclude feed flatten fold generate glance
  hang illustrate implement initiate inspect install isolate knead lengthen lighten loosen magnify
  narrate negotiate obtain persist propose pursue rebuild recall recopy redesign re-do re-write
  relearn release reposition reshape reshoot restart resume retest retry rinse rotate scrap seal
  shake shuffle soften steer stir straighten streamline subtract sustain thicken tilt transfer undo
  unplug whisk wrap
`)

/** The action verbs that can also open a subject: "focus in lessons has improved". */
export const NOUN_LIKE_ACTION_VERBS = parseWords('aim complete finish focus set start talk throw')

/** Verbs that are as often nouns or adjectives: "label the axes", but "label placement". */
export const AMBIGUOUS_VERBS = parseWords(`
  act address anchor answer approach attempt balance blend book break call challenge change chat
  circle clean close color colour comment contact control copy correct count cover cross design
  double draft drill drop end estimate experiment finalise flip form frame group hand help highlight
  label lay lead limit line link list log lower map mark match measure mix model name note open
  order outline pace pack pair pass pause place plan play plot point pop practice present press
  print quiz quote record reference research rest return review roll run scan schedule separate
  shade sign sketch slow sort space state step structure study support switch test tidy tie trace
  track train turn type warm work wash drive tuck kick pin paste post search shift slide spread
  squeeze stagger tap tick tune tweak upload wipe zoom file film chunk cycle dip face grip layer
  lock merge narrow paint pitch rank rate shape shoot swing tally position prompt format smile taste
  twist sand glue tape flag flesh rule hit knock pour rub sew signal stack tag touch
`)

/** Verbs that describe the student or the work and do not open an instruction. */
export const DESCRIPTIVE_VERBS = parseWords(`
  achieve appear become behave believe blur bother capture cause confuse contain contradict convey
  cooperate cope depend deserve disappear display disrupt distract disturb drag drift earn enjoy
  exceed excel exhibit fade fail fall feel flow forget gain grab grasp grow guess handle happen
  hesitate ignore interrupt jump know lack like lose love master miss muddle nail need notice omit
  overlook panic possess prefer receive recognise refuse rely remain require rush seem settle shine
  shout skip slip struggle suffer suggest tend understand wander want waste fit float fight stump
  assume lag cry vanish belong consist differ suit reveal self-correct affect agree annoy bore clash
  collapse complain crash creep decline deteriorate dip dominate drown emerge exist falter fidget
  fluctuate forgive freeze frustrate hurt impress imply interfere lapse lie mumble occur persuade
  resemble ruin sag sink sleep smudge spoil squeak stray stumble succeed sway thrive undermine wane
  weaken whisper win wobble worry
`)

/** Each entry is a base form followed by its irregular forms. */
export const IRREGULAR_VERBS = parsePhrases(`
  be am is are was were been being, have has had, do does did done, become became, begin began begun,
  blow blew blown, break broke broken, bring brought, build built, catch caught, choose chose chosen,
  come came, draw drew drawn, fall fell fallen, feel felt, find found, forget forgot forgotten,
  get got gotten, give gave given, go went gone, grow grew grown, hear heard, hold held, keep kept,
  know knew known, lay laid, lead led, learn learnt, leave left, lose lost, make made, mean meant,
  meet met, overcome overcame, pay paid, rise rose risen, run ran, say said, see saw seen,
  shine shone, show shown, sing sang sung, sit sat, speak spoke, spend spent, stand stood,
  take took taken, tell told, think thought, throw threw thrown, understand understood,
  misunderstand misunderstood, win won, write wrote written
`)

/** Verbs that a negation passes through: "does not make mistakes". */
export const LIGHT_VERBS = parseWords('be have make get seem become cause')

/** Verbs whose object is followed by a base verb: "let others speak". */
export const CAUSATIVE_VERBS = parseWords('let help make see hear watch have')
