import { parseJson } from '../storage/formats/codec'
import { convertSignIn, inferOwners, isPointerKey } from './release1Keys'

/*
The AsyncStorage keys that say whose data is where:

  session                the last sign-in, until its user signs out:
                         { user, dataId, hasPassword, isExpired, mayBeDeleted, isHiddenDataDismissed }
  owners:<data id>       the list of that data's owners (see ownership.js), which is empty while it is being erased
  user:<data id>:owners  a spare copy of that list
  user:<data id>:…       the data itself, which storage/ reads and writes
  deviceKey:<e-mail>     the key by which the server knows that this phone has signed in before
*/

const SIGN_IN_KEY = 'session'
const DATASET_KEY = /^(?:owners:(.+)$|user:([^:]+):)/

export const keyPrefixOf = dataId => `user:${dataId}:`
const ownersKey = dataId => `owners:${dataId}`
const spareOwnersKey = dataId => `${keyPrefixOf(dataId)}owners`
const deviceKeyKey = email => `deviceKey:${email}`

const isOwnerList = value => Array.isArray(value) && value.every(owner => owner?.id || owner?.email)

function dataIdsIn(keys) {
  const matches = keys.map(key => key.match(DATASET_KEY)).filter(Boolean)
  return matches.map(([, idInOwnersKey, idInDataKey]) => idInOwnersKey ?? idInDataKey)
}

const ignore = () => {}

/** Reads and writes those keys. A dataset is `{ dataId, owners }`. */
export function openAccountRows(keyValue) {
  // What `convertOldKeys` worked out stays here until it is stored, so that a phone with full storage still opens.
  let unsavedSignIn = null
  const unsavedDatasets = new Map()
  let isConverted = false

  const removeKeys = async keys => keys.length > 0 && keyValue.multiRemove(keys)

  /** A damaged row reads as null, which costs the user a sign-in and no data. */
  async function readSignInRow() {
    const row = parseJson(await keyValue.getItem(SIGN_IN_KEY))
    return row?.user?.id ? row : null
  }

  async function readSignIn() {
    const row = await readSignInRow()
    return row && !row.dataId ? unsavedSignIn : row
  }

  const writeSignIn = signIn => keyValue.setItem(SIGN_IN_KEY, JSON.stringify(signIn))
  const removeSignIn = () => keyValue.removeItem(SIGN_IN_KEY)

  /** Resolves to null if both copies are missing or damaged. Rejects if a read failed, since a retry may succeed. */
  async function readStoredOwners(dataId) {
    let readFailure
    for (const key of [ownersKey(dataId), spareOwnersKey(dataId)]) {
      const owners = parseJson(await keyValue.getItem(key).catch(error => void (readFailure = error)))
      if (isOwnerList(owners)) return owners
    }
    if (readFailure) throw readFailure
    return null
  }

  async function readDataset(dataId) {
    const owners = (await readStoredOwners(dataId)) ?? unsavedDatasets.get(dataId)?.owners
    // Data with no list of owners belongs to the user who first stored it. An empty list would have it erased.
    return { dataId, owners: owners ?? [{ id: dataId }] }
  }

  async function readDatasets() {
    const dataIds = new Set([...dataIdsIn(await keyValue.getAllKeys()), ...unsavedDatasets.keys()])
    return Promise.all([...dataIds].map(readDataset))
  }

  async function removePointerKeys(dataId) {
    await removeKeys(unsavedDatasets.get(dataId)?.pointerKeys ?? [])
    unsavedDatasets.delete(dataId)
  }

  async function writeDataset({ dataId, owners }) {
    const text = JSON.stringify(owners)
    // The spare copy is written first, or removed if that fails, so that it never names a former owner.
    await keyValue
      .setItem(spareOwnersKey(dataId), text)
      .catch(() => keyValue.removeItem(spareOwnersKey(dataId)))
    await keyValue.setItem(ownersKey(dataId), text)
    await removePointerKeys(dataId)
  }

  async function eraseDataset({ dataId }) {
    // An empty list of owners tells the next launch to finish the job if the app is killed now. Full storage may
    // have no room for it, and erasing must work there too.
    await keyValue.setItem(ownersKey(dataId), '[]').catch(ignore)
    await removeKeys((await keyValue.getAllKeys()).filter(key => key.startsWith(keyPrefixOf(dataId))))
    await removePointerKeys(dataId)
    if ((await readSignIn())?.dataId === dataId) await removeSignIn()
    await keyValue.removeItem(ownersKey(dataId))
  }

  /** Stores the dataset's owners. A dataset with no owners left is erased, with all of its data. */
  const saveDataset = dataset => (dataset.owners.length > 0 ? writeDataset(dataset) : eraseDataset(dataset))

  /**
   * Converts the keys of release 1.0.0, and gives a list of owners to any data that has lost its own.
   * An old key is removed only after its replacement is stored, so a kill or full storage just leaves the rest of
   * the work to the next call. Rejects only if the old keys cannot be read.
   */
  async function convertOldKeys() {
    if (isConverted) return
    const keys = await keyValue.getAllKeys()
    const pointers = await keyValue.multiGet(keys.filter(isPointerKey))
    const signInRow = await readSignInRow()
    const signIn = signInRow?.home ? convertSignIn(signInRow) : signInRow
    unsavedSignIn = signInRow?.home ? signIn : null
    unsavedDatasets.clear()

    for (const dataId of new Set([...dataIdsIn(keys), ...pointers.map(([, target]) => target)])) {
      const pointerKeys = pointers.filter(([, target]) => target === dataId).map(([key]) => key)
      // Another account's unreadable list must not stop the launch, and must not be written over.
      const storedOwners = await readStoredOwners(dataId).catch(() => 'unreadable')
      if (storedOwners === 'unreadable') continue
      if (storedOwners && keys.includes(ownersKey(dataId)) && pointerKeys.length === 0) continue
      const owners = storedOwners ?? inferOwners(dataId, pointerKeys, signIn)
      unsavedDatasets.set(dataId, { owners, pointerKeys })
      await saveDataset({ dataId, owners }).catch(ignore)
    }
    // Reading it again leaves out a sign-in that the loop has just erased with its data.
    if (unsavedSignIn && (await readSignInRow())) await writeSignIn(unsavedSignIn).catch(ignore)
    isConverted = unsavedDatasets.size === 0
  }

  return {
    convertOldKeys,
    readSignIn,
    writeSignIn,
    removeSignIn,
    readDataset,
    readDatasets,
    saveDataset,
    readDeviceKey: email => keyValue.getItem(deviceKeyKey(email)),
    writeDeviceKey: (email, key) => keyValue.setItem(deviceKeyKey(email), key),
    removeDeviceKey: email => keyValue.removeItem(deviceKeyKey(email)),
  }
}
