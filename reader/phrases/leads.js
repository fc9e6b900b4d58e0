import { anyOf, regex } from '../text/patterns.js'
import { DURATION, shiftOf } from './durations.js'
import { parser } from './parser.js'

const MINUTES_IN_A_DAY = 24 * 60
const MAX_LEAD_MIN = 7 * MINUTES_IN_A_DAY

const REMINDER = anyOf('reminder, alert, alarm, notification, nudge, ping, heads[ -]up, warning, notice')
const ASKS =
  anyOf(`(?:remind|alert|notify|nudge|ping|warn|tell|ask|buzz|poke|text|message) me(?: about (?:it|this))?,
  remind, notify, let me know, check in(?: with me)?, be (?:reminded|notified),
  (?:(?:with|set|add|send me|give me|i need|i want|need) )?(?:an? |the )?${REMINDER}(?: for)?`)
const POLITELY = "(?:(?:and|but|please|pls|can you|could you|i'd like to|i want to) )*"
// With an object, as in "an hour before my flight", the words give the due time instead.
const BEFORE_THE_DUE_TIME = String.raw`(?:before(?:hand)?|prior|ahead(?: of time)?|in advance|early|earlier|out)
  (?: (?:it(?:'s| is) due|it (?:starts|closes|ends|begins|expires)|the (?:deadline|due date)|it|that|then|hand))?
  (?= ?(?:$|[,.;:!?)(-])| (?:to|please|pls|so|thanks|too|as|about|that|and|each|every)\b)`
const LENGTH = DURATION.source.replace(/\(\?<direction>.*/, '')

const LEAD = regex`\b${POLITELY}(?:${ASKS}:? (?:(?:about|at least|like) )?(?<amount>\S+(?: \S+){0,5}?) ${BEFORE_THE_DUE_TIME}
  |(?:with|give me|i need|set|add) (?:an? (?=\d))?(?<notice>\S+(?: \S+){0,3}?)(?:'s?)? ${REMINDER}(?: before(?:hand)?)?(?= ?(?:$|[,.;!)])| please))`
const IS_A_LENGTH = regex`^${LENGTH}$`

function lead({ groups: { amount, notice } }) {
  const words = (amount ?? notice)
    .replace(/^(?:on )?the (?:night|evening)$/, 'a day')
    .replace(/^(?:on )?the /, 'a ')
    .replace(/(?<=\d)-(?=[a-z])/, ' ')
  if (!IS_A_LENGTH.test(words)) return null
  const { minutes = 0, days = 0, months, workdays } = shiftOf(words, 1)
  const leadMin = Math.round(minutes + days * MINUTES_IN_A_DAY)
  // A request that cannot be met stays in the title, where the user sees that it was not taken.
  return months || workdays || leadMin > MAX_LEAD_MIN ? { noDate: true } : { leadMin }
}

/** A request to be asked ahead of the due time: "remind me 2 days before", "with an hour's notice". */
export const leadParsers = [parser(LEAD, (match, around, { isReply }) => !isReply && lead(match))]
