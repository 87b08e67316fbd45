/// <reference types="dom-chromium-ai" />
import { mapSections, SECTION_KEYS } from '@saywell/core/domain/sections'
import type { Tone } from '@saywell/core/domain/tone'
import type { Refiner } from '@saywell/core/ports/refiner'

const MODEL_OPTIONS: LanguageModelCreateCoreOptions = {
  expectedInputs: [{ type: 'text', languages: ['en'] }],
  expectedOutputs: [{ type: 'text', languages: ['en'] }],
}

const RESPONSE_SCHEMA = {
  type: 'object',
  properties: mapSections(() => ({ type: 'string' })),
  required: SECTION_KEYS,
  additionalProperties: false,
}

const TASK_INSTRUCTIONS = `You organise a teacher's spoken feedback on one student.
The input is JSON with the student's firstName and the transcript.
Reply with JSON: strengths (what went well), growthAreas (what needs work), nextSteps (what to do next) and closing (one short closing sentence).
Use only what the transcript says. Where it says nothing for a section, use an empty string.`

const TONE_INSTRUCTIONS: Record<Tone, string> = {
  encouraging: 'Write to the student in a warm, encouraging tone.',
  formal: 'Write in the third person, in the formal tone of a school report.',
  parentFriendly: "Write to the student's family in friendly words, without jargon.",
  concise: 'Write as briefly as possible.',
}

/** The browser's on-device language model (Prompt API), where it is already installed. */
export const browserRefiner: Refiner = {
  isAvailable: isModelAvailable,

  async refine({ transcript, tone, firstName }) {
    // `LanguageModel.create` starts a download if the model is not installed.
    if (!(await isModelAvailable())) throw new Error('LanguageModel is not available')

    const session = await LanguageModel.create({
      ...MODEL_OPTIONS,
      initialPrompts: [
        { role: 'system', content: `${TASK_INSTRUCTIONS}\n${TONE_INSTRUCTIONS[tone]}` },
      ],
    })
    try {
      const input = JSON.stringify({ firstName, transcript })
      const response = await session.prompt(input, { responseConstraint: RESPONSE_SCHEMA })
      return JSON.parse(response) as unknown
    } finally {
      session.destroy()
    }
  },
}

async function isModelAvailable(): Promise<boolean> {
  if (typeof LanguageModel === 'undefined') return false
  return (await LanguageModel.availability(MODEL_OPTIONS)) === 'available'
}
