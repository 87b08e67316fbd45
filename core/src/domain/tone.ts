export const TONES = ['encouraging', 'formal', 'parentFriendly', 'concise'] as const
export type Tone = (typeof TONES)[number]
