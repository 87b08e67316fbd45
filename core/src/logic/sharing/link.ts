import type { Share } from '../../domain/share'

/** Browsers never send the fragment, so the server does not receive `key`. */
export function formatShareLink(
  viewerUrl: string,
  { token, key }: Pick<Share, 'token' | 'key'>,
): string {
  return `${viewerUrl}#${token}.${key}`
}
