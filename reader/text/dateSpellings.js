import { regex } from './patterns.js'
import { rule } from './rewrite.js'
import { ENDS_PHRASE, MONTH, MONTHS, MOVES_SOMETHING, ORDINAL } from './vocabulary.js'

const DATE_CUE = /\b(?:on|by|until|before|due) (?:the )?$/
const NUMBER_CUE = /\b(?:to|at|is|of|with|(?:pay|owe|install|ship|release|deploy|update|upgrade)\b.*) $/
const RANGE = regex`\b(?:from (?:the )?)?(${ORDINAL}) (?:to|until
  |and) (?:the )?${ORDINAL} (?:of )?(${MONTH})\b`
const WORDED_YEAR = regex`(?<=\b${MONTH}(?: \d\d?(?:th)?)?,? )(?:of 20|in 20|'|(?<=th )20 )([2-4]\d)\b`

/** "By 15.3." is a date; "by 15.30" and "by 9.05" are clock times. */
function dottedDate([, day, month, dot], { before, after }) {
  const couldBeAClock = day < 24 && /^(?:05|10)$/.test(month) && !before.endsWith('on ') && !(dot && after)
  const couldBeAnAmount = month.length === 1 && !dot && day <= 12
  // The closing dot marks a date, where it could not be a full stop after a version or a price.
  const isMarked = (dot || (day > 24 && month[0] === '0')) && !NUMBER_CUE.test(before)
  const isPlaced = (DATE_CUE.test(before) || isMarked) && ENDS_PHRASE.test(after)
  return isPlaced && !couldBeAClock && !couldBeAnAmount && `${day} ${MONTHS[month - 1]}`
}

/** Ways to write a calendar date that chrono's parsers do not know, rewritten into ones that they do. */
export const dateSpellingRules = [
  rule(/\b(\d\d?) (st|nd|rd|th)\b/, ([, day, suffix]) => day + suffix),
  rule(/(?<=\b(?:on|by|due|back|is|for) |^\W?)(20\d\d)([01]\d)([0-3]\d)\b/, ([, ...parts]) =>
    parts.join('-'),
  ),
  rule(regex`(?<=\b${MONTH} )the (\d)|(?<=\b${ORDINAL} )day (of)\b`, ([, digit, of]) => digit ?? of),
  rule(RANGE, ([, day, month], { text }) => !MOVES_SOMETHING.test(text) && `${day} ${month}`),
  rule(regex`\b(\d\d?)\. ?(${MONTH})\b\.?`, ([, day, month]) => `${day} ${month} `),
  rule(WORDED_YEAR, ([, year]) => `20${year}`),
  rule(/\b(\d\d?) ?[/.-] (\d\d?) ?[/.-] ?(20\d\d)\b/, ([, ...parts]) => parts.join('/')),
  rule(/(?<=\b(?:on|by|due) )(\d\d?)-(\d\d?)(?![\w:-])/, ([, first, second], { after }) =>
    first > 12 !== second > 12 && ENDS_PHRASE.test(after) ? `${first}/${second}` : undefined,
  ),
  rule(/\b(\d\d?)\.(0?[1-9]|1[0-2])(\.?)(?![\w.])/, dottedDate),
]
