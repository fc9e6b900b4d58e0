import { isAny, NO_LOSS } from '../../redux/StorageSlice'
import { isPageCounts } from '../formats/otherRows'
import { MIN_FILE_LENGTH } from './rows'

/*
A page that has vanished leaves no trace, so one more row says how many commitments each page should hold. A launch
compares the two and tells the user what is missing. No commitment is found through the counts, so losing them hides
nothing. The row also holds the notices that the user has yet to dismiss, from the `storage` slice.
*/
export const PAGE_COUNTS_ROW = 'ledger'

// The row is padded by this much, so that adding or dismissing a notice works when storage is full.
const ROOM_FOR_NOTICES = 200

const noticesIn = ({ loss, dismissedUnread = null, offersImport = false }) => ({
  loss,
  dismissedUnread,
  offersImport,
})

/**
 * Reads the counts from the row's `text`. A stored count must never be too high, or a kill would look like a loss. So
 * the engine calls `saveFallenCounts` before it writes the pages, and `save` after.
 */
export function openPageCounts(text, { rows, codec }) {
  const stored = (text && codec.decode(PAGE_COUNTS_ROW, text, isPageCounts)) || { held: {}, loss: NO_LOSS }
  const loss = { ...stored.loss }
  const unread = { count: 0, isUncounted: false }
  const counts = {}
  let savedCounts = stored.held
  let savedNotices = JSON.stringify(noticesIn(stored))
  // A row that cannot be read may hold any counts, so it is replaced before a page is written.
  let hasCountFallen = text === undefined
  let hasCountChanged = hasCountFallen

  async function write(held, storageSlice) {
    const notices = noticesIn(storageSlice)
    const length = Math.max(JSON.stringify(held).length + ROOM_FOR_NOTICES, MIN_FILE_LENGTH)
    await rows.set(PAGE_COUNTS_ROW, codec.encode({ held, ...notices }).padEnd(length))
    savedCounts = held
    savedNotices = JSON.stringify(notices)
    hasCountFallen = false
  }

  return {
    /** The counts that this launch found stored, by row name. `settings` counts 1 once it has been written. */
    expected: stored.held,

    /** The readers add what this launch finds lost or unreadable to these two. StorageSlice.js has their shapes. */
    loss,
    unread,

    /** The `storage` slice to start with, once every row has been read. */
    storageSlice() {
      const { dismissedUnread, offersImport } = noticesIn(stored)
      return { loss, unread, dismissedUnread: isAny(unread) ? dismissedUnread : null, offersImport }
    },

    /** Notes how many commitments a row holds, or will hold at least once the write under way is over. */
    set(name, count) {
      const savedCount = savedCounts[name] ?? 0
      if (count > 0) counts[name] = count
      else delete counts[name]
      hasCountFallen ||= count < savedCount
      hasCountChanged ||= count !== savedCount
    },

    /** Saves only the counts that fell, which never makes the row longer. */
    async saveFallenCounts(storageSlice) {
      if (!hasCountFallen) return
      const names = Object.keys(savedCounts).filter(name => name in counts)
      const lowest = names.map(name => [name, Math.min(savedCounts[name], counts[name])])
      await write(Object.fromEntries(lowest), storageSlice)
    },

    async save(storageSlice) {
      if (!hasCountChanged && JSON.stringify(noticesIn(storageSlice)) === savedNotices) return
      await write({ ...counts }, storageSlice)
      hasCountChanged = false
    },
  }
}
