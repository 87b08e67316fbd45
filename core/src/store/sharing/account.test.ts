import { beforeEach, expect, it } from 'vitest'
import { createSharingContext } from '../../../../test/fakes/cloud'
import { getStatus, NOTE_ID, STUDENT_ID } from '../../../../test/support/sharing'
import { EMPTY_NOTEBOOK } from '../../domain/notebook'
import { listOnlineShares } from '../../logic/sharing/onlineShares'
import { deleteAccount, signOut, stopSharingEverything } from './account'
import { publishNoteLink, publishProfile } from './publish'

const OPERATIONS = Object.entries({ stopSharingEverything, deleteAccount })

let context
beforeEach(async () => {
  context = createSharingContext()
  await publishProfile(context, STUDENT_ID)
  await publishNoteLink(context, NOTE_ID)
})

it.each(OPERATIONS)('%s marks every share as unpublished', async (_name, runOperation) => {
  await runOperation(context)
  expect(getStatus(context)).toBe('notShared')
  expect(listOnlineShares(context.store.getNotebook())).toEqual([])
})

it.each(OPERATIONS)(
  '%s works from an empty notebook on the free plan',
  async (_name, runOperation) => {
    context.store.update(() => EMPTY_NOTEBOOK)
    await runOperation(context)
    expect(context.cloud.records.size).toBe(0)
  },
)

it('stopSharingEverything reports records that another account keeps online', async () => {
  await signOut(context)
  context.cloud.promptedUid = 'colleague'
  await expect(stopSharingEverything(context)).rejects.toMatchObject({ reason: 'otherAccount' })
  expect(getStatus(context)).toBe('shared')
})

it('deleteAccount signs out', async () => {
  await deleteAccount(context)
  expect(context.cloud.getAccount()).toBeUndefined()
})
