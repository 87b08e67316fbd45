import type { Language } from './language'
import type { Sections } from './sections'

/** Printed codes outlive app versions, so the viewer must keep reading every released version. */
export const PAYLOAD_VERSION = 1

export interface SharedNote {
  /** The teacher's calendar day, as `YYYY-MM-DD`. */
  date: string
  assignmentTitle?: string
  sections: Sections
}

export interface SharedStep {
  text: string
  /** The day the step was met, or the day it was set if it is still current. */
  date: string
}

export interface PayloadHeader {
  version: typeof PAYLOAD_VERSION
  language: Language
  studentName: string
  className: string
  /** Empty unless the teacher entered a name in Settings. */
  teacherName: string
}

export interface ProfilePayload extends PayloadHeader {
  kind: 'profile'
  currentStep?: SharedStep
  metSteps: SharedStep[]
  themes: { theme: string; count: number }[]
  /** Newest first. */
  notes: SharedNote[]
  /** The number of older notes that did not fit in the record. */
  omittedNoteCount: number
}

export interface NotePayload extends PayloadHeader {
  kind: 'note'
  note: SharedNote
}

/** The plaintext of a cloud record: everything that a family can read. */
export type SharedPayload = ProfilePayload | NotePayload

/** The public fields of a cloud record. `ciphertext` and `iv` are base64. */
export interface SharedRecord {
  kind: SharedPayload['kind']
  ciphertext: string
  iv: string
  /** The server's time of the upload, in ISO 8601. */
  updatedAt: string
}
