import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startApp } from '../testing/app.js'
import { assertError, PASSWORD, statusesOf, times } from '../testing/client.js'

const SALT = '0123456789abcdef'
const send = (api, how, fields) =>
  api.call('POST', `/auth/${how}`, { body: { email: 'ada@example.com', password: PASSWORD, ...fields } })

// Phones keep these, so they never change. They were computed with Argon2's reference implementation.
const KNOWN_PROOFS = [
  [PASSWORD, SALT, 'rk2Mi3E4dgRMg0fHaYaptWVZRKqs__6b6k3_nntqGJk'],
  ['caf\u00e9 au lait', '🔑'.repeat(128), 'bzj3MPshXxTaYt6hq2mxnSL39O3mPukj_IDfzJIQZ_o'],
  ['\uff43afe\u0301 au lait', '🔑'.repeat(128), 'bzj3MPshXxTaYt6hq2mxnSL39O3mPukj_IDfzJIQZ_o'],
]

test('the proof of a password and a salt is the same on every server', async t => {
  for (const [password, salt, proof] of KNOWN_PROOFS) {
    const api = await startApp(t)
    for (const how of ['signup', 'login']) {
      assert.equal((await send(api, how, { password, salt })).body.passwordProof, proof)
    }
  }
})

test('there is no proof without a salt, or for a request that is refused', async t => {
  const api = await startApp(t)
  for (const { body } of [await send(api, 'signup'), await send(api, 'login', { salt: null })]) {
    assert.deepEqual(Object.keys(body), ['user', 'token', 'deviceKey'])
  }
  assertError(await send(api, 'signup', { salt: SALT }), 409, 'email_taken')
  assertError(await send(api, 'login', { salt: SALT, password: 'wrong' }), 401, 'wrong_password')
})

test('a bad salt is named', async t => {
  const api = await startApp(t)
  for (const salt of ['', 'x'.repeat(15), 'x'.repeat(129), 7]) {
    for (const how of ['signup', 'login']) {
      assertError(await send(api, how, { salt }), 400, 'invalid_input', /^salt must/)
    }
  }
})

const requestProof = (api, token, fields) =>
  api.call('POST', '/auth/proof', { token, body: { password: PASSWORD, salt: SALT, ...fields } })

test("a signed-in phone gets the proof of any password, not only of its account's", async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  for (const [password, salt, passwordProof] of KNOWN_PROOFS) {
    assert.deepEqual((await requestProof(api, token, { password, salt })).body, { passwordProof })
  }
  assertError(await requestProof(api, undefined), 401, 'unauthorized')
  assertError(await requestProof(api, token, { salt: undefined }), 400, 'invalid_input', /^salt must/)
})

test('an account gets ten proofs in 15 minutes', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  assert.deepEqual(await statusesOf(times(11, () => requestProof(api, token))), [
    ...times(10, () => 200),
    429,
  ])
  assert.equal((await requestProof(api, await api.newToken('grace@example.com'))).status, 200)
  api.passMinutes(15)
  assert.equal((await requestProof(api, token)).status, 200)
})
