import { matchNotifications } from './matchNotifications'
import { permissionRead, selectPermission } from '../redux/NotificationsSlice'
import { selectSettings } from '../redux/SettingsSlice'

const INPUTS = [state => state.commitments, selectSettings, selectPermission]

/** Decides when the phone's notifications are matched to the store. Runs never overlap. */
export function createNotificationSync(services) {
  const { store, notifier, clock } = services
  const owed = { run: false, rearm: false, permission: false }
  let knowsPermission = false
  let running = null
  let validUntil = null
  let lastRunAt, seen, unsubscribe

  async function learnPermission(ask) {
    owed.permission = false
    try {
      const permission = await ask()
      knowsPermission = true
      store.dispatch(permissionRead(permission))
    } catch {
      owed.permission = true
    }
  }
  const readPermission = () => learnPermission(notifier.permission)

  async function run() {
    // A clock that went back puts alarms ahead again that may have been lost.
    const rearm = owed.rearm || clock.now() < lastRunAt
    lastRunAt = clock.now()
    Object.assign(owed, { run: false, rearm: false })
    validUntil = null
    if (owed.permission) await readPermission()
    // A permission that could not be read is no reason to cancel anything.
    const isAllowed = !knowsPermission || selectPermission(store.getState()) === 'granted'
    validUntil = await matchNotifications(services, { isAllowed, rearm })
    if (!validUntil) owed.rearm ||= rearm
  }

  async function runWhileOwed() {
    try {
      while (owed.run) await run()
    } finally {
      running = null
    }
  }

  function request(work) {
    if (!unsubscribe) return
    Object.assign(owed, work, { run: true })
    // Starting a moment later lets all the actions of one tap share a run.
    running ??= Promise.resolve().then(runWhileOwed)
  }

  function isOutdated() {
    const now = clock.now()
    return owed.permission || !validUntil || now >= validUntil || now < lastRunAt
  }

  function follow() {
    const before = seen
    seen = store.getState()
    const hasChanged = INPUTS.some(select => select(seen) !== select(before))
    if (hasChanged || (seen.clock !== before.clock && isOutdated())) request()
  }

  async function settled() {
    while (running) await running
  }

  return {
    readPermission,
    askPermission: () => learnPermission(notifier.askPermission),
    settled,
    start() {
      seen = store.getState()
      unsubscribe = store.subscribe(follow)
      // Android still lists the alarms that it lost to a force-stop.
      request({ rearm: true })
    },
    refresh() {
      request({ rearm: true, permission: true })
      return settled()
    },
    stop() {
      unsubscribe?.()
      unsubscribe = null
      return settled()
    },
  }
}
