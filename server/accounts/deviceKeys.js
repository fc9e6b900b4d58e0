import { digest } from '../database/digest.js'
import { newSecret } from './tokens.js'

/* A device key shows that a phone has signed in to an account before. It opens nothing: it only earns
failure counts of its own (see signInLimits.js). So it outlives sign-out and a password reset, which are
when its phone needs it. It goes with the account, by cascade. */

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

/** Returns the phone's key: `knownKey`, or a new one in place of the key that has gone unused longest. */
export async function rememberDevice(db, userId, now, knownKey) {
  const key = knownKey ?? newSecret()
  const hash = digest(key)
  await db
    .insertInto('device_keys')
    .values({ hash, user_id: userId, used_at: now })
    .onConflict(conflict => conflict.column('hash').doUpdateSet({ used_at: now }))
    .execute()

  const others = query => query.where('user_id', '=', userId).where('hash', '!=', hash)
  const kept = others(db.selectFrom('device_keys').select('hash'))
    .orderBy('used_at', 'desc')
    .limit(KEYS_PER_ACCOUNT - 1)
  await others(db.deleteFrom('device_keys')).where('hash', 'not in', kept).execute()
  return key
}
