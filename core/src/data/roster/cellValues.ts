// Every entry is in lower case and without accents.

/** A role that contains one of these words belongs to an adult. */
// prettier-ignore
export const ADULT_ROLE_WORDS: ReadonlySet<string> = new Set([
  'teacher', 'instructor', 'faculty', 'staff', 'ta', 'aide', 'assistant', 'admin', 'administrator',
  'principal', 'counselor', 'proctor', 'manager', 'designer', 'grader', 'observer', 'owner',
  'organizer', 'organiser', 'guardian', 'parent', 'relative',
  'profesor', 'profesora', 'docente', 'maestro', 'maestra', 'tutor', 'tutora', 'padre', 'madre',
  'enseignant', 'enseignante', 'professeur', 'personnel', 'responsable',
  'lehrer', 'lehrerin', 'lehrkraft', 'trainer', 'eltern',
])

/** A status that contains one of these words marks a student who is no longer enrolled. */
// prettier-ignore
export const INACTIVE_STATUS_WORDS: ReadonlySet<string> = new Set([
  'tobedeleted', 'deleted', 'inactive', 'withdrawn', 'dropped', 'unenrolled', 'left', 'leaver',
  'graduated', 'baja', 'anulada', 'trasladada', 'inactivo', 'inactiva', 'retirado', 'retirada',
  'inactif', 'radie', 'radiee', 'sorti', 'inaktiv', 'abgemeldet', 'ausgetreten', 'abganger',
])

// prettier-ignore
export const FALSE_VALUES: ReadonlySet<string> = new Set([
  'false', 'no', 'n', '0', 'falso', 'faux', 'non', 'falsch', 'nein',
])

/** The words that label a points, totals, section, footer or test account row. */
// prettier-ignore
export const LABEL_WORDS: ReadonlySet<string> = new Set([
  'points', 'possible', 'posting', 'muted', 'total', 'totals', 'subtotal', 'count', 'number',
  'average', 'averages', 'overall', 'median', 'maximum', 'minimum', 'class', 'group', 'grade',
  'year', 'period', 'records', 'rows', 'report', 'printed', 'generated', 'exported', 'student',
  'students', 'pupils', 'males', 'females', 'boys', 'girls',
  'alumnos', 'alumnas', 'estudiantes', 'promedio', 'grupo', 'pagina',
  'eleves', 'nombre', 'effectif', 'moyenne', 'classe',
  'anzahl', 'gesamt', 'summe', 'durchschnitt', 'klasse', 'seite',
])

/** Words that can be names too. They count as a label only beside a label word or a number. */
// prettier-ignore
export const AMBIGUOUS_LABEL_WORDS: ReadonlySet<string> = new Set([
  'at', 'date', 'end', 'grand', 'manual', 'max', 'mean', 'of', 'on', 'page', 'test',
  'd', 'de', 'la', 'media', 'sur', 'schuler', 'von',
])

/** Values that exports write in place of a missing id. */
// prettier-ignore
export const ID_PLACEHOLDERS: ReadonlySet<string> = new Set([
  'n/a', 'na', 'nan', 'null', 'none', 'unknown', 'new', 'pending', 'tbc', 'tbd', '0',
])
