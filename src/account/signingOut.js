import { exportStored } from '../storage/export/exportFile'
import { keyPrefixOf } from './accountRows'
import { oneAtATime } from './oneAtATime'

const ignore = () => {}

/** An account must not close while it holds changes that exist nowhere else. */
async function saveOrRefuse(account) {
  if (!(await account.storage.flush())) throw Object.assign(new Error('Unsaved changes'), { kind: 'unsaved' })
}

/** Every way in which an open account closes: signing out, a 401, deleting, and another browser tab taking over. */
export function createSigningOut({ accounts, state }, services) {
  const { api, files, notifier, otherWindows, platformSignIn, token } = services
  let pendingDeletion = null

  /** Shows Welcome, and removes all that the last user left outside their stored data. */
  async function showSignedOut() {
    await notifier.clear().catch(ignore)
    await token.discard().catch(ignore)
    await files.removeCopies()
    state.show({ status: 'signedOut' })
  }

  /** Shows Welcome with Export and Erase. The user did not sign out, so whoever holds the phone had this data open. */
  async function showExpired(signIn) {
    const { user, dataId, hasPassword } = signIn
    const expired = {
      userId: user.id,
      email: hasPassword ? user.email : null,
      isShared: await accounts.isShared(signIn).catch(() => false),
      // A 401 leaves the notifications in place, but a restored backup has none.
      areCheckinsPaused: await notifier.pending().then(pending => pending.length === 0, ignore),
      exportFile: () => exportStored({ keyPrefix: keyPrefixOf(dataId), userId: user.id }, services),
      eraseData: () => queued.erase(signIn),
    }
    state.show({ status: 'signedOut', expired })
  }

  /** Closes the account after the server has refused its token. Its data and notifications stay. */
  async function expireSignIn(signIn) {
    if (!state.isOpen(signIn)) return
    const { account } = state.get()
    await saveOrRefuse(account)
    await accounts.updateSignIn(signIn, { isExpired: true })
    await account.close()
    await token.discard().catch(ignore)
    await showExpired(signIn)
  }

  /** Also works where the data could not be opened. */
  async function signOut() {
    const { account } = state.get()
    if (account) await saveOrRefuse(account)
    await accounts.signOut()
    // Signing out works offline, so it does not wait for the server. A deletion under way still needs the token.
    Promise.all([token.read(), pendingDeletion?.catch(ignore)])
      .then(([bearerToken]) => api.logOut(bearerToken))
      .catch(ignore)
    await account?.close()
    await showSignedOut()
  }

  async function eraseAndShowWelcome(signIn) {
    try {
      await accounts.erase(signIn)
      await showSignedOut()
    } catch {
      state.show({ status: 'stopped', reason: 'notErased', retry: () => eraseAndShowWelcome(signIn) })
    }
  }

  /** Erases this user's data. If someone else has signed in while the server was answering, their screen stays. */
  async function erase(signIn) {
    otherWindows.claim({ isForced: true })
    if (!signIn.hasPassword) platformSignIn.forget(signIn.user).catch(ignore)
    const { account, expired } = state.get()
    if ((account?.user.id ?? expired?.userId) !== signIn.user.id) return accounts.erase(signIn)
    // The account closes first, or a pending save would bring its rows back.
    await account?.close()
    await eraseAndShowWelcome(signIn)
  }

  async function giveWayToOtherWindow({ isForced }) {
    const { account } = state.get()
    // Changes that cannot be saved exist only in this tab, so the other one has to give way instead.
    if (account && !isForced && !(await account.storage.flush()))
      return otherWindows.claim({ isForced: true })
    state.show({ status: 'stopped', reason: 'elsewhere' })
    await account?.close()
    await notifier.clear()
  }

  /** Runs `task(account)` if this sign-in is still the open one, and keeps the account open until the task ends. */
  async function whileOpen(signIn, task) {
    if (state.isOpen(signIn)) await task(state.get().account)
  }

  // These must not interleave. A 401, for example, can arrive in the middle of a sign-out.
  const queued = oneAtATime({ expireSignIn, signOut, erase, giveWayToOtherWindow, whileOpen })

  async function deleteOnServer(signIn) {
    const isFirstRequest = !state.get().account.details.mayBeDeleted
    const bearerToken = await token.read()
    // A failed request does not tell whether it arrived. So before the first one goes a harmless request: if that
    // fails, the user can be told for certain that the account is still there.
    if (isFirstRequest && !(await api.isReachable())) {
      throw Object.assign(new Error('The deletion was not sent'), { kind: 'notSent' })
    }
    state.updateDetails(signIn, { mayBeDeleted: true })
    // Full storage has no room for this flag, and deleting must work there too.
    await accounts.updateSignIn(signIn, { mayBeDeleted: true }).catch(ignore)
    await api.deleteAccount(bearerToken)
  }

  /** Erases the phone's data only once the server has confirmed. Rejects as api.js does, or with the kind 'notSent'. */
  async function deleteAccount(signIn) {
    pendingDeletion = deleteOnServer(signIn)
    await pendingDeletion
    await queued.erase(signIn)
  }

  return { showSignedOut, showExpired, ...queued, deleteAccount }
}
