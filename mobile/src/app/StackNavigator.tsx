import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { AssignmentDetailScreen } from '../features/assignments/AssignmentDetailScreen'
import { AssignmentEditorScreen } from '../features/assignments/AssignmentEditorScreen'
import { BackupScreen } from '../features/backup/BackupScreen'
import { RestoreScreen } from '../features/backup/RestoreScreen'
import { BatchScreen } from '../features/batch/BatchScreen'
import { BatchSetupScreen } from '../features/batch/BatchSetupScreen'
import { ClassDetailScreen } from '../features/classes/ClassDetailScreen'
import { ClassEditorScreen } from '../features/classes/ClassEditorScreen'
import { CoverageScreen } from '../features/coverage/CoverageScreen'
import { NoteEditorScreen } from '../features/editor/NoteEditorScreen'
import { StudentPickerScreen } from '../features/notes/StudentPickerScreen'
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen'
import { StickersScreen } from '../features/printing/StickersScreen'
import { ReportScreen } from '../features/reports/ReportScreen'
import { RosterImportScreen } from '../features/roster/RosterImportScreen'
import { SettingsScreen } from '../features/settings/SettingsScreen'
import { ClassPublishingScreen } from '../features/sharing/ClassPublishingScreen'
import { ProfilePreviewScreen } from '../features/sharing/ProfilePreviewScreen'
import { StudentEditorScreen } from '../features/students/StudentEditorScreen'
import { StudentProfileScreen } from '../features/students/StudentProfileScreen'
import { ClassThemeScreen } from '../features/themes/ClassThemeScreen'
import { useApp } from '../store/useApp'
import type { StackParams } from './routes'
import { TabNavigator } from './TabNavigator'
import { useColors } from './theme'

const Stack = createNativeStackNavigator<StackParams>()

export function StackNavigator() {
  const { canvas } = useColors()
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  )
  const hasCompletedOnboarding = useStore(
    useApp().notebookState,
    (state) => state.notebook.settings.hasCompletedOnboarding,
  )

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
            <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
            <Stack.Screen name="Coverage" component={CoverageScreen} />
            <Stack.Screen name="ClassTheme" component={ClassThemeScreen} />
            <Stack.Screen name="ClassPublishing" component={ClassPublishingScreen} />
            <Stack.Screen name="RosterImport" component={RosterImportScreen} />
            <Stack.Screen name="Stickers" component={StickersScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="StudentEditor" component={StudentEditorScreen} />
            <Stack.Screen name="StudentProfile" component={StudentProfileScreen} />
            <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
            <Stack.Screen name="AssignmentEditor" component={AssignmentEditorScreen} />
            <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
            <Stack.Screen name="StudentPicker" component={StudentPickerScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="BatchSetup" component={BatchSetupScreen} />
            <Stack.Screen name="Batch" component={BatchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
