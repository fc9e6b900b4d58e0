import { createKnownAccounts } from './knownAccounts'
import { createSigningIn } from './signingIn'
import { createSigningOut } from './signingOut'

/**
 * Holds what the app shows, which is one of:
 *   { status: 'starting' }
 *   { status: 'signedOut', expired }               Welcome. `expired` is set if the last user did not sign out.
 *   { status: 'askingToMoveData', email, answer }  May this password account take over an Apple or Google account's
 *                                                  data? The screen calls `answer(true)` or `answer(false)`.
 *   { status: 'stopped', reason, retry }           The data is 'unreadable', from a 'newer' release, 'notErased'
 *                                                  although that was asked for, or open 'elsewhere' (another tab).
 *                                                  Without a `retry` of its own, it is retried by `start`.
 *   { status: 'open', account }                    AccountContext.js lists the parts of `account`.
 */
function createSessionState() {
  const listeners = new Set()
  let state = { status: 'starting' }

  function show(next) {
    state = next
    listeners.forEach(listener => listener())
  }

  // `savedSignIn` is the stored object that tells one sign-in from the next, even of the same user.
  const isOpen = savedSignIn => state.account?.signIn === savedSignIn

  return {
    get: () => state,
    isOpen,
    show,
    showUnreadable: error =>
      show({ status: 'stopped', reason: error.kind === 'newer' ? 'newer' : 'unreadable' }),

    /** Changes what `useAccount` gives, unless that sign-in has ended meanwhile. */
    updateDetails(savedSignIn, changes) {
      if (!isOpen(savedSignIn)) return
      show({ ...state, account: { ...state.account, details: { ...state.account.details, ...changes } } })
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** The app's one entry to this folder: it knows who is signed in, and opens and closes their account. */
export function createSession(services) {
  const { notifier, otherWindows, platformSignIn } = services
  const accounts = createKnownAccounts(services)
  const state = createSessionState()
  const signingOut = createSigningOut({ accounts, state }, services)
  const { launch, signIn } = createSigningIn({ accounts, state, signingOut }, services)
  let launching = null

  // On the web, only one tab may have the data open. This runs when another tab claims it.
  otherWindows.onClaimed(async claim => {
    await launching
    await signingOut.giveWayToOtherWindow(claim)
  })

  return {
    getState: state.get,
    subscribe: state.subscribe,

    /** Opens the saved sign-in, at launch and for "Try again" after its data could not be read. */
    start() {
      // A second call joins the first, since two stores for one account would write over each other.
      launching ??= launch()
        .catch(state.showUnreadable)
        .finally(() => (launching = null))
      return launching
    },

    signIn,
    async signOut() {
      await launching
      await signingOut.signOut()
    },
    onNotificationResponse: notifier.onResponse,
    /** Resolves to 'apple' or 'google' if this phone offers that sign-in, or else to null. */
    findPlatformProvider: () => platformSignIn.available(),

    async signInWithPlatform() {
      const identity = await platformSignIn.signIn()
      if (identity) await signIn('platform', identity)
    },
  }
}
