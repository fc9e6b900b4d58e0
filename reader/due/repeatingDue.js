import { canCombine, namesADay, namesATime } from '../phrases/join.js'
import { addDays, countRoundsBefore, dateOfRound, firstMatchFrom } from '../repeatDates.js'
import { regex } from '../text/patterns.js'
import { PART_OF_DAY } from '../text/vocabulary.js'
import { lastDayOf, toWall } from './calendar.js'
import { candidateDays, shifted } from './days.js'
import { joinPieces, patternOf, pieceOfDate, unitOf } from './repeatPattern.js'
import { resolve } from './resolve.js'
import { ROLE, roleOf } from './roles.js'
import { isSubject } from './subjects.js'
import { candidateTimes } from './times.js'

const MINUTES_IN_A_DAY = 24 * 60

const START_CUE = regex`\b(?:start(?:s|ing)?|begin(?:s|ning)?|commencing|from|as of|effective|after
  |1(?:st|th) (?:1|time|payment)(?: is)?(?: due)?):? (?:(?:on|in|from|with) )?(?:the )?$`
const END_CUE =
  /\b(?:until|through(?: to)?|thru|up to|end(?:s|ing)|finishing|stop(?:ping)?) (?:(?:on|in) )?(?:the )?$/
const OPENS_A_TOPIC = /\b(?:about|that|which|because|for(?= $))\b/
// Words that no parser read and that would change the pattern: "except in the holidays", "and evening".
const UNREAD_CONDITION = regex`\b(?:except|excluding|apart from|other than|but not)\b|^,? (?:and|&|or) (?:(?:at|in the
  |every) )?(?:${PART_OF_DAY}|\d\d?\b(?! [a-z]))|^,? twice\b`

const namesADate = ({ said }) => namesADay(said) || (said.shift && said.origin !== 'date')
const isStart = ({ before }) => START_CUE.test(before)

/** Sorts the mentions by what they say of the repeat. Dates that the task is only about are left out. */
function sortMentions(mentions) {
  const pieces = mentions.filter(({ said }) => said.repeat)
  const others = mentions.filter(({ said }) => !said.repeat)
  const closesARange = ({ before }) => /(?:\bto|-) ?(?:the )?$/.test(before) && others.some(isStart)
  const isEnd = mention => END_CUE.test(mention.before) || closesARange(mention)
  const ends = others.filter(mention => namesADate(mention) && isEnd(mention))
  const counts = mention => isStart(mention) || roleOf(mention) > ROLE.label
  const rest = others.filter(mention => !ends.includes(mention) && counts(mention))
  return { pieces, ends, dates: [...pieces, ...rest].filter(namesADate), used: [...pieces, ...ends, ...rest] }
}

/** The one time of day that the mentions give together, or null if they give several. */
function timeOf(mentions, now) {
  let time = {}
  for (const { said } of mentions.filter(({ said }) => namesATime(said))) {
    const part = Object.fromEntries(Object.entries(said).filter(([name]) => TIME_PARTS.includes(name)))
    const isAnotherPart =
      !('hour' in time) && !('hour' in part) && time.partOfDay?.half === 'pm' && part.partOfDay.at < 17
    if (!canCombine(time, part, now) || isAnotherPart) return null
    time = { ...time, ...part }
  }
  return time
}
const TIME_PARTS = ['hour', 'minute', 'meridiem', 'partOfDay', 'zone']

/** The time as a 24-hour clock reading, which every round shares. A day with no time gives no fields. */
function clockOf(time, unit, setting) {
  if (!namesATime(time)) return {}
  const [stated] =
    'hour' in time ? candidateTimes({ ...time, repeats: true }, setting) : [time.partOfDay.at * 60]
  // "Every Friday at midnight" has to stay on Friday, or the pattern would name the wrong day.
  const minutes = unit === 'day' ? stated % MINUTES_IN_A_DAY : Math.min(stated, MINUTES_IN_A_DAY - 1)
  const clock = { hour: Math.floor(minutes / 60), minute: minutes % 60, meridiem: Number(minutes >= 720) }
  return time.zone ? { ...clock, zone: time.zone } : clock
}

const isWholePeriod = said => (said.period || said.month) && !said.day && !said.edge && !('weekday' in said)
const periodUnitOf = ({ period }) => period?.unit.replace('weekend', 'week') ?? 'month'

function dayOf(said, from, { zone, locale }) {
  return candidateDays({ ...said, repeats: true }, from, zone, locale)[0]
}

/** The day from which the repeat runs. For "this month" or "in May", that is the part that is still ahead. */
function startOf(said, today, setting) {
  const day = dayOf(said, today, setting)
  if (!day || !isWholePeriod(said)) return day
  const first = said.period?.unit === 'weekend' ? day : day.startOf(periodUnitOf(said))
  return first > today ? first : today
}

/** The last day of the repeat. "Until June" includes June, since ending too early would be a silent miss. */
function endOf(said, { first, today }, setting) {
  const countsFromToday = said.period || said.shift || said.which || 'fromToday' in said
  const day = dayOf(said, countsFromToday ? today : first, setting)
  return day && isWholePeriod(said) ? lastDayOf(day, periodUnitOf(said)) : day
}

/** The first round that is still ahead, as `{ due, date }`. */
function firstRound(pattern, start, clock, setting) {
  const date = firstMatchFrom(pattern, start.toISODate())
  const dueOn = text => {
    const [year, month, day] = text.split('-').map(Number)
    return resolve({ year, month, day, ...clock }, setting)
  }
  const isYearly = pattern.unit === 'year'
  const next = isYearly
    ? dateOfRound({ ...pattern, start: date }, 1)
    : firstMatchFrom(pattern, addDays(date, 1))
  const due = dueOn(date)
  return due ? { due, date } : { due: dueOn(next), date: next }
}

/** "For 6 weeks" becomes the number of rounds that fall within them. */
function endOfLength({ count, lasts }, series, first) {
  const rounds = lasts ? countRoundsBefore(series, shifted(first, lasts).toISODate()) : count
  return rounds > 1 ? { count: rounds } : {}
}

/** A holiday can repeat yearly only if it keeps its date. */
const movesEachYear = ({ holiday, nth }, zone) =>
  Boolean(nth) || (holiday && holiday(2030, zone).ordinal !== holiday(2031, zone).ordinal)

function readSeries({ pieces, dates, ends }, time, setting) {
  const today = setting.now.startOf('day')
  const stated = joinPieces(pieces.map(({ said }) => said.repeat))
  const unit = unitOf(stated)
  const pieceOf = mention => !isStart(mention) && pieceOfDate(mention.said, unit)
  const [from, otherFrom] = dates.filter(mention => !pieceOf(mention))
  const start = from ? startOf(from.said, today, setting) : today
  if (
    !start ||
    otherFrom ||
    ends.length > 1 ||
    (unit === 'year' && from && movesEachYear(from.said, setting.zone))
  )
    return null

  const isMonthEnd = unit === 'month' && from?.said.edge === 'end' && !stated.nth
  const all = joinPieces([stated, ...dates.map(pieceOf).filter(Boolean), isMonthEnd ? { monthDay: -1 } : {}])
  const pattern = patternOf(all, start)
  if (!pattern) return null
  const { due, date } = firstRound(pattern, start, clockOf(time, pattern.unit, setting), setting)
  if (!due) return null

  // A time in another zone can fall on another day here, which the pattern does not name.
  const first = toWall(due.instant, setting.zone).startOf('day')
  if (first.toISODate() !== date && pattern.unit !== 'day') return null
  // "Tomorrow, and then every Monday" has a first time that is no part of the pattern.
  const isSpan = from && !isStart(from) && isWholePeriod(from.said) && ['day', 'week'].includes(unit)
  const isOwnDate = from && !isStart(from) && !from.said.repeat && !isWholePeriod(from.said)
  if (isOwnDate && firstMatchFrom(pattern, start.toISODate()) !== start.toISODate()) return null

  const end = ends[0] ?? (isSpan ? from : undefined)
  if (!end)
    return {
      due,
      repeat: all.isGuess ? null : { ...pattern, ...endOfLength(all, { ...pattern, start: date }, first) },
    }
  const until = endOf(end.said, { first: ends[0] ? first : today, today }, setting)
  return until >= first
    ? { due, repeat: all.isGuess ? null : { ...pattern, until: until.toISODate() } }
    : null
}

/** In "ask Jo on Friday about swimming every Monday", the repeat is only what the task is about. */
const isOnlyATopic = (mention, mentions) =>
  /\bnot $/.test(mention.before) ||
  ((isSubject(mention) || OPENS_A_TOPIC.test(mention.before)) &&
    mentions.some(
      other =>
        !other.said.repeat &&
        namesADate(other) &&
        !isStart(other) &&
        !END_CUE.test(other.before) &&
        (other.start < mention.start || /\bby $/.test(other.before)) &&
        !('day' in other.said),
    ))

/**
 * What the mentions say of a repeat, as `{ due, repeat, used }`, or null if the task does not repeat.
 * `due` is the first round, as `resolve` gives it, and `used` are the mentions that were read. Where no pattern
 * fits, `repeat` is null, and so is `due` unless the words name one date.
 */
export function findRepeatingDue(mentions, setting) {
  if (!mentions.some(mention => mention.said.repeats && !isOnlyATopic(mention, mentions))) return null
  const sorted = sortMentions(mentions)
  const { dates, ends, used } = sorted
  // The time in "until Friday at 8" is the rounds' own only if they have no other.
  const timed = used.filter(mention => namesATime(mention.said) && !ends.includes(mention))
  const time = timeOf(timed.length > 0 ? timed : ends, setting.now)
  const isPartlyRead = used.some(({ after, end }) => {
    const next = used.filter(other => other.start >= end).map(other => other.start - end)
    return UNREAD_CONDITION.test(after.slice(0, Math.min(after.length, ...next)))
  })
  const series = time && !isPartlyRead && readSeries(sorted, time, setting)
  if (series) return { ...series, used }

  const due = time && dates.length === 1 ? resolve({ ...dates[0].said, ...time }, setting) : null
  return { due, repeat: null, used: due ? [...dates, ...timed].filter(({ said }) => !said.repeat) : [] }
}
