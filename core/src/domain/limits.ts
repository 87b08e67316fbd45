/** Maximum input lengths, in UTF-16 code units. Checked on entry, never when loading records. */
export const MAX_LENGTH = {
  className: 60,
  subject: 60,
  year: 20,
  personName: 40,
  privateNote: 500,
  assignmentTitle: 100,
  assignmentDescription: 1000,
  teacherName: 60,
  theme: 40,
} as const

export const FREE_PLAN_LIMITS = { activeClassCount: 1, studentCount: 10 } as const
