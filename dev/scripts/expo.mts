import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Keeps the Expo CLI from contacting any service. */
const LOCAL_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

type ExpoProject = 'dev' | 'mobile'

export function spawnExpo(
  project: ExpoProject,
  args: string[],
  stdout: 'inherit' | 'pipe' = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
    env: { ...process.env, ...LOCAL_ENVIRONMENT },
    stdio: ['ignore', stdout, 'inherit'],
  })
}

/** Runs an Expo command to completion and returns its standard output. */
export async function runExpo(project: ExpoProject, args: string[]): Promise<string> {
  const child = spawnExpo(project, args, 'pipe')
  let output = ''
  child.stdout?.setEncoding('utf8').on('data', (text: string) => (output += text))
  await once(child, 'close')
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}`)
  return output
}
