import { beforeEach, expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { buildNote, buildNotebook, PRO_ENTITLEMENT } from '../fakes/records'
import { launchApp, pressControls } from './support/app'

jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: false }) }))

// The release entry reads these when it is first launched.
Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-saywell',
  EXPO_PUBLIC_VIEWER_URL: 'https://saywell.invalid/viewer',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
})

beforeEach(async () => {
  await launchApp(buildNotebook({ notes: [buildNote()], entitlement: PRO_ENTITLEMENT }))
  await pressControls('Classes', '5B Maths', 'Maya Okafor')
})

test('with Firebase settings, a profile draws its QR code', () => {
  expect(screen.getByLabelText('QR code for Maya Okafor')).not.toBeEmptyElement()
})

test('publishing in airplane mode says so and sends no request', async () => {
  await pressControls('Publish profile')
  expect(screen.getByText("You're offline – try again when connected.")).toBeOnTheScreen()
  for (const client of [fetch, XMLHttpRequest, WebSocket]) expect(client).not.toHaveBeenCalled()
})
