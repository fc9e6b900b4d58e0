import { addDays, countRoundsBefore, dateOfRound, firstMatchFrom } from 'commitment-reader/repeatDates'
import { inZone, timeOfDayOf, toMs } from '../time'
import { dateOf, dueOf, isAhead, isSameDue } from './due'
import { DAY_MIN, leadFor } from './lead'
import {
  dueByPattern,
  firstIndexAhead,
  patternFrom,
  patternOf,
  patternsBefore,
  roundIdAfter,
  roundIdAt,
  roundIdBefore,
} from './patterns'
import { isRepeating } from './state'

/*
A repeat as Capture, Confirm and Edit hold it (see reader/repeatDates.js), and the patterns that it becomes.
A `form` is { dueAt, dueDay, leadMin, repeat }. Its due gives the time of day, and the date from which to start.
Where a function takes a `commitment`, that is the one being edited, and is absent for a new one.
*/

export const MAX_INTERVAL = 999
export const MAX_COUNT = 9999

const UNITS = ['day', 'week', 'month', 'year']
const SHORTEST_DAYS = { day: 1, month: 28, year: 365 }

const isBetween = (value, low, high) => Number.isInteger(value) && value >= low && value <= high
const isWeekday = value => isBetween(value, 1, 7)
const isDate = value => /^\d{4}-\d\d-\d\d$/.test(value) && addDays(value, 0) === value

function isDayOfMonth({ monthDay, nth, weekday }) {
  if (nth == null) return monthDay === -1 || isBetween(monthDay, 1, 31)
  return (nth === -1 || isBetween(nth, 1, 4)) && isWeekday(weekday)
}

/** What makes a repeat impossible on any dates: 'interval', 'noWeekday', 'dayOfMonth', 'count' or 'until'. Or null. */
export function flawIn(repeat) {
  const { unit, every, weekdays, count, until } = repeat
  if (!UNITS.includes(unit) || !isBetween(every, 1, MAX_INTERVAL)) return 'interval'
  if (unit === 'week' && !(weekdays?.length > 0 && weekdays.every(isWeekday))) return 'noWeekday'
  if (unit === 'month' && !isDayOfMonth(repeat)) return 'dayOfMonth'
  if (count != null && !isBetween(count, 1, MAX_COUNT)) return 'count'
  return until != null && !isDate(until) ? 'until' : null
}

/** Only the keys that apply, in one order, so that two repeats which mean the same are the same as JSON. */
export function tidyRepeat({ unit, every, weekdays, monthDay, nth, weekday, until, count }) {
  const days = {
    week: () => ({ weekdays: [...new Set(weekdays)].sort() }),
    month: () => (nth == null ? { monthDay } : { nth, weekday }),
    year: () => monthDay === 29 && { monthDay },
  }
  return { unit, every, ...days[unit]?.(), ...(until ? { until } : count && { count }) }
}

export const isSameRepeat = (a, b) =>
  JSON.stringify(a && tidyRepeat(a)) === JSON.stringify(b && tidyRepeat(b))

/** The repeat that holds from the present round on, with a `count` that includes that round. Null for a one-off. */
export function repeatOf(commitment) {
  if (!isRepeating(commitment)) return null
  const pattern = commitment.patterns.at(-1)
  if (pattern.endsBefore)
    return tidyRepeat({ ...pattern, until: roundIdBefore(commitment, pattern.endsBefore) })
  const rest = patternFrom(pattern, countRoundsBefore(pattern, commitment.round))
  // After an edit, the present round can still belong to the pattern before.
  for (let id = commitment.round; rest.count && id < rest.start; id = roundIdAfter(commitment, id))
    rest.count++
  return tidyRepeat(rest)
}

/** The fewest days that can lie between two rounds. */
export function shortestGapInDays(repeat) {
  const { unit, every, weekdays } = tidyRepeat(repeat)
  if (unit !== 'week') return every * SHORTEST_DAYS[unit]
  const following = [...weekdays.slice(1), weekdays[0] + 7 * every]
  return Math.min(...weekdays.map((weekday, index) => following[index] - weekday))
}

/** A lead as long as the gap would ask about the next round before this one is due. */
export const fitsLead = (repeat, leadMin) => !repeat || leadMin < shortestGapInDays(repeat) * DAY_MIN

/** The default lead for a new commitment, or 0 where that does not fit its repeat. */
export const defaultLeadFor = (repeat, { defaultLeadMin }) =>
  (repeat && flawIn(repeat)) || fitsLead(repeat, defaultLeadMin) ? defaultLeadMin : 0

// The series that a form means, before the rounds that have passed are taken off its start.
function seriesOf(form, commitment, now, zone) {
  const repeat = tidyRepeat(form.repeat)
  if (commitment && isRepeating(commitment) && isSameDue(form, commitment)) {
    // An untouched due must not pass the time of one moved round on to all.
    const { time, zone: patternZone } = commitment.patterns.at(-1)
    const isOnPattern = firstMatchFrom(repeat, commitment.round) === commitment.round
    const start = isOnPattern
      ? commitment.round
      : firstMatchFrom(repeat, inZone(now, patternZone).toISODate())
    return { ...repeat, start, time, zone: patternZone, endsBefore: null }
  }
  const time = form.dueDay ? null : timeOfDayOf(inZone(toMs(form.dueAt), zone))
  return { ...repeat, start: firstMatchFrom(repeat, dateOf(form, zone)), time, zone, endsBefore: null }
}

/** Whether the user has moved the present round away from its pattern. */
export function isRoundMoved(commitment, zone) {
  const { round } = commitment
  return !isSameDue(commitment, dueByPattern(patternOf(commitment, round), round, zone))
}

/**
 * What a form with a sound repeat makes of a commitment: `{ patterns, round, keepsRound }`, or null if it leaves no round.
 * The first round is the first match that is still ahead. A present round that is overdue or was moved stays as it
 * is unless the form changes its due, and the new pattern then follows it.
 */
export function planRounds(form, commitment, now, zone) {
  const { count, ...series } = seriesOf(form, commitment, now, zone)
  if (series.unit === 'year' && !/02-2[89]$/.test(series.start)) delete series.monthDay
  const { patterns = [], round = null } = commitment ?? {}
  const keepsRound =
    round !== null &&
    isSameDue(form, commitment) &&
    (isRoundMoved(commitment, zone) || !isAhead(commitment, now, zone))
  const earlier = round === null ? patterns : patternsBefore(patterns, keepsRound ? addDays(round, 1) : round)
  const lastEarlierId = earlier.length > 0 && roundIdBefore({ patterns: earlier }, earlier.at(-1).endsBefore)
  const afterDate = keepsRound ? [round, dateOf(commitment, zone)].sort().at(-1) : lastEarlierId

  const pattern = patternFrom(series, firstIndexAhead(series, afterDate, now, zone))
  const countLeft = count && count - Number(keepsRound)
  const hasRounds = countLeft !== 0 && roundIdAt(pattern, 0) !== null
  if (!hasRounds)
    return keepsRound && !(series.until < round) ? { patterns: earlier, round, keepsRound } : null
  const added = { ...pattern, ...(countLeft && { count: countLeft }) }
  return { patterns: [...earlier, added], round: keepsRound ? round : added.start, keepsRound }
}

/** Why a form's repeat cannot be saved: what `flawIn` finds, 'leadTooLong' or 'endsBeforeStart'. Null if it can. */
export function repeatProblem(form, commitment, now, zone) {
  if (!form.repeat) return null
  const flaw = flawIn(form.repeat)
  if (flaw) return flaw
  if (!fitsLead(form.repeat, leadFor(form, form.leadMin ?? 0))) return 'leadTooLong'
  return form.dueAt && !planRounds(form, commitment, now, zone) ? 'endsBeforeStart' : null
}

/** The dues of the first three rounds that saving this form would give, or none while its repeat is impossible. */
export function previewRounds(form, commitment, now, zone) {
  const plan = form.repeat && form.dueAt && !flawIn(form.repeat) && planRounds(form, commitment, now, zone)
  if (!plan) return []
  const dues = []
  for (let id = plan.round; id && dues.length < 3; id = roundIdAfter(plan, id)) {
    const isKept = plan.keepsRound && id === plan.round
    dues.push(dueOf(isKept ? commitment : dueByPattern(patternOf(plan, id), id, zone)))
  }
  return dues
}

/** Whether a timed repeat's clock shows another time than the phone's, as after a flight. */
export function isInOtherZone(commitment, zone) {
  const pattern = isRepeating(commitment) && commitment.patterns.at(-1)
  if (!pattern || pattern.time === null || pattern.zone === zone) return false
  const date = dateOfRound(pattern, countRoundsBefore(pattern, commitment.round))
  return dueByPattern(pattern, date).dueAt !== dueByPattern({ ...pattern, zone }, date).dueAt
}
