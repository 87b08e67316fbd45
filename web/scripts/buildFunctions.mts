import { join } from 'node:path'
import { build } from 'esbuild'

const VIEWER_DIRECTORY = join(import.meta.dirname, '../src')

interface BuildOptions {
  entryPoint: string
  outputDirectory: string
}

/** Writes `index.js`, and beside it the `viewer.js` and `viewer.css` that it serves inline. */
export async function buildFunctions({ entryPoint, outputDirectory }: BuildOptions): Promise<void> {
  await build({
    entryPoints: [join(VIEWER_DIRECTORY, 'viewer.ts'), join(VIEWER_DIRECTORY, 'viewer.css')],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: ['chrome90', 'firefox90', 'safari15'],
  })
  // A deploy uploads only the functions directory, so workspace code must be in the bundle.
  await build({
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
  })
}
