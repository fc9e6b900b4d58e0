import { anyOf, regex } from './patterns.js'
import { rule } from './rewrite.js'
import { LINKING_WORD, MONTH, PART_OF_DAY, WEEKDAY } from './vocabulary.js'

const SHIELDED = [
  // Quotes. An apostrophe or an inch mark opens none, since it follows a letter or a digit.
  /(?<![^\s(:])(?:"[^"\n]+"|'[^\s'](?:[^'\n]|'(?=\w))*'(?!\w))/,
  // Links, addresses, paths and file names, without the punctuation that follows them. A zone is no path.
  regex`(?<![^\s(])(?!America/|Asia/|Africa/|Australia/|Europe/|Pacific/)(?=[^\s(]*?(?:://|www\.
    |\w@[a-z][\w-]*\.[a-z]|\w_\w|[a-z]{2}-\d+-\d+-\d|\d-\d+\.[a-z]{2}|[a-z]{2}\.[a-z]{2,}/|\w\.(?:com|org
    |net|io|co|pdf|docx?|xlsx?|pptx?|csv|txt|md|zip|png|jpe?g|mp[34]|mov|log|json|sql
    |key)\b))\S*[^\s.,;:!?)]`,
  // References such as INV-2027-03 and 12-08-4471.
  /\b[A-Z]{2,}-\d\d[\d/-]*\b(?![:a-z])|\b(?!20\d\d-)\d+-\d+-(?!20\d\d\b)\d{3,}\b/,
  // A name with a day in it: "Saturday Night Live", "28 Days Later", "my USA Today subscription".
  /(?<= [a-z]+ |^[A-Za-z]+ )(?:[A-Z][a-z]+day Night [A-Z][a-z]{2,}|\d+ (?:Days|Weeks) Later)/,
  regex`(?<=\b(?:the|my|our|an?) [A-Z]\w* )(?:[A-Z][a-z]+day|Tonight)(?= (?!${LINKING_WORD}\b
    |${PART_OF_DAY})[a-z])`,
].map(({ source }) => new RegExp(source, 'g'))

/** The text with its quotes, links, file names and references as "xxx": their dates are no deadline. */
export const shield = text =>
  SHIELDED.reduce((open, pattern) => open.replace(pattern, words => 'x'.repeat(words.length)), text)

const LABEL = anyOf(`room, rm, flat, apt, apartment, suite, unit, gate, platform, terminal, floor, level,
  seat, row, page, pages, chapter, chapters, section, exercise, exercises, question, questions, slide, slides,
  step, part, episode, season, version, ver, issue, ticket, bug, pr, number, route, size, grade, sprint,
  phase, ratio, score, verse, psalm, ext, pin, code, model, ios, python, node, windows`)

const NOT_A_CLOCK_OR_DATE = String.raw`(?![\d:/]|[.h]\d| ?[ap]\.?m\b| o'? ?clock|st|nd|rd|th|-\d| ?ish
  | ${MONTH}\b(?! \d\d?\b(?!:| ?[ap]m))| (?:times|minutes|hours|days|weeks|${WEEKDAY}'s))`

const NUMBERS = [
  /[$£€#] ?\d[\d.,]*(?<![.,])|\bv\d[\d.]*(?<!\.)|\b\d{1,6}(?:\.\d+)? ?[%€]/,
  /\b(?:24\/7|50\/50|20\/20|7[ -]11(?! ?[ap]m)|1[ :-](?:(?:on|to)[ -])?1(?![\w:-]))\b/,
  /\b(?:\d{3}[ -])?\d{3}-\d{4}\b|\b0\d{2,4} \d{3,6}\b/,
  /(?<=\b(?:flight|bus|order|invoice|po) (?:[a-z]{2} )?)(?<! (?:at|by|on|in|is|to) )\d{3,4}\b/,
  regex`(?<=\b${LABEL} )\d+(?:-\d+)?${NOT_A_CLOCK_OR_DATE}`,
  regex`(?<=\b(?:version|section|chapter|ratio|score|psalm|verse|ios|python|release|rated|flat|unit|apt
    |(?:read|study|memori[sz]e) (?:john|luke|mark|matthew|romans|genesis)) )\d+(?:[.:/]\d+)+\b`,
]

/** Hides numbers that are no date, so that no parser can take them for one. They stay in the title. */
export const maskRules = NUMBERS.map(pattern => rule(pattern, 'number'))
