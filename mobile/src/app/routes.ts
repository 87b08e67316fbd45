import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { NoteFilters } from '@saywell/core/logic/search'

export type TabParams = {
  Dashboard: undefined
  Classes: undefined
  Notes: NoteFilters | undefined
}

export type StackParams = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  ClassEditor: { classId?: string }
  ClassDetail: { classId: string }
  Coverage: { classId: string }
  ClassTheme: { classId: string; theme: string }
  ClassPublishing: { classId: string }
  RosterImport: { classId: string }
  Stickers: { classId: string; assignmentId?: string }
  Report: { classId: string; studentId?: string }
  StudentEditor: { classId: string; studentId?: string }
  StudentProfile: { studentId: string }
  ProfilePreview: { studentId: string }
  AssignmentEditor: { classId: string; assignmentId?: string }
  AssignmentDetail: { assignmentId: string }
  StudentPicker: undefined
  /** If no note has `noteId`, the editor starts a new one from the other parameters. */
  NoteEditor: { noteId: string; studentId: string; assignmentId?: string; recipientIds?: string[] }
  BatchSetup: { classId: string; assignmentId?: string; studentIds?: string[] }
  Batch: undefined
  Settings: undefined
  Backup: undefined
  Restore: undefined
}

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>()
}
