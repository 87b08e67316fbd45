import type { Share } from '../../domain/share'

export type LinkCredentials = Pick<Share, 'token' | 'key'>

const CREDENTIALS_PATTERN = /([0-9a-f]{32})(?:\.|%2[eE])([\w-]{43})/

/** Browsers never send the fragment, so the server does not receive `key`. */
export function formatShareLink(viewerUrl: string, { token, key }: LinkCredentials): string {
  return `${viewerUrl}#${token}.${key}`
}

/** Both parts have a fixed length, so text that a messenger adds around them is ignored. */
export function parseLinkFragment(fragment: string): LinkCredentials | undefined {
  const [, token, key] = CREDENTIALS_PATTERN.exec(fragment) ?? []
  return token && key ? { token, key } : undefined
}
