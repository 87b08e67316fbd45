import { afterEach, beforeEach, expect, jest } from '@jest/globals'
import { cleanup } from '@testing-library/react-native'
import { dismissAllSheets } from '../../../mobile/src/ui/sheets/SheetHost'
import { resetAudioDevice } from '../mocks/audioDevice'
import { resetDocuments } from '../mocks/documents'
import { resetFiles } from '../mocks/files'
import { advanceTime, resetAppState } from './device'

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

const LONGEST_SNACKBAR_MS = 30_000

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) })
  jest.spyOn(console, 'error').mockClear()
  jest.spyOn(console, 'warn').mockClear()
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) globalThis[name] = jest.fn()
  resetFiles()
  resetAudioDevice()
  resetDocuments()
  resetAppState()
})

// Sheets and the snackbar are module state, which outlives the rendered tree.
afterEach(async () => {
  cleanup()
  dismissAllSheets()
  await advanceTime(LONGEST_SNACKBAR_MS)
  expect(console.error).not.toHaveBeenCalled()
  expect(console.warn).not.toHaveBeenCalled()
})
