import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@saywell/core/data/palette'

function readBuildOutput(fileName: string): string {
  return readFileSync(join(__dirname, fileName), 'utf8').trim()
}

function formatCssVariables(palette: Palette): string {
  const declarations = Object.entries(palette).map(([role, color]) => `--${role}:${color}`)
  return `:root{${declarations.join(';')}}`
}

function formatHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`
}

const script = readBuildOutput('viewer.js')
const style = [
  formatCssVariables(LIGHT_PALETTE),
  `@media screen and (prefers-color-scheme:dark){${formatCssVariables(DARK_PALETTE)}}`,
  readBuildOutput('viewer.css'),
].join('')

export const VIEWER_HTML = [
  '<!doctype html><html lang="en"><meta charset="utf-8">',
  '<meta name="viewport" content="width=device-width,initial-scale=1">',
  '<title>Saywell</title>',
  // An empty inline icon prevents the request for /favicon.ico.
  '<link rel="icon" href="data:,">',
  `<style>${style}</style>`,
  '<body><noscript>Turn on JavaScript to read this feedback.</noscript>',
  `<script>${script}</script></body></html>`,
].join('')

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${formatHashSource(script)}`,
  `style-src ${formatHashSource(style)}`,
  "connect-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ')
