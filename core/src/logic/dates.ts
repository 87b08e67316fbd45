import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { wording } from '../data/wording'

const MAX_RELATIVE_DAYS = 30

/** Formats calendar days. A formatter keeps its initial time zone when the device's zone changes. */
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
})

/** Local midnight of a `YYYY-MM-DD` day. `new Date(value)` would parse it as UTC. */
export function parseCalendarDate(value: string): Date {
  return parseISO(value)
}

/** The local day of `time` as `YYYY-MM-DD`. */
export function toCalendarDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' })
}

/** A `YYYY-MM-DD` day in the device's locale. */
export function formatCalendarDate(value: string): string {
  return dateFormat.format(new Date(`${value}T00:00:00Z`))
}

/** The local day of `time` in the device's locale. */
export function formatShortDate(time: Date | number): string {
  return formatCalendarDate(toCalendarDate(time))
}

export function formatRelativeDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time)
  const isRecent = dayCount >= 0 && dayCount <= MAX_RELATIVE_DAYS
  return isRecent ? wording.common.formatDaysAgo(dayCount) : formatShortDate(time)
}

/** `m:ss`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000)
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}

export function formatDueDate(dueDate: string | undefined): string | undefined {
  return dueDate && wording.assignments.formatDue(formatCalendarDate(dueDate))
}
