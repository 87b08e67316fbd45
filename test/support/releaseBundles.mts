import { readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { runExpo } from '../../dev/scripts/expo.mts'

export type ReleasePlatform = 'ios' | 'android'

export interface ReleaseBundle {
  byteCount: number
  /** Every bundled file, as a path from the repository root. */
  sourcePaths: string[]
}

interface ExportMetadata {
  fileMetadata: Record<ReleasePlatform, { bundle: string }>
}

/** React Native ships no Hermes compiler for Linux on Arm, where the export is plain JavaScript. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url))

async function readJson<Value>(path: string): Promise<Value> {
  return JSON.parse(await readFile(path, 'utf8')) as Value
}

async function measureBundle(relativePath: string): Promise<ReleaseBundle> {
  const bundlePath = join(OUTPUT_DIRECTORY, relativePath)
  const { size } = await stat(bundlePath)
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`)
  return { byteCount: size, sourcePaths: sources.map((source) => source.replace(/^\//, '')) }
}

/** Exports the release entry for both phones into `mobile/dist` and measures each bundle. */
export async function exportReleaseBundles(): Promise<Record<ReleasePlatform, ReleaseBundle>> {
  await runExpo('mobile', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ])
  const { fileMetadata } = await readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'))
  return {
    ios: await measureBundle(fileMetadata.ios.bundle),
    android: await measureBundle(fileMetadata.android.bundle),
  }
}
