import { addDays } from 'commitment-reader/repeatDates'
import { MINUTE, toIso } from '../time'
import { isRoundId, roundIdBefore } from './patterns'
import {
  answerTo,
  atRound,
  checkinByPattern,
  closesRound,
  fieldsOfEndedSeries,
  nextRoundOf,
  openRoundIdAfter,
  takeoverTime,
} from './rounds'
import { isRepeating } from './state'

// Which round (occurrence) of a repeating commitment is the present one. A round's id is its original date.

// The latest round whose check-in, by its pattern, has come. Null before the first.
function latestRoundByClock(commitment, now, zone) {
  const { leadMin } = commitment
  // The date in UTC is within a day of the date in any zone.
  let id = roundIdBefore(commitment, addDays(toIso(now + leadMin * MINUTE).slice(0, 10), 2))
  while (id && checkinByPattern(commitment, id, zone) > now) id = roundIdBefore(commitment, id)
  return id
}

// The latest round that has been asked about or acted on. Only Reopen can go back behind it.
function latestRoundByEvents(commitment, now) {
  const nowIso = toIso(now)
  const past = commitment.events.filter(({ at }) => at <= nowIso)
  const reopenIndex = past.findLastIndex(({ kind }) => kind === 'reopened')
  const dates = past.slice(Math.max(0, reopenIndex)).flatMap(({ round }) => round ?? [])
  // An edit under a clock that was set back can take a date that has events off the pattern.
  return dates.sort().findLast(date => isRoundId(commitment, date))
}

/** The id of the round that is the present one at `now`, or null if the last round has its answer. */
export function presentRoundId(commitment, now, zone) {
  const reached = [latestRoundByClock(commitment, now, zone), latestRoundByEvents(commitment, now)]
  const id = [commitment.patterns[0].start, ...reached].filter(Boolean).sort().at(-1)
  const openId = answerTo(commitment, id) ? openRoundIdAfter(commitment, id) : id
  // The next round can have been moved to before the time of its pattern.
  const round = openId && atRound(commitment, openId, zone)
  return round && takeoverTime(round, zone) <= now ? nextRoundOf(round, zone).round : openId
}

/** Works a repeating commitment's fields out again from its events, as after joining those of two phones. */
export function withPresentRound(commitment, { now, settings: { timezone } }) {
  if (!isRepeating(commitment)) return commitment
  const ending = commitment.events.findLast(({ changes }) => changes?.resolvedAt)
  const isEnded = Boolean(ending?.changes.resolvedAt.to)
  const id = !isEnded && presentRoundId(commitment, now, timezone)
  if (id) return { ...atRound(commitment, id, timezone), resolvedAt: null }
  const last = isEnded ? ending : commitment.events.findLast(closesRound)
  return { ...atRound(commitment, last.round, timezone), ...fieldsOfEndedSeries(commitment, last.at) }
}
