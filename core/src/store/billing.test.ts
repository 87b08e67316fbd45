import { describe, expect, it } from 'vitest'
import { createMemoryNotebookStore } from '../../../test/fakes/notebookStore'
import { buildNotebook, PRO_ENTITLEMENT } from '../../../test/fakes/records'
import { createFakeRuntime, DAY_MS, NOW } from '../../../test/fakes/runtime'
import { FREE_ENTITLEMENT } from '../domain/entitlement'
import { OfflineError } from '../domain/errors'
import { listOffers, purchasePlan, refreshEntitlement, restorePurchases } from './billing'

const STORE_PRO = { isPro: true, expiresAt: NOW + DAY_MS, receipt: 'new receipt' }
const STORE_FREE = { isPro: false }
const rejectRequest = () => Promise.reject(new Error('Store failed'))
const getEntitlement = ({ store }) => store.getNotebook().entitlement

const createContext = (respond, { entitlement = FREE_ENTITLEMENT, isOnline = true } = {}) => ({
  store: createMemoryNotebookStore(buildNotebook({ entitlement })),
  runtime: createFakeRuntime(),
  network: { isOnline: async () => isOnline },
  billing: { getOffers: respond, purchase: respond, restore: respond, getEntitlement: respond },
})

describe.each([
  ['purchasePlan', (context) => purchasePlan(context, 'yearly')],
  ['restorePurchases', restorePurchases],
])('%s', (_, runOperation) => {
  it('caches the entitlement', async () => {
    const context = createContext(async () => STORE_PRO)
    expect(await runOperation(context)).toBe(true)
    expect(getEntitlement(context)).toEqual({ ...STORE_PRO, lastChecked: NOW })
  })

  it('leaves the entitlement unchanged on failure', async () => {
    const context = createContext(rejectRequest, { entitlement: PRO_ENTITLEMENT })
    await expect(runOperation(context)).rejects.toThrow('Store failed')
    expect(getEntitlement(context)).toBe(PRO_ENTITLEMENT)
  })

  it('leaves the entitlement unchanged offline', async () => {
    const context = createContext(async () => STORE_PRO, { isOnline: false })
    await expect(runOperation(context)).rejects.toThrow(OfflineError)
    expect(getEntitlement(context)).toBe(FREE_ENTITLEMENT)
  })
})

it('leaves the entitlement unchanged when a purchase is cancelled', async () => {
  const context = createContext(async () => 'cancelled')
  expect(await purchasePlan(context, 'yearly')).toBe(false)
  expect(getEntitlement(context)).toBe(FREE_ENTITLEMENT)
})

it('does not restore an expired subscription', async () => {
  const context = createContext(async () => ({ ...STORE_PRO, expiresAt: NOW }))
  expect(await restorePurchases(context)).toBe(false)
})

it('lists no offers offline', async () => {
  const context = createContext(async () => [], { isOnline: false })
  await expect(listOffers(context)).rejects.toThrow(OfflineError)
})

describe('refreshEntitlement', () => {
  it('picks up a refund', async () => {
    const context = createContext(async () => STORE_FREE, { entitlement: PRO_ENTITLEMENT })
    await refreshEntitlement(context)
    expect(getEntitlement(context).isPro).toBe(false)
  })

  it.each([
    ['offline', async () => STORE_FREE, false],
    ['on failure', rejectRequest, true],
  ])('keeps Pro %s', async (_, respond, isOnline) => {
    const context = createContext(respond, { entitlement: PRO_ENTITLEMENT, isOnline })
    await refreshEntitlement(context)
    expect(getEntitlement(context)).toBe(PRO_ENTITLEMENT)
  })

  it('does not undo a purchase that completes before its response', async () => {
    const context = createContext(async () => STORE_PRO)
    context.billing.getEntitlement = async () => {
      await purchasePlan(context, 'yearly')
      return STORE_FREE
    }
    await refreshEntitlement(context)
    expect(getEntitlement(context).isPro).toBe(true)
  })
})
