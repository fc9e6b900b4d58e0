import { authenticate } from './authenticate'
import { mergeDatasets } from './mergeDatasets'

const ignore = () => {}
const failure = kind => Object.assign(new Error(`The hidden data was not opened: ${kind}`), { kind })

/** What the user of an open account can do about the account itself. Screens get these from `useAccountActions`. */
export function createAccountActions(signIn, { accounts, state, signingOut }, services) {
  const { api, token } = services
  const { email } = signIn.user
  const expireSignIn = () => signingOut.expireSignIn(signIn)

  async function showHiddenData() {
    state.updateDetails(signIn, { hiddenData: await accounts.describeHiddenData(signIn) })
  }

  async function merge(account, choice) {
    const { isSaved, earlierVersions } = await mergeDatasets(
      account,
      signIn,
      { accounts, ...services },
      choice,
    )
    state.updateDetails(signIn, { earlierVersions })
    if (!isSaved) throw failure('notMerged')
  }

  /** Signing in once more checks the password, so that a typing slip cannot lock the user out of their data. */
  async function signOutWithPassword(password) {
    const authentication = await authenticate('login', { email, password }, { accounts, api })
    api.logOut(authentication.token).catch(ignore)
    await signingOut.whileOpen(signIn, () => accounts.savePasswordProof(signIn, authentication))
    if (state.isOpen(signIn)) await signingOut.signOut()
  }

  /**
   * Adds the commitments that this password hid to the open account. Rejects as api.js does, with the kind
   * 'wrong_password' if it opens nothing, and with 'notMerged' if it is right but the commitments were not saved.
   */
  async function openHiddenData(password) {
    const request = { password, salt: await accounts.saltFor(email) }
    const { passwordProof } = await api.passwordProof(request, await token.read()).catch(async error => {
      if (error.kind === 'unauthorized') await expireSignIn()
      throw error
    })
    await signingOut.whileOpen(signIn, async account => {
      if (!(await accounts.takeOverHiddenData(signIn, passwordProof))) throw failure('wrong_password')
      await merge(account).finally(showHiddenData)
    })
  }

  /** Settles the earlier versions that were `shown`, and takes those in `chosenIds`. Can reject as 'notMerged'. */
  const chooseEarlierVersions = (shown, chosenIds) =>
    signingOut.whileOpen(signIn, account => merge(account, { shown, chosenIds }))

  async function eraseHiddenData() {
    await accounts.eraseHiddenData(signIn)
    await showHiddenData()
  }

  /** Takes the notice off Active until the next sign-in. Settings still shows the hidden data. */
  async function dismissHiddenData() {
    state.updateDetails(signIn, { isHiddenDataDismissed: true })
    await accounts.updateSignIn(signIn, { isHiddenDataDismissed: true }).catch(ignore)
  }

  return {
    signOut: signingOut.signOut,
    signOutWithPassword,
    expireSignIn,
    deleteAccount: () => signingOut.deleteAccount(signIn),
    eraseData: () => signingOut.erase(signIn),
    openHiddenData,
    chooseEarlierVersions,
    eraseHiddenData,
    dismissHiddenData,
  }
}
