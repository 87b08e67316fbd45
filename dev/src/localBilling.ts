import AsyncStorage from '@react-native-async-storage/async-storage'
import type { BillingService, Offer, StoreEntitlement } from '@saywell/core/ports/billingService'
import { addYears } from 'date-fns/addYears'
import { decodeLocalReceipt, encodeLocalReceipt } from './cloud/localReceipt'

/** The purchase as the store account knows it. `restore` copies it to the device. */
const ACCOUNT_RECEIPT_KEY = 'local-billing/account-receipt'
const DEVICE_RECEIPT_KEY = 'local-billing/device-receipt'
const OFFER: Offer = { planId: 'pro-yearly', price: '$29.99', period: 'year' }

export const STORE_OUTCOMES = ['succeed', 'cancel', 'fail']
let storeOutcome = 'succeed'

export function setStoreOutcome(outcome: string): void {
  storeOutcome = outcome
}

function assertStoreResponds() {
  if (storeOutcome === 'fail') throw new Error('The local store outcome is set to "fail"')
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const receipt = (await AsyncStorage.getItem(DEVICE_RECEIPT_KEY)) ?? ''
  const expiresAt = decodeLocalReceipt(receipt)?.expiresAt
  return expiresAt === undefined
    ? { isPro: false }
    : { isPro: expiresAt > Date.now(), expiresAt, receipt }
}

async function storeSubscription(expiresAt: number): Promise<void> {
  const receipt = encodeLocalReceipt({ purchaseId: crypto.randomUUID(), expiresAt })
  await AsyncStorage.multiSet([
    [ACCOUNT_RECEIPT_KEY, receipt],
    [DEVICE_RECEIPT_KEY, receipt],
  ])
}

export const startSubscription = () => storeSubscription(addYears(Date.now(), 1).getTime())
export const expireSubscription = () => storeSubscription(Date.now())

export const localBilling: BillingService = {
  getOffers: () => Promise.resolve([OFFER]),
  getEntitlement,

  async purchase() {
    assertStoreResponds()
    if (storeOutcome === 'cancel') return 'cancelled'
    await startSubscription()
    return getEntitlement()
  },

  async restore() {
    assertStoreResponds()
    await AsyncStorage.setItem(
      DEVICE_RECEIPT_KEY,
      (await AsyncStorage.getItem(ACCOUNT_RECEIPT_KEY)) ?? '',
    )
    return getEntitlement()
  },
}
