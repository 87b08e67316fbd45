import type { Notebook } from '../../domain/notebook'
import type { Share } from '../../domain/share'
import { updateById } from '../records'

export function findShare({ students, notes }: Notebook, token: string): Share | undefined {
  const hasToken = ({ share }: { share?: Share }) => share?.token === token
  return (students.find(hasToken) ?? notes.find(hasToken))?.share
}

/** Returns `notebook` itself if no student or note has `token`. */
export function patchShare(notebook: Notebook, token: string, patch: Partial<Share>): Notebook {
  const student = notebook.students.find(({ share }) => share.token === token)
  if (student) {
    const patched = { ...student, share: { ...student.share, ...patch } }
    return { ...notebook, students: updateById(notebook.students, student.id, () => patched) }
  }
  const note = notebook.notes.find(({ share }) => share?.token === token)
  if (note?.share) {
    const patched = { ...note, share: { ...note.share, ...patch } }
    return { ...notebook, notes: updateById(notebook.notes, note.id, () => patched) }
  }
  return notebook
}

/** The state of a share whose record is confirmed to be deleted. */
export const UNPUBLISHED_STATE = {
  publication: undefined,
  mayBeOnline: false,
  ownerUid: undefined,
} satisfies Partial<Share>

export function markOwnedSharesUnpublished(notebook: Notebook, ownerUid: string): Notebook {
  const markRecord = <Item extends { share?: Share }>(record: Item): Item =>
    record.share?.ownerUid === ownerUid
      ? { ...record, share: { ...record.share, ...UNPUBLISHED_STATE } }
      : record
  return {
    ...notebook,
    students: notebook.students.map(markRecord),
    notes: notebook.notes.map(markRecord),
  }
}
