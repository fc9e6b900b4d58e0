import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { commitmentCaptured, commitmentLost, commitmentsImported, importTakenBack } from './CommitmentsSlice'

/*
{
  writeFailed: whether a change is still waiting to be saved (not stored),
  loss: what storage has lost since the user last dismissed it {
    count: of commitments, isUncounted: whether there may be more, reset: ['settings' | 'draft']
  },
  unread: { count, isUncounted }, commitments whose rows could not be read at this launch (not stored),
  dismissedUnread: that count when it was dismissed, or null,
  offersImport: whether the account came to this phone without its commitments, and has had none since
}
*/

export const NO_LOSS = { count: 0, isUncounted: false, reset: [] }

const slice = createSlice({
  name: 'storage',
  initialState: {
    writeFailed: false,
    loss: NO_LOSS,
    unread: { count: 0, isUncounted: false },
    dismissedUnread: null,
    offersImport: false,
  },
  reducers: {
    writeEnded: (state, { payload: isSaved }) => {
      state.writeFailed = !isSaved
    },
    lossDismissed: state => {
      state.loss = NO_LOSS
      state.dismissedUnread = isAny(state.unread) ? state.unread.count : null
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

export const isAny = ({ count, isUncounted }) => count > 0 || isUncounted

export const selectStorage = state => state.storage
export const selectOffersImport = state => state.storage.offersImport

/** `unread`, unless there is none or the user has dismissed it. */
export const selectUnread = ({ storage: { unread, dismissedUnread } }) =>
  isAny(unread) && unread.count !== dismissedUnread ? unread : null
