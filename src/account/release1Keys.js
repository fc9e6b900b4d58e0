/*
Release 1.0.0 kept no owners. It had pointers, each holding a data id:

  home:<user id>      this account took the data over, and the first one kept it too
  lockedOut:<e-mail>  the server ended the sign-in of an account with this e-mail (or user id, if it had none)
  signedOut:<e-mail>  a password account with this e-mail signed out
*/

const POINTER = /^(home|lockedOut|signedOut):(.*)$/

export const isPointer = key => POINTER.test(key)

/** The owners of data that has no row of owners, from the keys that point to it and the last sign-in. */
export function impliedOwners(dataId, pointerKeys, last) {
  const pointers = pointerKeys.map(key => key.match(POINTER)).map(([, kind, name]) => ({ kind, name }))
  const user = last?.dataId === dataId ? last.user : null
  const sharers = pointers.filter(({ kind }) => kind === 'home').map(({ name }) => name)
  const ids = new Set([dataId, ...sharers, ...(user ? [user.id] : [])])
  const owners = [...ids].map(id =>
    id === user?.id ? { id, email: user.email, hasPassword: last.hasPassword } : { id },
  )

  const left = pointers
    .filter(({ kind, name }) => kind !== 'home' && name.includes('@'))
    .filter(({ kind, name }) => !(kind === 'lockedOut' && name === user?.email))
    .map(({ kind, name: email }) =>
      kind === 'signedOut' ? { email, hasPassword: true, isSignedOut: true } : { email },
    )
  // A pointer does not say which of several owners it stands for.
  if (owners.length > 1) return [...owners, ...left]
  return [{ ...left[0], ...owners[0] }]
}
