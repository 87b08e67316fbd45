import { assertPlanAllows, type PlanOperation } from '@saywell/core/logic/plan'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'

/** Returns a function that calls `onAllowed` if the plan allows `operation`, or after an upgrade. */
export function usePlanGate(): (operation: PlanOperation, onAllowed: () => void) => void {
  const { store, runtime } = useApp()
  return useAction((operation: PlanOperation, onAllowed: () => void) => {
    assertPlanAllows(store.getNotebook(), operation, runtime.getTime())
    onAllowed()
  }).run
}
