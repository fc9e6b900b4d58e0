import { randomBytes } from 'node:crypto'
import { digest } from '../database/digest.js'
import { ApiError } from '../http/errors.js'

/** Signs a user in, and returns what every sign-in endpoint answers. */
export async function startSession(db, user) {
  const token = randomBytes(32).toString('base64url')
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), user_id: user.id })
    .execute()
  return { user: { id: user.id, email: user.email, createdAt: user.created_at }, token }
}

/** The `{ hash, user_id }` of the request's bearer token, or a 401. */
export async function requireSession(db, request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  const session =
    token && (await db.selectFrom('tokens').selectAll().where('hash', '=', digest(token)).executeTakeFirst())
  if (!session) throw new ApiError('unauthorized', 'Sign in again.')
  return session
}

export const endSession = (db, session) => db.deleteFrom('tokens').where('hash', '=', session.hash).execute()

export const endAllSessions = (db, userId) => db.deleteFrom('tokens').where('user_id', '=', userId).execute()
