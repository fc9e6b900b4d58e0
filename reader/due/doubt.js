import { namesADay, namesATime } from '../phrases/join.js'
import { regex } from '../text/patterns.js'
import { LINKING_WORD, MONTH, TASK_VERB } from '../text/vocabulary.js'
import { isLabel } from './subjects.js'

// Text that no parser read is suspect if it looks like a time or a date: "25:00", "on 13/13", "the week of
// the fair". So is an "every" that stands before the date, which would make one promise of a repeat.
const LOOKS_LIKE_A_DATE = regex`\d:\d\d(?!\d)|\d ?[ap]m\b|\b(?:on|by|due) (?:the )?\d+(?:[-/.]\d|(?:st|nd|rd
  |th)\W*$)|\bweek (?:of|commencing|\d)|\bw/c\b|\b(?:after next|next next)\b|\bevery $`

// Where only a time of day was read, today would be assumed. These may name another day: a number and
// a word ("15 mars"), five words with no English among them, a feast that has no rule.
const MAY_NAME_A_DAY = regex`\d[-/.]\d+\b(?! (?!at |by |from )[a-z])|\d(?:st|nd|rd|th)\b(?! [a-z]{3})
  |\b${MONTH}\.? \d|\d ${MONTH}\b|\b(?:on|by|next|this) (?:\S+ )?\w*day\b|\b\d\d?\.? (?!at |by |to )[a-z]+,? $
  |^(?:(?!${LINKING_WORD} |${TASK_VERB} )[a-z]+ ){5,}$|\bnext\b|\b(?:day|night|week)s? (?:of|before|after|i
  |we)\b|\b(?:diwali|holi|eid|passover|hanukkah|ramadan|half term)\b`

const POSSIBLE_HOUR_BEFORE = /(?<!\b(?:for|of|to|buy|order|get|take|bring)) (?:[1-9]|1[0-2]) $/
const POSSIBLE_TIME_AFTER = /^,? (?:1\d|2[0-3]|0?[6-9])[.]?(?:15|30|45)\b/

// The time in "cancel the 7pm booking" is only the task's subject. In "meet Jo off the 6:15" it may be the
// due time.
const ONLY_ARRANGES = regex`\b(?:about|re|regarding|for|cancel|book|rebook|buy|move|change|reschedule
  |confirm|skip|decline|reserve|that|if|whether|of)\b`
const mayBeTheTime = mention =>
  'hour' in mention.said && isLabel(mention) && !ONLY_ARRANGES.test(mention.before)
const isUnclearZone = ({ said }) => said.doubt && !namesADay(said)

/** The stretches of the text that no mention covers. */
function unreadParts({ text, mentions }) {
  const starts = [0, ...mentions.map(({ end }) => end)]
  return starts.map((start, index) => text.slice(start, mentions[index]?.start))
}

/**
 * Whether the `used` mentions are unsure themselves, or leave out something that looks like a date or a
 * time.
 */
export function hasUnreadDate(used, wholeText) {
  if (
    used.some(({ said }) => said.doubt) ||
    unreadParts(wholeText).some(part => LOOKS_LIKE_A_DATE.test(part))
  )
    return true
  // In "gym 7 Friday" the number may be the hour or part of the task, and 9:00 would be a guess.
  const hasPossibleTime = ({ before, after }) =>
    POSSIBLE_HOUR_BEFORE.test(before) || POSSIBLE_TIME_AFTER.test(after)
  return !used.some(({ said }) => namesATime(said)) && used.some(hasPossibleTime)
}

/**
 * Whether a choice of `chooseDue` may be wrong, given the normalized text and all of its mentions.
 * `mentionsElsewhere` are the mentions in clauses that say something else.
 */
export function isInDoubt({ said, used, hasRivalDate }, { text, mentions, mentionsElsewhere = [] }) {
  if (hasRivalDate || hasUnreadDate(used, { text, mentions })) return true
  // In "move the dentist to Friday, ring them at 2" the task's own date may be only what it is about.
  const isInAnotherStep = ({ kind }) => kind === 'order' || kind === 'promise'
  if (said.isTopic && mentionsElsewhere.some(isInAnotherStep)) return true
  // "At 6:15" is the evening, but "the 6:15 train" leaves as often in the morning.
  const isEarlyOrLate = [5, 6].includes(said.hour) && !('meridiem' in said) && !said.partOfDay
  if (isEarlyOrLate && used.some(mention => !namesADay(mention.said) && isLabel(mention))) return true
  const others = mentions.filter(mention => !used.some(({ start }) => start === mention.start))
  if (others.some(isUnclearZone)) return true
  const isInSameClause = other => !mentionsElsewhere.some(({ start }) => start === other.start)
  const isWholeDay = !namesATime(said) && !said.shift?.minutes
  if (isWholeDay && others.some(other => mayBeTheTime(other) && isInSameClause(other))) return true
  if (!namesATime(said) || namesADay(said) || said.shift) return false
  // "The recital is on Friday, leave at 2" is not today.
  const mayBeTheDay = ({ said: day }) => namesADay(day) && !(day.fromToday <= 0) && day.which !== 'last'
  return (
    mentionsElsewhere.some(mayBeTheDay) ||
    unreadParts({ text, mentions }).some(part => MAY_NAME_A_DAY.test(part))
  )
}
