import { describe, expect, it } from 'vitest'
import { FRAMES_PER_SECOND } from './frames'
import { splitUtterances } from './splitUtterances'

const createFrames = (seconds, level) =>
  Array.from({ length: Math.round(seconds * FRAMES_PER_SECOND) }, () =>
    Int16Array.of(level, -level),
  )
const createSpeech = (seconds) => createFrames(seconds, 5000)
const createNoise = (seconds) => createFrames(seconds, 500)
const createSilence = (seconds) => createFrames(seconds, 0)

const getUtteranceDurations = (...segments) =>
  splitUtterances(segments.flat()).map((utterance) => utterance.length / FRAMES_PER_SECOND)

describe('splitUtterances', () => {
  it.each([
    ['an empty recording', []],
    ['silence', createSilence(5)],
    ['constant noise', createNoise(5)],
  ])('finds no utterance in %s', (_description, frames) => {
    expect(splitUtterances(frames)).toEqual([])
  })

  it('trims surrounding silence to 0.2 s', () => {
    const utterances = splitUtterances([createSilence(3), createSpeech(1), createSilence(3)].flat())

    expect(utterances).toEqual([[createSilence(0.2), createSpeech(1), createSilence(0.2)].flat()])
  })

  it('keeps speech that starts in the first frame', () => {
    expect(getUtteranceDurations(createSpeech(1), createSilence(1))).toEqual([1.2])
  })

  it('splits at a pause of 0.4 s', () => {
    const durations = getUtteranceDurations(createSpeech(1), createSilence(0.4), createSpeech(2))

    expect(durations).toEqual([1.2, 2.2])
  })

  it('does not split at a pause of 0.3 s', () => {
    const durations = getUtteranceDurations(createSpeech(1), createSilence(0.3), createSpeech(2))

    expect(durations).toEqual([3.3])
  })

  it('detects a pause over background noise', () => {
    const durations = getUtteranceDurations(createSpeech(1), createNoise(1), createSpeech(2))

    expect(durations).toEqual([1.2, 2.2])
  })

  it('splits an utterance of over 10 s at its quietest frame', () => {
    const speech = [createSpeech(5), createFrames(0.1, 1000), createSpeech(8)].flat()

    expect(getUtteranceDurations(speech, createSilence(3))).toEqual([5, 8.3])
  })

  it('limits every utterance to 10 s in 5 minutes without a pause', () => {
    const durations = getUtteranceDurations(createSpeech(300), createSilence(30))

    expect(durations.length).toBeGreaterThan(30)
    expect(Math.max(...durations)).toBeLessThanOrEqual(10)
  })
})
