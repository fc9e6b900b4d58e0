import { toWall } from './due/calendar.js'
import { chooseDue } from './due/choose.js'
import { dueFields } from './due/dueFields.js'
import { resolve } from './due/resolve.js'
import { ROLE } from './due/roles.js'
import { findMentions } from './phrases/findMentions.js'
import { dateOrder } from './phrases/regions.js'
import { findPerson } from './task/forWhom.js'
import { titleOf } from './task/title.js'
import { withoutDue } from './task/withoutDue.js'
import { normalize, tidy } from './text/normalize.js'

const CONFIDENCE = { taskAndDate: 0.9, task: 0.7, date: 0.55, doubt: 0.3, nothing: 0.1 }

const UNREAD_CLOCK = /\d:\d\d(?!\d)|\d ?[ap]m\b/
const LOOSE_HOUR = /(?<!\b(?:for|of|to|buy|order|get|take|bring)) (?:[1-9]|1[0-2]) $/
const NO_TASK =
  /^(?:\P{L}*|[b-df-hj-np-tv-xz]+|(?:hi|hello|hey|thanks|thank you|ok|okay|yes|no|test|asdf\w*|qwerty\w*)\W*)$/iu

const QUESTION = /^(?:what|who|why|where|how)\b/i

const isShouted = text => text.includes(' ') && text === text.toUpperCase()

// "İ" grows when lower-cased, which would move every span after it.
const lowerInPlace = text => text.replaceAll('İ', 'I').toLowerCase()

/** Whether something that looks like a clock time was left unread, such as "25:00". */
function hasUnreadClock(text, mentions) {
  const starts = [0, ...mentions.map(({ end }) => end)]
  return starts.some((start, index) => UNREAD_CLOCK.test(text.slice(start, mentions[index]?.start)))
}

/** In "gym 7 Friday" the number may be the hour or part of the task, and 9:00 would be a guess. */
const followsLooseHour = (text, { said, used }) =>
  said.hour === undefined &&
  !said.partOfDay &&
  used.some(({ start }) => LOOSE_HOUR.test(text.slice(0, start)))

function readDue(source, instant, zone, locale) {
  const { text, sourceSpan } = normalize(source)
  const now = toWall(instant, zone)
  const mentions = findMentions(text, { now, order: dateOrder(locale, zone), isReply: false })
  const choice = chooseDue(mentions, now)
  if (!choice) return { due: null, spans: [], inDoubt: false }

  const spanOf = mention => ({ ...sourceSpan(mention), isLabel: mention.role === ROLE.label })
  const isClear =
    !choice.hasRival &&
    !choice.said.doubt &&
    !hasUnreadClock(text, mentions) &&
    !followsLooseHour(text, choice)
  const due = isClear ? resolve(choice.said, { instant, zone, now, text }) : null
  return { due, spans: due ? choice.used.map(spanOf) : [], inDoubt: !due }
}

function confidenceOf(hasTask, { due, inDoubt }) {
  if (inDoubt) return CONFIDENCE.doubt
  if (hasTask) return due ? CONFIDENCE.taskAndDate : CONFIDENCE.task
  return due ? CONFIDENCE.date : CONFIDENCE.nothing
}

export function readCommitment({ text, now, timezone, locale }) {
  const source = tidy(text)
  const reading = readDue(source, now, timezone, locale)
  const words = withoutDue(isShouted(source) ? lowerInPlace(source) : source, reading.spans)
  const title = titleOf(words)
  return {
    title: title || 'Follow up',
    forWhom: findPerson(words),
    ...dueFields(reading.due),
    repeats: /\b(?:every|daily|weekly|monthly)\b/i.test(source),
    confidence: confidenceOf(!NO_TASK.test(title) && !QUESTION.test(source), reading),
  }
}
