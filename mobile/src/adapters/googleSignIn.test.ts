import { OfflineError } from '@saywell/core/domain/errors'
import { exchangeCodeAsync, TokenError } from 'expo-auth-session'
import { beforeEach, expect, it, vi } from 'vitest'
import { promptForGoogleIdToken } from './googleSignIn'

const promptAsync = vi.hoisted(() => vi.fn())

vi.mock('expo-auth-session/providers/google', () => ({ discovery: {} }))
vi.mock('expo-auth-session', () => ({
  AuthRequest: class {
    codeVerifier = 'verifier'
    promptAsync = promptAsync
  },
  TokenError: class extends Error {},
  Prompt: { SelectAccount: 'select_account' },
  exchangeCodeAsync: vi.fn(),
}))

beforeEach(() => {
  promptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } })
})

it('exchanges the code and the PKCE verifier for an ID token', async () => {
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' })
  expect(await promptForGoogleIdToken('client')).toBe('id-token')
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    clientId: 'client',
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  })
})

it.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('treats %j as cancelled', async (result) => {
  promptAsync.mockResolvedValue(result)
  expect(await promptForGoogleIdToken('client')).toBeUndefined()
})

it('reports a rejected code as refused', async () => {
  exchangeCodeAsync.mockRejectedValue(new TokenError({ error: 'invalid_grant' }))
  await expect(promptForGoogleIdToken('client')).rejects.toMatchObject({ reason: 'refused' })
})

it('reports a failed exchange request as offline', async () => {
  exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'))
  await expect(promptForGoogleIdToken('client')).rejects.toThrow(OfflineError)
})
