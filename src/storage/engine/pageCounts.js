import { isAnyMissing, NO_LOSS } from '../../redux/StorageSlice'
import { isPageCounts } from '../formats/otherRows'
import { PADDED_ROW_LENGTH } from './rows'

/*
Commitments are stored in pages, which are AsyncStorage rows of up to 16 each. A page that has vanished leaves no
trace, so one more row says how many commitments each page should hold. A launch compares the two and tells the user
what is missing. No commitment is found through the counts, so losing them hides nothing.

The same row stores the notices of the `storage` slice (see StorageSlice.js), so that one write both corrects a count
and remembers the loss. The row's name and the keys `held` and `dismissedUnread` are those of earlier releases.
*/
export const PAGE_COUNTS_ROW = 'ledger'

// The row is padded by this many characters, so that adding or dismissing a notice works when storage is full.
const ROOM_FOR_NOTICES = 200

const EMPTY_ROW = { held: {}, loss: NO_LOSS, offersImport: false }

const noticesToStore = ({ loss, dismissedUnreadableCount, offersImport }) => ({
  loss,
  dismissedUnread: dismissedUnreadableCount,
  offersImport,
})

/**
 * Reads the row's `text`. The app can be killed between any two writes, and a count left too high would look like a
 * loss. So the engine calls `saveFallenCounts` before it writes the pages, and `save` after.
 */
export function openPageCounts(text, { rows, codec }) {
  const row = (text && codec.decode(PAGE_COUNTS_ROW, text, isPageCounts)) || EMPTY_ROW
  const { held: countsAtLaunch, dismissedUnread: dismissedUnreadableCount = null, offersImport } = row
  const loss = { ...row.loss }
  const unreadable = { count: 0, isUncounted: false }
  const presentCounts = {}
  let savedCounts = countsAtLaunch
  let savedNotices = JSON.stringify(noticesToStore({ loss, dismissedUnreadableCount, offersImport }))
  // The text is undefined where the row could not be read. It may hold any counts, so it is replaced first of all.
  let hasCountFallen = text === undefined
  let hasCountChanged = hasCountFallen

  async function write(counts, storageSlice) {
    const notices = noticesToStore(storageSlice)
    const length = Math.max(JSON.stringify(counts).length + ROOM_FOR_NOTICES, PADDED_ROW_LENGTH)
    await rows.set(PAGE_COUNTS_ROW, codec.encode({ held: counts, ...notices }).padEnd(length))
    savedCounts = counts
    savedNotices = JSON.stringify(notices)
    hasCountFallen = false
  }

  return {
    /** The counts that this launch found stored, by row name. `settings` counts 1 once it has been written. */
    countsAtLaunch,

    /** The code that reads the other rows adds to these two what it finds lost or unreadable. */
    loss,
    unreadable,

    /** The `storage` slice to start with, once every row has been read. */
    storageSlice: () => ({
      loss,
      unreadable,
      dismissedUnreadableCount: isAnyMissing(unreadable) ? dismissedUnreadableCount : null,
      offersImport,
    }),

    /** Notes how many commitments a row holds, or will hold at least once the write under way is over. */
    set(name, count) {
      const savedCount = savedCounts[name] ?? 0
      if (count > 0) presentCounts[name] = count
      else delete presentCounts[name]
      hasCountFallen ||= count < savedCount
      hasCountChanged ||= count !== savedCount
    },

    /** Saves only the counts that fell, which never makes the row longer. */
    async saveFallenCounts(storageSlice) {
      if (!hasCountFallen) return
      const names = Object.keys(savedCounts).filter(name => name in presentCounts)
      const lowest = names.map(name => [name, Math.min(savedCounts[name], presentCounts[name])])
      await write(Object.fromEntries(lowest), storageSlice)
    },

    async save(storageSlice) {
      if (!hasCountChanged && JSON.stringify(noticesToStore(storageSlice)) === savedNotices) return
      await write({ ...presentCounts }, storageSlice)
      hasCountChanged = false
    },
  }
}
