import { wording } from '@saywell/core/data/wording'
import type { Recording } from '@saywell/core/domain/note'
import { formatDuration } from '@saywell/core/logic/dates'
import { commitWithAudioCleanup } from '@saywell/core/store/audioCleanup'
import { deleteRecording } from '@saywell/core/store/notes'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { createStyles, RADIUS, SPACING } from '../../app/theme'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { IconButton } from '../../ui/IconButton'
import { Column, Row } from '../../ui/layout'
import { ProgressBar } from '../../ui/ProgressBar'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { Text } from '../../ui/Text'
import { PlaybackButton } from './PlaybackButton'
import { TranscriptionNotice } from './TranscriptionNotice'

const text = wording.recording

interface RecordingRowProps {
  noteId: string
  recording: Recording
  ordinal: number
  isReadOnly: boolean
}

export const RecordingRow = memo(function RecordingRow({
  noteId,
  recording,
  ordinal,
  isReadOnly,
}: RecordingRowProps) {
  const styles = useStyles()
  const app = useApp()
  const { fileName, durationMs, transcription } = recording
  const progress = useStore(
    app.dictationState,
    ({ jobs }) => jobs.find((job) => job.fileName === fileName)?.progress ?? 0,
  )

  const removeAction = useAction(async () => {
    if (!(await confirmDestructiveAction(text.remove, text.removeWarning))) return
    await commitWithAudioCleanup(app, (notebook) => deleteRecording(notebook, noteId, fileName))
  })

  return (
    <View style={styles.container}>
      <Row gap="none">
        <PlaybackButton fileName={fileName} ordinal={ordinal} />
        <Column isFlexible>
          <Text variant="label" isTabular>
            {wording.common.joinDetails(text.formatName(ordinal), formatDuration(durationMs))}
          </Text>
        </Column>
        {!isReadOnly && (
          <IconButton icon={Trash} label={text.formatRemove(ordinal)} onPress={removeAction.run} />
        )}
      </Row>
      {transcription === 'pending' && (
        <View style={styles.progress}>
          <ProgressBar label={text.transcribing} value={progress} />
          <Text variant="caption" color="textMuted">
            {text.transcribing}
          </Text>
        </View>
      )}
      {!isReadOnly && <TranscriptionNotice noteId={noteId} recording={recording} />}
    </View>
  )
})

const useStyles = createStyles((colors) => ({
  container: { marginTop: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: colors.soft },
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}))
