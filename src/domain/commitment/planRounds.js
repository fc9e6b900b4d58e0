import { addDays, firstMatchFrom } from 'commitment-reader/repeatDates'
import { inZone, timeOfDayOf, toMs } from '../time'
import { dateOf, deadlineOf, dueOf, isAhead, isSameDue } from './due'
import { firstCheckinAt, leadFor } from './lead'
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
import { fitsLead, flawIn, isSameRepeat, repeatOf, tidyRepeat } from './repeat'
import { isRoundMoved, pauseOver } from './rounds'
import { isRepeating } from './state'

/*
Which rounds (occurrences) a form gives a commitment. A `form` is what Capture, Confirm and Edit hold:
{ dueAt, dueDay, leadMin, repeat }. Its due gives the time of day, and the date from which to start.
`commitment` is the one being edited, and is null for a new one.
*/

const todayIn = (zone, now) => inZone(now, zone).toISODate()
const laterOf = (...dates) => dates.filter(Boolean).sort().at(-1)
const isMatch = (repeat, date) => firstMatchFrom(repeat, date) === date
const haveSameDays = (a, b) =>
  isSameRepeat({ ...a, until: null, count: null }, { ...b, until: null, count: null })

// Whether the form's due is still about the present round, and not the first date of a new series.
function isAboutPresentRound(form, commitment, zone) {
  if (!commitment || !isRepeating(commitment)) return false
  const date = dateOf(form, zone)
  return (
    date === dateOf(commitment, zone) ||
    (haveSameDays(form.repeat, repeatOf(commitment)) && !isMatch(form.repeat, date))
  )
}

// An untouched due must not pass the time of one moved round on to all the others.
function clockOf(form, commitment, zone) {
  const pattern =
    commitment && isRepeating(commitment) && isSameDue(form, commitment) && commitment.patterns.at(-1)
  if (pattern) return { time: pattern.time, zone: pattern.zone }
  return { time: form.dueDay ? null : timeOfDayOf(inZone(toMs(form.dueAt), zone)), zone }
}

// Counting from the present round keeps a fortnight on its own weeks. New days start as soon as they can.
function dateToCountFrom(repeat, commitment, today) {
  const keepsRhythm = haveSameDays(repeat, repeatOf(commitment)) || repeat.every > 1 || repeat.unit === 'year'
  return keepsRhythm && isMatch(repeat, commitment.round) ? commitment.round : today
}

// A present round that is overdue or off its date stays a round of its own, so that no edit swallows it.
// This gives the due that it then has, or null if the new pattern takes its place.
function keptDueOf(form, commitment, now, zone) {
  const isNewDue = !isSameDue(form, commitment) && isAhead(form, now, zone)
  if (isNewDue) return dateOf(form, zone) === commitment.round ? null : dueOf(form)
  return isRoundMoved(commitment, zone) || !isAhead(form, now, zone) ? dueOf(commitment) : null
}

// The last date that the earlier patterns have used. A pause holds on to its dates unless the user picks one of them.
function lastUsedDate(commitment, mayEndPause, today) {
  const id =
    commitment?.patterns.length > 0 &&
    roundIdBefore(commitment, commitment.round ?? commitment.patterns.at(-1).endsBefore)
  const pause = id && mayEndPause && id >= today && pauseOver(commitment, id)
  return pause ? laterOf(pause.from, addDays(today, -1)) : id
}

/**
 * What a form with a possible repeat makes of a commitment, or null if it would leave no round:
 *   patterns   the earlier ones, cut short, and the new one, which starts with its first match that is still ahead
 *   round      the id of the present round
 *   keptDue    that round's due if it stays as a round before the new pattern, or else null
 */
export function planRounds(form, commitment, now, zone) {
  const { patterns = [], round = null } = commitment ?? {}
  const today = todayIn(zone, now)
  const { count, ...repeat } = tidyRepeat(form.repeat)
  const isSameRound = isAboutPresentRound(form, commitment, zone)
  const keptDue = isSameRound ? keptDueOf(form, commitment, now, zone) : null
  const start = firstMatchFrom(
    repeat,
    isSameRound ? dateToCountFrom(repeat, commitment, today) : dateOf(form, zone),
  )
  const series = { ...repeat, start, ...clockOf(form, commitment, zone), endsBefore: null }
  if (series.unit === 'year' && !/02-2[89]$/.test(start)) delete series.monthDay

  const afterDate = keptDue
    ? laterOf(round, dateOf(keptDue, zone))
    : lastUsedDate(commitment, !isSameRound, today)
  const pattern = patternFrom(series, firstIndexAhead(series, afterDate, now, zone))
  const countLeft = count && count - (keptDue ? 1 : 0)
  const added =
    countLeft !== 0 && roundIdAt(pattern, 0) ? [{ ...pattern, ...(countLeft && { count: countLeft }) }] : []
  if (keptDue)
    return repeat.until < round
      ? null
      : { patterns: [...patternsBefore(patterns, addDays(round, 1)), ...added], round, keptDue }
  const [endOfEarlier] = [round, pattern.start].filter(Boolean).sort()
  return added.length > 0
    ? { patterns: [...patternsBefore(patterns, endOfEarlier), ...added], round: pattern.start, keptDue }
    : null
}

const dueInPlan = (plan, id, zone) =>
  (id === plan.round && plan.keptDue) || dueByPattern(patternOf(plan, id), id, zone)

// A round that was moved lies closer to the next one than the pattern says.
function isCutShort(plan, leadMin, now, zone) {
  const nextId = plan.keptDue && isAhead(plan.keptDue, now, zone) && roundIdAfter(plan, plan.round)
  return (
    Boolean(nextId) &&
    firstCheckinAt({ ...dueInPlan(plan, nextId, zone), leadMin }, now) < deadlineOf(plan.keptDue, zone)
  )
}

/** Why a form's repeat cannot be saved: what `flawIn` finds, 'leadTooLong' or 'endsBeforeStart'. Null if it can. */
export function repeatProblem(form, commitment, now, zone) {
  if (!form.repeat) return null
  const flaw = flawIn(form.repeat)
  if (flaw) return flaw
  const leadMin = leadFor(form, form.leadMin ?? 0)
  if (!fitsLead(form.repeat, leadMin)) return 'leadTooLong'
  if (!form.dueAt) return null
  const plan = planRounds(form, commitment, now, zone)
  if (!plan) return 'endsBeforeStart'
  return leadMin > (commitment?.leadMin ?? 0) && isCutShort(plan, leadMin, now, zone) ? 'leadTooLong' : null
}

/** The dues of the first three rounds that saving this form would give, or none while its repeat is impossible. */
export function previewRounds(form, commitment, now, zone) {
  const plan = form.repeat && form.dueAt && !flawIn(form.repeat) && planRounds(form, commitment, now, zone)
  const dues = []
  for (let id = plan?.round; id && dues.length < 3; id = roundIdAfter(plan, id))
    dues.push(dueOf(dueInPlan(plan, id, zone)))
  return dues
}
