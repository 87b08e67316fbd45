import { wording } from '@saywell/core/data/wording'
import { impactAsync } from 'expo-haptics'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { RecordButton } from './RecordButton'
import { RecordingMeter } from './RecordingMeter'

interface RecordingControlsProps {
  noteId: string
  /** Must make sure that the note exists, so that the take can be saved with it. */
  onStart: () => void
  leftButton: ReactNode
  rightButton: ReactNode
}

export function RecordingControls({
  noteId,
  onStart,
  leftButton,
  rightButton,
}: RecordingControlsProps) {
  const { recorder, recorderState, openSystemSettings } = useApp()
  const phase = useStore(recorderState, (state) => state.phase)
  const failure = useStore(recorderState, (state) => state.failure)
  const settingsAction = {
    label: wording.recording.openSettings,
    onPress: useAction(openSystemSettings).run,
  }

  // iOS mutes haptics while recording, so they fire before it starts and after it stops.
  function startRecording() {
    void impactAsync()
    onStart()
    recorder.startRecording(noteId)
  }

  function stopRecording() {
    Keyboard.dismiss()
    void recorder.stopRecording().then(() => impactAsync())
  }

  return (
    <>
      {failure && (
        <Banner
          isError
          message={wording.recording.failures[failure]}
          action={failure === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
      {phase === 'recording' ? (
        <RecordingMeter />
      ) : (
        <Text variant="caption" color="textMuted" isCentered>
          {wording.recording.hint}
        </Text>
      )}
      <Row>
        {leftButton}
        <RecordButton
          isRecording={phase !== 'idle'}
          onStart={startRecording}
          onStop={stopRecording}
        />
        {rightButton}
      </Row>
    </>
  )
}
