const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 30_000

/**
 * Calls `write` with the latest state, never twice at once, and retries until it resolves to true.
 * `onAttemptEnded` hears whether each attempt saved everything.
 */
export function createSaver(write, onAttemptEnded) {
  let latestState, retryTimer
  let lastAttempt = Promise.resolve()
  let isAttemptQueued = false
  let retryMs = FIRST_RETRY_MS
  let isStopped = false

  async function attempt() {
    isAttemptQueued = false
    clearTimeout(retryTimer)
    const isSaved = !latestState || (await write(latestState))
    if (!isSaved && !isStopped) retryTimer = setTimeout(flush, retryMs)
    retryMs = isSaved ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS)
    return isSaved
  }

  // However many changes come in during one attempt, a single further attempt saves them all.
  function flush() {
    if (isAttemptQueued || isStopped) return lastAttempt
    isAttemptQueued = true
    lastAttempt = lastAttempt.then(attempt)
    lastAttempt.then(onAttemptEnded)
    return lastAttempt
  }

  return {
    flush,
    save(state) {
      latestState = state
      return flush()
    },
    /** Lets the attempts already asked for finish, and starts no other. */
    stop() {
      isStopped = true
      clearTimeout(retryTimer)
    },
  }
}
