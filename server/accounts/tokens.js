import { randomBytes } from 'node:crypto'
import { digest } from '../database/digest.js'
import { ApiError } from '../http/errors.js'

export const newSecret = () => randomBytes(32).toString('base64url')

export const unauthorized = () => new ApiError('unauthorized', 'Sign in again.')

/** Signs a user in, and returns what every sign-in endpoint answers. */
export async function startSession(db, user) {
  const token = newSecret()
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), user_id: user.id })
    .execute()
  return { user: { id: user.id, email: user.email, createdAt: user.created_at }, token }
}

/** The request's bearer token, or a 401. */
export function bearerToken(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  if (!token) throw unauthorized()
  return token
}

export const findSession = (db, token) =>
  db.selectFrom('tokens').selectAll().where('hash', '=', digest(token)).executeTakeFirst()

/** The `{ hash, user_id }` of the request's bearer token, or a 401. */
export async function requireSession(db, request) {
  const session = await findSession(db, bearerToken(request))
  if (!session) throw unauthorized()
  return session
}

export const endSession = (db, session) => db.deleteFrom('tokens').where('hash', '=', session.hash).execute()

export const endAllSessions = (db, userId) => db.deleteFrom('tokens').where('user_id', '=', userId).execute()
