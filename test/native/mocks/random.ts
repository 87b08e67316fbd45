import { randomFillSync, randomUUID } from 'node:crypto'

export default { randomUUID, getRandomValues: (array) => randomFillSync(array) }
