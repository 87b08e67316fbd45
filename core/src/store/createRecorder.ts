import { attempt, attemptAsync, delay } from 'es-toolkit'
import { createTaskQueue } from '../logic/createTaskQueue'
import type { Microphone } from '../ports/microphone'
import type { StateContainer } from '../ports/stateContainer'
import type { Dictation } from './createDictation'

export const MAX_RECORDING_MS = 5 * 60_000
/** A shorter take holds no word, and Android cannot finalize its file. */
const MIN_RECORDING_MS = 500
const POLL_INTERVAL_MS = 100
/** How long the microphone may take to report that it is recording. */
const START_TIMEOUT_MS = 3000

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording'
  durationMs: number
  level: number
  /** Why the last attempt produced no recording. */
  failure?: 'permissionDenied' | 'tooShort' | 'deviceError'
}

export const IDLE_RECORDER_STATE: RecorderState = {
  phase: 'idle',
  durationMs: 0,
  level: 0,
  failure: undefined,
}

export interface Recorder {
  startRecording: (noteId: string) => void
  /** Resolves once every take started so far is saved with its note. Never rejects. */
  stopRecording: () => Promise<void>
  clearFailure: () => void
}

export function createRecorder(
  microphone: Microphone,
  addRecording: Dictation['addRecording'],
  state: StateContainer<RecorderState>,
): Recorder {
  const enqueueTake = createTaskQueue()
  let currentTake: AbortController | undefined
  let lastTakeSaved = Promise.resolve()

  /** Also ends at the time limit, or when the system interrupts. Returns the duration. */
  async function recordUntilAborted(signal: AbortSignal): Promise<number> {
    microphone.record()
    state.setState({ phase: 'recording' })
    let durationMs = 0
    let elapsedMs = 0
    while (durationMs < MAX_RECORDING_MS) {
      // Android suspends timers in the background, so stopping must not wait for one.
      await attemptAsync(() => delay(POLL_INTERVAL_MS, { signal }))
      elapsedMs += POLL_INTERVAL_MS
      const [, status] = attempt(() => microphone.getStatus())
      durationMs = Math.max(durationMs, status?.durationMs ?? 0)
      if (signal.aborted) break
      if (status?.isRecording) state.setState({ durationMs, level: status.level })
      else if (durationMs > 0) break
      else if (elapsedMs >= START_TIMEOUT_MS) {
        throw new Error(`Recording did not start within ${START_TIMEOUT_MS} ms`)
      }
    }
    return durationMs
  }

  async function recordTake(
    noteId: string,
    signal: AbortSignal,
  ): Promise<RecorderState['failure']> {
    if (!(await microphone.requestPermission())) return 'permissionDenied'
    if (signal.aborted) return undefined
    const [, durationMs] = await attemptAsync(async () => {
      await microphone.prepare()
      // iOS ignores a stop that arrives during `prepare`, so the request is checked again here.
      return signal.aborted ? 0 : recordUntilAborted(signal)
    })
    // Also after a failure, because `stop` releases the microphone.
    const uri = await microphone.stop()
    if (durationMs === null) return 'deviceError'
    if (durationMs < MIN_RECORDING_MS) return 'tooShort'
    if (uri === undefined) return 'deviceError'
    await addRecording(noteId, { uri, durationMs })
    return undefined
  }

  function startRecording(noteId: string) {
    if (state.getState().phase !== 'idle') return
    const take = new AbortController()
    currentTake = take
    state.setState({ ...IDLE_RECORDER_STATE, phase: 'starting' })
    lastTakeSaved = enqueueTake(async () => {
      const failure = await recordTake(noteId, take.signal).catch(() => 'deviceError' as const)
      if (currentTake === take) state.setState({ ...IDLE_RECORDER_STATE, failure })
    })
  }

  function stopRecording() {
    currentTake?.abort()
    state.setState({ phase: 'idle' })
    return lastTakeSaved
  }

  return {
    startRecording,
    stopRecording,
    clearFailure: () => state.setState({ failure: undefined }),
  }
}
