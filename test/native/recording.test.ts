import { beforeEach, describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { audioDevice } from './mocks/audioDevice'
import { relocateContainer } from './mocks/files'
import { pressControls, readStoredNotebook, restartApp, startNote } from './support/app'
import { advanceTime, setAppState } from './support/device'
import {
  activateControl,
  readSavedAudio,
  recordTake,
  speakText,
  touchRecordButton,
} from './support/recording'

beforeEach(() => startNote())

describe('takes', () => {
  test('each take gets its own file', async () => {
    await recordTake('first take')
    await recordTake('second take')
    expect(readSavedAudio()).toEqual(['first take', 'second take'])
  })

  test('a note stores the relative file name', async () => {
    await recordTake('first take')
    const [{ content }] = (await readStoredNotebook()).notes
    expect(content.recordings[0].fileName).toMatch(/^[\w-]+\.m4a$/)
  })

  test('a take keeps its duration, which the recorder resets on stop', async () => {
    await recordTake('first take', 20_000)
    expect(screen.getByText('Recording 1 · 0:20')).toBeOnTheScreen()
  })

  test('the level meter follows the input', async () => {
    await touchRecordButton()
    await advanceTime()
    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 60 })
  })

  test('leaving the foreground ends the take and saves it', async () => {
    await activateControl('Record')
    await speakText('before leaving')
    await setAppState('background')
    expect(readSavedAudio()).toEqual(['before leaving'])
  })

  test('a denied microphone links to the system settings', async () => {
    audioDevice.permission = 'denied'
    await recordTake('first take')
    await pressControls('Open settings')
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})

describe('playback', () => {
  test('each take plays its own audio', async () => {
    await recordTake('first take')
    await recordTake('second take')
    await pressControls('Play recording 2', 'Pause recording 2', 'Play recording 1')
    expect(audioDevice.playedAudio).toEqual(['second take', 'first take'])
  })

  test('a take plays after an update changes the container path', async () => {
    await recordTake('first take')
    await pressControls('Save draft')
    relocateContainer()
    await restartApp()
    await pressControls('Maya Okafor', 'Play recording 1')
    expect(audioDevice.playedAudio).toEqual(['first take'])
  })

  test('a take that interrupts playback captures its speech', async () => {
    await recordTake('first take')
    await pressControls('Play recording 1')
    await recordTake('second take')
    expect(readSavedAudio()).toEqual(['first take', 'second take'])
  })
})

describe('the record button', () => {
  test('a short tap records hands-free until the next tap', async () => {
    await (await touchRecordButton()).release()
    await speakText('hands-free take')
    await (await touchRecordButton('Stop recording')).release()
    expect(readSavedAudio()).toEqual(['hands-free take'])
  })

  test('a hold ends on release even if the thumb drifted at its start', async () => {
    const touch = await touchRecordButton()
    await touch.moveBy(20)
    await speakText('held take')
    await touch.release()
    expect(readSavedAudio()).toEqual(['held take'])
  })

  test('a release during prepare leaves the microphone off', async () => {
    audioDevice.prepareDurationMs = 2000
    await recordTake('too early', 600)
    await advanceTime(3000)
    await setAppState('background')
    await setAppState('active')
    expect(audioDevice.recorder.getStatus().isRecording).toBe(false)
  })

  test('a screen reader starts and stops a take', async () => {
    await activateControl('Record')
    await speakText('spoken take')
    await activateControl('Stop recording')
    expect(readSavedAudio()).toEqual(['spoken take'])
  })

  test('a screen reader stops a take whose touch the system cancelled', async () => {
    await (await touchRecordButton()).cancel()
    await speakText('spoken take')
    await activateControl('Stop recording')
    expect(readSavedAudio()).toEqual(['spoken take'])
  })
})
