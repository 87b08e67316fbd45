export type SharingFailureReason =
  /** No response arrived in time. The request may still take effect. */
  | 'timeout'
  /** The server denied the request, which therefore had no effect. */
  | 'refused'
  /** The server or the identity provider failed. */
  | 'serverError'
  | 'signInCancelled'
  /** The record belongs to an account other than the one signed in. */
  | 'otherAccount'
  /** The server could not verify the purchase. */
  | 'receiptRejected'
  /** A single note exceeds the size of a record. */
  | 'tooLarge'
  /** The student or note no longer exists, or the note is a draft. */
  | 'notShareable'

export class SharingError extends Error {
  constructor(
    readonly reason: SharingFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Sharing operation failed: ${reason}`, options)
  }
}

export function hasFailureReason(error: unknown, reason: SharingFailureReason): boolean {
  return error instanceof SharingError && error.reason === reason
}
