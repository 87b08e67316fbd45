import { openNotebook } from '@saywell/core/store/storage/openNotebook'
import type { Services } from '@saywell/mobile/src/app/services'
import { startSubscription } from '../localBilling'
import { generateNotebook } from './generateNotebook'

const REQUEST_KEY = 'sample-requested'
const SAMPLE_SIZE = { classCount: 3, classSize: 22, noteCount: 240, dayCount: 100 }

/** The sample is written after a reload, because a running app would overwrite parts of it. */
export function requestSample(): void {
  if (!confirm('Replace the notebook in this browser with a sample?')) return
  sessionStorage.setItem(REQUEST_KEY, 'true')
  location.reload()
}

export function isSampleRequested(): boolean {
  return sessionStorage.getItem(REQUEST_KEY) !== null
}

export async function writeSampleAndReload({ storage, runtime }: Services): Promise<void> {
  sessionStorage.removeItem(REQUEST_KEY)
  const { saveNotebook } = await openNotebook(storage, runtime)
  await saveNotebook(generateNotebook(SAMPLE_SIZE, runtime))
  await startSubscription()
  location.reload()
}
