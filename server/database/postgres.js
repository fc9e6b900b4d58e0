import { PostgresDialect, PostgresDriver } from 'kysely'
import pg from 'pg'

const ignore = () => {}

// A rollback fails when the connection is lost, which ends the transaction too. The rollback's error is
// ignored, because it would hide the error that caused it.
class QuietRollbackDriver extends PostgresDriver {
  rollbackTransaction(connection) {
    return super.rollbackTransaction(connection).catch(ignore)
  }
}

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 })
  // A dropped connection fails its own query and is replaced. Without a listener, Node would end the
  // process on these events.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))
  return Object.assign(new PostgresDialect({ pool }), {
    createDriver: () => new QuietRollbackDriver({ pool }),
  })
}
