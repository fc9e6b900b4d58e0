import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'
import { isOpen } from '../domain/lifecycle'
import { timePassed } from './ClockSlice'

/*
{
  ids: [id],
  entities: {
    [id]: {
      id, userId, rawText, title, forWhom, dueAt, leadMin, nextCheckinAt (null once resolved),
      state, source, snoozeCount, createdAt, updatedAt, resolvedAt,
      events: [{ id, commitmentId, at, kind, note, via, changes }] in the order they happened
    }
  }
}
A commitment holds its events, so one action changes both and one stored record keeps both.
The state machine is domain/lifecycle.js; these actions carry its results.
*/

const adapter = createEntityAdapter()

const slice = createSlice({
  name: 'commitments',
  initialState: adapter.getInitialState(),
  reducers: {
    commitmentCaptured: adapter.addOne,
    commitmentAdvanced: (state, { payload }) => adapter.setOne(state, payload.after),
    commitmentAnnotated: adapter.setOne,
    commitmentRestored: adapter.setOne,
    commitmentDeleted: adapter.removeOne,
  },
  extraReducers: builder =>
    builder.addCase(timePassed, (state, { payload }) => adapter.setMany(state, payload.asked)),
})

export const {
  commitmentCaptured,
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentRestored,
  commitmentDeleted,
} = slice.actions
export default slice.reducer

const { selectAll } = adapter.getSelectors(state => state.commitments)

/** Ids also come from links and notifications, so "constructor" must find nothing. */
export const selectCommitment = ({ commitments: { entities } }, id) =>
  Object.hasOwn(entities, id) ? entities[id] : undefined

export const selectOpenCommitments = createSelector([selectAll], all => all.filter(isOpen))
export const selectOpenCount = state => selectOpenCommitments(state).length
export const selectResolvedCommitments = createSelector([selectAll], all => all.filter(one => !isOpen(one)))
