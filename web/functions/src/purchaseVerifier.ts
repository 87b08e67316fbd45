export interface VerifiedPurchase {
  /** Identifies the subscription. It must stay the same across renewals. */
  purchaseId: string
  /** Milliseconds since the Unix epoch. */
  expiresAt: number
}

/** Checks a receipt from `BillingService` with the app store that issued it. */
export interface PurchaseVerifier {
  /** Returns undefined for a forged or refunded receipt. Rejects if the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined>
}
