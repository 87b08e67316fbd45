import { afterEach, describe, expect, it, vi } from 'vitest'
import { browserRefiner } from './browserRefiner'

const REQUEST = { transcript: 'Reading is strong.', tone: 'formal', firstName: 'Ada' }
const SECTIONS = { strengths: 'Ada reads well.', growthAreas: '', nextSteps: '', closing: '' }

function stubLanguageModel(availability) {
  const session = { prompt: vi.fn().mockResolvedValue(JSON.stringify(SECTIONS)), destroy: vi.fn() }
  const create = vi.fn().mockResolvedValue(session)
  vi.stubGlobal('LanguageModel', { availability: async () => availability, create })
  return { create, session }
}

afterEach(() => vi.unstubAllGlobals())

describe('browserRefiner', () => {
  it('is unavailable in a browser without the Prompt API', async () => {
    expect(await browserRefiner.isAvailable()).toBe(false)
  })

  it.each([
    ['available', true],
    ['downloadable', false],
    ['downloading', false],
    ['unavailable', false],
  ])('maps the availability "%s" to %s', async (availability, expected) => {
    stubLanguageModel(availability)

    expect(await browserRefiner.isAvailable()).toBe(expected)
  })

  it('rejects without creating a session if the model needs a download', async () => {
    const { create } = stubLanguageModel('downloadable')

    await expect(browserRefiner.refine(REQUEST)).rejects.toThrow('not available')
    expect(create).not.toHaveBeenCalled()
  })

  it('prompts with the transcript and the first name', async () => {
    const { session } = stubLanguageModel('available')

    await browserRefiner.refine(REQUEST)

    const [input] = session.prompt.mock.lastCall
    expect(JSON.parse(input)).toEqual({ firstName: 'Ada', transcript: 'Reading is strong.' })
  })

  it('puts the tone in the system prompt', async () => {
    const { create } = stubLanguageModel('available')

    await browserRefiner.refine(REQUEST)

    const [{ initialPrompts }] = create.mock.lastCall
    expect(initialPrompts).toEqual([{ role: 'system', content: expect.stringContaining('formal') }])
  })

  it('returns the parsed response', async () => {
    stubLanguageModel('available')

    expect(await browserRefiner.refine(REQUEST)).toEqual(SECTIONS)
  })

  it('destroys the session if the prompt fails', async () => {
    const { session } = stubLanguageModel('available')
    session.prompt.mockRejectedValue(new Error('Quota exceeded'))

    await expect(browserRefiner.refine(REQUEST)).rejects.toThrow('Quota exceeded')
    expect(session.destroy).toHaveBeenCalledOnce()
  })
})
