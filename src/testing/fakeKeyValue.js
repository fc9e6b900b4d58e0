const ANDROID_ROW_BYTES = 2 * 1024 * 1024

export const bytesOf = text => new TextEncoder().encode(text).length
const isOver = (text, bytes) => text.length * 3 > bytes && bytesOf(text) > bytes

/**
 * AsyncStorage in memory, with the worse half of each phone: a row over 2 MB can be written but not read
 * (Android), and a call that changes several rows can stop between two of them (iOS).
 */
export function createKeyValue(rows = []) {
  async function read(keys) {
    await keyValue.readsWaitFor
    if (keyValue.failReads) throw new Error('The database cannot be read')
    return keys.map(key => {
      const value = keyValue.rows.get(key) ?? null
      if (keyValue.unreadable.has(key)) throw new Error('The row cannot be read')
      if (isOver(value ?? '', keyValue.maxRowBytes)) throw new Error('Row too big to fit into CursorWindow')
      return [key, value]
    })
  }

  function hasRoom(key, value) {
    if (keyValue.capacity === Infinity) return true
    const growth = bytesOf(value) - bytesOf(keyValue.rows.get(key) ?? '')
    return growth <= 0 || keyValue.usedBytes() + growth <= keyValue.capacity
  }

  async function change(pairs) {
    await keyValue.writesWaitFor
    for (const [key, value] of pairs) {
      if (keyValue.failWrites || keyValue.writesLeft <= 0) throw new Error('Database or disk is full')
      if (value !== null && !hasRoom(key, value)) throw new Error('Database or disk is full')
      keyValue.writesLeft -= 1
      if (value === null) keyValue.rows.delete(key)
      else keyValue.rows.set(key, value)
      keyValue.onWrite?.(key, value)
    }
  }

  const keyValue = {
    rows: new Map(rows),
    maxRowBytes: ANDROID_ROW_BYTES,
    failReads: false,
    failWrites: false,
    /** Keys whose rows fail to be read. */
    unreadable: new Set(),
    /** How many more rows can be set or removed before every write fails. */
    writesLeft: Infinity,
    /** The bytes that all rows may take. A write that does not grow its row always fits. */
    capacity: Infinity,
    usedBytes: () => [...keyValue.rows.values()].reduce((sum, text) => sum + bytesOf(text), 0),
    /** Promises that make reads or writes slow. */
    readsWaitFor: null,
    writesWaitFor: null,
    /** Called with the key and value after each row is set, and with a null value after one is removed. */
    onWrite: null,

    getItem: async key => (await read([key]))[0][1],
    multiGet: read,
    getAllKeys: () => read([]).then(() => [...keyValue.rows.keys()]),
    setItem: (key, value) => change([[key, value]]),
    multiSet: change,
    removeItem: key => change([[key, null]]),
    multiRemove: keys => change(keys.map(key => [key, null])),
  }
  return keyValue
}
