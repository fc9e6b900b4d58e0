import assert from 'node:assert/strict'
import { randomBytes, randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import { sql } from 'kysely'
import Database from 'libsql'
import { startApp } from '../testing/app.js'
import { times } from '../testing/client.js'
import { emptyDatabase, postgresUrl } from '../testing/database.js'
import { startWithPlatforms } from '../testing/platforms.js'
import { run, startServer } from '../testing/process.js'
import { releasedDatabase } from '../testing/releasedDatabase.js'
import { digest } from './digest.js'
import { QUICK_TO_REBUILD_BYTES, scrub } from './scrub.js'

/** Those of `secrets` that some file in the folder holds. */
function readable(directory, secrets) {
  const files = readdirSync(directory).map(name => readFileSync(join(directory, name)))
  return secrets.filter(secret => files.some(bytes => bytes.includes(secret)))
}

async function signUpAda(api) {
  const { user, token } = (await api.signUp()).body
  await api.signIn(user.email, 'wrong')
  const row = await api.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst()
  return {
    token,
    hash: row.password_hash,
    secrets: [user.email, digest(user.email), user.id, row.password_hash],
  }
}

const deleteAccount = async (api, token) =>
  assert.equal((await api.call('DELETE', '/account', { token })).status, 204)

describe("SQLite's files", { skip: postgresUrl && 'SQLite only' }, () => {
  test('hold nothing of an account once its deletion is answered', async t => {
    const api = await startApp(t)
    const { directory } = api.settings.database
    const { token, secrets } = await signUpAda(api)
    assert.deepEqual(readable(directory, secrets), secrets)

    await deleteAccount(api, token)
    assert.deepEqual(readable(directory, secrets), [])
    assert.deepEqual(api.log, [])
  })

  test('hold no copy that was left as rows moved between pages', async t => {
    const { db, settings } = await startApp(t)
    const users = times(3000, index => {
      const email = `${randomBytes(6 + (index % 20)).toString('hex')}@example.com`
      return { id: randomUUID(), provider: 'password', subject: email, email, created_at: '' }
    })
    const deleted = users.filter((user, index) => index % 10 > 0)
    await db.transaction().execute(async trx => {
      for (const user of users) await trx.insertInto('users').values(user).execute()
      for (const { id } of deleted) await trx.deleteFrom('users').where('id', '=', id).execute()
    })

    assert.equal(await scrub(db), true)
    assert.deepEqual(
      readable(
        settings.database.directory,
        deleted.map(user => user.email),
      ),
      [],
    )
  })

  test('lose the old hash after a reset beside a running server', async t => {
    const env = await emptyDatabase()
    const api = await startApp(t, { env })
    const { hash } = await signUpAda(api)
    await run('resetPassword.js', env, ['ada@example.com']).ended
    assert.deepEqual(readable(env.DATA_DIR, [hash]), [])
  })

  test("lose a platform account's former e-mail, and are not rebuilt for a mere sign-in", async t => {
    const api = await startWithPlatforms(t)
    const pending = () => api.db.selectFrom('pending_erasures').selectAll().execute()
    await api.signUp()
    await api.signIn()
    for (const claims of [{ email: 'former@gmail.com' }, {}]) await api.signInWith('google', claims)
    assert.deepEqual(await pending(), [])

    await api.signInWith('google', { email: 'present@gmail.com' })
    await scrub(api.db)
    assert.deepEqual(readable(api.settings.database.directory, ['former@gmail.com']), [])
  })

  test('lose at the first start what 1.0.0 left of deleted accounts', async t => {
    const { env, erased } = await releasedDatabase(1)
    assert.ok(readable(env.DATA_DIR, erased).includes('deleted-first@example.com'))
    await startApp(t, { env })
    assert.deepEqual(readable(env.DATA_DIR, erased), [])
  })

  test('are scrubbed after a backup in progress and a kill have put it off', async t => {
    const env = await emptyDatabase()
    const server = await startServer(t, env)
    const { user, token } = (await server.signUp()).body
    const backup = new Database(join(env.DATA_DIR, 'server.db'))
    t.after(() => backup.close())
    backup.exec('begin')
    backup.prepare('select id from users').all()

    await deleteAccount(server, token)
    await server.stop('SIGKILL')
    backup.exec('commit')
    assert.deepEqual(readable(env.DATA_DIR, [user.email]), [user.email])
    await startServer(t, env)
    assert.deepEqual(readable(env.DATA_DIR, [user.email]), [])
  })

  test('are rebuilt within a minute, not in the request, when they are large', async t => {
    t.mock.timers.enable({ apis: ['setInterval'] })
    const api = await startApp(t)
    const pending = async () => (await api.db.selectFrom('pending_erasures').selectAll().execute()).length
    await sql`create table filler as select zeroblob(${sql.lit(QUICK_TO_REBUILD_BYTES)})`.execute(api.db)
    const { token, secrets } = await signUpAda(api)

    await deleteAccount(api, token)
    assert.deepEqual(readable(api.settings.database.directory, secrets), [])
    assert.equal(await pending(), 1)
    t.mock.timers.tick(60_000)
    await api.call('GET', '/health')
    assert.equal(await pending(), 0)
  })
})
