import { wording } from '@saywell/core/data/wording'
import { hasFeedback } from '@saywell/core/domain/sections'
import { findPreviousStepNote } from '@saywell/core/logic/followUp'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { Banner } from '../../ui/Banner'
import { Card } from '../../ui/Card'
import type { IconAction } from '../../ui/IconButton'
import { Column } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { StepRow } from '../followUp/StepRow'
import { SectionList } from '../notes/SectionList'
import { ClassAccessBanner } from '../plan/ClassAccessBanner'
import { RecordingControls } from '../recording/RecordingControls'
import { ThemeEditor } from '../themes/ThemeEditor'
import { SectionFields } from './SectionFields'
import { StructureBar } from './StructureBar'
import { TranscriptCard } from './TranscriptCard'
import type { NoteEditorModel } from './useNoteEditor'

interface NoteEditorProps {
  editor: NoteEditorModel
  subtitle: string
  actions: IconAction[]
  /** Shown above the fields. */
  toolbar: ReactNode
  /** Left of the record button. */
  secondaryButton: ReactNode
  /** Right of the record button. */
  primaryButton: ReactNode
}

/** The editing screen for a single note and for each step of a batch. */
export function NoteEditor({
  editor,
  subtitle,
  actions,
  toolbar,
  secondaryButton,
  primaryButton,
}: NoteEditorProps) {
  const { notebook, note, content, student, isReadOnly, editContent } = editor
  const previousStepNote = findPreviousStepNote(notebook.notes, note)
  const recipientCount = note.recipientIds?.length ?? 0
  const title =
    recipientCount > 0
      ? wording.notes.formatGroupTitle(recipientCount + 1)
      : getStudentLabel(notebook, student.id)

  if (isReadOnly) {
    return (
      <Screen title={title} subtitle={subtitle} actions={actions}>
        <ClassAccessBanner classId={student.classId} />
        {editor.isStored && <TranscriptCard editor={editor} />}
        {hasFeedback(content.sections) && (
          <Card>
            <SectionList sections={content.sections} />
          </Card>
        )}
      </Screen>
    )
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={actions}
      scrollResetKey={note.id}
      footer={
        <RecordingControls
          noteId={note.id}
          onStart={() => editContent((current) => current)}
          leftButton={secondaryButton}
          rightButton={primaryButton}
        />
      }
    >
      <Column>
        {toolbar}
        {recipientCount > 0 && (
          <Banner icon={Users} message={wording.notes.formatGroupHint(student.firstName)} />
        )}
        {recipientCount === 0 && previousStepNote && (
          <StepRow note={previousStepNote} caption={wording.students.previousStep} isCompact />
        )}
        <TranscriptCard editor={editor} />
        <StructureBar key={note.id} editor={editor} />
        <SectionFields editor={editor} />
      </Column>
      <ThemeEditor
        key={note.id}
        themes={content.themes}
        sections={content.sections}
        editContent={editContent}
      />
    </Screen>
  )
}
