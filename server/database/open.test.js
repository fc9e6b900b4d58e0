import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import { readSettings } from '../settings.js'
import { assertError, statusesOf, times } from '../testing/client.js'
import { emptyDatabase, postgresUrl, queryPostgres } from '../testing/database.js'
import { startServer } from '../testing/process.js'
import { openDatabase } from './open.js'

const onPostgres = { skip: !postgresUrl && 'run by scripts/test-postgres.sh' }

async function reopenAfter(statement) {
  const { database } = readSettings(await emptyDatabase())
  const db = await openDatabase(database)
  await statement.execute(db)
  await db.destroy()
  return openDatabase(database)
}

test('a migration that was cut short before it was recorded runs again', async t => {
  const db = await reopenAfter(sql`delete from kysely_migration`)
  t.after(() => db.destroy())
  assert.deepEqual(await db.selectFrom('kysely_migration').select('name').orderBy('name').execute(), [
    { name: '001-accounts' },
    { name: '002-devices-and-erasure' },
  ])
})

test('a database from a newer version is refused', async () => {
  const newer = sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`
  await assert.rejects(reopenAfter(newer), /999-future/)
})

test('two instances that start together share accounts, tokens and rate limits', onPostgres, async t => {
  const env = { ...(await emptyDatabase()), AI_REQUESTS_PER_MINUTE: '6', AUTH_REQUESTS_PER_MINUTE: '14' }
  const [one, two] = await Promise.all(times(2, () => startServer(t, env)))
  const onBoth = (count, call) => statusesOf(times(count, index => call(index % 2 ? one : two)))

  const token = await one.newToken()
  assert.equal((await two.signIn()).status, 200)
  assert.deepEqual(await onBoth(8, server => server.parse(token)), [...times(6, () => 200), 429, 429])
  assert.deepEqual(await onBoth(11, server => server.signIn('ada@example.com', 'wrong')), [
    ...times(10, () => 401),
    429,
  ])
  assert.equal((await one.signUp('grace@example.com')).status, 201)
  assertError(await two.signUp('edsger@example.com'), 429, 'rate_limited', /address/)

  await two.call('POST', '/auth/logout', { token })
  assertError(await one.parse(token), 401, 'unauthorized')
})

test('the server outlives its database connections, idle or busy', onPostgres, async t => {
  const env = { ...(await emptyDatabase()), AI_REQUESTS_PER_MINUTE: '1000000' }
  const server = await startServer(t, env)
  const token = await server.newToken()
  const dropConnections = () =>
    queryPostgres(
      env.DATABASE_URL,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    )

  await dropConnections()
  let busy = true
  const load = times(8, async () => {
    while (busy) await server.parse(token)
  })
  await dropConnections()
  busy = false
  await Promise.all(load)
  assert.equal((await server.parse(token)).status, 200)
})
