import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import { emptyDatabase, postgresUrl } from '../testing/database.js'
import { addToCounter, deleteCounter, readCounter } from './counters.js'
import { openDatabase } from './open.js'

test('writes commit again after one was locked out', { skip: postgresUrl && 'SQLite only' }, async t => {
  const { DATA_DIR: directory } = await emptyDatabase()
  const [db, other] = [await openDatabase({ directory }), await openDatabase({ directory })]
  t.after(() => Promise.all([db.destroy(), other.destroy()]))
  await sql`pragma busy_timeout = 0`.execute(db)

  await other.transaction().execute(async trx => {
    await addToCounter(trx, 'kept', 0, 1)
    await assert.rejects(deleteCounter(db, 'kept'), { code: 'SQLITE_BUSY' })
    await assert.rejects(addToCounter(db, 'kept', 0, 1), { code: 'SQLITE_BUSY' })
    await assert.rejects(
      db.transaction().execute(own => deleteCounter(own, 'kept')),
      { code: 'SQLITE_BUSY' },
    )
  })
  await db.insertInto('counters').values({ key: 'later', count: 1, expires_at: 1 }).execute()

  for (const key of ['kept', 'later']) assert.equal((await readCounter(other, key, 0))?.count, 1, key)
})
