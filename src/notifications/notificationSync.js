import { toMs } from '../domain/time'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { selectNow } from '../redux/ClockSlice'
import { selectEntitlement } from '../redux/EntitlementSlice'
import { onChange } from '../redux/listeners'
import {
  permissionRead,
  selectPermission,
  selectScheduled,
  selectTimeOverrides,
} from '../redux/NotificationsSlice'
import { selectSettings } from '../redux/SettingsSlice'
import { updateNotifications } from './updateNotifications'

// What the notifications depend on. Time overrides keep a change of zone or quiet hours from doubling or dropping
// one, and Pro decides whether one has a Not yet button.
const INPUTS = [
  state => state.commitments,
  selectSettings,
  selectTimeOverrides,
  selectPermission,
  selectEntitlement,
]

/**
 * Decides when the phone's notifications are brought in line with the store. One "run" asks the phone what it has, catches up
 * with the clock, and calls `updateNotifications`. Runs never overlap. `account` is `{ store, notifier, clock, owner }`.
 */
export function createNotificationSync(account) {
  const { store, notifier, clock } = account
  const needs = { run: false, rescheduleAll: false, permissionCheck: false }
  const waitingForCatchUp = []
  let knowsPermission = false
  let isFirstUpdate = true
  let running = null
  // When (ms) time alone calls for another run. It is null during a run, and after one that failed.
  let validUntil = null
  let listeners = null
  let lastRunAt

  async function learnPermission(getPermission) {
    needs.permissionCheck = false
    try {
      const permission = await getPermission()
      knowsPermission = true
      store.dispatch(permissionRead(permission))
    } catch {
      needs.permissionCheck = true
    }
  }
  const readPermission = () => learnPermission(notifier.permission)

  const isAnyNotificationDue = () =>
    selectScheduled(store.getState()).some(({ fireAt }) => toMs(fireAt) <= clock.now())

  async function readPhone() {
    if (needs.permissionCheck) await readPermission()
    const pending = await notifier.pending().catch(() => null)
    const inTray = await notifier.shown().catch(() => null)
    // A permission that could not be read is no reason to cancel anything.
    return {
      pending,
      inTray,
      isAllowed: !knowsPermission || selectPermission(store.getState()) === 'granted',
    }
  }

  async function run() {
    // When the clock goes back, alarms that the phone may have dropped lie ahead again.
    const reschedulesAll = needs.rescheduleAll || clock.now() < lastRunAt
    const waiting = waitingForCatchUp.splice(0)
    lastRunAt = clock.now()
    Object.assign(needs, { run: false, rescheduleAll: false })
    validUntil = null

    const report = await readPhone()
    if (waiting.length > 0 || isAnyNotificationDue()) {
      const pendingIds = report.pending?.map(one => one.localId)
      store.dispatch(catchUpWithClock({ isAllowed: report.isAllowed, pendingIds }))
    }
    waiting.forEach(resolve => resolve())
    // This run covers every change so far, so another is needed only for a caller that began to wait meanwhile.
    needs.run = waitingForCatchUp.length > 0
    validUntil = await updateNotifications(account, report, { reschedulesAll, isFirstUpdate })
    if (validUntil) isFirstUpdate = false
    else needs.rescheduleAll ||= reschedulesAll
  }

  async function runWhileNeeded() {
    try {
      while (needs.run) await run()
    } finally {
      running = null
    }
  }

  function requestRun(extraNeeds) {
    Object.assign(needs, extraNeeds, { run: true })
    // Starting a moment later lets all the actions of one tap share a run.
    running ??= Promise.resolve().then(runWhileNeeded)
  }

  /** Resolves once the store knows the time and what the phone showed, without waiting for the scheduling after that. */
  async function catchUpWithPhone(extraNeeds) {
    if (!listeners) return
    requestRun(extraNeeds)
    await new Promise(resolve => waitingForCatchUp.push(resolve))
  }

  function runIfOutdated() {
    const now = clock.now()
    if (needs.permissionCheck || !validUntil || now >= validUntil || now < lastRunAt) requestRun()
  }

  /** Resolves when no run is under way. */
  async function settled() {
    while (running) await running
  }

  return {
    readPermission,
    askPermission: () => learnPermission(notifier.askPermission),
    settled,
    // Android still lists the alarms that it lost to a force-stop, so `start` and `refresh` schedule everything again.
    start() {
      listeners = [onChange(store, INPUTS, () => requestRun()), onChange(store, [selectNow], runIfOutdated)]
      return catchUpWithPhone({ rescheduleAll: true })
    },
    refresh: () => catchUpWithPhone({ rescheduleAll: true, permissionCheck: true }),
    /** Time has passed. The phone is asked only if a notification should have shown meanwhile. */
    tick: () =>
      isAnyNotificationDue()
        ? catchUpWithPhone({ permissionCheck: true })
        : store.dispatch(catchUpWithClock()),
    stop() {
      listeners?.forEach(stopListening => stopListening())
      listeners = null
      return settled()
    },
  }
}
