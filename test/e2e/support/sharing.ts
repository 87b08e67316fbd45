import { expect } from '@playwright/test'
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getFunctionUrl,
} from '../../../dev/src/cloud/emulatorConfig'

export const FIRESTORE_ORIGIN = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`
export const UNAVAILABLE_MESSAGE = 'This link is no longer available'

export const getProfileLink = ({ share }) =>
  `${getFunctionUrl('viewer')}#${share.token}.${share.key}`

/** Reads a student's cloud document with the emulator's admin access. Undefined if there is none. */
export async function fetchCloudDocument({ share }) {
  const url = `${FIRESTORE_ORIGIN}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents/shared/${share.token}`
  const response = await fetch(url, { headers: { Authorization: 'Bearer owner' } })
  expect([200, 404]).toContain(response.status)
  return response.ok ? response.json() : undefined
}

/** Publishes the profile that is on screen. */
export async function publishProfile(app, buttonName = 'Publish profile') {
  await app.press(buttonName)
  await expect(app.getText('Shared')).toBeVisible()
}
