import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { Student } from '../../domain/student'
import { parseCalendarDate } from '../dates'

/** The default end date is today, so it drifts while the teacher works on one set of reports. */
const MAX_END_DATE_DRIFT_DAYS = 31

/** The teacher's edit, unless it was written for another reporting period than `toDate` ends. */
export function findReportEdit({ reportEdit }: Student, toDate: string): Student['reportEdit'] {
  if (!reportEdit) return undefined
  const driftDays = differenceInCalendarDays(
    parseCalendarDate(toDate),
    parseCalendarDate(reportEdit.toDate),
  )
  return Math.abs(driftDays) <= MAX_END_DATE_DRIFT_DAYS ? reportEdit : undefined
}
