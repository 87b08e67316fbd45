import { SAMPLE_RATE } from './frames'

const CHANNEL_COUNT = 1

/** Returns the recording at `audioUri` as mono samples at `SAMPLE_RATE`. */
export async function decodeRecording(audioUri: string): Promise<Float32Array> {
  const response = await fetch(audioUri)
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE })
  return downmixToMono(await context.decodeAudioData(await response.arrayBuffer()))
}

async function downmixToMono(buffer: AudioBuffer): Promise<Float32Array> {
  const context = new OfflineAudioContext(CHANNEL_COUNT, buffer.length, buffer.sampleRate)
  const source = new AudioBufferSourceNode(context, { buffer })
  source.connect(context.destination)
  source.start()
  const monoBuffer = await context.startRendering()
  return monoBuffer.getChannelData(0)
}
