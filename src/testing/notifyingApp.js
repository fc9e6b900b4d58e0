import { openAccount } from '../account/openAccount'
import { toIso } from '../domain/time'
import { capture, changeCommitment } from '../redux/commitmentThunks'
import { chooseSettings } from '../redux/settingsThunks'
import { createNotifier } from '../services/notifier'
import { iso, newId } from './builders'
import { createExpoNotifications } from './fakeExpoNotifications'
import { createKeyValue } from './fakeKeyValue'
import { createClock, createInstall, createSignal } from './standIns'

// Once the app is killed, nothing that it asks for happens or answers.
const untilKilled = (service, process) =>
  new Proxy(service, {
    get: (target, name) =>
      typeof target[name] === 'function'
        ? (...args) => (process.isKilled ? new Promise(() => {}) : target[name](...args))
        : target[name],
  })

/**
 * An account without screens, by default with Pro, on a fake phone that allows notifications.
 * `onState` hears of each state. Needs Jest's fake timers.
 */
export async function launchApp(platform, options = {}) {
  const { permission = 'granted', isPro = true, isExpoGo, onState = () => {}, ...settings } = options
  const expo = createExpoNotifications({ platform, isExpoGo })
  expo.phone.permission = permission
  const lasting = { clock: createClock(), install: createInstall(), keyValue: createKeyValue() }
  const billingFor = () => ({
    checkEntitlement: async () => ({ isPro: app.isPro, expiresAt: app.proExpiresAt }),
  })
  let process

  async function settle(result) {
    await app.account.notifications.settled()
    return result
  }

  const app = {
    ...lasting,
    isPro,
    proExpiresAt: null,
    phone: expo.phone,
    /** What `followResponses` has asked to be shown. */
    shown: [],
    state: () => app.account.store.getState(),
    commitment: id => app.state().commitments.entities[id],
    dispatch: action => settle(app.account.store.dispatch(action)),
    choose: chosen => app.dispatch(chooseSettings(chosen)),
    change: (id, action) => app.dispatch(changeCommitment(id, action)),
    foreground: () => process.appState.emit(true).then(settle),

    async add(rawText, dueAt, leadMin = 0, dueDay = null, repeat = null) {
      await app.dispatch(capture({ rawText, dueAt: iso(dueAt), dueDay, leadMin, repeat, source: 'manual' }))
      return app.state().commitments.ids.at(-1)
    },

    /** Lets time pass with the app in front. */
    wait: ms => jest.advanceTimersByTimeAsync(ms).then(settle),

    async open(userId = 'user-1') {
      process = { appState: createSignal() }
      app.account = await openAccount(
        { user: { id: userId }, keyPrefix: `${userId}:` },
        {
          ...lasting,
          appState: process.appState,
          billingFor,
          keyValue: untilKilled(lasting.keyValue, process),
          network: createSignal(),
          newId,
          notifier: createNotifier(untilKilled(expo, process), platform),
        },
      )
      onState(app.state())
      app.account.store.subscribe(() => onState(app.state()))
      process.stopFollowing = app.account.notifications.followResponses(shown => app.shown.push(shown))
      await settle()
    },

    close() {
      process.stopFollowing()
      return app.account.close()
    },

    /** Ends the app wherever it is, with nothing more saved or scheduled. */
    kill() {
      process.stopFollowing()
      process.isKilled = true
      const now = Date.now()
      jest.clearAllTimers()
      jest.setSystemTime(now)
    },

    /** Closes the app and moves the phone on to an ISO time. */
    async closeUntil(time) {
      await app.close()
      jest.setSystemTime(new Date(time))
    },

    pendingTimes: () => app.phone.pending().map(one => toIso(one.fireAt)),
    trayBodies: () => app.phone.tray().map(one => one.body),
    checkins: id => app.commitment(id).events.filter(event => event.kind === 'checkin_sent'),
  }

  await app.open()
  await app.choose(settings)
  return app
}
