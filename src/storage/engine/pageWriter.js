import { countCommitments, encodePage, PAGE_SIZE, spanOver } from './pageFormat'
import { layOut } from './parts'
import { tryWrite } from './rows'

/*
Writes the commitments. A page is an AsyncStorage row with one commitment on each line, and a long commitment is in
further rows, its parts. pageFormat.js shows how pages, entries and lines look in memory. Here `commitments` is always
the store's slice, `{ ids, entities }`.
*/

const partNamesOf = lines => lines.flatMap(line => line?.partNames ?? [])
const storedLinesOf = page => page.entries.map(entry => entry.line)

const needsWriting = ({ id, line }, commitments) =>
  id === undefined ? Boolean(line?.dropCheck) : line?.commitment !== commitments.entities[id]

const isToBeDropped = ({ id, line }, commitments) =>
  id === undefined ? line?.dropCheck?.(commitments) : !commitments.entities[id]

const linesAfterDeletions = (page, commitments) =>
  page.entries.map(entry => (isToBeDropped(entry, commitments) ? null : entry.line))

// Every save runs this on every page, and on Hermes a plain loop is much quicker than `some`.
function hasEntryToWrite({ entries }, commitments) {
  for (let index = 0; index < entries.length; index++)
    if (needsWriting(entries[index], commitments)) return true
  return false
}

/**
 * Keeps the pages that `readPages` found in line with the store. Each page is written by itself, so one that has no
 * room holds up no other. A commitment never leaves its page, so no order of writes can double or lose it.
 */
export function createPageWriter(found, { rows, pageRows, partRows, codec, pageCounts }) {
  // `unusedParts` maps the name of each part that no line needs to a function that tells whether it may go yet.
  // `rows` writes, while `pageRows` and `partRows` only hand out new names.
  const { pages, unusedParts } = found
  // A deleted commitment keeps its entry until the next launch, so that it returns to the same page if imported.
  const idsWithEntry = new Set(found.commitments.ids)
  let lastIds = found.commitments.ids
  let lastSavedCommitments = null

  function addEntry(id) {
    if (pages.length === 0 || pages.at(-1).entries.length >= PAGE_SIZE) {
      pages.push({ name: pageRows.nextName(), entries: [] })
    }
    pages.at(-1).entries.push({ id, line: null })
    idsWithEntry.add(id)
  }

  const markUnused = partNames => partNames.forEach(name => unusedParts.set(name, () => true))

  const removeUnusedParts = () =>
    tryWrite(async () => {
      const names = [...unusedParts.keys()].filter(name => unusedParts.get(name)())
      if (names.length > 0) await rows.remove(names)
      names.forEach(name => unusedParts.delete(name))
    })

  // The line for a commitment, or null if it needs parts and they find no room. New parts take new names, so the old
  // ones stay whole until the page no longer names them.
  async function prepareLine(commitment, storedLine) {
    const { text, parts, isCutBetweenEvents } = layOut(commitment, storedLine, codec)
    if (!parts) return { commitment, partNames: [], span: spanOver(text) }
    const namedParts = parts.map(part => ({ ...part, name: part.name ?? partRows.nextName() }))
    const newParts = namedParts.filter(part => part.text)
    const arePartsWritten = await tryWrite(async () => {
      for (const part of newParts) await rows.set(part.name, part.text)
    })
    const partNames = namedParts.map(({ name }) => name)
    if (arePartsWritten)
      return { commitment, partNames, isCutBetweenEvents, span: spanOver(JSON.stringify(partNames)) }
    markUnused(newParts.map(({ name }) => name))
    await removeUnusedParts()
    return null
  }

  async function nextLineOf(entry, commitments) {
    if (isToBeDropped(entry, commitments)) return null
    if (entry.id === undefined || !needsWriting(entry, commitments)) return entry.line
    return (await prepareLine(commitments.entities[entry.id], entry.line)) ?? entry.line
  }

  // A write that reports failure may still have reached the disk. So until one succeeds, the page keeps in
  // `partsInDoubt` every part that its old or its new lines name.
  async function writePage(page, lines) {
    const storedLines = storedLinesOf(page)
    if (!page.partsInDoubt && lines.every((line, index) => line === storedLines[index])) return
    const neededParts = partNamesOf(lines)
    page.partsInDoubt = [...new Set([...(page.partsInDoubt ?? partNamesOf(storedLines)), ...neededParts])]
    const present = lines.filter(Boolean)
    await (present.length > 0 ? rows.set(page.name, encodePage(present, codec)) : rows.remove([page.name]))
    page.entries.forEach((entry, index) => (entry.line = lines[index]))
    markUnused(page.partsInDoubt.filter(name => !neededParts.includes(name)))
    page.partsInDoubt = null
    pageCounts.set(page.name, countCommitments(lines))
  }

  /** The steps that save these commitments. The engine runs them in this order, with other writes in between. */
  function stepsToSave(commitments) {
    if (commitments.ids !== lastIds) commitments.ids.filter(id => !idsWithEntry.has(id)).forEach(addEntry)
    lastIds = commitments.ids
    const isChanged = page => page.partsInDoubt || hasEntryToWrite(page, commitments)
    const changedPages = commitments === lastSavedCommitments ? [] : pages.filter(isChanged)

    return {
      /** Comes first, so that a deletion never looks like a loss if the app is killed before the counts are saved. */
      lowerCounts() {
        for (const page of changedPages)
          pageCounts.set(page.name, countCommitments(linesAfterDeletions(page, commitments)))
      },

      /** Leaves out every other change, so that no row grows. */
      async saveDeletions() {
        for (const page of changedPages)
          await tryWrite(() => writePage(page, linesAfterDeletions(page, commitments)))
        await removeUnusedParts()
      },

      /** Resolves to whether every commitment is saved and every unused part removed. A damaged line may stay. */
      async saveChanges() {
        for (const page of changedPages) {
          const lines = []
          for (const entry of page.entries) lines.push(await nextLineOf(entry, commitments))
          await tryWrite(() => writePage(page, lines))
        }
        const arePartsRemoved = await removeUnusedParts()
        const unwritten = changedPages
          .flatMap(page => page.entries)
          .filter(entry => needsWriting(entry, commitments))
        const arePagesWritten = !changedPages.some(page => page.partsInDoubt)
        lastSavedCommitments = arePagesWritten && unwritten.length === 0 ? commitments : null
        return arePartsRemoved && arePagesWritten && unwritten.every(entry => entry.id === undefined)
      },
    }
  }

  return { stepsToSave }
}
