import { phrases, regex } from './patterns.js'
import { rule } from './rewrite.js'
import {
  AFTER_MONTH,
  COUNTS_SOMETHING,
  DAY_WORD,
  ENDS_PHRASE,
  FOLLOWS_A_DATE,
  MONTH,
  PART_OF_DAY,
} from './vocabulary.js'

/**
 * The time as "h:mm", or nothing if it is impossible. A leading zero is kept, since it marks a 24-hour
 * time.
 */
export function clock(hour, minute = 0, meridiem = '') {
  if (hour > 24 || minute > 59) return undefined
  const is24Hour = hour > 12 || Number(hour) === 0
  return `${hour}:${String(minute).padStart(2, '0')}${is24Hour ? '' : meridiem}`
}

const CLOCK_CUE = regex`\b(?:at|by|around|before|until|from|between|make it|say|it's
  |${PART_OF_DAY})(?: about)? $`
const DAY_AFTER = regex`^,? (?:on |this |next |in the |at )?(?:${DAY_WORD}|${PART_OF_DAY})\b`
const YEAR_POSITION = regex`(?:\b${MONTH}|\bby|\bbefore|\buntil|\bfrom|\d(?:st|nd|rd|th)?),? $`
const ABOUT_MONEY = phrases`pay, owes?, transfer, lend, refund, venmo, repay, send, give, deposit, charge,
  price, costs?, sell, paid, bill, fee, buy, update, upgrade, install`
const NEW_TIME =
  /(?:^|\. |\b(?:push|move|reschedule|change|snooze)(?: it)?(?: to)? |\b(?:alarm|reminder) for )$/
const ENDS_A_TASK = /[a-z]{3}(?<!\b(?:for|than|and|the|about)) $/

/** Whether digits that could be an amount stand where a clock time would. */
function standsAsClock({ before, after, text }, isRound, mayEndANote) {
  if (COUNTS_SOMETHING.test(after)) return false
  if (CLOCK_CUE.test(before)) return true
  if (NEW_TIME.test(before)) return ENDS_PHRASE.test(after)
  const endsANote = mayEndANote && /^\W*$/.test(after) && ENDS_A_TASK.test(before)
  const besideADay = (FOLLOWS_A_DATE.test(before) && ENDS_PHRASE.test(after)) || DAY_AFTER.test(after)
  return (endsANote || besideADay) && isRound && !ABOUT_MONEY.test(text)
}

function withMeridiem([, hour, separator, minute, half], { before }) {
  // "march 5 10 am" and "table for 4 10am" hold two numbers, not one time.
  const isAnHour = minute >= 10 && minute <= 12 && !CLOCK_CUE.test(before)
  const areTwo = separator === ' ' && (AFTER_MONTH.test(before) || isAnHour)
  return areTwo ? `${hour} ${clock(minute, 0, `${half}m`) ?? minute}` : clock(hour, minute, `${half}m`)
}

function fourDigits([digits, hour, minute, unit], around) {
  const isYear = /^(?:19|20)\d\d$/.test(digits) && YEAR_POSITION.test(around.before)
  const isCertain = hour.length === 2 && (unit || (hour[0] === '0' && ENDS_PHRASE.test(around.after)))
  const isAmount = /[05]0$/.test(digits) && !CLOCK_CUE.test(around.before) && DAY_AFTER.test(around.after)
  const isLikely = !isYear && !isAmount && minute % 5 === 0 && standsAsClock(around, minute % 15 === 0)
  return (isCertain || isLikely) && clock(hour, minute)
}

function withLetter([words, hour, minute, half], around) {
  const isClock = words.includes(':') || (hour <= 12 && standsAsClock(around, half === 'p' || hour > 5, true))
  return isClock && clock(hour, minute, `${half}m`)
}

function withH([, hour, minute], around) {
  const isDelay = /\b(?:in|within|for|another|me|back|need) $/.test(around.before)
  const isClock = hour.length === 2 && minute ? !isDelay : hour > 6 && standsAsClock(around, true)
  return isClock && (minute || around.before) && clock(hour, minute)
}

function withDotOrSpace([, hour, separator, minute], around) {
  if (separator === ' ' && AFTER_MONTH.test(around.before)) return undefined
  const mayEndANote = separator === '.' && minute > 0 && minute % 15 === 0
  return standsAsClock(around, minute % 5 === 0, mayEndANote) && clock(hour, minute)
}

/** Clock times written in digits: "730pm", "9.am", "6:30p", "14h30", "0900", "19.30". */
export const clockRules = [
  rule(/(?<=\b\d\d?)(?: : ?|: |,)(?=[0-5]\d ?[ap]\.?m\b)/, ':'),
  rule(/(?<=\d:\d\d):\d\d(?![\d.z+-])/, ' '),
  rule(/\b(\d\d?)(?::00)? ?o'? ?'?clock\b/, ([, hour]) => clock(hour)),
  rule(/(?<![\d:/.])\b(\d\d?)(?:([:.; ]?)([0-5]\d))?\.? {0,2}([ap])\.? ?m\b(?:\.(?= |$))?/, withMeridiem),
  rule(/\b(\d\d?)(?::?([0-5]\d))?([ap])\b/, withLetter),
  rule(/\b12(?::00)? ?(noon|midday|midnight)\b/, ([, name]) => name),
  rule(/\b(\d\d?)h([0-5]\d)?\b/, withH),
  rule(/(?<![\d:/.,-])\b(\d\d?)([0-5]\d)( ?(?:hours|h))?\b(?![/:-]\d)/, fourDigits),
  rule(/(?<![\d.])\b(\d\d?)(\.)([0-5]\d)h?\b/, withDotOrSpace),
  rule(/(?<![\d:/.-])\b(\d\d?)( )([0-5]\d)\b(?!:)/, withDotOrSpace),
]
