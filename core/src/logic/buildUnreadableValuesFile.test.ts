import { expect, it } from 'vitest'
import { buildNotebook } from '../../../test/fakes/records'
import { buildUnreadableValuesFile } from './buildUnreadableValuesFile'

it('exports each key and value verbatim', () => {
  const entry = { key: 'notes/1', value: '{"truncated \ud83d' }
  const unreadableValues = [{ id: 'value-1', ...entry, isAcknowledged: false }]
  const { bytes } = buildUnreadableValuesFile(buildNotebook({ unreadableValues }))
  expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual([entry])
})
