/** Wraps an object of async functions so that they share one queue: each call waits until the earlier calls have ended. */
export function oneAtATime(functions) {
  let latestCall = Promise.resolve()
  const queued =
    run =>
    (...args) => {
      const result = latestCall.then(() => run(...args))
      latestCall = result.catch(() => {})
      return result
    }
  return Object.fromEntries(Object.entries(functions).map(([name, run]) => [name, queued(run)]))
}
