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
  PART_OF_DAY,
} from './vocabulary.js'

const STRONG_CUE = /\b(?:at|by|before|until)(?: about| around| like)? $/
const WEAK_CUE = regex`(?:\b(?:${DAY_WORD}|${PART_OF_DAY}),? (?:about|say|like|maybe|from)|\b(?:around|after
  |make it|make that|let's say|how about|what about|${PART_OF_DAY},?)|\b(?:alarm|reminder|meeting|appointment
  |call|schedule|set it|reschedule|aim|aiming)(?: set)? for|\b${MOVE_VERB}(?: it| this
  | that)?(?: back)?(?: from \S+)? to) $`
const AMOUNT_CUE = regex`\b(?:(?:look|looking|priced?|capped|valued|keep it|set it) at
  |(?:increase|raise|reduce|cut|lower|multiply|divide|grow|up|down)\b[a-z ]{0,25} by) $`
const PART_OF_DAY_AFTER = regex`^,? (?:tonight|sharp|(?:in the|this|at|(?:on )?${DAY_WORD}) ${PART_OF_DAY})\b`
const DAY_OF_MONTH_AFTER = regex`^(?: (?:of )?${MONTH}\b|,? (?:at )?\d\d?:| at \d)`

function isHour(hour, { before, after }) {
  if (COUNTS_SOMETHING.test(after) || AFTER_MONTH.test(before) || AMOUNT_CUE.test(before)) return false
  if (/^ (?:point|time|go|another)\b/.test(after) || DAY_OF_MONTH_AFTER.test(after)) return false
  if (STRONG_CUE.test(before) || (WEAK_CUE.test(before) && ENDS_PHRASE.test(after))) return true
  if (PART_OF_DAY_AFTER.test(after))
    return hour <= 12 && !/\b(?:for|of|buy|take|order|get|the|this) $/.test(before)
  // "Friday 5" is an hour, and "Friday 23" a day of the month.
  return ENDS_PHRASE.test(after) && FOLLOWS_A_DATE.test(before) && (hour <= 12 || !AFTER_WEEKDAY.test(before))
}

/** An hour with nothing to mark it but its place: "by 4", "tomorrow 9", "8 in the morning", "7ish". */
export const bareHourRules = [
  rule(/\b(\d\d?)(?::(\d\d))?([ap]m)?[ -]?ish\b/, ([, hour, minute, half]) => clock(hour, minute, half)),
  rule(/(?<![\d:/.-])\b\d\d?\b(?![:-])/, ([hour], around) =>
    isHour(hour, around) ? clock(hour) : undefined,
  ),
]
