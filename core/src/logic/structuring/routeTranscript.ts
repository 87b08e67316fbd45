import { mapSections, type SectionKey } from '../../domain/sections'
import { splitSentences } from './splitSentences'

export function routeTranscript(transcript: string): Record<SectionKey, string[]> {
  const sentences = splitSentences(transcript)
  return mapSections((key) => sentences.filter((sentence) => classifySentence(sentence) === key))
}

function classifySentence(sentence: string): SectionKey {
  if (/\b(try|next time)\b/i.test(sentence)) return 'nextSteps'
  return /\b(needs|missing|struggles?)\b/i.test(sentence) ? 'growthAreas' : 'strengths'
}
