import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startApp } from './testing/app.js'
import { assertError, PASSWORD } from './testing/client.js'

test('a malformed request gets a 4xx that names the cause', async t => {
  const api = await startApp(t)
  const post = (body, headers) => api.call('POST', '/auth/signup', { body, headers })

  for (const body of ['', 'null', '[]', '7'])
    assertError(await post(body), 400, 'invalid_input', /JSON object/)
  for (const body of ['{', '{"__proto__":{}}'])
    assertError(await post(body), 400, 'invalid_input', /not valid JSON/)
  assertError(await post('{}', { 'content-type': 'text/plain' }), 400, 'invalid_input', /application\/json/)
  assertError(await post({ email: 'x'.repeat(16 * 1024) }), 413, 'too_large')
  assertError(await api.call('GET', '/%zz'), 400, 'invalid_input', /URL/)
  assertError(await api.call('GET', '/auth/signup'), 404, 'not_found')
  assert.deepEqual(api.log, [])
})

test('a browser on any origin may call every method and read errors', async t => {
  const api = await startApp(t)
  const origin = 'http://localhost:8081'
  const preflight = await api.call('OPTIONS', '/account', {
    headers: {
      origin,
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  })
  assert.match(preflight.headers.get('access-control-allow-methods'), /DELETE/)
  assert.equal(preflight.headers.get('access-control-allow-headers'), 'authorization')

  const refused = await api.call('POST', '/ai/parse', { headers: { origin } })
  assert.equal(refused.headers.get('access-control-allow-origin'), '*')
})

test("an unexpected failure is logged by place, without the user's text or secrets", async t => {
  const parse = ({ text }) => {
    throw new RangeError(`Cannot read ${text}`)
  }
  const api = await startApp(t, { reader: { parse } })
  const token = await api.newToken()

  assertError(
    await api.parse(token, { text: 'See Quentin\n    at the clinic' }),
    500,
    'internal',
    /^Something went wrong/,
  )
  const log = api.log.join('')
  assert.match(log, /RangeError.*app\.test\.js/)
  for (const secret of ['Quentin', 'clinic', token, PASSWORD]) assert.ok(!log.includes(secret), secret)
})
