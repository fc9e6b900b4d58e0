import { intervalOf, NO_PATTERN, repeating } from '../repeats/pieces.js'
import { anyOf, regex } from '../text/patterns.js'
import { ENDS_PHRASE, MAY_REPEAT, MONTH, MONTHS, WEEKDAY, WEEKDAYS } from '../text/vocabulary.js'
import { parser } from './parser.js'

const UNIT = anyOf('weekend, week, month, quarter, year')
const WHICH = anyOf('this coming, this, next, following, coming, upcoming, current, last, each, every')
const EDGE = anyOf(`start, beginning, early, top, 1(?:st|th) day, mid, middle, end, close, late, later,
  last day, last (?:working|business) day`)
const EDGE_OF = `(?:the )?(${EDGE})(?:[ -](?:of|in))?[ -]`

const OFFSETS = { next: 1, following: 1, last: -1 }
const SHORT = { w: 'week', m: 'month', q: 'quarter', y: 'year' }
const WEEKEND_CUE = /(?:^|\b(?:at|on|over|by|before|after|for|until|during|to) )$/

function edgeOf(word) {
  if (!word) return {}
  if (word.startsWith('mid')) return { edge: 'middle' }
  const edge = /^(?:end|close|la)/.test(word) ? 'end' : 'start'
  return / (?:working|business) /.test(word) ? { edge, workday: true } : { edge }
}

const WEEKDAY_AT = { start: 1, middle: 3, end: 5 }

/** "The end of every month" is both a repeat and the date of its first round. */
function edgeOfEach(unit, { edge, workday }) {
  if (unit === 'week') return repeating({ weekdays: [WEEKDAY_AT[edge]] })
  const piece = workday ? NO_PATTERN : intervalOf(unit)
  return { ...repeating(piece), period: { unit, offset: 0 }, edge, ...(workday && { workday }) }
}

/** After "until" or "starting", a bare period is a date only where it bounds a repeat. */
const boundsARepeat = ({ before, text }) =>
  /\b(?:until|through|thru|starting|beginning|from|to|for) $/.test(before) && MAY_REPEAT.test(text)

function period([, edge, which, unit, afterNext], around) {
  const { before, after } = around
  const isCuedWeekend =
    unit === 'weekend' &&
    WEEKEND_CUE.test(before) &&
    !(/\b(?:for|to) $/.test(before) && !ENDS_PHRASE.test(after))
  const isPartOfDate = /(?:\d(?:st|nd|rd|th)|day|week) of $/.test(before)
  const isCued =
    isCuedWeekend ||
    isPartOfDate ||
    before.endsWith('within ') ||
    (before.endsWith('until ') && boundsARepeat(around))
  if (!edge && !which && !afterNext && !isCued) return null
  if (/^ of\b/.test(after)) return null
  if (which === 'each' || which === 'every') return edge && edgeOfEach(unit, edgeOf(edge))
  const offset = afterNext ? 2 : (OFFSETS[which] ?? 0)
  return { period: { unit, offset }, ...edgeOf(edge) }
}

const MONTH_CUE = regex`\b(?:in|by|before|until|during|this|every|each|(?:reminder|calendar|it) (?:for|to)
  |(?:push|move|postpone) to|(?:\w*day|week|weekend) of) $`

function month([, edge, next, name, year], around) {
  const { before, after } = around
  const isCued = MONTH_CUE.test(before) || boundsARepeat(around)
  if (!edge && !((isCued || next || year) && ENDS_PHRASE.test(after))) return null
  return { month: MONTHS.indexOf(name.slice(0, 3)) + 1, ...(year && { year: Number(year) }), ...edgeOf(edge) }
}

function nthInMonth([, word, name]) {
  const nth = word === 'last' ? -1 : Number.parseInt(word, 10)
  if (name === 'week') return { nth }
  return { nth, weekday: WEEKDAYS.indexOf(name === 'weekend' ? 'saturday' : name) }
}

const OF_A_MONTH = `(?= (?:of|in) (?:${MONTH}|(?:the |${WHICH} )+month)\\b| next month)`

/** Weeks, months, quarters and years, and places in them: "early next week", "the first Monday of June". */
export const periodParsers = [
  parser(regex`\b(?:${EDGE_OF})?(?:the )?(?:(${WHICH}) )?(?:work\w* )?(${UNIT})( after next)?\b`, period),
  parser(/\b(?:eo([wmqy])|(month|quarter|year)(?:'s)?[ -]end)\b/, ([, letter, unit], { after }) =>
    ENDS_PHRASE.test(after) ? { period: { unit: unit ?? SHORT[letter], offset: 0 }, edge: 'end' } : null,
  ),
  parser(regex`\b${EDGE_OF}q([1-4])\b`, ([, edge, quarter]) => {
    const place = edgeOf(edge)
    return { month: quarter * 3 - ['end', 'middle', 'start'].indexOf(place.edge), ...place }
  }),
  parser(regex`\b(?:${EDGE_OF})?(next )?(${MONTH})(?: (20\d\d))?\b`, month),
  parser(regex`\b(?:the )?([1-5](?:st|nd|rd|th)|last) (${WEEKDAY}|weekend|week)${OF_A_MONTH}`, nthInMonth),
]
