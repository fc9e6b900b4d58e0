import { opensWithVerb } from '../task/verbs.js'
import { anyOf, regex } from '../text/patterns.js'
import {
  BEFORE_A_NOUN,
  DETERMINER,
  ENDS_PHRASE,
  MAY_REPEAT,
  MONTH,
  ORDINAL,
  PART_OF_DAY,
  WEEKDAY,
  WEEKDAYS,
} from '../text/vocabulary.js'
import { DURATION, shiftOf } from './durations.js'
import { HOLIDAY_NAME } from './holidays.js'
import { parser } from './parser.js'
import { PLAIN_PARTS } from './partsOfDay.js'

/*
Each phrase gives one piece of a repeat, as its `repeat` component, and due/repeatPattern.js puts the pieces
together. A piece holds any of the fields that repeatDates.js describes, and these:

  except          weekdays that are left out
  times           how often in each unit: 2 for "twice a week"
  lasts           how long the repeat goes on, as a shift
  isGuess         the words may well mean single days: "Tuesday and Thursday"
  fitsNoPattern   the words repeat in a way that no pattern can hold: "every hour"
*/

const piece = (repeat, partOfDay) => ({
  repeats: true,
  repeat,
  ...(partOfDay && { partOfDay: PLAIN_PARTS[partOfDay] }),
})
const NO_PATTERN = { fitsNoPattern: true }

const UNITS = {
  day: ['day', 1],
  week: ['week', 1],
  fortnight: ['week', 2],
  month: ['month', 1],
  quarter: ['month', 3],
  year: ['year', 1],
}

/** The `unit` and `every` of a repeat that comes once in `count` of the named unit. */
export function intervalOf(name, count = 1) {
  if (name === 'hour' && count % 24 === 0) return intervalOf('day', count / 24)
  const [unit, size] = UNITS[name] ?? []
  return unit && Number.isInteger(count) && count > 0 ? { unit, every: size * count } : NO_PATTERN
}

const HOW_MANY = anyOf(String.raw`other, alternate, alternating, single, couple(?: of)?, few, half(?: an?)?,
  \d+(?:\.\d|(?:-| to | or )\d+)?(?:st|nd|rd|th)?`)

/** The number in "every other" or "every 3rd". A vague one, such as "few" or "2-3", is not a number. */
function countOf(words = 'single') {
  if (words === 'single') return 1
  return /^(?:other|altern|couple)/.test(words) ? 2 : Number(words.replace(/st|nd|rd|th/, ''))
}

const WORKING_DAYS = [1, 2, 3, 4, 5]
const weekdayNumber = name => WEEKDAYS.indexOf(name) || 7

// The text has been normalized, which spells "Mondays" as "monday's".
const DAY_NAME = `(?:${WEEKDAY}(?:'s)?|(?:week|work(?:ing)?|business|school) ?(?:day|night)s?|weekends?)`
const RANGE_MARK = ' ?- ?| (?:to|through|thru|until) '
const DAY_LIST = `${DAY_NAME}(?:(?:,? (?:and|&|\\+|n) (?:on )?|, ?| ?[/&+] ?|${RANGE_MARK}| )${DAY_NAME})*`
const IS_RANGE = regex`^\S+?(?:${RANGE_MARK})[a-z']+$`
const DAY_OR_RANGE = new RegExp(`${DAY_NAME}(?:(?:${RANGE_MARK})${WEEKDAY})?`, 'g')
const EACH_WEEKDAY = new RegExp(WEEKDAY, 'g')

function daysOfItem(item) {
  const [first, last = first] = item.match(EACH_WEEKDAY)?.map(weekdayNumber) ?? []
  if (!first) return item.startsWith('weekend') ? [6, 7] : WORKING_DAYS
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first + step - 1) % 7) + 1)
}

function weekdaysOf(list) {
  // "Mon-Wed-Fri" is a list, although each of its halves looks like a range.
  const items = list.split('-').length > 2 ? list.split('-') : list.match(DAY_OR_RANGE)
  return [...new Set(items.flatMap(daysOfItem))].sort()
}

const AFTER_A_DETERMINER = regex`\b${DETERMINER} $`
const DESCRIBES_HOURS = /\b(?:closed?s?|shuts?|opens?|usually|normally|used to)\b[a-z ]{0,12}$/
const opensATask = ({ before, after }) => /^(?:on )?$/.test(before) && opensWithVerb(after.trim())
const standsAlone = around =>
  !AFTER_A_DETERMINER.test(around.before) && (!BEFORE_A_NOUN.test(around.after) || opensATask(around))

const DAYS_OF_WEEK = regex`\b(?:(every|each|alternate|alternating) (?:(other|single|2th|2nd) )?)?(${DAY_LIST})
  (?: (${PART_OF_DAY})(s)?)?\b(?!')`

function daysOfWeek([, opener, howMany, list, namedPart, pluralPart], around) {
  const isPlural = (pluralPart || list.endsWith('s')) && standsAlone(around)
  const isStated = opener || (isPlural && !DESCRIBES_HOURS.test(around.before))
  const names = list.match(EACH_WEEKDAY) ?? []
  if (!isStated && (names.length < 2 || list.includes('week'))) return null

  const weekdays = weekdaysOf(list)
  const every = opener?.startsWith('alt') ? 2 : countOf(howMany)
  const partOfDay = namedPart ?? (list.includes('night') ? 'night' : undefined)
  if (every > 1) return piece(weekdays.length < 5 ? { every, weekdays } : NO_PATTERN, partOfDay)
  if (isStated || MAY_REPEAT.test(around.text)) return piece({ weekdays }, partOfDay)
  if (IS_RANGE.test(list)) {
    // "Monday to Friday" with no time is more often one stay than a timetable.
    const hasTime = /^,? (?:at )?\d\d?:/.test(around.after) || /:\d\d(?:[ap]m)?,? $/.test(around.before)
    return hasTime && weekdays.length > 3 && weekdays[0] === 1 ? piece({ weekdays }, partOfDay) : null
  }
  const isTimetable = names.length > 2 || (list.includes('/') && weekdays[1] - weekdays[0] > 1)
  return isTimetable || /and|[&+/]/.test(list) ? piece({ weekdays, isGuess: !isTimetable }, partOfDay) : null
}

const EXCEPTION = regex`\b(?:except(?: for)?|but(?: not)?|bar|apart from|other than|excluding|not|skip(?:ping)?)
  (?: (?:on|at))?(?: the)? (${DAY_LIST}(?: or ${DAY_NAME})?)\b`

const TIMES = String.raw`(once|twice|thrice|(?:\d+(?:-\d)?|a few|a couple of) ?(?:times?|x|days|nights))`
const UNIT = anyOf('minute, min, hour, day, week, fortnight, month, quarter, year')
const INTERVAL = regex`\b(?:of |in (?=e))?(?:${TIMES} ?)?(?:(every|each|alternate|(?<=[a-z] )(?:an?|per|in)(?= )|/) ?
  (?:(${HOW_MANY}) ?)?(?:(${UNIT})s?(?:[ -](end))?|(${PART_OF_DAY}))
  |(bi-?|semi-?|half[ -])?(hour|dai|night|week|fortnight|month|quarter|year|annual)ly)\b(?!')`
const ADVERB_UNITS = { dai: 'day', night: 'day', annual: 'year' }

function adverbInterval(prefix, stem) {
  const name = ADVERB_UNITS[stem] ?? stem
  if (!prefix) return intervalOf(name)
  // "Bimonthly" and "biannually" each have two meanings.
  if (prefix.startsWith('bi')) return name === 'week' ? intervalOf(name, 2) : NO_PATTERN
  return name === 'year' ? intervalOf('month', 6) : NO_PATTERN
}

function interval([, often, opener, howMany, unit, end, partOfDay, prefix, stem], around) {
  // "£50 a week" is a rate, and "the weekly report" is one report.
  if (!often && (stem ? !standsAlone(around) : !/^(?:e|alt)/.test(opener))) return null
  if (opener === 'in' && often !== 'once') return null
  const count = opener === 'alternate' ? 2 : countOf(howMany)
  const repeat = {
    ...(stem ? adverbInterval(prefix, stem) : intervalOf(unit ?? 'day', count)),
    ...(often && often !== 'once' && { times: often === 'twice' ? 2 : Number.parseInt(often, 10) }),
  }
  if (end) return { ...piece(repeat), period: { unit, offset: 0 }, edge: 'end' }
  return piece(repeat, stem === 'night' ? stem : partOfDay)
}

const MONTHLY = /\b(?:month|quarter)(?:s|ly)?\b/
const NTH = `(?:${ORDINAL}|last)`
const PLACE_IN_MONTH = regex`\b(every |each )?(?:the )?(${NTH})((?:(?:,|,? and| &| ?/) ?(?:the )?${NTH})*)
  (?: (${WEEKDAY}|day|weekend|week|(?:work(?:ing)?|business|week) ?day)(?:'?s)?)?
  ( (?:of|in) (?:the |a )?month)?\b`

/** "Every third Tuesday", "monthly on the last day", "the 1st and 15th of each month". */
function placeInMonth([, every, place, morePlaces, name, ofTheMonth], { before, after, text }) {
  const isNthWeekday = WEEKDAYS.includes(name)
  const isHabit = ofTheMonth && (morePlaces || (isNthWeekday && !/\b(?:by|before|until) $/.test(before)))
  if (!every && !isHabit && !(MONTHLY.test(text) && MAY_REPEAT.test(text))) return null
  if (morePlaces) return piece(NO_PATTERN)
  const nth = place === 'last' ? -1 : Number.parseInt(place, 10)
  if (isNthWeekday) {
    // "Every second Friday" is fortnightly unless a month is named.
    if (nth === 2 && !MONTHLY.test(text)) return null
    return piece(nth > 4 ? NO_PATTERN : { nth, weekday: weekdayNumber(name) })
  }
  if (name === 'day' && MONTHLY.test(text)) return piece({ monthDay: nth })
  if (name) return MONTHLY.test(text) ? piece(NO_PATTERN) : null
  return every && nth > 0 && nth <= 31 && ENDS_PHRASE.test(after) ? piece({ monthDay: nth }) : null
}

const LENGTH = regex`\bfor (?:the next |the coming |the following )?(?:${DURATION.source}|(\d+) (?:times|sessions
  |lessons|classes|rounds|payments|instal+ments|nights|mornings|evenings|weekends|${WEEKDAY}'s)\b)
  |\b(?:(\d+) times(?: in total| in all)?(?= ?(?:$|[,.)]))|x ?(\d+)\b(?! ?[a-z]))`

function length(match, { before, text }) {
  if (!MAY_REPEAT.test(text)) return null
  const count = match.slice(-3).find(Boolean)
  // In "gargle 3 times, every day" and "rent a cottage for 2 weeks every August" it is the task that lasts.
  if (!MAY_REPEAT.test(text.slice(0, match.index)) && before) return null
  if (count) return { repeat: { count: Number(count) } }
  const lasts = shiftOf(match.groups.words, 1)
  return lasts.days || lasts.months ? { repeat: { lasts } } : null
}

/** "every Monday", "Mon/Wed/Fri", "daily except Sundays", "twice a week", "every 12 June", "for 6 weeks". */
export const repeatParsers = [
  parser(DAYS_OF_WEEK, daysOfWeek),
  parser(INTERVAL, interval),
  parser(PLACE_IN_MONTH, placeInMonth),
  parser(LENGTH, length),
  parser(
    EXCEPTION,
    ([, list], { text }) => MAY_REPEAT.test(text) && { repeat: { except: weekdaysOf(list) } },
  ),
  parser(regex`\b(?:every|each)(?= (?:\d\d?(?:st|nd|rd|th)? (?:of )?)?${MONTH}\b| ${HOLIDAY_NAME}\b)`, () =>
    piece(intervalOf('year')),
  ),
  parser(regex`\b(?:in the (${PART_OF_DAY})s|(${PART_OF_DAY})s(?= at \d))\b`, ([, part, otherPart]) =>
    piece({}, part ?? otherPart),
  ),
]
