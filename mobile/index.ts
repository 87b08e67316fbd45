import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { Linking } from 'react-native'
import { expoAudioStore } from './src/adapters/expoAudioStore'
import { expoCipher } from './src/adapters/expoCipher'
import { expoExporter } from './src/adapters/expoExporter'
import { expoFilePicker } from './src/adapters/expoFilePicker'
import { expoNetwork } from './src/adapters/expoNetwork'
import { expoRuntime } from './src/adapters/expoRuntime'
import { NativeDatePicker } from './src/adapters/NativeDatePicker'
import { createReleaseCloud } from './src/adapters/releaseCloud'
import { createApp } from './src/app/createApp'

// A store build also passes `transcriber`, `billing` and optionally `refiner`: see docs/releasing.md.
registerRootComponent(
  createApp({
    storage: AsyncStorage,
    runtime: expoRuntime,
    cipher: expoCipher,
    network: expoNetwork,
    audioStore: expoAudioStore,
    exporter: expoExporter,
    filePicker: expoFilePicker,
    DatePicker: NativeDatePicker,
    openSystemSettings: () => Linking.openSettings(),
    cloud: createReleaseCloud(),
  }),
)
