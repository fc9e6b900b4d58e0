import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startApp } from '../testing/app.js'
import { assertError, PASSWORD, statusesOf, times } from '../testing/client.js'
import { everyRow } from '../testing/database.js'
import { deleteUser, findByPassword, setPassword, signIn } from './users.js'

test('sign-up and sign-in find one user however the e-mail is typed', async t => {
  const api = await startApp(t)
  const created = await api.signUp('  Ada@Example.COM ')
  const again = await api.signIn('ADA@example.com')

  assert.deepEqual([created.status, again.status], [201, 200])
  const { id, ...user } = created.body.user
  assert.deepEqual(user, { email: 'ada@example.com', createdAt: new Date(api.clock()).toISOString() })
  assert.deepEqual(again.body.user, { id, ...user })
  assert.notEqual(again.body.token, created.body.token)
  assertError(await api.signUp('ada@EXAMPLE.com'), 409, 'email_taken')
})

test('of simultaneous sign-ups for one e-mail, one wins', async t => {
  const api = await startApp(t)
  assert.deepEqual(await statusesOf(times(4, () => api.signUp())), [201, 409, 409, 409])
})

test('a wrong password and an unknown e-mail get the same answer', async t => {
  const api = await startApp(t)
  await api.signUp()
  const wrong = await api.signIn('ada@example.com', 'short')
  assertError(wrong, 401, 'wrong_password')
  assert.deepEqual((await api.signIn('nobody@example.com')).body, wrong.body)
})

test('a password is the same whichever way the keyboard composes its accents', async t => {
  const api = await startApp(t)
  await api.signUp('ada@example.com', 'caf\u00e9 au lait')
  assert.equal((await api.signIn('ada@example.com', 'cafe\u0301 au lait')).status, 200)
})

test('a bad e-mail or password is named', async t => {
  const api = await startApp(t)
  for (const email of [
    '',
    'ada',
    'ada@example',
    'i@example.com,',
    '<i@example.com>',
    'a b@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@b.co`,
    7,
  ]) {
    assertError(await api.signUp(email), 400, 'invalid_input', /^email must/)
  }
  for (const password of ['1234567', '🔑'.repeat(7), 'x'.repeat(257), null]) {
    assertError(await api.signUp('ada@example.com', password), 400, 'invalid_input', /^password must/)
  }
  assert.equal((await api.signUp('zoë@exämple.com', '🔑'.repeat(256))).status, 201)
})

test('the database holds no password, token, key, salt, proof or sentence', async t => {
  const api = await startApp(t)
  const salt = 'made up by the phone'
  const body = { email: 'ada@example.com', password: PASSWORD, salt }
  const { token, deviceKey, passwordProof } = (await api.call('POST', '/auth/signup', { body })).body
  await api.parse(token)
  const stored = JSON.stringify(await everyRow(api.db))
  assert.match(stored, /\$argon2id\$v=19\$m=19456,t=2,p=1\$/)
  for (const secret of [PASSWORD, token, deviceKey, salt, passwordProof, 'Call mum'])
    assert.ok(!stored.includes(secret), secret)
})

test('signing out ends that token alone', async t => {
  const api = await startApp(t)
  const phone = await api.newToken()
  const tablet = (await api.signIn()).body.token

  assert.equal((await api.call('POST', '/auth/logout', { token: phone })).status, 204)
  assertError(await api.parse(phone), 401, 'unauthorized')
  assertError(await api.call('POST', '/auth/logout', { token: phone }), 401, 'unauthorized')
  assert.equal((await api.parse(tablet)).status, 200)
})

test('a sign-in that a reset or a deletion overtakes gets no token', async t => {
  const { db, signUp } = await startApp(t)
  await signUp()
  const credentials = { email: 'ada@example.com', password: PASSWORD }

  const beforeReset = await findByPassword(db, credentials)
  await setPassword(db, credentials)
  assert.equal(await signIn(db, beforeReset, 0), undefined)

  const beforeDeletion = await findByPassword(db, credentials)
  await deleteUser(db, { id: beforeDeletion.id, token: 'any' }, 0)
  assert.equal(await signIn(db, beforeDeletion, 0), undefined)
})
