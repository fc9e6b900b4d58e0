import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { TurboModuleRegistry } from 'react-native'

const webClientId = () => Constants.expoConfig.extra.googleWebClientId

// The library is loaded on first use, since it throws at import where its native module is missing, as in Expo Go.
const loadGoogle = () => require('react-native-nitro-google-signin')

export const platformSignIn = {
  available: async () => (webClientId() && TurboModuleRegistry.get('NitroModules') ? 'google' : null),

  async signIn() {
    const google = loadGoogle()
    const nonce = randomUUID()
    google.GoogleOneTapSignIn.configure({ webClientId: webClientId(), nonce })

    const response = await google.GoogleOneTapSignIn.presentExplicitSignIn()
    if (google.isCancelledResponse(response)) return null
    if (!google.isSuccessResponse(response)) throw new Error(`Google sign-in ended with ${response.type}`)
    return { provider: 'google', identityToken: response.data.idToken, nonce }
  },

  /** The library keeps the e-mail, profile and token of each user. `revokeAccess` removes them, even offline. */
  async forget({ email }) {
    const { GoogleOneTapSignIn } = loadGoogle()
    // Google's own id is the surer key: our server stores the e-mail in lower case, and may have none.
    const current = GoogleOneTapSignIn.getCurrentUser()?.user
    const isCurrent = current && (!email || current.email?.toLowerCase() === email)
    const idOrEmail = isCurrent ? current.id : email
    if (idOrEmail) await GoogleOneTapSignIn.revokeAccess(idOrEmail)
  },
}
