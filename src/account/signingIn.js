import { createAiReading } from '../reading/aiReading'
import { loadPhoneReader } from '../reading/phoneReader'
import { createAccountActions } from './accountActions'
import { keyPrefixOf } from './accountRows'
import { authenticate } from './authenticate'
import { mergeDatasets } from './mergeDatasets'
import { openAccount } from './openAccount'

const ignore = () => {}

/** The two ways to an open account: a launch with a saved sign-in, and a new sign-in. */
export function createSigningIn({ accounts, state, signingOut }, services) {
  const { files, notifier, otherWindows, token } = services

  /** `signInOptions` are those of `openAccount`. A launch has none. */
  async function open(signIn, signInOptions) {
    const { user, dataId } = signIn
    const knownDetails = await accounts.detailsOf(signIn)
    const account = await openAccount({ user, keyPrefix: keyPrefixOf(dataId), ...signInOptions }, services)
    const { earlierVersions } = await mergeDatasets(account, signIn, { accounts, ...services })
    const details = { ...knownDetails, earlierVersions }
    const actions = createAccountActions(signIn, { accounts, state, signingOut }, services)
    const reading = {
      ...createAiReading(account.store, services, actions.expireSignIn),
      loadPhoneReader: () => loadPhoneReader(services),
    }
    state.show({ status: 'open', account: { ...account, signIn, details, actions, reading } })
  }

  async function launch() {
    otherWindows.claim()
    await files.removeCopies()
    const signIn = await accounts.prepareAtLaunch()
    // This also clears a token that outlived an uninstall, and notifications that a sign-out failed to clear.
    if (!signIn) return signingOut.showSignedOut()
    // A restored backup has the data but no token. A keychain that cannot be read just now may still have one.
    const hasToken = await token.read().then(Boolean, () => true)
    if (hasToken && !signIn.isExpired) return open(signIn)
    await accounts.updateSignIn(signIn, { isExpired: true }).catch(ignore)
    await signingOut.showExpired(signIn)
  }

  async function completeSignIn(authentication, how, agreesToMove) {
    otherWindows.claim()
    // The old token goes first and the new one is saved last, so a kill cannot leave a user with another's token.
    await token.discard()
    const { signIn, isSameData } = await accounts.saveSignIn(authentication, agreesToMove)
    if (!isSameData) await Promise.all([notifier.clear().catch(ignore), files.removeCopies()])
    await token.save(authentication.token)
    await open(signIn, { isSignIn: true, wasCleared: !isSameData, how }).catch(state.showUnreadable)
  }

  /** `how` is 'signup', 'login' or 'platform', and `credentials` is the body of that request to the server. */
  async function signIn(how, credentials) {
    const authentication = await authenticate(how, credentials, { accounts, ...services })
    const answer = agreesToMove => completeSignIn(authentication, how, agreesToMove)
    if (!(await accounts.mustAskBeforeMovingData(authentication))) return answer(false)
    state.show({ status: 'askingToMoveData', email: authentication.user.email, answer })
  }

  return { launch, signIn }
}
