import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { findMissingEmulatorTool, startEmulators } from './emulators.mjs'
import { spawnExpo } from './expo.mjs'
import { copySpeechAssets } from './speechAssets.mjs'

const PORT = '8081'
const EMULATOR_DATA_DIRECTORY = fileURLToPath(
  new URL('../../.cache/emulator-data', import.meta.url),
)

async function startEmulatorsIfInstalled() {
  const missingTool = findMissingEmulatorTool()
  if (missingTool) {
    console.log(`${missingTool} is not installed, so sharing will not work. Everything else will.`)
    return undefined
  }
  console.log('Starting the Firebase emulators')
  return startEmulators({ dataDirectory: EMULATOR_DATA_DIRECTORY })
}

await copySpeechAssets()
const emulators = await startEmulatorsIfInstalled()
const expo = spawnExpo('dev', ['start', '--localhost', '--port', PORT])
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill())
console.log(`Open http://localhost:${PORT}`)

await once(expo, 'exit')
await emulators?.stop()
process.exitCode = expo.exitCode ?? 0
