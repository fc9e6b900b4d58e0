import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertError } from '../testing/client.js'
import { startOnReleased } from '../testing/releasedDatabase.js'

test('every account of format 2 signs in as the same user, with the same key or proof', async t => {
  const { api, accounts } = await startOnReleased(t, 2)
  for (const { user, password, deviceKey, provider, subject, identityProof } of Object.values(accounts)) {
    const { body } = await (provider
      ? api.signInWith(provider, { sub: subject })
      : api.call('POST', '/auth/login', { body: { email: user.email, password, deviceKey } }))
    assert.deepEqual([body.user, body.deviceKey, body.identityProof], [user, deviceKey, identityProof])
  }
})

test('its tokens work, and what it ended or locked stays so', async t => {
  const { api, accounts, signedOutToken } = await startOnReleased(t, 2)
  for (const { token } of Object.values(accounts)) assert.equal((await api.parse(token)).status, 200)

  assertError(await api.parse(signedOutToken), 401, 'unauthorized')
  assertError(await api.signIn('reset@example.com', 'long forgotten'), 401, 'wrong_password')
  assertError(await api.signIn('deleted@example.com', 'gone for good'), 401, 'wrong_password')
  const { user, password } = accounts.lockedOut
  assertError(await api.signIn(user.email, password), 429, 'rate_limited')
})

test('its deletion is confirmed again, and its accounts can be deleted, with their tokens and keys', async t => {
  const { api, accounts, deletingToken } = await startOnReleased(t, 2)
  for (const token of [deletingToken, ...Object.values(accounts).map(account => account.token)]) {
    assert.equal((await api.call('DELETE', '/account', { token })).status, 204)
  }
  for (const table of ['users', 'tokens', 'device_keys']) {
    assert.deepEqual(await api.db.selectFrom(table).selectAll().execute(), [])
  }
})
