import { readPages } from './readPages'
import { createRecords } from './records'
import { findSeries, openRows, splitIntoRows } from './rows'
import { openSmallRows, SMALL_ROWS } from './smallRows'
import { createPageStager } from './stagePages'

export const STORED_SLICES = ['commitments', ...SMALL_ROWS]

// Rows wait in the outbox until they are written, one group after another. The order makes a kill harmless:
// damaged text is copied before its row is replaced, parts exist for as long as a page names them,
// and a check-in is logged before the record of its notification goes.
const WRITE_ORDER = ['damaged', 'version', 'parts', 'pages', 'leftovers', 'small']

const SERIES = ['page', 'part', 'damaged']
const FIXED_ROWS = ['version', ...SMALL_ROWS]

/** Reads an account's rows into state, and from then on writes the rows that a new state changes. */
export function createEngine({ keyValue, keyPrefix, userId, migrations }) {
  const rows = openRows(keyValue, keyPrefix)
  const outbox = Object.fromEntries(WRITE_ORDER.map(group => [group, new Map()]))
  let stageCommitments, stageSmallRows

  function createDamage(series) {
    const setAside = text => splitIntoRows(text).forEach(row => outbox.damaged.set(series.nextName(), row))
    return { count: 0, setAside }
  }

  async function read() {
    const names = await rows.list()
    const series = Object.fromEntries(SERIES.map(name => [name, findSeries(name, names)]))
    const texts = await rows.read([...FIXED_ROWS, ...series.page.names, ...series.part.names])
    const versionRow = texts.get('version')
    const records = createRecords(versionRow, migrations)
    const unreadable = FIXED_ROWS.find(name => texts.get(name) === undefined)
    if (unreadable) throw new Error(`The ${unreadable} row cannot be read`)

    const damage = createDamage(series.damaged)
    if (versionRow !== null && !records.isVersionKnown) damage.setAside(versionRow)
    if (versionRow !== `${records.version}`) outbox.version.set('version', `${records.version}`)

    const found = readPages({ texts, series, records, userId, damage })
    const small = openSmallRows({ texts, records, outbox, damage })
    stageCommitments = createPageStager(found, { series, records, outbox })
    stageSmallRows = small.stage
    return { ...small.state, commitments: found.commitments, storage: { damagedCount: damage.count } }
  }

  /** Calls must not overlap. What a failed one left unwritten goes out with the next. */
  async function write(state) {
    stageCommitments(state.commitments)
    stageSmallRows(state)
    for (const group of WRITE_ORDER) {
      await rows.write(outbox[group])
      outbox[group].clear()
    }
  }

  const refuse = cause => {
    const kind = cause?.kind === 'newer' ? 'newer' : 'unreadable'
    throw Object.assign(new Error(`The stored data was not opened: ${cause?.message}`), { kind, cause })
  }

  async function readDamaged() {
    const texts = await rows.read(findSeries('damaged', await rows.list()).names)
    return [...new Map([...texts, ...outbox.damaged]).values()].filter(Boolean)
  }

  return { read: () => read().catch(refuse), write, readDamaged }
}
