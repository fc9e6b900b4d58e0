import { isAnyMissing } from '../../redux/StorageSlice'
import { createCodec } from '../formats/codec'
import { MIGRATIONS } from '../formats/migrations'
import { createDamagedText } from './damagedText'
import { createLazyEvents } from './lazyEvents'
import { openPageCounts, PAGE_COUNTS_ROW } from './pageCounts'
import { createPageWriter } from './pageWriter'
import { readPages } from './readPages'
import { numberedRows, openRows, tryWrite } from './rows'
import { openSmallRows, SMALL_ROWS } from './smallRows'

/*
The engine turns one account's state into AsyncStorage rows and back. Commitments go into pages, which are rows of up
to 16 each (pageFormat.js), and every other slice has a row of its own (smallRows.js). A kill, in these files, is the
system ending the app without warning, which can happen between any two writes.
*/

export const STORED_SLICES = ['commitments', 'storage', ...SMALL_ROWS]

// The `version` row makes an older release refuse the data, where it would take newer values for damage.
function openVersionRow(text, { rows, codec, damagedText }) {
  if (text && !codec.isVersionRowValid) damagedText.setAside(text)
  let isSaved = text === `${codec.version}`
  return async function saveVersion() {
    if (!isSaved) await rows.set('version', `${codec.version}`)
    isSaved = true
  }
}

// Each write sets one row. This order makes a kill harmless, and lets a deletion through when nothing else has room.
// Resolves to whether everything is saved.
async function writeInOrder({ commitments, storage, ...slices }, writers) {
  const { saveVersion, pageWriter, pageCounts, damagedText, smallRows } = writers
  const pages = pageWriter.stepsToSave(commitments)

  // 1. The version goes before anything in the new format. If it has no room, it is tried again in step 5.
  const isVersionSaved = await tryWrite(saveVersion)

  // 2. The ids of deleted commitments go before the deletions, so that an import never takes one for new.
  if (isVersionSaved) await smallRows.save('deleted', slices.deleted)

  // 3. Counts fall before their pages do, so that a deletion never looks like a loss.
  pages.lowerCounts()
  await pageCounts.saveFallenCounts(storage)

  // 4. Deletions only shrink rows, so they fit when storage is full, and they make room for the rest.
  await pages.saveDeletions()

  // 5. Without the version, nothing more may be written.
  await saveVersion()

  // 6. The notice of a loss is saved, and then the damaged text is copied. Until then the text stays where it is.
  if (damagedText.hasCopiesToWrite())
    await tryWrite(() => pageCounts.save(storage).then(damagedText.writeCopies))

  // 7. Each changed page: its new parts, then the page, and then its old parts are removed.
  const arePagesSaved = await pages.saveChanges()

  // 8. The other rows, some of which wait until every page is saved.
  const areSmallRowsSaved = await smallRows.saveAll(slices, arePagesSaved)

  // 9. Counts rise only after their pages have.
  await tryWrite(() => pageCounts.save(storage))
  return arePagesSaved && areSmallRowsSaved
}

async function open({ keyValue, keyPrefix, userId, phoneZone = 'UTC', migrations = MIGRATIONS, onLost }) {
  const rows = openRows(keyValue, keyPrefix)
  const names = await rows.list()
  const [pageRows, partRows, damagedRows] = ['page', 'part', 'damaged'].map(kind => numberedRows(kind, names))
  const texts = await rows.read([
    'version',
    PAGE_COUNTS_ROW,
    ...SMALL_ROWS,
    ...pageRows.names,
    ...partRows.names,
  ])

  const codec = createCodec(texts.get('version'), migrations)
  const damagedText = createDamagedText(rows, damagedRows)
  const pageCounts = openPageCounts(texts.get(PAGE_COUNTS_ROW), { rows, codec })
  const context = { rows, pageRows, partRows, codec, damagedText, pageCounts, userId }

  const saveVersion = openVersionRow(texts.get('version'), context)
  const smallRows = openSmallRows(texts, { ...context, phoneZone })
  const { upgradeZone } = smallRows
  const lazyEvents = createLazyEvents({ codec, userId, upgradeZone })
  const found = readPages(texts, { ...context, upgradeZone, lazyEvents, onLost })
  const writers = {
    saveVersion,
    pageWriter: createPageWriter(found, context),
    pageCounts,
    damagedText,
    smallRows,
  }
  // The getters of lazy events keep this Map alive, and with it the text of every row.
  texts.clear()

  const isGone = id => !Object.hasOwn(found.commitments.entities, id)
  return {
    state: { ...smallRows.state, commitments: found.commitments, storage: pageCounts.storageSlice() },
    isEmpty: pageRows.names.length === 0 && !names.includes('settings') && !names.includes(PAGE_COUNTS_ROW),
    areSettingsReadable: smallRows.areSettingsReadable,
    /** Ids that drafts or notifications still name, of commitments that are gone. */
    strayIds: isAnyMissing(pageCounts.unreadable) ? [] : smallRows.commitmentIds.filter(isGone),
    /** Resolves to whether all is saved. Calls must not overlap. The next call writes what this one could not. */
    write: state => writeInOrder(state, writers).catch(() => false),
    lazyEvents,
    keepDamaged: damagedText.setAsideIfNew,
    readDamaged() {
      lazyEvents.read(Infinity)
      return damagedText.readAll()
    },
  }
}

/** The error with which stored data is refused. Its `kind` is 'newer' or 'unreadable'. */
export function notOpenedError(cause) {
  const kind = cause?.kind === 'newer' ? 'newer' : 'unreadable'
  return Object.assign(new Error(`The stored data was not opened: ${cause?.message}`), { kind, cause })
}

/**
 * Reads an account's rows into `state`, and from then on can `write` the rows that a new state changes.
 * `phoneZone` stands in for the stored zone where the settings are missing or damaged.
 * With `onLost` it may leave events for later, and calls it with the id of a commitment whose events prove damaged.
 */
export const openEngine = options => open(options).catch(cause => Promise.reject(notOpenedError(cause)))
