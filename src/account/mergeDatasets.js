import { importCommitments } from '../redux/importThunks'
import { isAny, lossInherited } from '../redux/StorageSlice'
import { openEngine } from '../storage/engine/engine'
import { MIGRATIONS } from '../storage/formats/migrations'
import { keyPrefixOf } from './accountRows'

const NO_COMMITMENTS = { ids: [], entities: {} }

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
      migrations: MIGRATIONS,
    })
    const { commitments, storage } = state
    const isComplete = !isAny(storage.unread)
    store.dispatch(importCommitments(Object.values(commitments.entities)))
    if (isComplete && isAny(storage.loss)) store.dispatch(lossInherited())
    const isDamagedTextSaved = await keepDamaged(await readDamaged())
    if (!(await flush()) || !isDamagedTextSaved()) continue
    await accounts.finishMerge(signIn, dataId, isComplete)
    // The next launch retries the rows that could not be read. It must not bring the other commitments a second time.
    if (!isComplete && !(await accounts.isShared({ dataId }))) {
      await write({ commitments: NO_COMMITMENTS, storage })
    }
  }
  return (await accounts.dataIdsToMerge(signIn)).length === 0
}
