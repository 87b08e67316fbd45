import { expect, it } from 'vitest'
import { buildNote, buildNotebook } from '../../../../test/fakes/records'
import { DAY_MS, NOW } from '../../../../test/fakes/runtime'
import { isBackupDue } from './backupStatus'

const subtractDays = (dayCount) => NOW - dayCount * DAY_MS

it.each([
  ['no notes', [], undefined, false],
  ['a recent note and no backup', [27], undefined, false],
  ['a month-old note and no backup', [32, 1], undefined, true],
  ['a month-old note that is backed up', [60], subtractDays(50), false],
  ['only a recent note since an old backup', [60, 1], subtractDays(50), false],
  ['a month-old note since the backup', [40], subtractDays(50), true],
])('evaluates the reminder for %s', (_, noteAges, lastBackupAt, expected) => {
  const notes = noteAges.map((dayCount) => buildNote({ updatedAt: subtractDays(dayCount) }))
  expect(isBackupDue(buildNotebook({ notes, settings: { lastBackupAt } }), NOW)).toBe(expected)
})
