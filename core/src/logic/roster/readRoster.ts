import { detectLayout } from './detectLayout'
import { extractStudents } from './extractStudents'
import { parseRosterTable } from './parseRosterTable'
import type { RosterResult } from './types'

/** Reads a roster file with its detected layout and no filter. */
export function readRoster(bytes: Uint8Array): RosterResult {
  const parsed = parseRosterTable(bytes)
  return 'problem' in parsed ? parsed : extractStudents(parsed.table, detectLayout(parsed.table))
}
