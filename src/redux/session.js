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
  let current = null
  let starting = null

  function show(next) {
    state = next
    listeners.forEach(listener => listener())
  }

  const showUnreadable = error =>
    show({ status: 'stopped', reason: error.kind === 'newer' ? 'newer' : 'unreadable' })

  async function open(entry, isNewSignIn) {
    current = entry
    const opening = { user: entry.user, keyPrefix: accounts.keyPrefixOf(entry.home), isNewSignIn }
    show({ status: 'open', account: await openAccount(opening, { ...services, session }) })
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
    const previous = await accounts.last()
    await token.save(granted.token)
    const entry = await accounts.enter(granted.user)
    const isNewSignIn = previous?.home !== entry.home
    if (isNewSignIn) await notifier.clear().catch(ignore)
    await open(entry, isNewSignIn).catch(showUnreadable)
  }

  // `record` notes the change on the phone; the account stays open if that fails.
  async function end(record, expiredUser) {
    const { account } = state
    await record()
    await account.close()
    if (!expiredUser) await notifier.clear().catch(ignore)
    await token.discard().catch(ignore)
    show({ status: 'signedOut', expiredUser })
  }

  otherWindows.onClaimed(async () => {
    await starting
    const { account } = state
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
      if (account === state.account && (await account.flush()))
        await end(() => accounts.expire(current), current.user)
    },

    async signOut() {
      if (!(await state.account.flush()))
        throw Object.assign(new Error('Unsaved changes'), { kind: 'unsaved' })
      const leaving = current
      // Not awaited: signing out works offline.
      token
        .read()
        .then(api.logOut)
        .catch(error => error.kind === 'unauthorized' && accounts.markLockedOut(leaving))
        .catch(ignore)
      await end(accounts.leave)
    },

    async eraseLocalData() {
      // Closed first, or a pending write would bring rows back.
      await state.account.close()
      await end(() => accounts.erase(current)).catch(showUnreadable)
    },
  }
  return session
}
