import { describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { buildNote, buildNotebook, buildStudent } from '../fakes/records'
import { DAY_MS, NOW } from '../fakes/runtime'
import { storage } from './mocks/asyncStorage'
import { audioDevice } from './mocks/audioDevice'
import {
  enterText,
  launchApp,
  launchFreshInstall,
  pressControls,
  readStoredNotebook,
  restartApp,
  startNote,
} from './support/app'
import { setAppState } from './support/device'
import { readSavedAudio, recordTake } from './support/recording'

const TRANSCRIPT = 'Reading is strong. Needs to show working. Next time try a plan.'

test('onboarding asks for the microphone and leads to the empty Dashboard', async () => {
  audioDevice.permission = 'undetermined'
  await launchFreshInstall()
  await pressControls('Next', 'Next', 'Allow microphone')
  expect(audioDevice.permission).toBe('granted')
  expect(screen.getByText('Create your first class.')).toBeOnTheScreen()
})

describe('without optional services', () => {
  test('keeps the audio and invents no transcript', async () => {
    await startNote()
    await recordTake('Reading is strong')
    expect(readSavedAudio()).toEqual(['Reading is strong'])
    expect(screen.getByText(/Speech to text isn't available here/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('')
  })

  test("points to typing and the keyboard's dictation", async () => {
    await startNote()
    expect(screen.getByPlaceholderText(/^Type here.*keyboard to dictate/)).toBeOnTheScreen()
  })

  test('structures with the template', async () => {
    await startNote()
    await enterText('Transcript', TRANSCRIPT)
    await pressControls('Structure')
    expect(screen.getByText('Template')).toBeOnTheScreen()
    expect(screen.getByLabelText('Growth areas')).toHaveDisplayValue('Needs to show working.')
  })

  test('says that purchases are unavailable', async () => {
    await launchApp()
    await pressControls('Settings', 'Free plan')
    expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen()
    expect(screen.queryByLabelText('Buy')).toBeNull()
  })

  test('says that sharing is not set up', async () => {
    await launchApp()
    await pressControls('Classes', '5B Maths', 'Maya Okafor')
    expect(screen.getByText(/Sharing is not set up/)).toBeOnTheScreen()
    expect(screen.queryByLabelText(/QR code for/)).toBeNull()
  })

  test('makes no network request', async () => {
    await startNote()
    await recordTake('Reading is strong')
    await enterText('Transcript', TRANSCRIPT)
    await pressControls('Structure', 'Save final', 'Settings', 'Restore purchases')
    for (const client of [fetch, XMLHttpRequest, WebSocket]) expect(client).not.toHaveBeenCalled()
  })
})

describe('storage', () => {
  test('saves typed text on leaving the foreground', async () => {
    await startNote()
    await enterText('Transcript', TRANSCRIPT)
    await setAppState('background')
    expect((await readStoredNotebook()).notes[0].content.transcript).toBe(TRANSCRIPT)
  })

  test('opens a notebook larger than the value that Android can read', async () => {
    const students = range(10).map((index) => buildStudent({ id: `student-${index}` }))
    const notes = range(1000).map((index) =>
      buildNote({
        id: `note-${index}`,
        studentId: `student-${index % 10}`,
        createdAt: NOW - (index % 360) * DAY_MS,
        content: { transcript: TRANSCRIPT.repeat(40) },
      }),
    )
    await launchApp(buildNotebook({ students, notes }))
    expect([...storage.entries.values()].join('').length).toBeGreaterThan(2.5e6)
    expect(screen.getByText(/^10\/10 students have feedback/)).toBeOnTheScreen()
  })

  test('a save that failed on a full disk can be retried', async () => {
    await startNote()
    storage.remainingWriteCount = 0
    await enterText('Strengths', 'Clear diagrams.')
    await pressControls('Save final')
    expect(screen.getByText(/That couldn't be saved/)).toBeOnTheScreen()

    storage.remainingWriteCount = Infinity
    await pressControls('Save final')
    await restartApp()
    expect(screen.getByText(/Clear diagrams/)).toBeOnTheScreen()
  })
})
