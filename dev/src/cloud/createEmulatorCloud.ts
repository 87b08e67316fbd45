import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Cloud } from '@saywell/core/ports/cloud'
import { createFirebaseCloud } from '@saywell/mobile/src/adapters/firebaseCloud'
import { browserLocalPersistence } from 'firebase/auth'
import { createEmulatorClients, createTestIdToken } from './emulatorClients'
import { getFunctionUrl } from './emulatorConfig'

/** `getTestAccountEmail` replaces Google's prompt. It resolves to undefined to cancel sign-in. */
export function createEmulatorCloud(getTestAccountEmail: () => Promise<string | undefined>): Cloud {
  return createFirebaseCloud({
    viewerUrl: getFunctionUrl('viewer'),
    accountStorage: AsyncStorage,
    createClients: () => createEmulatorClients(browserLocalPersistence),
    async promptForIdToken() {
      const email = await getTestAccountEmail()
      return email === undefined ? undefined : createTestIdToken(email)
    },
  })
}
