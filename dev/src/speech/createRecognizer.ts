import { withTimeout } from 'es-toolkit'
import type { Frame } from './frames'
import { DECODER_OPTIONS, MODEL_FILE_URLS, WASM_URL, WORKER_URL } from './recognizerConfig'

/** The worker emits no event if its WebAssembly module fails to load. */
const STARTUP_TIMEOUT_MS = 60_000
/** Selects the n-gram search that the `-lm` option creates. */
const DEFAULT_SEARCH_ID = 0

type WorkerResponse = { status?: 'done'; hyp?: string } | { status: 'error'; command: string }

/** A PocketSphinx decoder in its own Web Worker. Calls must not overlap. */
export interface Recognizer {
  loadModel(): Promise<void>
  /** Returns lower-case words without punctuation, or '' if `frames` holds none. */
  recognizeUtterance(frames: Frame[]): Promise<string>
  terminate(): void
}

export function createRecognizer(): Recognizer {
  const worker = new Worker(WORKER_URL)

  return {
    async loadModel() {
      const startRuntime = () => sendRequest(worker, { 'pocketsphinx.wasm': WASM_URL })
      const files = Object.entries(MODEL_FILE_URLS).map(([name, url]) => ['/', name, url])
      await withTimeout(startRuntime, STARTUP_TIMEOUT_MS)
      await sendRequest(worker, { command: 'lazyLoad', data: { folders: [], files } })
      await sendRequest(worker, { command: 'initialize', data: Object.entries(DECODER_OPTIONS) })
    },

    async recognizeUtterance(frames) {
      // `start` responds only on failure, which rejects the next request.
      worker.postMessage({ command: 'start', data: DEFAULT_SEARCH_ID })
      for (const frame of frames) await sendRequest(worker, { command: 'process', data: frame })
      const { hyp = '' } = await sendRequest(worker, { command: 'stop' })
      return hyp
    },

    terminate: () => worker.terminate(),
  }
}

function sendRequest(worker: Worker, request: object): Promise<{ hyp?: string }> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
      if (data.status === 'error') {
        reject(new Error(`PocketSphinx command "${data.command}" failed`))
      } else resolve(data)
    }
    worker.onerror = (event) => {
      // Without this, the browser also reports the error as uncaught on `window`.
      event.preventDefault()
      reject(new Error(`Worker ${WORKER_URL} failed`, { cause: event }))
    }
    worker.postMessage(request)
  })
}
