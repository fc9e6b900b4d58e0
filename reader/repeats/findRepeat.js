import { resolve } from '../due/resolve.js'
import { ROLE, roleOf } from '../due/roles.js'
import { isLabel, isSubject } from '../due/subjects.js'
import { canCombine, namesADay, namesATime, TIME_PARTS } from '../phrases/join.js'
import { regex } from '../text/patterns.js'
import { BEFORE_A_NOUN, ORDINAL, PART_OF_DAY } from '../text/vocabulary.js'
import { isWholePeriod, readSeries } from './series.js'

const START_CUE = regex`\b(?:start(?:s|ing)?|begin(?:s|ning)?|commencing|from|as of|effective):?
  (?: (?:on|in|from|with))? (?:the )?$`
const END_CUE = regex`\b(?:until|through(?: to)?|thru|up to|ends|ending|finishing|stop(?:ping)?) (?:on |in 
  |after )?(?:the )?$`
const RANGE_CUE = /(?:\bto|-) ?(?:the )?$/

const namesADate = ({ said }) => namesADay(said) || Boolean(said.shift && said.origin !== 'date')

/** The mentions, with `isStart` and `isEnd` set on the dates that open and close a repeat. */
function withBounds(mentions) {
  const isStart = mention => namesADate(mention) && START_CUE.test(mention.before)
  const closesARange = ({ before }) => RANGE_CUE.test(before) && mentions.some(isStart)
  const isEnd = mention => namesADate(mention) && (END_CUE.test(mention.before) || closesARange(mention))
  return mentions.map(mention => ({ ...mention, isStart: isStart(mention), isEnd: isEnd(mention) }))
}

const OPENS_A_TOPIC = /\b(?:about|that|which|who|because|for(?= $)|(?:the|my) \w+ (?:i|we))\b/

/** In "ask Jo on Friday about swimming every Monday", the repeat is only what the task is about. */
function isOnlyATopic(repeat, mentions) {
  const isDueTime = ({ said, start, before, isStart, isEnd }) =>
    !said.repeat &&
    !said.day &&
    !isStart &&
    !isEnd &&
    (start < repeat.start || before.endsWith(' by ') || 'fromToday' in said)
  const hasOwnDueTime = mentions.filter(namesADate).some(isDueTime)
  return (
    /\bnot $/.test(repeat.before) ||
    (hasOwnDueTime && (isSubject(repeat) || OPENS_A_TOPIC.test(repeat.before)))
  )
}

/** "Daily standup at 9" repeats, and so does "monthly review on Fridays", but not "monthly review Friday". */
function saysItRepeats(mention, mentions) {
  const { repeats, repeat, isAdjective } = mention.said
  if (isAdjective) return repeat.unit === 'day' && !mentions.some(namesADate) && mentions.length > 1
  // "The twice weekly delivery" is a thing, but "a weekly reminder" is a request to the app.
  const describesAThing =
    isLabel(mention) && BEFORE_A_NOUN.test(mention.after) && !/^ (?:reminder|al)/.test(mention.after)
  return repeats && !describesAThing && !isOnlyATopic(mention, mentions)
}

/** The pieces of the pattern. An adjective counts only where the other words leave the interval open. */
function piecesOf(mentions) {
  const phrases = mentions.map(({ said }) => said).filter(({ repeat }) => repeat)
  const stated = phrases.filter(({ isAdjective }) => !isAdjective)
  const hasInterval = stated.some(({ repeat }) => repeat.every || repeat.nth)
  return (hasInterval ? stated : phrases).map(({ repeat }) => repeat)
}

/** The one time of day that the mentions give together, or null if they give several. */
function timeOf(mentions, now) {
  let time = {}
  for (const { said } of mentions) {
    const parts = Object.fromEntries(Object.entries(said).filter(([part]) => TIME_PARTS.includes(part)))
    if (!canCombine(time, parts, now)) return null
    time = { ...time, ...parts, ...(said.zone && { zone: said.zone }) }
  }
  return time
}

// Words that no parser read and that would change the pattern: "except in the holidays", "and evening".
const UNREAD_CONDITION = regex`\b(?:except|excluding|apart from|other than|but not)\b|^,? (?:and|&
  |or) (?:at |in the )?(?:${PART_OF_DAY}|\d\d?\b)|^,? (?:or $|twice|on (?:\S+ )?(?:\w*day|anniversary)\b)
  |\b${PART_OF_DAY},? (?:and|&) (?:$|${PART_OF_DAY})|${ORDINAL},? (?:and|&) (?:the )?$`

function hasUnreadCondition(mentions) {
  const gapAfter = ({ after, end }, index) => after.slice(0, (mentions[index + 1]?.start ?? Infinity) - end)
  return [mentions[0].before, ...mentions.map(gapAfter)].some(gap => UNREAD_CONDITION.test(gap))
}

/**
 * What a task's mentions say of a repeat, as `{ due, repeat, used }`, or null if the task does not repeat.
 * `due` is the first round, as `resolve` gives it, and `used` are the mentions that were taken. Where no pattern
 * fits, `repeat` is null, and so is `due` unless the words name one date.
 */
export function findRepeat(found, setting) {
  if (!found.some(({ said }) => said.repeat)) return null
  const mentions = withBounds(found)
  if (!mentions.some(mention => saysItRepeats(mention, mentions))) return null

  // Dates that the task is only about are left out.
  const read = mentions.filter(
    each => each.said.repeat || each.said.zone || each.isStart || each.isEnd || roleOf(each) > ROLE.label,
  )
  const ends = read.filter(({ isEnd }) => isEnd)
  const others = read.filter(({ isEnd }) => !isEnd)
  const dates = others.filter(namesADate)
  // The time in "until Friday at 8" is the rounds' own only if they have no other.
  const time = timeOf(others.some(({ said }) => namesATime(said)) ? others : read, setting.now)
  if (!time || hasUnreadCondition(read)) return { due: null, repeat: null, used: [] }

  const series = readSeries({ pieces: piecesOf(read), dates, ends }, time, setting)
  if (series) return { ...series, used: read.filter(({ said }) => !said.isAdjective) }

  // The words of a repeat that is not taken stay in the title.
  const hasOneDate = dates.length === 1 && !isWholePeriod(dates[0].said)
  const due = hasOneDate ? resolve({ ...dates[0].said, ...time }, setting) : null
  return { due, repeat: null, used: due ? others.filter(({ said }) => !said.repeat) : [] }
}
