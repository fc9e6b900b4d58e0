import { isPostponed } from '../../domain/commitment/notYet'
import { patternOf } from '../../domain/commitment/patterns'
import { isInOtherZone } from '../../domain/commitment/repeat'
import { isRoundMoved } from '../../domain/commitment/rounds'
import { unansweredRoundBefore } from '../../domain/commitment/roundChoices'
import { isOpen, isRepeating } from '../../domain/commitment/state'
import { nextAlert } from '../../domain/schedule/nextAlert'
import i18n from '../../i18n'
import { capitalised, dotted } from '../../i18n/phrases'
import { describeRecord } from '../../i18n/recordPhrases'
import { repeatInBrief } from '../../i18n/repeatPhrases'

const { t } = i18n

function timeOf(commitment, { format, scheduleContext }, isUnderToday) {
  if (!isOpen(commitment)) {
    const { resolvedAt } = commitment
    return format.isToday(resolvedAt) ? format.stamp(resolvedAt) : capitalised(format.day(resolvedAt))
  }
  if (isPostponed(commitment)) {
    const { kind, about, at } = nextAlert(commitment, scheduleContext)
    if (about === 'nextRound') return t('row.nextAsks', { when: format.when(at) })
    return t(kind === 'reminder' ? 'row.reminds' : 'row.asks', { when: format.when(at) })
  }
  // The row's chip already says "Due today".
  if (commitment.dueDay && format.isToday(commitment)) return t('row.anyTime')
  return isUnderToday ? format.time(commitment) : format.stamp(commitment)
}

// "Fridays 16:00" names the present round only if that is the nearest Friday, at that very time.
function isNamedByPattern(commitment, pattern, { zone, daysAway }) {
  return (
    pattern.weekdays?.length === 1 &&
    Math.abs(daysAway(commitment)) < 7 &&
    pattern === patternOf(commitment, commitment.round) &&
    !isPostponed(commitment) &&
    !isRoundMoved(commitment, zone)
  )
}

function timingOf(commitment, view, isUnderToday) {
  const { format } = view
  const time = timeOf(commitment, view, isUnderToday)
  if (!isRepeating(commitment)) return [time]
  if (!isOpen(commitment)) return [time, describeRecord(commitment, format.zone)]
  const pattern = commitment.patterns.at(-1)
  // In another zone even the weekday can differ, so the pattern keeps its time and names its place.
  if (isInOtherZone(commitment, format.zone)) return [time, repeatInBrief(pattern, format)]
  return isNamedByPattern(commitment, pattern, format)
    ? [repeatInBrief(pattern, format)]
    : [time, repeatInBrief({ ...pattern, time: null }, format)]
}

/** A row's details: who it is for, when it is due, asks again or was resolved, and its repeat or record. */
export function describeRow(commitment, view, isUnderToday) {
  const { forWhom } = commitment
  return dotted(
    forWhom && t('common.forWhom', { name: forWhom }),
    ...timingOf(commitment, view, isUnderToday),
  )
}

/** Says that the round before the present one passed without Done or Skip. Null if it did not. */
export function unansweredRoundInWords(commitment, format) {
  const round = unansweredRoundBefore(commitment, format.zone)
  if (!round) return null
  // After a Reschedule or a flight, both rounds can fall on one day, and only the time tells them apart.
  const isSameDay = format.daysAway(round) === format.daysAway(commitment)
  const day = isSameDay ? format.stamp(round) : capitalised(format.day(round))
  return t(round.status === 'notYet' ? 'otherRounds.beforeNotYet' : 'otherRounds.beforeNoAnswer', { day })
}
