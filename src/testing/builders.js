import { create } from '../domain/commitment/lifecycle'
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
  pinned: [],
  ...overrides,
})

/** The context that the rules take, at a time given in ms or as ISO text. */
export const contextAt = (time, settings) => ({
  now: typeof time === 'string' ? toMs(time) : time,
  settings: settingsWith(settings),
  notifies: true,
  newId,
})

/** For `catchUp`: notifications of this kind that the phone showed at these times (ms or ISO text). */
export const firedAt = (times, kind = 'again') => ({
  fired: times.map(time => ({ kind, fireAt: typeof time === 'string' ? iso(time) : toIso(time) })),
})

export function aCommitment({ dueAt = '2027-01-07T10:00Z', ...fields } = {}, createdAt = NOW) {
  const defaults = { userId: 'user-1', rawText: 'Send the proposal', leadMin: 0, source: 'manual' }
  return create({ ...defaults, dueAt: iso(dueAt), ...fields }, contextAt(createdAt))
}
