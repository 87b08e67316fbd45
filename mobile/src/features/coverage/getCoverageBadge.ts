import { wording } from '@saywell/core/data/wording'
import type { Notebook } from '@saywell/core/domain/notebook'
import { getLastFeedbackTime, hasRecentFeedback } from '@saywell/core/logic/coverage'
import { formatRelativeDay } from '@saywell/core/logic/dates'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import type { BadgeProps } from '../../ui/Badge'

export function getCoverageBadge(notebook: Notebook, studentId: string, now: number): BadgeProps {
  const lastFeedbackTime = getLastFeedbackTime(notebook, studentId)
  if (lastFeedbackTime === undefined) return { label: wording.coverage.noFeedback }
  const label = formatRelativeDay(lastFeedbackTime, now)
  return hasRecentFeedback(notebook, studentId, now)
    ? { label, icon: Check, color: 'strengths' }
    : { label, icon: Clock, color: 'growthAreas' }
}
