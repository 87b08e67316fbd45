import { wording } from '@saywell/core/data/wording'
import type { ShareStatus } from '@saywell/core/logic/sharing/status'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { BadgeProps } from '../../ui/Badge'

const labels = wording.sharing.statuses

export const STATUS_BADGES: Record<ShareStatus, Required<BadgeProps>> = {
  notShared: { label: labels.notShared, icon: Lock, color: 'textMuted' },
  shared: { label: labels.shared, icon: Check, color: 'strengths' },
  needsUpdate: { label: labels.needsUpdate, icon: RefreshCw, color: 'growthAreas' },
}
