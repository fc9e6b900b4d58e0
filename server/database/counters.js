import { sql } from 'kysely'
import { digest } from './digest.js'

/* Counters that expire, shared by every instance: rate limits, used nonces and recent account deletions.

A row is { key, count, expires_at }, with expires_at in ms since the epoch.
*/

export const counterKeys = {
  address: network => `address:${digest(network)}`,
  knownDevicesAt: network => `devices:${digest(network)}`,
  failedSignIns: email => `failures:${digest(email)}`,
  failedSignInsFrom: (email, source) => `${counterKeys.failedSignIns(email)}:${digest(source)}`,
  // The token is digested with a prefix, because an older backup would link its plain digest to the user.
  deletion: token => `deletion:${digest(`deletion:${token}`)}`,
  health: 'health',
  nonce: nonce => `nonce:${digest(nonce)}`,
  passwordProofs: userId => `proofs:${userId}`,
  reading: userId => `reading:${userId}`,
}

/** Adds one, atomically. A counter that is missing or expired starts at 1 and lasts until `expiresAt`. */
export async function addToCounter(db, key, now, expiresAt) {
  const { rows } = await sql`
    insert into counters (key, count, expires_at) values (${key}, 1, ${expiresAt})
    on conflict (key) do update set
      count = case when counters.expires_at > ${now} then counters.count + 1 else 1 end,
      expires_at = case when counters.expires_at > ${now} then counters.expires_at else excluded.expires_at end
    returning count, expires_at
  `.execute(db)
  return rows[0]
}

export const readCounter = (db, key, now) =>
  db
    .selectFrom('counters')
    .selectAll()
    .where('key', '=', key)
    .where('expires_at', '>', now)
    .executeTakeFirst()

export const deleteCounter = (db, key) => db.deleteFrom('counters').where('key', '=', key).execute()

/** Deletes every counter whose key starts with `prefix`. */
export const deleteCountersUnder = (db, prefix) =>
  db
    .deleteFrom('counters')
    .where(sql`substr(key, 1, ${prefix.length})`, '=', prefix)
    .execute()

export const sweepCounters = (db, now) => db.deleteFrom('counters').where('expires_at', '<=', now).execute()
