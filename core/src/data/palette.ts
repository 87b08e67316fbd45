/** Colours by role, shared by the app, the PDFs and the viewer. */
export const LIGHT_PALETTE = {
  band: '#2E6A5E',
  onBand: '#FFFFFF',
  onBandMuted: '#D3E8E1',
  canvas: '#F5F9F6',
  card: '#FFFFFF',
  soft: '#E3F0EB',
  divider: '#DCE7E2',
  outline: '#74887F',
  text: '#1F2F2A',
  textMuted: '#51655D',
  accent: '#2E6A5E',
  onAccent: '#FFFFFF',
  danger: '#AE4226',
  strengths: '#2B7040',
  growthAreas: '#8A5A0B',
  nextSteps: '#2B6199',
  closing: '#7A4C8C',
}

export type Palette = typeof LIGHT_PALETTE

export const DARK_PALETTE: Palette = {
  band: '#21403A',
  onBand: '#F0F6F3',
  onBandMuted: '#B4CCC4',
  canvas: '#141B19',
  card: '#1F2926',
  soft: '#273833',
  divider: '#30403B',
  outline: '#71867E',
  text: '#E7EFEB',
  textMuted: '#A3B7AF',
  accent: '#84C9B4',
  onAccent: '#10201B',
  danger: '#F0A088',
  strengths: '#8FD0A0',
  growthAreas: '#E6BC6E',
  nextSteps: '#8FBDEB',
  closing: '#CDA9DE',
}
