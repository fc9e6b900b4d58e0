import { createRemoteJWKSet, errors, jwtVerify } from 'jose'
import { addToCounter, counterKeys } from '../database/counters.js'
import { ApiError } from '../http/errors.js'
import { existingEmail } from './inputs.js'

const CLOCK_TOLERANCE_S = 60

// Apple sends the flag as a boolean or as a string.
const isVerified = claims => String(claims.email_verified) === 'true'

const PROVIDERS = {
  apple: { issuer: 'https://appleid.apple.com', vouchesForEmail: isVerified },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    // Google controls only Gmail and Workspace (`hd`) addresses. Others may have changed hands since it verified them.
    vouchesForEmail: claims =>
      /@gmail\.com$/i.test(claims.email) || (isVerified(claims) && Boolean(claims.hd)),
  },
}

const refusal = () => new ApiError('unauthorized', 'The identity token was not accepted.')

/** Looks up the provider's signing keys. A failure to fetch them is reported as the provider's, not as a bad token. */
function keysAt(url) {
  const findKey = createRemoteJWKSet(new URL(url))
  return header =>
    findKey(header).catch(cause => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause
      throw new ApiError('provider_failed', "The sign-in provider's keys could not be fetched.", { cause })
    })
}

/** Returns a function that verifies an identity token and gives `{ provider, subject, email }`. A token works once. */
export function createIdentityCheck({ db, clock, platforms }) {
  const keys = { apple: keysAt(platforms.apple.keysUrl), google: keysAt(platforms.google.keysUrl) }

  return async ({ provider, identityToken, nonce }) => {
    const { audience } = platforms[provider]
    if (!audience) throw new ApiError('invalid_input', `provider ${provider} is not set up on this server.`)

    const { issuer, vouchesForEmail } = PROVIDERS[provider]
    const now = clock()
    const { payload: claims } = await jwtVerify(identityToken, keys[provider], {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now),
      clockTolerance: CLOCK_TOLERANCE_S,
    }).catch(error => {
      throw error instanceof errors.JOSEError ? refusal() : error
    })
    if (claims.nonce !== nonce) throw refusal()

    const acceptedUntil = Math.ceil(claims.exp + CLOCK_TOLERANCE_S) * 1000
    const uses = await addToCounter(db, counterKeys.nonce(nonce), now, acceptedUntil)
    if (uses.count > 1) throw refusal()

    const trustedEmail = vouchesForEmail(claims) ? existingEmail.safeParse(claims.email).data : undefined
    return { provider, subject: claims.sub, email: trustedEmail ?? null }
  }
}
