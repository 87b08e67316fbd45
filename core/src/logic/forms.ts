import * as z from 'zod'
import { wording } from '../data/wording'
import { LANGUAGES } from '../domain/language'
import { MAX_LENGTH } from '../domain/limits'
import { calendarDateSchema } from '../domain/primitives'

function defineOptionalText(maxLength: number) {
  return z.string().trim().max(maxLength, wording.common.formatTooLong(maxLength))
}

function defineRequiredText(maxLength: number, missingMessage: string) {
  return defineOptionalText(maxLength).min(1, missingMessage)
}

/** A form holds `null` for an unset field, whereas a record omits it. */
function defineUnsettable<Value>(schema: z.ZodType<Value, Value>) {
  return schema.nullable().transform((value) => value ?? undefined)
}

export const classFormSchema = z.object({
  name: defineRequiredText(MAX_LENGTH.className, wording.classes.nameMissing),
  subject: defineOptionalText(MAX_LENGTH.subject),
  year: defineOptionalText(MAX_LENGTH.year),
})

export const studentFormSchema = z.object({
  firstName: defineRequiredText(MAX_LENGTH.personName, wording.students.firstNameMissing),
  lastName: defineRequiredText(MAX_LENGTH.personName, wording.students.lastNameMissing),
  privateNote: defineOptionalText(MAX_LENGTH.privateNote),
  language: defineUnsettable(z.enum(LANGUAGES)),
})

export const assignmentFormSchema = z.object({
  title: defineRequiredText(MAX_LENGTH.assignmentTitle, wording.assignments.titleMissing),
  dueDate: defineUnsettable(calendarDateSchema),
  description: defineOptionalText(MAX_LENGTH.assignmentDescription),
})

export const reportFormSchema = z
  .object({
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
    characterLimit: z
      .string()
      .trim()
      .regex(/^[1-9]\d{0,4}$/, wording.reports.limitInvalid)
      .transform(Number),
  })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: wording.reports.rangeInvalid,
  })
