import { dueOf } from '../commitment/due'
import { eventsAsOf, eventsByRound, eventsOfRound, isAnswer } from '../commitment/events'
import { isOpen, needsYou } from '../commitment/state'
import { isRoundId } from '../commitment/patterns'
import { nextRoundOf, roundOf } from '../commitment/rounds'
import { nextAlert } from '../schedule/nextAlert'
import { calendarDay, inZone } from '../time'
import { summarise } from './dueHistory'
import { entryRows } from './entries'
import { AFTER_EVERY_ROUND, earlierLines, linesInStretch } from './roundLines'

/*
The rows of Detail's timeline: what comes next, the events of the one-off commitment or the present round under day
headings, and then a line for each earlier round. Besides the rows of entries.js there are:

  { type: 'next', due, isUnanswered, nextRound, …what nextAlert gives }
  { type: 'heading', at }     a day, or with no `at` the heading over the earlier rounds
  { type: 'round', round or stretch, canUnfold, isUnfolded, canAnswer, isInStretch }
  { type: 'note', event }     a note of a round whose line is closed

The entries of an earlier round have `isInRound`.
*/

// Reopening a round, or ending a pause, can leave events on a later round. They are shown with the present one's.
const presentEvents = (commitment, now) =>
  eventsAsOf(commitment, now).filter(({ round }) => !round || (commitment.round && round >= commitment.round))

const isLaterRound = (commitment, id) => Boolean(id) && id > commitment.round

/** What the events of a one-off commitment, or of the present round, add up to. */
export function summaryOf(commitment, now) {
  const events = presentEvents(commitment, now).filter(({ round }) => !isLaterRound(commitment, round))
  return summarise(events, dueOf(commitment))
}

function nextRow(commitment, scheduleContext) {
  const next = nextRoundOf(commitment, scheduleContext.settings.timezone)
  return {
    type: 'next',
    key: 'next',
    due: dueOf(commitment),
    isUnanswered: needsYou(commitment),
    nextRound: next && dueOf(next),
    ...nextAlert(commitment, scheduleContext),
  }
}

// The "Next" row says when a Not yet asks again, unless a reminder comes first. Then the Not yet has to say it.
function checkinAfterReminders(commitment, scheduleContext) {
  let alert = nextAlert(commitment, scheduleContext)
  if (alert.kind !== 'reminder') return null
  while (alert.kind === 'reminder') alert = nextAlert(commitment, { ...scheduleContext, now: alert.at })
  return alert.at
}

function* presentRows(commitment, scheduleContext, isUnfolded) {
  const events = presentEvents(commitment, scheduleContext.now)
  const newestAnswer = events.findLast(isAnswer)
  const pendingNotYet = commitment.state === 'active' && newestAnswer?.kind === 'not_yet' && newestAnswer
  const { timezone } = scheduleContext.settings
  const lastDueOf = id => dueOf(isLaterRound(commitment, id) ? roundOf(commitment, id, timezone) : commitment)
  let headedDay
  for (const row of entryRows(events, lastDueOf, isUnfolded)) {
    const day = calendarDay(inZone(row.at, timezone))
    if (day !== headedDay) yield { type: 'heading', key: `day-${row.key}`, at: row.at }
    headedDay = day
    yield row.event === pendingNotYet
      ? { ...row, asksAgainAt: checkinAfterReminders(commitment, scheduleContext) }
      : row
  }
}

// These events concern the whole series, so they stay in view while their round's line is closed.
const isAboutSeries = ({ kind, changes }) =>
  kind === 'created' || kind === 'cancelled' || Boolean(changes?.patterns || changes?.resolvedAt?.from)

function* rowsUnderLine(round, isLineUnfolded, isUnfolded) {
  const rows = [...entryRows(round.events, () => dueOf(round), isUnfolded)].map(row => ({
    ...row,
    isInRound: true,
  }))
  if (isLineUnfolded) return yield* rows
  const shown = rows.filter(({ event }) => event && (event.note || isAboutSeries(event)))
  // Notes come first, so that they stand directly under their round's line.
  yield* shown.filter(({ event }) => !isAboutSeries(event)).map(row => ({ ...row, type: 'note' }))
  yield* shown.filter(({ event }) => isAboutSeries(event))
}

function* rowsOfLine(commitment, line, zone, isUnfolded) {
  const { key, round, stretch } = line
  const row = {
    ...line,
    type: 'round',
    canUnfold: !round || round.events.length > 0,
    isUnfolded: isUnfolded(key),
    canAnswer: Boolean(round) && isOpen(commitment),
  }
  yield row
  if (round) yield* rowsUnderLine(round, row.isUnfolded, isUnfolded)
  else if (!row.isUnfolded)
    yield* rowsUnderLine(roundOf(commitment, stretch.oldestId, zone), false, isUnfolded)
  else
    for (const inner of linesInStretch(commitment, stretch, zone))
      yield* rowsOfLine(commitment, { ...inner, isInStretch: true }, zone, isUnfolded)
}

// An edit of the pattern, or an import, can leave events on a date that is no longer a round. Their notes still show.
function* strayNoteRows(commitment, afterId, beforeId) {
  for (const [id, events] of eventsByRound(commitment)) {
    if (!id || id <= afterId || id >= beforeId) continue
    const notes = events.filter(({ note }) => note).map(event => ({ ...event, kind: 'note', changes: null }))
    const rows = entryRows(
      notes,
      () => dueOf(commitment),
      () => false,
    )
    for (const row of rows) yield { ...row, isInRound: true }
  }
}

function* earlierRows(commitment, zone, isUnfolded) {
  let newerId = commitment.round ?? AFTER_EVERY_ROUND
  for (const line of earlierLines(commitment, zone)) {
    yield* strayNoteRows(commitment, line.stretch?.newestId ?? line.round.id, newerId)
    yield* rowsOfLine(commitment, line, zone, isUnfolded)
    newerId = line.stretch?.oldestId ?? line.round.id
  }
  yield* strayNoteRows(commitment, '', newerId)
}

function* allRows(commitment, scheduleContext, isUnfolded) {
  if (isOpen(commitment)) yield nextRow(commitment, scheduleContext)
  yield* presentRows(commitment, scheduleContext, isUnfolded)
  let hasHeading = false
  for (const row of earlierRows(commitment, scheduleContext.settings.timezone, isUnfolded)) {
    if (!hasHeading) yield { type: 'heading', key: 'earlier' }
    hasHeading = true
    yield row
  }
}

/** The row of the event with this id, whether or not its round's line is open. Undefined if there is none. */
export function entryRowOf(commitment, eventId, zone) {
  const round = commitment.events.find(({ id }) => id === eventId)?.round ?? null
  const due = dueOf(round && isRoundId(commitment, round) ? roundOf(commitment, round, zone) : commitment)
  const rows = entryRows(
    eventsOfRound(commitment, round),
    () => due,
    () => false,
  )
  return [...rows].find(({ key }) => key === eventId)
}

/**
 * `options` are a schedule context and two more. `isUnfolded` tells by its key whether a run of check-ins or a line
 * is open. `limit` stops after that many rows, so that a long history opens as quickly as a short one.
 */
export function timelineRows(commitment, { isUnfolded = () => false, limit = Infinity, ...scheduleContext }) {
  const rows = []
  for (const row of allRows(commitment, scheduleContext, isUnfolded)) if (rows.push(row) >= limit) break
  return rows
}
