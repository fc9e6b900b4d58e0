import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startApp } from '../testing/app.js'
import { assertError, PASSWORD, statusesOf, times } from '../testing/client.js'
import { setPassword } from './users.js'

const ADA = 'ada@example.com'
const all = (count, status) => times(count, () => status)

/** A server behind a proxy, with Ada's account and the key of her phone. Addresses go by number. */
async function start(t) {
  const api = await startApp(t, { env: { TRUST_PROXY: '127.0.0.1' } })
  const { deviceKey } = (await api.signUp()).body
  const signIn = (address, fields) =>
    api.call('POST', '/auth/login', {
      body: { email: ADA, password: PASSWORD, ...fields },
      headers: { 'x-forwarded-for': `192.0.2.${address}` },
    })
  const guess = (count, address, fields) =>
    statusesOf(times(count, () => signIn(address, { password: 'wrong', ...fields })))
  const guessFromTenAddresses = fields => Promise.all(times(10, index => guess(10, 100 + index, fields)))
  return { ...api, deviceKey, signIn, guess, guessFromTenAddresses }
}

function assertWait(answer, seconds) {
  assertError(answer, 429, 'rate_limited')
  assert.equal(answer.body.error.retryAfterSeconds, seconds)
}

test('ten failures lock that e-mail at that address, for the rest of 15 minutes', async t => {
  const api = await start(t)
  await api.signUp('grace@example.com')
  assert.deepEqual(await api.guess(12, 1), [...all(10, 401), 429, 429])

  api.passMinutes(14)
  assertWait(await api.signIn(1), 60)
  assert.deepEqual(
    await statusesOf([api.signIn(2), api.signIn(1, { email: 'grace@example.com' })]),
    [200, 200],
  )
  assertWait(await api.signIn(1), 60)
  api.passMinutes(1)
  assert.equal((await api.signIn(1)).status, 200)
})

test('a success clears the count, with a device key or without', async t => {
  const api = await start(t)
  for (const fields of [{}, { deviceKey: api.deviceKey }]) {
    await api.guess(9, 1, fields)
    assert.equal((await api.signIn(1, fields)).status, 200)
    assert.deepEqual(await api.guess(11, 1, fields), [...all(10, 401), 429])
  }
})

test('successful sign-ins never lock an e-mail', async t => {
  const api = await start(t)
  assert.deepEqual(await statusesOf(times(15, () => api.signIn(1))), all(15, 200))
})

test("one address that never stops guessing shuts out none of the owner's other addresses", async t => {
  const api = await start(t)
  for (let quarter = 0; quarter < 4; quarter++) {
    await api.guess(30, 1)
    assert.equal((await api.signIn(2)).status, 200)
    api.passMinutes(15)
  }
})

test('all addresses together get 100 guesses an hour, and none of it shuts out a known phone', async t => {
  const api = await start(t)
  await api.guess(35, 1)
  const statuses = (await api.guessFromTenAddresses()).flat().sort()
  assert.deepEqual(statuses, [...all(90, 401), ...all(10, 429)])

  // Address 1 has used up its attempts, its failures and the e-mail's.
  assert.equal((await api.signIn(1, { deviceKey: api.deviceKey })).status, 200)
  for (const address of [1, 2]) assertWait(await api.signIn(address), 3600)
  api.passMinutes(60)
  assert.equal((await api.signIn(2)).status, 200)
})

test('an e-mail with no account gets the same answers at every step', async t => {
  const api = await start(t)
  async function answersFor(email) {
    const fields = { email, password: 'wrong', deviceKey: 'made up' }
    const first = await api.signIn(1, fields)
    const statuses = await api.guess(10, 1, fields)
    const lockedHere = await api.signIn(1, fields)
    await api.guessFromTenAddresses(fields)
    return [first.body, statuses, lockedHere.body, (await api.signIn(2, fields)).body]
  }
  assert.deepEqual(await answersFor('nobody@example.com'), await answersFor(ADA))
})

test('a device key has ten failures wherever it is used, and locks nothing else', async t => {
  const api = await start(t)
  const { deviceKey } = api
  const tablet = (await api.signIn(1)).body.deviceKey
  for (const address of [1, 2]) assert.deepEqual(await api.guess(5, address, { deviceKey }), all(5, 401))

  assertWait(await api.signIn(3, { deviceKey }), 900)
  assert.deepEqual(await statusesOf([api.signIn(1), api.signIn(1, { deviceKey: tablet })]), [200, 200])
})

test("a key that is not this account's is ignored", async t => {
  const api = await start(t)
  const graces = (await api.signUp('grace@example.com')).body.deviceKey
  await api.guess(10, 1)
  for (const deviceKey of [graces, 'made up', '', '\0', null, 7, {}]) {
    assertWait(await api.signIn(1, { deviceKey }), 900)
    assert.match((await api.signIn(2, { deviceKey })).body.deviceKey, /^[\w-]{43}$/)
  }
  assert.notEqual((await api.signIn(2, { deviceKey: graces })).body.deviceKey, graces)
})

test('known phones have a limit per address too', async t => {
  const api = await start(t)
  const signIns = times(31, () => api.signIn(1, { deviceKey: api.deviceKey }))
  assert.deepEqual(await statusesOf(signIns), [...all(30, 200), 429])
})

test('the wait is that of whichever limit lasts longest', async t => {
  const api = await start(t)
  await api.guess(30, 1)
  assertWait(await api.signIn(1), 900)

  api.passMinutes(14.5)
  await api.guess(29, 1)
  assertWait(await api.signIn(1), 60)
  api.passMinutes(1)
  assert.equal((await api.signIn(1)).status, 200)
})

test('a reset lifts every lock-out of that e-mail, and of no other', async t => {
  const api = await start(t)
  const { deviceKey } = api
  const nobody = { email: 'nobody@example.com' }
  await Promise.all([api.guess(10, 1), api.guess(10, 1, { deviceKey }), api.guess(10, 1, nobody)])
  await api.guessFromTenAddresses()

  await setPassword(api.db, { email: ADA, password: PASSWORD })
  const signIns = [api.signIn(1), api.signIn(1, { deviceKey }), api.signIn(2)]
  assert.deepEqual(await statusesOf(signIns), all(3, 200))
  assertWait(await api.signIn(1, nobody), 900)
})
