import { wording } from '@saywell/core/data/wording'
import { setTranscript } from '@saywell/core/logic/notes/content'
import { useApp } from '../../store/useApp'
import { Card } from '../../ui/Card'
import { Column } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { TextInput } from '../../ui/TextInput'
import { RecordingRow } from '../recording/RecordingRow'
import { type NoteEditorModel, useEditedContent } from './useNoteEditor'

export function TranscriptCard({ editor }: { editor: NoteEditorModel }) {
  const { structurer, transcriber } = useApp()
  const { noteId, editContent, isReadOnly } = editor
  const transcript = useEditedContent(editor, (content) => content.transcript)
  const recordings = useEditedContent(editor, (content) => content.recordings)
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" color="textMuted">
          {wording.notes.transcript}
        </Text>
        <TextInput
          label={wording.notes.transcript}
          placeholder={
            transcriber ? wording.notes.transcriptPlaceholder : wording.notes.typingPlaceholder
          }
          value={transcript}
          onChangeText={(text) => editContent((current) => setTranscript(current, text))}
          onBlur={() => void structurer.structureChanges(noteId)}
          readOnly={isReadOnly}
          multiline
          isBorderless
        />
        {recordings.map((recording, index) => (
          <RecordingRow
            key={recording.fileName}
            noteId={noteId}
            recording={recording}
            ordinal={index + 1}
            isReadOnly={isReadOnly}
          />
        ))}
      </Column>
    </Card>
  )
}
