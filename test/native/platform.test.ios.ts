import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { launchApp, pressControls, readStoredNotebook, startAssignment } from './support/app'
import { advanceTime } from './support/device'

test('the inline calendar sets the due date', async () => {
  await startAssignment('Fractions quiz')
  await pressControls('Due date')
  const timestamp = new Date(2027, 2, 15).getTime()
  fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent: { timestamp } })
  await pressControls('Save')
  expect((await readStoredNotebook()).assignments[0].dueDate).toBe('2027-03-15')
})

test("VoiceOver's escape gesture closes a sheet", async () => {
  await launchApp()
  await pressControls('Settings', 'Free plan')
  fireEvent(screen.getByText(/Purchases are unavailable/), 'accessibilityEscape')
  await advanceTime()
  expect(screen.queryByText(/Purchases are unavailable/)).toBeNull()
})
