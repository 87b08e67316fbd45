interface Identified {
  id: string
}

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return id === undefined ? undefined : records.find((record) => record.id === id)
}

export function getById<Item extends Identified>(records: readonly Item[], id: string): Item {
  const record = findById(records, id)
  if (!record) throw new Error(`No record with id ${id}`)
  return record
}

/** Returns `records` itself if no record has `id`. */
export function updateById<Item extends Identified>(
  records: readonly Item[],
  id: string,
  updateRecord: (record: Item) => Item,
): readonly Item[] {
  const index = records.findIndex((record) => record.id === id)
  const record = records[index]
  if (!record) return records
  const updated = records.slice()
  updated[index] = updateRecord(record)
  return updated
}

export function removeById<Item extends Identified>(records: readonly Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id)
}

/** Drops the identical records at the start and end of both lists, leaving what may differ. */
export function trimSharedRecords<Item>(
  left: readonly Item[],
  right: readonly Item[],
): [Item[], Item[]] {
  const maxCount = Math.min(left.length, right.length)
  let prefixCount = 0
  while (prefixCount < maxCount && left[prefixCount] === right[prefixCount]) prefixCount++
  let suffixCount = 0
  while (
    prefixCount + suffixCount < maxCount &&
    left.at(-1 - suffixCount) === right.at(-1 - suffixCount)
  ) {
    suffixCount++
  }
  return [
    left.slice(prefixCount, left.length - suffixCount),
    right.slice(prefixCount, right.length - suffixCount),
  ]
}
