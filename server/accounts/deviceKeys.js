import { digest } from '../database/digest.js'
import { newSecret } from './tokens.js'

/* A device key shows that a phone has signed in to an account before. It is not a credential: it only
gives that phone its own count of failed sign-ins (see signInLimits.js). The key survives sign-out and a
password reset, since that is when the phone signs in again. The database deletes it with the account. */

const KEYS_PER_ACCOUNT = 10

/** Whether this key was given to the account with this e-mail. */
export async function isKnownDevice(db, { email, deviceKey }) {
  if (!deviceKey) return false
  const row = await db
    .selectFrom('device_keys')
    .innerJoin('users', 'users.id', 'device_keys.user_id')
    .select('users.id')
    .where('hash', '=', digest(deviceKey))
    .where('subject', '=', email)
    .executeTakeFirst()
  return Boolean(row)
}

/** Returns the phone's key: `knownKey`, or else a new one. Only the most recently used keys are kept. */
export async function rememberDevice(db, userId, now, knownKey) {
  const key = knownKey ?? newSecret()
  const hash = digest(key)
  await db
    .insertInto('device_keys')
    .values({ hash, user_id: userId, used_at: now })
    .onConflict(conflict => conflict.column('hash').doUpdateSet({ used_at: now }))
    .execute()

  const whereOtherKey = query => query.where('user_id', '=', userId).where('hash', '!=', hash)
  const kept = whereOtherKey(db.selectFrom('device_keys').select('hash'))
    .orderBy('used_at', 'desc')
    .limit(KEYS_PER_ACCOUNT - 1)
  await whereOtherKey(db.deleteFrom('device_keys')).where('hash', 'not in', kept).execute()
  return key
}
