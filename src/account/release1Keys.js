/*
Release 1.0.0 stored no lists of owners. It stored these pointer keys, each with a data id as its value:

  home:<user id>      The account with this id also uses the data, which it shares with the account that stored it.
  lockedOut:<e-mail>  The server ended the sign-in of an account with this e-mail (or user id, if it had none).
  signedOut:<e-mail>  A password account with this e-mail signed out.

The functions here translate those keys into today's. accountRows.js stores the result at launch.
*/

const POINTER_KEY = /^(home|lockedOut|signedOut):(.*)$/

export const isPointerKey = key => POINTER_KEY.test(key)

/** Release 1.0.0 called the data id of the saved sign-in `home`. */
export const convertSignIn = ({ home, ...signIn }) => ({ dataId: home, ...signIn })

/** Works out who owns some data from the keys that point to it, and from the saved sign-in, which may be null. */
export function inferOwners(dataId, pointerKeys, lastSignIn) {
  const pointers = pointerKeys.map(key => key.match(POINTER_KEY)).map(([, kind, name]) => ({ kind, name }))
  const lastUser = lastSignIn?.dataId === dataId ? lastSignIn.user : null

  // In that release, a data id was always the id of the user who first stored the data.
  const takeoverIds = pointers.filter(({ kind }) => kind === 'home').map(({ name }) => name)
  const userIds = new Set([dataId, ...takeoverIds, ...(lastUser ? [lastUser.id] : [])])
  const ownersById = [...userIds].map(id =>
    id === lastUser?.id ? { id, email: lastUser.email, hasPassword: lastSignIn.hasPassword } : { id },
  )

  const ownersByEmail = pointers
    .filter(({ kind, name }) => kind !== 'home' && name.includes('@'))
    .filter(({ kind, name }) => !(kind === 'lockedOut' && name === lastUser?.email))
    .map(({ kind, name: email }) =>
      kind === 'signedOut' ? { email, hasPassword: true, isSignedOut: true } : { email },
    )

  // With several user ids there is no telling which one an e-mail belongs to, so it becomes an owner of its own.
  if (ownersById.length > 1) return [...ownersById, ...ownersByEmail]
  return [{ ...ownersByEmail[0], ...ownersById[0] }]
}
