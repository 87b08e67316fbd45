import { EMPTY_NOTEBOOK, type Notebook } from '../domain/notebook'
import type { Settings } from '../domain/settings'

export function updateSettings(notebook: Notebook, patch: Partial<Settings>): Notebook {
  return { ...notebook, settings: { ...notebook.settings, ...patch } }
}

export function acknowledgeUnreadableValues(notebook: Notebook): Notebook {
  const unreadableValues = notebook.unreadableValues.map((value) => ({
    ...value,
    isAcknowledged: true,
  }))
  return { ...notebook, unreadableValues }
}

/** Keeps only the entitlement, which belongs to the teacher's store account. */
export function clearNotebook({ entitlement }: Notebook): Notebook {
  return { ...EMPTY_NOTEBOOK, entitlement }
}
