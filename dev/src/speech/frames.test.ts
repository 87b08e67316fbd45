import { describe, expect, it } from 'vitest'
import { splitFrames } from './frames'

describe('splitFrames', () => {
  it('keeps samples in order across frames', () => {
    const frames = splitFrames(new Float32Array(3200).fill(1, 1600))

    expect(frames).toEqual([new Int16Array(1600), new Int16Array(1600).fill(32_767)])
  })

  it('drops an incomplete last frame', () => {
    expect(splitFrames(new Float32Array(3199))).toHaveLength(1)
  })

  it('scales samples to 16 bits', () => {
    const frames = splitFrames(new Float32Array(1600).fill(-0.5))

    expect(frames).toEqual([new Int16Array(1600).fill(-16_383)])
  })

  it('clips samples above full scale instead of overflowing', () => {
    const frames = splitFrames(new Float32Array(1600).fill(1.2))

    expect(frames).toEqual([new Int16Array(1600).fill(32_767)])
  })
})
