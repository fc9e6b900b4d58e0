import { Kysely, Migrator, PostgresDialect } from 'kysely'
import pg from 'pg'
import * as accounts from './migrations/001-accounts.js'
import { sqliteDialect } from './sqlite.js'

// Applied in order of name. A released migration is never edited: add the next one.
const migrations = { '001-accounts': accounts }

function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 })
  // A dropped connection fails its own query and is replaced. Unheard, these events would end the process.
  const ignore = () => {}
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))
  return new PostgresDialect({ pool })
}

/** Opens PostgreSQL at `url`, or else SQLite in `directory`, and brings its tables up to date. */
export async function openDatabase({ url, directory }) {
  const db = new Kysely({ dialect: url ? postgresDialect(url) : sqliteDialect(directory) })
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (error) {
    await db.destroy()
    throw error
  }
  return db
}
