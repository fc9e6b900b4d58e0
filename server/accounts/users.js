import { randomUUID } from 'node:crypto'
import {
  addToCounter,
  counterKeys,
  deleteCounter,
  deleteCountersUnder,
  readCounter,
} from '../database/counters.js'
import { rememberDevice } from './deviceKeys.js'
import { hashPassword, passwordMatches } from './passwords.js'
import { endAllSessions, startSession } from './tokens.js'

/* A user is keyed by provider and subject:

  'password'          subject is the normalised e-mail
  'apple', 'google'   subject is the provider's id for the person; email may be null and links to nothing

Each change is one transaction that first writes the user's row, so that a sign-in cannot slip a token
past a password reset or a deletion.
*/

const DELETION_REPEATABLE_MS = 30 * 24 * 60 * 60_000

const IDENTITY = ['provider', 'subject']
const byEmail = email => where => where.and({ provider: 'password', subject: email })

const insertUser = (db, fields, now) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), created_at: new Date(now).toISOString(), ...fields })
    .returningAll()

const sessionForRow = (db, writeRow, start = startSession) =>
  db.transaction().execute(async trx => {
    const user = await writeRow(trx).executeTakeFirst()
    return user && start(trx, user)
  })

const withDeviceKey = (now, knownKey) => async (trx, user) => ({
  ...(await startSession(trx, user)),
  deviceKey: await rememberDevice(trx, user.id, now, knownKey),
})

/** A session for the new user, or undefined if the e-mail is taken. */
export async function signUp(db, { email, password }, now) {
  const fields = { provider: 'password', subject: email, email, password_hash: await hashPassword(password) }
  return sessionForRow(
    db,
    trx => insertUser(trx, fields, now).onConflict(conflict => conflict.columns(IDENTITY).doNothing()),
    withDeviceKey(now),
  )
}

/** The user with this e-mail and password, or undefined. */
export async function findByPassword(db, { email, password }) {
  const user = await db.selectFrom('users').selectAll().where(byEmail(email)).executeTakeFirst()
  return (await passwordMatches(user?.password_hash, password)) ? user : undefined
}

/** A session, or undefined if the password changed or the user was deleted since `findByPassword`. */
export const signIn = (db, { id, password_hash }, now, knownDeviceKey) =>
  sessionForRow(
    db,
    trx =>
      trx
        .updateTable('users')
        .set({ password_hash })
        .where(where => where.and({ id, password_hash }))
        .returningAll(),
    withDeviceKey(now, knownDeviceKey),
  )

/** A session for a verified platform identity, whose account is created on first use. */
export const signInWithIdentity = (db, identity, now) =>
  sessionForRow(db, trx =>
    insertUser(trx, identity, now).onConflict(conflict =>
      conflict
        .columns(IDENTITY)
        .doUpdateSet(({ fn }) => ({ email: fn.coalesce('excluded.email', 'users.email') })),
    ),
  )

/** Ends the user's sessions and lifts a lock-out too. False if no password account has this e-mail. */
export async function setPassword(db, { email, password }) {
  const password_hash = await hashPassword(password)
  return db.transaction().execute(async trx => {
    const update = trx.updateTable('users').set({ password_hash }).where(byEmail(email))
    const user = await update.returning('id').executeTakeFirst()
    if (!user) return false
    await endAllSessions(trx, user.id)
    await deleteCountersUnder(trx, counterKeys.failedSignIns(email))
    return true
  })
}

/** Tokens and device keys go with the row, by cascade. Only a digest of the `token` that asked is kept. */
export const deleteUser = (db, { id, token }, now) =>
  db.transaction().execute(async trx => {
    const user = await trx.deleteFrom('users').where('id', '=', id).returningAll().executeTakeFirst()
    await deleteCounter(trx, counterKeys.reading(id))
    if (user?.provider === 'password') await deleteCountersUnder(trx, counterKeys.failedSignIns(user.email))
    await addToCounter(trx, counterKeys.deletion(token), now, now + DELETION_REPEATABLE_MS)
  })

/** Whether this token deleted its account lately. A phone that lost the answer asks again. */
export const hasDeletedAccount = async (db, token, now) =>
  Boolean(await readCounter(db, counterKeys.deletion(token), now))
