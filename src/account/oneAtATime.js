/** The same functions, of which each waits for those called before it. */
export function oneAtATime(functions) {
  let latest = Promise.resolve()
  const queued =
    run =>
    (...args) => {
      const result = latest.then(() => run(...args))
      latest = result.catch(() => {})
      return result
    }
  return Object.fromEntries(Object.entries(functions).map(([name, run]) => [name, queued(run)]))
}
