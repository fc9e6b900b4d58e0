import { addDays, countRoundsBefore, dateOfRound, isWithinEnd } from 'commitment-reader/repeatDates'
import { atTimeOfDay, startOfDay, toIso } from '../time'
import { isAhead, morningOf, YEAR_LIMIT } from './due'

/*
The dates of a repeating commitment's rounds (its occurrences), which follow from its `patterns` alone.
A round's id is its date here, even if
the user later moves that round.

A pattern is a repeat (see reader/repeatDates.js) with
  start        the date of its first round
  time, zone   each round's time of day ("HH:mm", or null for a day with no time), and the zone of that clock
  endsBefore   the date from which it no longer holds because the user changed it, or null
An edit ends one pattern and adds the next, so that past rounds keep their dates.
*/

/** The date of a pattern's round, counting from 0, or null if the pattern has ended by then. */
export function roundIdAt(pattern, index) {
  const date = dateOfRound(pattern, index)
  const isHeld = date < (pattern.endsBefore ?? `${YEAR_LIMIT}`)
  return isHeld && isWithinEnd(pattern, index, date) ? date : null
}

/** The id of the first round after a date, or null. */
export function roundIdAfter({ patterns }, date) {
  const from = addDays(date, 1)
  for (const pattern of patterns) {
    const isOver = pattern.endsBefore && pattern.endsBefore <= from
    const id = !isOver && roundIdAt(pattern, countRoundsBefore(pattern, from))
    if (id) return id
  }
  return null
}

/** The id of the last round before a date, or null. */
export function roundIdBefore({ patterns }, date) {
  const pattern = patterns.findLast(({ start }) => start < date)
  if (!pattern) return null
  const { endsBefore, until, count = Infinity } = pattern
  const [limit] = [date, endsBefore, until && addDays(until, 1)].filter(Boolean).sort()
  return dateOfRound(pattern, Math.min(countRoundsBefore(pattern, limit), count) - 1)
}

export const isRoundId = (commitment, date) => roundIdBefore(commitment, addDays(date, 1)) === date

/** The pattern that a round belongs to. */
export const patternOf = ({ patterns }, id) => patterns.findLast(({ start }) => start <= id)

/** A pattern's due on a date, with its `dueZone`. A day with no time follows the phone's zone. */
export function dueByPattern({ time, zone }, date, phoneZone) {
  if (time === null) return { dueAt: morningOf(date, phoneZone), dueDay: date, dueZone: phoneZone }
  return { dueAt: toIso(atTimeOfDay(startOfDay(date, zone), time).toMillis()), dueDay: null, dueZone: zone }
}

/** The index of a pattern's first round that is still ahead and, if `afterDate` is given, later than that. */
export function firstIndexAhead(pattern, afterDate, now, phoneZone) {
  // The date in UTC is within a day of the date in any zone.
  const yesterday = addDays(toIso(now).slice(0, 10), -1)
  let index = countRoundsBefore(
    pattern,
    afterDate && afterDate >= yesterday ? addDays(afterDate, 1) : yesterday,
  )
  while (!isAhead(dueByPattern(pattern, dateOfRound(pattern, index), phoneZone), now, phoneZone)) index++
  return index
}

/** The rest of a pattern from one of its rounds on, as a pattern with the same dates. */
export function patternFrom(pattern, index) {
  const isLeapDay = pattern.unit === 'year' && pattern.start.endsWith('02-29')
  return {
    ...pattern,
    start: dateOfRound(pattern, index),
    ...(pattern.count && { count: pattern.count - index }),
    ...(isLeapDay && index > 0 && { monthDay: 29 }),
  }
}

/** The same pattern, with a `count` turned into the date of its last round. */
export function withLastDate({ count, ...pattern }) {
  if (!count) return pattern
  return { ...pattern, until: roundIdBefore({ patterns: [{ ...pattern, count }] }, `${YEAR_LIMIT}-01-01`) }
}

/** The patterns with no round from `date` on. */
export const patternsBefore = (patterns, date) =>
  patterns
    .filter(({ start }) => start < date)
    .map(pattern =>
      pattern.endsBefore && pattern.endsBefore <= date ? pattern : { ...pattern, endsBefore: date },
    )
