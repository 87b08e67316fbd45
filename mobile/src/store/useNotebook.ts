import { NavigationContext } from '@react-navigation/native'
import type { Notebook } from '@saywell/core/domain/notebook'
import { use, useCallback, useSyncExternalStore } from 'react'
import { createStore } from 'zustand'
import { useApp } from './useApp'

const pauseCount = createStore(() => 0)

/** Re-renders subscribers once when `task` ends, instead of after each of its commits. */
export async function runWithRenderingPaused<Result>(
  task: () => Result | Promise<Result>,
): Promise<Result> {
  pauseCount.setState((count) => count + 1)
  try {
    return await task()
  } finally {
    pauseCount.setState((count) => count - 1)
  }
}

/**
 * Re-renders when the selected value changes identity. A screen below the top of the stack waits
 * until it regains focus.
 */
export function useNotebookSelector<Value>(selectValue: (notebook: Notebook) => Value): Value {
  const { notebookState, store } = useApp()
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (notify: () => void) => {
      function notifyIfVisible() {
        if (pauseCount.getState() === 0 && (navigation?.isFocused() ?? true)) notify()
      }
      const subscriptions = [
        notebookState.subscribe(notifyIfVisible),
        pauseCount.subscribe(notifyIfVisible),
        navigation?.addListener('focus', notify),
      ]
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe?.()
      }
    },
    [navigation, notebookState],
  )
  return useSyncExternalStore(subscribe, () => selectValue(store.getNotebook()))
}

export function useNotebook(): Notebook {
  return useNotebookSelector((notebook) => notebook)
}
