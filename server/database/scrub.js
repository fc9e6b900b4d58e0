import { sql } from 'kysely'
import { BUSY_TIMEOUT_MS, isSqlite } from './sqlite.js'

/* Takes deleted e-mails and password hashes out of SQLite's files.

secure_delete zeroes a deleted row. It misses the row's older versions in the write-ahead log, and the copies left
behind whenever the row moved between pages. So the log is emptied and the file rebuilt.

Triggers add a row to pending_erasures whenever an e-mail or a hash is deleted or replaced. That row stays
until the rebuild has finished, so a kill, a full disk or a backup in progress only delays the erasure.
*/

// The SQLite driver is synchronous, so a rebuild, or a wait for the log's readers, holds up every request.
export const QUICK_TO_REBUILD_BYTES = 4 * 1024 * 1024
const WAIT_FOR_READERS_MS = 250

const pragma = async (db, text) => (await sql.raw(`pragma ${text}`).execute(db)).rows[0]

async function sizeOf(db) {
  return (await pragma(db, 'page_count')).page_count * (await pragma(db, 'page_size')).page_size
}

/** Empties the write-ahead log. Returns false if another connection still needs the log. */
async function emptyLog(db) {
  await pragma(db, `busy_timeout = ${WAIT_FOR_READERS_MS}`)
  try {
    return !(await pragma(db, 'wal_checkpoint(truncate)')).busy
  } finally {
    await pragma(db, `busy_timeout = ${BUSY_TIMEOUT_MS}`)
  }
}

/** Returns false if the erasure must be tried again later: the log is in use, or the file is larger than `maxBytes`. */
export async function scrub(database, { maxBytes = Infinity } = {}) {
  if (!isSqlite(database)) return true
  return database.connection().execute(async db => {
    const latest = await db
      .selectFrom('pending_erasures')
      .select('id')
      .orderBy('id', 'desc')
      .executeTakeFirst()
    if (!latest) return true
    // Rebuilding copies the whole database into the log, so first see that the log can be emptied.
    if (!(await emptyLog(db)) || (await sizeOf(db)) > maxBytes) return false
    await sql`vacuum`.execute(db)
    if (!(await emptyLog(db))) return false
    await db.deleteFrom('pending_erasures').where('id', '<=', latest.id).execute()
    return true
  })
}
