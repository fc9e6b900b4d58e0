import { countCommitments, spansOfLines } from './pageFormat'
import { createLineReader } from './readLines'
import { isUnreadable } from './rows'

/*
The launch's pass over the pages, which are the AsyncStorage rows that hold the commitments, one a line (see
pageFormat.js). It finds out what is lost by comparing each page with its stored count (see pageCounts.js).
*/

// Below about 500 commitments, reading and checking everything at once takes no time that anyone would notice.
export const MIN_PAGES_FOR_LAZY_EVENTS = 32

// Compares a page's lines with its stored count, adds what is missing to the loss, and tells whether there was any.
function countLoss(name, lines, pageCounts) {
  const count = countCommitments(lines)
  const validLines = count + lines.filter(line => line.isDuplicate).length
  const hasDamagedLine = validLines < lines.length
  const missing = Math.max((pageCounts.countsAtLaunch[name] ?? 0) - validLines, 0)
  pageCounts.loss.count += missing
  pageCounts.loss.isUncounted ||= hasDamagedLine && missing === 0
  pageCounts.set(name, count)
  return missing > 0 || hasDamagedLine
}

// A page that cannot be read may come back at the next launch, so it keeps its count and is not a loss.
function countUnreadable(name, pageCounts) {
  const count = pageCounts.countsAtLaunch[name] ?? 0
  pageCounts.unreadable.count += count
  pageCounts.unreadable.isUncounted ||= count === 0
  pageCounts.set(name, count)
}

/**
 * Reads every page in `texts`, and adds what is lost or unreadable to the page counts. Returns the `commitments` for
 * the store, the `pages` that hold them, and `unusedParts`: a Map from each part row that no line names to a function
 * that tells whether it may be removed yet.
 */
export function readPages(texts, context) {
  const { pageRows, partRows, damagedText, pageCounts, onLost } = context
  const { commitments, read, readWithLazyEvents } = createLineReader(texts, context)
  const canBeLazy = Boolean(onLost) && pageRows.names.length >= MIN_PAGES_FOR_LAZY_EVENTS

  function readPage(name) {
    const spans = spansOfLines(texts.get(name))
    // A page that differs from its count is checked in full now. Damage found later would be counted a second time.
    const isLazy = canBeLazy && spans.length === pageCounts.countsAtLaunch[name]
    return { name, entries: spans.map(isLazy ? readWithLazyEvents : read) }
  }

  const unreadableNames = pageRows.names.filter(name => isUnreadable(texts, name))
  const pages = pageRows.names.filter(name => !isUnreadable(texts, name)).map(readPage)
  if (unreadableNames.length > 0 && pages.length === 0) throw new Error('No commitments can be read')
  unreadableNames.forEach(name => countUnreadable(name, pageCounts))

  const vanishedPages = Object.keys(pageCounts.countsAtLaunch)
    .filter(name => pageRows.includes(name) && !texts.has(name))
    .map(name => ({ name, entries: [] }))
  const linesOf = page => page.entries.map(entry => entry.line)
  const hasLoss = [...pages, ...vanishedPages]
    .map(page => countLoss(page.name, linesOf(page), pageCounts))
    .includes(true)

  // If the app was killed during a write, there are parts that no line names, and they can go. After a loss they may be
  // all that is left of a commitment, so they are set aside first. While a page is unreadable it may name any of them,
  // so all stay.
  function findUnusedParts() {
    if (unreadableNames.length > 0 || partRows.names.length === 0) return []
    const named = new Set(pages.flatMap(linesOf).flatMap(line => line.partNames))
    return partRows.names
      .filter(name => !named.has(name) && !isUnreadable(texts, name))
      .map(name => [name, hasLoss ? damagedText.setAside(texts.get(name)) : () => true])
  }

  return { commitments, pages, unusedParts: new Map(findUnusedParts()) }
}
