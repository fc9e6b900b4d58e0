import { clock } from './clockTimes.js'
import { regex } from './patterns.js'
import { rule } from './rewrite.js'
import {
  AFTER_MONTH,
  COUNTS_SOMETHING,
  ENDS_PHRASE,
  FOLLOWS_A_DATE,
  MONTH,
  MOVES_SOMETHING,
} from './vocabulary.js'

const NAMED_MINUTES = { half: 30, quarter: 15 }
const NAMED_HOURS = { noon: [12, 'pm'], midday: [12, 'pm'], midnight: [12, 'am'] }

const PAST_OR_TO = regex`(?<![\d:])\b(?:(?:a )?(half|quarter)|(\d\d?)( minutes?| min)?)[ -]
  (past|after|to|until|before|of)[ -](?:(noon|midday|midnight)|(\d\d?)(?::00([ap]m)?)?)\b(?!:)`

function pastOrTo([, named, count, unit, direction, namedHour, digits, half], { before, after }) {
  const [hour, meridiem] = NAMED_HOURS[namedHour] ?? [Number(digits), half]
  const minutes = NAMED_MINUTES[named] ?? Number(count)
  if (hour < 1 || hour > 12 || COUNTS_SOMETHING.test(after)) return undefined
  if (direction === 'past' || direction === 'after') return clock(hour, minutes, meridiem)

  // "at 10 to 9" is a time; "10 to 11am" is a range and "give 10 to 5" is neither.
  const couldBeARange = meridiem && minutes < hour
  const isCued = /(?:^|\b(?:at|by|around|it's|for) )$/.test(before) || FOLLOWS_A_DATE.test(before)
  if (!named && !unit && !(isCued && minutes % 5 === 0 && !couldBeARange)) return undefined
  const earlierHalf = hour === 12 ? { am: 'pm', pm: 'am' }[meridiem] : meridiem
  return clock(hour - 1 || 12, 60 - minutes, earlierHalf)
}

const TIME = String.raw`(\d\d?)(?:[:.](\d\d))?([ap]m)?`
const RANGE = regex`(?<![\d:/.-])\b(between |from )?${TIME}(?: ?- ?| to | until | and | or )${TIME}\b(?![/:-]
  | ${MONTH}\b)`

function rangeStart(
  [words, opener, hour, minute, half, endHour, endMinute, endHalf],
  { before, after, text },
) {
  if (AFTER_MONTH.test(before) && !minute) return undefined
  // "Move it from 2 to 4" is no range: only its end matters.
  if (words.includes(' to ') && MOVES_SOMETHING.test(text))
    return opener && (half || endHalf) ? `to ${clock(endHour, endMinute, endHalf)}` : undefined
  if (words.includes(' and ') && !opener) return undefined
  const isCued = /\b(?:at|around|by) $/.test(before) || FOLLOWS_A_DATE.test(before)
  const isPlaced = (opener || isCued) && ENDS_PHRASE.test(after)
  if (!(half || endHalf || (minute && endMinute) || isPlaced) || endHour > 24) return undefined

  const crossesNoon = hour % 12 > endHour % 12
  const impliedHalf = crossesNoon ? { am: 'pm', pm: 'am' }[endHalf] : endHalf
  return clock(hour, minute, half ?? impliedHalf)
}

/** "quarter to 8", "half 7" (7:30), and ranges such as "7-10pm", which are due at their start. */
export const spokenClockRules = [
  rule(PAST_OR_TO, pastOrTo),
  rule(/\bhalf (\d\d?)(?::00([ap]m)?)?\b/, ([, hour, meridiem], { after }) =>
    hour <= 12 && ENDS_PHRASE.test(after) ? clock(hour, 30, meridiem) : undefined,
  ),
  rule(RANGE, rangeStart),
]
