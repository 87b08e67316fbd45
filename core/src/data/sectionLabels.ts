import type { Language } from '../domain/language'
import type { SectionKey } from '../domain/sections'

export const SECTION_LABELS: Record<Language, Record<SectionKey, string>> = {
  en: {
    strengths: 'Strengths',
    growthAreas: 'Growth areas',
    nextSteps: 'Next steps',
    closing: 'Closing message',
  },
  es: {
    strengths: 'Puntos fuertes',
    growthAreas: 'Áreas de mejora',
    nextSteps: 'Próximos pasos',
    closing: 'Mensaje final',
  },
  fr: {
    strengths: 'Points forts',
    growthAreas: 'Axes de progrès',
    nextSteps: 'Prochaines étapes',
    closing: 'Mot de la fin',
  },
  de: {
    strengths: 'Stärken',
    growthAreas: 'Entwicklungsfelder',
    nextSteps: 'Nächste Schritte',
    closing: 'Schlusswort',
  },
  zh: { strengths: '优点', growthAreas: '有待提高之处', nextSteps: '下一步', closing: '寄语' },
  ja: {
    strengths: 'よかった点',
    growthAreas: '伸ばしたい点',
    nextSteps: '次のステップ',
    closing: '結びのことば',
  },
}
