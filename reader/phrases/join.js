import { anyOf, regex } from '../text/patterns.js'
import { MAY_REPEAT } from '../text/vocabulary.js'

const DAY_PARTS = ['fromToday', 'holiday', 'period', 'month', 'day', 'weekday', 'nth']
export const TIME_PARTS = ['hour', 'minute', 'meridiem', 'partOfDay']
const RULED_OUT_BY = { fromToday: ['holiday', 'period', 'month', 'day'], holiday: ['month', 'day'] }

export const namesADay = said => DAY_PARTS.some(part => part in said)
export const namesATime = said => 'hour' in said || 'partOfDay' in said

const isOnlyATime = said => namesATime(said) && !namesADay(said) && !said.shift

/** What a chrono result states, without what chrono implied from the server's own clock. */
export const statedBy = ({ start }) =>
  Object.fromEntries(start.getCertainComponents().map(part => [part, start.get(part)]))

function rulesOut(a, b, now) {
  if (Object.keys(a).some(part => RULED_OUT_BY[part]?.some(other => other in b))) return true
  if (a.period && 'month' in b && a.period.unit !== 'year') return true
  if (a.origin && a.origin !== 'date') {
    if (a.shift.minutes) return namesADay(b) ? b.fromToday !== 0 : namesATime(b)
    if (namesADay(b) && !('weekday' in b)) return true
  }
  const isOtherDay = 'fromToday' in a && 'weekday' in b && (now.weekday + a.fromToday) % 7 !== b.weekday
  return isOtherDay && !a.shift
}

/** Whether two phrases can be parts of one due time, as "Friday" and "at 3" can. */
export function canCombine(a, b, now) {
  const disagree = Object.keys(a).some(part => part in b && a[part] !== b[part] && part !== 'partOfDay')
  const partsClash = a.partOfDay && b.partOfDay && (a.partOfDay.half === 'am') !== (b.partOfDay.half === 'am')
  return !disagree && !partsClash && !rulesOut(a, b, now) && !rulesOut(b, a, now)
}

const FILLER = anyOf(`at, on, by, of, the, in, around, about, from, for, before, after, this, sometime,
  some time, say, like, is, until, due, starting, early, late, later, now, 's`)
const GAP = regex`^[\s,.()[@-]*(?:${FILLER}[\s,]+){0,3}$`
const OPENS_A_CLAUSE = /^(?:'s| (?:i|we|you|he|she|they|it|is|was|will|would|works|suits))\b/

function belongTogether(left, right, { gap, after, isFirst, text }, now) {
  if (!GAP.test(gap) || !canCombine(left, right, now) || 'leadMin' in left || 'leadMin' in right) return false
  // The dates beside a repeat are its start and its end, so only a time of day joins it.
  if (!left.shift && /until|starting|from/.test(gap) && namesADay(right) && MAY_REPEAT.test(text))
    return false
  if (left.repeat || right.repeat) return [left, right].every(said => said.repeats || isOnlyATime(said))
  // "By Friday. Next week I am away" and "on 17 May by Sunday" each hold two dates.
  if (/[.,]/.test(gap) && !isFirst && OPENS_A_CLAUSE.test(after)) return false
  const isOtherDate = 'day' in left && /before|after|until/.test(gap)
  const isSubject = gap.includes('from') && !left.shift
  if (namesADay(left) && namesADay(right) && (/\.|by/.test(gap) || isOtherDate || isSubject)) return false
  // In "for Friday by 5pm" and "at 5 for Friday", Friday is what the task is about.
  return !(/\b(?:for|about)\b/.test(gap) && !left.shift && namesADay(right))
}

/** "The Friday after Easter" is a weekday on one side of a date, and not that date. */
function weekdayBeside(left, right, gap) {
  const [side] = /before|after/.exec(gap) ?? []
  return side && 'weekday' in left && !left.shift && namesADay(right) ? { beside: side } : {}
}

/** A refiner that joins neighbouring phrases into one: "next week", "on Tuesday" and "at 3:00". */
export const joinNeighbours = {
  refine({ text, option }, results) {
    const joined = []
    for (const result of results.filter(({ start }) => !start.isCertain('noDate'))) {
      const last = joined.at(-1)
      const gap = last && text.slice(last.index + last.text.length, result.index)
      const said = statedBy(result)
      const after = text.slice(result.index + result.text.length)
      if (
        last &&
        belongTogether(statedBy(last), said, { gap, after, text, isFirst: last.index < 4 }, option.now)
      ) {
        const parts = { ...said, ...weekdayBeside(statedBy(last), said, gap) }
        for (const [part, value] of Object.entries(parts)) last.start.assign(part, value)
        last.text += gap + result.text
      } else {
        joined.push(result)
      }
    }
    return joined
  },
}
