import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { wording } from '@saywell/core/data/wording'
import House from 'lucide-react-native/icons/house'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Users from 'lucide-react-native/icons/users'
import { Platform, View } from 'react-native'
import { ClassListScreen } from '../features/classes/ClassListScreen'
import { DashboardScreen } from '../features/dashboard/DashboardScreen'
import { SearchScreen } from '../features/search/SearchScreen'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import type { TabParams } from './routes'
import { CONTENT_COLUMN, createStyles, RADIUS, SPACING } from './theme'

const Tab = createBottomTabNavigator<TabParams>()

/** React Native maps `tab` to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const TABS = [
  { name: 'Dashboard', label: wording.dashboard.title, icon: House },
  { name: 'Classes', label: wording.classes.title, icon: Users },
  { name: 'Notes', label: wording.search.title, icon: NotebookText },
] as const

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  return (
    <View style={[styles.band, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routeNames[state.index] === name
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} color={isSelected ? 'band' : 'onBandMuted'} />
              </View>
              <Text
                variant="tab"
                color={isSelected ? 'onBand' : 'onBandMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Classes" component={ClassListScreen} />
      <Tab.Screen name="Notes" component={SearchScreen} />
    </Tab.Navigator>
  )
}

const useStyles = createStyles((colors) => ({
  band: { backgroundColor: colors.band },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.band,
  },
  selectedIndicator: { backgroundColor: colors.onBandMuted },
}))
