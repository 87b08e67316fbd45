import { wording } from '@saywell/core/data/wording'
import { assertPlanAllows } from '@saywell/core/logic/plan'
import { listStudents } from '@saywell/core/logic/queries'
import type { AppContext } from '../../store/createAppContext'
import { requestChoice } from '../../ui/sheets/requestChoice'
import { getSharingContext } from '../sharing/getSharingContext'
import { publishWithProgress } from '../sharing/publishWithProgress'

const text = wording.printing

/**
 * Checks the plan, and offers to publish the class's unpublished profiles.
 * Returns the viewer address to print, or undefined if the teacher cancels.
 */
export async function prepareQrCodes(
  app: AppContext,
  classId: string,
): Promise<string | undefined> {
  const notebook = app.store.getNotebook()
  assertPlanAllows(notebook, { type: 'qrExport' }, app.runtime.getTime())
  const { viewerUrl } = getSharingContext(app).cloud
  const unpublished = listStudents(notebook, classId).filter(({ share }) => !share.publication)
  if (unpublished.length === 0) return viewerUrl

  const revokedCount = unpublished.filter(({ share }) => share.isRevoked).length
  const choice = await requestChoice(text.unpublishedTitle, [
    {
      value: 'publish',
      label: text.publishAndPrint,
      hint: revokedCount > 0 ? text.formatRevoked(revokedCount) : undefined,
    },
    { value: 'print', label: text.printAnyway, hint: text.formatUnpublished(unpublished.length) },
  ])
  if (choice?.value === 'publish') {
    for (const result of await publishWithProgress(app, unpublished)) {
      if (result.outcome === 'failed') throw result.error
    }
  }
  return choice && viewerUrl
}
