import { SECTION_ICON_PATHS } from '@saywell/core/data/sectionIconPaths'
import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { VIEWER_WORDING } from '@saywell/core/data/viewerWording'
import type { Language } from '@saywell/core/domain/language'
import { SECTION_KEYS } from '@saywell/core/domain/sections'
import type { ProfilePayload, SharedNote, SharedStep } from '@saywell/core/domain/sharedPayload'
import { type Child, createElement, createIcon } from './dom'
import type { Feedback } from './loadFeedback'

const CHECK_ICON_PATHS = ['M20 6 9 17l-5-5']
const VISIBLE_MET_STEP_COUNT = 3

/** Uses the reader's regional variant of `language`, if the browser lists one. */
function formatDate(isoDateTime: string, language: Language): string {
  const locale = navigator.languages.find((tag) => tag.startsWith(`${language}-`)) ?? language
  return new Date(isoDateTime).toLocaleDateString(locale, { dateStyle: 'long' })
}

/** A date-time without an offset is parsed as local time, so every reader sees the same day. */
function formatCalendarDate(date: string, language: Language): string {
  return formatDate(`${date}T12:00`, language)
}

function renderNote({ date, assignmentTitle, sections }: SharedNote, language: Language) {
  const formattedDate = formatCalendarDate(date, language)
  const sectionElements = SECTION_KEYS.flatMap((key) => [
    createElement('h4', [createIcon(SECTION_ICON_PATHS[key]), SECTION_LABELS[language][key]], key),
    createElement('p', [sections[key]]),
  ])
  return createElement(
    'article',
    [
      createElement('h3', [assignmentTitle ?? formattedDate]),
      assignmentTitle && createElement('small', [formattedDate]),
      ...sectionElements,
    ],
    'card',
  )
}

function renderStep({ text, date }: SharedStep, iconPaths: readonly string[], language: Language) {
  const dateElement = createElement('small', [formatCalendarDate(date, language)])
  return [createIcon(iconPaths), createElement('div', [createElement('p', [text]), dateElement])]
}

/** Collapses the earlier steps, so that a long list does not push the feedback out of view. */
function renderMetSteps(steps: SharedStep[], language: Language) {
  const items = steps.map((step) =>
    createElement('li', renderStep(step, CHECK_ICON_PATHS, language), 'step'),
  )
  const earlierItems = items.slice(VISIBLE_MET_STEP_COUNT)
  const summary = `${VIEWER_WORDING[language].earlierSteps} (${earlierItems.length})`
  return createElement(
    'div',
    [
      createElement('ul', items.slice(0, VISIBLE_MET_STEP_COUNT)),
      earlierItems.length > 0 &&
        createElement('details', [
          createElement('summary', [summary]),
          createElement('ul', earlierItems),
        ]),
    ],
    'card',
  )
}

function renderGroup(title: string, ...children: Child[]) {
  return createElement('section', [createElement('h2', [title]), ...children])
}

function renderProfile(profile: ProfilePayload): Child[] {
  const { language, currentStep, metSteps, notes, omittedNoteCount } = profile
  const wording = VIEWER_WORDING[language]
  const currentStepCard =
    currentStep &&
    createElement(
      'div',
      renderStep(currentStep, SECTION_ICON_PATHS.nextSteps, language),
      'card step current',
    )
  const themes = profile.themes.map(({ theme, count }) =>
    createElement('li', [`${theme} (${count})`]),
  )
  const omittedNotice = wording.omittedNotes.replace('{count}', String(omittedNoteCount))

  return [
    currentStepCard && renderGroup(wording.currentStep, currentStepCard),
    metSteps.length > 0 && renderGroup(wording.metSteps, renderMetSteps(metSteps, language)),
    themes.length > 0 && renderGroup(wording.themes, createElement('ul', themes, 'themes')),
    renderGroup(
      wording.feedback,
      ...notes.map((note) => renderNote(note, language)),
      notes.length === 0 && createElement('p', [wording.noNotes], 'card'),
      omittedNoteCount > 0 && createElement('p', [omittedNotice], 'card'),
    ),
  ]
}

export function renderFeedback({ payload, updatedAt }: Feedback): HTMLElement[] {
  const { language, studentName, className, teacherName } = payload
  const wording = VIEWER_WORDING[language]
  return [
    createElement('header', [
      payload.kind === 'profile' && createElement('p', [wording.profile], 'label'),
      createElement('h1', [studentName]),
      createElement('p', [className, teacherName && ` · ${teacherName}`]),
    ]),
    createElement(
      'main',
      payload.kind === 'profile'
        ? renderProfile(payload)
        : [renderGroup(wording.feedback, renderNote(payload.note, language))],
    ),
    createElement('footer', [
      createElement('small', [
        wording.updated.replace('{date}', formatDate(updatedAt, language)),
        ' · Saywell',
      ]),
      createElement('small', [wording.privacy], 'screen-only'),
    ]),
  ]
}
