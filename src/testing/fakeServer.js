import { createHash } from 'node:crypto'
import { newId } from './builders'

const answer = (status, body) => ({ status, ok: status < 300, json: async () => body })
const refusal = (status, code, more) => answer(status, { error: { code, message: code, ...more } })
const proofOf = ({ password, salt }) => createHash('sha256').update(`${salt} ${password}`).digest('base64url')
// Unlike any id in the frozen fixtures.
const newUserId = () => `user-${newId()}`
const canonical = email => email.trim().toLowerCase()

/**
 * The account endpoints behind a `fetch`, as docs/api.md describes them. The browser tests use the real server.
 * A platform's identity token is a name: "ada" is the subject whose e-mail is ada@example.com.
 */
export function createFakeServer() {
  // A password account is keyed by its e-mail, and a platform account by "<provider>:<subject>".
  const accounts = new Map()
  const tokens = new Map()
  const deletedWith = new Set()

  function signIn(key, more) {
    const token = newId()
    tokens.set(token, key)
    return answer(200, { user: accounts.get(key).user, token, ...more })
  }

  function signInByPassword(email, body) {
    const deviceKey = (accounts.get(email).deviceKey ??= newId())
    return signIn(email, { deviceKey, ...(body.salt && { passwordProof: proofOf(body) }) })
  }

  const routes = {
    '/auth/signup'(body) {
      const email = canonical(body.email)
      if (accounts.has(email)) return refusal(409, 'email_taken')
      accounts.set(email, { password: body.password, user: { id: newUserId(), email } })
      return signInByPassword(email, body)
    },
    '/auth/login'(body) {
      const email = canonical(body.email)
      if (server.locksFor) return refusal(429, 'rate_limited', { retryAfterSeconds: server.locksFor })
      if (accounts.get(email)?.password !== body.password) return refusal(401, 'wrong_password')
      return signInByPassword(email, body)
    },
    '/auth/platform'({ provider, identityToken }) {
      const key = `${provider}:${identityToken}`
      if (!accounts.has(key))
        accounts.set(key, { user: { id: newUserId(), email: `${identityToken}@example.com` } })
      return signIn(key, { identityProof: `proof of ${key}` })
    },
    '/auth/proof': (body, token) =>
      tokens.has(token) ? answer(200, { passwordProof: proofOf(body) }) : refusal(401, 'unauthorized'),
    '/health': () => answer(200, { ok: true }),
    '/auth/logout': (body, token) => (tokens.delete(token) ? answer(204) : refusal(401, 'unauthorized')),
    '/account'(body, token) {
      if (!tokens.has(token) && !deletedWith.has(token)) return refusal(401, 'unauthorized')
      const key = tokens.get(token)
      accounts.delete(key)
      tokens.forEach((owner, other) => owner === key && tokens.delete(other))
      deletedWith.add(token)
      return answer(204)
    },
  }

  const server = {
    accounts,
    tokens,
    requests: [],
    isReachable: true,
    /** Requests that change something are carried out, and their answers never arrive. */
    losesAnswers: false,
    /** The seconds that a sign-in is told to wait. */
    locksFor: 0,
    /** A promise that keeps back the answer to a deletion. */
    holdsDeletionFor: null,

    loseDatabase: () => [accounts, tokens, deletedWith].forEach(table => table.clear()),

    async fetch(url, { method, headers, body }) {
      server.requests.push({ url, headers, body })
      if (!server.isReachable) throw new TypeError('Network request failed')
      const response = routes[new URL(url).pathname](
        body && JSON.parse(body),
        headers.authorization?.replace('Bearer ', ''),
      )
      if (method === 'DELETE') await server.holdsDeletionFor
      if (server.losesAnswers && method !== 'GET') throw new TypeError('Network request failed')
      return response
    },
  }
  return server
}
