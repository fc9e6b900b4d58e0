import { joinPage, PAGE_SIZE } from './pageFormat'
import { createParts } from './parts'
import { succeeds } from './rows'
import { countHeld, lineOf } from './pageEntries'

/**
 * Takes over the pages that `readPages` found, and writes each by itself, so that one without room holds up no
 * other. A commitment never leaves its page, so no order of writes can double or lose it.
 */
export function createPageWriter({ commitments, pages, leftovers }, { rows, series, records, ledger }) {
  const parts = createParts(leftovers, { rows, series, records })
  // A deleted commitment keeps its slot until the next launch, in case it is restored.
  const added = new Set()
  const isPlaced = id => Object.hasOwn(commitments.entities, id) || added.has(id)
  let placedIds = commitments.ids
  let settled = null

  const differs = ({ id, saved }, { entities }) =>
    id === undefined ? Boolean(saved?.isCopied) : saved?.commitment !== entities[id]
  const isGone = ({ id, saved }, { entities }) => (id === undefined ? saved?.isCopied?.() : !entities[id])
  const withoutDeleted = ({ slots }, next) => slots.map(slot => (isGone(slot, next) ? null : slot.saved))

  // Every answer asks this of every page.
  function hasDifference(slots, next) {
    for (let at = 0; at < slots.length; at++) if (differs(slots[at], next)) return true
    return false
  }

  function addSlot(id) {
    if (pages.length === 0 || pages.at(-1).slots.length >= PAGE_SIZE) {
      pages.push({ name: series.page.nextName(), slots: [] })
    }
    pages.at(-1).slots.push({ id, saved: null })
    added.add(id)
  }

  // A write that fails may still have landed, so the page is in doubt and keeps every part that it may name.
  async function write(page, entries) {
    const partsOf = list => list.flatMap(entry => entry?.partNames ?? [])
    const needed = partsOf(entries)
    const mayName = [...(page.doubtfulParts ?? partsOf(page.slots.map(slot => slot.saved))), ...needed]
    page.doubtfulParts = [...new Set(mayName)]
    const lines = entries.filter(Boolean).map(entry => lineOf(entry, records))
    await (lines.length > 0 ? rows.set(page.name, joinPage(lines)) : rows.remove([page.name]))
    page.slots.forEach((slot, index) => (slot.saved = entries[index]))
    parts.discard(page.doubtfulParts.filter(name => !needed.includes(name)))
    page.doubtfulParts = null
    ledger.hold(page.name, countHeld(entries))
  }

  async function nextEntry(slot, next) {
    if (isGone(slot, next)) return null
    if (slot.id === undefined || !differs(slot, next)) return slot.saved
    return (await parts.entryFor(next.entities[slot.id])) ?? slot.saved
  }

  async function writeIfChanged(page, entries) {
    if (page.doubtfulParts || page.slots.some((slot, index) => slot.saved !== entries[index])) {
      await write(page, entries)
    }
  }

  return {
    /** The pages that differ from these commitments. The other calls take this list. */
    changedBy(next) {
      if (next === settled) return []
      if (next.ids !== placedIds) next.ids.filter(id => !isPlaced(id)).forEach(addSlot)
      placedIds = next.ids
      return pages.filter(page => page.doubtfulParts || hasDifference(page.slots, next))
    },

    announceDeletions(changed, next) {
      for (const page of changed) ledger.hold(page.name, countHeld(withoutDeleted(page, next)))
    },

    /** Leaves every other change out, so each write shrinks its row. */
    async saveDeletions(changed, next) {
      for (const page of changed) await succeeds(() => writeIfChanged(page, withoutDeleted(page, next)))
      await parts.sweep()
    },

    /** Resolves to whether every commitment is saved. */
    async save(changed, next) {
      for (const page of changed) {
        const entries = []
        for (const slot of page.slots) entries.push(await nextEntry(slot, next))
        await succeeds(() => writeIfChanged(page, entries))
      }
      const isSwept = await parts.sweep()
      const unsettled = changed.flatMap(page => page.slots).filter(slot => differs(slot, next))
      const isInDoubt = changed.some(page => page.doubtfulParts)
      settled = unsettled.length === 0 && !isInDoubt ? next : null
      return isSwept && !isInDoubt && unsettled.every(slot => slot.id === undefined)
    },
  }
}
