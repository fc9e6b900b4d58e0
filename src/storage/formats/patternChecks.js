import { dateOfRound } from 'commitment-reader/repeatDates'
import { isRoundId, roundIdAt, roundIdBefore } from '../../domain/commitment/patterns'
import { fitsLead, flawIn } from '../../domain/commitment/repeat'

// The calendar counts rounds in loops, which would throw or never end on a pattern such as "every 0 days".

const isRising = values => values.every((value, index) => index === 0 || value > values[index - 1])

function startsWithARound(pattern) {
  const { unit, weekdays, start } = pattern
  const weekday = new Date(start).getUTCDay() || 7
  return unit === 'week'
    ? isRising(weekdays) && weekdays.includes(weekday)
    : dateOfRound(pattern, 0) === start
}

/** Whether the calendar can count this pattern's rounds, and finds at least one. */
export const isPossiblePattern = pattern =>
  flawIn(pattern) === null && startsWithARound(pattern) && roundIdAt(pattern, 0) !== null

/** Whether each pattern's rounds come before the next one's, and the commitment's present round is one of theirs. */
export function hasRoundsInOrder(commitment) {
  const { patterns, round } = commitment
  const endsInTime = (pattern, index) =>
    index === patterns.length - 1 ||
    (pattern.endsBefore != null &&
      roundIdBefore({ patterns: [pattern] }, pattern.endsBefore) < patterns[index + 1].start)
  return patterns.every(endsInTime) && (round == null || isRoundId(commitment, round))
}

/** Whether the lead is shorter than the gap between the rounds to come. */
export function hasPossibleLead({ patterns, round, leadMin }) {
  const pattern = round && patterns.at(-1)
  return !pattern || pattern.endsBefore != null || fitsLead(pattern, leadMin)
}
