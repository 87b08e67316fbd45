import { compact, partition, sumBy, uniqBy, zip } from 'es-toolkit'
import type { Note } from '../../domain/note'
import type { FeedbackSectionKey } from '../../domain/sections'
import type { Student } from '../../domain/student'
import { findCurrentStepNote, listMetStepNotes } from '../followUp'
import { formatFullName } from '../names'
import { countRecurringThemes, includesTheme } from '../themes'
import { extractSentences, extractTerms, isRepeat, type Sentence } from './reportSentences'

type SentencePart = 'strength' | 'metStep' | 'growthArea' | 'nextStep'

export type ReportItem = (Sentence & { part: SentencePart }) | { part: 'theme'; text: string }

type ReadSection = (note: Note, section: FeedbackSectionKey) => Sentence[]

/**
 * Everything that a draft may say, most important first. The parts take turns, and strengths take
 * the first and last turn of each round. `notes` are final and newest first.
 */
export function listReportItems(notes: readonly Note[], student: Student): ReportItem[] {
  const nameTerms = extractTerms(formatFullName(student))
  const readSection: ReadSection = (note, section) =>
    extractSentences(note.content.sections[section], nameTerms)

  const strengths = excludeGeneralPraise(
    rankByRecurrence(notes.map((note) => readSection(note, 'strengths'))),
  )
  const [leadingStrengths, trailingStrengths] = partition(
    createItems('strength', strengths),
    (_, index) => index % 2 === 0,
  )
  const currentStepNote = findCurrentStepNote(notes)
  const nextSteps = currentStepNote ? readSection(currentStepNote, 'nextSteps') : []
  // A step that was met and then set again is current.
  const metSteps = excludeRepeats(
    listMetStepNotes(notes).flatMap((note) => readSection(note, 'nextSteps')),
    nextSteps,
  )
  const themes = countRecurringThemes(notes).map(({ theme }) => theme)
  const growthAreas = compact(themes.map((theme) => findGrowthArea(notes, theme, readSection)))

  const itemsByRank = zip(
    leadingStrengths,
    createItems('nextStep', nextSteps),
    createItems('metStep', metSteps),
    themes.map((text): ReportItem => ({ part: 'theme', text })),
    createItems('growthArea', growthAreas),
    trailingStrengths,
  )
  return compact(itemsByRank.flat())
}

function createItems(part: SentencePart, sentences: readonly Sentence[]): ReportItem[] {
  return uniqBy(sentences, ({ text }) => text).map((sentence) => ({ ...sentence, part }))
}

/** Keeps a sentence such as "Well done." only if there is nothing more specific. */
function excludeGeneralPraise(sentences: Sentence[]): Sentence[] {
  const specificSentences = sentences.filter(({ terms }) => terms.size > 0)
  return specificSentences.length > 0 ? specificSentences : sentences
}

function excludeRepeats(sentences: Sentence[], others: Sentence[]): Sentence[] {
  return sentences.filter((sentence) => !others.some((other) => isRepeat(sentence, other)))
}

/** Orders sentences by the mean number of notes that hold each of their terms. Ties keep order. */
function rankByRecurrence(sentencesByNote: Sentence[][]): Sentence[] {
  const noteCounts = new Map<string, number>()
  for (const sentences of sentencesByNote) {
    for (const term of new Set(sentences.flatMap(({ terms }) => [...terms]))) {
      noteCounts.set(term, (noteCounts.get(term) ?? 0) + 1)
    }
  }
  return sentencesByNote
    .flat()
    .map((sentence) => {
      const total = sumBy([...sentence.terms], (term) => noteCounts.get(term) ?? 0)
      return { sentence, score: total / Math.max(sentence.terms.size, 1) }
    })
    .sort((left, right) => right.score - left.score)
    .map(({ sentence }) => sentence)
}

/** What the newest note tagged `theme` says about it, unless that note's step has been met. */
function findGrowthArea(
  notes: readonly Note[],
  theme: string,
  readSection: ReadSection,
): Sentence | undefined {
  const note = notes.find(({ content }) => includesTheme(content.themes, theme))
  if (!note || note.nextStepMetAt !== undefined) return undefined

  const sentences = readSection(note, 'growthAreas')
  const themeTerms = extractTerms(theme)
  const mention = sentences.find(({ terms }) => themeTerms.some((term) => terms.has(term)))
  return mention ?? (note.content.themes.length === 1 ? sentences[0] : undefined)
}
