import { MINUTE, toMs } from '../domain/time'
import { noticeNewInstall } from '../notifications/noticeNewInstall'
import { createNotificationSync } from '../notifications/notificationSync'
import { followResponses } from '../notifications/responses'
import { checkEntitlement, selectHasPro } from '../redux/EntitlementSlice'
import { onChange } from '../redux/listeners'
import { connectionChanged } from '../redux/NetworkSlice'
import { signedInWithoutData } from '../redux/StorageSlice'
import { createStore, rootReducer } from '../redux/store'
import { shareExport } from '../storage/export/exportFile'
import { chooseExport } from '../storage/export/importFile'
import { createPersistence } from '../storage/persistence'
import { startExpiringSnackbars, startTicking } from '../redux/timers'

// The server does not say whether a platform's sign-in made the account.
const isNewAccount = (user, how, now) =>
  how === 'signup' || (how === 'platform' && now - toMs(user.createdAt) < 5 * MINUTE)

/**
 * Loads one account's data into a store of its own and keeps its clock and notifications running until `close`.
 * Rejects, having written nothing, if the data cannot be read.
 * `isSignIn` tells a sign-in from a launch, and `wasCleared` that the phone's notifications were removed meanwhile.
 * `how` is the way of a sign-in: 'signup', 'login' or 'platform'.
 */
export async function openAccount({ user, keyPrefix, isSignIn, wasCleared, how }, services) {
  const { appState, clock, keyValue, network, newId, notifier } = services
  const phoneZone = () => clock.preferences().timezone
  const billing = services.billingFor(keyPrefix)
  const persistence = createPersistence({ keyValue, keyPrefix, userId: user.id, phoneZone: phoneZone() })
  const store = createStore(persistence.wrap(rootReducer), { billing, clock, newId, userId: user.id })
  const { isEmpty } = await persistence.load(store)
  if (isEmpty && how && !isNewAccount(user, how, clock.now())) store.dispatch(signedInWithoutData())

  const { flush } = persistence
  const notifying = { store, notifier, clock, owner: keyPrefix }
  const sync = createNotificationSync(notifying)
  await sync.readPermission()
  await noticeNewInstall(store, services, { isSignIn, wasCleared })
  await sync.start()
  store.dispatch(checkEntitlement())

  const stops = [
    startTicking(store, clock, sync.tick),
    startExpiringSnackbars(store, clock),
    // When Pro runs out with the app in front, the subscription may just have been renewed.
    onChange(
      store,
      [selectHasPro],
      () => selectHasPro(store.getState()) || store.dispatch(checkEntitlement()),
    ),
    network.subscribe(isOnline => store.dispatch(connectionChanged(isOnline))),
    appState.subscribe(isInFront => {
      // Timers stop in the background, so wait for any scheduling that is under way and save its result too.
      if (!isInFront) return flush().then(sync.settled).then(flush)
      store.dispatch(checkEntitlement())
      return sync.refresh()
    }),
  ]

  const readContents = async () => ({
    damaged: await persistence.readDamaged(),
    state: store.getState(),
  })

  let closing
  async function close() {
    stops.forEach(stop => stop())
    await sync.stop()
    await persistence.close()
  }

  return {
    user,
    store,
    storage: {
      /** Saves now, and resolves to whether everything is saved. */
      flush,
      /** Hands the user a file of all commitments, saved or not. Answers as `shareExport` does. */
      exportFile: () => shareExport(readContents, services),
      keepDamaged: persistence.keepDamaged,
      chooseExport: () => chooseExport(services.files, phoneZone()),
    },
    notifications: {
      ...sync,
      followResponses: listener => followResponses({ ...notifying, sync, flush }, listener),
    },
    billing,
    system: services.system,
    close: () => (closing ??= close()),
  }
}
