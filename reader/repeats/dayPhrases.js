import { parser } from '../phrases/parser.js'
import { anyOf, regex } from '../text/patterns.js'
import { ENDS_PHRASE, MAY_REPEAT, ORDINAL, PART_OF_DAY, WEEKDAY, WEEKDAYS } from '../text/vocabulary.js'
import { countOf, NO_PATTERN, repeating, saysWhen } from './pieces.js'

const WORKING_DAYS = [1, 2, 3, 4, 5]
const weekdayNumber = name => WEEKDAYS.indexOf(name) || 7

// The text has been normalized, which spells "Mondays" as "monday's".
const NAMED_DAY = `${WEEKDAY}(?:'s)?`
const RANGE_MARK = '(?: ?- ?| (?:to|through|thru) )'
const GROUP_OF_DAYS = '(?:(?:week|work(?:ing)?|business|school) ?(?:day|night)|weekend)s?'
const LIST_ITEM = `(?:${NAMED_DAY}(?:${RANGE_MARK}${NAMED_DAY})*|${GROUP_OF_DAYS})`
const DAY_LIST = `${LIST_ITEM}(?:(?:,? (?:and|&|n) (?:on )?|, ?| ?[/&+] ?| )${LIST_ITEM})*`
const EACH_ITEM = new RegExp(LIST_ITEM, 'g')
const EACH_WEEKDAY = new RegExp(WEEKDAY, 'g')
const IS_RANGE = regex`^${NAMED_DAY}${RANGE_MARK}${NAMED_DAY}$`

function daysOfItem(item) {
  const named = item.match(EACH_WEEKDAY)?.map(weekdayNumber)
  if (!named) return item.startsWith('weekend') ? [6, 7] : WORKING_DAYS
  // "Mon-Wed-Fri" is a list, although each of its halves looks like a range.
  if (named.length !== 2) return named
  const [first, last] = named
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first + step - 1) % 7) + 1)
}

const weekdaysOf = list => [...new Set(list.match(EACH_ITEM).flatMap(daysOfItem))].sort()

/** "Monday to Friday" is a timetable beside a time or a repeat. Alone, it is more often one stay. */
function isTimetableRange(weekdays, { before, after, text }) {
  const isWorkingWeek = weekdays.length > 3 && weekdays.every((day, index) => day === index + 1)
  if (MAY_REPEAT.test(text)) return isWorkingWeek || !before.endsWith('from ')
  return isWorkingWeek && (/^,? (?:at )?\d\d?:/.test(after) || /:\d\d(?:[ap]m)?,? $/.test(before))
}

// "They are closed Sundays", "I usually go on Tuesdays" and "we can't do Fridays" promise nothing.
const STATES_A_FACT = regex`\b(?:(?:closed?s?|shuts?|opens?|usually|normally|used to)\b[a-z ]{0,12}
  |(?:can'?t|cannot|(?:he|she|they) can) (?:do|make|come) (?:on )?
  |(?:'m|'s|'re|am|is|are) (?:busy|free|away) (?:on )?)$`
const DAYS_OF_WEEK = regex`\b(?:(?:(every|each) (?:(other|alternate|single|2th|2nd) )?)|(alternate
  |alternating) )?(${DAY_LIST})(?: (${PART_OF_DAY})(s)?)?\b(?!')`

function daysOfWeek([, every, howMany, alternate, list, namedPart, pluralPart], around) {
  const isPlural =
    (pluralPart || list.endsWith('s')) && saysWhen(around) && !STATES_A_FACT.test(around.before)
  const isStated = every || alternate || isPlural
  if (!isStated && !list.replace(EACH_WEEKDAY, '').replace(/'s$/, '')) return null

  const weekdays = weekdaysOf(list)
  const partOfDay = namedPart ?? (list.includes('night') ? 'night' : undefined)
  const weeks = countOf(alternate ?? howMany)
  // "Every other weekday" counts days, which no pattern does.
  if (weeks > 1) return repeating(weekdays.length < 5 ? { every: weeks, weekdays } : NO_PATTERN, partOfDay)
  const onThoseDays = repeating({ weekdays }, partOfDay)
  if (isStated) return onThoseDays
  if (IS_RANGE.test(list)) return isTimetableRange(weekdays, around) && onThoseDays
  if (/week|work|business|school/.test(list) || weekdays.length < 2) return null

  // "Friday/Saturday" is a choice, and "Tue/Thu" a timetable.
  const isSpaced = list.includes('/') && weekdays[1] - weekdays[0] > 1
  if (weekdays.length > 2 || isSpaced || MAY_REPEAT.test(around.text)) return onThoseDays
  return /and|[&+/]/.test(list) && repeating({ weekdays, isGuess: true }, partOfDay)
}

const BUT_NOT = anyOf(
  'except(?: for)?, but(?: not)?, bar, apart from, other than, excluding, not, skip(?:ping)?',
)
const EXCEPTION = regex`\b${BUT_NOT}(?: on| at)?(?: the)? (${DAY_LIST}(?: or ${LIST_ITEM})?)\b`

const NAMES_A_MONTH = /\b(?:month|quarter)(?:s|ly)?\b/
const NTH = `(?:${ORDINAL}|last|final)`
const PLACE_IN_MONTH = regex`\b(every |each )?(?:the )?(${NTH})((?:(?:,|,? and| &| ?/) ?(?:the )?${NTH})*)
  (?: (${WEEKDAY}|day|weekend|week|(?:work(?:ing)?|business|week) ?day)(?:'?s)?)?( (?:of|in) (?:the 
  |a )?month)?\b`

function placeInMonth([, every, place, morePlaces, name, ofTheMonth], { before, after, text }) {
  const isWeekday = WEEKDAYS.includes(name)
  const isMonthly = NAMES_A_MONTH.test(text)
  // "The first Monday of the month" is how people say a habit, unless it is a deadline.
  const isHabit =
    ofTheMonth && (morePlaces || (isWeekday && !/\b(?:by|before|until) (?:the )?$/.test(before)))
  if (!every && !isHabit && !(isMonthly && MAY_REPEAT.test(text))) return null
  if (morePlaces) return repeating(NO_PATTERN)

  const nth = Number.parseInt(place, 10) || -1
  // "Every second Friday" is fortnightly unless a month is named.
  if (isWeekday && nth === 2 && !isMonthly) return null
  if (isWeekday) return repeating(nth > 4 ? NO_PATTERN : { nth, weekday: weekdayNumber(name) })
  if (nth > 31) return repeating(NO_PATTERN)
  if (name) return isMonthly && repeating(name === 'day' ? { monthDay: nth } : NO_PATTERN)
  return every && (ofTheMonth || nth > 0) && ENDS_PHRASE.test(after) && repeating({ monthDay: nth })
}

const SO_MANY_WEEKDAYS = regex`\b(?:for )?(?:the )?next (\d\d?) (${WEEKDAY})'s\b`

/** On which days a repeat falls: "every Monday", "Mon/Wed/Fri", "except Sundays", "every third Tuesday". */
export const repeatDayParsers = [
  parser(DAYS_OF_WEEK, daysOfWeek),
  parser(
    EXCEPTION,
    ([, list], { text }) => MAY_REPEAT.test(text) && { repeat: { except: weekdaysOf(list) } },
  ),
  parser(PLACE_IN_MONTH, placeInMonth),
  parser(SO_MANY_WEEKDAYS, ([, count, name]) =>
    repeating({ weekdays: [weekdayNumber(name)], count: Number(count) }),
  ),
]
