import { namesADay } from '../phrases/join.js'

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

/** The pieces as one. Weekdays add up, and any other field that is given twice must agree. */
export function joinPieces(pieces) {
  const joined = {}
  for (const [field, value] of pieces.flatMap(Object.entries)) {
    const known = joined[field]
    if (Array.isArray(known)) joined[field] = EVERY_DAY.filter(day => [...known, ...value].includes(day))
    else if (known === undefined || known === value) joined[field] = value
    else joined.fitsNoPattern = true
  }
  return joined
}

/**
 * The piece that a plain date phrase gives, such as "on the 5th" beside "monthly". A phrase that names one
 * particular date gives none, since it says when the repeat starts.
 */
export function pieceOfDate({ day, weekday, period, ...others }, unit) {
  const isBare = !namesADay(others) && !others.shift && !others.which
  if (!isBare || (period && (period.unit !== 'month' || period.offset !== 0))) return undefined
  if (day && weekday === undefined && unit === 'month') return { monthDay: day }
  return !day && weekday !== undefined && unit === 'week' ? { weekdays: [weekday || 7] } : undefined
}

/** The unit that the words state or imply. "Every day except Sunday" is a weekly pattern. */
export function unitOf({ unit, weekdays, except, monthDay, nth }) {
  if (unit && unit !== 'day') return unit
  if (monthDay || nth) return 'month'
  return weekdays || except ? 'week' : 'day'
}

/**
 * The repeat, without its end, that the joined pieces describe, or null if no pattern can hold them.
 * What they leave open is taken from `start`, a day: "weekly" is on its weekday.
 */
export function patternOf(pieces, start) {
  const { every = 1, except = [], times, monthDay, nth, weekday } = pieces
  const unit = unitOf(pieces)
  const hasWeekdays = Boolean(pieces.weekdays || pieces.except)
  // "Every other day except Sunday" and "every month on Mondays" mix two units.
  const mixesUnits =
    (pieces.unit === 'day' && unit !== 'day' && every > 1) ||
    (hasWeekdays && unit !== 'week') ||
    (nth && unit !== 'month') ||
    (monthDay && unit !== 'month' && !(unit === 'year' && monthDay === 29))
  const namesEachTime = !('times' in pieces) || times === 1 || times === pieces.weekdays?.length
  if (pieces.fitsNoPattern || mixesUnits || !namesEachTime || (monthDay && nth)) return null

  if (unit === 'month')
    return { unit, every, ...(nth ? { nth, weekday } : { monthDay: monthDay ?? start.day }) }
  if (unit !== 'week') return { unit, every, ...(monthDay && { monthDay }) }
  const named = pieces.weekdays ?? (pieces.except ? EVERY_DAY : [start.weekday])
  const weekdays = named.filter(day => !except.includes(day))
  if (weekdays.length === 7 && every === 1) return { unit: 'day', every }
  return weekdays.length > 0 ? { unit, every, weekdays } : null
}
