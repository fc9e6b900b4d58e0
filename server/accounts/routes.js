import { counterKeys } from '../database/counters.js'
import { ApiError } from '../http/errors.js'
import { readInput } from '../http/input.js'
import { createLimit } from '../http/limits.js'
import { networkOf } from '../http/network.js'
import { createIdentityCheck } from './identityTokens.js'
import { platformInput, signInInput, signUpInput } from './inputs.js'
import { endSession, requireSession } from './tokens.js'
import { deleteUser, findByPassword, signIn, signInWithIdentity, signUp } from './users.js'

export async function accountRoutes(app, { db, settings, clock }) {
  const checkIdentity = createIdentityCheck({ db, clock, platforms: settings.platforms })
  const attempts = createLimit({
    db,
    clock,
    max: settings.perMinute.auth,
    message: 'Too many attempts from this address. Try again in a minute.',
  })
  const failures = createLimit({
    db,
    clock,
    max: 10,
    minutes: 15,
    message: 'Too many failed sign-ins for this e-mail. Try again later.',
  })
  const limitedByAddress = {
    onRequest: request => attempts.spend(counterKeys.address(networkOf(request.ip))),
  }

  app.post('/auth/signup', limitedByAddress, async (request, reply) => {
    const session = await signUp(db, readInput(signUpInput, request.body), clock())
    if (!session) throw new ApiError('email_taken', 'This e-mail already has an account.')
    return reply.code(201).send(session)
  })

  app.post('/auth/login', limitedByAddress, async request => {
    const credentials = readInput(signInInput, request.body)
    const key = counterKeys.failedSignIns(credentials.email)
    const user = await findByPassword(db, credentials)
    // Judged after the slow hash, so that guesses sent all at once get no more answers than guesses in turn.
    await (user ? failures.check(key) : failures.spend(key))
    const session = user && (await signIn(db, user))
    if (!session) throw new ApiError('wrong_password', 'Wrong e-mail or password.')
    return session
  })

  app.post('/auth/platform', limitedByAddress, async request => {
    const identity = await checkIdentity(readInput(platformInput, request.body))
    return signInWithIdentity(db, identity, clock())
  })

  app.post('/auth/logout', async (request, reply) => {
    await endSession(db, await requireSession(db, request))
    return reply.code(204).send()
  })

  app.delete('/account', async (request, reply) => {
    const session = await requireSession(db, request)
    await deleteUser(db, session.user_id)
    return reply.code(204).send()
  })
}
