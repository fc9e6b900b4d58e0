import { addDays } from 'commitment-reader/repeatDates'
import { shorten } from 'commitment-reader/wording'
import { localOf } from '../distance'
import { chosenDue } from '../history/dueHistory'
import { DAY, timeOfDayOf, toMs } from '../time'
import { dateOf, dueAtTime, dueOf, dueOnDay, isAhead } from './due'
import { dueByPattern, firstIndexAhead, patternFrom } from './patterns'
import { fitsLead, tidyRepeat } from './repeat'
import { isRepeating } from './state'
import { MAX_LENGTH } from './text'

// The same weekday and time of day, in the first later week in which that is still ahead.
function sameTimeInLaterWeek(due, now, zone) {
  const local = localOf(due, zone)
  for (let weeks = Math.max(1, Math.floor((now - local.toMillis()) / (7 * DAY))); ; weeks++) {
    const then = local.plus({ weeks })
    const next = due.dueDay ? dueOnDay(then.toISODate(), now, zone) : dueAtTime(then.toMillis())
    if (isAhead(next, now, zone)) return next
  }
}

// The pattern goes on at its next date after `afterDate`, so "every other Tuesday" keeps its weeks.
// An end date that would leave it no round is dropped.
function continuedPattern(pattern, afterDate, now, zone) {
  const local = { ...pattern, zone }
  const rest = patternFrom(local, firstIndexAhead(local, afterDate, now, zone))
  const repeat = tidyRepeat({
    ...rest,
    until: rest.until >= rest.start ? rest.until : null,
    count: pattern.count,
  })
  return { ...dueOf(dueByPattern(rest, rest.start, zone)), repeat }
}

// Words that name no time of day take the one that the user picked for them.
function patternInWords(reading, due, zone) {
  const timed = reading.dueDay ? due : reading
  const time = timed.dueDay ? null : timeOfDayOf(localOf(timed, zone))
  return { ...reading.repeat, start: dateOf(reading, zone), time }
}

function nextTiming(commitment, reading, now, zone) {
  const { events, patterns, round } = commitment
  if (isRepeating(commitment)) {
    // A series that was stopped never had its last round, so that one is offered again if it is still ahead.
    const isRoundAnswered = events.some(
      event => event.round === round && ['done', 'skipped'].includes(event.kind),
    )
    return continuedPattern(patterns.at(-1), isRoundAnswered ? round : addDays(round, -1), now, zone)
  }
  const due = chosenDue(events, events.length - 1, dueOf(commitment))
  if (!reading?.repeat || !reading.dueAt) return { ...sameTimeInLaterWeek(due, now, zone), repeat: null }
  return continuedPattern(patternInWords(reading, due, zone), dateOf(due, zone), now, zone)
}

/**
 * The fields of a new commitment like this one. `read(text, writtenAt, zone)` is the phone's reader, which finds a
 * pattern in the words of a commitment that was tracked once, and the date words that would now be stale.
 */
export function promisedAgain(commitment, now, zone, read) {
  const { rawText, forWhom, leadMin, source, createdAt } = commitment
  const reading = read(rawText, toMs(createdAt), zone)
  const hasDateWords = Boolean(reading?.dueAt)
  const isTitleAsTyped = commitment.title === shorten(rawText, MAX_LENGTH.title)
  const title = hasDateWords && isTitleAsTyped ? reading.title : commitment.title
  const timing = nextTiming(commitment, reading, now, zone)
  return {
    rawText: hasDateWords || source === 'ai' ? title : rawText,
    source: 'manual',
    title,
    forWhom: forWhom ?? (title === commitment.title ? null : reading.forWhom),
    ...timing,
    leadMin: fitsLead(timing.repeat, leadMin) ? leadMin : 0,
  }
}
