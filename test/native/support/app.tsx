import { jest } from '@jest/globals'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { escapeRegExp, once } from 'es-toolkit'
import { AppRegistry } from 'react-native'
import { buildNotebook } from '../../fakes/records'
import { fromStorageEntries, toStorageEntries } from '../../support/storedNotebook'
import { resetStorage, storage } from '../mocks/asyncStorage'
import { advanceTime } from './device'

/** Expo registers a placeholder first, so the last registration is the app. */
const loadReleaseEntry = once(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../../mobile/index')
  const [, getRootComponent] = registerComponent.mock.lastCall
  return getRootComponent()
})

async function mountApp() {
  const App = loadReleaseEntry()
  render(<App />)
  await advanceTime()
}

export async function launchFreshInstall() {
  resetStorage()
  await mountApp()
}

export async function launchApp(notebook = buildNotebook()) {
  resetStorage(await toStorageEntries(notebook))
  await mountApp()
}

/** Keeps the storage and the files. */
export async function restartApp() {
  screen.unmount()
  await mountApp()
}

export const readStoredNotebook = () => fromStorageEntries([...storage.entries])

/** Matches a whole accessibility label, or its first comma-separated part. */
export const getControl = (label) =>
  screen
    .getAllByLabelText(new RegExp(`^${escapeRegExp(label)}(,|$)`))
    .find((element) => element.props.accessible)

export async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(getControl(label), { nativeEvent: { pageY: 100 } })
    await advanceTime()
  }
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

export async function startNote(notebook) {
  await launchApp(notebook)
  await pressControls('New feedback', 'Maya Okafor')
}

export async function startAssignment(title) {
  await launchApp()
  await pressControls('Classes', '5B Maths', 'Assignments', 'Add assignment')
  await enterText('Title', title)
}
