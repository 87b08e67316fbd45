import { beforeEach, describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { audioDevice } from './mocks/audioDevice'
import { dateDialog } from './mocks/dateDialog'
import {
  launchApp,
  pressControls,
  readStoredNotebook,
  startAssignment,
  startNote,
} from './support/app'
import { advanceTime, pressHardwareBack } from './support/device'
import { readSavedAudio, recordTake } from './support/recording'

describe('recording', () => {
  beforeEach(() => startNote())

  test('a failed stop is reported and saves no audio', async () => {
    audioDevice.shouldStopFail = true
    await recordTake('unplayable take')
    expect(screen.getByText(/The recording didn't work/)).toBeOnTheScreen()
    expect(readSavedAudio()).toEqual([])
  })

  test('works again once another app releases the microphone', async () => {
    audioDevice.isMicrophoneBusy = true
    await recordTake('during a call')
    audioDevice.isMicrophoneBusy = false
    await recordTake('after the call')
    expect(readSavedAudio()).toEqual(['after the call'])
  })
})

describe('Back', () => {
  test('closes a sheet and stays on the screen under it', async () => {
    await launchApp()
    await pressControls('Settings', 'Free plan')
    await pressHardwareBack()
    expect(screen.queryByText(/Purchases are unavailable/)).toBeNull()
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  })

  test('asks before discarding a form', async () => {
    await startAssignment('Fractions quiz')
    await pressHardwareBack()
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })

  test('closes the discard question and keeps the form', async () => {
    await startAssignment('Fractions quiz')
    await pressHardwareBack()
    await pressHardwareBack()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fractions quiz')
  })
})

describe('the date dialog', () => {
  const SELECTED_TIMESTAMP = new Date(2027, 2, 15).getTime()

  beforeEach(async () => {
    await startAssignment('Fractions quiz')
    await pressControls('Due date')
    dateDialog.timestamp = SELECTED_TIMESTAMP
  })

  test('sets the due date and closes', async () => {
    dateDialog.close('dateSetAction')
    await advanceTime()
    expect(dateDialog.close).toBeUndefined()
    await pressControls('Save')
    expect((await readStoredNotebook()).assignments[0].dueDate).toBe('2027-03-15')
  })

  test('opens again after being dismissed', async () => {
    dateDialog.close('dismissedAction')
    await advanceTime()
    await pressControls('Due date')
    expect(dateDialog.close).toBeDefined()
  })
})
