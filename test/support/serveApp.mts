// Serves a production export of the dev entry, with fresh emulators, until it is terminated.
import { createServer } from 'node:http'
import { resolve } from 'node:path'
import sirv from 'sirv'
import { startEmulators } from '../../dev/scripts/emulators.mts'
import { runExpo } from '../../dev/scripts/expo.mts'
import { copySpeechAssets } from '../../dev/scripts/speechAssets.mts'

await copySpeechAssets()
await runExpo('dev', ['export', '--platform', 'web'])
await startEmulators()
createServer(sirv(resolve('dev/dist'), { dev: true, etag: true })).listen(
  Number(process.env.PORT),
  '127.0.0.1',
)
