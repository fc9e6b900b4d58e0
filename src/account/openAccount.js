import { claimInstall } from '../notifications/claimInstall'
import { createNotificationSync } from '../notifications/notificationSync'
import { followResponses } from '../notifications/responses'
import { checkEntitlement } from '../redux/EntitlementSlice'
import { connectionChanged } from '../redux/NetworkSlice'
import { createStore, rootReducer } from '../redux/store'
import { createPersistence } from '../storage/persistence'
import { keepTime } from './keepTime'

/**
 * Loads one account's data into a store of its own and keeps watch over it until `close`.
 * Rejects, having written nothing, if the data cannot be read.
 * `isSignIn` tells a sign-in from a launch, and `wasCleared` that the phone's notifications were removed meanwhile.
 */
export async function openAccount({ user, keyPrefix, isSignIn, wasCleared }, services) {
  const { appState, clock, keyValue, network, newId, notifier } = services
  const billing = services.billingFor(keyPrefix)
  const persistence = createPersistence({ keyValue, keyPrefix, userId: user.id })
  const store = createStore(persistence.wrap(rootReducer), { billing, clock, newId, userId: user.id })
  await persistence.load(store)

  const { flush } = persistence
  const watch = { store, notifier, clock, owner: keyPrefix }
  const sync = createNotificationSync(watch)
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

  let closing
  async function close() {
    stops.forEach(stop => stop())
    await sync.stop()
    await persistence.close()
  }

  return {
    user,
    store,
    sync,
    /** Saves now, and resolves to whether everything is saved. */
    flush,
    askPermission: sync.askPermission,
    followResponses: listener => followResponses({ ...watch, sync, flush }, listener),
    getPlan: billing.getPlan,
    close: () => (closing ??= close()),
  }
}
