import { type ChildProcess, spawn, spawnSync } from 'node:child_process'
import { closeSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs'
import { delimiter, join, resolve } from 'node:path'
import { delay, once } from 'es-toolkit'
import { EMULATOR_PROJECT_ID, getFunctionUrl } from '../src/cloud/emulatorConfig'
import {
  generateEmulatorProject,
  LOCAL_ONLY_ENVIRONMENT,
  PROJECT_DIRECTORY,
} from './emulatorProject.mjs'

const LOG_PATH = join(PROJECT_DIRECTORY, 'emulators.log')
const START_TIMEOUT_SECONDS = 180
const POLL_INTERVAL_MS = 250
const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const
const FUNCTION_NAMES = ['viewer', 'submitReceipt', 'deleteAllRecords', 'deleteAccount']

/** Returns the name of a program that the emulators need and that is not installed. */
export function findMissingEmulatorTool(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter)
  if (!directories.some((directory) => existsSync(join(directory, 'firebase')))) {
    return 'Firebase CLI'
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  return spawnSync('java', ['-version']).status === 0 ? undefined : 'Java'
}

function spawnFirebaseCli(dataDirectory: string | undefined): ChildProcess {
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${EMULATOR_PROJECT_ID}`,
  ]
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true })
    args.push(`--import=${resolve(dataDirectory)}`, '--export-on-exit')
  }
  const logFile = openSync(LOG_PATH, 'w')
  const cli = spawn('firebase', args, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...LOCAL_ONLY_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
    },
    stdio: ['ignore', logFile, logFile],
    // A second SIGINT makes the CLI skip its clean-up, so Ctrl-C must not reach it directly.
    detached: true,
  })
  closeSync(logFile)
  return cli
}

/** Returns an idempotent function that stops `cli`, and also calls it when this process ends. */
function registerShutdown(cli: ChildProcess): () => Promise<void> {
  const closed = new Promise((resolveClosed) => cli.once('close', resolveClosed))
  const stop = once(async () => {
    cli.kill('SIGINT')
    await closed
  })
  process.once('exit', () => void stop())
  for (const signal of EXIT_SIGNALS) {
    process.once(signal, () => void stop().then(() => process.kill(process.pid, signal)))
  }
  return stop
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_SECONDS * 1000
  while (!readFileSync(LOG_PATH, 'utf8').includes('All emulators ready')) {
    if (cli.exitCode !== null) throw new Error(`The Firebase CLI exited with code ${cli.exitCode}`)
    if (Date.now() > deadline) throw new Error(`Timed out after ${START_TIMEOUT_SECONDS} s`)
    await delay(POLL_INTERVAL_MS)
  }
}

/** A function's first request starts its worker, which can take longer than the app's timeout. */
async function warmFunction(name: string): Promise<void> {
  const response = await fetch(getFunctionUrl(name), { method: 'OPTIONS' })
  if (!response.ok) throw new Error(`Function ${name} responded with status ${response.status}`)
}

/** Starts Auth, Firestore and Functions. Data persists between runs only with `dataDirectory`. */
export async function startEmulators({ dataDirectory }: { dataDirectory?: string } = {}): Promise<{
  stop: () => Promise<void>
}> {
  const missingTool = findMissingEmulatorTool()
  if (missingTool) throw new Error(`The emulators cannot start: ${missingTool} is not installed`)

  await generateEmulatorProject()
  const cli = spawnFirebaseCli(dataDirectory)
  const stop = registerShutdown(cli)
  try {
    await waitUntilReady(cli)
    await Promise.all(FUNCTION_NAMES.map(warmFunction))
  } catch (cause) {
    await stop()
    throw new Error(`The emulators failed to start:\n${readFileSync(LOG_PATH, 'utf8')}`, { cause })
  }
  return { stop }
}
