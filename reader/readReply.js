import { actionOf } from './replies/action.js'
import { findTimeOfDeed, timeOfDeedIn } from './replies/doneTime.js'
import { findNewTime, newTimeIn } from './replies/newTime.js'
import { readingOf, settingOf } from './replies/reading.js'
import { inReminderTerms } from './replies/reminders.js'
import { inTaskTerms, termsOf } from './replies/taskTerms.js'
import { plainWording } from './replies/wording.js'
import { isForeign } from './text/language.js'
import { normalize, tidy } from './text/normalize.js'
import { shield } from './text/shields.js'

// "100%" is a yes, and normalizing would hide it among the percentages that mean part-way.
const normalized = text => normalize(shield(tidy(text).replace(/\b100 ?%/g, 'totally'))).text

/**
 * Reads a reply to a check-in by the built-in rules.
 *
 * @param request `{ text, commitment: { title, dueAt, dueDay }, now, timezone, locale }`, with `now` as a Date
 * @returns `{ action, dueAt, dueDay, askAt, doneAt }`, where a time that the reply does not give is null
 */
export function readReply(request) {
  // The short words in "y", "took em" and "done la" are also Spanish, Portuguese and French.
  if (isForeign(shield(tidy(request.text)).replace(/^y\b| (?:em|la|na)\b/i, ''))) return readingOf('unknown')

  const terms = termsOf(request.commitment.title)
  const text = inReminderTerms(inTaskTerms(normalized(request.text), terms))
  const setting = settingOf(request, text)
  const newTime = findNewTime(text, terms, setting)
  const action = actionOf(text, { terms, newTime })
  if (action === 'done') return readingOf(action, findTimeOfDeed(text, terms, setting), setting)
  return readingOf(action, action === 'reschedule' || newTime?.isReminder ? newTime?.said : null, setting)
}

/**
 * Completes a reply whose action is already known, as when a model has read it, by working out its time.
 *
 * `when` is a short English phrase, or null: the new deadline of a `reschedule`, when to ask again after a
 * `not_yet`, or when a `done` was done. A phrase that cannot be read gives no time. `text`, the reply as it
 * was typed, is optional; it tells "push to Friday", which never moves a commitment earlier, from "Friday".
 *
 * @param request that of `readReply`, with `action` and `when`
 * @returns the same as `readReply`. A delay that ends before the deadline makes a `reschedule` a `not_yet`.
 */
export function readTimedAction({ action, when, text = '', ...request }) {
  const phrase = normalized(when ?? '')
  const setting = settingOf(request, `${normalized(text)}; ${phrase}`)
  if (action === 'done') return readingOf(action, timeOfDeedIn(phrase, setting), setting)
  // A new deadline of "an hour before" counts back from the old one.
  const newDeadline = phrase.replace(/ before(?: the deadline)?$/, ' earlier')
  const words = action === 'not_yet' ? inReminderTerms(`remind me ${phrase}`) : newDeadline
  return readingOf(action, newTimeIn(words, setting), setting)
}

const BARE_YES = /^(?:yes|(?:yes )?(?:(?:all )?done|did it|i did|finished))$/
const BARE_NOT_YET = /^(?:no|(?:no )?not (?:yet|done|done yet))(?: sorry)?$/

/** Whether a reply is a bare yes or not yet, which `readReply` reads rightly whatever the commitment is. */
export function isPlainReply(text) {
  const wording = plainWording(tidy(text).toLowerCase())
  const words = wording.replace(/[\s,.!]+/g, ' ').trim()
  return BARE_YES.test(words) || BARE_NOT_YET.test(words)
}
