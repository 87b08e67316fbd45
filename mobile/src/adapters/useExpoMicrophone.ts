import type { Microphone } from '@saywell/core/ports/microphone'
import { clamp } from 'es-toolkit'
import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio'
import { useMemo } from 'react'

/** Mono AAC at 48 kbit/s: 1.8 MB for five minutes. */
const SPEECH_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
}
const SILENCE_DECIBELS = -55

/** iOS requires `playsInSilentMode` to record, and plays through the earpiece while it may. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true })
}

function createMicrophone(recorder: AudioRecorder): Microphone {
  return {
    async requestPermission() {
      if ((await getRecordingPermissionsAsync()).granted) return true
      return (await requestRecordingPermissionsAsync()).granted
    },

    async prepare() {
      await setRecordingAllowed(true)
      // Without options, iOS reuses the previous take's file.
      await recorder.prepareToRecordAsync(SPEECH_OPTIONS)
    },

    record: () => recorder.record(),

    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus()
      return {
        isRecording,
        durationMs: durationMillis,
        level: clamp(1 - metering / SILENCE_DECIBELS, 0, 1),
      }
    },

    async stop() {
      // A failed stop still resolves on Android, which reports the error as an event.
      const errors: (string | null)[] = []
      const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
        if (status.hasError) errors.push(status.error)
      })
      try {
        await recorder.stop()
        await setRecordingAllowed(false)
      } finally {
        subscription.remove()
      }
      return errors.length === 0 && recorder.uri ? recorder.uri : undefined
    },
  }
}

export function useExpoMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH_OPTIONS)
  return useMemo(() => createMicrophone(recorder), [recorder])
}
