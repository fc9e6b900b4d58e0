import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startApp } from '../testing/app.js'
import { PASSWORD, times } from '../testing/client.js'
import { setPassword } from './users.js'

const credentials = { email: 'ada@example.com', password: PASSWORD }

// Sign-in returns a known key unchanged, and replaces any other.
const keyAfter = async (api, deviceKey) =>
  (await api.call('POST', '/auth/login', { body: { ...credentials, deviceKey } })).body.deviceKey

test('a key outlives sign-out and a reset, and goes with the account', async t => {
  const api = await startApp(t)
  const { token, deviceKey } = (await api.signUp()).body
  await api.call('POST', '/auth/logout', { token })
  await setPassword(api.db, credentials)
  assert.equal(await keyAfter(api, deviceKey), deviceKey)

  await api.call('DELETE', '/account', { token: (await api.signIn()).body.token })
  await api.signUp()
  assert.notEqual(await keyAfter(api, deviceKey), deviceKey)
})

test('an account keeps the ten keys that were used last', async t => {
  const api = await startApp(t)
  await api.signUp('grace@example.com')
  const inUse = (await api.signUp()).body.deviceKey
  const abandoned = await keyAfter(api)
  for (let round = 0; round < 3; round++) {
    api.passMinutes(1)
    assert.equal(await keyAfter(api, inUse), inUse)
    await Promise.all(times(5, () => keyAfter(api)))
  }

  assert.equal((await api.db.selectFrom('device_keys').selectAll().execute()).length, 10 + 1)
  assert.equal(await keyAfter(api, inUse), inUse)
  assert.notEqual(await keyAfter(api, abandoned), abandoned)
})
