import { isAny, NO_LOSS } from '../../redux/StorageSlice'
import { MIN_FILE_LENGTH } from './rows'
import { isPageCounts } from '../formats/otherRows'

// So that telling of a loss, or dismissing it, never needs room.
const REPORT_LENGTH = 200

const reportOf = ({ loss, dismissedUnread = null, offersImport = false }) =>
  JSON.stringify({ loss, dismissedUnread, offersImport })

/**
 * The row that makes a loss known: how many records each row held, and what the user has yet to hear of.
 * A count is lowered before its row is written and raised after, so no kill leaves it too high. Nothing is
 * found through it, so without it nothing is hidden.
 */
export function openLedger(text, { rows, records }) {
  const stored = (text && records.decode('ledger', text, isPageCounts)) || { held: {}, loss: NO_LOSS }
  const loss = { ...stored.loss }
  const unread = { count: 0, isUncounted: false }
  const actual = {}
  let saved = stored.held
  let savedReport = reportOf(stored)
  let hasShrunk = text === undefined
  let hasChanged = hasShrunk

  function hold(name, count) {
    const before = saved[name] ?? 0
    if (count > 0) actual[name] = count
    else delete actual[name]
    hasShrunk ||= count < before
    hasChanged ||= count !== before
  }

  async function write(held, storage) {
    const report = reportOf(storage)
    const length = Math.max(JSON.stringify(held).length + REPORT_LENGTH, MIN_FILE_LENGTH)
    await rows.set('ledger', records.encode({ held, ...JSON.parse(report) }).padEnd(length))
    saved = held
    savedReport = report
    hasShrunk = false
  }

  return {
    /** What was there when the ledger was last written, by row name. */
    expected: stored.held,
    /** What this launch finds is added to these two. */
    loss,
    unread,
    report() {
      const { dismissedUnread, offersImport } = JSON.parse(savedReport)
      return { loss, unread, dismissedUnread: isAny(unread) ? dismissedUnread : null, offersImport }
    },

    /** Takes note of how many records a row holds, or will hold at least. */
    hold,

    /** Saves the counts that fell. The row does not grow. */
    async lower(storage) {
      if (!hasShrunk) return
      const kept = Object.keys(saved).filter(name => name in actual)
      await write(Object.fromEntries(kept.map(name => [name, Math.min(saved[name], actual[name])])), storage)
    },

    async save(storage) {
      if (!hasChanged && reportOf(storage) === savedReport) return
      await write({ ...actual }, storage)
      hasChanged = false
    },
  }
}
