const TIMEOUT_MS = 10_000
const KNOWN_CODES = ['wrong_password', 'unauthorized', 'email_taken', 'rate_limited', 'invalid_input']

/**
 * Every failure has a `kind`: one of the known codes, or 'offline', 'insecure' or 'unknown'.
 * 'rate_limited' also has `retryAfterSeconds`, if the server said how long.
 */
const failure = (kind, details) => Object.assign(new Error(`Request failed: ${kind}`), { kind, ...details })

/** The app's server. `baseUrl` is null in a build that has no address it may use. Nothing is retried. */
export function createApi({ baseUrl, fetch }) {
  async function request(method, path, { body, token }) {
    if (!baseUrl) throw failure('insecure')
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}${path}`, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw failure('offline')
    })
    if (response.status === 204) return null
    // A Wi-Fi login page or a proxy answers in HTML, which must not be taken for the server's answer.
    const answer = await response.json().catch(() => {
      throw failure('unknown')
    })
    if (response.ok) return answer
    const { code, retryAfterSeconds } = answer?.error ?? {}
    throw failure(
      KNOWN_CODES.includes(code) ? code : 'unknown',
      retryAfterSeconds > 0 && { retryAfterSeconds },
    )
  }

  return {
    /** Whether any answer at all comes from the server's address. */
    isReachable: () =>
      request('GET', '/health', {}).then(
        () => true,
        ({ kind }) => kind !== 'offline' && kind !== 'insecure',
      ),
    /** `how` is 'signup', 'login' or 'platform'. */
    authenticate: (how, body) => request('POST', `/auth/${how}`, { body }),
    logOut: token => request('POST', '/auth/logout', { token }),
    /** Has the server compute the slow hash of `{ password, salt }` that a sign-in also returns. */
    passwordProof: (body, token) => request('POST', '/auth/proof', { body, token }),
    deleteAccount: token => request('DELETE', '/account', { token }),
    ai: {
      parse: (body, token) => request('POST', '/ai/parse', { body, token }),
      reply: (body, token) => request('POST', '/ai/reply', { body, token }),
    },
  }
}
