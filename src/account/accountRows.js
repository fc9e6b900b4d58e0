import { parseJson } from '../storage/formats/records'
import { impliedOwners, isPointer } from './release1Keys'

/*
  session             the last sign-in, until it signs out: { user, dataId, hasPassword, isExpired, mayBeDeleted }
  owners:<data id>    a list of owners (see ownership.js), empty while the data is being erased
  deviceKey:<e-mail>  the server's key for this phone's sign-ins
  user:<data id>:…    the data, and in its row `owners` a spare of that list
*/

const SESSION = 'session'
const OF_DATASET = /^(?:owners:(.+)$|user:([^:]+):)/

export const keyPrefixOf = dataId => `user:${dataId}:`
const ownersKey = dataId => `owners:${dataId}`
const spareOwnersKey = dataId => `${keyPrefixOf(dataId)}owners`
const deviceKeyKey = email => `deviceKey:${email}`

const areOwners = value => Array.isArray(value) && value.every(owner => owner?.id || owner?.email)

/** Reads and writes the rows that say whose data is where. One write decides each change of owner. */
export function openAccountRows(keyValue) {
  const keysWhere = async isWanted => (await keyValue.getAllKeys()).filter(isWanted)
  const readPointers = async () => keyValue.multiGet(await keysWhere(isPointer))
  const pointersTo = async dataId =>
    (await readPointers()).filter(([, target]) => target === dataId).map(([key]) => key)
  const remove = async keys => keys.length > 0 && keyValue.multiRemove(keys)

  async function readSession() {
    // Release 1.0.0 called the data id `home`. A damaged row costs a sign-in and no data.
    const { home, dataId = home, ...session } = parseJson(await keyValue.getItem(SESSION)) ?? {}
    return session.user?.id && dataId ? { ...session, dataId } : null
  }

  /** Undefined if neither list is sound. Rejects if one might be at the next try. */
  async function readOwners(dataId) {
    let failure
    for (const key of [ownersKey(dataId), spareOwnersKey(dataId)]) {
      const owners = parseJson(await keyValue.getItem(key).catch(error => void (failure = error)))
      if (areOwners(owners)) return owners
    }
    if (failure) throw failure
    return undefined
  }

  async function readDataset(dataId) {
    const owners = await readOwners(dataId)
    return { dataId, owners: owners ?? impliedOwners(dataId, await pointersTo(dataId), await readSession()) }
  }

  async function readDatasets() {
    const matches = (await keyValue.getAllKeys()).map(key => key.match(OF_DATASET)).filter(Boolean)
    const dataIds = new Set([
      ...matches.map(([, withOwners, withData]) => withOwners ?? withData),
      ...(await readPointers()).map(([, dataId]) => dataId),
    ])
    return Promise.all([...dataIds].map(readDataset))
  }

  async function writeDataset({ dataId, owners }) {
    const text = JSON.stringify(owners)
    // The spare goes first, so that it never names a former owner.
    await keyValue
      .setItem(spareOwnersKey(dataId), text)
      .catch(() => keyValue.removeItem(spareOwnersKey(dataId)))
    await keyValue.setItem(ownersKey(dataId), text)
    await remove(await pointersTo(dataId))
  }

  async function eraseDataset({ dataId }) {
    // The empty list lets the next launch finish after a kill. A full disk has no room for it, and must still erase.
    await keyValue.setItem(ownersKey(dataId), '[]').catch(() => {})
    await remove(await keysWhere(key => key.startsWith(keyPrefixOf(dataId))))
    await remove(await pointersTo(dataId))
    if ((await readSession())?.dataId === dataId) await keyValue.removeItem(SESSION)
    await keyValue.removeItem(ownersKey(dataId))
  }

  return {
    readSession,
    writeSession: session => keyValue.setItem(SESSION, JSON.stringify(session)),
    removeSession: () => keyValue.removeItem(SESSION),
    readDataset,
    readDatasets,
    /** One that has no owners is erased. */
    saveDataset: dataset => (dataset.owners.length > 0 ? writeDataset(dataset) : eraseDataset(dataset)),
    readDeviceKey: email => keyValue.getItem(deviceKeyKey(email)),
    writeDeviceKey: (email, key) => keyValue.setItem(deviceKeyKey(email), key),
    removeDeviceKey: email => keyValue.removeItem(deviceKeyKey(email)),
  }
}
