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

Each change is one transaction that first writes the user's row, which locks it. A sign-in that races with a
password reset or a deletion therefore cannot leave a working token behind.
*/

const REMEMBER_DELETION_MS = 30 * 24 * 60 * 60_000

const IDENTITY_COLUMNS = ['provider', 'subject']
const byEmail = email => where => where.and({ provider: 'password', subject: email })

const insertUser = (db, fields, now) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), created_at: new Date(now).toISOString(), ...fields })
    .returningAll()

const writeUserAndStartSession = (db, writeRow, start = startSession) =>
  db.transaction().execute(async trx => {
    const user = await writeRow(trx).executeTakeFirst()
    return user && start(trx, user)
  })

const startSessionWithDeviceKey = (now, knownKey) => async (trx, user) => ({
  ...(await startSession(trx, user)),
  deviceKey: await rememberDevice(trx, user.id, now, knownKey),
})

/** A session for the new user, or undefined if the e-mail is taken. */
export async function signUp(db, { email, password }, now) {
  const fields = { provider: 'password', subject: email, email, password_hash: await hashPassword(password) }
  return writeUserAndStartSession(
    db,
    trx =>
      insertUser(trx, fields, now).onConflict(conflict => conflict.columns(IDENTITY_COLUMNS).doNothing()),
    startSessionWithDeviceKey(now),
  )
}

/** The user with this e-mail and password, or undefined. */
export async function findByPassword(db, { email, password }) {
  const user = await db.selectFrom('users').selectAll().where(byEmail(email)).executeTakeFirst()
  return (await passwordMatches(user?.password_hash, password)) ? user : undefined
}

/** A session, or undefined if the password changed or the user was deleted since `findByPassword`. */
export const signIn = (db, { id, password_hash }, now, knownDeviceKey) =>
  writeUserAndStartSession(
    db,
    trx =>
      trx
        .updateTable('users')
        .set({ password_hash })
        .where(where => where.and({ id, password_hash }))
        .returningAll(),
    startSessionWithDeviceKey(now, knownDeviceKey),
  )

/** A session for a verified platform identity, whose account is created on first use. */
export const signInWithIdentity = (db, identity, now) =>
  writeUserAndStartSession(db, trx =>
    insertUser(trx, identity, now).onConflict(conflict =>
      conflict
        .columns(IDENTITY_COLUMNS)
        .doUpdateSet(({ fn }) => ({ email: fn.coalesce('excluded.email', 'users.email') })),
    ),
  )

/** Also ends the user's sessions and lifts any lock-out. Returns false if no password account has this e-mail. */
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

/** The database deletes the user's tokens and device keys too. Only a digest of the requesting `token` is kept. */
export const deleteUser = (db, { id, token }, now) =>
  db.transaction().execute(async trx => {
    const user = await trx.deleteFrom('users').where('id', '=', id).returningAll().executeTakeFirst()
    await deleteCounter(trx, counterKeys.reading(id))
    await deleteCounter(trx, counterKeys.passwordProofs(id))
    if (user?.provider === 'password') await deleteCountersUnder(trx, counterKeys.failedSignIns(user.email))
    await addToCounter(trx, counterKeys.deletion(token), now, now + REMEMBER_DELETION_MS)
  })

/** Whether this token deleted its account recently. A phone that never got the response sends its request again. */
export const hasDeletedAccount = async (db, token, now) =>
  Boolean(await readCounter(db, counterKeys.deletion(token), now))
