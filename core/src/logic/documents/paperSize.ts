import { LETTER_REGION_CODES } from '../../data/paper'
import type { PaperSize, Settings } from '../../domain/settings'

/** The teacher's choice, or else the paper of `regionCode`, an ISO 3166-1 alpha-2 code. */
export function getPaperSize(settings: Settings, regionCode: string | undefined): PaperSize {
  const usesLetter = regionCode !== undefined && LETTER_REGION_CODES.has(regionCode.toUpperCase())
  return settings.paperSize ?? (usesLetter ? 'letter' : 'a4')
}
