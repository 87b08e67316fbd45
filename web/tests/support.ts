import { randomUUID } from 'node:crypto'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { createShare } from '@saywell/core/logic/sharing/createShare'
import { inMemoryPersistence } from 'firebase/auth'
import { setLogLevel } from 'firebase/app'
import { afterAll, beforeEach } from 'vitest'
import { createEmulatorClients, createTestIdToken } from '../../dev/src/cloud/emulatorClients'
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getFunctionUrl,
} from '../../dev/src/cloud/emulatorConfig'
import { encodeLocalReceipt } from '../../dev/src/cloud/localReceipt'
import { createFirebaseCloud } from '../../mobile/src/adapters/firebaseCloud'
import { DAY_MS } from '../../test/fakes/runtime'

// The SDK logs every refusal, and these tests expect many.
setLogLevel('silent')

/** No rules are passed: the tests run against the rules that the dev config loaded. */
export const environment = await initializeTestEnvironment({
  projectId: EMULATOR_PROJECT_ID,
  firestore: { host: EMULATOR_HOST, port: EMULATOR_PORTS.firestore },
})

beforeEach(() => environment.clearFirestore())
afterAll(() => environment.cleanup())

export async function runWithoutRules(operation) {
  let result
  await environment.withSecurityRulesDisabled(async (context) => {
    result = await operation(context.firestore())
  })
  return result
}

export const listDocuments = (collectionId) =>
  runWithoutRules(async (firestore) => {
    const { docs } = await firestore.collection(collectionId).get()
    return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }))
  })

export const createRandomShare = () =>
  createShare({ getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) })

export const createReceipt = (overrides = {}) =>
  encodeLocalReceipt({ purchaseId: randomUUID(), expiresAt: Date.now() + DAY_MS, ...overrides })

export function createAccountStorage() {
  const values = new Map()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  }
}

/** The shipped adapter, connected to the emulators and signed out. */
export const createCloud = ({ email = `${randomUUID()}@example.com`, ...overrides } = {}) =>
  createFirebaseCloud({
    viewerUrl: getFunctionUrl('viewer'),
    accountStorage: createAccountStorage(),
    createClients: () => createEmulatorClients(inMemoryPersistence, randomUUID()),
    promptForIdToken: async () => createTestIdToken(email),
    ...overrides,
  })

export async function createSignedInCloud(options = {}) {
  const cloud = createCloud(options)
  await cloud.signIn(await cloud.promptForIdToken())
  return cloud
}

export async function createProCloud(options = {}) {
  const cloud = await createSignedInCloud(options)
  await cloud.submitReceipt(createReceipt())
  return cloud
}

export const RECORD_CONTENT = {
  kind: 'profile',
  ciphertext: 'Y2lwaGVydGV4dA==',
  iv: 'AAECAwQFBgcICQoL',
}

/** Returns the token of the new record. */
export async function uploadRandomRecord(cloud) {
  const { token, secret } = createRandomShare()
  await cloud.uploadRecord({ ...RECORD_CONTENT, token, secret, ownerUid: cloud.getAccount().uid })
  return token
}
