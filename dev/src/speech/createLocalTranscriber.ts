import type { Transcriber } from '@saywell/core/ports/transcriber'
import { createRecognizer } from './createRecognizer'
import { decodeRecording } from './decodeRecording'
import { formatTranscript } from './formatTranscript'
import { FRAMES_PER_SECOND, splitFrames } from './frames'
import { splitUtterances } from './splitUtterances'

const CALIBRATION_FRAMES = 4 * FRAMES_PER_SECOND

/** Offline US English speech recognition. Each transcription runs in its own Web Worker. */
export function createLocalTranscriber(): Transcriber {
  return { isAvailable: () => Promise.resolve(true), transcribe: transcribeRecording }
}

async function transcribeRecording(
  audioUri: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const samples = await decodeRecording(audioUri)
  const utterances = splitUtterances(splitFrames(samples))
  if (utterances.length === 0) return ''

  const recognizer = createRecognizer()
  try {
    await recognizer.loadModel()
    // The decoder adapts its cepstral mean to the voice and microphone after each utterance.
    // A discarded first pass gives the first sentence the same accuracy as the later ones.
    await recognizer.recognizeUtterance(utterances.flat().slice(0, CALIBRATION_FRAMES))

    const hypotheses: string[] = []
    for (const utterance of utterances) {
      hypotheses.push(await recognizer.recognizeUtterance(utterance))
      onProgress(hypotheses.length / utterances.length)
    }
    return formatTranscript(hypotheses)
  } finally {
    recognizer.terminate()
  }
}
