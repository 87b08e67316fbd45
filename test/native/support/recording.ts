import { act } from '@testing-library/react-native'
import { Paths } from 'expo-file-system'
import { audioDevice } from '../mocks/audioDevice'
import { listFiles } from '../mocks/files'
import { getControl } from './app'
import { advanceTime } from './device'

/** Calls a responder handler of the host view, so that Pressability orders the press events. */
async function sendTouch(element, handlerName, pageX = 0) {
  const event = {
    persist() {},
    currentTarget: { measure: (report) => report(0, 0, 72, 72, 0, 0) },
    timeStamp: Date.now(),
    nativeEvent: { pageX, pageY: 0 },
  }
  await act(async () => element.props[handlerName]?.(event))
}

export async function touchRecordButton(label = 'Record') {
  const button = getControl(label)
  await sendTouch(button, 'onResponderGrant')
  await advanceTime(0)
  return {
    moveBy: (distance) => sendTouch(button, 'onResponderMove', distance),
    async release() {
      await sendTouch(button, 'onResponderRelease')
      await advanceTime()
    },
    async cancel() {
      await sendTouch(button, 'onResponderTerminate')
      await sendTouch(button, 'onTouchCancel')
      await advanceTime()
    },
  }
}

/** A screen reader's activation is a click without a touch. */
export async function activateControl(label) {
  await act(async () => getControl(label).props.onClick({ nativeEvent: {} }))
  await advanceTime()
}

export async function speakText(text, durationMs = 2000) {
  await advanceTime(durationMs)
  audioDevice.recorder.captureSpeech(text)
}

export async function recordTake(text, durationMs) {
  const touch = await touchRecordButton()
  await speakText(text, durationMs)
  await touch.release()
}

/** The speech in each file of the document directory. */
export const readSavedAudio = () => listFiles(Paths.document).map((file) => file.textSync())
