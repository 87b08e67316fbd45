import { describe, expect, it } from 'vitest'
import { buildRecording } from '../../../test/fakes/audioStore'
import {
  buildClass,
  buildNote,
  buildNotebook,
  buildStudent,
  PRO_ENTITLEMENT,
} from '../../../test/fakes/records'
import { createFakeRuntime, DAY_MS, NOW } from '../../../test/fakes/runtime'
import { EMPTY_NOTEBOOK } from '../domain/notebook'
import { findPlanLimit } from '../logic/plan'
import { createShare } from '../logic/sharing/createShare'
import { createBackup, restoreBackup } from './backup'

const publishedShare = {
  ...createShare(createFakeRuntime()),
  mayBeOnline: true,
  publication: { publishedAt: NOW, fingerprint: 'current' },
}
const revokedShare = { ...publishedShare, mayBeOnline: false, isRevoked: true }
const BACKUP_TIME = NOW - DAY_MS

const restoreOnto = (current, source) => restoreBackup(current, createBackup(source, BACKUP_TIME))

it('backs up no audio and no entitlement', () => {
  const { content } = buildNote({ content: { recordings: [buildRecording('a.m4a')] } })
  const notes = [buildNote({ content, unsavedContent: content })]
  const backup = createBackup(buildNotebook({ notes, entitlement: PRO_ENTITLEMENT }), NOW)
  expect(JSON.stringify(backup)).not.toMatch(/a\.m4a|isPro|receipt/)
})

describe('restoreBackup', () => {
  it('replaces the records and ends the batch', () => {
    const current = buildNotebook({ notes: [buildNote({ id: 'own' })], batch: { steps: [] } })
    const restored = restoreOnto(current, buildNotebook({ notes: [buildNote()] }))
    expect(restored).toMatchObject({ notes: [buildNote()], batch: undefined })
  })

  it('keeps the recordings of a note that is also in the backup', () => {
    const recordings = [buildRecording('a.m4a')]
    const current = buildNotebook({ notes: [buildNote({ content: { recordings } })] })
    expect(restoreOnto(current, current).notes[0].content.recordings).toEqual(recordings)
  })

  it('keeps a code that was reset on the device after the backup', () => {
    const share = { ...createShare(createFakeRuntime('reset')), resetAt: NOW }
    const restored = restoreOnto(
      buildNotebook({ students: [buildStudent({ share })] }),
      buildNotebook(),
    )
    expect(restored.students[0].share.token).toBe(share.token)
  })

  it('does not show a profile that was revoked on the device as published', () => {
    const buildWithShare = (share) => buildNotebook({ students: [buildStudent({ share })] })
    const current = buildWithShare({ ...publishedShare, publication: undefined, isRevoked: true })
    expect(
      restoreOnto(current, buildWithShare(publishedShare)).students[0].share.publication,
    ).toBeUndefined()
  })

  it('keeps the recovery code of a device that has made backups', () => {
    const current = buildNotebook({ settings: { recoveryCode: 'DEVICE', lastBackupAt: NOW } })
    const restored = restoreOnto(current, buildNotebook({ settings: { recoveryCode: 'FILE' } }))
    expect(restored.settings.recoveryCode).toBe('DEVICE')
  })

  it('keeps the entitlement and the unreadable values of the device', () => {
    const deviceState = { entitlement: PRO_ENTITLEMENT, unreadableValues: [{ id: 'value-1' }] }
    expect(restoreOnto(buildNotebook(deviceState), buildNotebook())).toMatchObject(deviceState)
  })

  it('dates the last backup from the file', () => {
    expect(restoreOnto(EMPTY_NOTEBOOK, buildNotebook()).settings.lastBackupAt).toBe(BACKUP_TIME)
  })

  it('restores a class beyond the plan as read-only', () => {
    const classes = [buildClass(), buildClass({ id: 'class-2', createdAt: NOW })]
    const restored = restoreOnto(
      EMPTY_NOTEBOOK,
      buildNotebook({ classes, entitlement: PRO_ENTITLEMENT }),
    )
    expect(restored.classes).toEqual(classes)
    expect(findPlanLimit(restored, { type: 'editClass', classId: 'class-2' }, NOW)).toBe(
      'readOnlyClass',
    )
  })

  it('keeps the credentials of a QR code and treats it as possibly published', () => {
    const { students } = restoreOnto(EMPTY_NOTEBOOK, buildNotebook())
    expect(students[0].share).toEqual({ ...buildStudent().share, mayBeOnline: true })
  })

  it('invalidates the fingerprint of a publication', () => {
    const source = buildNotebook({ students: [buildStudent({ share: publishedShare })] })
    expect(restoreOnto(EMPTY_NOTEBOOK, source).students[0].share.publication.fingerprint).toBe('')
  })

  it('keeps a profile revoked that this device revoked after the backup', () => {
    const current = buildNotebook({ students: [buildStudent({ share: revokedShare })] })
    expect(restoreOnto(current, buildNotebook()).students[0].share.isRevoked).toBe(true)
  })

  it('keeps a note link that was never revoked', () => {
    const source = buildNotebook({ notes: [buildNote({ share: publishedShare })] })
    expect(restoreOnto(EMPTY_NOTEBOOK, source).notes[0].share.token).toBe(publishedShare.token)
  })

  it.each([
    ['before the backup', undefined, revokedShare],
    ['on this device after the backup', revokedShare, publishedShare],
  ])('drops a note link revoked %s', (_, currentShare, backupShare) => {
    const current = buildNotebook({ notes: [buildNote({ share: currentShare })] })
    const source = buildNotebook({ notes: [buildNote({ share: backupShare })] })
    expect(restoreOnto(current, source).notes[0].share).toBeUndefined()
  })
})
