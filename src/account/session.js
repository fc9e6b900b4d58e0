import { drafted, selectDraft } from '../redux/DraftSlice'
import { openAccount } from './openAccount'

const ignore = () => {}

/**
 * Who is signed in. Its state is one of
 *   { status: 'starting' }
 *   { status: 'signedOut', expiredUser }  where `expiredUser` is set if the server ended the sign-in
 *   { status: 'stopped', reason }         'unreadable', 'newer', or 'elsewhere' (another browser tab has the data)
 *   { status: 'open', account }           see openAccount.js
 */
export function createSession(services) {
  const { accounts, api, notifier, otherWindows, platformSignIn, token } = services
  const listeners = new Set()
  let state = { status: 'starting' }
  // What was being typed when the server ended the sign-in, or another tab took over.
  let interrupted = null
  let starting = null

  function show(next) {
    state = next
    listeners.forEach(listener => listener())
  }

  const showUnreadable = error =>
    show({ status: 'stopped', reason: error.kind === 'newer' ? 'newer' : 'unreadable' })

  async function open(entry, isNewSignIn) {
    const { user, home } = entry
    const account = await openAccount(
      { user, keyPrefix: accounts.keyPrefixOf(home), isNewSignIn },
      { ...services, session },
    )
    account.entry = entry
    if (interrupted?.home === home) account.store.dispatch(drafted(interrupted.draft))
    interrupted = null
    show({ status: 'open', account })
  }

  async function resume() {
    otherWindows.claim()
    const last = await accounts.last()
    if (!last) {
      // The keychain outlives an uninstall, and a sign-out may have failed to clear the notifications.
      await notifier.clear().catch(ignore)
      await token.discard().catch(ignore)
      return show({ status: 'signedOut' })
    }
    // A restored backup has data but no token. A keychain that cannot be read just now is no sign-out.
    const hasToken = await token.read().then(Boolean, () => true)
    if (hasToken && !last.isExpired) return open(last, false)
    await accounts.expire(last)
    show({ status: 'signedOut', expiredUser: last.user })
  }

  async function signIn(how, body) {
    const granted = await api.authenticate(how, body)
    otherWindows.claim()
    const previous = await accounts.last()
    await token.save(granted.token)
    const entry = await accounts.enter(granted.user, how)
    const isNewSignIn = previous?.home !== entry.home
    if (isNewSignIn) await notifier.clear().catch(ignore)
    await open(entry, isNewSignIn).catch(showUnreadable)
  }

  async function end(account, expiredUser) {
    await account.close()
    if (!expiredUser) await notifier.clear().catch(ignore)
    await token.discard().catch(ignore)
    show({ status: 'signedOut', expiredUser })
  }

  const keepDraft = ({ entry, store }) =>
    (interrupted = { home: entry.home, draft: selectDraft(store.getState()) })

  otherWindows.onClaimed(async insists => {
    await starting
    const { account } = state
    // Changes that cannot be saved exist only here, so the other tab has to give way.
    if (account && !insists && !(await account.flush())) return otherWindows.claim(true)
    if (account) keepDraft(account)
    show({ status: 'stopped', reason: 'elsewhere' })
    await account?.close()
    await notifier.clear()
  })

  const session = {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    /** Also "try again" after data could not be read. */
    start() {
      // One at a time: two stores for one account would write over each other.
      starting ??= resume()
        .catch(showUnreadable)
        .finally(() => (starting = null))
      return starting
    },

    signIn,
    platformProvider: () => platformSignIn.available(),

    async signInWithPlatform() {
      const identity = await platformSignIn.signIn()
      if (identity) await signIn('platform', identity)
    },

    /** After a 401. Data and notifications stay, and so does the account if it holds unsaved changes. */
    async expire(account) {
      if (account !== state.account || !(await account.flush())) return
      await accounts.expire(account.entry)
      keepDraft(account)
      await end(account, account.entry.user)
    },

    async signOut(account) {
      if (!(await account.flush())) throw Object.assign(new Error('Unsaved changes'), { kind: 'unsaved' })
      await accounts.leave(account.entry)
      // Not awaited: signing out works offline.
      token.read().then(api.logOut).catch(ignore)
      await end(account)
    },

    /** Erases this account's data, also if another has signed in while the server was answering. */
    async erase({ entry }) {
      otherWindows.claim(true)
      const stillOpen = state.account?.entry.home === entry.home && state.account
      // Closed first, or a pending write would bring rows back.
      if (stillOpen) await stillOpen.close()
      await accounts.erase(entry).then(
        () => stillOpen && end(stillOpen),
        error => stillOpen && showUnreadable(error),
      )
    },
  }
  return session
}
