import { join } from 'node:path'
import { buildFunctions } from './buildFunctions.mjs'

await buildFunctions({
  entryPoint: join(import.meta.dirname, '../functions/src/index.ts'),
  outputDirectory: join(import.meta.dirname, '../functions/lib'),
})
