import { isCaptureDraft } from './shapes/captureDraft'
import { isObject } from './shapes/checks'
import { isEntitlement, isNotifications } from './shapes/rebuilt'
import { soundSettings } from './shapes/settings'
import { isWordDrafts } from './shapes/wordDrafts'

// Slices that are one record each, in a row of the same name.
// The last two are rebuilt at each launch, so damage to them loses nothing that the user should hear of.
const SLICES = {
  settings: { isSound: isObject, salvage: soundSettings, isLoss: true },
  captureDraft: { isSound: isCaptureDraft },
  wordDrafts: { isSound: isWordDrafts },
  entitlement: { isSound: isEntitlement },
  notifications: {
    isSound: isNotifications,
    pick: ({ scheduled, usedButtons, installId }) => ({ scheduled, usedButtons, installId }),
  },
}

export const SMALL_ROWS = Object.keys(SLICES)

const whole = value => value
const sizeOf = value => Object.keys(value).length

/** Reads these slices from `texts`. `stage` then puts those that differ from their rows in the outbox. */
export function openSmallRows({ texts, records, outbox, damage }) {
  const state = {}
  const staged = {}

  for (const name of SMALL_ROWS) {
    const text = (staged[name] = texts.get(name))
    if (text === null) continue
    const { isSound, salvage = whole, isLoss } = SLICES[name]
    const value = records.decode(name, text, isSound)
    if (value) state[name] = salvage(value)
    if (value && sizeOf(state[name]) === sizeOf(value)) continue
    damage.setAside(text)
    if (isLoss) damage.count += 1
  }

  function stage(next) {
    for (const name of SMALL_ROWS) {
      const { pick = whole } = SLICES[name]
      const text = records.encode(pick(next[name]))
      if (text !== staged[name]) outbox.small.set(name, (staged[name] = text))
    }
  }

  return { state, stage }
}
