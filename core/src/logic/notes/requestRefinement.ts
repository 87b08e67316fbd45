import { attemptAsync, withTimeout } from 'es-toolkit'
import * as z from 'zod'
import { hasFeedback, mapSections, type Sections } from '../../domain/sections'
import type { RefineRequest, Refiner } from '../../ports/refiner'

const REFINER_TIMEOUT_MS = 20_000

const refinedSectionsSchema = z.object(mapSections(() => z.string().trim())).refine(hasFeedback)

/** Returns undefined if `refiner` is absent, unavailable, fails, times out or returns invalid data. */
export async function requestRefinement(
  refiner: Refiner | undefined,
  request: RefineRequest,
): Promise<Sections | undefined> {
  if (!refiner) return undefined
  const refine = async () => ((await refiner.isAvailable()) ? refiner.refine(request) : undefined)
  const [, output] = await attemptAsync(() => withTimeout(refine, REFINER_TIMEOUT_MS))
  return refinedSectionsSchema.safeParse(output).data
}
