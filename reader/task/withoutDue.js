import { caseless } from '../text/patterns.js'
import { BEFORE_A_NOUN } from '../text/vocabulary.js'

const ROUGHLY = '(?:(?:about|around|like|approx|the|this|next|early|late|later|either|every|each) )*'
const LEADS_INTO_A_DATE = caseless`(?:^|[ (])(?:(?:is|it's|due|deadline(?: is|:)?|sometime|some time
  |start(?:s|ing)?|beginning|commencing|(?:first|next) (?:one|time|payment|due)|effective|ending|ends|latest
  |repeat(?:s|ing)?|recurring|(?:and )?then|say|maybe|at some point) )*(?:(?<word>on(?: a)?|at|by|for|in|within
  |before|b4|after|until|till?|from|to|over|during|around|between|through|thru|for the (?:rest|remainder) of
  |as of|up (?:to|until)|no later than|on or before) )?${ROUGHLY}$|[@~+] ?$`
const TRAILS_A_DATE = caseless`^(?:'?s\b| (?:sharp|itself|onwards|thereafter|after that(?=\W*$)
  |at the latest|latest|or so|tops|is(?= \w))\b)+`

const NEEDS_NO_PREPOSITION = String.raw`to|tm|2[mn]|next|this|first thing|e(?:very|ach)(?! \w+day| \d+(?:st|nd|rd|th))
  |[a-z]+ly\b|once|twice|\d\d?(?::| ?[ap]m)`
// A preposition leaves with a date only if it can stand before that date. Otherwise it is part of the task:
// "hand it in tomorrow".
const DATES_THAT_FIT = {
  in: caseless`^(?!${NEEDS_NO_PREPOSITION}|(?:mon|tue|wed|thu|fri|sat|sun)(?!th)|\d\d?(?:st|nd|rd|th))`,
  on: caseless`^(?!${NEEDS_NO_PREPOSITION})`,
  over: /^(?:the |this |next )?week|christmas|easter|lunch/i,
  around: /^(?!to|tm|next|this|mon|tue|wed|thu|fri|sat|sun)/i,
}
const PLURAL_DAY = /(?:day|row|(?:this|next) week)'?s$/i
const DETERMINER_BEFORE = /\b(?:the|my|our) $/i
const VERB_WITH_BY = /\b(?:drop|stop|come|pop|swing) $/i

function withoutLeadIn(head, date) {
  const leadIn = LEADS_INTO_A_DATE.exec(head.slice(-60))
  if (!leadIn) return head
  const kept = head.slice(0, head.length - leadIn[0].length)
  const { word = '' } = leadIn.groups
  const rest = leadIn[0].slice(leadIn[0].indexOf(word) + word.length).trimStart() + date
  const isParticle =
    word === 'by'
      ? VERB_WITH_BY.test(`${kept.slice(-10)} `)
      : DATES_THAT_FIT[word.toLowerCase()]?.test(rest) === false
  return isParticle ? `${kept} ${word}` : kept + (leadIn[0].startsWith('(') ? '(' : '')
}

const IN_A_WORD = /[\p{L}\d]/u

/** The span with the rest of any word that it cuts. */
function wholeWords(text, { start, end }) {
  const cuts = at => at > 0 && IN_A_WORD.test(text[at - 1]) && IN_A_WORD.test(text[at] ?? '')
  if (cuts(start)) return wholeWords(text, { start: start - 1, end })
  return cuts(end) ? wholeWords(text, { start, end: end + 1 }) : { start, end }
}

const JOINS_TWO_DATES = caseless`^[ ,]*(?:(?:and|then|every|each) )*$`

function joinTouchingSpans(text, spans) {
  const apart = []
  for (const { start, end, isRepeat } of spans.sort((a, b) => a.start - b.start)) {
    const last = apart.at(-1)
    if (last && JOINS_TWO_DATES.test(text.slice(last.end, start))) last.end = Math.max(end, last.end)
    else apart.push({ start, end, isRepeat })
  }
  return apart
}

/** The user's words without the spans that gave the due time, or the words that lead into them. */
export function withoutDue(text, spans) {
  if (spans.length === 0) return text
  let words = text
  const apart = joinTouchingSpans(
    text,
    spans.map(each => ({ ...each, ...wholeWords(text, each) })),
  )
  // From the last span to the first, so that the positions of those still to go stay true.
  for (let span = apart.pop(); span; span = apart.pop()) {
    const earlier = words.slice(0, apart.at(-1)?.end ?? 0)
    const date = words.slice(span.start, span.end)
    const head = words.slice(earlier.length, span.start)
    // The date in "3pm (PST)" ends before its closing bracket.
    const rest = words.slice(span.end)
    const tail = (/[([][^)\]]*$/.test(date) ? rest.replace(/^[)\]]/, '') : rest).replace(TRAILS_A_DATE, '')
    // In "about tomorrow's meeting" and "for the 9 May party", the words before the date lead into the noun.
    const isPossessive = words.startsWith("'s", span.end) || PLURAL_DAY.test(date)
    const isLabel =
      !span.isRepeat &&
      (isPossessive || DETERMINER_BEFORE.test(head)) &&
      BEFORE_A_NOUN.test(tail.toLowerCase())
    words = `${earlier}${isLabel ? head : withoutLeadIn(head, date)} ${tail}`
  }
  return words
    .replace(/\([ ,]*\)/g, '')
    .replace(/ +(?= |[,.!?;)](?: |$))|[,;] *(?=[,.!?;])/g, '')
    .trim()
}
