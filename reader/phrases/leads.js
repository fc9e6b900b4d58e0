import { anyOf, regex } from '../text/patterns.js'
import { DURATION_WORDS, shiftOf } from './durations.js'
import { parser } from './parser.js'
import { PLAIN_PARTS } from './partsOfDay.js'

const MINUTES_IN_A_DAY = 24 * 60
const MAX_LEAD_MIN = 7 * MINUTES_IN_A_DAY

const POLITELY = "(?:(?:and|but|please|pls|can you|could you|i'd like to|i want to) )*"
const REMINDER = anyOf('reminder, alert, alarm, notification, nudge, ping, heads[ -]up, warning, notice')
const WANTS = anyOf("with, set, add, send me, give me, i need, i want, i'd like, need")
const ASKS = anyOf(`(?:remind|alert|notify|nudge|ping|warn|tell|ask|buzz|poke|text) me(?: about (?:it|this))?,
  remind, notify, let me know, check in(?: with me)?, be (?:reminded|notified),
  (?:${WANTS} )?(?:an? |the )?${REMINDER}(?: for)?`)
const AHEAD = anyOf('before(?:hand)?, prior, ahead(?: of time)?, in advance, early, earlier, out')
const THE_DUE_TIME = anyOf(`it(?:'s| is) due, it (?:starts|closes|ends|begins|expires),
  the (?:deadline|due date), it, that, then, each time, hand`)
// With an object, as in "an hour before my flight", the words give the due time and no lead.
const NO_OBJECT = String.raw`(?:(?<!prior) (?:to|about)\b
  |(?= ?(?:$|[,.;:!?)(-])| (?:please|pls|so|thanks|too|as|that|and|i)\b))`

const ASKS_AHEAD = regex`\b${POLITELY}${ASKS}:? (?:(?:about|at least|like|on) )?(?:the (day|week|night|evening)
  |(${DURATION_WORDS})) ${AHEAD}(?: ${THE_DUE_TIME})?${NO_OBJECT}`
const ASKS_FOR_NOTICE = regex`\b${POLITELY}(?:${WANTS} |(?<=[,(] ?))(?:an? (?=\d))?(\d+-[a-z]+
  |${DURATION_WORDS})(?:'s?)?(?: ${REMINDER})(?: ${AHEAD})?(?= ?(?:$|[,.;!)])| please)`

function lead(duration) {
  const { minutes = 0, days = 0, months, workdays } = shiftOf(duration, 1)
  const leadMin = Math.round(minutes + days * MINUTES_IN_A_DAY)
  // A request that cannot be met stays in the title, where the user sees that it was not taken.
  return months || workdays || !leadMin || leadMin > MAX_LEAD_MIN ? { noDate: true } : { leadMin }
}

function leadAhead([, name, duration]) {
  if (!(name in PLAIN_PARTS)) return lead(duration ?? `1 ${name}`)
  return { leadMin: MINUTES_IN_A_DAY, hourTheDayBefore: PLAIN_PARTS[name].at }
}

// In a reply, "remind me an hour before" names a time at which to ask, which replies/ works out.
const inAPromise =
  read =>
  (match, around, { isReply }) =>
    !isReply && read(match)

/** A request to be asked ahead of the due time: "remind me 2 days before", "with an hour's notice". */
export const leadParsers = [
  parser(ASKS_AHEAD, inAPromise(leadAhead)),
  parser(
    ASKS_FOR_NOTICE,
    inAPromise(([, duration]) => lead(duration.replace('-', ' '))),
  ),
]

/**
 * A lead in minutes. "The night before" depends on `dueTime`, the wall time of a due that has a time of
 * day.
 */
export const leadMinutes = ({ leadMin, hourTheDayBefore }, dueTime) =>
  hourTheDayBefore && dueTime ? leadMin + (dueTime.hour - hourTheDayBefore) * 60 + dueTime.minute : leadMin
