import { sql } from 'kysely'
import { isSqlite } from '../sqlite.js'

// Kysely runs no transaction around a SQLite migration, so each step can be repeated after a kill.
export async function up(db) {
  await db.schema
    .createTable('device_keys')
    .ifNotExists()
    .addColumn('hash', 'text', column => column.primaryKey())
    .addColumn('user_id', 'text', column => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('used_at', 'bigint', column => column.notNull())
    .execute()
  await db.schema.createIndex('device_keys_user').ifNotExists().on('device_keys').column('user_id').execute()

  if (isSqlite(db)) await trackErasures(db)
}

// See scrub.js.
async function trackErasures(db) {
  const steps = [
    sql`create table if not exists pending_erasures (id integer primary key autoincrement)`,
    sql`create trigger if not exists user_deleted after delete on users
        begin insert into pending_erasures values (null); end`,
    sql`create trigger if not exists user_overwritten after update on users
        when old.password_hash is not new.password_hash or old.email is not new.email
        begin insert into pending_erasures values (null); end`,
    // For what format 1 left of the accounts that it deleted.
    sql`insert into pending_erasures values (null)`,
  ]
  for (const step of steps) await step.execute(db)
}
