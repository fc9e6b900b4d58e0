/*
Which account is signed in, and where each keeps its data. An account's "home" is the user id under which
its data was first stored, which differs from its own id only after it took over locked-out data.

  session             { user, home, isExpired }
  home:<user id>      the home of an account that took data over
  lockedOut:<e-mail>  the home of an account that the server stopped recognising
  user:<home>:…       everything else
*/

const keyPrefixOf = home => `user:${home}:`

const SESSION = 'session'
const homeKey = user => `home:${user.id}`
const lockedOutKey = user => `lockedOut:${user.email ?? user.id}`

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
  const save = session => keyValue.setItem(SESSION, JSON.stringify(session))
  const keysStarting = async (...prefixes) =>
    (await keyValue.getAllKeys()).filter(key => prefixes.some(prefix => key.startsWith(prefix)))
  const markLockedOut = ({ user, home }) => keyValue.setItem(lockedOutKey(user), home)

  async function homeOf(user) {
    const known = await keyValue.getItem(homeKey(user))
    if (known) return known
    const lockedOut = await keyValue.getItem(lockedOutKey(user))
    if (!lockedOut || (await keysStarting(keyPrefixOf(user.id))).length > 0) return user.id
    await keyValue.setItem(homeKey(user), lockedOut)
    return lockedOut
  }

  return {
    last: async () => parseSession(await keyValue.getItem(SESSION)),
    keyPrefixOf,
    markLockedOut,

    async enter(user) {
      const session = { user, home: await homeOf(user), isExpired: false }
      await save(session)
      if ((await keyValue.getItem(lockedOutKey(user))) === session.home)
        await keyValue.removeItem(lockedOutKey(user))
      return session
    },

    async expire(session) {
      await markLockedOut(session)
      await save({ ...session, isExpired: true })
    },

    leave: () => keyValue.removeItem(SESSION),

    async erase({ home }) {
      const pointers = await keyValue.multiGet(await keysStarting('home:', 'lockedOut:'))
      const own = pointers.filter(([, value]) => value === home).map(([key]) => key)
      await keyValue.multiRemove([...(await keysStarting(keyPrefixOf(home))), ...own, SESSION])
    },
  }
}
