import { deletionsInherited } from '../redux/DeletedSlice'
import { importCommitments } from '../redux/importThunks'
import { selectSettings } from '../redux/SettingsSlice'
import { isAnyMissing, lossInherited } from '../redux/StorageSlice'
import { openEngine } from '../storage/engine/engine'
import { withoutOwner } from '../storage/formats/commitment'
import { keyPrefixOf } from './accountRows'

const NO_COMMITMENTS = { ids: [], entities: {} }

// Nobody is asked about a conflict here, so the open account's version stays, with the notes of both. The other is kept
// with the damaged text, where an export finds it.
const losingVersionsIn = plan =>
  plan
    .filter(({ outcome }) => outcome === 'conflict')
    .map(({ theirs }) => JSON.stringify(withoutOwner(theirs)))

/**
 * Moves the commitments of the user's other datasets into the open account, whose settings stay. A user has several
 * when the old password opens hidden data. Old rows are erased only after the new ones are saved, so after a kill the
 * next launch merges again. Resolves to whether everything was moved.
 */
export async function mergeDatasets(account, signIn, { accounts, keyValue }) {
  const { store } = account
  const { flush, keepDamaged } = account.storage
  for (const dataId of await accounts.dataIdsToMerge(signIn)) {
    const { state, readDamaged, write } = await openEngine({
      keyValue,
      keyPrefix: keyPrefixOf(dataId),
      userId: signIn.user.id,
      phoneZone: selectSettings(store.getState()).timezone,
    })
    const { commitments, storage } = state
    const isComplete = !isAnyMissing(storage.unreadable)
    const { plan } = store.dispatch(importCommitments(Object.values(commitments.entities)))
    store.dispatch(deletionsInherited(state.deleted?.ids ?? []))
    if (isComplete && isAnyMissing(storage.loss)) store.dispatch(lossInherited())
    const isDamagedTextSaved = await keepDamaged([...(await readDamaged()), ...losingVersionsIn(plan)])
    if (!(await flush()) || !isDamagedTextSaved()) continue
    await accounts.finishMerge(signIn, dataId, isComplete)
    // The next launch retries the rows that could not be read. It must not bring the other commitments a second time.
    if (!isComplete && !(await accounts.isShared({ dataId }))) {
      await write({ commitments: NO_COMMITMENTS, storage })
    }
  }
  return (await accounts.dataIdsToMerge(signIn)).length === 0
}
