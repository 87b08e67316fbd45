import { wording } from '@saywell/core/data/wording'
import { findPlanLimit } from '@saywell/core/logic/plan'
import { findById } from '@saywell/core/logic/records'
import { unarchiveClass } from '@saywell/core/store/classes'
import Archive from 'lucide-react-native/icons/archive'
import Lock from 'lucide-react-native/icons/lock'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Banner } from '../../ui/Banner'
import { requestUpgrade } from './requestUpgrade'

/** Says that a class is archived or read-only, and offers the way to change that. */
export function ClassAccessBanner({ classId }: { classId: string }) {
  const { store, runtime } = useApp()
  const notebook = useNotebook()
  const limit = findPlanLimit(notebook, { type: 'editClass', classId }, useNow())
  const unarchiveAction = useAction(() =>
    store.commit((current) => unarchiveClass(current, classId, runtime.getTime())),
  )

  if (findById(notebook.classes, classId)?.isArchived) {
    return (
      <Banner
        icon={Archive}
        message={wording.classes.archivedNotice}
        action={{ label: wording.classes.unarchive, onPress: unarchiveAction.run }}
      />
    )
  }
  if (!limit) return null
  return (
    <Banner
      icon={Lock}
      message={wording.plan.reasons[limit]}
      action={{ label: wording.plan.upgrade, onPress: () => void requestUpgrade(limit) }}
    />
  )
}
