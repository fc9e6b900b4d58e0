import { Kysely, Migrator } from 'kysely'
import * as accounts from './migrations/001-accounts.js'
import * as devicesAndErasure from './migrations/002-devices-and-erasure.js'
import { postgresDialect } from './postgres.js'
import { sqliteDialect } from './sqlite.js'

// Migrations are applied in order of name. A released migration is never edited: add the next one.
const migrations = { '001-accounts': accounts, '002-devices-and-erasure': devicesAndErasure }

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
