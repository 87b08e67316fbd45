import { wording } from '@saywell/core/data/wording'
import Mic from 'lucide-react-native/icons/mic'
import { EmptyState } from '../../ui/EmptyState'

export function NoNotesState() {
  return <EmptyState icon={Mic} title={wording.notes.emptyTitle} hint={wording.notes.emptyHint} />
}
