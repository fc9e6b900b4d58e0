import { createSession } from '../account/session'
import { capture } from '../redux/commitmentThunks'
import { iso } from './builders'
import { createDevice } from './createDevice'

export const ADA = { email: 'ada@example.com', password: 'a long password' }
export const GOOGLE = { provider: 'google', identityToken: 'ada', nonce: 'n' }

export const OTHER_PASSWORD = { ...ADA, password: 'another password' }
export const DRILL = ['Return the drill']
export const BO = { ...ADA, email: 'bo@example.com' }

/** Puts a phone from fixtures/accountKeys1.json, as release 1.0.0 left it, on a device and its server. */
export const restoreRelease1 =
  ({ rows, token, users }) =>
  device => {
    Object.entries(rows).forEach(([key, text]) => device.keyValue.rows.set(key, text))
    device.savedToken = token
    if (token) device.server.tokens.set(token, ADA.email)
    for (const { how, user } of users) {
      if (how === 'platform') device.server.accounts.set('google:ada', { user })
      else device.server.accounts.set(ADA.email, { password: ADA.password, user })
    }
  }

/** The real session and storage without screens, launched on a fake phone. Needs Jest's fake timers. */
export async function launchPhone(prepare) {
  const device = createDevice()
  prepare?.(device)
  let session

  const phone = Object.assign(device, {
    state: () => session.getState(),
    account: () => session.getState().account,
    details: () => phone.account().details,
    actions: () => phone.account().actions,
    titles: () =>
      Object.values(phone.account().store.getState().commitments.entities)
        .map(one => one.title)
        .sort(),
    keys: () => [...device.keyValue.rows.keys()],
    stores: text => [...device.keyValue.rows].join().includes(text),

    signUp: (credentials = ADA) => session.signIn('signup', credentials),
    logIn: (credentials = ADA) => session.signIn('login', credentials),
    useGoogle: (identity = GOOGLE) => session.signIn('platform', identity),
    signOut: () => session.signOut(),
    get401: () => phone.account().actions.expireSignIn(),
    deleteAccount: () => phone.account().actions.deleteAccount(),

    async add(rawText) {
      phone.account().store.dispatch(capture({ rawText, dueAt: iso('2027-01-08T10:00Z'), source: 'manual' }))
      await phone.account().storage.flush()
    },

    async restart(meanwhile) {
      await session?.getState().account?.close()
      meanwhile?.()
      session = createSession(device.services())
      await session.start()
    },

    restoreBackup: () => phone.restart(() => (device.savedToken = null)),

    /** Runs `step` with the app killed after so many writes, and launches again. Resolves to whether it got through. */
    async killedAfter(writes, step) {
      device.keyValue.writesLeft = writes
      await step().catch(() => {})
      const gotThrough = device.keyValue.writesLeft > 0
      await phone.restart(() => (device.keyValue.writesLeft = Infinity))
      return gotThrough
    },
  })
  await phone.restart()
  return phone
}

/** A phone on which Ada has signed in by the step `signIn`, added one commitment and perhaps left by `leave`. */
export async function withDrill(signIn, leave) {
  const phone = await launchPhone()
  await phone[signIn]()
  await phone.add(DRILL[0])
  if (leave) await phone[leave]()
  return phone
}
