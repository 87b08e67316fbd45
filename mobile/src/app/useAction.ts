import { NavigationContext } from '@react-navigation/native'
import { PlanLimitError } from '@saywell/core/domain/errors'
import { use } from 'react'
import { requestUpgrade } from '../features/plan/requestUpgrade'
import { showSnackbar } from '../ui/Snackbar'
import { getErrorMessage } from './getErrorMessage'
import { useExclusiveTask } from './useExclusiveTask'

/**
 * A plan limit opens the Upgrade sheet, and `action` runs again after a purchase. Any other error
 * is shown in a snackbar. Never rejects.
 */
export async function performAction(action: () => unknown): Promise<void> {
  try {
    await action()
  } catch (error) {
    if (!(error instanceof PlanLimitError)) showSnackbar(getErrorMessage(error))
    else if (await requestUpgrade(error.limit)) await performAction(action)
  }
}

/** `performAction` for a button. It ignores a press while running or once the screen is closing. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const navigation = use(NavigationContext)
  const { runTask, isRunning } = useExclusiveTask()

  function run(...args: Args) {
    if (navigation && !navigation.isFocused()) return
    void runTask(() => performAction(() => action(...args)))
  }

  return { run, isRunning }
}
