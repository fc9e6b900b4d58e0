import Constants from 'expo-constants'
import { TurboModuleRegistry } from 'react-native'
import { platformSignIn } from './platformSignIn'

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))
jest.mock('expo-crypto', () => require('node:crypto'))

beforeEach(() => {
  Constants.expoConfig.extra.googleWebClientId = 'web-client'
})

test('without the native module, as in Expo Go, the service loads and offers nothing', async () => {
  expect(await platformSignIn.available()).toBeNull()
})

describe('with the native module', () => {
  const google = {
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    getCurrentUser: jest.fn(),
    revokeAccess: jest.fn(),
  }

  // Only the native bridge is replaced, so the library's own JavaScript runs.
  beforeAll(() => {
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => google },
      getHostComponent: () => 'GoogleSignInButton',
    }))
  })

  test('Google is offered only when a client id is configured', async () => {
    const lookUp = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({})
    expect(await platformSignIn.available()).toBe('google')
    Constants.expoConfig.extra.googleWebClientId = undefined
    expect(await platformSignIn.available()).toBeNull()
    lookUp.mockRestore()
  })

  test('each sign-in gives Google a new nonce and returns it with the token', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } })
    const [first, second] = [await platformSignIn.signIn(), await platformSignIn.signIn()]

    expect(second).toEqual({ provider: 'google', identityToken: 'jwt', nonce: expect.any(String) })
    expect(google.configure).toHaveBeenLastCalledWith({ webClientId: 'web-client', nonce: second.nonce })
    expect(second.nonce).not.toBe(first.nonce)
  })

  test.each([
    ['ada@example.com', { id: '17', email: 'Ada@example.com' }, ['17']],
    [null, { id: '17', email: 'Ada@example.com' }, ['17']],
    ['ada@example.com', { id: '18', email: 'bo@example.com' }, ['ada@example.com']],
    [null, null, []],
  ])('forgetting %s, when the library last had %j, revokes %j', async (email, user, revoked) => {
    google.revokeAccess.mockClear()
    google.getCurrentUser.mockReturnValue(user && { user })
    await platformSignIn.forget({ email })
    expect(google.revokeAccess.mock.calls.flat()).toEqual(revoked)
  })

  test('cancelling gives null, and a phone with no Google account throws', async () => {
    google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null })
    expect(await platformSignIn.signIn()).toBeNull()

    google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null })
    await expect(platformSignIn.signIn()).rejects.toThrow('noSavedCredentialFound')
  })
})
