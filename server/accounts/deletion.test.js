import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sweepCounters } from '../database/counters.js'
import { digest } from '../database/digest.js'
import { startApp } from '../testing/app.js'
import { assertError, statusesOf, times } from '../testing/client.js'
import { everyRow } from '../testing/database.js'

const deleteAccount = (api, token) => api.call('DELETE', '/account', { token })
const keysIn = async db => (await everyRow(db)).map(row => row.id ?? row.hash ?? row.key).sort()

test('deleting an account leaves one row that names nobody, then none, and spares the others', async t => {
  const api = await startApp(t)
  const other = await api.newToken('grace@example.com')
  const before = await keysIn(api.db)
  const { user, token } = (await api.signUp()).body
  await Promise.all([api.signIn(), api.parse(token)])
  await api.call('POST', '/auth/proof', { token, body: { password: 'old', salt: '0123456789abcdef' } })
  await api.signIn('ada@example.com', 'wrong')

  assertError(await deleteAccount(api), 401, 'unauthorized')
  assert.equal((await deleteAccount(api, token)).status, 204)
  const after = await keysIn(api.db)
  const receipt = after.find(key => key.startsWith('deletion:'))
  assert.deepEqual(after, [...before, receipt].sort())
  for (const link of [user.id, user.email, token].map(digest)) assert.ok(!receipt.includes(link))

  assertError(await api.parse(token), 401, 'unauthorized')
  assert.equal((await api.parse(other)).status, 200)
  assert.equal((await api.signUp()).status, 201)
  await sweepCounters(api.db, api.passMinutes(30 * 24 * 60))
  assert.ok(!(await keysIn(api.db)).includes(receipt))
})

test('the token that deleted an account gets the same answer for 30 days, and deletes nothing more', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  assert.deepEqual(await statusesOf(times(4, () => deleteAccount(api, token))), [204, 204, 204, 204])

  const successor = await api.newToken()
  api.passMinutes(30 * 24 * 60 - 1)
  assert.equal((await deleteAccount(api, token)).status, 204)
  assert.equal((await api.parse(successor)).status, 200)
  api.passMinutes(1)
  assertError(await deleteAccount(api, token), 401, 'unauthorized')
})

test('no other ended token is told that its account was deleted', async t => {
  const api = await startApp(t)
  const signedOut = await api.newToken()
  await api.call('POST', '/auth/logout', { token: signedOut })
  assertError(await deleteAccount(api, signedOut), 401, 'unauthorized')

  const [phone, tablet] = await Promise.all(times(2, async () => (await api.signIn()).body.token))
  await deleteAccount(api, phone)
  for (const token of [tablet, 'made-up']) assertError(await deleteAccount(api, token), 401, 'unauthorized')
})
