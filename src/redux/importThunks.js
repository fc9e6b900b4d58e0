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

/**
 * Takes in the commitments of a file, whatever the free limit. `chosenIds` is the Set of those for which the user
 * picked the file's version. Returns the `plan` that it followed, and the commitments that it `stored`.
 */
export const importCommitments =
  (inFile, chosenIds = new Set()) =>
  (dispatch, getState, { newId, userId }) => {
    const state = getState()
    const plan = planImport(inFile, selectAllCommitments(state), selectDeletedIds(state))
    const isIdTaken = id => selectCommitment(state, id) !== undefined
    const stored = commitmentsToStore(plan, chosenIds, { isIdTaken, newId, userId })
    dispatch(commitmentsImported(stored))
    dispatch(catchUpWithClock())
    return { plan, stored }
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
