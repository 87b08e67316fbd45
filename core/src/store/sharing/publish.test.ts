import { countBy, range } from 'es-toolkit'
import { beforeEach, describe, expect, it } from 'vitest'
import { createSharingContext } from '../../../../test/fakes/cloud'
import { buildNote, buildStudent, PRO_ENTITLEMENT } from '../../../../test/fakes/records'
import { NOW } from '../../../../test/fakes/runtime'
import {
  editStrengths,
  getShare,
  getStatus,
  NOTE_ID,
  OFFLINE_NETWORK,
  STUDENT_ID,
} from '../../../../test/support/sharing'
import { OfflineError, PlanLimitError, StorageWriteError } from '../../domain/errors'
import { SharingError } from '../../domain/sharingError'
import { parseLinkFragment } from '../../logic/sharing/link'
import { publishNoteLink, publishProfile, publishProfiles } from './publish'
import { revokeNoteLink, revokeProfile } from './revoke'

const LAPSED_ENTITLEMENT = { ...PRO_ENTITLEMENT, expiresAt: NOW - 1 }

let context
beforeEach(() => {
  context = createSharingContext()
})

describe('publishProfile', () => {
  const publishStudent = () => publishProfile(context, STUDENT_ID)

  it('uploads a profile that the key in the link decrypts', async () => {
    await publishStudent()
    expect(await context.cloud.readPayload(getShare(context))).toMatchObject({
      studentName: 'Maya Okafor',
    })
    expect(getStatus(context)).toBe('shared')
  })

  it('sends neither plaintext nor the key', async () => {
    await publishStudent()
    const traffic = JSON.stringify(context.cloud.requests)
    for (const privateText of ['Okafor', '5B Maths', 'Reading', getShare(context).key]) {
      expect(traffic).not.toContain(privateText)
    }
  })

  it('updates the record behind the same code', async () => {
    const printedShare = getShare(context)
    await publishStudent()
    editStrengths(context, 'Edited.')
    await publishStudent()
    const { notes } = await context.cloud.readPayload(printedShare)
    expect(notes[0].sections.strengths).toBe('Edited.')
  })

  it('needs an update after an edit during the upload', async () => {
    const stalledUpload = context.cloud.stallNextRequest('uploadRecord')
    const publishing = publishStudent()
    const deliverUpload = await stalledUpload
    editStrengths(context, 'Edited.')
    deliverUpload()
    await publishing
    expect(getStatus(context)).toBe('needsUpdate')
  })

  it('changes and sends nothing when offline', async () => {
    const notebook = context.store.getNotebook()
    context.network = OFFLINE_NETWORK
    await expect(publishStudent()).rejects.toThrow(OfflineError)
    expect(context.store.getNotebook()).toBe(notebook)
    expect(context.cloud.requests).toEqual([])
  })

  it('changes nothing when sign-in is cancelled', async () => {
    const notebook = context.store.getNotebook()
    context.cloud.promptedUid = undefined
    await expect(publishStudent()).rejects.toMatchObject({ reason: 'signInCancelled' })
    expect(context.store.getNotebook()).toBe(notebook)
  })

  it('leaves the share unchanged when the upload is refused', async () => {
    const share = getShare(context)
    context.cloud.failNextRequest('uploadRecord', new SharingError('refused'))
    await expect(publishStudent()).rejects.toMatchObject({ reason: 'refused' })
    expect(getShare(context)).toEqual(share)
  })

  it('sends nothing once the plan has lapsed', async () => {
    context = createSharingContext({ entitlement: LAPSED_ENTITLEMENT })
    await expect(publishStudent()).rejects.toThrow(PlanLimitError)
    expect(context.cloud.requests).toEqual([])
  })

  it('submits the receipt of a renewal that is not cached yet', async () => {
    context = createSharingContext({ entitlement: LAPSED_ENTITLEMENT })
    context.billing = { getEntitlement: async () => ({ ...PRO_ENTITLEMENT, receipt: 'renewed' }) }
    await publishStudent()
    expect(context.cloud.requests).toContainEqual({ method: 'submitReceipt', argument: 'renewed' })
  })

  it('reports a receipt that the server refuses', async () => {
    context.cloud.failNextRequest('submitReceipt', new SharingError('refused'))
    await expect(publishStudent()).rejects.toMatchObject({ reason: 'receiptRejected' })
  })

  it('does not upload if the attempt cannot be stored', async () => {
    context.store.commit = () => Promise.reject(new StorageWriteError())
    await expect(publishStudent()).rejects.toThrow(StorageWriteError)
    expect(context.cloud.records.size).toBe(0)
  })
})

describe('publishProfiles', () => {
  const studentIds = range(1, 31).map((number) => `student-${number}`)

  beforeEach(() => {
    context = createSharingContext({ students: studentIds.map((id) => buildStudent({ id })) })
  })

  it('reports progress and a result per student', async () => {
    const completedCounts = []
    const results = await publishProfiles(context, studentIds, (count) =>
      completedCounts.push(count),
    )
    expect(results).toEqual(
      studentIds.map((studentId) => ({
        studentId,
        outcome: 'done',
        value: { omittedNoteCount: 0 },
      })),
    )
    expect(completedCounts).toEqual(range(1, 31))
    expect(context.cloud.records.size).toBe(30)
  })

  it('skips a revoked student', async () => {
    await revokeProfile(context, STUDENT_ID)
    const [result] = await publishProfiles(context, studentIds)
    expect(result.outcome).toBe('skipped')
    expect(await context.cloud.readPayload(getShare(context))).toBeUndefined()
  })

  it('includes a revoked student again after a single publish', async () => {
    await revokeProfile(context, STUDENT_ID)
    await publishProfile(context, STUDENT_ID)
    const [result] = await publishProfiles(context, studentIds)
    expect(result.outcome).toBe('done')
  })

  it('continues after one student is refused', async () => {
    context.cloud.failNextRequest('uploadRecord', new SharingError('refused'))
    const results = await publishProfiles(context, studentIds)
    expect(countBy(results, ({ outcome }) => outcome)).toEqual({ done: 29, failed: 1 })
  })

  it('starts ten uploads at once, and no more after the connection drops', async () => {
    context.cloud.uploadRecord = () => Promise.reject(new OfflineError())
    const results = await publishProfiles(context, studentIds)
    expect(countBy(results, ({ outcome }) => outcome)).toEqual({ failed: 10, notAttempted: 20 })
  })
})

describe('publishNoteLink', () => {
  const publishLink = () => publishNoteLink(context, NOTE_ID)

  it('updates the record behind the same link', async () => {
    const link = await publishLink()
    editStrengths(context, 'Edited.')
    await publishLink()
    const { note } = await context.cloud.readPayload(parseLinkFragment(link))
    expect(note.sections.strengths).toBe('Edited.')
  })

  it('creates one link on a double tap', async () => {
    const [firstLink, secondLink] = await Promise.all([publishLink(), publishLink()])
    expect(secondLink).toBe(firstLink)
    expect(context.cloud.records.size).toBe(1)
  })

  it('never reactivates a revoked link', async () => {
    const revokedLink = await publishLink()
    await revokeNoteLink(context, NOTE_ID)
    await publishLink()
    expect(await context.cloud.readPayload(parseLinkFragment(revokedLink))).toBeUndefined()
  })

  it('rejects a draft', async () => {
    context = createSharingContext({ notes: [buildNote({ status: 'draft' })] })
    await expect(publishLink()).rejects.toMatchObject({ reason: 'notShareable' })
  })

  it('rejects a note that exceeds the size of a record', async () => {
    editStrengths(context, 'a'.repeat(800_000))
    await expect(publishLink()).rejects.toMatchObject({ reason: 'tooLarge' })
  })
})
