import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely'
import Database from 'libsql'
import pg from 'pg'
import * as accounts from './migrations/001-accounts.js'

// Applied in order of name. A released migration is never edited: add the next one.
const migrations = { '001-accounts': accounts }

function postgres(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 })
  // The pool replaces an idle connection that the database drops; unheard, the event would end the process.
  pool.on('error', error => console.error(`An idle database connection was lost (${error.code}).`))
  return new PostgresDialect({ pool })
}

function sqlite(directory) {
  mkdirSync(directory, { recursive: true, mode: 0o700 })
  const database = new Database(join(directory, 'server.db'))
  database.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = normal;
    pragma foreign_keys = on;
  `)
  return new SqliteDialect({ database })
}

/** Opens PostgreSQL at `url`, or else SQLite in `directory`, and brings its tables up to date. */
export async function openDatabase({ url, directory }) {
  const db = new Kysely({ dialect: url ? postgres(url) : sqlite(directory) })
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (error) {
    await db.destroy()
    throw error
  }
  return db
}
