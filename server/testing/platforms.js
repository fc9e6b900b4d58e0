import { randomUUID } from 'node:crypto'
import { exportJWK, generateKeyPair, SignJWT } from 'jose'
import { sendJson, startApp, startStandIn } from './app.js'

export const BOTH = { APPLE_BUNDLE_ID: 'com.example.tracker', GOOGLE_WEB_CLIENT_ID: 'web-client' }
const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: BOTH.APPLE_BUNDLE_ID, sub: 'person-1' },
  google: { iss: 'https://accounts.google.com', aud: BOTH.GOOGLE_WEB_CLIENT_ID, sub: 'person-1' },
}
const providerKeys = await generateKeyPair('RS256')
const keySet = { keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'current' }] }

export const signedBy = (keys, kid) => claims =>
  new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(keys.privateKey)

/** The API with a stand-in for Apple and Google, which serves keys and signs identity tokens. */
export async function startWithPlatforms(t, { env = BOTH, keysStatus, startAt } = {}) {
  const keysUrl = await startStandIn(t, (request, response) => sendJson(response, keySet, keysStatus))
  const api = await startApp(t, { env, keysUrl, startAt })
  const send = body => api.call('POST', '/auth/platform', { body })
  async function credential(provider, claims, sign = signedBy(providerKeys, 'current')) {
    const nonce = randomUUID()
    const exp = Math.floor(api.clock() / 1000) + 600
    return { provider, nonce, identityToken: await sign({ ...CLAIMS[provider], exp, nonce, ...claims }) }
  }
  return { ...api, send, credential, signInWith: (...args) => credential(...args).then(send) }
}
