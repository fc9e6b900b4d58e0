import { toIso } from '../domain/time'
import { changeCommitment, capture } from '../redux/commitmentThunks'
import { openAccount } from '../account/openAccount'
import { chooseSettings } from '../redux/settingsThunks'
import { createNotifier } from '../services/notifier'
import { iso, newId } from './builders'
import { createExpoNotifications } from './fakeExpoNotifications'
import { createKeyValue } from './fakeKeyValue'
import { createClock, createInstall, createSignal } from './standIns'

const PRO = { checkEntitlement: async () => ({ isPro: true, expiresAt: null }) }

/** A Pro account without screens, on a fake phone that allows notifications. Needs Jest's fake timers. */
export async function launchApp(platform, { permission = 'granted', ...settings } = {}) {
  const expo = createExpoNotifications({ platform })
  expo.phone.permission = permission
  const services = {
    appState: createSignal(),
    network: createSignal(),
    clock: createClock(),
    install: createInstall(),
    keyValue: createKeyValue(),
    billingFor: () => PRO,
    newId,
  }

  async function settle(result) {
    await app.account.sync.settled()
    return result
  }

  const app = {
    phone: expo.phone,
    clock: services.clock,
    state: () => app.account.store.getState(),
    commitment: id => app.state().commitments.entities[id],
    dispatch: action => settle(app.account.store.dispatch(action)),
    choose: chosen => app.dispatch(chooseSettings(chosen)),
    change: (id, action) => app.dispatch(changeCommitment(id, action)),
    foreground: () => services.appState.emit(true).then(settle),

    async add(rawText, dueAt, leadMin = 0) {
      await app.dispatch(capture({ rawText, dueAt: iso(dueAt), leadMin, source: 'manual' }))
      return app.state().commitments.ids.at(-1)
    },

    /** Lets time pass with the app in front. */
    wait: ms => jest.advanceTimersByTimeAsync(ms).then(settle),

    async open(userId = 'user-1') {
      const session = { user: { id: userId }, keyPrefix: `${userId}:` }
      app.account = await openAccount(session, { ...services, notifier: createNotifier(expo, platform) })
      await settle()
    },
    close: () => app.account.close(),

    /** Closes the app and moves the phone on to an ISO time. */
    async closeUntil(time) {
      await app.close()
      jest.setSystemTime(new Date(time))
    },

    pendingTimes: () => app.phone.pending().map(one => toIso(one.fireAt)),
    trayBodies: () => app.phone.tray().map(one => one.body),
  }

  await app.open()
  await app.choose(settings)
  return app
}
