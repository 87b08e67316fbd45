import * as z from 'zod'
import { timestampSchema } from './primitives'

/** The last answer from `BillingService`, cached so that Pro holds offline until `expiresAt`. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: timestampSchema.optional(),
  /** The store's proof of purchase. The server verifies it before it allows publishing. */
  receipt: z.string().optional(),
  lastChecked: timestampSchema,
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, lastChecked: 0 }
