import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useApp } from './useApp'

function subscribeToAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify)
  return () => subscription.remove()
}

/** The time of this render. Re-renders when the app returns to the foreground. */
export function useNow(): number {
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  return useApp().runtime.getTime()
}
