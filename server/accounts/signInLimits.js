import { counterKeys, deleteCounter } from '../database/counters.js'
import { createLimit, longestRefusal } from '../http/limits.js'

/* How often anyone may try to sign in.

A request that carries one of the account's device keys has counters of its own, so a stranger's guesses
cannot lock that phone out. Any other request counts against its IP address. If it fails, it also counts
against the e-mail, which limits guessing from many addresses. An e-mail with no account is counted in the
same way, so the limits do not reveal who has one.
*/

export function createSignInLimits({ db, clock, perMinute }) {
  const limit = (max, minutes, message) => createLimit({ db, clock, max, minutes, message })
  const attempts = limit(perMinute, 1, 'Too many attempts from this address. Try again in a minute.')
  const failuresFromCaller = limit(
    10,
    15,
    'Too many failed sign-ins for this e-mail from here. Try again later.',
  )
  // One address can fail about 40 times in an hour. This limit is more than twice that, so that a single
  // stranger cannot lock out the owner's new phone.
  const failuresFromAnywhere = limit(100, 60, 'Too many failed sign-ins for this e-mail. Try again later.')

  /** Returns what `authenticate` gives, which is the user or undefined. Throws a 429 if a limit is reached. */
  async function guardSignIn({ email, network, knownDeviceKey }, authenticate) {
    const attemptsKey = knownDeviceKey ? counterKeys.knownDevicesAt(network) : counterKeys.address(network)
    const callerKey = counterKeys.failedSignInsFrom(email, knownDeviceKey ?? network)
    const failures = [[failuresFromCaller, callerKey]]
    if (!knownDeviceKey) failures.push([failuresFromAnywhere, counterKeys.failedSignIns(email)])

    try {
      await attempts.count(attemptsKey)
      const user = await authenticate()
      // The failure limits are checked after the slow hash. If they were checked before it, many guesses sent
      // at once would all pass before the first was counted.
      const refusal = await longestRefusal(failures)
      if (refusal) throw refusal

      if (user) await deleteCounter(db, callerKey)
      // Failures are counted in order, so a guess that its address's limit refuses does not count against the e-mail.
      else for (const [failureLimit, key] of failures) await failureLimit.count(key)
      return user
    } catch (error) {
      if (error.code !== 'rate_limited') throw error
      throw (await longestRefusal([[attempts, attemptsKey], ...failures])) ?? error
    }
  }

  return { guardSignIn, countAttempt: network => attempts.count(counterKeys.address(network)) }
}
