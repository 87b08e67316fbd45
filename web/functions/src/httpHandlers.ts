import type { HttpsFunction } from 'firebase-functions/https'
import { findSharedRecord } from './records'
import { CONTENT_SECURITY_POLICY, VIEWER_HTML } from './viewerPage'

type RequestHandler = (...args: Parameters<HttpsFunction>) => Promise<void>

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
}

/** A revoked, unknown or malformed token gets the same 404. */
export const handleRecordRequest: RequestHandler = async (request, response) => {
  const record = await findSharedRecord(request.query.token)
  response.set(RESPONSE_HEADERS)
  if (record) response.json(record)
  else response.status(404).json({ error: 'not-found' })
}

/** Also serves `?token=`, so that the page reads its record from its own URL on any host. */
export const handleViewerRequest: RequestHandler = async (request, response) => {
  if ('token' in request.query) await handleRecordRequest(request, response)
  else response.set(RESPONSE_HEADERS).type('html').send(VIEWER_HTML)
}
