import { clamp, range } from 'es-toolkit'

/** The sample rate of the acoustic model, in hertz. */
export const SAMPLE_RATE = 16_000
export const FRAMES_PER_SECOND = 10

const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SECOND
const MAX_INT16 = 32_767

/**
 * 100 ms of mono 16-bit PCM. The length is fixed because the PocketSphinx worker never shrinks its
 * input buffer: a shorter frame would be followed by samples of the previous one.
 */
export type Frame = Int16Array

/** Converts `samples` in the range -1 to 1 to frames. An incomplete last frame is dropped. */
export function splitFrames(samples: Float32Array): Frame[] {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME)
  return range(frameCount).map((index) => {
    const start = index * SAMPLES_PER_FRAME
    return new Int16Array(samples.subarray(start, start + SAMPLES_PER_FRAME).map(scaleToInt16))
  })
}

function scaleToInt16(sample: number): number {
  return clamp(sample, -1, 1) * MAX_INT16
}
