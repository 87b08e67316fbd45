import { fromBase64, fromBase64url } from '@exodus/bytes/base64.js'
import { OfflineError } from '../../core/src/domain/errors'
import { SharingError } from '../../core/src/domain/sharingError'
import { webCryptoCipher } from './cipher'
import { createMemoryNotebookStore } from './notebookStore'
import { buildNote, buildNotebook, PRO_ENTITLEMENT } from './records'
import { createFakeRuntime } from './runtime'

/** An in-memory Cloud with the ownership rule of Firestore, and faults on request. */
function createFakeCloud() {
  const records = new Map()
  const listeners = new Set()
  const interceptors = new Map()
  let account

  function setAccount(nextAccount) {
    account = nextAccount
    for (const listener of listeners) listener()
    return account
  }

  function assertOwnership(token) {
    const record = records.get(token)
    if (!account || (record && record.ownerUid !== account.uid)) throw new SharingError('refused')
  }

  function deleteOwnRecords() {
    for (const [token, { ownerUid }] of records) {
      if (ownerUid === account.uid) records.delete(token)
    }
  }

  const defineRequest = (method, handleRequest) => async (argument) => {
    cloud.requests.push({ method, argument })
    const intercept = interceptors.get(method) ?? ((deliver) => deliver())
    interceptors.delete(method)
    return intercept(() => handleRequest(argument))
  }

  const cloud = {
    viewerUrl: 'https://viewer.example/',
    getAccount: () => account,
    subscribeToAccount(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    promptForIdToken: async () => cloud.promptedUid,
    restoreSession: defineRequest('restoreSession', () => account),
    signIn: defineRequest('signIn', (uid) => setAccount({ uid, email: `${uid}@example.com` })),
    signOut: defineRequest('signOut', () => setAccount(undefined)),
    submitReceipt: defineRequest('submitReceipt', () => undefined),
    uploadRecord: defineRequest('uploadRecord', (record) => {
      assertOwnership(record.token)
      records.set(record.token, record)
    }),
    deleteRecord: defineRequest('deleteRecord', (token) => {
      assertOwnership(token)
      records.delete(token)
    }),
    deleteAllRecords: defineRequest('deleteAllRecords', deleteOwnRecords),
    deleteAccount: defineRequest('deleteAccount', deleteOwnRecords),

    records,
    requests: [],
    /** The account that the user picks at the prompt. Undefined cancels it. */
    promptedUid: 'teacher',

    /** Decrypts a record as the viewer would. Returns undefined if there is none. */
    async readPayload({ token, key }) {
      const record = records.get(token)
      if (!record) return undefined
      const data = { iv: fromBase64(record.iv), ciphertext: fromBase64(record.ciphertext) }
      const plaintext = await webCryptoCipher.decrypt(data, fromBase64url(key))
      return JSON.parse(new TextDecoder().decode(plaintext))
    },

    /** The next call of `method` rejects without reaching the server. */
    failNextRequest(method, error = new OfflineError()) {
      interceptors.set(method, () => Promise.reject(error))
    },

    /** The next call of `method` takes effect, but the connection drops before the response. */
    dropNextResponse(method) {
      interceptors.set(method, (deliver) => {
        deliver()
        throw new OfflineError()
      })
    },

    /** Resolves, once `method` is next called, to a function that delivers the stalled request. */
    stallNextRequest: (method) =>
      new Promise((onStalled) => {
        interceptors.set(method, (deliver) => new Promise(onStalled).then(deliver))
      }),
  }
  return cloud
}

/** A SharingContext for a Pro teacher with one student and one final note, unless overridden. */
export const createSharingContext = (notebookOverrides = {}) => ({
  store: createMemoryNotebookStore(
    buildNotebook({ entitlement: PRO_ENTITLEMENT, notes: [buildNote()], ...notebookOverrides }),
  ),
  runtime: createFakeRuntime(),
  cloud: createFakeCloud(),
  cipher: webCryptoCipher,
  network: { isOnline: async () => true },
})
