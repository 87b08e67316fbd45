import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing'
import { MAX_PAYLOAD_BYTE_COUNT } from '@saywell/core/logic/sharing/payload'
import { omit } from 'es-toolkit'
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore'
import { beforeEach, describe, it } from 'vitest'
import { DAY_MS } from '../../test/fakes/runtime'
import { createRandomShare, environment, RECORD_CONTENT, runWithoutRules } from './support'

const { token, secret } = createRandomShare()
const RECORD_PATH = `shared/${token}`
const GCM_TAG_BYTE_COUNT = 16

const owner = environment.authenticatedContext('owner').firestore()
const stranger = environment.authenticatedContext('stranger').firestore()
const signedOut = environment.unauthenticatedContext().firestore()

const buildRecord = (overrides = {}) => ({
  ...RECORD_CONTENT,
  secret,
  ownerUid: 'owner',
  updatedAt: serverTimestamp(),
  ...overrides,
})
const buildCiphertext = (payloadByteCount) =>
  Buffer.alloc(payloadByteCount + GCM_TAG_BYTE_COUNT).toString('base64')
const buildEntitlement = (remainingMs) => ({ expiresAt: new Date(Date.now() + remainingMs) })

const writeRecord = (client, overrides = {}) =>
  setDoc(doc(client, RECORD_PATH), buildRecord(overrides))
const deleteRecord = (client) => deleteDoc(doc(client, RECORD_PATH))
const seedEntitlement = (uid, entitlement) =>
  runWithoutRules((admin) => setDoc(doc(admin, 'entitlements', uid), entitlement))
const removeEntitlement = (uid) =>
  runWithoutRules((admin) => deleteDoc(doc(admin, 'entitlements', uid)))

beforeEach(async () => {
  await seedEntitlement('owner', buildEntitlement(DAY_MS))
  await seedEntitlement('stranger', buildEntitlement(DAY_MS))
})

describe('creating a record', () => {
  it.each(['profile', 'note'])('allows a Pro owner to create a %s', (kind) =>
    assertSucceeds(writeRecord(owner, { kind })),
  )

  it('allows the largest payload that the app builds', () =>
    assertSucceeds(writeRecord(owner, { ciphertext: buildCiphertext(MAX_PAYLOAD_BYTE_COUNT) })))

  it('denies a signed-out client', () => assertFails(writeRecord(signedOut)))

  it('denies a record in the name of another account', () => assertFails(writeRecord(stranger)))

  it('denies a free account', async () => {
    await removeEntitlement('owner')
    await assertFails(writeRecord(owner))
  })

  it('denies a lapsed account', async () => {
    await seedEntitlement('owner', buildEntitlement(-DAY_MS))
    await assertFails(writeRecord(owner))
  })

  it.each([
    ['another secret', createRandomShare().secret],
    ['the token as the secret', token],
  ])('denies claiming a printed token with %s', (_name, guessedSecret) =>
    assertFails(writeRecord(stranger, { ownerUid: 'stranger', secret: guessedSecret })),
  )

  it.each(Object.keys(buildRecord()))('denies a record without %s', (field) =>
    assertFails(setDoc(doc(owner, RECORD_PATH), omit(buildRecord(), [field]))),
  )

  it.each(Object.keys(buildRecord()))('denies a number as %s', (field) =>
    assertFails(writeRecord(owner, { [field]: 1 })),
  )

  it.each([
    ['an extra field', { studentName: 'Maya' }],
    ['an unknown kind', { kind: 'class' }],
    ['a client time', { updatedAt: new Date(0) }],
    ['an empty ciphertext', { ciphertext: '' }],
    ['a list as ciphertext', { ciphertext: ['a'] }],
    ['an oversize ciphertext', { ciphertext: buildCiphertext(MAX_PAYLOAD_BYTE_COUNT + 1) }],
    ['a short iv', { iv: 'A'.repeat(15) }],
    ['an oversize iv', { iv: 'A'.repeat(17) }],
  ])('denies %s', (_name, overrides) => assertFails(writeRecord(owner, overrides)))
})

describe('an existing record', () => {
  beforeEach(() => writeRecord(owner))

  it('can be updated by its owner', () =>
    assertSucceeds(writeRecord(owner, { ciphertext: 'bmV3' })))

  it('cannot be updated with an extra field', () =>
    assertFails(writeRecord(owner, { studentName: 'Maya' })))

  it('cannot be updated after the plan lapses', async () => {
    await seedEntitlement('owner', buildEntitlement(-DAY_MS))
    await assertFails(writeRecord(owner))
  })

  it('cannot be given to another account', () =>
    assertFails(writeRecord(owner, { ownerUid: 'stranger' })))

  it('cannot be taken by a stranger who knows its secret', () =>
    assertFails(writeRecord(stranger, { ownerUid: 'stranger' })))

  it('can be deleted by its owner without Pro', async () => {
    await removeEntitlement('owner')
    await assertSucceeds(deleteRecord(owner))
  })

  it('can be deleted twice', async () => {
    await deleteRecord(owner)
    await assertSucceeds(deleteRecord(owner))
  })

  it.each(Object.entries({ stranger, signedOut }))('cannot be deleted by %s', (_name, client) =>
    assertFails(deleteRecord(client)),
  )

  it.each(Object.entries({ owner, stranger, signedOut }))('cannot be read by %s', (_name, client) =>
    assertFails(getDoc(doc(client, RECORD_PATH))),
  )

  it('cannot be listed by its owner', () =>
    assertFails(getDocs(query(collection(owner, 'shared'), where('ownerUid', '==', 'owner')))))
})

describe('an entitlement', () => {
  const ownEntitlement = doc(owner, 'entitlements/owner')

  it('cannot be self-granted', async () => {
    await removeEntitlement('owner')
    await assertFails(setDoc(ownEntitlement, buildEntitlement(DAY_MS)))
  })

  it('cannot be extended by its account', () =>
    assertFails(setDoc(ownEntitlement, buildEntitlement(365 * DAY_MS))))

  it('cannot be read by its account', () => assertFails(getDoc(ownEntitlement)))
})

it.each(['users/owner', `${RECORD_PATH}/copies/${token}`])(
  'denies a write outside the two collections (%#)',
  (path) => assertFails(setDoc(doc(owner, path), buildRecord())),
)
