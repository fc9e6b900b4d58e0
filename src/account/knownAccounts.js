import { openAccountRows } from './accountRows'
import { oneAtATime } from './oneAtATime'
import {
  datasetsOf,
  findHiddenData,
  findOwner,
  isOwnedBy,
  isShared,
  planSignIn,
  withoutOwner,
  withOwnerChanged,
  withOwnerReplaced,
  withOwnerSignedIn,
} from './ownership'

/*
The accounts that have used this phone: this file applies the rules of ownership.js to the keys of accountRows.js.

  dataset         one set of commitments and settings, with its list of owners. Saving one with no owners erases it.
  signIn          the saved sign-in: { user, dataId, hasPassword, … }
  authentication  what the server answered to a sign-in: { user, token, hasPassword } and any of
                    password        { salt, proof }, where the proof is a slow hash and never the password itself
                    identityProof   a hash that stays the same for one person at Apple or Google
                    deviceKey       a key by which the server knows that this phone has signed in before
  hidden data     a dataset whose `formerOwner` had the user's e-mail and another password
*/

const ownerFrom = ({ user, hasPassword, password, identityProof }) => ({
  id: user.id,
  email: user.email,
  hasPassword,
  isSignedOut: false,
  ...(password && { password }),
  ...(identityProof && { identityProof }),
})

export function createKnownAccounts({ keyValue, newId }) {
  const rows = openAccountRows(keyValue)

  /** The saved sign-in, or null if there is none or its user no longer owns its data. */
  async function lastSignIn() {
    const signIn = await rows.readSignIn()
    return signIn && isOwnedBy(await rows.readDataset(signIn.dataId), signIn.user) ? signIn : null
  }

  const readHiddenData = async signIn => findHiddenData(await rows.readDatasets(), signIn)

  /** Null if nothing is hidden. `isShared` says that erasing would leave some of it, for another account. */
  async function describeHiddenData(signIn) {
    const hidden = await readHiddenData(signIn)
    return hidden.length > 0 ? { isShared: hidden.some(({ dataset }) => isShared(dataset)) } : null
  }

  // Works out which datasets a sign-in gets, and writes nothing but converted keys. `agreesToMove` says that the user
  // agreed to move an Apple or Google account's data to this password account.
  async function planDatasets(authentication, agreesToMove) {
    // A launch that could not read or write has left the old keys as they were.
    await rows.convertOldKeys()
    const { user } = authentication
    const owner = ownerFrom(authentication)
    const previous = await lastSignIn()
    const datasets = await rows.readDatasets()
    const { ownedDatasets, mustAsk } = planSignIn(datasets, owner, { lastUser: previous?.user, agreesToMove })
    if (ownedDatasets.length === 0) {
      const isIdTaken = datasets.some(({ dataId }) => dataId === user.id)
      ownedDatasets.push({ dataId: isIdTaken ? newId() : user.id, owners: [owner] })
    }
    // The dataset that the user already works in stays the open one, so that its settings stay too.
    const [current] = datasetsOf(datasets, user)
    const { dataId } = current && !isShared(current) ? current : datasetsOf(ownedDatasets, user)[0]
    return { previous, ownedDatasets, dataId, mustAsk }
  }

  async function finishErasing() {
    const unowned = (await rows.readDatasets()).filter(({ owners }) => owners.length === 0)
    for (const dataset of unowned) await rows.saveDataset(dataset)
    if (!(await lastSignIn()) && (await rows.readSignIn())) await rows.removeSignIn()
  }

  return oneAtATime({
    /** Converts old keys, completes an erasure that a kill cut off, and resolves to the saved sign-in or null. */
    async prepareAtLaunch() {
      await rows.convertOldKeys()
      await finishErasing().catch(() => {})
      return lastSignIn()
    },

    /** What the screens need to know about a signed-in account. */
    async detailsOf(signIn) {
      const dataset = await rows.readDataset(signIn.dataId)
      return {
        user: signIn.user,
        /** Another account owns the same data, so deleting this one leaves it on the phone. */
        isShared: isShared(dataset),
        /** A request to delete the account was sent, and no answer came. */
        mayBeDeleted: Boolean(signIn.mayBeDeleted),
        /** The user signed in under release 1.0.0, so no hash of their password protects the data yet. */
        lacksPasswordProof: signIn.hasPassword && !findOwner(dataset, signIn.user)?.password,
        // Another account's unreadable rows must not keep this one from opening.
        hiddenData: await describeHiddenData(signIn).catch(() => null),
        isHiddenDataDismissed: Boolean(signIn.isHiddenDataDismissed),
      }
    },

    isShared: async ({ dataId }) => isShared(await rows.readDataset(dataId)),

    /** An e-mail keeps one salt, so that one proof can be compared with all of the data stored for that e-mail. */
    async saltFor(email) {
      const owners = (await rows.readDatasets()).flatMap(dataset => dataset.owners)
      return owners.find(owner => owner.email === email && owner.password)?.password.salt ?? newId()
    },

    deviceKeyFor: async email => (await rows.readDeviceKey(email).catch(() => null)) ?? undefined,

    mustAskBeforeMovingData: async authentication => (await planDatasets(authentication, false)).mustAsk,

    /** Resolves to the new `signIn`, and to whether the sign-in before it had the same data open. */
    async saveSignIn(authentication, agreesToMove) {
      const { user, hasPassword, deviceKey } = authentication
      const { previous, ownedDatasets, dataId } = await planDatasets(authentication, agreesToMove)
      // If storage was full at the upgrade, the previous user's list of owners exists only in memory, worked out from
      // the sign-in that is about to be replaced. So that list is saved first.
      if (previous) await rows.saveDataset(await rows.readDataset(previous.dataId))
      for (const dataset of ownedDatasets) await rows.saveDataset(dataset)
      if (deviceKey) await rows.writeDeviceKey(user.email, deviceKey)
      const signIn = { user, dataId, hasPassword, isExpired: false }
      await rows.writeSignIn(signIn)
      return { signIn, isSameData: previous?.dataId === dataId }
    },

    /** Changes fields of the saved sign-in, unless another user has signed in meanwhile. */
    async updateSignIn({ user }, changes) {
      const signIn = await rows.readSignIn()
      if (signIn?.user.id === user.id) await rows.writeSignIn({ ...signIn, ...changes })
    },

    /** Protects all of a signed-in user's data with the password that the server has just accepted. */
    async savePasswordProof({ user }, authentication) {
      const owner = ownerFrom({ ...authentication, user })
      for (const dataset of datasetsOf(await rows.readDatasets(), user)) {
        await rows.saveDataset(withOwnerSignedIn(dataset, owner))
      }
      if (authentication.deviceKey) await rows.writeDeviceKey(user.email, authentication.deviceKey)
    },

    /** Signs the last user out, even if their rows cannot be read. */
    async signOut() {
      const signIn = await lastSignIn().catch(() => null)
      const dataset = signIn && (await rows.readDataset(signIn.dataId))
      if (dataset) await rows.saveDataset(withOwnerChanged(dataset, signIn.user, { isSignedOut: true }))
      await rows.removeSignIn()
    },

    /** Erases the data that only this user owns. Data that another account shares or has taken over stays. */
    async erase({ user, hasPassword }) {
      if (hasPassword) await rows.removeDeviceKey(user.email)
      const owned = (await rows.readDatasets()).filter(dataset => isOwnedBy(dataset, user))
      for (const dataset of owned) await rows.saveDataset(withoutOwner(dataset, user))
      if ((await rows.readSignIn())?.user.id === user.id) await rows.removeSignIn()
    },

    describeHiddenData,

    /** Gives the user the hidden data that has this password proof, to be merged. Resolves to whether any had it. */
    async takeOverHiddenData(signIn, proof) {
      const owner = findOwner(await rows.readDataset(signIn.dataId), signIn.user)
      const hidden = await readHiddenData(signIn)
      const matching = hidden.filter(({ formerOwner }) => formerOwner.password.proof === proof)
      for (const { dataset, formerOwner } of matching) {
        await rows.saveDataset(withOwnerReplaced(dataset, formerOwner, { ...owner, isMerging: true }))
      }
      return matching.length > 0
    },

    async eraseHiddenData(signIn) {
      for (const { dataset, formerOwner } of await readHiddenData(signIn)) {
        await rows.saveDataset(withoutOwner(dataset, formerOwner))
      }
    },

    /** The data ids of the user's datasets other than the open one. */
    dataIdsToMerge: async ({ user, dataId }) =>
      datasetsOf(await rows.readDatasets(), user)
        .map(dataset => dataset.dataId)
        .filter(otherId => otherId !== dataId),

    /** Gives up a dataset that has been merged. One that still holds commitments is marked to be merged again. */
    async finishMerge({ user }, dataId, isFinished) {
      const dataset = await rows.readDataset(dataId)
      await rows.saveDataset(
        isFinished ? withoutOwner(dataset, user) : withOwnerChanged(dataset, user, { isMerging: true }),
      )
    },
  })
}
