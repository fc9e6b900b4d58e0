import { createAiReading } from './aiReading'
import { openAccount } from './openAccount'
import { loadPhoneReader } from './phoneReader'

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
  let starting = null

  function show(next) {
    state = next
    listeners.forEach(listener => listener())
  }

  const showUnreadable = error =>
    show({ status: 'stopped', reason: error.kind === 'newer' ? 'newer' : 'unreadable' })

  async function open(signIn, arrival) {
    const opened = await openAccount(
      { user: signIn.user, keyPrefix: accounts.keyPrefixOf(signIn.home), ...arrival },
      services,
    )
    const account = {
      ...opened,
      ...createAiReading(opened.store, services, () => expire(account)),
      loadPhoneReader: () => loadPhoneReader(services),
      signIn,
      system: services.system,
      signOut: () => signOut(account),
      expire: () => expire(account),
      eraseData: () => erase(account),
      /** The phone's data goes only once the server has confirmed. */
      async deleteAccount() {
        await api.deleteAccount(await token.read())
        await erase(account)
      },
    }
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
    if (hasToken && !last.isExpired) return open(last)
    await accounts.expire(last)
    show({ status: 'signedOut', expiredUser: last.user })
  }

  async function signIn(how, body) {
    const granted = await api.authenticate(how, body)
    otherWindows.claim()
    const previous = await accounts.last()
    await token.save(granted.token)
    const entry = await accounts.enter(granted.user, how)
    const wasCleared = previous?.home !== entry.home
    if (wasCleared) await notifier.clear().catch(ignore)
    await open(entry, { isSignIn: true, wasCleared, how }).catch(showUnreadable)
  }

  async function end(account, expiredUser) {
    await account.close()
    if (!expiredUser) await notifier.clear().catch(ignore)
    await token.discard().catch(ignore)
    show({ status: 'signedOut', expiredUser })
  }

  /** After a 401. Data and notifications stay, and so does the account if it holds unsaved changes. */
  async function expire(account) {
    if (account !== state.account || !(await account.flush())) return
    await accounts.expire(account.signIn)
    await end(account, account.signIn.user)
  }

  async function signOut(account) {
    if (!(await account.flush())) throw Object.assign(new Error('Unsaved changes'), { kind: 'unsaved' })
    await accounts.leave(account.signIn)
    // Not awaited: signing out works offline.
    token.read().then(api.logOut).catch(ignore)
    await end(account)
  }

  /** Erases this account's data, also if another has signed in while the server was answering. */
  async function erase({ signIn }) {
    otherWindows.claim(true)
    const stillOpen = state.account?.signIn.home === signIn.home && state.account
    // Closed first, or a pending write would bring rows back.
    if (stillOpen) await stillOpen.close()
    await accounts.erase(signIn).then(
      () => stillOpen && end(stillOpen),
      error => stillOpen && showUnreadable(error),
    )
  }

  otherWindows.onClaimed(async insists => {
    await starting
    const { account } = state
    // Changes that cannot be saved exist only here, so the other tab has to give way.
    if (account && !insists && !(await account.flush())) return otherWindows.claim(true)
    show({ status: 'stopped', reason: 'elsewhere' })
    await account?.close()
    await notifier.clear()
  })

  return {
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
    onResponse: notifier.onResponse,
    platformProvider: () => platformSignIn.available(),

    async signInWithPlatform() {
      const identity = await platformSignIn.signIn()
      if (identity) await signIn('platform', identity)
    },
  }
}
