import { chooseDue } from '../due/choose.js'
import { isInDoubt } from '../due/doubt.js'
import { resolve } from '../due/resolve.js'
import { findMentions } from '../phrases/findMentions.js'
import { namesADay, namesATime } from '../phrases/join.js'
import { phrases } from '../text/patterns.js'
import { MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'
import { ASKS_FOR_A_REMINDER } from './reminders.js'
import { clauseAround } from './wording.js'

const LOOKS_AHEAD = phrases`will(?! not), should be, expect, (?:done|finished|sorted|sent|paid) by, extension,
  rest, (?<!was )going to, (?:swapped|switched) (?:it )?to, agreed, back on, suggested, offered, proposed, hold it, not before, (?:gave|given) (?:me|us), (?:changed|brought forward) to, leave it, remind me, try,
  (?:${MOVE_VERB}|rebooked)(?: \w+){0,3} (?:to|by|for|until), (?:not|wait)(?: \w+){0,3} until`
const LOOKS_BACK = phrases`was, were, meant, supposed, forgot, been, already, said, done, next 1,
  (?<!m )(?:good|valid|covered) (?:for|until|from), (?<!'ve |have |get )(?!${MOVE_VERB})${PAST_VERB}`
const IS_IMPOSSIBLE = phrases`not, no (?:time|good|way|chance), busy, away, swamped, sick, ill, closed, shut,
  packed, bad, is out, on (?:leave|vacation|holiday), (?:is|'s|'m|am|day) off, travell?ing,
  too (?:soon|early|late), skip(?:ping)?, cancel(?:led)?, only`
const OPENING_NO = /^(?:no(?! (?:time|good|way|chance))|not yet|not done|not now)\b/
const ABOUT_ANOTHER_TIME = /\b(?:if|as|when|once|after)\b.*|\bnot (?:\w+day|tomorrow|.*\d)\b/

/** Whether a mention is offered as the new time, and is neither history nor an excuse. */
function isOffered(mention) {
  const [lead, rest] = clauseAround(mention)
  if (/^instead\b(?! of)/.test(rest)) return true
  if (mention.said.repeats || rest.startsWith("'s")) return false
  if (LOOKS_AHEAD.test(lead) && !/\b(?:not|no)\b(?!.*\b(?:until|before|will|move|push)\b)/.test(lead))
    return true
  if (/\bsaid$/.test(lead) && /^is (?:ok|fine)/.test(rest)) return true
  const clause = `${lead.replace(OPENING_NO, '')} ${rest.replace(ABOUT_ANOTHER_TIME, '')}`
  return !LOOKS_BACK.test(clause) && !IS_IMPOSSIBLE.test(clause)
}

/** "The party is Saturday, I'll do it Friday": where one time is the plan, the others are its reasons. */
function offeredOf(mentions) {
  const offered = mentions.filter(isOffered)
  const concludes = ({ before }) => /\bso (?:\w+ ){0,3}$/.test(before)
  const isPlan = mention =>
    LOOKS_AHEAD.test(clauseAround(mention)[0]) || !/\w{3}/.test(clauseAround(mention).join(''))
  return [offered.filter(concludes), offered.filter(isPlan)].find(some => some.length > 0) ?? offered
}

const MOVES_THE_DEADLINE = phrases`(?<!not (?:\w+ )?)(?:${MOVE_VERB}|make it|extension|new deadline|due (?:is )?now)`

/** The mentions that say when to ask again. In "I'll do it Friday, remind me at 9" it takes both. */
function reminderTimesOf(mentions) {
  const asked = mentions.filter(mention => ASKS_FOR_A_REMINDER.test(clauseAround(mention)[0]))
  const others = offeredOf(mentions.filter(mention => !asked.includes(mention)))
  if (asked.length === 0) return others
  const isComplete = asked.some(({ said }) => namesADay(said) || said.shift)
  const isPlannedDay = mention => namesADay(mention.said) && !/\b(?:due|deadline)\b/.test(mention.before)
  return isComplete ? asked : [...others.filter(isPlannedDay), ...asked]
}

const mentionsIn = (text, { now, order }) => findMentions(text, { now, order, isReply: true })

/** Whether the time was just now or in the last three days, so that "yes, at 9" reports and plans nothing. */
function hasPassed(said, setting) {
  if ('weekday' in said && !said.which && !said.period)
    return [1, 2, 3].includes((setting.now.weekday - said.weekday + 7) % 7)
  if (!namesATime(said) || (namesADay(said) && said.fromToday !== 0)) return false
  // "Tonight" is still ahead at 21:00.
  if (!('hour' in said))
    return said.partOfDay.at <= setting.now.hour && !(namesADay(said) && said.partOfDay.at >= 17)
  return !resolve({ ...said, fromToday: 0 }, { ...setting, firstDay: undefined })
}

function chooseTime(candidates, { text, mentions, setting }) {
  // "The day before" has no date beside it in a reply, since it counts from the deadline.
  const lead = candidates.find(({ said }) => said.origin === 'date' && !namesADay(said))
  const choice = chooseDue(candidates, setting.now) ?? (lead && { said: lead.said, used: [lead] })
  if (!choice) return null
  return {
    said: isInDoubt(choice, { text, mentions }) ? null : choice.said,
    hasPassed: hasPassed(choice.said, setting),
    rest: clauseAround(choice.used[0]).join(' '),
  }
}

/**
 * The time ahead that a normalized reply offers, as `{ said, rest, hasPassed, isReminder }`, or null. `said` is what
 * the phrase states, or null where that is unclear, and `rest` is the rest of its clause. `isReminder` is
 * true where it is only the time to ask again.
 */
export function findNewTime(text, setting) {
  const mentions = mentionsIn(text, setting)
  const choose = candidates => chooseTime(candidates, { text, mentions, setting })
  if (!ASKS_FOR_A_REMINDER.test(text)) return choose(offeredOf(mentions))

  // "Move it to Friday and remind me on Thursday" can give only one time, and the deadline matters more.
  const moves = mentions.filter(mention => {
    const [lead] = clauseAround(mention)
    return MOVES_THE_DEADLINE.test(lead) && !ASKS_FOR_A_REMINDER.test(lead)
  })
  if (moves.length > 0) return choose(moves)
  const time = choose(reminderTimesOf(mentions))
  return time && { ...time, isReminder: true }
}

/** The same for a phrase that is known to be the time, such as "tomorrow morning". */
export function newTimeIn(phrase, setting) {
  const mentions = mentionsIn(phrase, setting)
  return chooseTime(mentions, { text: phrase, mentions, setting })
}
