/* Sign-in with the platform's account. The .ios.js and .android.js twins serve the phones; the web has none.

  available()  -> 'apple', 'google', or null where no provider is configured
  signIn()     -> { provider, identityToken, nonce } for POST /auth/platform, or null if the user cancelled
  forget(user) -> removes what the provider's library has stored about a user whose account is being erased
*/
export const platformSignIn = {
  available: async () => null,

  async signIn() {
    throw new Error('This platform has no account to sign in with')
  },

  forget: async () => {},
}
