import { NavigationContext } from '@react-navigation/native'
import type { Notebook } from '@saywell/core/domain/notebook'
import { use, useCallback, useSyncExternalStore } from 'react'
import { useApp } from './useApp'

/** A screen below the top of the stack does not re-render on changes until it regains focus. */
export function useNotebook(): Notebook {
  const { notebookState, store } = useApp()
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (notify: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', notify)
      const unsubscribe = notebookState.subscribe(() => {
        if (!navigation || navigation.isFocused()) notify()
      })
      return () => {
        removeFocusListener?.()
        unsubscribe()
      }
    },
    [navigation, notebookState],
  )
  return useSyncExternalStore(subscribe, store.getNotebook)
}
