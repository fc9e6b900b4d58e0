import { agendaOf } from '../domain/schedule/agenda'
import { MINUTE, wholeMinute } from '../domain/time'
import { selectOpenCommitments } from './CommitmentsSlice'
import { selectSnackbar, snackbarExpired, timeLeftOf } from './SnackbarSlice'

const nextMoment = (state, now) =>
  Math.min(wholeMinute(now) + MINUTE, agendaOf(selectOpenCommitments(state)).nextCheckinTime)

/** Calls `tick` each minute and when a check-in comes due, and ends the snackbar. Returns how to stop. */
export function keepTime(store, clock, tick) {
  let clockTimer, snackbarTimer
  let seen = {}

  function setTimers() {
    const state = store.getState()
    if (state.clock !== seen.clock || state.commitments !== seen.commitments) {
      const now = clock.now()
      clearTimeout(clockTimer)
      clockTimer = setTimeout(tick, nextMoment(state, now) - now)
    }
    if (selectSnackbar(state) !== selectSnackbar(seen)) {
      clearTimeout(snackbarTimer)
      if (selectSnackbar(state))
        snackbarTimer = setTimeout(
          () => store.dispatch(snackbarExpired()),
          timeLeftOf(selectSnackbar(state), clock.now()),
        )
    }
    seen = state
  }

  setTimers()
  const unsubscribe = store.subscribe(setTimers)
  return () => {
    unsubscribe()
    clearTimeout(clockTimer)
    clearTimeout(snackbarTimer)
  }
}
