/** The sections that describe the student's work. `closing` is a message, not an observation. */
export const FEEDBACK_SECTION_KEYS = ['strengths', 'growthAreas', 'nextSteps'] as const
export const SECTION_KEYS = [...FEEDBACK_SECTION_KEYS, 'closing'] as const

export type FeedbackSectionKey = (typeof FEEDBACK_SECTION_KEYS)[number]
export type SectionKey = (typeof SECTION_KEYS)[number]

/**
 * Section text as the teacher approved it. Placeholders are never stored: a blank section is
 * rendered with its tone's placeholder, so a placeholder cannot be mistaken for feedback.
 */
export type Sections = Record<SectionKey, string>

export function mapSections<Value>(
  getValue: (key: SectionKey) => Value,
): Record<SectionKey, Value> {
  return {
    strengths: getValue('strengths'),
    growthAreas: getValue('growthAreas'),
    nextSteps: getValue('nextSteps'),
    closing: getValue('closing'),
  }
}

export function hasFeedback(sections: Sections): boolean {
  return FEEDBACK_SECTION_KEYS.some((key) => sections[key].trim() !== '')
}
