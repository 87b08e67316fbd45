/** Export languages, as BCP 47 tags. */
export const LANGUAGES = ['en', 'es', 'fr', 'de', 'zh', 'ja'] as const
export type Language = (typeof LANGUAGES)[number]
