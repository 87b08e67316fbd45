import { wording } from '@saywell/core/data/wording'
import type { Recording } from '@saywell/core/domain/note'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'

/** Says why a recording produced no text, and offers a retry. */
export function TranscriptionNotice({
  noteId,
  recording,
}: {
  noteId: string
  recording: Recording
}) {
  const { dictation, transcriber } = useApp()
  const { fileName, transcription } = recording
  if (transcription === 'pending' || transcription === 'done') return null
  const retryAction = {
    label: wording.common.retry,
    onPress: () => void dictation.transcribeRecording(noteId, fileName),
  }
  return (
    <Banner
      message={wording.recording.outcomes[transcription]}
      action={transcriber && retryAction}
    />
  )
}
