/** Speech recognition. An implementation must run on the device and send no audio anywhere. */
export interface Transcriber {
  /** Called during onboarding, on platforms where speech recognition has its own permission. */
  requestPermission?(): Promise<void>
  isAvailable(): Promise<boolean>
  /**
   * Returns the text of a finished recording, or '' if it holds no speech.
   * `onProgress` receives the completed fraction, from 0 to 1.
   */
  transcribe(audioUri: string, onProgress: (fraction: number) => void): Promise<string>
}
