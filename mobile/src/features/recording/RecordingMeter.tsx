import { wording } from '@saywell/core/data/wording'
import { formatDuration } from '@saywell/core/logic/dates'
import { MAX_RECORDING_MS } from '@saywell/core/store/createRecorder'
import { useKeepAwake } from 'expo-keep-awake'
import { useStore } from 'zustand'
import { useApp } from '../../store/useApp'
import { Column, Row } from '../../ui/layout'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'

/** The live timer and input level. The screen stays awake while it is mounted. */
export function RecordingMeter() {
  const { durationMs, level } = useStore(useApp().recorderState)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return (
    <Row gap="md">
      <Text role="timer" variant="label" color="danger" isTabular>
        {formatDuration(durationMs)}
      </Text>
      <Column isFlexible>
        <ProgressBar label={wording.recording.level} value={level} />
      </Column>
      <Text variant="caption" color="textMuted" isTabular>
        {formatDuration(MAX_RECORDING_MS)}
      </Text>
    </Row>
  )
}
