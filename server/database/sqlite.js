import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { SqliteDialect } from 'kysely'
import Database from 'libsql'

/* libsql cannot reset a prepared statement that has met another process's lock. It stays in progress, and
later writes then report success without committing. So the lock is always taken first, by exec(), which
fails cleanly. */
function prepareLockingFirst(connection, sql) {
  if (sql === 'begin') return { run: () => connection.exec('begin immediate') ?? {} }
  const statement = connection.prepare(sql)
  if (sql.startsWith('select')) return statement

  const locked = execute => {
    const inOwnTransaction = connection.transaction(execute).immediate
    return parameters => (connection.inTransaction ? execute(parameters) : inOwnTransaction(parameters))
  }
  return {
    reader: statement.reader,
    all: locked(parameters => statement.all(parameters)),
    run: locked(parameters => statement.run(parameters)),
  }
}

export function sqliteDialect(directory) {
  mkdirSync(directory, { recursive: true, mode: 0o700 })
  const connection = new Database(join(directory, 'server.db'))
  connection.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = normal;
    pragma foreign_keys = on;
  `)

  // Kysely prepares each query anew, which costs as much as running it. The server has a fixed set of them.
  const statements = new Map()
  function prepare(sql) {
    if (!statements.has(sql)) statements.set(sql, prepareLockingFirst(connection, sql))
    return statements.get(sql)
  }
  return new SqliteDialect({ database: { prepare, close: () => connection.close() } })
}
