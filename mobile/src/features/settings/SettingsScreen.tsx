import { wording } from '@saywell/core/data/wording'
import { Screen } from '../../ui/Screen'
import { PlanSettings } from '../plan/PlanSettings'
import { AccountSettings } from '../sharing/AccountSettings'
import { DataSettings } from './DataSettings'
import { FeedbackSettings } from './FeedbackSettings'

export function SettingsScreen() {
  return (
    <Screen title={wording.settings.title}>
      <FeedbackSettings />
      <PlanSettings />
      <AccountSettings />
      <DataSettings />
    </Screen>
  )
}
