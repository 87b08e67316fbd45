import { wording } from '@saywell/core/data/wording'
import type { Batch } from '@saywell/core/domain/batch'
import { summarizeBatch } from '@saywell/core/logic/batchSummary'
import { getWorkingContent, isReadyToFinalize } from '@saywell/core/logic/notes/content'
import { findById } from '@saywell/core/logic/records'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import { endBatch, setBatchStepIndex } from '@saywell/core/store/batch'
import { saveFinalNotes } from '@saywell/core/store/saveNotes'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useStore } from 'zustand'
import { useStackNavigation } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Group } from '../../ui/Group'
import { Row } from '../../ui/layout'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { DraftReviewCard } from './DraftReviewCard'

const text = wording.batch

export function BatchSummary({ batch }: { batch: Batch }) {
  const app = useApp()
  const navigation = useStackNavigation()
  const notebook = useNotebook()
  const { jobs } = useStore(app.dictationState)
  const { savedCount, skippedStudentIds, reviewNotes } = summarizeBatch(notebook, batch)
  const findJob = (noteId: string) => jobs.find((job) => job.noteId === noteId)
  const readyNoteIds = reviewNotes
    .filter((note) => !findJob(note.id) && isReadyToFinalize(getWorkingContent(note)))
    .map(({ id }) => id)

  const goToStep = (stepIndex: number) =>
    app.store.update((current) => setBatchStepIndex(current, stepIndex))
  const finalizeAction = useAction(() => saveFinalNotes(app, readyNoteIds))

  function finishBatch() {
    navigation.goBack()
    app.store.update(endBatch)
  }

  return (
    <Screen
      title={text.summaryTitle}
      subtitle={findById(notebook.classes, batch.classId)?.name}
      footer={
        <Row>
          <Button
            variant={reviewNotes.length > 0 ? 'secondary' : 'primary'}
            label={wording.common.done}
            onPress={finishBatch}
            isFlexible
          />
          {readyNoteIds.length > 0 && (
            <Button
              label={text.formatFinalize(readyNoteIds.length)}
              onPress={finalizeAction.run}
              isFlexible
            />
          )}
        </Row>
      }
    >
      <Row>
        <Chip
          icon={ChevronLeft}
          label={text.previous}
          onPress={() => goToStep(batch.steps.length - 1)}
        />
      </Row>
      <RowCard>
        <ListRow
          icon={CircleCheck}
          title={text.formatSummary(savedCount, skippedStudentIds.length)}
        />
      </RowCard>
      {reviewNotes.length > 0 && (
        <Group label={text.review}>
          {reviewNotes.map((note) => (
            <DraftReviewCard
              key={note.id}
              note={note}
              studentLabel={getStudentLabel(notebook, note.studentId)}
              progress={findJob(note.id)?.progress}
            />
          ))}
        </Group>
      )}
      {skippedStudentIds.length > 0 && (
        <Group label={text.skipped}>
          <RowCard>
            {skippedStudentIds.map((studentId) => (
              <ListRow
                key={studentId}
                title={getStudentLabel(notebook, studentId)}
                onPress={() =>
                  goToStep(batch.steps.findIndex((step) => step.studentId === studentId))
                }
              />
            ))}
          </RowCard>
        </Group>
      )}
    </Screen>
  )
}
