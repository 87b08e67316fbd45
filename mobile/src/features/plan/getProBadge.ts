import { wording } from '@saywell/core/data/wording'
import { isPro } from '@saywell/core/logic/plan'
import type { AppContext } from '../../store/createAppContext'
import type { BadgeProps } from '../../ui/Badge'

/** Marks a Pro feature for a teacher on the free plan. */
export function getProBadge({
  store,
  runtime,
}: Pick<AppContext, 'store' | 'runtime'>): BadgeProps | undefined {
  return isPro(store.getNotebook(), runtime.getTime())
    ? undefined
    : { label: wording.plan.badge, color: 'accent' }
}
