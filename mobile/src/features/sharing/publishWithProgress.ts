import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { publishProfiles, type PublishResult } from '@saywell/core/store/sharing/publish'
import type { AppContext } from '../../store/createAppContext'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { getSharingContext } from './getSharingContext'

export function publishWithProgress(
  app: AppContext,
  students: readonly Student[],
): Promise<PublishResult[]> {
  const studentIds = students.map(({ id }) => id)
  return runWithProgress(wording.sharing.publishing, (onProgress) =>
    publishProfiles(getSharingContext(app), studentIds, (count) =>
      onProgress(count / studentIds.length),
    ),
  )
}
