import { type StackParams, useStackNavigation } from '../../app/routes'
import { useApp } from '../../store/useApp'

/** Returns a function that opens the Note editor on a new note. */
export function useStartNote() {
  const navigation = useStackNavigation()
  const { runtime } = useApp()
  return function startNote(params: Omit<StackParams['NoteEditor'], 'noteId'>) {
    if (navigation.isFocused()) {
      navigation.navigate('NoteEditor', { noteId: runtime.createId(), ...params })
    }
  }
}
