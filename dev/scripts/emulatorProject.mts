import { cp, mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { mapValues } from 'es-toolkit'
import releaseConfig from '../../web/firebase.json'
import { buildFunctions } from '../../web/scripts/buildFunctions.mjs'
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../src/cloud/emulatorConfig'

const DEV_DIRECTORY = join(import.meta.dirname, '..')
const WEB_DIRECTORY = join(DEV_DIRECTORY, '../web')
const RELEASE_FILES = ['firestore.rules', 'firestore.indexes.json', 'functions/package.json']

export const PROJECT_DIRECTORY = join(DEV_DIRECTORY, '../.cache', EMULATOR_PROJECT_ID)

/** Keeps the Firebase CLI and the Admin SDK from contacting anything but the emulators. */
export const LOCAL_ONLY_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  XDG_CONFIG_HOME: join(PROJECT_DIRECTORY, 'config'),
}

async function writeJson(path: string, value: unknown): Promise<void> {
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, JSON.stringify(value, null, 2))
}

function createEmulatorSettings() {
  const { firestoreWebsocket, ...ports } = EMULATOR_PORTS
  const addresses = mapValues(ports, (port) => ({ host: EMULATOR_HOST, port }))
  return {
    ...addresses,
    firestore: { ...addresses.firestore, websocketPort: firestoreWebsocket },
    ui: { enabled: false },
  }
}

/**
 * Generates a Firebase project from the release config and the dev functions entry. The files are
 * copied because the CLI refuses a path outside the directory of its config.
 */
export async function generateEmulatorProject(): Promise<void> {
  for (const file of RELEASE_FILES) {
    await cp(join(WEB_DIRECTORY, file), join(PROJECT_DIRECTORY, file))
  }
  await writeJson(join(PROJECT_DIRECTORY, 'firebase.json'), {
    ...releaseConfig,
    emulators: createEmulatorSettings(),
  })
  await writeJson(join(LOCAL_ONLY_ENVIRONMENT.XDG_CONFIG_HOME, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  })
  await buildFunctions({
    entryPoint: join(DEV_DIRECTORY, 'functions/index.ts'),
    outputDirectory: join(PROJECT_DIRECTORY, 'functions/lib'),
  })
}
