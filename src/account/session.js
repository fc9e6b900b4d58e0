import { createAccounts } from './accounts'
import { createEntering } from './entering'
import { createLeaving } from './leaving'
import { createSessionState } from './sessionState'

/** Who is signed in. sessionState.js lists the states. */
export function createSession(services) {
  const { notifier, otherWindows, platformSignIn } = services
  const accounts = createAccounts(services)
  const state = createSessionState()
  const leaving = createLeaving({ accounts, state }, services)
  const { resume, signIn } = createEntering({ accounts, state, leaving }, services)
  let starting = null

  otherWindows.onClaimed(async insists => {
    await starting
    const { account } = state.get()
    // Changes that cannot be saved exist only here, so the other tab has to give way.
    if (account && !insists && !(await account.storage.flush())) return otherWindows.claim(true)
    state.show({ status: 'stopped', reason: 'elsewhere' })
    await account?.close()
    await notifier.clear()
  })

  return {
    getState: state.get,
    subscribe: state.subscribe,

    /** Also "try again" after data could not be read. */
    start() {
      // One at a time: two stores for one account would write over each other.
      starting ??= resume()
        .catch(state.showUnreadable)
        .finally(() => (starting = null))
      return starting
    },

    signIn,
    async signOut() {
      await starting
      await leaving.signOut()
    },
    onResponse: notifier.onResponse,
    platformProvider: () => platformSignIn.available(),

    async signInWithPlatform() {
      const identity = await platformSignIn.signIn()
      if (identity) await signIn('platform', identity)
    },
  }
}
