import { REFILL } from '../../domain/schedule/plan'
import { MAX_ROW_LENGTH, succeeds } from './rows'
import { isCaptureDraft } from '../formats/captureDraft'
import { isObject } from '../formats/checks'
import { isEntitlement, isNotifications, isWordDrafts } from '../formats/otherRows'
import { soundSettings } from '../formats/settings'

// Twenty times what a commitment or a note can hold, and more pins than there can be notifications.
export const MAX_DRAFT_LENGTH = 10_000
const MAX_PINS = 2000
const SHORTEST_CUT = 64

const idsOf = list => list.map(({ commitmentId }) => commitmentId).filter(id => id !== REFILL)

/*
Slices that are one record each, in a row of the same name.
`loss` names what the user is told was reset; the others are rebuilt at each launch.
A row that `followsPages` waits for the commitments: a draft stays until what it became is saved, and a
check-in is logged before the record of its notification goes.
*/
const SLICES = {
  captureDraft: { isSound: isCaptureDraft, loss: 'draft', followsPages: true },
  wordDrafts: {
    isSound: isWordDrafts,
    loss: 'draft',
    followsPages: true,
    idsIn: ({ replies, notes }) => Object.keys({ ...replies, ...notes }),
  },
  entitlement: { isSound: isEntitlement },
  notifications: {
    isSound: isNotifications,
    followsPages: true,
    pick: ({ scheduled, usedButtons, installId, timeOverrides = [] }) => ({
      scheduled,
      usedButtons,
      installId,
      timeOverrides: timeOverrides.slice(0, MAX_PINS),
    }),
    idsIn: ({ scheduled = [], usedButtons = [], timeOverrides }) =>
      idsOf([...scheduled, ...usedButtons, ...timeOverrides]),
  },
  // The settings come last, since those of format 2 hold the time overrides until `notifications` has them.
  settings: {
    isSound: isObject,
    salvage: soundSettings,
    loss: 'settings',
    pick: (settings, upgradeZone) => ({ ...settings, upgradeZone }),
  },
}

export const SMALL_ROWS = Object.keys(SLICES)

const whole = value => value
const sizeOf = value => Object.keys(value).length

// Anything can be pasted into a field. The longest texts are cut until the record fits its row.
function encodeToFit(value, records, limit = MAX_DRAFT_LENGTH) {
  const text = records.encode(value, (key, item) => (typeof item === 'string' ? item.slice(0, limit) : item))
  const isDone = text.length <= MAX_ROW_LENGTH || limit / 2 < SHORTEST_CUT
  return isDone ? text : encodeToFit(value, records, Math.floor(limit / 2))
}

/** Reads these slices from `texts` into `state`. `save` then writes those that differ from their rows. */
export function openSmallRows(texts, { rows, records, damage, ledger, phoneZone }) {
  const state = {}
  const saved = {}

  for (const name of SMALL_ROWS) {
    const text = texts.get(name)
    const { isSound, salvage = whole, loss } = SLICES[name]
    const value = text && records.decode(name, text, isSound)
    if (value) state[name] = salvage(value)
    const isWhole = value && sizeOf(state[name]) === sizeOf(value)
    saved[name] = { text, isCopied: text && !isWhole ? damage.setAside(text) : () => true }
    const isLost = text === null ? ledger.expected[name] > 0 : !isWhole
    if (isLost && loss) ledger.loss.reset = [...new Set([...ledger.loss.reset, loss])]
    if (name === 'settings') ledger.hold(name, text === null ? 0 : 1)
  }

  const { upgradeZone = phoneZone, timeOverrides = [], ...settings } = state.settings ?? {}
  state.settings = settings
  state.notifications = { timeOverrides, ...state.notifications }

  async function saveRow(name, value, arePagesSaved) {
    const row = saved[name]
    if (value === row.value) return true
    const { pick = whole, followsPages } = SLICES[name]
    if (!row.isCopied() || (followsPages && !arePagesSaved)) return false
    const text = encodeToFit(pick(value, upgradeZone), records)
    if (text !== row.text) {
      row.text = row.value = undefined
      if (!(await succeeds(() => rows.set(name, text)))) return false
    }
    Object.assign(row, { text, value })
    if (name === 'settings') ledger.hold(name, 1)
    return true
  }

  /** Resolves to whether all are saved. One that fails holds up no other. */
  async function save(slices, arePagesSaved) {
    const results = []
    for (const name of SMALL_ROWS) results.push(await saveRow(name, slices[name], arePagesSaved))
    return results.every(Boolean)
  }

  const ids = Object.keys(state).flatMap(name => SLICES[name].idsIn?.(state[name]) ?? [])
  return {
    state,
    upgradeZone,
    save,
    ids: [...new Set(ids)],
    areSettingsReadable: texts.get('settings') !== undefined,
  }
}
