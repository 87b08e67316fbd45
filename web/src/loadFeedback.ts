import {
  PAYLOAD_VERSION,
  type SharedPayload,
  type SharedRecord,
} from '@saywell/core/domain/sharedPayload'
import { parseLinkFragment } from '@saywell/core/logic/sharing/link'

/** Allows for a record of 1 MB on a slow connection. */
const FETCH_TIMEOUT_MS = 30_000

export type LoadFailure = 'unavailable' | 'incomplete' | 'offline' | 'failed'

export interface Feedback {
  payload: SharedPayload
  updatedAt: string
}

/** Accepts base64 and base64url. */
function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'))
  return Uint8Array.from(binary, (character) => character.charCodeAt(0))
}

async function fetchRecord(token: string): Promise<SharedRecord | LoadFailure> {
  // Safari 15 has no AbortSignal.timeout.
  const controller = new AbortController()
  setTimeout(() => controller.abort(), FETCH_TIMEOUT_MS)
  try {
    const response = await fetch(`?token=${token}`, {
      credentials: 'omit',
      signal: controller.signal,
    })
    if (response.status === 404) return 'unavailable'
    return response.ok ? ((await response.json()) as SharedRecord) : 'failed'
  } catch {
    return 'offline'
  }
}

async function decryptRecord({ ciphertext, iv }: SharedRecord, key: string): Promise<string> {
  const name = 'AES-GCM'
  const cryptoKey = await crypto.subtle.importKey('raw', decodeBase64(key), name, false, [
    'decrypt',
  ])
  const plaintext = await crypto.subtle.decrypt(
    { name, iv: decodeBase64(iv) },
    cryptoKey,
    decodeBase64(ciphertext),
  )
  return new TextDecoder().decode(plaintext)
}

export async function loadFeedback(fragment: string): Promise<Feedback | LoadFailure> {
  const credentials = parseLinkFragment(fragment)
  if (!credentials) return 'incomplete'
  const record = await fetchRecord(credentials.token)
  if (typeof record === 'string') return record

  try {
    const payload = JSON.parse(await decryptRecord(record, credentials.key)) as { version: number }
    if (payload.version !== PAYLOAD_VERSION) return 'failed'
    return { payload: payload as SharedPayload, updatedAt: record.updatedAt }
  } catch {
    // The token exists, so the key in the link was altered.
    return 'incomplete'
  }
}
