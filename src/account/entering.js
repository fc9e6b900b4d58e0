import { canonicalEmail } from '../domain/credentials'
import { keyPrefixOf } from './accountRows'
import { createAiReading } from '../reading/aiReading'
import { mergeReturned } from './mergeReturned'
import { openAccount } from './openAccount'
import { loadPhoneReader } from '../reading/phoneReader'

const ignore = () => {}

/** The ways to an open account: a launch and a sign-in. */
export function createEntering({ accounts, state, leaving }, services) {
  const { api, files, notifier, otherWindows, token } = services

  async function open(signIn, arrival) {
    const { user, dataId } = signIn
    const isShared = await accounts.isShared(signIn)
    const opened = await openAccount({ user, keyPrefix: keyPrefixOf(dataId), ...arrival }, services)
    // What cannot be merged now stays the user's, for the next launch.
    await mergeReturned(opened, signIn, { accounts, ...services }).catch(ignore)
    const expire = () => leaving.expire(signIn)
    let mayBeDeleted = Boolean(signIn.mayBeDeleted)
    const membership = {
      user,
      isShared,
      expire,
      signOut: leaving.signOut,
      eraseData: () => leaving.erase(signIn),
      /** Whether a deletion was asked for, and has had no answer. */
      mayBeDeleted: () => mayBeDeleted,
      deleteAccount() {
        mayBeDeleted = true
        return leaving.deleteAccount(signIn)
      },
    }
    const reading = {
      ...createAiReading(opened.store, services, expire),
      loadPhoneReader: () => loadPhoneReader(services),
    }
    const account = { ...opened, signIn, membership, reading }
    state.show({ status: 'open', account })
  }

  async function resume() {
    otherWindows.claim()
    await files.forget()
    await accounts.finishErasing().catch(ignore)
    const last = await accounts.last()
    // The keychain outlives an uninstall, and a sign-out may have failed to clear the notifications.
    if (!last) return leaving.showSignedOut()
    // A restored backup has data but no token. A keychain that cannot be read just now is no sign-out.
    const hasToken = await token.read().then(Boolean, () => true)
    if (hasToken && !last.isExpired) return open(last)
    await accounts.mark(last, { isExpired: true }).catch(ignore)
    await leaving.showExpired(last)
  }

  async function authenticate(how, body) {
    if (how === 'platform') return { ...(await api.authenticate(how, body)), hasPassword: false }
    const { salt, deviceKey } = await accounts.extrasFor(canonicalEmail(body.email))
    const extras = how === 'login' ? { salt, deviceKey } : { salt }
    const { passwordProof: proof, ...granted } = await api.authenticate(how, { ...body, ...extras })
    return { ...granted, hasPassword: true, password: proof && { salt, proof } }
  }

  async function enter(grant, how, mayMove) {
    otherWindows.claim()
    // In this order, a kill cannot leave one user's session with another's token.
    await token.discard()
    const { signIn, isSameData } = await accounts.enter(grant, mayMove)
    if (!isSameData) await Promise.all([notifier.clear().catch(ignore), files.forget()])
    await token.save(grant.token)
    await open(signIn, { isSignIn: true, wasCleared: !isSameData, how }).catch(state.showUnreadable)
  }

  /** `how` is 'signup', 'login' or 'platform'. */
  async function signIn(how, body) {
    const grant = await authenticate(how, body)
    if (!(await accounts.mustAsk(grant))) return enter(grant, how, false)
    state.show({ status: 'asking', email: grant.user.email, answer: mayMove => enter(grant, how, mayMove) })
  }

  return { resume, signIn }
}
