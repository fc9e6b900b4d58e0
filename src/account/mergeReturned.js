import { importCommitments } from '../redux/importThunks'
import { isAny } from '../redux/StorageSlice'
import { openEngine } from '../storage/engine'
import { MIGRATIONS } from '../storage/migrations'
import { keyPrefixOf } from './accountRows'

/**
 * Adds to an open account the data that came back to it while it had some of its own, as when the password
 * that hid it is in use again. The old rows go only once the new are saved, so a kill repeats the merge.
 */
export async function mergeReturned({ store, flush }, signIn, { accounts, keyValue }) {
  for (const dataId of await accounts.toMerge(signIn)) {
    const place = { keyValue, keyPrefix: keyPrefixOf(dataId), userId: signIn.user.id }
    const { state, readDamaged } = await openEngine({ ...place, migrations: MIGRATIONS })
    store.dispatch(importCommitments(Object.values(state.commitments.entities)))
    // Rows that could not be read this time get another try at the next launch.
    if (!(await flush()) || isAny(state.storage.unread)) continue
    await accounts.merged(signIn, dataId, (await readDamaged()).length === 0)
  }
}
