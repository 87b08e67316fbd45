/** Speech recognition. An implementation must run on the device and send no audio anywhere. */
export interface Transcriber {
  isAvailable(): Promise<boolean>
  /**
   * Returns the text of a finished recording, or '' if it holds no speech.
   * `onProgress` receives the completed fraction, from 0 to 1.
   */
  transcribe(audioUri: string, onProgress: (fraction: number) => void): Promise<string>
}
