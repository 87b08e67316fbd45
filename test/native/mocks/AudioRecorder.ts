import { randomUUID } from 'node:crypto'
import { delay } from 'es-toolkit'
import { SharedObject } from 'expo'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { audioDevice } from './audioDevice'
import { writeFile } from './files'

const isIos = Platform.OS === 'ios'

function createRecordingUri({ directory = 'cache', extension }) {
  const fileName = `recording-${randomUUID()}${extension}`
  return new File(Paths[directory], isIos ? 'ExpoAudio' : 'Audio', fileName).uri
}

/** Follows expo-audio's AudioRecorder.swift and AudioRecorder.kt. A file holds speech as text. */
export class AudioRecorder extends SharedObject {
  id = randomUUID()
  state = 'idle'
  recordedMs = 0
  isInputConnected = true

  constructor(options) {
    super()
    this.options = options
    this.uri = isIos ? createRecordingUri(options) : ''
    audioDevice.recorder = this
  }

  async prepareToRecordAsync(options) {
    if (!isIos && this.state !== 'idle') throw new Error('AudioRecorder has already been prepared')
    await delay(audioDevice.prepareDurationMs)
    // Without options, iOS overwrites the previous file.
    if (options || !isIos) this.uri = createRecordingUri(options ?? this.options)
    writeFile(new File(this.uri), '')
    this.state = 'prepared'
    this.isInputConnected = true
  }

  record() {
    if (audioDevice.permission !== 'granted') throw new Error('Recording permission is missing')
    if (isIos && !audioDevice.mode.allowsRecording) throw new Error('Recording is not allowed')
    if (!isIos && audioDevice.isMicrophoneBusy) throw new Error('MediaRecorder start failed')
    if (this.state !== 'prepared' && this.state !== 'paused') return
    this.state = 'recording'
    this.startTime = Date.now()
  }

  pause() {
    this.recordedMs = this.getStatus().durationMillis
    this.state = 'paused'
  }

  /** iOS ignores a stop before `record`. A failed stop on Android resolves without `url`. */
  async stop() {
    const hasStarted = this.state === 'recording' || this.state === 'paused'
    if (isIos && !hasStarted) return undefined
    const { durationMillis } = this.getStatus()
    this.state = 'idle'
    this.recordedMs = 0
    if (isIos) return undefined

    const hasError = audioDevice.shouldStopFail || !hasStarted
    // The event goes through the main thread, so it can arrive after the promise settles.
    setTimeout(() => this.emit('recordingStatusUpdate', { isFinished: true, hasError }), 20)
    return { canRecord: false, durationMillis, ...(!hasError && { url: this.uri }) }
  }

  getStatus() {
    const isRecording = this.state === 'recording'
    return {
      canRecord: this.state !== 'idle',
      isRecording,
      durationMillis: this.recordedMs + (isRecording ? Date.now() - this.startTime : 0),
      metering: this.options.isMeteringEnabled ? -22 : undefined,
    }
  }

  captureSpeech(text) {
    if (this.state === 'recording' && this.isInputConnected) {
      new File(this.uri).write(text, { append: true })
    }
  }

  /** Both phones pause in the background and resume by themselves. */
  handleAppState(appState) {
    if (appState === 'background' && this.state === 'recording') this.pause()
    const canResume = isIos ? audioDevice.mode.allowsRecording : this.state === 'paused'
    if (appState === 'active' && canResume) this.record()
  }
}
