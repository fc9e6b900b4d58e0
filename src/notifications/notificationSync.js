import { toMs } from '../domain/time'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { selectEntitlement } from '../redux/EntitlementSlice'
import { onChange } from '../redux/listeners'
import {
  permissionRead,
  selectPermission,
  selectScheduled,
  selectTimeOverrides,
} from '../redux/NotificationsSlice'
import { selectSettings } from '../redux/SettingsSlice'
import { matchNotifications } from './matchNotifications'

// What the notifications depend on. Pro decides whether one has a Not yet button.
const INPUTS = [
  state => state.commitments,
  selectSettings,
  selectTimeOverrides,
  selectPermission,
  selectEntitlement,
]

/**
 * Decides when the phone's notifications are matched to the store. One "run" asks the phone what it has, catches up
 * with the clock, and calls `matchNotifications`. Runs never overlap. `account` is `{ store, notifier, clock, owner }`.
 */
export function createNotificationSync(account) {
  const { store, notifier, clock } = account
  const needs = { run: false, resendAll: false, permission: false }
  const waitingForCatchUp = []
  let knowsPermission = false
  let isLaunch = true
  let running = null
  let validUntil = null
  let listeners = null
  let lastRunAt

  async function learnPermission(getPermission) {
    needs.permission = false
    try {
      const permission = await getPermission()
      knowsPermission = true
      store.dispatch(permissionRead(permission))
    } catch {
      needs.permission = true
    }
  }
  const readPermission = () => learnPermission(notifier.permission)

  const isAnyNotificationDue = () =>
    selectScheduled(store.getState()).some(({ fireAt }) => toMs(fireAt) <= clock.now())

  async function readPhone() {
    if (needs.permission) await readPermission()
    const pending = await notifier.pending().catch(() => null)
    const shown = await notifier.shown().catch(() => null)
    // A permission that could not be read is no reason to cancel anything.
    return { pending, shown, isAllowed: !knowsPermission || selectPermission(store.getState()) === 'granted' }
  }

  async function run() {
    // When the clock goes back, alarms that the phone may have dropped lie ahead again.
    const resendsAll = needs.resendAll || clock.now() < lastRunAt
    const waiting = waitingForCatchUp.splice(0)
    lastRunAt = clock.now()
    Object.assign(needs, { run: false, resendAll: false })
    validUntil = null

    const report = await readPhone()
    if (waiting.length > 0 || isAnyNotificationDue()) {
      const pendingIds = report.pending?.map(one => one.localId)
      store.dispatch(catchUpWithClock({ isAllowed: report.isAllowed, pendingIds }))
    }
    waiting.forEach(resolve => resolve())
    // This run covers every change so far, so another is needed only for a caller that began to wait meanwhile.
    needs.run = waitingForCatchUp.length > 0
    validUntil = await matchNotifications(account, report, { resendsAll, isLaunch })
    if (validUntil) isLaunch = false
    else needs.resendAll ||= resendsAll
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

  /** Resolves once the state has caught up with the clock and with what the phone showed. The run goes on. */
  async function catchUpWithPhone(extraNeeds) {
    if (!listeners) return
    requestRun(extraNeeds)
    await new Promise(resolve => waitingForCatchUp.push(resolve))
  }

  function runIfOutdated() {
    const now = clock.now()
    if (needs.permission || !validUntil || now >= validUntil || now < lastRunAt) requestRun()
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
      listeners = [
        onChange(store, INPUTS, () => requestRun()),
        onChange(store, [state => state.clock], runIfOutdated),
      ]
      return catchUpWithPhone({ resendAll: true })
    },
    refresh: () => catchUpWithPhone({ resendAll: true, permission: true }),
    /** Time has passed. The phone is asked only if a notification should have shown meanwhile. */
    tick: () =>
      isAnyNotificationDue() ? catchUpWithPhone({ permission: true }) : store.dispatch(catchUpWithClock()),
    stop() {
      listeners?.forEach(stopListening => stopListening())
      listeners = null
      return settled()
    },
  }
}
