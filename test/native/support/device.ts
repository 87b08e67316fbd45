import { jest } from '@jest/globals'
import { act } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter } from 'react-native'
import { audioDevice } from '../mocks/audioDevice'

/** Longer than a sheet's double-tap guard and the recorder's poll interval. */
const SETTLE_DURATION_MS = 500

/** Advances the fake clock and renders the result. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function resetAppState() {
  AppState.currentState = 'active'
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener)
}

/** Runs no timer. */
export async function setAppState(appState) {
  AppState.currentState = appState
  audioDevice.recorder.handleAppState(appState)
  await act(async () => DeviceEventEmitter.emit('appState:change', appState))
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
  await advanceTime()
}
