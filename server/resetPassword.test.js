import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertError, times } from './testing/client.js'
import { emptyDatabase } from './testing/database.js'
import { run, startServer } from './testing/process.js'

const reset = (env, ...args) => run('resetPassword.js', env, args).ended

test('a reset beside a running server sets a password, ends the tokens and lifts a lock-out', async t => {
  const env = await emptyDatabase()
  const server = await startServer(t, env)
  const { user, token } = (await server.signUp()).body
  await Promise.all(times(10, () => server.signIn(user.email, 'forgotten')))

  const generated = /Password: (\S+)/.exec((await reset(env, 'Ada@example.com')).output)[1]
  assertError(await server.parse(token), 401, 'unauthorized')
  assertError(await server.signIn(), 401, 'wrong_password')
  assert.deepEqual((await server.signIn(user.email, generated)).body.user, user)

  const chosen = await reset({ ...env, NEW_PASSWORD: 'my own choice' }, user.email)
  assert.doesNotMatch(chosen.output, /my own choice/)
  assert.equal((await server.signIn(user.email, 'my own choice')).status, 200)
})

test('it says why it changed nothing', async () => {
  const env = await emptyDatabase()
  for (const [{ code, output }, cause] of [
    [await reset(env), /^Usage/],
    [await reset(env, 'nobody@example.com'), /^No account/],
    [await reset({ ...env, NEW_PASSWORD: 'short' }, 'ada@example.com'), /^password must be 8/],
  ]) {
    assert.equal(code, 1)
    assert.match(output, cause)
  }
})
