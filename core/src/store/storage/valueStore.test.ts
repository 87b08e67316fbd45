import { describe, expect, it, vi } from 'vitest'
import { createFakeRuntime } from '../../../../test/fakes/runtime'
import { createFakeStorage } from '../../../../test/fakes/storage'
import { MAX_VALUE_LENGTH } from './chunks'
import { openValueStore } from './valueStore'

async function writeValue(storage, value, seed = 'writer') {
  const { writeValues } = await openValueStore(storage, createFakeRuntime(seed))
  await writeValues(new Map([['key', value]]))
}

const readValue = async (storage) =>
  (await openValueStore(storage, createFakeRuntime())).values.get('key')

describe.each([1, 1024, MAX_VALUE_LENGTH, MAX_VALUE_LENGTH + 1])(
  'a value of length %i',
  (length) => {
    const value = 'x'.repeat(length)

    it('round-trips', async () => {
      const storage = createFakeStorage()
      await writeValue(storage, value)
      expect(await readValue(storage)).toBe(value)
    })

    it('is stored only in entries of over 1,024 characters', async () => {
      const storage = createFakeStorage()
      await writeValue(storage, value)
      const lengths = [...storage.entries.values()].map((entry) => entry.length)
      expect(Math.min(...lengths)).toBeGreaterThan(1024)
    })
  },
)

it.each([
  ['an emoji', '😀'],
  ['whitespace', '  '],
])('preserves %s across a chunk boundary', async (_, text) => {
  const storage = createFakeStorage()
  const value = `${'x'.repeat(MAX_VALUE_LENGTH - 1)}${text}end`
  await writeValue(storage, value)
  expect(await readValue(storage)).toBe(value)
})

it('removes the chunks of a replaced value', async () => {
  const storage = createFakeStorage()
  await writeValue(storage, 'x'.repeat(2 * MAX_VALUE_LENGTH))
  await writeValue(storage, 'short', 'second')
  expect([...storage.entries.keys()]).toEqual(['saywell/key'])
})

it('frees the chunks of a value that did not fit', async () => {
  const storage = createFakeStorage()
  const { multiSet } = storage
  storage.multiSet = vi.fn().mockImplementationOnce(multiSet).mockRejectedValue(new Error('Full'))
  await expect(writeValue(storage, 'x'.repeat(2 * MAX_VALUE_LENGTH))).rejects.toThrow('Full')
  expect(storage.entries.size).toBe(0)
})
