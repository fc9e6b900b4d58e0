import { toWall } from '../due/calendar.js'
import { chooseDue } from '../due/choose.js'
import { isInDoubt } from '../due/doubt.js'
import { isExactDelay, resolve } from '../due/resolve.js'
import { findMentions } from '../phrases/findMentions.js'
import { namesADay } from '../phrases/join.js'
import { dateOrder } from '../phrases/regions.js'
import { phrases } from '../text/patterns.js'
import { MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'
import { CLAUSE_BREAK, plainWording } from './wording.js'

const LOOKS_AHEAD = phrases`will(?! not), should be, expect, (?:done|finished|sorted|sent|paid) by, extension,
  rest, (?<!was )going to, (?:swapped|switched) (?:it )?to, agreed, not before, leave it, remind, try, ask me,
  (?:${MOVE_VERB}|rebooked)(?: \w+){0,3} (?:to|by|for|until), (?:not|wait)(?: \w+){0,3} until`
const LOOKS_BACK = phrases`was, were, meant, supposed, forgot, been, already, said, done, next 1,
  (?<!m )(?:good|valid|covered) (?:for|until), (?<!'ve |have )(?!${MOVE_VERB})${PAST_VERB}`
const IS_IMPOSSIBLE = phrases`not, no (?:time|good|way|chance), busy, away, swamped, sick, ill, closed, shut,
  packed, bad, is out, on (?:leave|vacation|holiday), (?:is|'s|'m|am|day) off, travell?ing,
  too (?:soon|early|late)`
const OPENING_NO = /^(?:no|not yet|not done|not now)\b/
const ABOUT_ANOTHER_TIME = /\b(?:if|as|when|once|after)\b.*|\bnot (?:\w+day|tomorrow|.*\d)\b/

const clauseAround = ({ before, after }) =>
  [before.split(CLAUSE_BREAK).at(-1), after.split(CLAUSE_BREAK)[0]].map(plainWording)

/** Whether a mention is offered as the new time, and is neither history nor an excuse. */
function isOffered(mention) {
  const [lead, rest] = clauseAround(mention)
  if (/^instead\b(?! of)/.test(rest)) return true
  if (mention.said.repeats || rest.startsWith("'s")) return false
  if (LOOKS_AHEAD.test(lead) && !/\b(?:not|no)\b(?!.*\b(?:until|before|will|move|push)\b)/.test(lead))
    return true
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

const KEEPS_THE_DAY = phrases`${MOVE_VERB}, make (?:it|that), instead, later, earlier, back, forward`
const POSTPONES = /\b(?:push|bump|postpon|delay|defer|extend|snooze)(?!.*\b(?:forward|up|earlier)\b)/

function commitmentSetting({ dueAt, dueDay }, zone, text) {
  const currentDue = new Date(dueAt ?? Number.NaN)
  if (Number.isNaN(currentDue.getTime())) return {}
  const wall = toWall(currentDue, zone)
  const firstDay = KEEPS_THE_DAY.test(text) ? wall.startOf('day') : undefined
  return { currentDue, usualTime: dueDay ? undefined : { hour: wall.hour, minute: wall.minute }, firstDay }
}

/** "Later today" is not the time that is already set, and "push to Friday" is no earlier one. */
function resolveAsAChange(said, setting) {
  const { currentDue, zone, now, text } = setting
  const due = resolve(said, setting)
  if (!due || !currentDue || due.instant > currentDue) return due
  const dueWall = toWall(currentDue, zone)
  const fromThen = () => resolve(said, { ...setting, instant: currentDue, now: dueWall })
  const isDueToday = dueWall.hasSame(now, 'day')
  if (POSTPONES.test(text)) {
    // "Tomorrow" cannot be counted from another day, but "Friday" and "at 4" can.
    const recurs = !said.shift && !said.period && !said.day && (!namesADay(said) || 'weekday' in said)
    return isDueToday || recurs ? fromThen() : null
  }
  return isDueToday && !('hour' in said) && due.instant >= currentDue ? fromThen() : due
}

/**
 * The new time that a normalized reply offers, as `{ due, rest }`, or null. `rest` is the rest of its clause.
 * `due` is null where the time is unclear, or needs a zone and there is none.
 */
export function findNewTime(text, { commitment, instant, timezone, locale }) {
  const zone = timezone ?? 'UTC'
  const now = toWall(instant, zone)
  const mentions = findMentions(text, { now, order: dateOrder(locale, zone), isReply: true })
  const choice = chooseDue(offeredOf(mentions), now)
  if (!choice) return null

  const { said, used } = choice
  const isClear = !isInDoubt(choice, { text, mentions }) && (timezone || isExactDelay(said))
  const setting = { instant, zone, now, text, ...commitmentSetting(commitment, zone, text) }
  const due = isClear ? resolveAsAChange(said, setting) : null
  // A commitment keeps its kind: one that is due at a time is never moved to a whole day.
  return {
    due: due && !commitment.dueDay ? { instant: due.instant } : due,
    rest: clauseAround(used[0]).join(' '),
  }
}
