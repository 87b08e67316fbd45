import AsyncStorage from '@react-native-async-storage/async-storage'
import { expoCipher } from '@saywell/mobile/src/adapters/expoCipher'
import { expoNetwork } from '@saywell/mobile/src/adapters/expoNetwork'
import { expoRuntime } from '@saywell/mobile/src/adapters/expoRuntime'
import { createApp } from '@saywell/mobile/src/app/createApp'
import type { Services } from '@saywell/mobile/src/app/services'
import { registerRootComponent } from 'expo'
import { browserAudioStore } from './src/browser/browserAudioStore'
import { BrowserDatePicker } from './src/browser/BrowserDatePicker'
import { browserExporter } from './src/browser/browserExporter'
import { browserFilePicker } from './src/browser/browserFilePicker'
import { showDialog } from './src/browser/showDialog'
import { browserRefiner } from './src/browserRefiner'
import { createEmulatorCloud } from './src/cloud/createEmulatorCloud'
import { localBilling } from './src/localBilling'
import { mountDevPanel } from './src/mountDevPanel'
import { isSampleRequested, writeSampleAndReload } from './src/sample/sampleRequest'
import { createLocalTranscriber } from './src/speech/createLocalTranscriber'

declare global {
  interface Window {
    /** Set by the browser tests and the benchmark before this script runs. */
    serviceOverrides?: Partial<Services>
  }
}

const promptForTestAccount = () =>
  Promise.resolve(prompt('Test Google account', 'teacher@example.com') ?? undefined)

const services: Services = {
  storage: AsyncStorage,
  runtime: expoRuntime,
  cipher: expoCipher,
  network: expoNetwork,
  audioStore: browserAudioStore,
  exporter: browserExporter,
  filePicker: browserFilePicker,
  DatePicker: BrowserDatePicker,
  openSystemSettings: () =>
    showDialog('System settings', "Allow the microphone in this site's browser settings."),
  cloud: createEmulatorCloud(promptForTestAccount),
  transcriber: createLocalTranscriber(),
  refiner: browserRefiner,
  billing: localBilling,
  ...window.serviceOverrides,
}

if (isSampleRequested()) void writeSampleAndReload(services)
else registerRootComponent(createApp(services))
mountDevPanel()
