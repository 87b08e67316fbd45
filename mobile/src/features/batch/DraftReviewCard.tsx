import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { hasFeedback } from '@saywell/core/domain/sections'
import { getWorkingContent } from '@saywell/core/logic/notes/content'
import Pencil from 'lucide-react-native/icons/pencil'
import { useStackNavigation } from '../../app/routes'
import { Card } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { Column, Row } from '../../ui/layout'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { SectionList } from '../notes/SectionList'
import { TranscriptionNotice } from '../recording/TranscriptionNotice'

interface DraftReviewCardProps {
  note: Note
  studentLabel: string
  /** From 0 to 1 while the note is being transcribed. */
  progress?: number
}

export function DraftReviewCard({ note, studentLabel, progress }: DraftReviewCardProps) {
  const navigation = useStackNavigation()
  const { sections, recordings } = getWorkingContent(note)
  const isTranscribing = progress !== undefined
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {studentLabel}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={wording.batch.formatEdit(studentLabel)}
          onPress={() =>
            navigation.navigate('NoteEditor', { noteId: note.id, studentId: note.studentId })
          }
        />
      </Row>
      {isTranscribing && <ProgressBar label={wording.recording.transcribing} value={progress} />}
      {hasFeedback(sections) ? (
        <SectionList sections={sections} />
      ) : (
        <Text color="textMuted">
          {isTranscribing ? wording.recording.transcribing : wording.batch.needsText}
        </Text>
      )}
      {recordings.map((recording) => (
        <TranscriptionNotice key={recording.fileName} noteId={note.id} recording={recording} />
      ))}
    </Card>
  )
}
