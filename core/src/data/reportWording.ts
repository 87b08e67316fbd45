import type { Language } from '../domain/language'

/** The fixed lead-ins of a report draft. A met step is quoted, so that it is not an instruction. */
export interface ReportWording {
  quote: (text: string) => string
  formatMetSteps: (quotedSteps: string[]) => string
  formatThemes: (themes: string[]) => string
  formatNextStep: (text: string) => string
}

export const REPORT_WORDING: Record<Language, ReportWording> = {
  en: {
    quote: (text) => `“${text}”`,
    formatMetSteps: (steps) =>
      `${steps.length === 1 ? 'Goal' : 'Goals'} achieved: ${steps.join(' ')}`,
    formatThemes: (themes) => `Recurring focus: ${themes.join(', ')}.`,
    formatNextStep: (text) => `Current goal: ${text}`,
  },
  es: {
    quote: (text) => `«${text}»`,
    formatMetSteps: (steps) =>
      `${steps.length === 1 ? 'Objetivo logrado' : 'Objetivos logrados'}: ${steps.join(' ')}`,
    formatThemes: (themes) => `Trabajo recurrente: ${themes.join(', ')}.`,
    formatNextStep: (text) => `Objetivo actual: ${text}`,
  },
  fr: {
    quote: (text) => `«\u00a0${text}\u00a0»`,
    formatMetSteps: (steps) =>
      `${steps.length === 1 ? 'Objectif atteint' : 'Objectifs atteints'}\u00a0: ${steps.join(' ')}`,
    formatThemes: (themes) => `Travail récurrent\u00a0: ${themes.join(', ')}.`,
    formatNextStep: (text) => `Objectif actuel\u00a0: ${text}`,
  },
  de: {
    quote: (text) => `„${text}“`,
    formatMetSteps: (steps) =>
      `${steps.length === 1 ? 'Erreichtes Ziel' : 'Erreichte Ziele'}: ${steps.join(' ')}`,
    formatThemes: (themes) => `Wiederholt im Fokus: ${themes.join(', ')}.`,
    formatNextStep: (text) => `Aktuelles Ziel: ${text}`,
  },
  zh: {
    quote: (text) => `“${text}”`,
    formatMetSteps: (steps) => `已达成的目标：${steps.join('')}`,
    formatThemes: (themes) => `多次关注的方面：${themes.join('、')}。`,
    formatNextStep: (text) => `当前目标：${text}`,
  },
  ja: {
    quote: (text) => `「${text}」`,
    formatMetSteps: (steps) => `達成した目標：${steps.join('')}`,
    formatThemes: (themes) => `繰り返し取り上げたテーマ：${themes.join('、')}。`,
    formatNextStep: (text) => `現在の目標：${text}`,
  },
}
