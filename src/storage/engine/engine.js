import { createDamage } from './damage'
import { createLateEvents } from './lateEvents'
import { openLedger } from './pageCounts'
import { createPageWriter } from './pageWriter'
import { readPages } from './readPages'
import { createRecords } from '../formats/records'
import { findSeries, openRows, succeeds } from './rows'
import { openSmallRows, SMALL_ROWS } from './smallRows'

export const STORED_SLICES = ['commitments', 'storage', ...SMALL_ROWS]

const SERIES = ['page', 'part', 'damaged']
const FIXED_ROWS = ['version', 'ledger', ...SMALL_ROWS]

function openVersionRow(text, { rows, records, damage }) {
  if (text && !records.isVersionKnown) damage.setAside(text)
  let isSaved = text === `${records.version}`
  return async function save() {
    if (!isSaved) await rows.set('version', `${records.version}`)
    isSaved = true
  }
}

async function open({ keyValue, keyPrefix, userId, migrations, onLost, phoneZone = 'UTC' }) {
  const rows = openRows(keyValue, keyPrefix)
  const names = await rows.list()
  const series = Object.fromEntries(SERIES.map(name => [name, findSeries(name, names)]))
  const texts = await rows.read([...FIXED_ROWS, ...series.page.names, ...series.part.names])
  const records = createRecords(texts.get('version'), migrations)
  const damage = createDamage(rows, series.damaged)
  const ledger = openLedger(texts.get('ledger'), { rows, records })
  const lateEvents = createLateEvents({ records, userId })
  const parts = { rows, series, records, damage, ledger, lateEvents, userId, onLost, phoneZone }

  const saveVersion = openVersionRow(texts.get('version'), parts)
  const small = openSmallRows(texts, parts)
  const found = readPages(texts, { ...parts, upgradeZone: small.upgradeZone })
  const pages = createPageWriter(found, parts)
  // Or every row would stay in memory for as long as a commitment has events to read.
  texts.clear()

  // The order makes a kill harmless, and lets a deletion through when nothing else has room.
  async function write({ commitments, storage, ...slices }) {
    const changed = pages.changedBy(commitments)
    const hasVersion = await succeeds(saveVersion)
    pages.announceDeletions(changed, commitments)
    await ledger.lower(storage)
    await pages.saveDeletions(changed, commitments)
    if (!hasVersion) await saveVersion()
    // Until there is room for its copy, damaged text stays where it is and holds nothing else up.
    if (damage.isWaiting()) await succeeds(() => ledger.save(storage).then(damage.copy))
    const arePagesSaved = await pages.save(changed, commitments)
    const isRestSaved = await small.save(slices, arePagesSaved)
    await succeeds(() => ledger.save(storage))
    return arePagesSaved && isRestSaved
  }

  return {
    state: { ...small.state, commitments: found.commitments, storage: ledger.report() },
    isEmpty: !names.some(name => name === 'settings' || name === 'ledger' || name.startsWith('page:')),
    areSettingsReadable: small.areSettingsReadable,
    /** Ids that other rows still name, of commitments that are gone. */
    strayIds: found.isComplete ? small.ids.filter(id => !Object.hasOwn(found.commitments.entities, id)) : [],
    /** Resolves to whether all is saved. Calls must not overlap. What one left unwritten goes out with the next. */
    write: state => write(state).catch(() => false),
    readSomeEvents: lateEvents.readSome,
    keepDamaged: damage.adopt,
    readDamaged() {
      lateEvents.readSome(Infinity)
      return damage.readAll()
    },
  }
}

export function refusal(cause) {
  const kind = cause?.kind === 'newer' ? 'newer' : 'unreadable'
  return Object.assign(new Error(`The stored data was not opened: ${cause?.message}`), { kind, cause })
}

/**
 * Reads an account's rows into `state`, and from then on can `write` the rows that a new state changes.
 * With `onLost` it may leave events for later, and calls it with the id of a commitment whose events prove damaged.
 */
export const openEngine = options => open(options).catch(cause => Promise.reject(refusal(cause)))
