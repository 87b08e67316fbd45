import { wording } from '@saywell/core/data/wording'
import { formatShortDate } from '@saywell/core/logic/dates'
import { isPro } from '@saywell/core/logic/plan'
import { restorePurchases } from '@saywell/core/store/billing'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { getErrorMessage } from '../../app/getErrorMessage'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { ListRow } from '../../ui/ListRow'
import { showSnackbar } from '../../ui/Snackbar'
import { requestUpgrade } from './requestUpgrade'

const text = wording.plan

export function PlanSettings() {
  const app = useApp()
  const notebook = useNotebook()
  const hasPro = isPro(notebook, useNow())
  const { expiresAt } = notebook.entitlement

  async function restoreAndDescribe(): Promise<string> {
    if (!app.billing) return text.unavailable
    try {
      return (await restorePurchases({ ...app, billing: app.billing }))
        ? text.activated
        : text.nothingToRestore
    } catch (error) {
      return getErrorMessage(error, text.storeFailed)
    }
  }
  const restoreAction = useAction(async () => showSnackbar(await restoreAndDescribe()))

  return (
    <Group label={text.title}>
      <RowCard>
        {hasPro ? (
          <ListRow
            icon={BadgeCheck}
            title={text.pro}
            subtitle={
              expiresAt === undefined ? undefined : text.formatExpiry(formatShortDate(expiresAt))
            }
          />
        ) : (
          <ListRow
            icon={BadgeCheck}
            title={text.free}
            subtitle={text.freeHint}
            badge={{ label: text.upgrade, color: 'accent' }}
            onPress={() => void requestUpgrade()}
          />
        )}
        <ListRow icon={RotateCcw} title={text.restore} onPress={restoreAction.run} />
      </RowCard>
    </Group>
  )
}
