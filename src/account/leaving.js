import { exportStored } from '../storage/export/exportStored'
import { keyPrefixOf } from './accountRows'
import { oneAtATime } from './oneAtATime'

const ignore = () => {}

// An account stays open for as long as it holds changes that exist nowhere else.
async function save(account) {
  if (!(await account.storage.flush())) throw Object.assign(new Error('Unsaved changes'), { kind: 'unsaved' })
}

/** The ways from a sign-in back to Welcome: signing out, a 401, and erasing. */
export function createLeaving({ accounts, state }, services) {
  const { api, files, notifier, otherWindows, token } = services

  /** Nobody is signed in, and nothing of the last user is left outside their data. */
  async function showSignedOut() {
    await notifier.clear().catch(ignore)
    await token.discard().catch(ignore)
    await files.forget()
    state.show({ status: 'signedOut' })
  }

  /** The last user did not sign out, so whoever holds the phone had this data open. */
  async function showExpired(signIn) {
    const { user, dataId, hasPassword } = signIn
    const expired = {
      userId: user.id,
      email: hasPassword ? user.email : null,
      isShared: await accounts.isShared(signIn).catch(() => false),
      // A 401 leaves the notifications in place, but a backup holds none.
      arePaused: await notifier.pending().then(pending => pending.length === 0, ignore),
      exportFile: () => exportStored({ keyPrefix: keyPrefixOf(dataId), userId: user.id }, services),
      eraseData: () => inTurn.erase(signIn),
    }
    state.show({ status: 'signedOut', expired })
  }

  /** After a 401. Data and notifications stay. */
  async function expire(signIn) {
    const { account } = state.get()
    if (account?.signIn !== signIn) return
    await save(account)
    await accounts.mark(signIn, { isExpired: true })
    await account.close()
    await token.discard().catch(ignore)
    await showExpired(signIn)
  }

  /** Also works where the data could not be opened. */
  async function signOut() {
    const { account } = state.get()
    if (account) await save(account)
    await accounts.leave()
    // Not awaited: signing out works offline.
    token.read().then(api.logOut).catch(ignore)
    await account?.close()
    await showSignedOut()
  }

  async function eraseInFront(signIn) {
    try {
      await accounts.erase(signIn)
      await showSignedOut()
    } catch {
      state.show({ status: 'stopped', reason: 'notErased', retry: () => eraseInFront(signIn) })
    }
  }

  /** Erases this user's data, also if another has signed in while the server was answering. */
  async function erase(signIn) {
    otherWindows.claim(true)
    const { account, expired } = state.get()
    if ((account?.user.id ?? expired?.userId) !== signIn.user.id) return accounts.erase(signIn)
    // Closed first, or a pending write would bring rows back.
    await account?.close()
    await eraseInFront(signIn)
  }

  // A request that is under way can bring a 401 in the middle of the other two.
  const inTurn = oneAtATime({ expire, signOut, erase })

  /** The phone's data goes only once the server has confirmed. */
  async function deleteAccount(signIn) {
    const bearer = await token.read()
    // The answer may never come. A full disk has no room for the mark, and must still delete.
    await accounts.mark(signIn, { mayBeDeleted: true }).catch(ignore)
    await api.deleteAccount(bearer)
    await inTurn.erase(signIn)
  }

  return { showSignedOut, showExpired, ...inTurn, deleteAccount }
}
