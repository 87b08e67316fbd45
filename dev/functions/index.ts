import { createFunctions } from '../../web/functions/src/createFunctions'
import type { PurchaseVerifier } from '../../web/functions/src/purchaseVerifier'
import { decodeLocalReceipt } from '../src/cloud/localReceipt'

const localPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(decodeLocalReceipt(receipt)),
}

export const { viewer, getShared, submitReceipt, deleteAllRecords, deleteAccount } =
  createFunctions({ purchaseVerifier: localPurchaseVerifier })
