/** Given names and surnames that are also ordinary English words. */
export const NAME_HOMOGRAPHS: ReadonlySet<string> = new Set(
  `amber an angel april art august autumn bell best bill black blessing book bright brown can case
   chance chase clay close cook cross dash day dawn destiny do dot drew early english faith field
   fine frank french gene gift good grace grant green hall hand harmony hazel he hill holly honor
   hope house hunter ivy jack jade joy june just justice keen key king large liberty lily line link
   little long love low man mark marks max may melody mercy miles min more my page park patience
   pearl power precious price quick ray read reading rich river rose ruby sage sharp short sky small
   smart so song soon speed spring star stone story strong summer sun swift than to true violet
   white will willow winter wise wood you young`.split(/\s+/),
)

/** A question whose modal verb is also a name: "Will you try again?" */
export const MODAL_QUESTION = /^(?:will|can|may|do) (?:you|i|we)\b[^.!\n]*\?/i

/** A sentence whose first word is a function word ("My advice…") or a verb ("Mark each step"). */
export const ORDINARY_OPENING =
  /^(?:an|do|he|more|my|so|soon|\w+ (?:a|an|all|any|each|every|it|the|these|this|you|your))\b/i

/** A month name together with the preceding word of a date: "in May", "3 April". */
export const MONTH_PHRASE =
  /(?:\d|\b(?:in|since|until|during|next|last|early|late)) (?:april|may|june|august)$/i
