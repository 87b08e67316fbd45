import { beforeEach, describe, expect, it } from 'vitest'
import { createSharingContext } from '../../../../test/fakes/cloud'
import { buildStudent } from '../../../../test/fakes/records'
import {
  getShare,
  getStatus,
  NOTE_ID,
  OFFLINE_NETWORK,
  STUDENT_ID,
} from '../../../../test/support/sharing'
import { OfflineError } from '../../domain/errors'
import { deriveToken } from '../../logic/sharing/createShare'
import { deleteStudents } from '../students'
import { signOut } from './account'
import { commitSharePatch } from './context'
import { publishNoteLink, publishProfile } from './publish'
import { resetProfileCode, revokeProfile, revokeRemovedShares } from './revoke'

let context
beforeEach(() => {
  context = createSharingContext({ students: [buildStudent(), buildStudent({ id: 'student-2' })] })
})

describe('revokeProfile', () => {
  it('deletes the record and keeps the code', async () => {
    const printedShare = getShare(context)
    await publishProfile(context, STUDENT_ID)
    await revokeProfile(context, STUDENT_ID)
    expect(context.cloud.records.size).toBe(0)
    expect(getShare(context)).toEqual({ ...printedShare, isRevoked: true })
  })

  it('succeeds for a restored token that was never published', async () => {
    await commitSharePatch(context, getShare(context).token, { mayBeOnline: true })
    await revokeProfile(context, STUDENT_ID)
    expect(getShare(context).mayBeOnline).toBe(false)
  })
})

describe('a record of another account', () => {
  beforeEach(async () => {
    await publishProfile(context, STUDENT_ID)
    await signOut(context)
    context.cloud.promptedUid = 'colleague'
  })

  it.each(Object.entries({ publishProfile, revokeProfile, resetProfileCode }))(
    'is reported by %s and left unchanged',
    async (_name, runOperation) => {
      const share = getShare(context)
      await expect(runOperation(context, STUDENT_ID)).rejects.toMatchObject({
        reason: 'otherAccount',
      })
      expect(getShare(context)).toEqual(share)
    },
  )

  it('can be published again once that account has deleted it', async () => {
    context.cloud.records.clear()
    await publishProfile(context, STUDENT_ID)
    expect(getShare(context).ownerUid).toBe('colleague')
  })
})

describe('resetProfileCode', () => {
  beforeEach(() => publishProfile(context, STUDENT_ID))

  it('deletes the old record', async () => {
    await resetProfileCode(context, STUDENT_ID)
    expect(context.cloud.records.size).toBe(0)
    expect(getStatus(context)).toBe('notShared')
  })

  it('replaces the secret, the token and the key', async () => {
    const oldShare = getShare(context)
    await resetProfileCode(context, STUDENT_ID)
    const { secret, token, key } = getShare(context)
    expect(secret).not.toBe(oldShare.secret)
    expect(key).not.toBe(oldShare.key)
    expect(token).toBe(deriveToken(secret))
  })

  it('keeps the old code if its record cannot be deleted', async () => {
    const share = getShare(context)
    context.cloud.failNextRequest('deleteRecord')
    await expect(resetProfileCode(context, STUDENT_ID)).rejects.toThrow(OfflineError)
    expect(getShare(context)).toBe(share)
  })

  it('keeps a revoked student revoked', async () => {
    await revokeProfile(context, STUDENT_ID)
    await resetProfileCode(context, STUDENT_ID)
    expect(getShare(context).isRevoked).toBe(true)
  })
})

describe('revokeRemovedShares', () => {
  const deleteFirstStudent = (notebook) => deleteStudents(notebook, [STUDENT_ID])

  it('deletes the profile and the note links of the selected student only', async () => {
    await publishProfile(context, STUDENT_ID)
    await publishNoteLink(context, NOTE_ID)
    await publishProfile(context, 'student-2')
    await revokeRemovedShares(context, deleteFirstStudent)
    const otherToken = context.store.getNotebook().students[1].share.token
    expect([...context.cloud.records.keys()]).toEqual([otherToken])
  })

  it('works offline when nothing was shared', async () => {
    context.network = OFFLINE_NETWORK
    await revokeRemovedShares(context, deleteFirstStudent)
    expect(context.cloud.requests).toEqual([])
  })

  it('also deletes a record whose publish had only just started', async () => {
    await Promise.all([
      publishProfile(context, STUDENT_ID),
      revokeRemovedShares(context, deleteFirstStudent),
    ])
    expect(context.cloud.records.size).toBe(0)
  })
})
