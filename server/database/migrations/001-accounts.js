// Kysely runs no transaction around a SQLite migration, so each step can be repeated after a kill.
export async function up(db) {
  const table = name => db.schema.createTable(name).ifNotExists()
  const required = column => column.notNull()

  await table('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('email', 'text')
    .addColumn('password_hash', 'text')
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('users_identity', ['provider', 'subject'])
    .execute()

  await table('tokens')
    .addColumn('hash', 'text', column => column.primaryKey())
    .addColumn('user_id', 'text', column => column.notNull().references('users.id').onDelete('cascade'))
    .execute()
  await db.schema.createIndex('tokens_user').ifNotExists().on('tokens').column('user_id').execute()

  await table('counters')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute()
}
