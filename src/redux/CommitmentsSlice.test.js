import { done, someCommitments } from '../testing/storedApp'
import { timePassed } from './ClockSlice'
import {
  commitmentAdvanced,
  commitmentCaptured,
  commitmentDeleted,
  commitmentRestored,
  selectOpenCommitments,
  selectResolvedCommitments,
} from './CommitmentsSlice'
import { rootReducer } from './store'

const [first, second, third] = someCommitments(3)
const resolved = done(third)
const state = [first, second, resolved].map(commitmentCaptured).reduce(rootReducer, undefined)

test('a change keeps a commitment’s place and leaves the earlier state as it was', () => {
  const after = done(first)
  const next = rootReducer(state, commitmentAdvanced({ before: first, after }))
  expect(selectResolvedCommitments(next)).toEqual([after, resolved])
  expect(state.commitments.entities[first.id]).toBe(first)
})

test('each list keeps its identity while only the other changes', () => {
  const [open, closed] = [selectOpenCommitments(state), selectResolvedCommitments(state)]
  const renamed = rootReducer(state, commitmentRestored({ commitment: { ...first, title: 'Other' } }))
  expect(selectResolvedCommitments(renamed)).toBe(closed)
  expect(selectOpenCommitments(rootReducer(state, commitmentDeleted(third.id)))).toBe(open)
})

test.each([
  ['a tick that changes no commitment', timePassed({ now: 0, changed: [], awaited: [] })],
  ['deleting an unknown id', commitmentDeleted('constructor')],
])('%s changes nothing', (_, action) => {
  expect(rootReducer(state, action).commitments).toBe(state.commitments)
})
