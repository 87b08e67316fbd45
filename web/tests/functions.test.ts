import { chunk, range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { getFunctionUrl } from '../../dev/src/cloud/emulatorConfig'
import { DAY_MS } from '../../test/fakes/runtime'
import {
  createProCloud,
  createRandomShare,
  createReceipt,
  createSignedInCloud,
  listDocuments,
  RECORD_CONTENT,
  runWithoutRules,
  uploadRandomRecord,
} from './support'

const REFUSED = { reason: 'refused' }

const fetchShared = (query) => fetch(`${getFunctionUrl('getShared')}?${query}`)

async function expectNotFound(response) {
  expect(response.status).toBe(404)
  expect(response.headers.get('cache-control')).toBe('no-store')
  expect(await response.json()).toEqual({ error: 'not-found' })
}

const seedRecords = (ownerUid, recordCount) =>
  runWithoutRules(async (firestore) => {
    for (const indexes of chunk(range(recordCount), 500)) {
      const batch = firestore.batch()
      for (const index of indexes) batch.set(firestore.doc(`shared/${index}`), { ownerUid })
      await batch.commit()
    }
  })

describe('getShared', () => {
  it('returns only the four public fields, uncached', async () => {
    const token = await uploadRandomRecord(await createProCloud())
    const response = await fetchShared(`token=${token}`)
    expect(response.headers.get('cache-control')).toBe('no-store')
    expect(await response.json()).toEqual({
      ...RECORD_CONTENT,
      updatedAt: expect.stringMatching(/^\d{4}-.+Z$/),
    })
  })

  it('returns 404 for a revoked token', async () => {
    const cloud = await createProCloud()
    const token = await uploadRandomRecord(cloud)
    await cloud.deleteRecord(token)
    await expectNotFound(await fetchShared(`token=${token}`))
  })

  it.each([
    ['unknown', `token=${createRandomShare().token}`],
    ['missing', ''],
    ['empty', 'token='],
    ['a path', 'token=a/b'],
    ['repeated', 'token=a&token=b'],
    ['too long', `token=${'a'.repeat(2000)}`],
  ])('returns the same 404 when the token is %s', async (_name, query) => {
    await expectNotFound(await fetchShared(query))
  })
})

describe('submitReceipt', () => {
  it('extends the entitlement on renewal', async () => {
    const cloud = await createSignedInCloud()
    const expiresAt = Date.now() + 365 * DAY_MS
    await cloud.submitReceipt(createReceipt({ purchaseId: 'purchase' }))
    await cloud.submitReceipt(createReceipt({ purchaseId: 'purchase', expiresAt }))
    const [entitlement] = await listDocuments('entitlements')
    expect(entitlement.id).toBe(cloud.getAccount().uid)
    expect(entitlement.expiresAt.toMillis()).toBe(expiresAt)
  })

  it.each([
    ['forged', 'forged'],
    ['expired', createReceipt({ expiresAt: 1 })],
  ])('grants nothing for a receipt that is %s', async (_name, receipt) => {
    const cloud = await createSignedInCloud()
    await expect(cloud.submitReceipt(receipt)).rejects.toMatchObject(REFUSED)
    expect(await listDocuments('entitlements')).toEqual([])
  })

  it('rejects a receipt that is not a string', async () => {
    const cloud = await createSignedInCloud()
    await expect(cloud.submitReceipt(1)).rejects.toMatchObject({
      cause: { code: 'functions/invalid-argument' },
    })
  })

  it('moves a purchase to the latest account that submits it', async () => {
    const firstCloud = await createSignedInCloud()
    const secondCloud = await createSignedInCloud()
    const receipt = createReceipt()
    await firstCloud.submitReceipt(receipt)
    await secondCloud.submitReceipt(receipt)
    expect(await listDocuments('entitlements')).toMatchObject([
      { id: secondCloud.getAccount().uid },
    ])
  })
})

describe('deleteAllRecords', () => {
  it('deletes any number of records without Pro, and none of another account', async () => {
    const otherToken = await uploadRandomRecord(await createProCloud())
    const cloud = await createSignedInCloud()
    await seedRecords(cloud.getAccount().uid, 520)
    await cloud.deleteAllRecords()
    expect(await listDocuments('shared')).toMatchObject([{ id: otherToken }])
  })

  it('causes an upload that arrives afterwards to be refused', async () => {
    const cloud = await createProCloud()
    await cloud.deleteAllRecords()
    await expect(uploadRandomRecord(cloud)).rejects.toMatchObject(REFUSED)
  })
})

describe('deleteAccount', () => {
  it('deletes the records and the entitlement', async () => {
    const cloud = await createProCloud()
    await uploadRandomRecord(cloud)
    await cloud.deleteAccount()
    expect(await listDocuments('shared')).toEqual([])
    expect(await listDocuments('entitlements')).toEqual([])
  })

  it('deletes the user, so that the same email gets a new uid', async () => {
    const cloud = await createSignedInCloud()
    const { uid, email } = cloud.getAccount()
    await cloud.deleteAccount()
    expect((await createSignedInCloud({ email })).getAccount().uid).not.toBe(uid)
  })

  it('succeeds when repeated', async () => {
    const cloud = await createSignedInCloud()
    await cloud.deleteAccount()
    await expect(cloud.deleteAccount()).resolves.toBeUndefined()
  })
})

it.each(['submitReceipt', 'deleteAllRecords', 'deleteAccount'])(
  '%s requires sign-in',
  async (name) => {
    const response = await fetch(getFunctionUrl(name), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { receipt: createReceipt() } }),
    })
    expect(response.status).toBe(401)
  },
)
