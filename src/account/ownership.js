/*
Whose data is whose, as pure functions. docs/accounts.md gives the rules in words.

A dataset is { dataId, owners }. It has one owner, unless release 1.0.0 left it shared.
An owner is { id, email, hasPassword, password: { salt, proof }, identityProof, isSignedOut, isMerging }.
Of an owner from 1.0.0 only `id` may be known, or only `email`.
*/

const ownerIn = (dataset, { id }) => dataset.owners.find(owner => owner.id === id)
export const owns = (dataset, user) => Boolean(ownerIn(dataset, user))
export const isShared = ({ owners }) => owners.filter(owner => owner.id).length > 1

/** The user's datasets, best first. Others are merged into the first. */
export function datasetsOf(datasets, user) {
  const rank = dataset => (ownerIn(dataset, user).isMerging ? 2 : Number(isShared(dataset)))
  return datasets.filter(dataset => owns(dataset, user)).sort((a, b) => rank(a) - rank(b))
}

export const withOwnerChanged = (dataset, { id }, changes) => ({
  ...dataset,
  owners: dataset.owners.map(owner => (owner.id === id ? { ...owner, ...changes } : owner)),
})

/** With no owners left, the dataset is to be erased. */
export function withoutOwner(dataset, { id }) {
  const owners = dataset.owners.filter(owner => owner.id !== id)
  return { ...dataset, owners: owners.some(owner => owner.id) ? owners : [] }
}

// An owner from release 1.0.0 may have left no proof.
function isSamePerson(arrival, owner) {
  if (owner.hasPassword) return !owner.password || owner.password.proof === arrival.password?.proof
  return !owner.identityProof && !owner.isSignedOut
}

/** Whether `arrival` takes this owner's place: 'yes', 'no' or 'ask'. */
function succeeds(arrival, owner, { isNew, lastUser }) {
  if (owner.identityProof && owner.identityProof === arrival.identityProof) return 'yes'
  if (!owner.email || owner.email !== arrival.email) return 'no'
  const isLastUser = Boolean(lastUser) && owner.id === lastUser.id
  // An e-mail has one account of each kind, so a second id of the same kind means that the first is gone.
  if (owner.hasPassword === arrival.hasPassword)
    return isLastUser || isSamePerson(arrival, owner) ? 'yes' : 'no'
  const wasLockedOutInRelease1 = owner.hasPassword === undefined
  if (!isNew || !(isLastUser || wasLockedOutInRelease1)) return 'no'
  return arrival.hasPassword ? 'ask' : 'yes'
}

function signedInAgain(dataset, arrival) {
  const isSuperseded = ({ id, email, hasPassword }) =>
    !id && email === arrival.email && (arrival.hasPassword || !hasPassword)
  const owners = dataset.owners.filter(owner => !isSuperseded(owner))
  return withOwnerChanged({ ...dataset, owners }, arrival, arrival)
}

/**
 * What a sign-in changes: `{ changed, mustAsk }`, with the datasets that are now the arrival's.
 * `mustAsk` tells that one more would be, if the user agreed to move it (`mayMove`).
 */
export function planSignIn(datasets, arrival, { lastUser, mayMove }) {
  const context = { isNew: !datasets.some(dataset => owns(dataset, arrival)), lastUser }
  const isLastUsed = dataset => Boolean(lastUser) && owns(dataset, lastUser)
  const changed = []
  let mustAsk = false

  // The last user's goes first: once the arrival owns another it is not new, and a kill would end its claim.
  for (const dataset of [...datasets].sort((a, b) => isLastUsed(b) - isLastUsed(a))) {
    if (owns(dataset, arrival)) {
      changed.push(signedInAgain(dataset, arrival))
      continue
    }
    const ownerWith = verdict => dataset.owners.find(owner => succeeds(arrival, owner, context) === verdict)
    const former = ownerWith('yes') ?? (mayMove && ownerWith('ask'))
    if (former) {
      const heir = former.isMerging ? { ...arrival, isMerging: true } : arrival
      changed.push({ ...dataset, owners: dataset.owners.map(owner => (owner === former ? heir : owner)) })
    } else if (ownerWith('ask')) mustAsk = true
  }
  return { changed, mustAsk }
}
