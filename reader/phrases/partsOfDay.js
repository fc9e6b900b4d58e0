import { regex } from '../text/patterns.js'
import { DAY_WORD, ENDS_PHRASE, FOLLOWS_A_DATE, PART_OF_DAY } from '../text/vocabulary.js'
import { parser } from './parser.js'

// `at` is the hour that a part stands for, `until` the hour when it is over, and `half` settles "at 7".
const PARTS_OF_DAY = {
  dawn: { at: 6, until: 7, half: 'am' },
  'first thing': { at: 8, until: 10, half: 'am' },
  morning: { at: 9, until: 12, half: 'am' },
  'mid morning': { at: 10, until: 12, half: 'am' },
  'late morning': { at: 11, until: 12, half: 'am' },
  lunch: { at: 12, until: 14, half: 'pm' },
  'early afternoon': { at: 13, until: 18, half: 'pm' },
  afternoon: { at: 15, until: 18, half: 'pm' },
  'late afternoon': { at: 16.5, until: 18, half: 'pm' },
  'end of day': { at: 17, until: 24, half: 'pm' },
  'early evening': { at: 18, until: 24, half: 'pm' },
  evening: { at: 19, until: 24, half: 'pm' },
  night: { at: 20, until: 24, half: 'night' },
  'late night': { at: 22, until: 24, half: 'night' },
}

const EVERYDAY_MARKS = [
  ['1(?:st|th) thing(?: in the morning)?|start of (?:the )?(?:day|business|play)', 'first thing'],
  ['(?:at|by|before|after|over|during) breakfast|breakfast ?time|before (?:work|school)', 'first thing'],
  ['(?:at|by|before) (?:dawn|sunrise)', 'dawn'],
  ['before lunch(?: ?time)?', 'late morning'],
  [
    '(?:at|by|over|during|around|until) lunch|(?<=by \\w+(?:day|row) )lunch|lunch ?time|(?:on|in|during|at) (?:my |the )?lunch (?:break|hour)',
    'lunch',
  ],
  ['after lunch(?: ?time)?', 'early afternoon'],
  ['after school', 'late afternoon'],
  [
    'eod|last thing(?! at night)|cob|eob|eop|(?:the )?(?:end|close)[ -]of[ -](?:the )?(?:work |working |business )?(?:day|business|play|work)',
    'end of day',
  ],
  ['after work|before (?:dinner|supper)|tea ?time', 'early evening'],
  ['(?:at|by|over|during) (?:dinner|supper)|(?:dinner|supper) ?time', 'evening'],
  ['after (?:dinner|supper)', 'night'],
  ['before (?:i go to )?(?:bed|sleep)|bed ?time|last thing at night', 'late night'],
]

const AFTER_A_CLOCK = /(?:\d:\d\d(?:[ap]m)?|\bevery|\beach|\bby|\b(?:to|until)(?= $)),? $|^$/
const BEFORE_A_CLOCK = regex`^ (?:(?:at |around |by )?\d\d?:|of\b)`

function partOfDay([, degree, cue, innerDegree, name], { before, after }) {
  const qualified = `${degree ?? innerDegree} ${name}`.replace('early morning', 'first thing')
  const said = { partOfDay: PARTS_OF_DAY[qualified] ?? PARTS_OF_DAY[name] }
  if (cue === 'this') return { ...said, fromToday: 0 }
  if (cue === 'last') return { ...said, fromToday: -1 }
  const isCued = /^(?:in|at|during)/.test(cue ?? '') || AFTER_A_CLOCK.test(before)
  const isPlaced =
    FOLLOWS_A_DATE.test(before) || (BEFORE_A_CLOCK.test(after) && (cue || !/\w $/.test(before)))
  return isPlaced || (isCued && ENDS_PHRASE.test(after)) ? said : null
}

/** "tonight", "in the morning", "after lunch", "EOD", "noon". */
export const partOfDayParsers = [
  parser(
    regex`\b(?:(early|late|later|mid)[ -])?(?:(this|last|in the|during the|at|the) )?(?:(early|late
  |mid)[ -])?(${PART_OF_DAY})\b`,
    partOfDay,
  ),
  parser(/\b(late )?tonight\b/, ([, late]) => ({
    fromToday: 0,
    partOfDay: PARTS_OF_DAY[late ? 'late night' : 'night'],
  })),
  parser(
    regex`\b(?:${EVERYDAY_MARKS.map(([phrases]) => `(${phrases})`).join('|')})\b`,
    ([words, ...groups], { before, after }) =>
      ENDS_PHRASE.test(after) && (words === 'eod' || !/\b(?:the|an?) $/.test(before))
        ? { partOfDay: PARTS_OF_DAY[EVERYDAY_MARKS[groups.findIndex(Boolean)][1]] }
        : null,
  ),
  parser(regex`\b(?:the )?end of(?: the)?(?= ${DAY_WORD}\b)`, () => ({
    partOfDay: PARTS_OF_DAY['end of day'],
  })),
  parser(/\b(?:noon|midday)(?:-?ish| ?time)?\b/, () => ({ hour: 12, minute: 0, meridiem: 1 })),
  parser(/\b(?<=\b(?:this|same) time )next (week|month|year)\b/, ([, unit]) => ({
    shift: { week: { days: 7 }, month: { months: 1 }, year: { months: 12 } }[unit],
    origin: 'now',
  })),
  parser(/\bmidnight\b(?! (?:mass|snack|feast|oil|blue))/, () => ({ hour: 24, minute: 0 })),
  parser(
    /\b(this|(?:the )?same) time\b(?=,? (?:on |next |in )|,? \w+(?:day|morrow))/,
    ([, which], around, { now, isReply }) =>
      isReply && which !== 'this'
        ? null
        : { hour: now.hour, minute: now.minute, meridiem: Number(now.hour >= 12) },
  ),
]
