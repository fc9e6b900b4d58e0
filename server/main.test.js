import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout } from 'node:timers/promises'
import { completion, sendJson, startStandIn } from './testing/app.js'
import { statusesOf, times } from './testing/client.js'
import { emptyDatabase } from './testing/database.js'
import { run, startServer } from './testing/process.js'

const answers = server =>
  server.call('GET', '/health').then(
    () => true,
    () => false,
  )

test('it prints one line, and accounts and tokens outlive a restart', async t => {
  const env = await emptyDatabase()
  const first = await startServer(t, env)
  assert.match(first.banner, /^Server listening at http:\/\/127\.0\.0\.1:[1-9]\d* \(reader: built-in.*\)\n$/)
  assert.deepEqual((await first.call('GET', '/health')).body, { status: 'ok' })
  const token = await first.newToken()
  await first.parse(token)
  assert.deepEqual(await first.stop('SIGINT'), { code: 0, output: first.banner })

  const second = await startServer(t, env)
  assert.deepEqual(await statusesOf([second.signIn(), second.parse(token)]), [200, 200])
})

test('SIGTERM lets a request in progress finish, and hangs up after it', async t => {
  let modelAsked
  const nextQuestion = () => new Promise(resolve => (modelAsked = resolve))
  const warmUp = nextQuestion()
  const AI_BASE_URL = await startStandIn(t, (request, response) => modelAsked(response))
  const server = await startServer(t, { ...(await emptyDatabase()), AI_BASE_URL, AI_MODEL: 'small' })
  assert.match(server.banner, /reader: model small/)

  // The warm-up is never answered, and must not hold the server open.
  await warmUp

  const held = nextQuestion()
  const reading = server.parse(await server.newToken(), { text: 'Llamar a Marta, por favor' })
  const response = await held
  const stopped = server.stop('SIGTERM')
  while (await answers(server)) await setTimeout(10)
  const answer = { when: null, lead: null, title: 'Llamar a Marta', forWhom: null }
  sendJson(response, completion(JSON.stringify(answer)))

  const { body, headers } = await reading
  assert.deepEqual([body.title, headers.get('connection')], ['Llamar a Marta', 'close'])
  assert.equal((await stopped).code, 0)
})

test('a kill during sign-ups loses no account that was confirmed', async t => {
  const env = { ...(await emptyDatabase()), AUTH_REQUESTS_PER_MINUTE: '1000' }
  const doomed = await startServer(t, env)
  const confirmed = []
  async function keepSigningUp(lane) {
    for (let count = 0; ; count++) {
      const { body } = await doomed.signUp(`user-${lane}-${count}@example.com`)
      if (confirmed.push(body) === 20) doomed.stop('SIGKILL')
    }
  }
  await Promise.allSettled(times(8, keepSigningUp))
  await doomed.stop('SIGKILL')
  assert.ok(confirmed.length >= 20)

  const server = await startServer(t, env)
  for (const { user, token } of confirmed) {
    assert.deepEqual((await server.signIn(user.email)).body.user, user)
    assert.equal((await server.parse(token)).status, 200)
  }
})

test('a port in use or a bad setting stops the start, with the cause and no stack trace', async t => {
  const env = await emptyDatabase()
  const { port } = new URL(await startStandIn(t))
  for (const [setting, cause] of [
    [{ PORT: port }, /EADDRINUSE/],
    [{ PORT: 'eighty' }, /PORT/],
    [{ AI_MODEL: 'small' }, /AI_BASE_URL and AI_MODEL/],
    [{ AI_TEMPERATURE: 'low' }, /AI_TEMPERATURE/],
    [{ AI_REASONING_EFFORT: 'off' }, /AI_REASONING_EFFORT/],
    [{ TRUST_PROXY: 'yes' }, /TRUST_PROXY/],
  ]) {
    const { code, output } = await run('main.js', { ...env, ...setting }).ended
    assert.equal(code, 1)
    assert.match(output, /^The server could not start: .*\n$/)
    assert.match(output, cause)
  }
})
