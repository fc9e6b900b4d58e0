import { toWall } from '../due/calendar.js'
import { chooseDue } from '../due/choose.js'
import { isExactDelay, resolve } from '../due/resolve.js'
import { findMentions } from '../phrases/findMentions.js'
import { dateOrder } from '../phrases/regions.js'
import { regex } from '../text/patterns.js'
import { MOVE_VERB } from '../text/vocabulary.js'
import { CLAUSE_BREAK } from './action.js'
import { plainWording } from './wording.js'

const LOOKS_AHEAD = regex`\b(?:will(?! not)|should be|expect|(?:done|finished|sorted|sent|paid) by|going to
  |until|not before|${MOVE_VERB}(?: \w+){0,2} (?:to|by|for)|remind|try|ask me|rest)\b`
const LOOKS_BACK = regex`\b(?:was|were|did|had|meant|supposed|forgot|sent|paid|rang|spoke|went|took|got|been
  |saw|met|already|(?!need|speed|${MOVE_VERB})\w{3,}ed)\b`
const IS_IMPOSSIBLE = regex`\b(?:not|no time|no good|no way|busy|away|swamped|sick|ill|closed|packed|bad|is out
  |(?:is|'s|'m|am|day) off|travell?ing|too (?:soon|early|late))\b`

const OPENING_NO = /^(?:no|not yet|not done|not now)\b/
const ABOUT_ANOTHER_TIME = /\b(?:not|if|as|when)\b.*\d.*|\bnot (?:\w+day|tomorrow)\b/

const clauseAround = ({ before, after }) =>
  [before.split(CLAUSE_BREAK).at(-1), after.split(CLAUSE_BREAK)[0]].map(plainWording)

/** Whether a mention is offered as the new time, and is neither history nor an excuse. */
function isOffered(mention) {
  const [lead, rest] = clauseAround(mention)
  if (/^instead\b(?! of)/.test(rest)) return true
  if (LOOKS_AHEAD.test(lead) && !/\b(?:not|no)\b(?!.*\b(?:until|before|will|move|push)\b)/.test(lead))
    return true
  const clause = `${lead.replace(OPENING_NO, '')} ${rest.replace(ABOUT_ANOTHER_TIME, '')}`
  return !LOOKS_BACK.test(clause) && !IS_IMPOSSIBLE.test(clause)
}

const KEEPS_THE_DAY = regex`\b(?:${MOVE_VERB}|make (?:it|that)|instead|later|earlier|back|forward)\b`

function commitmentSetting({ dueAt, dueDay }, zone, text) {
  const currentDue = new Date(dueAt ?? Number.NaN)
  if (Number.isNaN(currentDue.getTime())) return {}
  const wall = toWall(currentDue, zone)
  const firstDay = KEEPS_THE_DAY.test(text) ? wall.startOf('day') : undefined
  const usualTime = dueDay ? undefined : { hour: wall.hour, minute: wall.minute }
  return { currentDue, usualTime, firstDay }
}

/** "Later today" cannot mean the time that the commitment is already due at, so it is read from then on. */
function resolveAsAChange(said, setting) {
  const { currentDue, zone, now } = setting
  const due = resolve(said, setting)
  if (!due || 'hour' in said || due.instant.getTime() !== currentDue?.getTime()) return due
  const dueWall = toWall(currentDue, zone)
  return dueWall.hasSame(now, 'day') ? resolve(said, { ...setting, instant: currentDue, now: dueWall }) : due
}

/**
 * The new time that a normalized reply offers, as `{ due, rest }`, or null. `rest` is the rest of its clause.
 * `due` is null where the time is unclear, or needs a zone and there is none.
 */
export function findNewTime(text, { commitment, instant, timezone, locale }) {
  const zone = timezone ?? 'UTC'
  const now = toWall(instant, zone)
  const choice = chooseDue(
    findMentions(text, { now, order: dateOrder(locale, zone), isReply: true }).filter(isOffered),
    now,
  )
  if (!choice) return null

  const { said, used, hasRival } = choice
  const isClear = !hasRival && !said.doubt && (timezone || isExactDelay(said))
  const setting = { instant, zone, now, text, ...commitmentSetting(commitment, zone, text) }
  const rest = clauseAround(used[0]).join(' ')
  const due = isClear ? resolveAsAChange(said, setting) : null
  // A commitment keeps its kind: one that is due at a time is never moved to a whole day.
  return { due: due && !commitment.dueDay ? { instant: due.instant } : due, rest }
}
