import { startEmulators } from '../../dev/scripts/emulators.mjs'

export default async function startTestEmulators() {
  const { stop } = await startEmulators()
  return stop
}
