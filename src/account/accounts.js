import { openAccountRows } from './accountRows'
import { oneAtATime } from './oneAtATime'
import { datasetsOf, isShared, owns, planSignIn, withoutOwner, withOwnerChanged } from './ownership'

/**
 * The accounts that this phone knows. A `signIn` is the stored session, and a `grant` is what the server
 * answered: `{ user, hasPassword, password, identityProof, deviceKey }`. The order of writes makes a kill harmless.
 */
export function createAccounts({ keyValue, newId }) {
  const rows = openAccountRows(keyValue)

  async function last() {
    const signIn = await rows.readSession()
    return signIn && owns(await rows.readDataset(signIn.dataId), signIn.user) ? signIn : null
  }

  async function plan({ user, hasPassword, password, identityProof }, mayMove) {
    const proofs = { ...(password && { password }), ...(identityProof && { identityProof }) }
    const arrival = { id: user.id, email: user.email, hasPassword, isSignedOut: false, ...proofs }
    const previous = await last()
    const datasets = await rows.readDatasets()
    const { changed, mustAsk } = planSignIn(datasets, arrival, { lastUser: previous?.user, mayMove })
    if (datasetsOf(changed, user).length === 0) {
      const isIdTaken = datasets.some(({ dataId }) => dataId === user.id)
      changed.push({ dataId: isIdTaken ? newId() : user.id, owners: [arrival] })
    }
    // Data that the user has been working in keeps its settings, and takes in what comes back.
    const [own] = datasetsOf(datasets, user)
    const { dataId } = own && !isShared(own) ? own : datasetsOf(changed, user)[0]
    return { previous, changed, dataId, mustAsk }
  }

  return oneAtATime({
    last,
    isShared: async ({ dataId }) => isShared(await rows.readDataset(dataId)),
    mustAsk: async grant => (await plan(grant, false)).mustAsk,

    /** What a sign-in sends beside the password. One salt serves an e-mail, so that its proofs compare. */
    async extrasFor(email) {
      const owners = (await rows.readDatasets()).flatMap(dataset => dataset.owners)
      const salt = owners.find(owner => owner.email === email && owner.password)?.password.salt ?? newId()
      return { salt, deviceKey: (await rows.readDeviceKey(email).catch(() => null)) ?? undefined }
    },

    /** Resolves to the new `signIn`, and to whether the `previous` one had the same data. */
    async enter(grant, mayMove) {
      const { user, hasPassword, deviceKey } = grant
      const { previous, changed, dataId } = await plan(grant, mayMove)
      // Of an owner from 1.0.0, the session that is about to be replaced may be the only record.
      if (previous) await rows.saveDataset(await rows.readDataset(previous.dataId))
      for (const dataset of changed) await rows.saveDataset(dataset)
      if (deviceKey) await rows.writeDeviceKey(user.email, deviceKey)
      const signIn = { user, dataId, hasPassword, isExpired: false }
      await rows.writeSession(signIn)
      return { signIn, isSameData: previous?.dataId === dataId }
    },

    /** Adds `marks` to the stored session, if that is still this user's. */
    async mark({ user }, marks) {
      const signIn = await rows.readSession()
      if (signIn?.user.id === user.id) await rows.writeSession({ ...signIn, ...marks })
    },

    /** Signs the last user out, also while the rows cannot be read. */
    async leave() {
      const signIn = await last().catch(() => null)
      const dataset = signIn && (await rows.readDataset(signIn.dataId))
      if (dataset) await rows.saveDataset(withOwnerChanged(dataset, signIn.user, { isSignedOut: true }))
      await rows.removeSession()
    },

    /** Erases all that is this user's alone. What they owned before it moved to another account stays. */
    async erase({ user, hasPassword }) {
      if (hasPassword) await rows.removeDeviceKey(user.email)
      const owned = (await rows.readDatasets()).filter(dataset => owns(dataset, user))
      for (const dataset of owned) await rows.saveDataset(withoutOwner(dataset, user))
      if ((await rows.readSession())?.user.id === user.id) await rows.removeSession()
    },

    /** Completes an erasure that a kill cut off. */
    async finishErasing() {
      const unowned = (await rows.readDatasets()).filter(({ owners }) => owners.length === 0)
      for (const dataset of unowned) await rows.saveDataset(dataset)
      if (!(await last()) && (await rows.readSession())) await rows.removeSession()
    },

    /** The ids of the data that this user owns beside that of their sign-in. */
    toMerge: async ({ user, dataId }) =>
      datasetsOf(await rows.readDatasets(), user)
        .map(dataset => dataset.dataId)
        .filter(other => other !== dataId),

    /** Lets go of merged data, unless part of it has yet to be carried over. */
    async merged({ user }, dataId, isWhole) {
      const dataset = await rows.readDataset(dataId)
      await rows.saveDataset(
        isWhole ? withoutOwner(dataset, user) : withOwnerChanged(dataset, user, { isMerging: true }),
      )
    },
  })
}
