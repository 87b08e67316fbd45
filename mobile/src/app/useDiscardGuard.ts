import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { wording } from '@saywell/core/data/wording'
import { useRef } from 'react'
import { requestConfirmation } from '../ui/sheets/requestConfirmation'

export function confirmDiscard(message = wording.common.discardMessage): Promise<boolean> {
  const { discardTitle, discard } = wording.common
  return requestConfirmation({
    title: discardTitle,
    message,
    confirmLabel: discard,
    isDestructive: true,
  })
}

/** Confirms before the screen closes with unsaved input. Call the result to skip the confirmation. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation()
  const isClosingAllowed = useRef(false)

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingAllowed.current) {
      navigation.dispatch(data.action)
      return
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })

  return function allowClosing() {
    isClosingAllowed.current = true
  }
}
