import { regex } from '../text/patterns.js'
import { BEFORE_A_NOUN, DETERMINER, WEEKDAY, WEEKDAYS } from '../text/vocabulary.js'
import { parser } from './parser.js'

const WORKING_DAYS = [1, 2, 3, 4, 5]
const AFTER_A_DETERMINER = regex`\b${DETERMINER} $`

// "Mondays" has been spelled "monday's", since most who type it mean that.
const A_WEEKDAY = `${WEEKDAY}(?:'s)?`
const WEEKDAY_LIST = regex`\b(?:(?:every|each) (?:other |2th |2nd )?)?${A_WEEKDAY}(?:(?:,? (?:and|&) |, | ?/ ?
  | )${A_WEEKDAY})*`

function weekdayList([words], { after }) {
  const weekdays = WEEKDAYS.flatMap((name, day) => (words.includes(name) ? [day] : []))
  const isRepeat = /^e/.test(words) || (words.endsWith("'s") && !BEFORE_A_NOUN.test(after))
  const isList = weekdays.length > 2 || /and|[&/]/.test(words)
  return isRepeat || isList ? { repeats: true, weekdays } : null
}

function interval([words], { before, after }) {
  if (before.endsWith(' of ')) return null
  // "The weekly report" is one report.
  if (words.endsWith('ly') && (AFTER_A_DETERMINER.test(before) || BEFORE_A_NOUN.test(after))) return null
  if (/week ?day|work|friday/.test(words)) return { repeats: true, weekdays: WORKING_DAYS }
  if (words.includes('weekend')) return { repeats: true, weekdays: [6, 0] }
  return { repeats: true, ...(/week|month|year|annual|quarter|fortnight/.test(words) && { needsADay: true }) }
}

/** "every Monday", "Mon/Wed/Fri", "daily", "twice a week". They say which days may be the first. */
export const repeatParsers = [
  parser(WEEKDAY_LIST, weekdayList),
  parser(
    regex`\b(?:(?:every|each|(?:once|twice|\d times|\dx) (?:a|per)) ?(?:other |single |\d+ )?(?:week ?day
      |work(?:ing)? ?day|weekend|hour|day|week|fortnight|month|quarter|year)s?|(?:every|each)(?= (?:morning
      |afternoon|evening|night))|weekdays|weekends|monday ?(?:-|to) ?friday(?=,? (?:at )?\d\d?:)|(?:hour|dai
      |night|(?:bi)?week|fortnight|month|quarter|year|annual)ly)\b`,
    interval,
  ),
]
