import Apple from 'expo-apple-authentication/build/ExpoAppleAuthentication'
import Constants from 'expo-constants'
import { platformSignIn } from './platformSignIn'

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  isAvailableAsync: jest.fn(),
  requestAsync: jest.fn(),
}))
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))
jest.mock('expo-crypto', () => require('node:crypto'))

beforeEach(() => Apple.requestAsync.mockReset())

test.each([
  [true, true, 'apple'],
  [true, false, null],
  [false, true, null],
])('configured: %s, native module: %s -> %s', async (configured, native, provider) => {
  Constants.expoConfig.extra.appleSignIn = configured
  Apple.isAvailableAsync.mockResolvedValue(native)
  expect(await platformSignIn.available()).toBe(provider)
})

test('each sign-in gives Apple a new nonce and returns it with the token', async () => {
  Apple.requestAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code', user: 'id' })
  const credentials = [await platformSignIn.signIn(), await platformSignIn.signIn()]

  const nonces = Apple.requestAsync.mock.calls.map(([{ nonce }]) => nonce)
  expect(credentials).toEqual(nonces.map(nonce => ({ provider: 'apple', identityToken: 'jwt', nonce })))
  expect(new Set(nonces).size).toBe(2)
})

test('cancelling gives null, and any other failure throws', async () => {
  Apple.requestAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
  expect(await platformSignIn.signIn()).toBeNull()

  Apple.requestAsync.mockResolvedValueOnce({ identityToken: null })
  await expect(platformSignIn.signIn()).rejects.toMatchObject({ code: 'ERR_REQUEST_FAILED' })
})
