import type { FirebaseClients } from '@saywell/mobile/src/adapters/firebaseCloud'
import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite'
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions'
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig'

/** Each `appName` has a session of its own. */
export function createEmulatorClients(persistence: Persistence, appName?: string): FirebaseClients {
  const app = initializeApp({ apiKey: 'local', projectId: EMULATOR_PROJECT_ID }, appName)
  const auth = initializeAuth(app, { persistence })
  const firestore = getFirestore(app)
  const functions = getFunctions(app)
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  })
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore)
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions)
  return { auth, firestore, functions }
}

/** The Auth emulator accepts plain JSON claims as a Google ID token. */
export function createTestIdToken(email: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true })
}
