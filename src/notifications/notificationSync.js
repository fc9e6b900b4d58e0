import { toMs } from '../domain/time'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { selectEntitlement } from '../redux/EntitlementSlice'
import { permissionRead, selectPermission, selectScheduled } from '../redux/NotificationsSlice'
import { selectSettings } from '../redux/SettingsSlice'
import { matchNotifications } from './matchNotifications'

const INPUTS = [state => state.commitments, selectSettings, selectPermission, selectEntitlement]

/** Decides when the phone's notifications are matched to the store. Runs never overlap. */
export function createNotificationSync(services) {
  const { store, notifier, clock } = services
  const owed = { run: false, rearm: false, permission: false }
  const awaitingCatchUp = []
  let knowsPermission = false
  let isLaunch = true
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

  const hasRecordsToJudge = () =>
    selectScheduled(store.getState()).some(record => toMs(record.fireAt) <= clock.now())

  async function lookAtPhone() {
    if (owed.permission) await readPermission()
    const pending = await notifier.pending().catch(() => null)
    return { pending, shown: await notifier.shown().catch(() => null) }
  }

  async function run() {
    // A clock that went back puts alarms ahead again that may have been lost.
    const rearm = owed.rearm || clock.now() < lastRunAt
    const waiters = awaitingCatchUp.splice(0)
    lastRunAt = clock.now()
    Object.assign(owed, { run: false, rearm: false })
    validUntil = null

    const { pending, shown } = await lookAtPhone()
    // A permission that could not be read is no reason to cancel anything.
    const isAllowed = !knowsPermission || selectPermission(store.getState()) === 'granted'
    if (waiters.length > 0 || hasRecordsToJudge()) {
      store.dispatch(catchUpWithClock({ isAllowed, pendingIds: pending?.map(one => one.localId) }))
    }
    waiters.forEach(resolve => resolve())
    // This run works on the state as it is now, so only a caller that came meanwhile needs another.
    owed.run = awaitingCatchUp.length > 0
    validUntil = await matchNotifications(services, { pending, shown, isAllowed }, { rearm, isLaunch })
    if (validUntil) isLaunch = false
    else owed.rearm ||= rearm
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

  /** Resolves once the state has caught up with the clock and with what the phone showed. The run goes on. */
  async function catchUp(work) {
    if (!unsubscribe) return
    request(work)
    await new Promise(resolve => awaitingCatchUp.push(resolve))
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
    // Android still lists the alarms that it lost to a force-stop, so these two schedule everything again.
    start() {
      seen = store.getState()
      unsubscribe = store.subscribe(follow)
      return catchUp({ rearm: true })
    },
    refresh: () => catchUp({ rearm: true, permission: true }),
    /** Time has passed. The phone is asked only if a notification should have shown meanwhile. */
    tick: () => (hasRecordsToJudge() ? catchUp({ permission: true }) : store.dispatch(catchUpWithClock())),
    stop() {
      unsubscribe?.()
      unsubscribe = null
      return settled()
    },
  }
}
