import { createFunctions } from './createFunctions'

// A store release passes its `purchaseVerifier` here. Without one, no account can publish.
export const { viewer, getShared, submitReceipt, deleteAllRecords, deleteAccount } =
  createFunctions({})
