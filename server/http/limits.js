import { addToCounter, readCounter } from '../database/counters.js'
import { ApiError } from './errors.js'

/** At most `max` events per key, in a window that opens with the key's first event. */
export function createLimit({ db, clock, max, minutes = 1, message }) {
  const refusal = (counter, now) =>
    new ApiError('rate_limited', message, { retryAfterSeconds: Math.ceil((counter.expires_at - now) / 1000) })

  return {
    /** Counts one event, and throws if it is one too many. */
    async spend(key) {
      const now = clock()
      const counter = await addToCounter(db, key, now, now + minutes * 60_000)
      if (counter.count > max) throw refusal(counter, now)
    },
    /** Throws if the allowance is used up, and counts nothing. */
    async check(key) {
      const now = clock()
      const counter = await readCounter(db, key, now)
      if (counter?.count >= max) throw refusal(counter, now)
    },
  }
}
