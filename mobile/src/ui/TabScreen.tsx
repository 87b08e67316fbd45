import { wording } from '@saywell/core/data/wording'
import { listActiveClasses } from '@saywell/core/logic/queries'
import Mic from 'lucide-react-native/icons/mic'
import Settings from 'lucide-react-native/icons/settings'
import { useStackNavigation } from '../app/routes'
import { createStyles, RADIUS, SPACING } from '../app/theme'
import { useNotebook } from '../store/useNotebook'
import { Icon } from './Icon'
import { Screen, type ScreenProps } from './Screen'
import { Touchable } from './Touchable'

/** A `Screen` with the Settings gear and the floating "New feedback" button. */
export function TabScreen(props: Omit<ScreenProps, 'actions' | 'placement' | 'floatingButton'>) {
  const styles = useStyles()
  const navigation = useStackNavigation()
  const hasActiveClass = listActiveClasses(useNotebook()).length > 0
  const settingsAction = {
    icon: Settings,
    label: wording.settings.title,
    onPress: () => navigation.navigate('Settings'),
  }
  return (
    <Screen
      {...props}
      placement="tab"
      actions={[settingsAction]}
      floatingButton={
        hasActiveClass && (
          <Touchable
            label={wording.dashboard.newFeedback}
            onPress={() => navigation.navigate('StudentPicker')}
            style={styles.floatingButton}
          >
            <Icon icon={Mic} color="onAccent" size={26} />
          </Touchable>
        )
      }
    />
  )
}

const useStyles = createStyles((colors) => ({
  floatingButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    width: 64,
    height: 64,
    marginRight: SPACING.xs,
    borderWidth: 3,
    borderColor: colors.canvas,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(16, 32, 27, 0.25)',
  },
}))
