/** Words that belong to the last name that follows them, in lower case. */
// prettier-ignore
export const LAST_NAME_PARTICLES: ReadonlySet<string> = new Set([
  'al', 'ap', 'bin', 'binti', 'da', 'das', 'de', 'del', 'della', 'den', 'der', 'di', 'dos', 'du',
  'el', 'la', 'las', 'le', 'los', 'mac', 'ní', 'ó', 'st', 'st.', 'te', 'ten', 'ter', 'van', 'von',
  'zu', 'zur',
])

export const GENERATIONAL_SUFFIX = /^([JS][Rr]\.?|II|III|IV)$/
