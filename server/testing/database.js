import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

/** Set by scripts/test-postgres.sh, whose cluster is thrown away with every database in it. */
export const postgresUrl = process.env.TEST_POSTGRES_URL

const scratch = mkdtempSync(join(tmpdir(), 'commitment-server-'))
process.once('exit', () => rmSync(scratch, { recursive: true }))

export async function queryPostgres(url, statement) {
  const client = new pg.Client(url)
  await client.connect()
  return client.query(statement).finally(() => client.end())
}

/** The settings that name an empty database, of the kind under test. */
export async function emptyDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  if (postgresUrl) {
    await queryPostgres(postgresUrl, `create database ${name}`)
    return { DATABASE_URL: new URL(name, postgresUrl).href }
  }
  return { DATA_DIR: join(scratch, name) }
}

export async function everyRow(db) {
  const tables = await db.introspection.getTables()
  return (await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()))).flat()
}
