import { MINUTE, toMs } from '../domain/time'
import { claimInstall } from '../notifications/claimInstall'
import { createNotificationSync } from '../notifications/notificationSync'
import { followResponses } from '../notifications/responses'
import { checkEntitlement } from '../redux/EntitlementSlice'
import { connectionChanged } from '../redux/NetworkSlice'
import { signedInWithoutData } from '../redux/StorageSlice'
import { createStore, rootReducer } from '../redux/store'
import { shareExport } from '../storage/export/exportFile'
import { chooseExport } from '../storage/export/importFile'
import { createPersistence } from '../storage/persistence'
import { keepTime } from '../redux/keepTime'

// The server does not say whether a platform's sign-in made the account.
const isNewAccount = (user, how, now) =>
  how === 'signup' || (how === 'platform' && now - toMs(user.createdAt) < 5 * MINUTE)

/**
 * Loads one account's data into a store of its own and keeps watch over it until `close`.
 * Rejects, having written nothing, if the data cannot be read.
 * `isSignIn` tells a sign-in from a launch, and `wasCleared` that the phone's notifications were removed meanwhile.
 * `how` is the way of a sign-in: 'signup', 'login' or 'platform'.
 */
export async function openAccount({ user, keyPrefix, isSignIn, wasCleared, how }, services) {
  const { appState, clock, keyValue, network, newId, notifier } = services
  const billing = services.billingFor(keyPrefix)
  const persistence = createPersistence({ keyValue, keyPrefix, userId: user.id })
  const store = createStore(persistence.wrap(rootReducer), { billing, clock, newId, userId: user.id })
  const { isEmpty } = await persistence.load(store)
  if (isEmpty && how && !isNewAccount(user, how, clock.now())) store.dispatch(signedInWithoutData())

  const { flush } = persistence
  const notifying = { store, notifier, clock, owner: keyPrefix }
  const sync = createNotificationSync(notifying)
  await sync.readPermission()
  await claimInstall(store, services, { isSignIn, wasCleared })
  await sync.start()
  store.dispatch(checkEntitlement())

  const stops = [
    keepTime(store, clock, sync.tick),
    network.subscribe(isOnline => store.dispatch(connectionChanged(isOnline))),
    appState.subscribe(isInFront => {
      // Timers stop in the background, so the records of a notification run under way are saved too.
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
      chooseExport: () => chooseExport(services.files),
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
