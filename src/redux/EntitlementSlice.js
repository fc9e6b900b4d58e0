import { createSlice } from '@reduxjs/toolkit'
import { hasPro } from '../domain/commitment/limits'
import { toIso } from '../domain/time'
import { selectNow } from './ClockSlice'

/*
{ isPro, expiresAt, lastCheckedAt: time of the last successful check, checkFailed: whether the latest failed }
*/

const slice = createSlice({
  name: 'entitlement',
  initialState: { isPro: false, expiresAt: null, lastCheckedAt: null, checkFailed: false },
  reducers: {
    entitlementChecked: (state, { payload }) => ({ ...payload, checkFailed: false }),
    entitlementCheckFailed: state => {
      state.checkFailed = true
    },
  },
})

const { entitlementChecked, entitlementCheckFailed } = slice.actions
export default slice.reducer

export const selectEntitlement = state => state.entitlement
export const selectHasPro = state => hasPro(state.entitlement, selectNow(state))

const learn =
  ({ isPro, expiresAt }) =>
  (dispatch, getState, { clock }) =>
    dispatch(entitlementChecked({ isPro, expiresAt, lastCheckedAt: toIso(clock.now()) }))

export const checkEntitlement =
  () =>
  (dispatch, getState, { billing }) =>
    billing.checkEntitlement().then(
      entitlement => dispatch(learn(entitlement)),
      () => dispatch(entitlementCheckFailed()),
    )

/** `how` is 'buy' or 'restore'. Resolves to whether Pro is unlocked, and rejects if the store failed. */
export const unlockPro =
  how =>
  async (dispatch, getState, { billing }) => {
    const grant = await billing[how]()
    if (!grant.isPro) return false
    // The grant counts as a check, so a purchase holds even if the check after it fails.
    dispatch(learn(grant))
    await dispatch(checkEntitlement())
    return selectHasPro(getState())
  }
