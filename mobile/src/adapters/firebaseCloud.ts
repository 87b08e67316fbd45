import type { Account, Cloud } from '@saywell/core/ports/cloud'
import { once } from 'es-toolkit'
import {
  type Auth,
  GoogleAuthProvider,
  signInWithCredential,
  signOut,
  type User,
} from 'firebase/auth'
// The full Firestore SDK queues writes while offline and sends them later. Lite never does.
import { deleteDoc, doc, type Firestore, serverTimestamp, setDoc } from 'firebase/firestore/lite'
import { type Functions, httpsCallable } from 'firebase/functions'
import { type AccountStorage, createAccountCache } from './accountCache'
import { translateFirebaseError } from './firebaseErrors'

export interface FirebaseClients {
  auth: Auth
  firestore: Firestore
  functions: Functions
}

interface FirebaseCloudOptions {
  viewerUrl: string
  accountStorage: AccountStorage
  /** Called once, by the first operation that needs the network. */
  createClients: () => FirebaseClients
  promptForIdToken: Cloud['promptForIdToken']
}

function toAccount({ uid, email }: User): Account {
  return { uid, email: email ?? '' }
}

export function createFirebaseCloud(options: FirebaseCloudOptions): Cloud {
  const getClients = once(options.createClients)
  const accountCache = createAccountCache(options.accountStorage)

  async function sendRequest<Result>(request: (clients: FirebaseClients) => Promise<Result>) {
    try {
      return await request(getClients())
    } catch (error) {
      throw translateFirebaseError(error)
    }
  }

  async function callFunction(name: string, data?: object) {
    await sendRequest(({ functions }) => httpsCallable(functions, name)(data))
  }

  return {
    viewerUrl: options.viewerUrl,
    getAccount: accountCache.getAccount,
    subscribeToAccount: accountCache.subscribe,
    promptForIdToken: options.promptForIdToken,

    restoreSession: () =>
      sendRequest(async ({ auth }) => {
        await auth.authStateReady()
        const account = auth.currentUser ? toAccount(auth.currentUser) : undefined
        await accountCache.saveAccount(account)
        return account
      }),

    signIn: (idToken) =>
      sendRequest(async ({ auth }) => {
        const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(idToken))
        const account = toAccount(user)
        await accountCache.saveAccount(account)
        return account
      }),

    signOut: () =>
      sendRequest(async ({ auth }) => {
        await signOut(auth)
        await accountCache.saveAccount(undefined)
      }),

    uploadRecord: ({ token, ...fields }) =>
      sendRequest(({ firestore }) =>
        setDoc(doc(firestore, 'shared', token), { ...fields, updatedAt: serverTimestamp() }),
      ),

    deleteRecord: (token) =>
      sendRequest(({ firestore }) => deleteDoc(doc(firestore, 'shared', token))),

    submitReceipt: (receipt) => callFunction('submitReceipt', { receipt }),
    deleteAllRecords: () => callFunction('deleteAllRecords'),
    deleteAccount: () => callFunction('deleteAccount'),
  }
}
