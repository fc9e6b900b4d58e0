import { importCommitments } from '../redux/importThunks'
import { isAny, lossInherited } from '../redux/StorageSlice'
import { openEngine } from '../storage/engine/engine'
import { MIGRATIONS } from '../storage/formats/migrations'
import { keyPrefixOf } from './accountRows'

const NO_COMMITMENTS = { ids: [], entities: {} }

/**
 * Adds to an open account the data that came back to it while it had some of its own, as when the password
 * that hid it is in use again. The old rows go only once the new are saved, so a kill repeats the merge.
 */
export async function mergeReturned(account, signIn, { accounts, keyValue }) {
  const { store } = account
  const { flush, keepDamaged } = account.storage
  for (const dataId of await accounts.toMerge(signIn)) {
    const place = { keyValue, keyPrefix: keyPrefixOf(dataId), userId: signIn.user.id }
    const { state, readDamaged, write } = await openEngine({ ...place, migrations: MIGRATIONS })
    const { commitments, storage } = state
    const isWhole = !isAny(storage.unread)
    store.dispatch(importCommitments(Object.values(commitments.entities)))
    if (isWhole && isAny(storage.loss)) store.dispatch(lossInherited())
    const isKept = await keepDamaged(await readDamaged())
    if (!(await flush()) || !isKept()) continue
    await accounts.merged(signIn, dataId, isWhole)
    // Rows that could not be read get another try at the next launch, which must not bring the others again.
    if (!isWhole && !(await accounts.isShared({ dataId })))
      await write({ commitments: NO_COMMITMENTS, storage })
  }
}
