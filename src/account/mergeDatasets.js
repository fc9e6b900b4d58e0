import { needsAsking } from '../domain/importing/planImport'
import { deletionsInherited } from '../redux/DeletedSlice'
import { carryOutImport, selectImportPlan } from '../redux/importThunks'
import { selectSettings } from '../redux/SettingsSlice'
import { isAnyMissing, lossInherited } from '../redux/StorageSlice'
import { openEngine } from '../storage/engine/engine'
import { keyPrefixOf } from './accountRows'

/*
A dataset is one set of commitments and settings on the phone. A user has several when the old password opens hidden
data. The commitments of the others then move into the open account by the rules of Import, and its settings stay.

Whatever Import would name in its preview stays in its dataset until the user has chosen. Those commitments are the
`earlierVersions`. The user's `choice` is { shown, chosenIds }: the earlier versions that they saw, and the Set of the
ids of those that they want.
*/

const NO_CHOICE = { shown: [], chosenIds: new Set() }

// Two datasets can each have a version of one commitment, and a choice is only about the one that was shown.
const versionOf = ({ id, updatedAt }) => `${id} ${updatedAt}`

const asSlice = commitments => ({
  ids: commitments.map(({ id }) => id),
  entities: Object.fromEntries(commitments.map(one => [one.id, one])),
})

// Old rows are erased only after the new ones are saved, so after a kill the next launch merges again.
async function mergeDataset(dataId, { account, signIn, choice }, { accounts, keyValue }) {
  const { store } = account
  const { state, readDamaged, write } = await openEngine({
    keyValue,
    keyPrefix: keyPrefixOf(dataId),
    userId: signIn.user.id,
    phoneZone: selectSettings(store.getState()).timezone,
  })
  const { commitments, storage } = state
  const plan = selectImportPlan(store.getState(), Object.values(commitments.entities))
  const shownVersions = new Set(choice.shown.map(versionOf))
  const mustWait = item => needsAsking(item) && !shownVersions.has(versionOf(item.theirs))
  const earlierVersions = plan.filter(mustWait).map(({ theirs }) => theirs)
  const itemsToMove = plan.filter(item => !mustWait(item))
  const isAllRead = !isAnyMissing(storage.unreadable)
  const isFinished = isAllRead && earlierVersions.length === 0

  store.dispatch(carryOutImport(itemsToMove, choice.chosenIds))
  store.dispatch(deletionsInherited(state.deleted?.ids ?? []))
  if (isFinished && isAnyMissing(storage.loss)) store.dispatch(lossInherited())
  const isDamagedTextSaved = await account.storage.keepDamaged(await readDamaged())
  if (!(await account.storage.flush()) || !isDamagedTextSaved()) return { isSaved: false, earlierVersions }

  await accounts.finishMerge(signIn, dataId, isFinished)
  // The next launch reads this dataset again, and must not bring what has moved a second time.
  if (!isFinished && !(await accounts.isShared({ dataId }))) {
    await write({ commitments: asSlice(earlierVersions), storage })
  }
  return { isSaved: isAllRead, earlierVersions }
}

/**
 * Merges the user's other datasets into the open account. Resolves to the `earlierVersions` that wait for a choice,
 * and to whether all else `isSaved`. What fails stays the user's, and the next launch tries again.
 */
export async function mergeDatasets(account, signIn, services, choice = NO_CHOICE) {
  const result = { isSaved: true, earlierVersions: [] }
  try {
    for (const dataId of await services.accounts.dataIdsToMerge(signIn)) {
      const { isSaved, earlierVersions } = await mergeDataset(dataId, { account, signIn, choice }, services)
      result.isSaved &&= isSaved
      // The user is asked about one dataset at a time.
      if (result.earlierVersions.length === 0) result.earlierVersions = earlierVersions
    }
  } catch {
    result.isSaved = false
  }
  return result
}
