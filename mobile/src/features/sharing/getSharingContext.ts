import { CloudUnavailableError } from '@saywell/core/domain/errors'
import type { SharingContext } from '@saywell/core/store/sharing/context'
import type { AppContext } from '../../store/createAppContext'

/** Throws `CloudUnavailableError` in a build without Firebase settings. */
export function getSharingContext(app: AppContext): SharingContext {
  if (!app.cloud) throw new CloudUnavailableError()
  return { ...app, cloud: app.cloud }
}
