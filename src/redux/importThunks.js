import { combineVersions } from '../domain/importing/combineVersions'
import { commitmentsToStore, planImport } from '../domain/importing/planImport'
import { catchUpWithClock } from './catchUpWithClock'
import {
  commitmentsImported,
  importTakenBack,
  selectAllCommitments,
  selectCommitment,
} from './CommitmentsSlice'
import { selectDeletedIds } from './DeletedSlice'
import { selectOffersImport } from './StorageSlice'

/** What importing these commitments would do now, as `planImport` gives it. */
export const selectImportPlan = (state, commitments) =>
  planImport(commitments, selectAllCommitments(state), selectDeletedIds(state))

/**
 * Stores what the items of a plan call for, whatever the free limit, and returns those commitments. `chosenIds` is the
 * Set of those for which the user picked the other version over this phone's.
 */
export const carryOutImport =
  (plan, chosenIds) =>
  (dispatch, getState, { newId, userId }) => {
    const isIdTaken = id => selectCommitment(getState(), id) !== undefined
    const stored = commitmentsToStore(plan, chosenIds, { isIdTaken, newId, userId })
    dispatch(commitmentsImported(stored))
    dispatch(catchUpWithClock())
    return stored
  }

/** Takes in the commitments of a file. Returns the `plan` that it followed, and the commitments that it `stored`. */
export const importCommitments =
  (inFile, chosenIds = new Set()) =>
  (dispatch, getState) => {
    const plan = selectImportPlan(getState(), inFile)
    return { plan, stored: dispatch(carryOutImport(plan, chosenIds)) }
  }

// The user can answer a notification while the import is being saved. That commitment then stays as it is.
const takeBack = (stored, stateBefore) => (dispatch, getState) => {
  const isUntouched = imported => {
    const present = selectCommitment(getState(), imported.id)
    return present && combineVersions(imported, present).commitment === imported
  }
  const ids = stored.filter(isUntouched).map(({ id }) => id)
  dispatch(
    importTakenBack({
      removedIds: ids.filter(id => !selectCommitment(stateBefore, id)),
      restored: ids.flatMap(id => selectCommitment(stateBefore, id) ?? []),
      deletedIds: selectDeletedIds(stateBefore),
      offersImport: selectOffersImport(stateBefore),
    }),
  )
  dispatch(catchUpWithClock())
}

/**
 * Imports and then saves through `flush`. Resolves to the commitments that it stored, or to null if they did not all
 * fit. The import is then taken back, since a part of it would fill the storage and still lack commitments.
 */
export const importAndSave = (inFile, chosenIds, flush) => async (dispatch, getState) => {
  const stateBefore = getState()
  const { stored } = dispatch(importCommitments(inFile, chosenIds))
  if (await flush()) return stored
  dispatch(takeBack(stored, stateBefore))
  await flush()
  return null
}
