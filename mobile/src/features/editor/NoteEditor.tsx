import { wording } from '@saywell/core/data/wording'
import { hasFeedback } from '@saywell/core/domain/sections'
import { findPreviousStepNote } from '@saywell/core/logic/followUp'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useNotebookSelector } from '../../store/useNotebook'
import { AfterFirstPaint } from '../../ui/AfterFirstPaint'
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
import { type NoteEditorModel, useEditedContent } from './useNoteEditor'

function PreviousStep({ editor }: { editor: NoteEditorModel }) {
  const stepNote = useNotebookSelector((notebook) =>
    findPreviousStepNote(notebook.notes, editor.selectNote(notebook)),
  )
  return stepNote && <StepRow note={stepNote} caption={wording.students.previousStep} isCompact />
}

function ReadOnlySections({ editor }: { editor: NoteEditorModel }) {
  const sections = useEditedContent(editor, (content) => content.sections)
  return (
    hasFeedback(sections) && (
      <Card>
        <SectionList sections={sections} />
      </Card>
    )
  )
}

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
  const { noteId, student, isReadOnly, selectNote, editContent } = editor
  const recipientCount = useNotebookSelector(
    (notebook) => selectNote(notebook).recipientIds?.length ?? 0,
  )
  const studentLabel = useNotebookSelector((notebook) => getStudentLabel(notebook, student.id))
  const title =
    recipientCount > 0 ? wording.notes.formatGroupTitle(recipientCount + 1) : studentLabel

  if (isReadOnly) {
    return (
      <Screen title={title} subtitle={subtitle} actions={actions}>
        <ClassAccessBanner classId={student.classId} />
        {editor.isStored && <TranscriptCard editor={editor} />}
        <ReadOnlySections editor={editor} />
      </Screen>
    )
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={actions}
      scrollResetKey={noteId}
      footer={
        <RecordingControls
          noteId={noteId}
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
        {recipientCount === 0 && <PreviousStep editor={editor} />}
        <TranscriptCard editor={editor} />
        <StructureBar key={noteId} editor={editor} />
        <SectionFields editor={editor} />
      </Column>
      <AfterFirstPaint key={noteId}>
        <ThemeEditor editor={editor} />
      </AfterFirstPaint>
    </Screen>
  )
}
