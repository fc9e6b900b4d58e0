import { DURATION_WORDS, shiftOf } from '../phrases/durations.js'
import { HOLIDAY_NAME } from '../phrases/holidays.js'
import { parser } from '../phrases/parser.js'
import { anyOf, regex } from '../text/patterns.js'
import { BEFORE_A_NOUN, DAY_WORD, MAY_REPEAT, MONTH, PART_OF_DAY, WEEKDAY } from '../text/vocabulary.js'
import { countOf, intervalOf, NO_PATTERN, repeating, saysWhen } from './pieces.js'

const TIMES = String.raw`(once|twice|thrice|(?:\d+(?:-\d)?|a few|a couple of) ?(?:times?|x|days|nights))`

function timesOf(words) {
  if (!words || words === 'once') return {}
  return { times: words === 'twice' ? 2 : Number(words.replace(/[a-z ]+$/, '')) }
}

const HOW_MANY = anyOf(String.raw`other, alternate, single, couple(?: of)?, few, half(?: an?)?,
  \d+(?:\.\d|(?:-| to | or )\d+)?(?:st|nd|rd|th)?`)
const UNIT = anyOf('minute, min, hour, day, week, fortnight, month, quarter, year')
const INTERVAL = regex`\b(?:of |(?<=day )in )?(?:${TIMES} ?(?:(?:every|each|an?|per|in) |/ ?)|(every ?|each 
  |alternate ))(?:(${HOW_MANY}) ?)?(?:(${UNIT})s?(?:[ -](end))?|(${PART_OF_DAY})s?)\b(?!')`

function interval([words, times, opener, howMany, unit, end, partOfDay], around) {
  // "Everyday shoes" are not worn to a schedule, and "3 times in 2 days" is over after them.
  if (words === 'everyday' && around.before && !saysWhen(around)) return null
  if (words.includes(' in ') && times !== 'once') return null
  const count = countOf(opener?.startsWith('alt') ? opener : howMany)
  const said = repeating({ ...intervalOf(unit ?? 'day', count), ...timesOf(times) }, partOfDay)
  return end ? { ...said, period: { unit, offset: 0 }, edge: 'end' } : said
}

const ADVERB = regex`\b(?:on an? (?=\S+ basis))?(?:${TIMES} ?)?(bi-?|semi-?|half[ -])?(hour|dai|night|week
  |fortnight|month|quarter|year|annual)ly( basis)?\b`
const ADVERB_UNITS = { dai: 'day', night: 'day', annual: 'year' }
// "Switch the bill to monthly" and "ask if it is paid weekly" describe something else.
const DESCRIBES_A_THING = /\b(?:to|from|of|than|billed|charged|paid) $/
// In "monthly review Friday" the next word could be a verb, but one with no object names an event.
const EVENT_AND_DATE = regex`(?=${BEFORE_A_NOUN.source})^ [a-z]+ (?:on |at |this |next )?(?:${DAY_WORD}|\d)`

function adverbInterval(prefix, name) {
  if (!prefix) return intervalOf(name)
  // "Bimonthly" and "biannually" each have two meanings.
  if (prefix.startsWith('bi')) return name === 'week' ? intervalOf(name, 2) : NO_PATTERN
  return name === 'year' ? intervalOf('month', 6) : NO_PATTERN
}

function adverb([, times, prefix, stem, basis], around) {
  if (DESCRIBES_A_THING.test(around.before)) return null
  const piece = { ...adverbInterval(prefix, ADVERB_UNITS[stem] ?? stem), ...timesOf(times) }
  const isOfTheReminder = /^ (?:reminder|alarm|alert)\b(?! e-?mail| text| letter)/.test(around.after)
  if (times || basis || isOfTheReminder || (saysWhen(around) && !EVENT_AND_DATE.test(around.after)))
    return repeating(piece, stem === 'night' && stem)
  // "Monthly review Friday" is one review. Such a word counts only if others say that the task repeats.
  return !around.before && { repeat: piece, isAdjective: true }
}

const ROUNDS =
  anyOf(`times, sessions, lessons, classes, rounds, payments, instal+ments, nights, mornings, evenings,
  weekends, ${WEEKDAY}'s`)
const LENGTH = regex`\bfor (?:the (?:next|coming|following) |next )?(?:(\d+) ${ROUNDS}\b|(${DURATION_WORDS}))
  |\b(?:(\d+) ${ROUNDS}(?: in total| in all| total)?|x ?(\d+))(?= ?(?:$|[,.)])| starting| from)`

function length([, rounds, duration, ...otherCounts], { before, text }) {
  // In "gargle 3 times, every day" and "rent a cottage for 2 weeks every August" it is the task that lasts.
  if (!MAY_REPEAT.test(before || text)) return null
  if (!duration) return { repeat: { count: Number(rounds ?? otherCounts.findLast(Boolean)) } }
  const lasts = shiftOf(duration, 1)
  return Boolean(lasts.days || lasts.months) && { repeat: { lasts } }
}

const RATE = /\b(?:a|per) (day|week|fortnight|month)\b/
const BOUNDS_A_RATE = /^,? (?:for \d|starting|from|until|on the \d)/
const COUNTS_A_HABIT = regex`\b(?:read|write|walk|run|swim|save|drink|eat|practi[sc]e|study
  |learn) (?:[$£€]?\d\S*|number) (?:\S+ ){0,2}$`

/** "£100 a month" is only a price, unless the words say when it starts or ends, or it measures a habit. */
function rate([, unit], { before, after }) {
  const isBounded = /(?:\d|number) $/.test(before) && BOUNDS_A_RATE.test(after)
  const isHabit = COUNTS_A_HABIT.test(before) && (/^\W*$/.test(after) || BOUNDS_A_RATE.test(after))
  return (isBounded || isHabit) && repeating(intervalOf(unit))
}

const BEFORE_A_DATE = regex`\b(?:every|each)(?= (?:\d\d?(?:st|nd|rd|th)? (?:of )?)?${MONTH}\b
  | ${HOLIDAY_NAME}\b)`
const BEFORE_A_TIME =
  /\b(?:every|each)(?= (?:(?:breakfast|lunch|tea|dinner|supper|bed) ?time|noon|mid(?:day|night))\b)/
const PLURAL_PART = regex`\b(?:in the (${PART_OF_DAY})s|(${PART_OF_DAY})s(?= at \d))\b`

/** How often a repeat comes, and for how long: "every 3 days", "twice a week", "monthly", "for 6 weeks". */
export const repeatIntervalParsers = [
  parser(INTERVAL, interval),
  parser(ADVERB, adverb),
  parser(RATE, rate),
  parser(LENGTH, length),
  parser(BEFORE_A_DATE, () => repeating(intervalOf('year'))),
  parser(BEFORE_A_TIME, () => repeating(intervalOf('day'))),
  parser(PLURAL_PART, ([, part, otherPart], { text }) => {
    const said = repeating({}, part ?? otherPart)
    return !/\b(?:free|usually|prefers?)\b/.test(text) && said
  }),
]
