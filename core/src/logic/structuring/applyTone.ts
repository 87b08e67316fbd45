import type { Tone } from '../../domain/tone'

const REPLACEMENTS: Record<Tone, [RegExp, string]> = {
  encouraging: [/\bsloppy\b/g, 'untidy'],
  formal: [/\b(is|are|does|did|do)n['’]t\b/g, '$1 not'],
  parentFriendly: [/\bphonics\b/g, 'letter sounds'],
  concise: [/\bbasically /g, ''],
}

export function applyTone(sentence: string, tone: Tone): string {
  return sentence.replace(...REPLACEMENTS[tone])
}
