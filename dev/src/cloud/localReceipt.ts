interface LocalPurchase {
  purchaseId: string
  /** Milliseconds since the Unix epoch. */
  expiresAt: number
}

/** An unsigned receipt. Only the local `PurchaseVerifier` accepts it. */
export function encodeLocalReceipt({ purchaseId, expiresAt }: LocalPurchase): string {
  return `local:${expiresAt}:${purchaseId}`
}

export function decodeLocalReceipt(receipt: string): LocalPurchase | undefined {
  const [, expiresAt, purchaseId] = /^local:(\d+):(.+)$/.exec(receipt) ?? []
  return purchaseId ? { purchaseId, expiresAt: Number(expiresAt) } : undefined
}
