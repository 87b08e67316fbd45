import { expect, vi } from 'vitest'
import { CLOUD_TIMEOUT_MS } from '../../core/src/logic/sharing/cloudTimeout'
import { getProfileStatus } from '../../core/src/logic/sharing/status'

/** The helpers below act on the first student and the first note of a SharingContext. */
export const STUDENT_ID = 'student-1'
export const NOTE_ID = 'note-1'

export const OFFLINE_NETWORK = { isOnline: async () => false }

export const getShare = ({ store }) => store.getNotebook().students[0].share

export function getStatus({ store, runtime }) {
  const notebook = store.getNotebook()
  return getProfileStatus(notebook, notebook.students[0], runtime.getTime())
}

export function editStrengths({ store }, strengths) {
  store.update((notebook) => {
    const [note, ...otherNotes] = notebook.notes
    const content = { ...note.content, sections: { ...note.content.sections, strengths } }
    return {
      ...notebook,
      notes: [{ ...note, content, updatedAt: note.updatedAt + 1 }, ...otherNotes],
    }
  })
}

/** Needs fake timers. Returns a function that delivers the request after its timeout. */
export async function expectTimeout({ cloud }, method, startOperation) {
  const stalledRequest = cloud.stallNextRequest(method)
  const assertion = expect(startOperation()).rejects.toMatchObject({ reason: 'timeout' })
  const deliverRequest = await stalledRequest
  await vi.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS)
  await assertion
  return async () => {
    deliverRequest()
    await vi.advanceTimersByTimeAsync(0)
  }
}
