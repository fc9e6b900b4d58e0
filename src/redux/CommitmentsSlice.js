import { createAction, createEntityAdapter, createSelector } from '@reduxjs/toolkit'
import { isOpen } from '../domain/commitment/state'
import { timePassed } from './ClockSlice'

/*
{
  ids: [id],
  entities: {
    [id]: {
      id, userId, rawText, title, forWhom, dueAt, dueDay, dueZone, leadMin, nextCheckinAt (null once resolved),
      state, source, snoozeCount, createdAt, updatedAt, resolvedAt, doneAt,
      patterns: how it repeats or has repeated (see domain/commitment/patterns.js), round: the present one or null,
      noteEdits: [{ id, eventId }], one for each time that an entry's note was set or removed, if any was,
      events: [{ id, commitmentId, at, zone, round, kind, note, via, changes }] in the order they happened
    }
  }
}
A commitment holds its events, so one action changes both and one stored record keeps both.
The state machine is domain/commitment/lifecycle.js; these actions carry its results.
*/

export const commitmentCaptured = createAction('commitments/commitmentCaptured')
export const commitmentAdvanced = createAction('commitments/commitmentAdvanced')
export const commitmentAnnotated = createAction('commitments/commitmentAnnotated')
export const commitmentRestored = createAction('commitments/commitmentRestored')
export const commitmentDeleted = createAction('commitments/commitmentDeleted')
export const commitmentsImported = createAction('commitments/commitmentsImported')
export const importTakenBack = createAction('commitments/importTakenBack')
export const commitmentsTravelled = createAction('commitments/commitmentsTravelled')
/** Its stored history proved to be damaged. */
export const commitmentLost = createAction('commitments/commitmentLost')

const adapter = createEntityAdapter()

function put(state, commitments) {
  if (commitments.length === 0) return state
  const added = commitments.map(({ id }) => id).filter(id => !Object.hasOwn(state.entities, id))
  // On Hermes a spread copies three times as fast as a loop, though on V8 it is the other way round.
  const entities = { ...state.entities }
  for (const commitment of commitments) entities[commitment.id] = commitment
  return { ids: added.length > 0 ? [...state.ids, ...added] : state.ids, entities }
}

function remove(state, ids) {
  if (!ids.some(id => Object.hasOwn(state.entities, id))) return state
  const entities = { ...state.entities }
  for (const id of ids) delete entities[id]
  return { ids: state.ids.filter(id => Object.hasOwn(entities, id)), entities }
}

// Not createSlice: Immer would freeze every commitment at launch, and walk them all again at each answer.
export default function reducer(state = adapter.getInitialState(), { type, payload }) {
  switch (type) {
    case commitmentCaptured.type:
      return put(state, [payload])
    case commitmentRestored.type:
      return put(state, [payload.commitment])
    case commitmentAnnotated.type:
    case commitmentAdvanced.type:
      return put(state, [payload.after])
    case timePassed.type:
      return put(state, payload.changed)
    case commitmentsTravelled.type:
    case commitmentsImported.type:
      return put(state, payload)
    case commitmentLost.type:
    case commitmentDeleted.type:
      return remove(state, [payload])
    case importTakenBack.type:
      return put(remove(state, payload.removedIds), payload.restored)
    default:
      return state
  }
}

export const { selectAll: selectAllCommitments } = adapter.getSelectors(state => state.commitments)

/** Ids also come from links and notifications, so "constructor" must find nothing. */
export const selectCommitment = ({ commitments: { entities } }, id) =>
  Object.hasOwn(entities, id) ? entities[id] : undefined

const haveSameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index])

function listWhere({ ids, entities }, isWanted) {
  const wanted = []
  for (let at = 0; at < ids.length; at++) {
    const commitment = entities[ids[at]]
    if (isWanted(commitment)) wanted.push(commitment)
  }
  return wanted
}

// The list stays the same array while its items do, so a change elsewhere sorts and draws nothing again.
const selectWhere = isWanted =>
  createSelector([state => state.commitments], commitments => listWhere(commitments, isWanted), {
    memoizeOptions: { resultEqualityCheck: haveSameItems },
  })

export const selectOpenCommitments = selectWhere(isOpen)
export const selectOpenCount = state => selectOpenCommitments(state).length
export const selectResolvedCommitments = selectWhere(one => !isOpen(one))
