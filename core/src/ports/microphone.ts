export interface MicrophoneStatus {
  isRecording: boolean
  durationMs: number
  /** Input level from 0 (silence) to 1. */
  level: number
}

/** Calls must follow the order `prepare`, `record`, `stop` and must not overlap. */
export interface Microphone {
  /** Prompts only if the user has not decided yet. Returns whether access is granted. */
  requestPermission(): Promise<boolean>
  prepare(): Promise<void>
  record(): void
  getStatus(): MicrophoneStatus
  /** Returns the URI of a temporary file, if one was created. */
  stop(): Promise<string | undefined>
}
