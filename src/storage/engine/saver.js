const FIRST_RETRY_MS = 1000
const LAST_RETRY_MS = 30_000

/**
 * Calls `write` with the latest state, never twice at once, and again until it resolves to true.
 * `report` hears whether each attempt saved.
 */
export function createSaver(write, report) {
  let latest, queued, retryTimer
  let running = Promise.resolve()
  let retryMs = FIRST_RETRY_MS
  let isStopped = false

  async function attempt() {
    queued = null
    clearTimeout(retryTimer)
    const isSaved = !latest || (await write(latest))
    if (!isSaved && !isStopped) retryTimer = setTimeout(flush, retryMs)
    retryMs = isSaved ? FIRST_RETRY_MS : Math.min(retryMs * 2, LAST_RETRY_MS)
    return isSaved
  }

  // Everything asked for during one attempt shares the next.
  function flush() {
    if (queued || isStopped) return running
    queued = running = running.then(attempt)
    running.then(report)
    return running
  }

  return {
    flush,
    save(state) {
      latest = state
      return flush()
    },
    /** Lets the attempts already asked for finish, and starts no other. */
    stop() {
      isStopped = true
      clearTimeout(retryTimer)
    },
  }
}
