import type { Entitlement } from '../domain/entitlement'

export interface Offer {
  planId: string
  /** Formatted by the store in the buyer's currency. */
  price: string
  period: 'month' | 'year'
}

export type StoreEntitlement = Omit<Entitlement, 'lastChecked'>

/** App store billing. A method rejects with `OfflineError` if the store is unreachable. */
export interface BillingService {
  getOffers(): Promise<Offer[]>
  purchase(planId: string): Promise<StoreEntitlement | 'cancelled'>
  restore(): Promise<StoreEntitlement>
  /** Reads the store's on-device record without prompting the user. */
  getEntitlement(): Promise<StoreEntitlement>
}
