import { toWall } from './due/calendar.js'
import { chooseDue } from './due/choose.js'
import { hasUnreadDate, isInDoubt } from './due/doubt.js'
import { dueFields, resolve } from './due/resolve.js'
import { withoutEnvelope } from './message/envelope.js'
import { findPromise } from './message/promise.js'
import { findMentions } from './phrases/findMentions.js'
import { leadMinutes } from './phrases/leads.js'
import { dateOrder } from './phrases/regions.js'
import { findRepeat } from './repeats/findRepeat.js'
import { findPerson } from './task/forWhom.js'
import { withoutPreambles } from './task/preambles.js'
import { asTitle, keptWords } from './task/title.js'
import { isForeign } from './text/language.js'
import { normalize, tidy } from './text/normalize.js'
import { shield } from './text/shields.js'

const CONFIDENCE = { taskAndDate: 0.9, task: 0.7, date: 0.55, doubt: 0.3, nothing: 0.1 }

const NO_WORDS = /^(?:\P{L}*|[b-df-hj-np-tv-xz]+|(?:asdf|qwerty)\w*\W*)$/iu
const SMALL_TALK = /^(?:(?:hi|hello|thanks|thank you|test)\W*$|(?:what|who|why|where|how)\b)/i

function confidenceOf({ hasTask, due, inDoubt }) {
  if (inDoubt) return CONFIDENCE.doubt
  if (hasTask) return due ? CONFIDENCE.taskAndDate : CONFIDENCE.task
  return due ? CONFIDENCE.date : CONFIDENCE.nothing
}

const NO_TIMING = { due: null, repeats: false, repeat: null, used: [], inDoubt: false }
const UNCLEAR = { ...NO_TIMING, inDoubt: true }

/** When the task is due and how it repeats. `used` are the mentions that say so, which leave the title. */
function findTiming(candidates, wholeText, setting) {
  const repeating = findRepeat(candidates, setting)
  if (repeating) {
    const isUnclear = repeating.due && hasUnreadDate(repeating.used, wholeText)
    return { ...(isUnclear ? UNCLEAR : repeating), repeats: true }
  }
  // A repeat that the task is only about lends it no time: "fix the job that runs every night".
  const choice = chooseDue(
    candidates.filter(({ said }) => !said.repeats),
    setting.now,
  )
  if (!choice) return NO_TIMING
  const due = !isInDoubt(choice, wholeText) && resolve(choice.said, setting)
  return due ? { ...NO_TIMING, due, used: choice.used } : UNCLEAR
}

/** Reads a promise. `now` is a Date, and the answer has the fields of `POST /ai/parse` in docs/api.md. */
export function readCommitment({ text: typed, now: instant, timezone: zone, locale }) {
  const source = withoutEnvelope(tidy(typed))
  const shielded = shield(source)
  const { text, sourceSpan } = normalize(shielded)
  const now = toWall(instant, zone)
  const found = findMentions(text, { now, order: dateOrder(locale, zone), isReply: false })
  const spanOf = mention => ({ ...sourceSpan(mention), isRepeat: mention.said.repeats })
  const mentions = found.map(mention => ({ ...mention, span: spanOf(mention) }))

  const { titleClauses, dueClauses, mentionsElsewhere, hasOwnVerb } = findPromise(shielded, mentions)
  const candidates = dueClauses.flatMap((clause, index) =>
    clause.mentions.map(mention => ({ ...mention, clause: index, hasOwnVerb })),
  )
  const isEnglish = !isForeign(shielded)
  const hints = titleClauses.map(clause => clause.words.toLowerCase()).join(' ')
  const { due, repeats, repeat, used, inDoubt } = isEnglish
    ? findTiming(
        candidates,
        { text, mentions, mentionsElsewhere },
        { instant, zone, locale, now, text: hints },
      )
    : UNCLEAR
  // A commitment has one lead, so a second request stays in the title.
  const lead = mentions.find(({ said }) => 'leadMin' in said)

  const words = keptWords(source, titleClauses, [...used, ...(lead ? [lead] : [])].map(spanOf))
  const task = withoutPreambles(words)
  const hasTask = !NO_WORDS.test(task) && !SMALL_TALK.test(task)
  return {
    title: asTitle(task || source || typed),
    forWhom: isEnglish ? findPerson(words, source) : null,
    ...dueFields(due),
    repeats,
    repeat,
    leadMin: lead ? leadMinutes(lead.said, due && !due.day && toWall(due.instant, zone)) : null,
    confidence: confidenceOf({ hasTask, due, inDoubt }),
  }
}

/**
 * Reads a short English phrase that only says when, such as "next Friday at 4pm".
 * Returns `{ dueAt, dueDay, repeats, repeat }`, or null if the phrase is unclear, impossible or past.
 */
export function readWhen(request) {
  const { dueAt, dueDay, repeats, repeat, confidence } = readCommitment(request)
  // Words that are left over may change the date, as in "the Friday after the wedding".
  const hasUnreadWords = confidence === CONFIDENCE.taskAndDate
  return (dueAt || repeats) && !hasUnreadWords ? { dueAt, dueDay, repeats, repeat } : null
}
