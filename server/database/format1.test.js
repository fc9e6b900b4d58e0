import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertError } from '../testing/client.js'
import { run } from '../testing/process.js'
import { startOnReleased } from '../testing/releasedDatabase.js'

test('every account of 1.0.0 signs in as the same user', async t => {
  const { api, accounts } = await startOnReleased(t, 1)
  api.passMinutes(15)
  for (const { user, password, provider, subject } of Object.values(accounts)) {
    const { body } = await (provider
      ? api.signInWith(provider, { sub: subject })
      : api.signIn(user.email, password))
    assert.deepEqual(body.user, user)
  }
  assertError(await api.signUp(accounts.password.user.email), 409, 'email_taken')
})

test('its tokens work, and what it ended stays ended', async t => {
  const { api, accounts, signedOutToken } = await startOnReleased(t, 1)
  for (const { token } of Object.values(accounts)) assert.equal((await api.parse(token)).status, 200)

  assertError(await api.parse(signedOutToken), 401, 'unauthorized')
  assertError(await api.signIn('reset@example.com', 'long forgotten'), 401, 'wrong_password')
  assertError(await api.signIn('deleted-last@example.com', 'gone for good'), 401, 'wrong_password')
})

test('its counters go on from where they were', async t => {
  const { api, accounts } = await startOnReleased(t, 1)
  assert.equal((await api.parse(accounts.password.token)).status, 200)
  assertError(await api.parse(accounts.password.token), 429, 'rate_limited')

  const { nonce, subject } = accounts.apple
  const replayed = { ...(await api.credential('apple', { sub: subject, nonce })), nonce }
  assertError(await api.send(replayed), 401, 'unauthorized')

  const failures = api.db.selectFrom('counters').select('count').where('key', 'like', 'failures:%')
  assert.deepEqual(await failures.execute(), [{ count: 10 }])
})

test('its accounts can be deleted, with their tokens', async t => {
  const { api, accounts } = await startOnReleased(t, 1)
  for (const { token } of Object.values(accounts)) {
    assert.equal((await api.call('DELETE', '/account', { token })).status, 204)
  }
  for (const table of ['users', 'tokens']) {
    assert.deepEqual(await api.db.selectFrom(table).selectAll().execute(), [])
  }
})

test('an address that sign-up now refuses can still have its password reset', async t => {
  const { api, env, accounts } = await startOnReleased(t, 1)
  const { user } = accounts.strayComma
  assertError(await api.signUp(user.email), 400, 'invalid_input')

  await run('resetPassword.js', { ...env, NEW_PASSWORD: 'my own choice' }, [user.email]).ended
  assert.deepEqual((await api.signIn(user.email, 'my own choice')).body.user, user)
})

test('its accounts get device keys', async t => {
  const { api, accounts } = await startOnReleased(t, 1)
  const { user, password } = accounts.password
  const { deviceKey } = (await api.signIn(user.email, password)).body
  const again = await api.call('POST', '/auth/login', { body: { email: user.email, password, deviceKey } })
  assert.deepEqual([typeof deviceKey, again.body.deviceKey], ['string', deviceKey])
})
