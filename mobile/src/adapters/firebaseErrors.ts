import { OfflineError } from '@saywell/core/domain/errors'
import { SharingError } from '@saywell/core/domain/sharingError'
import { FirebaseError } from 'firebase/app'

const REFUSAL_CODES = [
  'permission-denied',
  'functions/permission-denied',
  'auth/invalid-credential',
  'auth/user-disabled',
]

function isNetworkFailure({ code, message }: FirebaseError): boolean {
  // A failed fetch is `unknown` in Firestore Lite, and `internal` with HTTP status 0 in Functions.
  return (
    code === 'auth/network-request-failed' ||
    code === 'unknown' ||
    (code === 'functions/internal' && message.endsWith('[0]'))
  )
}

/** Maps a Firebase SDK error to the errors of the `Cloud` port. Returns other errors unchanged. */
export function translateFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error
  if (isNetworkFailure(error)) return new OfflineError({ cause: error })
  const reason = REFUSAL_CODES.includes(error.code) ? 'refused' : 'serverError'
  return new SharingError(reason, { cause: error })
}
