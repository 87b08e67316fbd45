import type { PaperSize } from '../domain/settings'

export const POINTS_PER_MM = 72 / 25.4

/** In points. Integers, because expo-print takes the page size as integers on Android. */
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
}

/** ISO 3166-1 codes of the regions that use US Letter. All others use A4. */
export const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '))
