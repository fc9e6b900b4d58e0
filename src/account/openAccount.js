import { checkEntitlement } from '../redux/EntitlementSlice'
import { keepTime } from './keepTime'
import { connectionChanged } from '../redux/NetworkSlice'
import { notificationsCleared } from '../redux/NotificationsSlice'
import { createNotificationSync } from '../notifications/notificationSync'
import { createPersistence } from '../storage/persistence'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { createStore, rootReducer } from '../redux/store'

/**
 * Loads one account's data into a store of its own and keeps watch over it until `close`.
 * No state is shared between accounts. Rejects, having written nothing, if the data cannot be read.
 */
export async function openAccount({ user, keyPrefix, isNewSignIn }, services) {
  const { appState, clock, keyValue, network, notifier } = services
  const persistence = createPersistence({ keyValue, keyPrefix, userId: user.id })
  const extra = { ...services, user, billing: services.billingFor(keyPrefix) }
  const store = createStore(persistence.wrap(rootReducer), extra)
  await persistence.load(store)

  // The phone's notifications were cleared since these records were made, so none of them fired.
  if (isNewSignIn) store.dispatch(notificationsCleared())
  const sync = createNotificationSync({ store, notifier, clock })
  await sync.readPermission()
  store.dispatch(catchUpWithClock())
  sync.start()
  store.dispatch(checkEntitlement())

  const stops = [
    keepTime(store, clock),
    network.subscribe(isOnline => store.dispatch(connectionChanged(isOnline))),
    appState.subscribe(isInFront => {
      // Timers stop in the background, so the records of a notification run under way are saved too.
      if (!isInFront) return persistence.flush().then(sync.settled).then(persistence.flush)
      store.dispatch(catchUpWithClock())
      store.dispatch(checkEntitlement())
      sync.refresh()
    }),
  ]

  let closing
  async function close() {
    stops.forEach(stop => stop())
    await sync.stop()
    await persistence.close()
  }

  const account = { store, sync, flush: persistence.flush, close: () => (closing ??= close()) }
  extra.account = account
  return account
}
