import { createElement } from './browser/createElement'
import { expireSubscription, setStoreOutcome, STORE_OUTCOMES } from './localBilling'
import { requestSample } from './sample/sampleRequest'

/** Adds the "Dev" control to the page, outside the app's React tree. */
export function mountDevPanel(): void {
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
      createElement('button', { onclick: requestSample }, 'Load sample notebook'),
      createElement('label', {}, 'Purchases ', outcomeSelect),
      createElement('button', { onclick: expirePro }, 'Expire Pro'),
    ),
  )
}
