import { wording } from '@saywell/core/data/wording'
import type { Batch, BatchStep } from '@saywell/core/domain/batch'
import { formatBatchProgress } from '@saywell/core/logic/batchSummary'
import { findById } from '@saywell/core/logic/records'
import { advanceBatch, setBatchStepIndex } from '@saywell/core/store/batch'
import { saveBatchStep } from '@saywell/core/store/saveNotes'
import CheckCheck from 'lucide-react-native/icons/check-check'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebookSelector } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { Column, Row } from '../../ui/layout'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { NoteEditor } from '../editor/NoteEditor'
import { useNoteEditor } from '../editor/useNoteEditor'
import { useNoteMenuAction } from '../editor/useNoteMenuAction'

function SkipButton({ step }: { step: BatchStep }) {
  const { store } = useApp()
  return (
    <Button
      variant="secondary"
      label={wording.common.skip}
      onPress={() => store.update((notebook) => advanceBatch(notebook, step.noteId, step))}
      isFlexible
    />
  )
}

function SaveButton({ noteId, isDisabled }: { noteId: string; isDisabled: boolean }) {
  const app = useApp()
  const saveAction = useAction(() => saveBatchStep(app, noteId))
  return (
    <Button
      label={wording.batch.saveAndNext}
      isDisabled={isDisabled}
      onPress={saveAction.run}
      isFlexible
    />
  )
}

export function BatchStepEditor({ batch, step }: { batch: Batch; step: BatchStep }) {
  const app = useApp()
  const { assignmentId, tone, stepIndex } = batch
  const editor = useNoteEditor({ id: step.noteId, studentId: step.studentId, assignmentId, tone })
  const subtitle = useNotebookSelector(({ assignments, classes }) =>
    wording.common.joinDetails(
      findById(assignments, assignmentId)?.title,
      findById(classes, batch.classId)?.name,
    ),
  )
  const menuAction = useNoteMenuAction(editor)
  const progressLabel = formatBatchProgress(batch)
  const goToStep = (index: number) =>
    app.store.update((notebook) => setBatchStepIndex(notebook, index))
  const finishAction = {
    icon: CheckCheck,
    label: wording.batch.finish,
    onPress: () => goToStep(batch.steps.length),
  }

  return (
    <NoteEditor
      editor={editor}
      subtitle={subtitle}
      actions={editor.isStored ? [menuAction, finishAction] : [finishAction]}
      toolbar={
        <Row gap="md">
          {stepIndex > 0 && (
            <Chip
              icon={ChevronLeft}
              label={wording.batch.previous}
              onPress={() => goToStep(stepIndex - 1)}
            />
          )}
          <Column isFlexible>
            <ProgressBar label={progressLabel} value={stepIndex + 1} max={batch.steps.length} />
          </Column>
          <Text aria-live="polite" variant="label" color="textMuted" isTabular>
            {progressLabel}
          </Text>
        </Row>
      }
      secondaryButton={<SkipButton key={`skip-${step.noteId}`} step={step} />}
      primaryButton={
        <SaveButton
          key={`save-${step.noteId}`}
          noteId={step.noteId}
          isDisabled={!editor.isStored}
        />
      }
    />
  )
}
