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
