// With more changed items than this, sorting afresh is as quick.
const FEW = 32

export const compareText = (a, b) => (a < b ? -1 : Number(a > b))

/** How many items pass `test`, in a list where those come first. */
export function countLeading(sorted, test) {
  let [low, high] = [0, sorted.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (test(sorted[middle])) low = middle + 1
    else high = middle
  }
  return low
}

// What is left of each list without the items that they share at their start and at their end.
function differingParts(before, after) {
  const shorter = Math.min(before.length, after.length)
  let [start, end] = [0, 0]
  while (start < shorter && before[start] === after[start]) start++
  while (start + end < shorter && before[before.length - 1 - end] === after[after.length - 1 - end]) end++
  return [before.slice(start, before.length - end), after.slice(start, after.length - end)]
}

const itself = item => item

/**
 * Gives `sort(items, toEntry)`, which returns the items' entries in order. An answer changes one commitment among
 * thousands, so it remembers its last result and moves only what differs. `compare` must leave no ties.
 */
export function createSorter(compare) {
  let last = {}
  const placeIn = (sorted, entry) => countLeading(sorted, other => compare(other, entry) < 0)

  function update(items, toEntry) {
    const [gone, added] = toEntry === last.toEntry ? differingParts(last.items, items) : []
    if (!gone || gone.length + added.length > FEW) return items.map(toEntry).sort(compare)
    const sorted = last.sorted.slice()
    for (const entry of gone.map(toEntry)) sorted.splice(placeIn(sorted, entry), 1)
    for (const entry of added.map(toEntry)) sorted.splice(placeIn(sorted, entry), 0, entry)
    return sorted
  }

  return (items, toEntry = itself) => {
    if (items.length === 0) return []
    if (items !== last.items || toEntry !== last.toEntry)
      last = { items, toEntry, sorted: update(items, toEntry) }
    return last.sorted
  }
}
