import type { Microphone } from '@saywell/core/ports/microphone'
import { clamp, isPlainObject } from 'es-toolkit'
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

/** iOS requires `playsInSilentMode` to record, and resumes a recorder by itself while it may. */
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
      // Typed as void, but Android resolves to a status, which has no `url` if the stop failed.
      const stopping: Promise<unknown> = recorder.stop()
      const status = await stopping
      await setRecordingAllowed(false)
      const hasFailed = isPlainObject(status) && !('url' in status)
      return !hasFailed && recorder.uri ? recorder.uri : undefined
    },
  }
}

export function useExpoMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH_OPTIONS)
  return useMemo(() => createMicrophone(recorder), [recorder])
}
