import { encodeCommitment, joinPage, lineFor, MAX_LINE_LENGTH, PAGE_SIZE } from './pageFormat'
import { splitIntoRows } from './rows'

/**
 * Takes over what `readPages` found. The function returned puts the pages that differ from the given
 * commitments in the outbox. A commitment never leaves its page, so no order of writes can double or lose it.
 */
export function createPageStager({ commitments, pages, leftovers }, { series, records, outbox }) {
  let staged = commitments
  // A deleted commitment keeps its place until the next launch, in case it is restored.
  const places = new Map()
  for (const page of pages) {
    for (const slot of page.slots) if (slot.commitment) places.set(slot.commitment.id, { page, slot })
  }

  function discardPart(name) {
    outbox.parts.delete(name)
    outbox.leftovers.set(name, null)
  }

  // Parts always take new names, so the old ones stay whole until the page names the new.
  function addPart(text) {
    const name = series.part.nextName()
    outbox.parts.set(name, text)
    return name
  }

  function linesOf(slot) {
    if (slot.partNames.length === 0) {
      if (!slot.commitment) return []
      const text = encodeCommitment(slot.commitment, records)
      if (text.length <= MAX_LINE_LENGTH) return [text]
      slot.partNames = splitIntoRows(text).map(addPart)
    }
    return [lineFor(slot.partNames)]
  }

  function addPlace(id) {
    if (pages.length === 0 || pages.at(-1).slots.length >= PAGE_SIZE) {
      pages.push({ name: series.page.nextName(), slots: [] })
    }
    const place = { page: pages.at(-1), slot: { partNames: [] } }
    place.page.slots.push(place.slot)
    places.set(id, place)
    return place
  }

  function put({ page, slot }, commitment) {
    if (slot.commitment === commitment) return
    slot.partNames.forEach(discardPart)
    Object.assign(slot, { commitment, partNames: [] })
    page.isStale = true
  }

  leftovers.forEach(discardPart)

  return next => {
    if (next.ids !== staged.ids) next.ids.filter(id => !places.has(id)).forEach(addPlace)
    if (next.entities !== staged.entities) places.forEach((place, id) => put(place, next.entities[id]))
    staged = next
    for (const page of pages.filter(({ isStale }) => isStale)) {
      outbox.pages.set(page.name, joinPage(page.slots.flatMap(linesOf)))
      page.isStale = false
    }
  }
}
