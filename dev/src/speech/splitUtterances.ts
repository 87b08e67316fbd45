import { FRAMES_PER_SECOND, type Frame } from './frames'

const MIN_PAUSE_FRAMES = 0.4 * FRAMES_PER_SECOND
/** Keeps quiet consonants at the start and end of an utterance. */
const PADDING_FRAMES = 0.2 * FRAMES_PER_SECOND
/** The decoder's heap is fixed, and its memory use grows with the length of an utterance. */
const MAX_UTTERANCE_FRAMES = 10 * FRAMES_PER_SECOND

/** About -50 dBFS. */
const MIN_SPEECH_RMS = 100
const MIN_SIGNAL_TO_NOISE_RATIO = 2
const NOISE_FLOOR_QUANTILE = 0.05

/** Frame indices. `end` is exclusive. */
interface Span {
  start: number
  end: number
}

/** Splits `frames` at pauses, and drops the silence between utterances. */
export function splitUtterances(frames: Frame[]): Frame[][] {
  return findSpeechSpans(frames.map(computeRms))
    .map(({ start, end }) =>
      frames.slice(Math.max(0, start - PADDING_FRAMES), end + PADDING_FRAMES),
    )
    .flatMap(splitLongUtterance)
}

function findSpeechSpans(levels: number[]): Span[] {
  const threshold = computeSpeechThreshold(levels)
  const spans: Span[] = []
  for (const [index, level] of levels.entries()) {
    if (level < threshold) continue
    const lastSpan = spans.at(-1)
    if (lastSpan && index - lastSpan.end < MIN_PAUSE_FRAMES) lastSpan.end = index + 1
    else spans.push({ start: index, end: index + 1 })
  }
  return spans
}

function computeSpeechThreshold(levels: number[]): number {
  const sortedLevels = [...levels].sort((left, right) => left - right)
  const noiseFloor = sortedLevels[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)] ?? 0
  return Math.max(MIN_SPEECH_RMS, noiseFloor * MIN_SIGNAL_TO_NOISE_RATIO)
}

/** Splits recursively at the quietest frame of the middle half, which is rarely inside a word. */
function splitLongUtterance(frames: Frame[]): Frame[][] {
  if (frames.length <= MAX_UTTERANCE_FRAMES) return [frames]
  const margin = Math.floor(frames.length / 4)
  const levels = frames.slice(margin, -margin).map(computeRms)
  const splitIndex = margin + levels.indexOf(Math.min(...levels))
  return [frames.slice(0, splitIndex), frames.slice(splitIndex)].flatMap(splitLongUtterance)
}

function computeRms(frame: Frame): number {
  return Math.sqrt(frame.reduce((sum, sample) => sum + sample * sample, 0) / frame.length)
}
