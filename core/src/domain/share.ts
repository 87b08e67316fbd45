import * as z from 'zod'
import { timestampSchema } from './primitives'

/** The credentials and publication state of one cloud record: a profile or a note link. */
export const shareSchema = z.object({
  /** Proves ownership of `token` to the Firestore rules. Never part of a link. */
  secret: z.string().length(32),
  /** The first 32 hex characters of SHA-256(`secret`); the cloud document id. */
  token: z.string().regex(/^[0-9a-f]{32}$/),
  /** A 256-bit AES key as unpadded base64url. It leaves the device only in a URL fragment. */
  key: z.string().regex(/^[\w-]{43}$/),
  /** The last confirmed upload. `fingerprint` identifies the content that it held. */
  publication: z.object({ publishedAt: timestampSchema, fingerprint: z.string() }).optional(),
  /** Set before each upload starts and cleared only by a confirmed delete. */
  mayBeOnline: z.boolean(),
  /** The account that made the upload. */
  ownerUid: z.string().optional(),
  /** When the teacher last replaced the credentials. A restore keeps the later ones. */
  resetAt: timestampSchema.optional(),
  /** Excludes the record from bulk publishing. */
  isRevoked: z.boolean(),
})

export type Share = z.infer<typeof shareSchema>
