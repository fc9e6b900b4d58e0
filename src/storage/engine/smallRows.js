import { REFILL } from '../../domain/schedule/plan'
import { isCaptureDraft } from '../formats/captureDraft'
import { isObject } from '../formats/checks'
import { isDeletedIds, isEntitlement, isNotifications, isWordDrafts } from '../formats/otherRows'
import { validSettings } from '../formats/settings'
import { MAX_ROW_LENGTH, tryWrite } from './rows'

// This is twenty times what a commitment or a note can hold.
export const MAX_DRAFT_LENGTH = 10_000
const LOWEST_TEXT_LIMIT = 64

// These two limits keep their rows under 1 MB.
const MAX_TIME_OVERRIDES = 2000
const MAX_DELETED_IDS = 10_000

const commitmentIdsOf = list => list.map(({ commitmentId }) => commitmentId).filter(id => id !== REFILL)

// Anything can be pasted into a field, so the longest texts of a draft are cut until it fits its row.
function encodeDraft(draft, { codec }, limit = MAX_DRAFT_LENGTH) {
  const text = codec.encode(draft, (key, value) =>
    typeof value === 'string' ? value.slice(0, limit) : value,
  )
  const isShortEnough = text.length <= MAX_ROW_LENGTH || limit / 2 < LOWEST_TEXT_LIMIT
  return isShortEnough ? text : encodeDraft(draft, { codec }, Math.floor(limit / 2))
}

/*
The Redux slices that are stored whole, each in an AsyncStorage row of its own name, in the order in which they are
written. `wordDrafts` is what has been typed into reply boxes and notes, and `deleted` the ids of deleted commitments.

  isValid          checks what was stored
  salvage          takes the usable fields from it
  encode           gives the row's text
  lossName         what the user is told was reset if the row is lost. Without one, the row silently starts afresh.
  waitsForPages    the row is written only once every commitment is. So a draft stays until what it became is saved,
                   and a check-in is logged before its notification is forgotten.
  commitmentIdsIn  the commitments that the slice refers to
*/
const SLICES = {
  captureDraft: { isValid: isCaptureDraft, encode: encodeDraft, lossName: 'draft', waitsForPages: true },
  wordDrafts: {
    isValid: isWordDrafts,
    encode: encodeDraft,
    lossName: 'draft',
    waitsForPages: true,
    commitmentIdsIn: ({ replies, notes }) => Object.keys({ ...replies, ...notes }),
  },
  deleted: {
    isValid: isDeletedIds,
    encode: ({ ids }, { codec }) => codec.encode({ ids: ids.slice(-MAX_DELETED_IDS) }),
  },
  entitlement: { isValid: isEntitlement, encode: (slice, { codec }) => codec.encode(slice) },
  notifications: {
    isValid: isNotifications,
    encode: ({ scheduled, usedButtons, installId, timeOverrides }, { codec }) =>
      codec.encode({
        scheduled,
        usedButtons,
        installId,
        timeOverrides: timeOverrides.slice(0, MAX_TIME_OVERRIDES),
      }),
    waitsForPages: true,
    commitmentIdsIn: ({ scheduled = [], usedButtons = [], timeOverrides }) =>
      commitmentIdsOf([...scheduled, ...usedButtons, ...timeOverrides]),
  },
  // Format 2 kept the time overrides in the settings, so these are rewritten only after `notifications`.
  settings: {
    isValid: isObject,
    salvage: validSettings,
    encode: (settings, { codec, upgradeZone }) => codec.encode({ ...settings, upgradeZone }),
    lossName: 'settings',
  },
}

export const SMALL_ROWS = Object.keys(SLICES)

const countFields = value => Object.keys(value).length

/**
 * Reads these slices into `state`, and from then on can save those that differ from their rows. `texts` has each
 * row's text by name: null where there is no such row, and undefined where the phone failed to read it.
 */
export function openSmallRows(texts, { rows, codec, damagedText, pageCounts, phoneZone }) {
  const state = {}
  // By name: the row's `text`, the `slice` that it was made from, and whether the row `canBeReplaced` yet.
  const stored = {}

  for (const name of SMALL_ROWS) {
    const text = texts.get(name)
    const { isValid, salvage, lossName } = SLICES[name]
    const value = text && codec.decode(name, text, isValid)
    if (value) state[name] = salvage ? salvage(value) : value
    const isWhole = value && countFields(state[name]) === countFields(value)
    stored[name] = { text, canBeReplaced: text && !isWhole ? damagedText.setAside(text) : () => true }
    const isLost = text === null ? pageCounts.countsAtLaunch[name] > 0 : !isWhole
    if (isLost && lossName) pageCounts.loss.reset = [...new Set([...pageCounts.loss.reset, lossName])]
  }
  pageCounts.set('settings', texts.get('settings') === null ? 0 : 1)

  // `upgradeZone` is the time zone that was stored when the app was upgraded to format 3. Older commitments have no
  // zones and get this one as they are read, at every launch, so it must not follow the phone. The settings row keeps
  // it, but it is no setting and stays out of the store.
  const { upgradeZone = phoneZone, timeOverrides = [], ...settings } = state.settings ?? {}
  state.settings = settings
  state.notifications = {
    ...state.notifications,
    timeOverrides: state.notifications?.timeOverrides ?? timeOverrides,
  }

  /** Resolves to whether the slice is saved. */
  async function save(name, slice, arePagesSaved) {
    const row = stored[name]
    if (slice === row.slice) return true
    const { encode, waitsForPages } = SLICES[name]
    if (!row.canBeReplaced() || (waitsForPages && !arePagesSaved)) return false
    const text = encode(slice, { codec, upgradeZone })
    if (text !== row.text) {
      // A write that reports failure may still have reached the disk, so what the row holds is no longer known.
      row.text = row.slice = undefined
      if (!(await tryWrite(() => rows.set(name, text)))) return false
    }
    Object.assign(row, { text, slice })
    if (name === 'settings') pageCounts.set(name, 1)
    return true
  }

  /** Resolves to whether all are saved. One that fails holds up no other. */
  async function saveAll(slices, arePagesSaved) {
    const results = []
    for (const name of SMALL_ROWS) results.push(await save(name, slices[name], arePagesSaved))
    return results.every(Boolean)
  }

  const commitmentIds = Object.keys(state).flatMap(name => SLICES[name].commitmentIdsIn?.(state[name]) ?? [])
  return {
    state,
    upgradeZone,
    save,
    saveAll,
    commitmentIds: [...new Set(commitmentIds)],
    areSettingsReadable: texts.get('settings') !== undefined,
  }
}
