/** Lets several emulator suites run side by side. Offsets must differ by at least 10. */
const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET ?? 0)
const FIRST_PORT = 9410 + PORT_OFFSET

export const EMULATOR_HOST = '127.0.0.1'

/**
 * The `demo-` prefix keeps the Firebase CLI from contacting a real project. The CLI locates a
 * running suite by its project id, so each offset has its own.
 */
export const EMULATOR_PROJECT_ID = `demo-saywell-${PORT_OFFSET}`

export const EMULATOR_PORTS = {
  auth: FIRST_PORT,
  firestore: FIRST_PORT + 1,
  functions: FIRST_PORT + 2,
  firestoreWebsocket: FIRST_PORT + 3,
  hub: FIRST_PORT + 4,
  logging: FIRST_PORT + 5,
  eventarc: FIRST_PORT + 6,
  tasks: FIRST_PORT + 7,
}

export function getFunctionUrl(name: string): string {
  const origin = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}`
  return `${origin}/${EMULATOR_PROJECT_ID}/us-central1/${name}`
}
