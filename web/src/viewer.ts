import { VIEWER_WORDING } from '@saywell/core/data/viewerWording'
import { type Language, LANGUAGES } from '@saywell/core/domain/language'
import { loadFeedback } from './loadFeedback'
import { renderFeedback } from './renderFeedback'
import { renderFailure, renderLoading } from './renderNotice'

/** Used until a payload supplies its own language. */
function getBrowserLanguage(): Language {
  const [language = 'en'] = navigator.languages.flatMap((tag) =>
    LANGUAGES.filter((candidate) => candidate === tag.split('-')[0]),
  )
  return language
}

/** Focuses the heading, so that a screen reader announces the new content. */
function showPage(language: Language, elements: HTMLElement[]): void {
  document.documentElement.lang = language
  document.body.replaceChildren(...elements)
  const heading = document.querySelector('h1')
  heading?.setAttribute('tabindex', '-1')
  heading?.focus()
}

async function openLink(): Promise<void> {
  const fragment = location.hash
  const language = getBrowserLanguage()
  const wording = VIEWER_WORDING[language]
  showPage(language, renderLoading(wording))

  const result = await loadFeedback(fragment)
  // Another link was opened during the request.
  if (location.hash !== fragment) return

  if (typeof result === 'string') {
    showPage(
      language,
      renderFailure(wording, result, () => void openLink()),
    )
  } else {
    showPage(result.payload.language, renderFeedback(result))
  }
}

// Links differ only in their fragment, so a second link in the same tab does not reload the page.
addEventListener('hashchange', () => void openLink())
void openLink()
