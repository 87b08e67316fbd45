import { wording } from '@saywell/core/data/wording'
import Users from 'lucide-react-native/icons/users'
import { useStackNavigation } from '../../app/routes'
import { useNotebook } from '../../store/useNotebook'
import { EmptyState } from '../../ui/EmptyState'

export function NoClassesState() {
  const navigation = useStackNavigation()
  const hasArchivedClasses = useNotebook().classes.length > 0
  return (
    <EmptyState
      icon={Users}
      title={hasArchivedClasses ? wording.classes.allArchivedTitle : wording.dashboard.emptyTitle}
      hint={hasArchivedClasses ? wording.classes.allArchivedHint : wording.dashboard.emptyHint}
      action={{
        label: wording.dashboard.createClass,
        onPress: () => navigation.navigate('ClassEditor', {}),
      }}
    />
  )
}
