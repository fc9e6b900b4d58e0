import { needsYou } from '../domain/commitment/state'
import { MINUTE, toIso, toMs, wholeMinute } from '../domain/time'
import { selectNow } from './ClockSlice'
import { selectOpenCommitments } from './CommitmentsSlice'
import { onChange } from './listeners'
import { selectScheduled } from './NotificationsSlice'
import { selectSnackbar, snackbarExpired, timeLeftOf } from './SnackbarSlice'

// The phone needs a moment to show a notification before it can report that it did.
const TIME_TO_SHOW = 1000

function nextTickTime(state, now) {
  const nextMinute = wholeMinute(now) + MINUTE
  const nextMinuteIso = toIso(nextMinute)
  const checkins = selectOpenCommitments(state)
    .filter(commitment => commitment.nextCheckinAt < nextMinuteIso && !needsYou(commitment))
    .map(({ nextCheckinAt }) => toMs(nextCheckinAt))
  const notifications = selectScheduled(state)
    .filter(({ fireAt }) => fireAt < nextMinuteIso)
    .map(({ fireAt }) => toMs(fireAt) + TIME_TO_SHOW)
  return Math.min(nextMinute, ...[...checkins, ...notifications].filter(at => at > selectNow(state)))
}

/** Calls `tick` each minute, when a check-in comes due, and just after a notification. Returns how to stop. */
export function startTicking(store, clock, tick) {
  let timer
  function setTimer() {
    const now = clock.now()
    clearTimeout(timer)
    timer = setTimeout(tick, nextTickTime(store.getState(), now) - now)
  }

  setTimer()
  const stopListening = onChange(
    store,
    [state => state.clock, selectOpenCommitments, selectScheduled],
    setTimer,
  )
  return () => {
    stopListening()
    clearTimeout(timer)
  }
}

/** Takes each snackbar away when its time is up. Returns how to stop. */
export function startExpiringSnackbars(store, clock) {
  let timer
  const stopListening = onChange(store, [selectSnackbar], () => {
    const snackbar = selectSnackbar(store.getState())
    clearTimeout(timer)
    if (snackbar)
      timer = setTimeout(() => store.dispatch(snackbarExpired()), timeLeftOf(snackbar, clock.now()))
  })
  return () => {
    stopListening()
    clearTimeout(timer)
  }
}
