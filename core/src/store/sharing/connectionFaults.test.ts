import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createSharingContext } from '../../../../test/fakes/cloud'
import {
  editStrengths,
  expectTimeout,
  getShare,
  getStatus,
  STUDENT_ID,
} from '../../../../test/support/sharing'
import { OfflineError } from '../../domain/errors'
import { signOut } from './account'
import { publishProfile } from './publish'
import { resetProfileCode, revokeProfile } from './revoke'

let context
beforeEach(() => {
  vi.useFakeTimers()
  context = createSharingContext()
})
afterEach(() => vi.useRealTimers())

const publishStudent = () => publishProfile(context, STUDENT_ID)
const revokeStudent = () => revokeProfile(context, STUDENT_ID)
const resetCode = () => resetProfileCode(context, STUDENT_ID)
const deleteStudentLocally = () =>
  context.store.update((notebook) => ({ ...notebook, students: [], notes: [] }))

/** Each runs an operation with a fault in one request, and expects it to reject. */
const FAULTS = {
  async droppedRequest(method, startOperation) {
    context.cloud.failNextRequest(method)
    await expect(startOperation()).rejects.toThrow(OfflineError)
  },
  async droppedResponse(method, startOperation) {
    context.cloud.dropNextResponse(method)
    await expect(startOperation()).rejects.toThrow(OfflineError)
  },
  stalledRequest: (method, startOperation) => expectTimeout(context, method, startOperation),
}

describe.each(Object.entries(FAULTS))('%s', (_name, runWithFault) => {
  it.each(['restoreSession', 'signIn', 'submitReceipt'])(
    'in %s leaves a publish without effect',
    async (method) => {
      const notebook = context.store.getNotebook()
      await runWithFault(method, publishStudent)
      expect(context.store.getNotebook()).toBe(notebook)
      expect(context.cloud.records.size).toBe(0)
    },
  )

  it('in uploadRecord keeps the status and records the attempt', async () => {
    await runWithFault('uploadRecord', publishStudent)
    expect(getStatus(context)).toBe('notShared')
    expect(getShare(context).mayBeOnline).toBe(true)
  })

  it.each(['restoreSession', 'signIn', 'deleteRecord'])(
    'in %s of a revoke keeps the share unchanged',
    async (method) => {
      await publishStudent()
      await signOut(context)
      const share = getShare(context)
      await runWithFault(method, revokeStudent)
      expect(getShare(context)).toBe(share)
    },
  )
})

describe('a timed-out upload that arrives late', () => {
  it.each(Object.entries({ revokeStudent, resetCode, deleteStudentLocally }))(
    'is deleted again after %s',
    async (_name, runOperation) => {
      const deliverUpload = await expectTimeout(context, 'uploadRecord', publishStudent)
      await runOperation()
      await deliverUpload()
      expect(context.cloud.requests.at(-1).method).toBe('deleteRecord')
      expect(context.cloud.records.size).toBe(0)
    },
  )

  it('can be revoked again if that deletion fails', async () => {
    const deliverUpload = await expectTimeout(context, 'uploadRecord', publishStudent)
    await revokeStudent()
    context.cloud.failNextRequest('deleteRecord')
    await deliverUpload()
    expect(getShare(context).mayBeOnline).toBe(true)
  })

  it('makes a newer publication stale', async () => {
    const deliverUpload = await expectTimeout(context, 'uploadRecord', publishStudent)
    editStrengths(context, 'Edited.')
    await publishStudent()
    await deliverUpload()
    expect(getStatus(context)).toBe('needsUpdate')
  })
})

it('a timed-out delete that arrives late makes a newer publication stale', async () => {
  await publishStudent()
  const deliverDelete = await expectTimeout(context, 'deleteRecord', revokeStudent)
  await publishStudent()
  await deliverDelete()
  expect(getStatus(context)).toBe('needsUpdate')
})

it('an upload is deleted again if its student was deleted meanwhile', async () => {
  const stalledUpload = context.cloud.stallNextRequest('uploadRecord')
  const publishing = publishStudent()
  const deliverUpload = await stalledUpload
  deleteStudentLocally()
  deliverUpload()
  await expect(publishing).rejects.toMatchObject({ reason: 'notShareable' })
  expect(context.cloud.records.size).toBe(0)
})

it('no sequence of faults leaves a record online that cannot be revoked', async () => {
  const stepArbitrary = fc.record({
    startOperation: fc.constantFrom(publishStudent, revokeStudent, resetCode),
    runWithFault: fc.constantFrom(undefined, ...Object.values(FAULTS)),
    deliversStalledRequest: fc.boolean(),
  })

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
      context = createSharingContext()
      const pendingDeliveries = []
      for (const { startOperation, runWithFault, deliversStalledRequest } of steps) {
        const method = startOperation === publishStudent ? 'uploadRecord' : 'deleteRecord'
        const sendsRequest = method === 'uploadRecord' || getShare(context).mayBeOnline
        if (runWithFault && sendsRequest) {
          const deliverRequest = await runWithFault(method, startOperation)
          if (deliverRequest) pendingDeliveries.push(deliverRequest)
        } else {
          await startOperation()
        }
        if (deliversStalledRequest) await pendingDeliveries.shift()?.()

        const { token, mayBeOnline } = getShare(context)
        const revocableTokens = mayBeOnline ? [token] : []
        expect(revocableTokens).toEqual(expect.arrayContaining([...context.cloud.records.keys()]))
      }
    }),
  )
})
