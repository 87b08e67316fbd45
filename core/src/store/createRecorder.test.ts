import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createFakeMicrophone } from '../../../test/fakes/microphone'
import { createStateContainer } from '../../../test/fakes/stateContainer'
import { createRecorder, IDLE_RECORDER_STATE } from './createRecorder'

let microphone, addRecording, state, recorder

beforeEach(() => {
  vi.useFakeTimers()
  microphone = createFakeMicrophone()
  addRecording = vi.fn()
  state = createStateContainer(IDLE_RECORDER_STATE)
  recorder = createRecorder(microphone, addRecording, state)
})
afterEach(() => vi.useRealTimers())

function throwDeviceError() {
  throw new Error('Device error')
}

async function recordFor(durationMs, noteId = 'note-1') {
  recorder.startRecording(noteId)
  await vi.advanceTimersByTimeAsync(durationMs)
}

const finishTake = () => Promise.all([recorder.stopRecording(), vi.runAllTimersAsync()])

it('publishes the duration and level while recording', async () => {
  await recordFor(2000)
  expect(state.getState()).toEqual({ phase: 'recording', durationMs: 2000, level: 0.5 })
})

it('saves a take with its note', async () => {
  await recordFor(1950)
  await finishTake()
  expect(addRecording.mock.calls).toEqual([['note-1', { uri: 'take-1.m4a', durationMs: 1950 }]])
  expect(state.getState()).toEqual(IDLE_RECORDER_STATE)
})

it('ignores a second start while recording', async () => {
  await recordFor(1000)
  await recordFor(1000, 'note-2')
  await finishTake()
  expect(addRecording.mock.calls.map(([noteId]) => noteId)).toEqual(['note-1'])
})

it('saves back-to-back takes with their own notes', async () => {
  await recordFor(1000)
  void recorder.stopRecording()
  await recordFor(1000, 'note-2')
  await finishTake()
  expect(addRecording.mock.calls).toMatchObject([
    ['note-1', { uri: 'take-1.m4a' }],
    ['note-2', { uri: 'take-2.m4a' }],
  ])
})

it('starts the timer of a back-to-back take at zero', async () => {
  await recordFor(5000)
  void recorder.stopRecording()
  await recordFor(50, 'note-2')
  expect(state.getState().durationMs).toBe(0)
})

it('discards a take that is too short', async () => {
  await recordFor(200)
  await finishTake()
  expect(state.getState().failure).toBe('tooShort')
  expect(addRecording).not.toHaveBeenCalled()
})

it('reports a denied permission without acquiring the microphone', async () => {
  microphone.requestPermission = async () => false
  await recordFor(0)
  expect(state.getState()).toMatchObject({ phase: 'idle', failure: 'permissionDenied' })
  expect(microphone.isAcquired).toBe(false)
})

it.each(['requestPermission', 'prepare'])('never records if stopped during %s', async (method) => {
  const record = vi.spyOn(microphone, 'record')
  const runMethod = microphone[method]
  microphone[method] = () => {
    void recorder.stopRecording()
    return runMethod()
  }
  await recordFor(1000)
  expect(record).not.toHaveBeenCalled()
  expect(microphone.isAcquired).toBe(false)
})

it.each(['requestPermission', 'prepare', 'record', 'getStatus', 'stop'])(
  'reports a device error if %s fails',
  async (method) => {
    microphone[method] = throwDeviceError
    await recordFor(5000)
    await finishTake()
    expect(state.getState()).toMatchObject({ phase: 'idle', failure: 'deviceError' })
  },
)

it.each(['prepare', 'record', 'getStatus'])(
  'releases the microphone if %s fails',
  async (method) => {
    const stop = vi.spyOn(microphone, 'stop')
    microphone[method] = throwDeviceError
    await recordFor(5000)
    expect(stop).toHaveBeenCalledOnce()
  },
)

it('reports a device error if recording never starts', async () => {
  microphone.record = vi.fn()
  await recordFor(5000)
  expect(state.getState()).toMatchObject({ phase: 'idle', failure: 'deviceError' })
})

it('reports a device error if no file was created', async () => {
  microphone.stop = async () => undefined
  await recordFor(1000)
  await finishTake()
  expect(state.getState().failure).toBe('deviceError')
})

it('reports a device error if the file cannot be saved', async () => {
  addRecording.mockImplementation(throwDeviceError)
  await recordFor(1000)
  await finishTake()
  expect(state.getState().failure).toBe('deviceError')
})

it.each([
  ['the system interrupts', () => microphone.interruptRecording()],
  ['getStatus starts to fail', () => (microphone.getStatus = throwDeviceError)],
])('saves the audio so far when %s', async (_, injectFault) => {
  await recordFor(2000)
  injectFault()
  await vi.runAllTimersAsync()
  expect(addRecording).toHaveBeenCalledWith('note-1', { uri: 'take-1.m4a', durationMs: 2000 })
  expect(state.getState()).toEqual(IDLE_RECORDER_STATE)
})

it('stops and saves at five minutes', async () => {
  await recordFor(301_000)
  expect(addRecording).toHaveBeenCalledWith('note-1', { uri: 'take-1.m4a', durationMs: 300_000 })
  expect(microphone.isAcquired).toBe(false)
})
