import { openNotebook } from '@saywell/core/store/storage/openNotebook'
import type { Services } from '@saywell/mobile/src/app/services'
import { createElement } from './browser/createElement'
import {
  expireSubscription,
  setStoreOutcome,
  startSubscription,
  STORE_OUTCOMES,
} from './localBilling'
import { generateNotebook } from './sample/generateNotebook'

const SAMPLE_SIZE = { classCount: 3, classSize: 22, noteCount: 240, dayCount: 100 }

/** Adds the "Dev" control to the page, outside the app's React tree. */
export function mountDevPanel({ storage, runtime }: Services): void {
  async function loadSample() {
    const { notebook, saveNotebook } = await openNotebook(storage, runtime)
    if (notebook.classes.length > 0 && !confirm('Replace the current notebook?')) return
    await saveNotebook(generateNotebook(SAMPLE_SIZE, runtime))
    await startSubscription()
    location.reload()
  }

  async function expirePro() {
    await expireSubscription()
    location.reload()
  }

  const outcomeSelect = createElement(
    'select',
    {},
    ...STORE_OUTCOMES.map((outcome) => new Option(outcome)),
  )
  outcomeSelect.onchange = () => setStoreOutcome(outcomeSelect.value)

  document.body.append(
    createElement(
      'details',
      { id: 'dev-panel' },
      createElement('summary', {}, 'Dev'),
      createElement('button', { onclick: loadSample }, 'Load sample notebook'),
      createElement('label', {}, 'Purchases ', outcomeSelect),
      createElement('button', { onclick: expirePro }, 'Expire Pro'),
    ),
  )
}
