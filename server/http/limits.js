import { addToCounter, readCounter } from '../database/counters.js'
import { ApiError } from './errors.js'

/** At most `max` events per key, in a window that opens with the key's first event. */
export function createLimit({ db, clock, max, minutes = 1, message }) {
  const refusal = (counter, now) =>
    new ApiError('rate_limited', message, { retryAfterSeconds: Math.ceil((counter.expires_at - now) / 1000) })

  return {
    /** Counts one event, and throws if it is one too many. */
    async count(key) {
      const now = clock()
      const counter = await addToCounter(db, key, now, now + minutes * 60_000)
      if (counter.count > max) throw refusal(counter, now)
    },
    /** Returns the error that one more event would get, if any, without counting an event. */
    async refusalOf(key) {
      const now = clock()
      const counter = await readCounter(db, key, now)
      return counter?.count >= max ? refusal(counter, now) : undefined
    },
  }
}

/** Of the `[limit, key]` pairs that are used up, the error with the longest wait. */
export async function longestRefusal(allowances) {
  const refusals = await Promise.all(allowances.map(([limit, key]) => limit.refusalOf(key)))
  return refusals.filter(Boolean).sort((a, b) => b.retryAfterSeconds - a.retryAfterSeconds)[0]
}
