import type { Tone } from '../domain/tone'

export interface RefineRequest {
  transcript: string
  tone: Tone
  firstName: string
}

/** A language model. An implementation must run on the device and send no text anywhere. */
export interface Refiner {
  isAvailable(): Promise<boolean>
  /** Expected to resolve to `Sections`. Model output is untrusted, so the caller validates it. */
  refine(request: RefineRequest): Promise<unknown>
}
