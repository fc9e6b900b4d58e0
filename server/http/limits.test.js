import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sweepCounters } from '../database/counters.js'
import { startApp } from '../testing/app.js'
import { assertError, PASSWORD, statusesOf, times } from '../testing/client.js'

const statusFrom = async (api, address) =>
  (await api.signIn('ada@example.com', PASSWORD, { 'x-forwarded-for': address })).status

test('sign-ups and sign-ins share an allowance per address, whatever a header claims', async t => {
  const api = await startApp(t, { env: { AUTH_REQUESTS_PER_MINUTE: '2' } })
  await api.signUp()
  assert.deepEqual([await statusFrom(api, '192.0.2.1'), await statusFrom(api, '192.0.2.2')], [200, 429])
  assertError(await api.signUp('grace@example.com'), 429, 'rate_limited')
  assertError(await api.call('POST', '/auth/platform', { body: {} }), 429, 'rate_limited')
  api.passMinutes(1)
  assert.equal((await api.signIn()).status, 200)
})

test('behind a trusted proxy the address is the one that the proxy saw', async t => {
  const api = await startApp(t, { env: { AUTH_REQUESTS_PER_MINUTE: '1', TRUST_PROXY: '127.0.0.1' } })
  await api.signUp()
  for (const [address, status] of [
    ['192.0.2.1', 200],
    ['192.0.2.2', 200],
    ['192.0.2.3, 192.0.2.1', 429],
    ['::ffff:192.0.2.2', 429],
    ['2001:db8:0:1::1', 200],
    ['2001:db8:0:1::2', 429],
    ['2001:db8:0:2::1', 200],
    ['no address', 200],
    ['nor this', 429],
  ]) {
    assert.equal(await statusFrom(api, address), status, address)
  }
})

test('reading is limited to 30 requests a minute per account', async t => {
  const api = await startApp(t)
  const [ada, grace] = await Promise.all([api.newToken(), api.newToken('grace@example.com')])
  assert.deepEqual(await statusesOf(times(31, () => api.parse(ada))), [...times(30, () => 200), 429])
  assertError(await api.reply(ada, {}), 429, 'rate_limited')
  assert.equal((await api.parse(grace)).status, 200)
  api.passMinutes(1)
  assert.equal((await api.parse(ada)).status, 200)
})

test('the sweep removes expired counters only', async t => {
  const api = await startApp(t)
  await api.signIn()
  await sweepCounters(api.db, api.passMinutes(1))
  const left = await api.db.selectFrom('counters').select('key').execute()
  assert.deepEqual(
    left.map(({ key }) => key.split(':')[0]),
    ['failures', 'failures'],
  )
})
