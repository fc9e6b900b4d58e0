import { isRoundId, roundIdAt, roundIdBefore } from '../../domain/commitment/patterns'
import { fitsLead, flawIn } from '../../domain/commitment/repeat'

// The calendar counts rounds in loops, which would throw or never end on a pattern such as "every 0 days".

const isRising = values => values.every((value, index) => index === 0 || value > values[index - 1])

const startsOnAWeekday = ({ weekdays, start }) =>
  isRising(weekdays) && weekdays.includes(new Date(start).getUTCDay() || 7)

/** Whether the calendar can count this pattern's rounds. */
export const isPossibleRepeat = pattern =>
  flawIn(pattern) === null && (pattern.unit !== 'week' || startsOnAWeekday(pattern))

/** Whether a possible pattern's `start` is one of its rounds, and not past its end. */
export const startsOnItsFirstRound = pattern => roundIdAt(pattern, 0) === pattern.start

/** Whether each pattern's rounds come before the next one's, and the present round is one of theirs or all have ended. */
export function hasRoundsInOrder(commitment) {
  const { patterns, round } = commitment
  const endsInTime = (pattern, index) =>
    index === patterns.length - 1 ||
    (pattern.endsBefore != null &&
      roundIdBefore({ patterns: [pattern] }, pattern.endsBefore) < patterns[index + 1].start)
  const hasPresentRound = round
    ? isRoundId(commitment, round)
    : patterns.every(({ endsBefore }) => endsBefore)
  return patterns.every(endsInTime) && hasPresentRound
}

/** Whether the lead is shorter than the gap between the rounds to come. */
export function hasPossibleLead({ patterns, round, leadMin }) {
  const pattern = round && patterns.at(-1)
  return !pattern || pattern.endsBefore != null || fitsLead(pattern, leadMin)
}
