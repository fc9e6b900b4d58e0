import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { commitmentCaptured, commitmentLost, commitmentsImported, importTakenBack } from './CommitmentsSlice'

/*
What the user must be told about the phone's storage.
{
  writeFailed: whether a change is still waiting to be saved (not stored),
  loss: what has gone for good since the user last dismissed the notice {
    count: of commitments,
    isUncounted: whether more may be gone than could be counted,
    reset: what had to start afresh, of 'settings' and 'draft'
  },
  unreadable: { count, isUncounted } of the commitments that the phone failed to read at this launch (not stored),
  dismissedUnreadableCount: that count when the user dismissed its notice, or null,
  offersImport: whether Active suggests Import, as the user signed in on a phone that has none of their commitments
}
*/

export const NO_LOSS = { count: 0, isUncounted: false, reset: [] }

const slice = createSlice({
  name: 'storage',
  initialState: {
    writeFailed: false,
    loss: NO_LOSS,
    unreadable: { count: 0, isUncounted: false },
    dismissedUnreadableCount: null,
    offersImport: false,
  },
  reducers: {
    writeEnded: (state, { payload: isSaved }) => {
      state.writeFailed = !isSaved
    },
    lossDismissed: state => {
      state.loss = NO_LOSS
      state.dismissedUnreadableCount = isAnyMissing(state.unreadable) ? state.unreadable.count : null
    },
    // Data that was merged into this account had a loss. It adds no count, since a kill makes the merge run again.
    lossInherited: state => {
      state.loss.isUncounted = true
    },
    signedInWithoutData: state => {
      state.offersImport = true
    },
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentLost, state => {
        state.loss.count += 1
      })
      .addCase(importTakenBack, (state, { payload }) => {
        state.offersImport = payload.offersImport
      })
      .addMatcher(isAnyOf(commitmentCaptured, commitmentsImported), state => {
        state.offersImport = false
      }),
})

export const { writeEnded, lossDismissed, lossInherited, signedInWithoutData } = slice.actions
export default slice.reducer

/** Whether a `loss` or `unreadable` stands for any commitment at all. */
export const isAnyMissing = ({ count, isUncounted }) => count > 0 || isUncounted

export const selectStorage = state => state.storage
export const selectOffersImport = state => state.storage.offersImport

/** `unreadable`, unless there is none or the user has dismissed it. */
export const selectUndismissedUnreadable = ({ storage: { unreadable, dismissedUnreadableCount } }) =>
  isAnyMissing(unreadable) && unreadable.count !== dismissedUnreadableCount ? unreadable : null
