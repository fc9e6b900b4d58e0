import { carryOut, planImport } from '../domain/importing'
import { catchUpWithClock } from './catchUpWithClock'
import { commitmentsImported, selectAllCommitments, selectCommitment } from './CommitmentsSlice'

/** Takes in the commitments of a file, whatever the free limit, and answers with the plan that it followed. */
export const importCommitments =
  found =>
  (dispatch, getState, { newId, userId }) => {
    const state = getState()
    const plan = planImport(found, selectAllCommitments(state))
    const isTaken = id => selectCommitment(state, id) !== undefined
    dispatch(commitmentsImported(carryOut(plan, { isTaken, newId, userId })))
    dispatch(catchUpWithClock())
    return plan
  }
