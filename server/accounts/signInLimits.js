import { counterKeys, deleteCounter } from '../database/counters.js'
import { createLimit, longestRefusal } from '../http/limits.js'

/* How often anyone may try to sign in.

A request with one of the account's device keys is counted apart from all others, so a stranger's guesses
cannot use up its allowances. Any other request counts against its address, and its failure against the
e-mail as well, which bounds guessing from many addresses. Whether the e-mail has an account plays no part.
*/

export function createSignInLimits({ db, clock, perMinute }) {
  const limit = (max, minutes, message) => createLimit({ db, clock, max, minutes, message })
  const attempts = limit(perMinute, 1, 'Too many attempts from this address. Try again in a minute.')
  const failuresHere = limit(10, 15, 'Too many failed sign-ins for this e-mail from here. Try again later.')
  // More than two addresses can spend in that time, so that one stranger cannot shut out a new phone.
  const failuresAnywhere = limit(100, 60, 'Too many failed sign-ins for this e-mail. Try again later.')

  /** Runs `authenticate`, which gives the user or undefined, and passes that on unless a limit refuses. */
  async function guardSignIn({ email, network, knownDeviceKey }, authenticate) {
    const attemptsKey = knownDeviceKey ? counterKeys.knownDevicesAt(network) : counterKeys.address(network)
    const hereKey = counterKeys.failedSignInsFrom(email, knownDeviceKey ?? network)
    const failures = [[failuresHere, hereKey]]
    if (!knownDeviceKey) failures.push([failuresAnywhere, counterKeys.failedSignIns(email)])

    try {
      await attempts.spend(attemptsKey)
      const user = await authenticate()
      // Judged after the slow hash, so that guesses sent all at once get no more answers than guesses in turn.
      const refusal = await longestRefusal(failures)
      if (refusal) throw refusal

      if (user) await deleteCounter(db, hereKey)
      // In order: a guess that its address's limit refuses must not count against the e-mail.
      else for (const [failureLimit, key] of failures) await failureLimit.spend(key)
      return user
    } catch (error) {
      if (error.code !== 'rate_limited') throw error
      throw (await longestRefusal([[attempts, attemptsKey], ...failures])) ?? error
    }
  }

  return { guardSignIn, spendAttempt: network => attempts.spend(counterKeys.address(network)) }
}
