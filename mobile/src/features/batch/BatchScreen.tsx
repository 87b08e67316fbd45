import { useNotebookSelector } from '../../store/useNotebook'
import { BatchStepEditor } from './BatchStepEditor'
import { BatchSummary } from './BatchSummary'

export function BatchScreen() {
  const batch = useNotebookSelector((notebook) => notebook.batch)
  if (!batch) return null
  const step = batch.steps[batch.stepIndex]
  return step ? <BatchStepEditor batch={batch} step={step} /> : <BatchSummary batch={batch} />
}
