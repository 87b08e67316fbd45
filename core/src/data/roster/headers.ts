/**
 * Header synonyms in English, Spanish, French and German, most preferred first. Only a whole header
 * matches, so "Guardian first name", "School ID" and "Middle name" need no deny list.
 * "student" stands for any of `STUDENT_WORDS`, which may also qualify every other synonym.
 */
// prettier-ignore
export const HEADER_SYNONYMS = {
  firstName: [
    'first name', 'first names', 'forename', 'forenames', 'given name', 'given names',
    'legal first name', 'first name legal', 'legal forename', 'legal given name', 'legal first',
    'christian name', 'first', 'given', 'f name', 'txtForename',
    'nombre de pila', 'primer nombre', 'prénom', 'prénoms', 'prénom 1', 'premier prénom',
    'rufname', 'vorname', 'vornamen',
  ],
  /** Read as the first name only beside a last name column. */
  preferredName: [
    'preferred first name', 'preferred forename', 'preferred name', 'chosen name', 'known as',
  ],
  lastName: [
    'last name', 'last names', 'surname', 'family name', 'last surname', 'legal last name',
    'last name legal', 'legal surname', 'legal family name', 'legal last', 'last', 'l name',
    'preferred last name', 'preferred surname', 'txtSurname', 'last initial',
    'apellidos', 'apellido', 'primer apellido', '1er apellido', 'apellido 1', 'apellido paterno',
    'nom de famille', 'nom famille', 'nachname', 'familienname', 'zuname', 'long name', 'langname',
  ],
  secondLastName: ['segundo apellido', '2º apellido', 'apellido 2', 'apellido materno'],
  /** A first, last or full name, depending on the other columns. */
  genericName: ['name', 'names', 'nombre', 'nombres', 'nom', 'noms', 'nom de naissance', 'nom d’usage'],
  fullName: [
    'sortable name', 'last first', 'last first middle', 'last first m', 'last first mi',
    'last name first name', 'name last first', 'surname forename', 'surname first name',
    'first last', 'first name last name', 'first and last name', 'name first last',
    'forename surname', 'name and surname', 'full name', 'legal full name', 'legal name',
    'display name', 'apellidos y nombre', 'apellidos y nombres', 'apellido y nombre',
    'apellidos nombre', 'nombre y apellidos', 'nombres y apellidos', 'nombre y apellido',
    'nombre completo', 'nom prénom', 'nom et prénom', 'nom et prénoms', 'prénom nom',
    'prénom et nom', 'nom complet', 'name vorname', 'nachname vorname', 'vorname nachname',
    'vorname name', 'vor- und nachname', 'vollständiger name', 'student',
  ],
  /** A bare "Number", "No" or "#" is absent on purpose: it counts rows and changes between exports. */
  externalId: [
    'external id', 'student number', 'student id', 'student id number', 'student num', 'student no',
    'student nr', 'student nº', 'student número', 'student nummer', 'student code', 'student código',
    'sis user id', 'sis id', 'org defined id', 'unique user id', 'unique id', 'local id',
    'local student id', 'perm id', 'permanent id', 'other id', 'id number', 'id no',
    'admission number', 'admission no', 'adno', 'upn', 'unique pupil number', 'arbor id',
    'arbor student id', 'identifier', 'sourced id', 'txtSchoolID',
    'nº id escolar', 'nia', 'nie', 'número de id', 'número de identificación', 'matrícula',
    'nº matrícula', 'número de matrícula', 'expediente', 'nº expediente', 'identificador',
    'ine', 'numéro ine', 'id national', 'identifiant national', 'numéro national',
    'numéro d’identification', 'matricule', 'identifiant',
    'extern key', 'externe id', 'schlüssel extern', 'interne id-nummer', 'id-nummer',
    'lokales differenzierungsmerkmal',
    'state id', 'state student id', 'ssid', 'id', 'user id', 'person id',
  ],
  className: [
    'class', 'class name', 'section', 'section name', 'homeroom', 'reg group', 'reg',
    'registration form', 'tutor group', 'form', 'period', 'group', 'clase', 'grupo', 'unidad',
    'classe', 'libellé classe', 'division', 'klasse', 'klasse name',
  ],
  role: ['role', 'roles', 'role name', 'user role', 'user type', 'rol', 'perfil', 'profil', 'rolle', 'type'],
  status: [
    'enrollment status', 'enrolment status', 'status', 'estado matrícula', 'estado', 'statut',
  ],
  activeFlag: ['enabled user', 'active', 'is active', 'activo', 'actif', 'aktiv'],
} as const

export type HeaderKind = keyof typeof HEADER_SYNONYMS

// The rest of this file matches header keys: lower-case letters and digits, without accents.

// prettier-ignore
export const STUDENT_WORDS = [
  'student', 'students', 'stu', 'pupil', 'pupils', 'learner', 'learners', 'child', 'childs',
  'alumno', 'alumnos', 'alumna', 'alumnoa', 'alumnado', 'estudiante', 'estudiantes',
  'eleve', 'eleves', 'etudiant', 'etudiants', 'schuler', 'schueler', 'schulers', 'schulerin',
]

/** What may stand between a synonym and a student word, as in "Nom de l’élève". */
export const CONNECTORS = ['', 'of', 'd', 'de', 'del', 'dela', 'der', 'des']

/** Header keys that state the order of a one-column name, or imply it by convention. */
export const LAST_FIRST_HEADER =
  /(last|surname).*(first|forename)|apellido.*nombre|nom.*prenom|name.*vorname/
export const FIRST_LAST_HEADER =
  /first.*last|name.*surname|nombre.*apellido|prenom.*nom|vor.*name|fullname|displayname|^(student|pupil|learner|child)/
