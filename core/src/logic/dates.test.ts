import { beforeEach, describe, expect, it } from 'vitest'
import { setTimeZone } from '../../../test/support/timeZone'
import {
  formatCalendarDate,
  formatDuration,
  formatRelativeDay,
  formatShortDate,
  parseCalendarDate,
  toCalendarDate,
} from './dates'

const DUE_DATE = '2027-09-05'
const EXPECTED_TEXT = new Date(2027, 8, 5, 12).toLocaleDateString(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
})

// Santiago has no midnight on DUE_DATE, because daylight-saving time starts then.
describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'after the device moves to %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone))

    it('round-trips a due date through the date picker’s value', () => {
      expect(toCalendarDate(parseCalendarDate(DUE_DATE))).toBe(DUE_DATE)
    })

    it('shows the same due date', () => {
      expect(formatCalendarDate(DUE_DATE)).toBe(EXPECTED_TEXT)
    })

    it.each([1, 23])('shows the local day of a time at hour %i', (hour) => {
      expect(formatShortDate(new Date(2027, 8, 5, hour))).toBe(EXPECTED_TEXT)
    })
  },
)

it.each([
  [new Date(2027, 8, 5, 23, 59), 'Today'],
  [new Date(2027, 8, 6, 0, 1), 'Yesterday'],
  [new Date(2027, 9, 5), '30 days ago'],
  [new Date(2027, 9, 6), EXPECTED_TEXT],
  [new Date(2027, 8, 4), EXPECTED_TEXT],
])('at %o, describes the evening of 5 September as "%s"', (now, expected) => {
  expect(formatRelativeDay(new Date(2027, 8, 5, 23).getTime(), now.getTime())).toBe(expected)
})

it.each([
  [999, '0:00'],
  [65_000, '1:05'],
  [300_000, '5:00'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})
