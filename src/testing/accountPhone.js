import { createSession } from '../account/session'
import { capture } from '../redux/commitmentThunks'
import { iso } from './builders'
import { createDevice } from './createDevice'

export const ADA = { email: 'ada@example.com', password: 'a long password' }
export const GOOGLE = { provider: 'google', identityToken: 'ada', nonce: 'n' }

/** The real session and storage without screens, launched on a fake phone. Needs Jest's fake timers. */
export async function launchPhone(prepare) {
  const device = createDevice()
  prepare?.(device)
  let session

  const phone = Object.assign(device, {
    state: () => session.getState(),
    account: () => session.getState().account,
    titles: () =>
      Object.values(phone.account().store.getState().commitments.entities)
        .map(one => one.title)
        .sort(),
    stores: text => [...device.keyValue.rows].join().includes(text),

    signUp: (credentials = ADA) => session.signIn('signup', credentials),
    logIn: (credentials = ADA) => session.signIn('login', credentials),
    useGoogle: (identity = GOOGLE) => session.signIn('platform', identity),
    signOut: () => session.signOut(),
    get401: () => phone.account().membership.expire(),
    deleteAccount: () => phone.account().membership.deleteAccount(),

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
