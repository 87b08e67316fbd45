import { initializeApp } from 'firebase-admin/app'
import { type CallableRequest, HttpsError, onCall, onRequest } from 'firebase-functions/https'
import { deleteAccount, deleteAccountData } from './accounts'
import { grantEntitlement } from './entitlements'
import { handleRecordRequest, handleViewerRequest } from './httpHandlers'
import type { PurchaseVerifier } from './purchaseVerifier'

function requireUid({ auth }: CallableRequest<unknown>): string {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token')
  return auth.uid
}

export function createFunctions({ purchaseVerifier }: { purchaseVerifier?: PurchaseVerifier }) {
  initializeApp()

  return {
    viewer: onRequest(handleViewerRequest),
    getShared: onRequest(handleRecordRequest),

    submitReceipt: onCall<{ receipt?: unknown } | null>(async (request) => {
      const uid = requireUid(request)
      const receipt = request.data?.receipt
      if (typeof receipt !== 'string') {
        throw new HttpsError('invalid-argument', 'receipt must be a string')
      }
      const purchase = await purchaseVerifier?.verifyReceipt(receipt)
      if (!purchase || purchase.expiresAt <= Date.now()) {
        throw new HttpsError('permission-denied', 'receipt is invalid or expired')
      }
      await grantEntitlement(uid, purchase)
    }),

    deleteAllRecords: onCall<unknown>((request) => deleteAccountData(requireUid(request))),
    deleteAccount: onCall<unknown>((request) => deleteAccount(requireUid(request))),
  }
}
