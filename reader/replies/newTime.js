import { chooseDue } from '../due/choose.js'
import { isInDoubt } from '../due/doubt.js'
import { candidateTimes } from '../due/times.js'
import { findMentions } from '../phrases/findMentions.js'
import { namesADay, namesATime } from '../phrases/join.js'
import { phrases, regex } from '../text/patterns.js'
import { DAY_WORD, LINKING_WORD, MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'
import { ASKS_FOR_A_REMINDER } from './reminders.js'
import { clauseAround } from './wording.js'

const LOOKS_AHEAD = phrases`will(?! not), should be, expect, (?:done|finished|sorted|sent|paid) by,
  extension, rest, (?<!was )going to, (?:swapped|switched) (?:it )?to, agreed, (?:said|told me|asked me) to,
  back on, suggested, offered, proposed, hold it, not before, (?:gave|given) (?:me|us),
  (?:changed|brought (?:it )?forward) to, leave it, remind me, try,
  (?:${MOVE_VERB}|rebooked)(?: \w+){0,3} (?:to|by|for|until), (?:not|wait)(?: \w+){0,3} until`
const LOOKS_BACK = phrases`was, were, meant, supposed, forgot, been, already, said, done, next 1,
  (?<!m )(?:good|valid|covered) (?:for|until|from), (?<!'ve |have |get )(?!${MOVE_VERB})${PAST_VERB}`
const IS_IMPOSSIBLE = phrases`not, no (?:time|good|way|chance), busy, away, swamped, sick, ill, closed, shut,
  packed, bad, is out, on (?:leave|vacation|holiday), (?:is|'s|'m|am|day) off, travell?ing,
  too (?:soon|early|late), skip(?:ping)?(?= *$| it| this), cancel(?:led)?, only(?= *$)`
const PLANS_FOR_THEN = /^[^,.]*[,.] (?:so|(?:\w* ?will|i'll|doing|do)(?: \w+){0,3}) then\b/
const OPENING_NO = /^(?:no(?! (?:time|good|way|chance))|not yet|not done|not now)\b/
const ABOUT_ANOTHER_TIME = /\b(?:if|as|when|once|after)\b.*|\bnot (?:\w+day|tomorrow|.*\d)\b/

const FILLER = regex`^(?:${LINKING_WORD}|${DAY_WORD}|yes|do|make|say|be|get|go|check|same|time|better|best
  |fine|how|what|can|could|me|us|more|another|gimme|perhaps|aim|just|like|sounds?|suits?|um+|hmm|ugh|oops
  |rather|am|s|m|d|free|back|later|earlier|due|deadline|new|date|possible|realistic|\w+ly|lets?|looks|safer
  |easier|earliest|job|agreed|reckon|good|wait|(?:do|go|try|aim|plann|think|look|hop|leav|head|start|finish
  |morn|even|someth)ing)$`

/** Whether a mention is offered as the new time, and is neither history nor an excuse. */
function isOffered(mention) {
  const [lead, rest] = clauseAround(mention)
  if (/^instead\b(?! of)/.test(rest)) return true
  // "In a minute" means soon, and not in sixty seconds.
  const isVague = mention.said.shift?.minutes === 1
  if (isVague || mention.said.repeats || /^'s(?! (?:fine|ok|good|better))/.test(rest)) return false
  if (LOOKS_AHEAD.test(lead) && !/\b(?:not|no)\b(?!.*\b(?:until|before|will|move|push)\b)/.test(lead))
    return true
  if (/\bsaid$/.test(lead) && /^is (?:ok|fine)/.test(rest)) return true
  const clause = `${lead.replace(OPENING_NO, '')} ${rest.replace(ABOUT_ANOTHER_TIME, '')}`
  return !LOOKS_BACK.test(clause) && !IS_IMPOSSIBLE.test(clause)
}

/** "The party is Saturday, I'll do it Friday": where one time is the plan, the others are its reasons. */
function offeredOf(mentions) {
  // In "she is back on Monday, I'll go then" the plan takes the time of its reason.
  const offered = mentions.filter(mention => isOffered(mention) || PLANS_FOR_THEN.test(mention.after))
  const concludes = ({ before }) => /\bso (?:\w+ ){0,3}$/.test(before)
  const isPlan = mention =>
    LOOKS_AHEAD.test(clauseAround(mention)[0]) || !/\w{3}/.test(clauseAround(mention).join(''))
  return [offered.filter(concludes), offered.filter(isPlan)].find(some => some.length > 0) ?? offered
}

const MOVES_THE_DEADLINE = phrases`(?<!not (?:\w+ )?)(?:${MOVE_VERB}|make it), extension, new deadline,
  due (?:is )?now`

/** The mentions that say when to ask again. In "I'll do it Friday, remind me at 9" it takes both. */
function reminderTimesOf(mentions) {
  const asked = mentions.filter(mention => ASKS_FOR_A_REMINDER.test(clauseAround(mention)[0]))
  const others = offeredOf(mentions.filter(mention => !asked.includes(mention)))
  if (asked.length === 0) return others
  const isComplete = asked.some(({ said }) => namesADay(said) || said.shift)
  const isPlannedDay = mention => namesADay(mention.said) && !/\b(?:due|deadline)\b/.test(mention.before)
  return isComplete ? asked : [...others.filter(isPlannedDay), ...asked]
}

export const countsFromTheDeadline = said => said.origin === 'date' && !namesADay(said)

const mentionsIn = (text, { now, order }) => findMentions(text, { now, order, isReply: true })

/** Whether the time was earlier today or in the last three days, as in "yes, at 9" and "yes, Monday". */
function hasPassed(said, setting) {
  if ('weekday' in said && !said.which && !said.period)
    return [1, 2, 3].includes((setting.now.weekday - said.weekday + 7) % 7)
  if (!namesATime(said) || (namesADay(said) && said.fromToday !== 0)) return false
  // "Tonight" is still ahead at 21:00.
  if (!('hour' in said))
    return said.partOfDay.at <= setting.now.hour && !(namesADay(said) && said.partOfDay.at >= 17)
  return candidateTimes(said, setting).some(minutes => minutes <= setting.now.hour * 60 + setting.now.minute)
}

function chooseTime(candidates, { text, mentions, setting }) {
  // "The day before" has no date beside it in a reply, since it counts from the deadline.
  const lead = candidates.find(({ said }) => countsFromTheDeadline(said))
  const choice = chooseDue(candidates, setting.now) ?? (lead && { said: lead.said, used: [lead] })
  if (!choice) return null
  return { ...choice, isClear: !isInDoubt(choice, { text, mentions }) }
}

/** Whether only filler stands around a time, as in "Friday then" and not in "nice weather today". */
function isOnlyFiller(rest, terms) {
  const words = rest.replace(/\b(?:after|when|once|if)\b.*/, '').match(/[a-z]+/g) ?? []
  return words.every(word => FILLER.test(word) || word === terms.plain || terms.ongoing.includes(word))
}

/** "Move it to Friday and remind me on Thursday" can give only one time, and the deadline matters more. */
function movesTheDeadline(mention) {
  const [lead] = clauseAround(mention)
  return MOVES_THE_DEADLINE.test(lead) && !ASKS_FOR_A_REMINDER.test(lead)
}

/**
 * The time ahead that a normalized reply offers, or null:
 *
 *   said        what the phrase states, or null where that is unclear
 *   rest        the rest of its clause; `isBare` is true where that is only filler
 *   hasPassed   whether it may as well name a time just gone
 *   isReminder  whether it is only the time to ask again
 */
export function findNewTime(text, terms, setting) {
  const mentions = mentionsIn(text, setting)
  const asksForReminder = ASKS_FOR_A_REMINDER.test(text)
  const isReminder = asksForReminder && !mentions.some(movesTheDeadline)
  const forTheTask = () => (asksForReminder ? mentions.filter(movesTheDeadline) : offeredOf(mentions))
  const choice = chooseTime(isReminder ? reminderTimesOf(mentions) : forTheTask(), {
    text,
    mentions,
    setting,
  })
  if (!choice) return null

  const rest = clauseAround(choice.used[0]).join(' ')
  return {
    said: choice.isClear ? choice.said : null,
    rest,
    isBare: isOnlyFiller(rest, terms),
    hasPassed: hasPassed(choice.said, setting),
    isReminder,
  }
}

/** What a phrase that is known to be a time ahead states, such as "tomorrow morning", or null if unclear. */
export function newTimeIn(phrase, setting) {
  const mentions = mentionsIn(phrase, setting)
  const choice = chooseTime(mentions, { text: phrase, mentions, setting })
  return choice?.isClear ? choice.said : null
}
