import { phrases, regex } from '../text/patterns.js'
import { MOVES_SOMETHING, MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'
import { PLANS_IT, actionWithDeed, awaitsAnAnswer, isClearYes } from './done.js'
import { clausesOf, isOpen } from './signals.js'
import { GUESS, OPENS_WITH_NO, QUESTION, TAKES_IT_BACK, UNSURE, wordsAfterYes } from './wholeReply.js'
import { plainWording } from './wording.js'

const PROPOSAL = /\b(?:ok|fine|alright|possible|work)\W*$/
const PLANS_THE_TASK = phrases`(?<!she |he |they |it )will, going, rest, instead, try, do it,
  (?:so|doing it) then, finish, let's, make it, how about, can (?:we|i), (?<!not )until, expect,
  hop(?:ing|efully), give me, should be, agreed, needed, (?:wants?|needs?|leave|give|put|hold) (?:it|them),
  ${MOVE_VERB} (?:me|us|the \w+) to, (?:said|told me|asked me) to, (?<=\w me) in, deadline, due, extension`
const A_NEW_OCCASION = phrases`${MOVE_VERB}, will be, back on, now, new, make ?up, replacement, instead,
  re(?:booked|arranged|play\w*), (?:doing|having|holding) it, offered, suggested, proposed,
  next (?:slot|available)`
const ROUTINE_GOES_ON = /\bskip.*\b(?:back|again|resume|as usual|as normal)\b/
const STILL_MEANS_TO = phrases`i will, will do, yet, later, working on`
const DONE_AND_NO_MORE_ASKING = /\bdone,|\b(?:already|stop|nothing|list)\b/
const ABOUT_SOMEONE_ELSE = /^(?:s?he|they)\b/
const SOMEONE_ELSES_PLAN = /(?<!\b(?:when|once|after|if)\b.*)\b(?:s?he|they)\b/

// A step and then "but" fell short, whatever follows: "got the tin out but the lid beat me".
const STEP_AND_BUT = regex`\b${PAST_VERB}\b.*\bbut\b(?! (?:it|they)(?:'s|'re| is| are) (?:on|in|up|\w+ed)\b)`
const EFFORT_AND_BUT = /\b(?:took|hard|tough|easy|late|awkward|forgot|think)\b.*\bbut\b/
// These endings suggest that the task is over, without saying whether it was done or dropped.
const MAY_BE_OVER = /\b(?:all (?:good|fine)|too late(?: now)?|that'?s that|so no)$/
const TROUBLE_WITH_THE_TASK = phrases`^(?:i|we|not|have|did|will|need|still|just|too|been), yet, forgot,
  pending, has to, busy, nothing$`
const ADMITS_IT_IS_OPEN = phrases`but, will, not yet, forgot, know, sorry, started`

function actionWithCancel({ clauses, wording, has, newTime }) {
  if (newTime && !ROUTINE_GOES_ON.test(wording)) {
    const isReplaced = has('move') || PLANS_THE_TASK.test(wording) || A_NEW_OCCASION.test(newTime.rest)
    if (isReplaced || newTime.isBare) return 'reschedule'
    // After "they cancelled", a time may be the replacement. After an order to cancel it is only a reason.
    if (/\b(?:cancelled|off)\b/.test(wording)) return 'unknown'
  }
  if (has('keep') || has('move') || has('doubt') || GUESS.test(wording)) return 'unknown'
  if (TAKES_IT_BACK.test(wording) || wording.endsWith('?')) return 'unknown'
  if (has('done')) return DONE_AND_NO_MORE_ASKING.test(wording) ? 'done' : 'unknown'
  // An excuse after a cancel is its reason, but a plan is not: "cancel that, I'll do it".
  const later = clauses.slice(clauses.findLastIndex(({ signal }) => signal === 'cancel'))
  return later.some(({ text }) => STILL_MEANS_TO.test(text)) ? 'unknown' : 'cancel'
}

function actionWithNewTime({ clauses, wording, afterYes, has, newTime, terms }) {
  // After a yes, a time may be what follows from the deed: "yes, it should be paid next week".
  const isOwnPlan = newTime.isBare || PLANS_IT.test(wording) || MOVES_SOMETHING.test(wording)
  const mayBeNews = afterYes !== null && (!isOwnPlan || ABOUT_SOMEONE_ELSE.test(afterYes))
  if (mayBeNews && !PROPOSAL.test(wording)) return 'unknown'
  if (has('move') || has('keep') || PLANS_THE_TASK.test(wording)) return 'reschedule'
  if (has('doubt')) return A_NEW_OCCASION.test(newTime.rest) ? 'reschedule' : 'unknown'
  if (!clauses.some(isOpen)) {
    // On "Book the vet", "got a slot, 3pm Friday" may name what was booked.
    const mayBeBooked = terms.setsATime && !newTime.said?.shift && /[,.] |\bin (?:on|for)\b/.test(wording)
    // "They are flying on Monday" is no new time, but "they said Monday is fine" is.
    if (mayBeBooked || (SOMEONE_ELSES_PLAN.test(newTime.rest) && !PROPOSAL.test(wording))) return 'unknown'
  } else if (/\b(?:will|yet)\b/.test(newTime.rest)) {
    return 'reschedule'
  }
  if (newTime.isBare || /\bis (?:ok|fine)\b/.test(newTime.rest)) return 'reschedule'
  return wording.startsWith('not yet') ? 'not_yet' : 'unknown'
}

/** "Zapped it across, no reply yet" may be the deed in words that no list has, followed by news. */
function mayBeAnUnknownDeed({ clauses: [first, ...later], terms }) {
  const isNews = clause =>
    awaitsAnAnswer(clause, terms) ||
    (clause.signal === 'obstacle' && !TROUBLE_WITH_THE_TASK.test(clause.text))
  const troubles = later.filter(isOpen)
  return troubles.length > 0 && troubles.every(isNews) && !first.signal && first.text.includes(' ')
}

function actionWithoutNewTime({ clauses, wording, has, afterYes, terms }) {
  const isStillOpen = clauses.some(isOpen) || has('keep')
  if (has('doubt') || (GUESS.test(wording) && !isStillOpen)) return 'unknown'
  if (has('move')) return 'reschedule'
  if (OPENS_WITH_NO.test(wording)) return 'not_yet'
  if (MAY_BE_OVER.test(wording) || mayBeAnUnknownDeed({ clauses, terms })) return 'unknown'

  const isDenied = clauses.some(({ isContrast, signal }) => isContrast && signal === 'negative')
  // After a yes, an obstacle may be other news: "yes, waiting on him".
  if (afterYes !== null) {
    const isAdmitted = ADMITS_IT_IS_OPEN.test(wording) && (isStillOpen || isDenied)
    return has('unfinished') || isAdmitted ? 'not_yet' : 'unknown'
  }
  const fellShort = STEP_AND_BUT.test(wording) && !EFFORT_AND_BUT.test(wording)
  const isOnlyAStep = has('step') && !has('other')
  return isStillOpen || isDenied || fellShort || isOnlyAStep ? 'not_yet' : 'unknown'
}

/** The action that a normalized reply asks for, given the `newTime` that it offers. Doubt gives "unknown". */
export function actionOf(text, { terms, newTime }) {
  const wording = plainWording(text)
  const hasAPlan = newTime && (newTime.isReminder || PLANS_THE_TASK.test(wording))
  if (QUESTION.test(wording) && !(newTime && PROPOSAL.test(wording))) return 'unknown'
  if (UNSURE.test(wording) && !hasAPlan) return 'unknown'

  const afterYes = wordsAfterYes(wording)
  const clauses = clausesOf(afterYes ?? wording, terms)
  const has = wanted => clauses.some(({ signal }) => signal === wanted)
  const reply = { wording, afterYes, clauses, has, newTime, terms }

  if (has('cancel') && !newTime?.isReminder) return actionWithCancel(reply)
  if (has('done')) {
    const action = actionWithDeed(reply)
    // "Rang but he was out, will try tomorrow" goes on to its new time.
    if (action !== 'not_yet' || !newTime) return action
  }
  if (newTime?.isReminder) return 'not_yet'
  if (isClearYes(reply)) return 'done'
  return newTime ? actionWithNewTime(reply) : actionWithoutNewTime(reply)
}
