import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { SqliteAdapter, SqliteDialect } from 'kysely'
import Database from 'libsql'

export const BUSY_TIMEOUT_MS = 5000

export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter

// After some failures, such as a full disk, SQLite has rolled back already. A second rollback would fail,
// and its error would hide the original one.
function rollBack(connection) {
  if (connection.inTransaction) connection.exec('rollback')
}

const COMMANDS = new Map([
  ['begin', connection => connection.exec('begin immediate')],
  ['commit', connection => connection.exec('commit')],
  ['rollback', rollBack],
  ['vacuum', connection => connection.exec('vacuum')],
])

function withWriteLock(connection, write) {
  if (connection.inTransaction) return write()
  connection.exec('begin immediate')
  try {
    const result = write()
    connection.exec('commit')
    return result
  } catch (error) {
    rollBack(connection)
    throw error
  }
}

/* libsql cannot reset a prepared statement that has met another process's lock. It stays in progress, and
later writes then report success without committing. So the lock is always taken first, by exec(), which
fails cleanly. */
function prepareLockingFirst(connection, sql) {
  if (COMMANDS.has(sql)) return { run: () => COMMANDS.get(sql)(connection) ?? {} }
  const statement = connection.prepare(sql)
  if (sql.startsWith('select')) return statement

  return {
    reader: statement.reader,
    all: parameters => withWriteLock(connection, () => statement.all(parameters)),
    run: parameters => withWriteLock(connection, () => statement.run(parameters)),
  }
}

export function sqliteDialect(directory) {
  mkdirSync(directory, { recursive: true, mode: 0o700 })
  const connection = new Database(join(directory, 'server.db'))
  connection.exec(`
    pragma busy_timeout = ${BUSY_TIMEOUT_MS};
    pragma journal_mode = wal;
    pragma synchronous = normal;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `)

  // Kysely prepares each query anew, which costs as much as running it, so statements are cached. The server
  // has a fixed set of queries, so the cache stays small.
  const statements = new Map()
  function prepare(sql) {
    // Pragmas are neither cached nor locked: some take effect when prepared, and some fail inside a transaction.
    if (sql.startsWith('pragma')) return connection.prepare(sql)
    if (!statements.has(sql)) statements.set(sql, prepareLockingFirst(connection, sql))
    return statements.get(sql)
  }
  return new SqliteDialect({ database: { prepare, close: () => connection.close() } })
}
