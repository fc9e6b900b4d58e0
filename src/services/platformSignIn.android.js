import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { TurboModuleRegistry } from 'react-native'

const webClientId = () => Constants.expoConfig.extra.googleWebClientId

export const platformSignIn = {
  available: async () => (webClientId() && TurboModuleRegistry.get('NitroModules') ? 'google' : null),

  async signIn() {
    // Loaded on first use: the library throws at import where its native module is missing, as in Expo Go.
    const google = require('react-native-nitro-google-signin')
    const nonce = randomUUID()
    google.GoogleOneTapSignIn.configure({ webClientId: webClientId(), nonce })

    const response = await google.GoogleOneTapSignIn.presentExplicitSignIn()
    if (google.isCancelledResponse(response)) return null
    if (!google.isSuccessResponse(response)) throw new Error(`Google sign-in ended with ${response.type}`)
    return { provider: 'google', identityToken: response.data.idToken, nonce }
  },
}
