import { clock } from './clockTimes.js'
import { regex } from './patterns.js'
import { rule } from './rewrite.js'
import {
  AFTER_MONTH,
  AFTER_WEEKDAY,
  COUNTS_SOMETHING,
  DAY_WORD,
  ENDS_PHRASE,
  FOLLOWS_A_DATE,
  MONTH,
  MOVE_VERB,
  MOVES_SOMETHING,
  PART_OF_DAY,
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

function rangeStart(match, { before, after, text }) {
  const [words, opener, hour, minute, half, endHour, endMinute, endHalf] = match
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

const STRONG_CUE = /\b(?:at|by|before|until)(?: about| around| like)? $/
const WEAK_CUE = regex`(?:\b(?:${DAY_WORD}|${PART_OF_DAY}),? (?:about|say|like|maybe|from)|\b(?:around|after
  |make it|make that|let's say|(?<=, )say|how about|what about|${PART_OF_DAY},?)|\b(?:alarm|reminder|meeting
  |appointment|call|schedule|set it|reschedule|aim|aiming)(?: set)? for|\b${MOVE_VERB}(?: it| this
  | that)?(?: back)?(?: from \S+)? to) $`
const AMOUNT_CUE = regex`\b(?:(?:look|looking|priced?|capped|valued|keep it|set it) at
  |(?:increase|raise|reduce|cut|lower|multiply|divide|grow|up|down)\b[a-z ]{0,25} by) $`
const PART_OF_DAY_AFTER = regex`^,? (?:tonight|sharp|(?:in the|this|at|(?:on )?${DAY_WORD}) ${PART_OF_DAY})\b`
const DAY_OF_MONTH_AFTER = regex`^(?: (?:of )?${MONTH}\b|,? (?:at )?\d\d?:| at \d)`

function isHour(hour, { before, after }) {
  if (COUNTS_SOMETHING.test(after) || AFTER_MONTH.test(before) || AMOUNT_CUE.test(before)) return false
  if (/^ (?:point|time|go|another)\b/.test(after) || DAY_OF_MONTH_AFTER.test(after)) return false
  if (STRONG_CUE.test(before) || (WEAK_CUE.test(before) && ENDS_PHRASE.test(after))) return true
  if (PART_OF_DAY_AFTER.test(after)) return hour <= 12 && !/\b(?:for|of|buy|take|get|the|this) $/.test(before)
  // "Friday 5" is an hour, and "Friday 23" a day of the month.
  return ENDS_PHRASE.test(after) && FOLLOWS_A_DATE.test(before) && (hour <= 12 || !AFTER_WEEKDAY.test(before))
}

/** "Quarter to 8", "half 7" (7:30), the start of "7-10pm", and an hour that only its place marks: "by 4". */
export const spokenRules = [
  rule(PAST_OR_TO, pastOrTo),
  rule(/\bhalf (\d\d?)(?::00([ap]m)?)?\b/, ([, hour, meridiem], { after }) =>
    hour <= 12 && ENDS_PHRASE.test(after) ? clock(hour, 30, meridiem) : undefined,
  ),
  rule(RANGE, rangeStart),
  rule(/\b(\d\d?)(?::(\d\d))?([ap]m)?[ -]?ish\b/, ([, hour, minute, half]) => clock(hour, minute, half)),
  rule(/(?<![\d:/.-])\b\d\d?\b(?![:-])/, ([hour], around) => isHour(hour, around) && clock(hour)),
]
