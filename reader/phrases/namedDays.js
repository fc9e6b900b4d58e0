import { regex } from '../text/patterns.js'
import { AFTER_WEEKDAY, ENDS_PHRASE, LINKING_WORD, WEEKDAY, WEEKDAYS } from '../text/vocabulary.js'
import { parser } from './parser.js'

const FROM_TODAY = { yesterday: -1, today: 0, tomorrow: 1, overmorrow: 2 }

const DAY_CUE = regex`\b(?:on|by|for|before|until|due|from|to|after|around|starting|beginning|monthly
  |${WEEKDAY},?|month,?) $`
const PERIOD_AFTER = regex`^,? (?:(?:of (?:this|next|the)|(?:of )?(?:each|every))(?: \w+)? (?:month|quarter)s?\b
  |(?:month|quarter)ly\b(?! (?!${LINKING_WORD} )[a-z]))`
const NOUN_AFTER = /^ (?:of|draft|try|go|set|run|visit|test|check|order|call|review|book|post|report|place)\b/

function dayOfMonth([, the, digits, suffix], { before, after }) {
  const day = Number(digits)
  if (day < 1 || day > 31) return null
  if (suffix && PERIOD_AFTER.test(after)) return { day }
  if (!ENDS_PHRASE.test(after) || NOUN_AFTER.test(after)) return null
  const isCued = the
    ? DAY_CUE.test(before)
    : day > 1 && /(?<!work |working |focus |turn |put )\bon $/.test(before)
  if (!suffix) return isCued || AFTER_WEEKDAY.test(before) ? { day } : null
  // "the first" and "the second" are mostly no dates, so they need a cue.
  const standsAlone = (the || !before) && (day > 3 || /^\W*$|^ at \d/.test(after))
  const isOwned = /(?:'s|\b(?:his|her|my|our|and|came|finish)) $/.test(before)
  const endsTheTask = (day > 3 || /^\w+ $/.test(before)) && /^\W*$|^,? (?:at )?\d\d?:/.test(after) && !isOwned
  return DAY_CUE.test(before) || standsAlone || endsTheTask ? { day } : null
}

function weeksAfter(name, weeks) {
  return { weekday: WEEKDAYS.indexOf(name), which: 'coming', shift: { days: 7 * weeks }, origin: 'date' }
}

/** "tomorrow", "the day after", "Tuesday week", "the 18th". */
export const namedDayParsers = [
  parser(/\b(?:yesterday|today|tomorrow|overmorrow)\b/, ([name]) => ({ fromToday: FROM_TODAY[name] })),
  parser(/\b(today|tomorrow) week\b/, ([, name]) => ({ fromToday: FROM_TODAY[name] + 7 })),
  parser(/\b(?:the )?day after tomorrow\b/, () => ({ fromToday: 2 })),
  parser(/\b(?:(?:the )?(?:next|following) day|the day after(?=\W*$))\b/, () => ({ fromToday: 1 })),
  parser(/\b(?:(?:for|during) the day|this day)(?=\W*$)/, () => ({ fromToday: 0 })),
  parser(/\b(?:the )?next (?:work(?:ing)?|business|week) ?day\b/, () => ({
    shift: { workdays: 1 },
    origin: 'now',
  })),
  parser(regex`\b(?:(?:this|the) )?(coming|upcoming|following) (${WEEKDAY})\b`, ([, which, name]) => ({
    weekday: WEEKDAYS.indexOf(name),
    which: which === 'following' ? 'next' : 'coming',
  })),
  parser(regex`\b(?:the )?(${WEEKDAY}) (week|fortnight|after next)\b(?! of| after| \d)`, ([, name, span]) =>
    weeksAfter(name, span === 'fortnight' ? 2 : 1),
  ),
  parser(regex`\b([2-9]) (${WEEKDAY})'s from (?:now|today)\b`, ([, nth, name]) => weeksAfter(name, nth - 1)),
  parser(/\b(the )?(\d\d?)(st|nd|rd|th)?\b/, dayOfMonth),
]
