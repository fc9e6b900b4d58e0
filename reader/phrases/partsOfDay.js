import { regex } from '../text/patterns.js'
import { DAY_WORD, ENDS_PHRASE, FOLLOWS_A_DATE, PART_OF_DAY } from '../text/vocabulary.js'
import { shiftOf } from './durations.js'
import { parser } from './parser.js'

// `at` is the hour that a part stands for, `until` the hour when it is over, and `half` settles "at 7".
const part = (at, until) => ({ at, until, half: at < 12 ? 'am' : at < 20 ? 'pm' : 'night' })

const [NIGHT, LATE_NIGHT, END_OF_DAY] = [part(20, 24), part(22, 24), part(17, 24)]
export const PLAIN_PARTS = {
  morning: part(9, 12),
  afternoon: part(15, 18),
  evening: part(19, 24),
  night: NIGHT,
}
// The hours that "early" and "late" give them.
const EARLY = { morning: 8, afternoon: 13, evening: 18 }
const LATE = { morning: 11, afternoon: 16.5, night: 22 }

const DAILY_EVENTS = [
  [part(6, 7), '(?:at|by|before) (?:dawn|sunrise)'],
  [part(8, 10), '1(?:st|th) thing(?: in the morning)?|start of (?:the )?(?:day|business|play)'],
  [part(8, 10), '(?:at|by|before|after|over|during) breakfast|breakfast ?time|before (?:work|school)'],
  [part(11, 12), 'before lunch(?: ?time)?'],
  [part(12, 14), '(?:at|by|over|during|around|until) lunch|(?<=by \\w+(?:day|row) )lunch|lunch ?time'],
  [part(12, 14), '(?:on|in|during|at) (?:my |the )?lunch (?:break|hour)'],
  [part(13, 18), 'after lunch(?: ?time)?'],
  [part(16.5, 18), 'after school'],
  [END_OF_DAY, `eo[dbp]|cob|last thing(?! at night)|(?:the )?end of(?: the)?(?= ${DAY_WORD}\\b)`],
  [END_OF_DAY, '(?:the )?(?:end|close)[ -]of[ -](?:the )?(?:work\\w* |business )?(?:day|business|play|work)'],
  [part(18, 24), 'after work|before (?:dinner|supper)|tea ?time'],
  [part(19, 24), '(?:at|by|over|during) (?:dinner|supper)|(?:dinner|supper) ?time'],
  [NIGHT, 'after (?:dinner|supper)'],
  [LATE_NIGHT, 'before (?:i go to )?(?:bed|sleep)|bed ?time|last thing at night'],
]
const DAILY_EVENT = regex`\b(?:${DAILY_EVENTS.map(([, words]) => `(${words})`).join('|')})\b`

const PLAIN_PART = regex`\b(?:(early|late|later|mid)[ -])?(?:(this|last|in the|during the|at|the) )?
  (?:(early|late|mid)[ -])?(${PART_OF_DAY})\b`
const AFTER_A_CLOCK =
  /(?:\d:\d\d(?:[ap]m)?|\b(?:every|each)(?: ?day)?|\bdaily|\bby|\b(?:to|until)(?= $)),? $|^$/
const BEFORE_A_CLOCK = regex`^ (?:(?:at |around |by )?\d\d?:|of\b)`

function partOfDay([, degree, cue, innerDegree, name], { before, after }) {
  const at = { early: EARLY, mid: { morning: 10 }, late: LATE }[degree ?? innerDegree]?.[name]
  const said = { partOfDay: { ...PLAIN_PARTS[name], ...(at && { at }) } }
  if (cue === 'this') return { ...said, fromToday: 0 }
  if (cue === 'last') return { ...said, fromToday: -1 }
  const isCued = /^(?:in|at|during)/.test(cue ?? '') || AFTER_A_CLOCK.test(before)
  const opensATime = BEFORE_A_CLOCK.test(after) && (cue || !/\w $/.test(before))
  return FOLLOWS_A_DATE.test(before) || opensATime || (isCued && ENDS_PHRASE.test(after)) ? said : null
}

function dailyEvent([words, ...groups], { before, after }) {
  const standsAlone = ENDS_PHRASE.test(after) && (words === 'eod' || !/\b(?:the|an?) $/.test(before))
  return standsAlone && { partOfDay: DAILY_EVENTS[groups.findIndex(Boolean)][0] }
}

/** In a reply "the same time" is the commitment's own, which it keeps anyway. */
const timeOfNow = ([words], around, { now: { hour, minute }, isReply }) =>
  isReply && words !== 'this time' ? null : { hour, minute, meridiem: Number(hour >= 12) }

/** "tonight", "in the morning", "after lunch", "EOD", "noon". */
export const partOfDayParsers = [
  parser(PLAIN_PART, partOfDay),
  parser(/\b(late )?tonight\b/, ([, late]) => ({ fromToday: 0, partOfDay: late ? LATE_NIGHT : NIGHT })),
  parser(DAILY_EVENT, dailyEvent),
  parser(/\b(?:noon|midday)(?:-?ish| ?time)?\b/, () => ({ hour: 12, minute: 0, meridiem: 1 })),
  parser(/\b(?<=\b(?:this|same) time )next (week|month|year)\b/, ([, unit]) => ({
    shift: shiftOf(`1 ${unit}`, 1),
    origin: 'now',
  })),
  parser(/\bmidnight\b(?! (?:mass|snack|feast|oil|blue))/, () => ({ hour: 24, minute: 0 })),
  parser(/\b(?:this|(?:the )?same) time\b(?=,? (?:on |next |in |\w+day|tomorrow))/, timeOfNow),
]
