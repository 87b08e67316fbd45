import { differenceBy } from 'es-toolkit'
import type { Notebook } from '../../domain/notebook'
import type { Share } from '../../domain/share'
import type { NotebookChange } from '../../ports/notebookStore'

/** The profiles and note links that are, or after a failed request may be, online. */
export function listOnlineShares({ students, notes }: Notebook): Share[] {
  return [...students, ...notes].flatMap(({ share }) => (share?.mayBeOnline ? share : []))
}

/** The online shares that could no longer be revoked from this device after `change`. */
export function listRemovedShares(notebook: Notebook, change: NotebookChange): Share[] {
  const remainingShares = listOnlineShares(change(notebook))
  return differenceBy(listOnlineShares(notebook), remainingShares, ({ token }) => token)
}
