import { phrases, regex } from '../text/patterns.js'
import { DAY_WORD, ENDS_PHRASE, MOVE_VERB } from '../text/vocabulary.js'
import { DURATION, shiftOf } from './durations.js'
import { parser } from './parser.js'

const ROUGHLY = '(?:(?:about|around|like|roughly|approx|maybe|just|under|less than|exactly|the next|next) )?'
const FROM_NOW_BEFORE = regex`(?:\b(?:in|within|after|(?:timer|alarm|reminder) for) |\+)${ROUGHLY}$`
const FROM_NOW_AFTER = /^ (?:from now|later|hence|timer)\b/
// "Have not spoken in six months" and "the first time in a year" look back.
const LOOKS_BACK = /(?:\b(?:not|never|1th time)|n't) (?:\w+ (?:\w+ ){0,3})?in $/
const PERFECT_TENSE = /\b(?:have|has|had|haven't|hasn't|i've|we've|1th time)\b/
const BEFORE_A_DATE = /^ (?:before(?:hand)?|prior|ahead|in advance|early|earlier)\b/
const AFTER_A_DATE = regex`^ (?:from|after)\b`
const BRITISH_WEEK = regex`^ (?:on |this |next )?${DAY_WORD}\b`
// "Laundry 40m" is a timer, and "yoga 40m" is not.
const TIMER_NOTE = /^(?:[a-z]+:? ){1,3}$/
const TAKES_THAT_LONG = phrases`for, of, an?, run, walk, jog, swim, yoga, gym, read, study, practi[cs]e,
  meditat\w+, stretch, workout, exercise, piano, cardio, buy, order, get, book, block, meeting`

const MOVES_DUE = regex`\b(?:(?!snooze)${MOVE_VERB}|back|add|forward|out)\b(?: \w+){0,3} $`
const MOVES_EARLIER = /\b(?:earlier|sooner|(?:bring|brought)\b.*\bforward|(?:mov|push|bump)\w* (?:it )?up)\b/
const ASKS_FOR_TIME = regex`(?:^|[,.!-] |\b(?:give (?:me|it|us)|gimme|leave it|needs?|snooze(?: it)?(?: for)?
  |wait|be|take|for)\b ?)${ROUGHLY}(?:another |an extra )?$`
// "Back in 10", "give me 5".
const BARE_MINUTES = regex`\b(?<!\b(?:hand|turn|put|fill|send) )(in|another|give me|gimme
  |snooze(?: for)?) (\d?[05])(?=\W*$|,| please)`

const fromNow = shift => ({ shift, origin: 'now' })

/** In a reply a duration needs no "in": "45m", "give me an hour", "push it back a day". */
function replyDelay(words, { before, after, text }) {
  if (/^ (?:ago|of)\b/.test(after) || /\b(?:in|within) $/.test(before)) return null
  if (MOVES_EARLIER.test(text)) return { shift: shiftOf(words, -1), origin: 'due' }
  if (MOVES_DUE.test(before) || after.startsWith(' later')) return { shift: shiftOf(words, 1), origin: 'due' }
  const asksForTime = ASKS_FOR_TIME.test(before) || /another|more|extra/.test(words)
  const looksBack = /\b(?:been|was|were|took|spent|waited|worked)\b[^,.]*$/.test(before)
  return asksForTime && !looksBack ? fromNow(shiftOf(words, 1)) : null
}

function delay({ groups: { words, direction = '' } }, { before, after: rest, text }, { isReply }) {
  const after = direction + rest
  if (LOOKS_BACK.test(before) && PERFECT_TENSE.test(before)) return null
  const countsFromADate = AFTER_A_DATE.test(after) || BRITISH_WEEK.test(after)
  const inReply = isReply && !countsFromADate && replyDelay(words, { before, after, text })
  if (inReply) return inReply

  const shift = shiftOf(words, 1)
  const isCued = FROM_NOW_BEFORE.test(before)
  if (FROM_NOW_AFTER.test(after)) return fromNow(shift)
  if (before.endsWith('within ') && after.startsWith(' of ')) return { shift, origin: 'date' }
  if (!isCued && BEFORE_A_DATE.test(after)) return { shift: shiftOf(words, -1), origin: 'date' }
  if (AFTER_A_DATE.test(after) && !(isCued && shift.minutes)) return { shift, origin: 'date' }
  // "in 30 minute slots" describes the slots.
  const describesANoun = /(?<!^1) (?:minute|hour|day|week)$/.test(words) && /^\d/.test(words) && !direction
  if (isCued) return describesANoun && !ENDS_PHRASE.test(after) ? null : fromNow(shift)
  const isTimer = shift.minutes && !after && TIMER_NOTE.test(before) && !TAKES_THAT_LONG.test(before)
  if (isTimer || words.endsWith('time')) return fromNow(shift)
  const isWeeks = /week|fortnight/.test(words) && !before.endsWith('for ')
  return isWeeks && BRITISH_WEEK.test(after) ? { shift, origin: 'date' } : null
}

/** "in 45m", "an hour and a half from now", "a week on Tuesday", "two days before". */
export const delayParsers = [
  parser(DURATION, delay),
  parser(/\b(?:with)?in the (?:next )?hour\b/, () => fromNow({ minutes: 60 })),
  parser(/\bthe (?:day|night|evening|(week)) (before|after)\b(?! next)/, ([, week, side]) => ({
    shift: { days: (week ? 7 : 1) * (side === 'before' ? -1 : 1) },
    origin: 'date',
  })),
  parser(BARE_MINUTES, ([, cue, minutes], around, { isReply }) =>
    isReply || cue === 'in' ? fromNow({ minutes: Number(minutes) }) : null,
  ),
]
