import type { ViewerWording } from '@saywell/core/data/viewerWording'
import { type Child, createElement, createIcon } from './dom'
import type { LoadFailure } from './loadFeedback'

const ALERT_ICON_PATHS = ['M12 2a10 10 0 0 0 0 20 10 10 0 0 0 0-20M12 8v4M12 16h.01']

function renderNotice(children: Child[]): HTMLElement[] {
  return [
    createElement('header', [createElement('strong', ['Saywell'])]),
    createElement('main', [createElement('div', children, 'card notice')]),
  ]
}

export function renderLoading(wording: ViewerWording): HTMLElement[] {
  return renderNotice([createElement('h1', [wording.loading])])
}

export function renderFailure(
  wording: ViewerWording,
  failure: LoadFailure,
  onRetry: () => void,
): HTMLElement[] {
  const [title, hint] = wording[failure]
  const isRetryable = failure === 'offline' || failure === 'failed'
  const retryButton = createElement('button', [wording.retry])
  retryButton.onclick = onRetry
  return renderNotice([
    createIcon(ALERT_ICON_PATHS),
    createElement('h1', [title]),
    createElement('p', [hint]),
    isRetryable && retryButton,
  ])
}
