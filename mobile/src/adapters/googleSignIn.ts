import { OfflineError } from '@saywell/core/domain/errors'
import { SharingError } from '@saywell/core/domain/sharingError'
import { awaitResponse } from '@saywell/core/logic/sharing/cloudTimeout'
import {
  type AccessTokenRequestConfig,
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  TokenError,
} from 'expo-auth-session'
import { discovery } from 'expo-auth-session/providers/google'

/** Google requires the scheme to be the bundle id or the Android package name. */
const REDIRECT_URI = 'app.saywell:/oauthredirect'

async function exchangeCodeForIdToken(config: AccessTokenRequestConfig): Promise<string> {
  const { idToken } = await exchangeCodeAsync(config, discovery).catch((cause: unknown) => {
    throw cause instanceof TokenError
      ? new SharingError('refused', { cause })
      : new OfflineError({ cause })
  })
  if (!idToken) throw new SharingError('serverError')
  return idToken
}

/** Runs the authorization code flow with PKCE. Returns undefined if the user cancels. */
export async function promptForGoogleIdToken(clientId: string): Promise<string | undefined> {
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  })
  const result = await request.promptAsync(discovery)
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new SharingError('refused', { cause: result.error })
  }
  if (result.type !== 'success') return undefined

  const { code } = result.params
  if (!code || !request.codeVerifier) throw new SharingError('serverError')
  return awaitResponse(
    exchangeCodeForIdToken({
      clientId,
      code,
      redirectUri: REDIRECT_URI,
      extraParams: { code_verifier: request.codeVerifier },
    }),
  )
}
