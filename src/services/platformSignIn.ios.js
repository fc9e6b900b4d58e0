import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'

export const platformSignIn = {
  available: async () =>
    Constants.expoConfig.extra.appleSignIn && (await isAvailableAsync()) ? 'apple' : null,

  async signIn() {
    const nonce = randomUUID()
    try {
      const { identityToken } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      })
      return { provider: 'apple', identityToken, nonce }
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null
      throw error
    }
  },

  // Apple's library stores nothing in the app.
  forget: async () => {},
}
