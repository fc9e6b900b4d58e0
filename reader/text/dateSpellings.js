import { regex } from './patterns.js'
import { rule } from './rewrite.js'
import { ENDS_PHRASE, MONTH, MOVES_SOMETHING, ORDINAL } from './vocabulary.js'

const DATE_CUE = /\b(?:on|by|until|before|due) (?:the )?$/
const NUMBER_CUE = /\b(?:to|at|is|of|with|(?:pay|owe|install|ship|release|deploy|update|upgrade|test)\b.*) $/

/** Ways to write a calendar date that chrono's parsers do not know, rewritten into ones that they do. */
export const dateSpellingRules = [
  rule(/\b(\d\d?) (st|nd|rd|th)\b/, ([, day, suffix]) => day + suffix),
  rule(/\b(20\d\d)(0[1-9]|1[0-2])([0-3]\d)\b/, ([, ...parts], { before }) =>
    /[a-z] $(?<!\b(?:on|by|until|before|due|back|is|for) )/.test(before) ? undefined : parts.join('-'),
  ),
  rule(regex`\b(${MONTH}) the (?=\d)`, ([, month]) => `${month} `),
  rule(
    regex`\b(?:from (?:the )?)?(${ORDINAL}) (?:to|until|through|and) (?:the )?${ORDINAL} (?:of )?(${MONTH})\b`,
    ([, day, month], { text }) => (MOVES_SOMETHING.test(text) ? undefined : `${day} ${month}`),
  ),
  rule(regex`(?<=\b${ORDINAL} )day of (?=${MONTH}\b)`, 'of '),
  rule(regex`\b(\d\d?)\. ?(${MONTH})\b\.?(?=\d{4})?`, ([, day, month]) => `${day} ${month} `),
  rule(
    regex`(?<=\b${MONTH}(?: \d\d?(?:th)?)?,? )(?:20 |')([1-4]\d)\b(?! ?[ap]\.? ?m\b| \d\d\b)`,
    ([words, year], { before }) => (words.startsWith("'") || /\d/.test(before) ? `20${year}` : undefined),
  ),
  rule(regex`(?<=\b${MONTH}(?: \d\d?(?:st|nd|rd|th)?)? )(?:of|in) (20\d\d)\b`, ([, year]) => year),
  rule(
    /\b(\d\d?) ?([/.-]) (\d\d?) ?\2 ?(20\d\d)\b/,
    ([, first, , second, year]) => `${first}/${second}/${year}`,
  ),
  rule(/(?<=\b(?:on|by|due) )(\d\d?)-(\d\d?)(?![\w:-])/, ([, first, second], { after }) =>
    first > 12 !== second > 12 && ENDS_PHRASE.test(after) ? `${first}/${second}` : undefined,
  ),
  // "by 15.3." is a date; "by 15.30" and "by 9.05" are clock times.
  rule(/\b(\d\d?)\.(0?[1-9]|1[0-2])(\.?)(?![\w.])/, ([, day, month, dot], { before, after }) => {
    const couldBeAClock = day < 24 && /^(?:05|10)$/.test(month) && !before.endsWith('on ') && !(dot && after)
    const couldBeAnAmount = month.length === 1 && !dot && day <= 12
    // The closing dot marks a date, where it could not be a full stop after a version or a price.
    const isMarked = (dot || (day > 24 && month[0] === '0')) && !NUMBER_CUE.test(before)
    if (!(DATE_CUE.test(before) || isMarked) || !ENDS_PHRASE.test(after) || couldBeAClock || couldBeAnAmount)
      return undefined
    return `${day} ${'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')[month - 1]}`
  }),
]
