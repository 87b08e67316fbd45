import { randomUUID } from 'node:crypto'
import { SharedObject } from 'expo'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { audioDevice } from './audioDevice'
import { AudioRecorder } from './AudioRecorder'

const SESSION_DEACTIVATION_DELAY_MS = 100
const isIos = Platform.OS === 'ios'

class AudioPlayer extends SharedObject {
  id = randomUUID()
  currentStatus = { playing: false }

  constructor(source, _updateInterval, keepAudioSessionActive) {
    super()
    this.source = source
    this.keepAudioSessionActive = keepAudioSessionActive
  }

  replace(source) {
    this.source = source
  }

  /** The phone is in silent mode, as in a classroom. */
  play() {
    const audio = new File(this.source.uri).textSync()
    if (audioDevice.mode.playsInSilentMode) audioDevice.playedAudio.push(audio)
    this.emit('playbackStatusUpdate', { playing: true })
  }

  /** iOS then deactivates the audio session without checking for a running recorder. */
  pause() {
    this.emit('playbackStatusUpdate', { playing: false })
    if (!isIos || this.keepAudioSessionActive) return
    setTimeout(() => (audioDevice.recorder.isInputConnected = false), SESSION_DEACTIVATION_DELAY_MS)
  }
}

async function getRecordingPermissionsAsync() {
  return { status: audioDevice.permission, granted: audioDevice.permission === 'granted' }
}

async function requestRecordingPermissionsAsync() {
  if (audioDevice.permission === 'undetermined') audioDevice.permission = audioDevice.promptAnswer
  return getRecordingPermissionsAsync()
}

async function setAudioModeAsync(mode) {
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS')
  }
  audioDevice.mode = mode
}

export default {
  AudioPlayer,
  AudioRecorder,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
}
