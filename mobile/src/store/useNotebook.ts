import { NavigationContext } from '@react-navigation/native'
import type { Notebook } from '@saywell/core/domain/notebook'
import { use, useCallback, useSyncExternalStore } from 'react'
import { useApp } from './useApp'

/**
 * Re-renders when the selected value changes identity. A screen below the top of the stack waits
 * until it regains focus.
 */
export function useNotebookSelector<Value>(selectValue: (notebook: Notebook) => Value): Value {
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
  return useSyncExternalStore(subscribe, () => selectValue(store.getNotebook()))
}

export function useNotebook(): Notebook {
  return useNotebookSelector((notebook) => notebook)
}
