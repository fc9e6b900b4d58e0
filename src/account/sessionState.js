/**
 * What the app shows, which is one of
 *   { status: 'starting' }
 *   { status: 'signedOut', expired }      `expired` is set if the last user did not sign out; see leaving.js
 *   { status: 'asking', email, answer }   whether a platform account's data is to move to this password account
 *   { status: 'stopped', reason, retry }  'unreadable', 'newer', 'notErased' or 'elsewhere' (another browser tab)
 *   { status: 'open', account }           see entering.js and openAccount.js
 * A stopped state without a `retry` of its own is retried by starting again.
 */
export function createSessionState() {
  const listeners = new Set()
  let state = { status: 'starting' }

  function show(next) {
    state = next
    listeners.forEach(listener => listener())
  }

  return {
    get: () => state,
    show,
    showUnreadable: error =>
      show({ status: 'stopped', reason: error.kind === 'newer' ? 'newer' : 'unreadable' }),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
