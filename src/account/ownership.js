/*
The rules for whose data is whose, as pure functions. docs/accounts.md gives them in words.

A dataset is one set of commitments and settings on the phone: { dataId, owners }. It has one owner, unless release
1.0.0 left it shared between accounts. An owner is:

  id, email       the account's; of an owner from release 1.0.0, only one of the two may be known
  hasPassword     false for an Apple or Google account (a "platform account")
  password        { salt, proof }: a slow hash of the password that was last used on this phone
  identityProof   a hash that stays the same for one person at Apple or Google
  isSignedOut     whether the user chose to sign out, which a 401 or a restored backup does not count as
  isMerging       whether the data is waiting to be merged into another dataset of the same owner

A takeover gives a dataset to a new account of the same person, for example after the server lost the old one.
*/

export const findOwner = (dataset, { id }) => dataset.owners.find(owner => owner.id === id)
export const isOwnedBy = (dataset, user) => Boolean(findOwner(dataset, user))
export const isShared = ({ owners }) => owners.filter(owner => owner.id).length > 1

/** The user's datasets, starting with the best one to merge the others into: not waiting to merge, and not shared. */
export function datasetsOf(datasets, user) {
  const rank = dataset => (findOwner(dataset, user).isMerging ? 2 : Number(isShared(dataset)))
  return datasets.filter(dataset => isOwnedBy(dataset, user)).sort((a, b) => rank(a) - rank(b))
}

export const withOwnerChanged = (dataset, { id }, changes) => ({
  ...dataset,
  owners: dataset.owners.map(owner => (owner.id === id ? { ...owner, ...changes } : owner)),
})

export const withOwnerReplaced = (dataset, formerOwner, newOwner) => ({
  ...dataset,
  owners: dataset.owners.map(owner => (owner === formerOwner ? newOwner : owner)),
})

/** If no owner with a user id is left, the list becomes empty, which means that the dataset is to be erased. */
export function withoutOwner(dataset, { id }) {
  const owners = dataset.owners.filter(owner => owner.id !== id)
  return { ...dataset, owners: owners.some(owner => owner.id) ? owners : [] }
}

/** Stores what a sign-in told of an existing owner, and drops any entry that knew that owner by e-mail alone. */
export function withOwnerSignedIn(dataset, signedIn) {
  const isSameByEmail = ({ id, email, hasPassword }) =>
    !id && email === signedIn.email && (signedIn.hasPassword || !hasPassword)
  const owners = dataset.owners.filter(owner => !isSameByEmail(owner))
  return withOwnerChanged({ ...dataset, owners }, signedIn, signedIn)
}

/**
 * The data that an earlier password account with this user's e-mail left behind under another password, as a list of
 * `{ dataset, formerOwner }`. An e-mail has only one password account, so that earlier account no longer exists.
 */
export function findHiddenData(datasets, { user, hasPassword }) {
  if (!hasPassword) return []
  return datasets
    .filter(dataset => !isOwnedBy(dataset, user))
    .flatMap(dataset => {
      const formerOwner = dataset.owners.find(owner => owner.email === user.email && owner.password)
      return formerOwner ? [{ dataset, formerOwner }] : []
    })
}

/** Compares two accounts with one e-mail. Release 1.0.0 stored no proofs, so for its owners the e-mail has to do. */
function isSamePerson(signedIn, owner) {
  if (owner.hasPassword) return !owner.password || owner.password.proof === signedIn.password?.proof
  return !owner.identityProof && !owner.isSignedOut
}

/** Whether the account that is signing in takes this owner's place: 'yes', 'no' or 'ask'. */
function decideTakeover(signedIn, owner, { isNewToPhone, lastUser }) {
  if (owner.identityProof && owner.identityProof === signedIn.identityProof) return 'yes'
  if (!owner.email || owner.email !== signedIn.email) return 'no'

  // The last user did not sign out, so whoever holds the phone has had their data open.
  const isLastUser = Boolean(lastUser) && owner.id === lastUser.id
  // An e-mail has one account of each kind, so a second id of the same kind means that the first account is gone.
  if (owner.hasPassword === signedIn.hasPassword) {
    return isLastUser || isSamePerson(signedIn, owner) ? 'yes' : 'no'
  }

  // Release 1.0.0 did not store the kind of an account that got a 401. Such a user did not sign out either.
  const got401InRelease1 = owner.hasPassword === undefined
  if (!isNewToPhone || !(isLastUser || got401InRelease1)) return 'no'
  return signedIn.hasPassword ? 'ask' : 'yes'
}

/**
 * Decides what a sign-in gets. `signedIn` is the owner to store for that account. In the result, `ownedDatasets` are
 * all that it will own, ready to be saved. `mustAsk` says that it would take over one more if the user agreed,
 * which `agreesToMove` says that they did.
 */
export function planSignIn(datasets, signedIn, { lastUser, agreesToMove }) {
  const situation = { isNewToPhone: !datasets.some(dataset => isOwnedBy(dataset, signedIn)), lastUser }
  const belongsToLastUser = dataset => Boolean(lastUser) && isOwnedBy(dataset, lastUser)
  const ownedDatasets = []
  let mustAsk = false

  // The last user's dataset is saved first. Were the app killed after saving another one, the account would no
  // longer be new to the phone, and its next sign-in could not take this one over.
  for (const dataset of [...datasets].sort((a, b) => belongsToLastUser(b) - belongsToLastUser(a))) {
    if (isOwnedBy(dataset, signedIn)) {
      ownedDatasets.push(withOwnerSignedIn(dataset, signedIn))
      continue
    }
    const ownerWithDecision = decision =>
      dataset.owners.find(owner => decideTakeover(signedIn, owner, situation) === decision)
    const formerOwner = ownerWithDecision('yes') ?? (agreesToMove && ownerWithDecision('ask'))
    if (formerOwner) {
      const newOwner = formerOwner.isMerging ? { ...signedIn, isMerging: true } : signedIn
      ownedDatasets.push(withOwnerReplaced(dataset, formerOwner, newOwner))
    } else if (ownerWithDecision('ask')) mustAsk = true
  }
  return { ownedDatasets, mustAsk }
}
