/*
Which account is signed in, and where each keeps its data. An account's "home" is the user id under which
its data was first stored, which differs from its own id only after it took over locked-out data.

  session             { user, home, hasPassword, isExpired }
  home:<user id>      the home of an account that took data over
  lockedOut:<e-mail>  the home of an account whose sign-in the server ended; any sign-in with that e-mail gets it
  signedOut:<e-mail>  the home of a password account that signed out; a password account with that e-mail
                      gets it, since a new id there means that the server has lost the old account
  user:<home>:…       everything else
*/

const SESSION = 'session'
const POINTERS = ['home:', 'lockedOut:', 'signedOut:']

const keyPrefixOf = home => `user:${home}:`
const homeKey = user => `home:${user.id}`
const lockedOutKey = user => `lockedOut:${user.email ?? user.id}`
const signedOutKey = user => `signedOut:${user.email}`

function parseSession(text) {
  try {
    const session = JSON.parse(text)
    return session?.user?.id && session.home ? session : null
  } catch {
    // A damaged record costs a sign-in and no data.
    return null
  }
}

export function createAccounts(keyValue) {
  const last = async () => parseSession(await keyValue.getItem(SESSION))
  const save = session => keyValue.setItem(SESSION, JSON.stringify(session))
  const keysStarting = async (...prefixes) =>
    (await keyValue.getAllKeys()).filter(key => prefixes.some(prefix => key.startsWith(prefix)))
  async function pointersTo(home, keys) {
    const homes = await Promise.all(keys.map(key => keyValue.getItem(key)))
    return keys.filter((key, index) => homes[index] === home)
  }

  async function homeOf(user, how) {
    const known = await keyValue.getItem(homeKey(user))
    if (known) return known
    const left =
      (await keyValue.getItem(lockedOutKey(user))) ??
      (how !== 'platform' && (await keyValue.getItem(signedOutKey(user))))
    if (!left || (await keysStarting(keyPrefixOf(user.id))).length > 0) return user.id
    await keyValue.setItem(homeKey(user), left)
    return left
  }

  return {
    last,
    keyPrefixOf,

    /** `how` is 'signup', 'login' or 'platform'. */
    async enter(user, how) {
      const session = {
        user,
        home: await homeOf(user, how),
        hasPassword: how !== 'platform',
        isExpired: false,
      }
      await save(session)
      for (const key of await pointersTo(session.home, [lockedOutKey(user), signedOutKey(user)])) {
        await keyValue.removeItem(key)
      }
      return session
    },

    async expire(session) {
      await keyValue.setItem(lockedOutKey(session.user), session.home)
      await save({ ...session, isExpired: true })
    },

    async leave({ user, home, hasPassword }) {
      if (hasPassword) await keyValue.setItem(signedOutKey(user), home)
      await keyValue.removeItem(SESSION)
    },

    async erase({ home }) {
      const keys = [
        ...(await keysStarting(keyPrefixOf(home))),
        ...(await pointersTo(home, await keysStarting(...POINTERS))),
        ...((await last())?.home === home ? [SESSION] : []),
      ]
      await keyValue.multiRemove(keys)
    },
  }
}
