import { cpSync, readFileSync } from 'node:fs'
import { emptyDatabase, postgresUrl, queryPostgres } from './database.js'
import { BOTH, startWithPlatforms } from './platforms.js'

/* database/fixtures/<format>/ holds what a released server wrote, and is never edited:

  server.db, server.db-wal   SQLite's files, copied while the server ran
  postgres.sql               pg_dump after the same requests
  contents.json              when they were written, and each one's accounts, passwords and tokens
*/

/** A copy of a released database, of the kind under test: the settings that name it, and what it holds. */
export async function releasedDatabase(format) {
  const file = name => new URL(`../database/fixtures/${format}/${name}`, import.meta.url)
  const { writtenAt, sqlite, postgres } = JSON.parse(readFileSync(file('contents.json')))
  const env = await emptyDatabase()

  if (postgresUrl) await queryPostgres(env.DATABASE_URL, readFileSync(file('postgres.sql'), 'utf8'))
  else for (const name of ['server.db', 'server.db-wal']) cpSync(file(name), `${env.DATA_DIR}/${name}`)

  return { env, writtenAt: Date.parse(writtenAt), ...(postgresUrl ? postgres : sqlite) }
}

/** The `api` on such a copy, at the time when it was written. */
export async function startOnReleased(t, format) {
  const { env, writtenAt, ...contents } = await releasedDatabase(format)
  return {
    api: await startWithPlatforms(t, { env: { ...BOTH, ...env }, startAt: writtenAt }),
    env,
    ...contents,
  }
}
