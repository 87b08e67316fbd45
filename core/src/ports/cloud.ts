import type { SharedRecord } from '../domain/sharedPayload'

export interface Account {
  uid: string
  email: string
}

export interface RecordUpload extends Omit<SharedRecord, 'updatedAt'> {
  token: string
  secret: string
  ownerUid: string
}

/**
 * Sign-in and the store of encrypted records. Nothing is queued or retried, and no method has a
 * timeout of its own. A failed request rejects with `OfflineError` or `SharingError`.
 */
export interface Cloud {
  /** The address of the viewer page, without a fragment. */
  readonly viewerUrl: string
  /** The last known account, read without a request. Keeps its identity until it changes. */
  getAccount: () => Account | undefined
  /** Returns a function that unsubscribes `listener`. */
  subscribeToAccount: (listener: () => void) => () => void
  /** Resumes the stored session. Returns undefined if there is none or it is no longer valid. */
  restoreSession(): Promise<Account | undefined>
  /** Shows the identity provider's prompt. Returns undefined if the user cancels. */
  promptForIdToken(): Promise<string | undefined>
  signIn(idToken: string): Promise<Account>
  signOut(): Promise<void>
  /** Has the server verify `receipt` and allow the account to upload. */
  submitReceipt(receipt: string): Promise<void>
  uploadRecord(record: RecordUpload): Promise<void>
  /** Succeeds if the record does not exist. */
  deleteRecord(token: string): Promise<void>
  /** Deletes every record of the account, including those uploaded from other devices. */
  deleteAllRecords(): Promise<void>
  /** Deletes the account and its records. The session stays open until `signOut`. */
  deleteAccount(): Promise<void>
}
