import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import { startApp } from '../testing/app.js'
import { assertError } from '../testing/client.js'
import { postgresUrl, queryPostgres } from '../testing/database.js'

const onSqlite = { skip: postgresUrl && 'SQLite only' }
const onPostgres = { skip: !postgresUrl && 'run by scripts/test-postgres.sh' }

const health = api => api.call('GET', '/health')
const loggedCodes = api => api.log.map(line => JSON.parse(line).err.code)

async function assertUnhealthyBetween(api, damage, repair) {
  assert.equal((await health(api)).status, 200)
  await damage()
  const answer = await health(api)
  await repair()
  assertError(answer, 503, 'unavailable')
  assert.equal((await health(api)).status, 200)
}

test('/health fails while the accounts cannot be read or nothing can be written', async t => {
  const api = await startApp(t)
  const rename = (from, to) => () => api.db.schema.alterTable(from).renameTo(to).execute()
  for (const table of ['users', 'counters']) {
    await assertUnhealthyBetween(api, rename(table, 'gone'), rename('gone', table))
  }
})

test('/health fails while the database is read-only', onSqlite, async t => {
  const api = await startApp(t)
  const readOnly = value => () => sql`pragma query_only = ${sql.raw(value)}`.execute(api.db)
  await assertUnhealthyBetween(api, readOnly('on'), readOnly('off'))
  assert.deepEqual(loggedCodes(api), ['SQLITE_READONLY'])
})

test('/health fails while the database does not answer', async t => {
  const api = await startApp(t)
  let holder
  async function hold() {
    holder = await api.db.startTransaction().execute()
    await holder.deleteFrom('counters').execute()
  }
  await assertUnhealthyBetween(api, hold, () => holder.rollback().execute())
  assert.deepEqual(loggedCodes(api), ['ETIMEDOUT'])
})

test('/health fails while the database refuses connections', onPostgres, async t => {
  const api = await startApp(t)
  const name = new URL(api.settings.database.url).pathname.slice(1)
  const allow = value => queryPostgres(postgresUrl, `alter database ${name} allow_connections ${value}`)
  const dropAll = `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`
  const refuse = () => allow(false).then(() => queryPostgres(postgresUrl, dropAll))
  await assertUnhealthyBetween(api, refuse, () => allow(true))
})

// A sign-up writes a counter on its own, and then the user in a transaction.
for (const table of ['counters', 'users']) {
  test(`a full disk is logged as that when ${table} is written, and writes resume`, onSqlite, async t => {
    const api = await startApp(t)
    await sql`create table filler (bytes)`.execute(api.db)
    await sql`create trigger fill after insert on ${sql.table(table)}
              begin insert into filler values (zeroblob(100000)); end`.execute(api.db)
    const allowPages = count => sql`pragma max_page_count = ${sql.lit(count)}`.execute(api.db)

    await allowPages(1)
    assertError(await api.signUp(), 500, 'internal')
    assert.deepEqual(loggedCodes(api), ['SQLITE_FULL'])
    await allowPages(1e6)
    assert.equal((await api.signUp()).status, 201)
  })

  test(`a write to ${table} that SQLite rolled back by itself logs its cause`, onSqlite, async t => {
    const api = await startApp(t)
    await sql`create trigger refuse after insert on ${sql.table(table)}
              begin select raise(rollback, 'refused'); end`.execute(api.db)

    assertError(await api.signUp(), 500, 'internal')
    assert.deepEqual(loggedCodes(api), ['SQLITE_CONSTRAINT_TRIGGER'])
    await sql`drop trigger refuse`.execute(api.db)
    assert.equal((await api.signUp()).status, 201)
  })
}

test('a write whose connection is lost logs that, not the failed rollback', onPostgres, async t => {
  const api = await startApp(t)
  const run = statement => queryPostgres(api.settings.database.url, statement)
  await run(`
    create function hang_up() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); perform pg_sleep(5); return null; end';
    create trigger hang_up after insert on users execute function hang_up()`)

  assertError(await api.signUp(), 500, 'internal')
  const ADMIN_SHUTDOWN = '57P01'
  assert.deepEqual(loggedCodes(api), [ADMIN_SHUTDOWN])
  await run('drop trigger hang_up on users')
  assert.equal((await api.signUp()).status, 201)
})
