import assert from 'node:assert/strict'

export const PASSWORD = 'correct horse'

export const SENTENCE = {
  text: 'Call mum Sunday 6pm',
  timezone: 'Europe/London',
  now: '2027-01-06T12:00:00Z',
}

/** Talks to a listening server as the app does. Every call gives `{ status, headers, body }`. */
export function clientFor(address) {
  async function call(method, path, { body, token, headers } = {}) {
    const response = await fetch(address + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    })
    const text = await response.text()
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined }
  }
  const withPassword =
    path =>
    (email = 'ada@example.com', password = PASSWORD, headers) =>
      call('POST', path, { body: { email, password }, headers })
  const signUp = withPassword('/auth/signup')

  return {
    address,
    call,
    signUp,
    signIn: withPassword('/auth/login'),
    newToken: async email => (await signUp(email)).body.token,
    parse: (token, fields) => call('POST', '/ai/parse', { token, body: { ...SENTENCE, ...fields } }),
    reply: (token, body) => call('POST', '/ai/reply', { token, body }),
  }
}

export function assertError({ status, headers, body }, expectedStatus, code, message = /./) {
  const wait = expectedStatus === 429 && { retryAfterSeconds: Number(headers.get('retry-after')) }
  assert.deepEqual(
    { status, body },
    { status: expectedStatus, body: { error: { code, message: body?.error?.message, ...wait } } },
  )
  assert.match(body.error.message, message)
}

export const statusesOf = async calls => (await Promise.all(calls)).map(({ status }) => status).sort()

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
