import { advance } from '../domain/commitment/lifecycle'
import { create } from '../domain/commitment/editing'
import { catchUp } from '../domain/schedule/checkins'
import { toIso, toMs } from '../domain/time'

export const NOW = toMs('2027-01-06T10:00:00Z')

let lastId = 0
export const newId = () => `id-${++lastId}`

export const iso = text => toIso(toMs(text))

export const settingsWith = overrides => ({
  notificationsOn: true,
  lockPreview: 'hidden',
  quietStart: null,
  quietEnd: null,
  timezone: 'Europe/London',
  ...overrides,
})

const NO_OVERRIDES = []

/** The context that the rules take, at a time given in ms or as ISO text. */
export const contextAt = (time, settings) => ({
  now: typeof time === 'string' ? toMs(time) : time,
  settings: settingsWith(settings),
  notifies: true,
  timeOverrides: NO_OVERRIDES,
  newId,
})

/** For `catchUp`: notifications of this kind that the phone showed at these times (ms or ISO text). */
export const shownAt = (times, kind = 'nudge', round = null) => ({
  shown: times.map(time => ({ kind, round, fireAt: typeof time === 'string' ? iso(time) : toIso(time) })),
})

export function aCommitment({ dueAt = '2027-01-07T10:00Z', ...fields } = {}, createdAt = NOW) {
  const defaults = { userId: 'user-1', rawText: 'Send the proposal', leadMin: 0, source: 'manual' }
  return create({ ...defaults, dueAt: iso(dueAt), ...fields }, contextAt(createdAt))
}

export const DAILY = { unit: 'day', every: 1 }
export const FRIDAYS = { unit: 'week', every: 1, weekdays: [5] }

/** The commitment as the app finds it at a time, with no notification shown. */
export const openedAt = (commitment, time, settings) => catchUp(commitment, {}, contextAt(time, settings))

/** Applies an action at a time. It names the round that is then the present one, unless it names another. */
export function answeredAt(commitment, time, action, settings) {
  const current = openedAt(commitment, time, settings)
  return advance(current, { round: current.round, ...action }, contextAt(time, settings))
}
