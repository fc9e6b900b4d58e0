import { eventsAsOf, isAnswer, isCheckin } from './events'
import { isOpen } from './lifecycle'
import { nextAsk } from './nextAsk'
import { takesNote } from './notes'
import { calendarDay, inZone, toMs } from './time'

const nextRow = (commitment, watch) => ({
  type: 'next',
  key: 'next',
  leadMin: commitment.leadMin,
  ...nextAsk(commitment, watch),
})

function* entries(events, dueAt, unfolded) {
  const newestAnswer = events.findLastIndex(isAnswer)
  let dueThen = dueAt
  const entry = index => {
    const event = events[index]
    const offersNote = index === newestAnswer && takesNote(event) && !event.note
    return { type: 'event', key: event.id, at: toMs(event.at), event, dueThen, offersNote }
  }

  for (let newest = events.length - 1; newest >= 0; newest--) {
    let oldest = newest
    while (isCheckin(events[newest]) && isCheckin(events[oldest - 1])) oldest--
    if (oldest === newest) {
      yield entry(newest)
      dueThen = events[newest].changes?.dueAt?.from ?? dueThen
      continue
    }
    const key = `run-${events[oldest].id}`
    const isUnfolded = unfolded.includes(key)
    yield {
      type: 'run',
      key,
      at: toMs(events[newest].at),
      since: toMs(events[oldest].at),
      count: newest - oldest + 1,
      isAnswered: newestAnswer > newest,
      isUnfolded,
    }
    if (isUnfolded) for (let index = newest; index >= oldest; index--) yield entry(index)
    newest = oldest
  }
}

/**
 * The rows of a commitment's timeline: what comes next, then what happened, newest first under day headings.
 * Events keep their logged order whatever their times say. `unfolded` lists the keys of opened runs, and
 * `limit` stops early, so that a long history costs no more to open than a short one.
 */
export function timelineRows(commitment, { settings, notifies, now, unfolded = [], limit = Infinity }) {
  const rows = isOpen(commitment) ? [nextRow(commitment, { settings, notifies, now })] : []
  let headedDay
  for (const row of entries(eventsAsOf(commitment, now), commitment.dueAt, unfolded)) {
    if (rows.length >= limit) break
    const day = calendarDay(inZone(row.at, settings.timezone))
    if (day !== headedDay) rows.push({ type: 'day', key: `day-${row.key}`, at: row.at })
    headedDay = day
    rows.push(row)
  }
  return rows
}
