import { newId } from './builders'

const answer = (status, body) => ({ status, ok: status < 300, json: async () => body })
const refusal = (status, code) => answer(status, { error: { code, message: code } })

/** The account endpoints behind a `fetch`, as docs/api.md describes them. The browser tests use the real server. */
export function createFakeServer() {
  const accounts = new Map()
  const tokens = new Map()

  function admit(user) {
    const token = newId()
    tokens.set(token, user.email)
    return answer(200, { user, token })
  }

  function register({ email, password }) {
    if (accounts.has(email)) return refusal(409, 'email_taken')
    accounts.set(email, { password, user: { id: newId(), email } })
    return admit(accounts.get(email).user)
  }

  const withToken = handle => (body, token) =>
    tokens.has(token) ? handle(token) : refusal(401, 'unauthorized')

  const routes = {
    '/auth/signup': register,
    '/auth/platform': ({ identityToken }) => register({ email: `${identityToken}@example.com` }),
    '/auth/login': ({ email, password }) =>
      accounts.get(email)?.password === password
        ? admit(accounts.get(email).user)
        : refusal(401, 'wrong_password'),
    '/auth/logout': withToken(token => tokens.delete(token) && answer(204)),
    '/account': withToken(token => accounts.delete(tokens.get(token)) && answer(204)),
  }

  const server = {
    accounts,
    tokens,
    requests: [],
    isReachable: true,
    /** A promise that keeps back the answer to a deletion. */
    holdsDeletionFor: null,

    loseDatabase() {
      accounts.clear()
      tokens.clear()
    },

    async fetch(url, { method, headers, body }) {
      server.requests.push({ url, headers, body })
      if (!server.isReachable) throw new TypeError('Network request failed')
      const response = routes[new URL(url).pathname](
        body && JSON.parse(body),
        headers.authorization?.replace('Bearer ', ''),
      )
      if (method === 'DELETE') await server.holdsDeletionFor
      return response
    },
  }
  return server
}
