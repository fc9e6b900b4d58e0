import { dueOf } from '../commitment/due'
import { eventsAsOf, isAnswer, isCheckin } from '../commitment/events'
import { dueBefore, moveOf } from './dueHistory'
import { isOpen, needsYou } from '../commitment/lifecycle'
import { nextAlert } from '../schedule/nextAlert'
import { isPostponed } from '../commitment/notYet'
import { verdictOnTap } from './outcome'
import { calendarDay, inZone, toMs } from '../time'

const ENDINGS = ['done', 'cancelled']
const SHOWN_EDITS = ['title', 'forWhom', 'leadMin', 'doneAt']

const nextRow = (commitment, scheduleContext) => ({
  type: 'next',
  key: 'next',
  due: dueOf(commitment),
  isUnanswered: needsYou(commitment),
  ...nextAlert(commitment, scheduleContext),
})

// When the check-in comes, if the next row cannot say so because reminders come first. Otherwise null.
function checkinAfterReminders(commitment, scheduleContext) {
  let ask = nextAlert(commitment, scheduleContext)
  if (ask.kind !== 'reminder') return null
  while (ask.kind === 'reminder') ask = nextAlert(commitment, { ...scheduleContext, now: ask.at })
  return ask.at
}

// Release 1.0.0 logged edits that changed nothing but hidden seconds.
const saysNothing = ({ event, move }) =>
  event.kind === 'edited' && !move && !event.note && !SHOWN_EDITS.some(field => event.changes[field])

function* pastRows(commitment, scheduleContext, isUnfolded) {
  const { now, settings } = scheduleContext
  const events = eventsAsOf(commitment, now)
  const newestAnswer = events.findLastIndex(isAnswer)
  let due = dueOf(commitment)

  function eventRow(index) {
    const event = events[index]
    return {
      type: 'event',
      key: event.id,
      at: toMs(event.at),
      event,
      due,
      move: moveOf(event, due),
      verdict: ENDINGS.includes(event.kind) ? verdictOnTap(events, index, due, settings.timezone) : null,
      asksAgainAt:
        index === newestAnswer && isPostponed(commitment)
          ? checkinAfterReminders(commitment, scheduleContext)
          : null,
    }
  }

  for (let newest = events.length - 1; newest >= 0; newest--) {
    let oldest = newest
    while (oldest > 0 && isCheckin(events[newest]) && isCheckin(events[oldest - 1])) oldest--
    if (oldest === newest) {
      const row = eventRow(newest)
      if (!saysNothing(row)) yield row
      due = dueBefore(row.event, due)
      continue
    }
    const key = `run-${events[oldest].id}`
    const run = { count: newest - oldest + 1, isAnswered: newestAnswer > newest, isUnfolded: isUnfolded(key) }
    yield { type: 'run', key, at: toMs(events[newest].at), since: toMs(events[oldest].at), ...run }
    if (run.isUnfolded)
      for (let index = newest; index >= oldest; index--) yield { ...eventRow(index), isInRun: true }
    newest = oldest
  }
}

/**
 * The rows of a commitment's timeline: what comes next, then what happened, newest first under day headings.
 * Events keep their logged order whatever their times say, each with the `due` that it left. `isUnfolded` tells
 * by its key whether a run of check-ins is open, and `limit` stops early, so that a long history costs no more
 * to open than a short one.
 */
export function timelineRows(commitment, options) {
  const { settings, notifies, now, timeOverrides, isUnfolded = () => false, limit = Infinity } = options
  const scheduleContext = { settings, notifies, now, timeOverrides }
  const rows = isOpen(commitment) ? [nextRow(commitment, scheduleContext)] : []
  let headedDay
  for (const row of pastRows(commitment, scheduleContext, isUnfolded)) {
    if (rows.length >= limit) break
    const day = calendarDay(inZone(row.at, settings.timezone))
    if (day !== headedDay) rows.push({ type: 'day', key: `day-${row.key}`, at: row.at })
    headedDay = day
    rows.push(row)
  }
  return rows
}
