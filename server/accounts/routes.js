import { counterKeys } from '../database/counters.js'
import { digest } from '../database/digest.js'
import { QUICK_TO_REBUILD_BYTES, scrub } from '../database/scrub.js'
import { ApiError } from '../http/errors.js'
import { readInput } from '../http/input.js'
import { createLimit } from '../http/limits.js'
import { networkOf } from '../http/network.js'
import { isKnownDevice } from './deviceKeys.js'
import { createIdentityCheck } from './identityTokens.js'
import { platformInput, proofInput, signInInput, signUpInput } from './inputs.js'
import { passwordProof } from './passwords.js'
import { createSignInLimits } from './signInLimits.js'
import { bearerToken, endSession, findSession, requireSession, unauthorized } from './tokens.js'
import { deleteUser, findByPassword, hasDeletedAccount, signIn, signInWithIdentity, signUp } from './users.js'

const withPasswordProof = async (session, { password, salt }) =>
  salt ? { ...session, passwordProof: await passwordProof(password, salt) } : session

// Phones keep an identity proof to recognise the same Apple or Google user under a new user id, so its
// format must never change.
const identityProof = ({ provider, subject }) => digest(`${provider}:${subject}`)

export async function accountRoutes(app, { db, settings, clock }) {
  const checkIdentity = createIdentityCheck({ db, clock, platforms: settings.platforms })
  const { guardSignIn, countAttempt } = createSignInLimits({ db, clock, perMinute: settings.perMinute.auth })
  const limitedByAddress = { onRequest: request => countAttempt(networkOf(request.ip)) }
  const proofLimit = createLimit({
    db,
    clock,
    max: 10,
    minutes: 15,
    message: 'Too many passwords were tried. Try again later.',
  })

  app.post('/auth/signup', limitedByAddress, async (request, reply) => {
    const input = readInput(signUpInput, request.body)
    const session = await signUp(db, input, clock())
    if (!session) throw new ApiError('email_taken', 'This e-mail already has an account.')
    return reply.code(201).send(await withPasswordProof(session, input))
  })

  app.post('/auth/login', async request => {
    const input = readInput(signInInput, request.body)
    const knownDeviceKey = (await isKnownDevice(db, input)) ? input.deviceKey : undefined
    const caller = { email: input.email, network: networkOf(request.ip), knownDeviceKey }
    const user = await guardSignIn(caller, () => findByPassword(db, input))
    const session = user && (await signIn(db, user, clock(), knownDeviceKey))
    if (!session) throw new ApiError('wrong_password', 'Wrong e-mail or password.')
    return withPasswordProof(session, input)
  })

  app.post('/auth/platform', limitedByAddress, async request => {
    const identity = await checkIdentity(readInput(platformInput, request.body))
    return { ...(await signInWithIdentity(db, identity, clock())), identityProof: identityProof(identity) }
  })

  // A phone compares this proof with one that it kept, to open the data of an account that the server has
  // lost. No stored password is checked. Each request tests a guess, which is why the requests are limited.
  app.post('/auth/proof', async request => {
    const session = await requireSession(db, request)
    const { password, salt } = readInput(proofInput, request.body)
    await proofLimit.count(counterKeys.passwordProofs(session.user_id))
    return { passwordProof: await passwordProof(password, salt) }
  })

  app.post('/auth/logout', async (request, reply) => {
    await endSession(db, await requireSession(db, request))
    return reply.code(204).send()
  })

  app.delete('/account', async (request, reply) => {
    const token = bearerToken(request)
    const session = await findSession(db, token)
    if (session) await deleteUser(db, { id: session.user_id, token }, clock())
    else if (!(await hasDeletedAccount(db, token, clock()))) throw unauthorized()

    // The account is deleted even if its traces cannot be erased now. upkeep.js tries again every minute.
    await scrub(db, { maxBytes: QUICK_TO_REBUILD_BYTES }).catch(err =>
      request.log.error({ err }, 'scrub failed'),
    )
    return reply.code(204).send()
  })
}
