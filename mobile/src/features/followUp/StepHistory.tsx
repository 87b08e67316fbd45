import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { formatShortDate } from '@saywell/core/logic/dates'
import { findCurrentStepNote, listMetStepNotes } from '@saywell/core/logic/followUp'
import { useState } from 'react'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { StepRow } from './StepRow'

const COLLAPSED_STEP_COUNT = 2

function renderStep(note: Note) {
  return <StepRow key={note.id} note={note} caption={formatShortDate(note.createdAt)} />
}

/** `notes` are one student's, newest first. */
export function StepHistory({ notes }: { notes: readonly Note[] }) {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_STEP_COUNT)
  const currentNote = findCurrentStepNote(notes)
  const metNotes = listMetStepNotes(notes)
  return (
    <>
      {currentNote && (
        <Group label={wording.students.currentStep}>
          <RowCard>{renderStep(currentNote)}</RowCard>
        </Group>
      )}
      {metNotes.length > 0 && (
        <Group label={wording.students.metSteps}>
          <RowCard>
            {metNotes.slice(0, visibleCount).map(renderStep)}
            {metNotes.length > visibleCount && (
              <Button
                variant="text"
                label={wording.students.formatShowAll(metNotes.length)}
                onPress={() => setVisibleCount(Infinity)}
              />
            )}
          </RowCard>
        </Group>
      )}
    </>
  )
}
