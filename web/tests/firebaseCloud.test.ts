import { OfflineError } from '@saywell/core/domain/errors'
import { expect, it, vi } from 'vitest'
import {
  createAccountStorage,
  createCloud,
  createProCloud,
  createRandomShare,
  createReceipt,
  createSignedInCloud,
  listDocuments,
  uploadRandomRecord,
} from './support'

function disconnectNetwork() {
  vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Network request failed')))
}

it('notifies subscribers of sign-in and sign-out', async () => {
  const cloud = createCloud({ email: 'teacher@example.com' })
  await cloud.restoreSession()
  const emails = []
  cloud.subscribeToAccount(() => emails.push(cloud.getAccount()?.email))
  await cloud.signIn(await cloud.promptForIdToken())
  await cloud.signOut()
  expect(emails).toEqual(['teacher@example.com', undefined])
})

it('reports the account after a restart without initialising Firebase', async () => {
  const accountStorage = createAccountStorage()
  const account = (await createSignedInCloud({ accountStorage })).getAccount()
  const createClients = vi.fn()
  const restartedCloud = createCloud({ accountStorage, createClients })
  await expect.poll(restartedCloud.getAccount).toEqual(account)
  expect(createClients).not.toHaveBeenCalled()
})

it('clears the cached account when Firebase has no session', async () => {
  const accountStorage = createAccountStorage()
  await createSignedInCloud({ accountStorage })
  const restartedCloud = createCloud({ accountStorage })
  await restartedCloud.restoreSession()
  expect(restartedCloud.getAccount()).toBeUndefined()
})

it('signs in although the cached account is corrupt', async () => {
  const accountStorage = { ...createAccountStorage(), getItem: async () => '{' }
  const cloud = await createSignedInCloud({ accountStorage, email: 'teacher@example.com' })
  expect(cloud.getAccount().email).toBe('teacher@example.com')
})

it('reports a denial by the rules as refused', async () => {
  const token = await uploadRandomRecord(await createProCloud())
  const otherCloud = await createSignedInCloud()
  await expect(otherCloud.deleteRecord(token)).rejects.toMatchObject({ reason: 'refused' })
})

it.each([
  ['uploadRecord', uploadRandomRecord],
  ['deleteRecord', (cloud) => cloud.deleteRecord(createRandomShare().token)],
  ['submitReceipt', (cloud) => cloud.submitReceipt(createReceipt())],
])('reports a failed %s request as offline', async (_name, sendRequest) => {
  const cloud = await createSignedInCloud()
  disconnectNetwork()
  await expect(sendRequest(cloud)).rejects.toThrow(OfflineError)
})

it('does not send a failed upload after reconnecting', async () => {
  const cloud = await createProCloud()
  disconnectNetwork()
  await expect(uploadRandomRecord(cloud)).rejects.toThrow(OfflineError)
  vi.unstubAllGlobals()
  const laterToken = await uploadRandomRecord(cloud)
  expect(await listDocuments('shared')).toMatchObject([{ id: laterToken }])
})
