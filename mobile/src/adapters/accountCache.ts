import type { Account } from '@saywell/core/ports/cloud'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'

const STORAGE_KEY = 'cloud-account'
const storedAccountSchema = z.object({ uid: z.string(), email: z.string() }).nullable()

export interface AccountStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}

/**
 * A copy of the signed-in account, for display only. Firebase Auth sends a request as soon as it
 * is initialised with a stored user, so it cannot be asked who is signed in.
 */
export function createAccountCache(storage: AccountStorage) {
  const store = createStore<{ account?: Account }>(() => ({}))

  async function loadAccount() {
    const json = (await storage.getItem(STORAGE_KEY)) ?? 'null'
    store.setState({ account: storedAccountSchema.parse(JSON.parse(json)) ?? undefined })
  }

  // An unreadable copy shows as signed out until the next cloud operation rewrites it.
  const loading = Promise.allSettled([loadAccount()])

  return {
    getAccount: () => store.getState().account,
    subscribe: store.subscribe,
    async saveAccount(account: Account | undefined) {
      await loading
      store.setState({ account })
      await storage.setItem(STORAGE_KEY, JSON.stringify(account ?? null))
    },
  }
}
