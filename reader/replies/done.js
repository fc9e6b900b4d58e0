import { anyOf, phrases, regex } from '../text/patterns.js'
import { isOpen } from './signals.js'
import { GUESS, OPENS_WITH_NO, TAKES_IT_BACK } from './wholeReply.js'

const SAYS_DONE = /^(?:(?:it'?s|it is|that'?s|all|already|finally) )*(?:done|did it|sorted)\b(?! with)/

// Clauses that may follow a deed without speaking against it.
const AWAITS_AN_ANSWER = phrases`repl(?:y|ied), heard, hear back, respon(?:se|ded), feedback,
  (?:got|get|nothing) back, a?waiting (?:for|on|to hear)`
const HOW_IT_WENT = /^(?:(?:i )?was|took|(?:they|s?he) will)\b/
const WHAT_COMES_NEXT = regex`^(?!.*\b(?:not|no|still)\b).*\b(?:will|soon|later|need|have to|going to
  |remind me|waiting)\b`
const ONLY_A_REMARK = /^(?:\w+ ){0,4}(?:late|worth it|took|cost|expensive|fine|good|ok)\b/
const ABOUT_OTHERS = /^(?:and |now )?(?:s?he|they|the|their|her|his|next)\b/
const FOLLOW_UP = phrases`again, next 1, too, follow up, chase,
  ^it (?:should|will) (?:get|arrive|reach|land|show|clear)`

// Clauses that do speak against it.
const HOLDS_IT_UP = /\b(?:before|until|1th$|still (?:not|no))/
const STILL_BUSY = /^(?!morning|evening|\w*thing|amazing)\w{3,}ing$|^oops$/
const CLEARLY_UNDOES = phrases`no (?:answer|joy|luck), voicemail, bounced, still to do, ^not \w+ed$, to go,
  not (?:pick up|answer|go through|find), (?:just|still) (?:need|have) to, left$,
  will send (?:it|after|when|once)`

// A message is sent whether or not it is answered, but a call that nobody answers was not had.
export const awaitsAnAnswer = ({ text }, terms) => !terms.needsAnAnswer && AWAITS_AN_ANSWER.test(text)
const isTrouble = ({ signal }) => signal === 'obstacle' || signal === 'negative'

/** What the clauses after a deed make of it: "not_yet", "unknown", or "done" if they are only news. */
function actionAfter(deed, laterClauses, { afterYes, terms }) {
  // "Done" and "yes" answer the question. A verb only reports something, which may be one step.
  const isStated = afterYes !== null || SAYS_DONE.test(deed.text)
  const isOwnVerb = deed.text.split(' ').some(word => terms.past.has(word))
  const isNews = clause => {
    if (awaitsAnAnswer(clause, terms)) return true
    if (clause.isContrast) return ONLY_A_REMARK.test(clause.text) && !clause.signal
    if (clause.signal === 'unfinished') return isStated && HOW_IT_WENT.test(clause.text)
    if (!isStated && STILL_BUSY.test(clause.text)) return false
    if (!isTrouble(clause)) return true
    return !HOLDS_IT_UP.test(clause.text) && (isStated || (isOwnVerb && WHAT_COMES_NEXT.test(clause.text)))
  }
  const undoes = clause =>
    clause.signal === 'unfinished'
      ? clause.isContrast || CLEARLY_UNDOES.test(clause.text)
      : clause.isContrast && isTrouble(clause) && !isStated

  const objections = laterClauses.filter(clause => !isNews(clause))
  if (objections.length === 0) return 'done'
  return objections.some(undoes) ? 'not_yet' : 'unknown'
}

/** The action of a reply in which a clause reports the deed. It stands unless another speaks against it. */
export function actionWithDeed(reply) {
  const { clauses, wording, has } = reply
  const index = clauses.findLastIndex(({ signal }) => signal === 'done')
  const [earlier, deed, later] = [clauses.slice(0, index), clauses[index], clauses.slice(index + 1)]
  const action = actionAfter(deed, later, reply)
  if (action !== 'done') return action

  // Trouble before the deed is history only if the words say so: "was stuck but it's done now".
  const isStillTrouble = earlier.some(isOpen) && !/\b(?:but|now|finally|then|so)\b/.test(wording)
  // "Done, I think" doubts the deed, and "done, I think she liked it" does not.
  const isGuess = clause => GUESS.test(clause.text) && (clause === deed || clause.text.split(' ').length < 4)
  const isAsked = wording.endsWith('?') && later.length === 0
  const isDenied = OPENS_WITH_NO.test(wording) || TAKES_IT_BACK.test(wording)
  const isInDoubt = has('move') || has('doubt') || clauses.some(isGuess)
  return isStillTrouble || isAsked || isDenied || isInDoubt ? 'unknown' : 'done'
}

// A past time alone answers "Did you …?" as well as a yes does.
const A_PAST_TIME = anyOf(String.raw`(?:[\w.]+ ){1,5}ago, just now, earlier(?: today)?, already, last week,
  (?:yesterday|last night)(?: (?:morning|afternoon|evening))?(?: (?:at |around )?\d[\w:]*)?, all good`)
const ENDS_WITH_YES = regex`\byes\W*$|^${A_PAST_TIME}\W*$`
// "Yeah, I know" and "yes please" agree with being asked, and report nothing.
const ONLY_AGREES = phrases`^(?:sorry|right|sure|so)(?=\W*$),
  ^(?:i know|about that|please|whatever|my bad|oops), ^(?:if|when|once|after|in a|let),
  ^good (?:point|idea|call|shout), ^i (?:should|need|want|must|can|really)`
export const PLANS_IT = phrases`(?<!she |he |they |it )will, do it, going to, instead`

/** Whether a yes with no deed after it means done. People also say "yeah" before an excuse or a plan. */
export function isClearYes({ clauses, wording, afterYes, newTime, terms }) {
  const saysNothingMore = ({ signal }) => !signal || signal === 'other' || signal === 'step'
  if (afterYes === null) return ENDS_WITH_YES.test(wording) && !newTime && clauses.every(saysNothingMore)
  const isHedged = afterYes.startsWith('?') || TAKES_IT_BACK.test(wording) || GUESS.test(afterYes)
  if (isHedged || ONLY_AGREES.test(afterYes)) return false

  const isNews = clause => {
    if (/^no |\b(?:reply|response)$/.test(clause.text) && awaitsAnAnswer(clause, terms)) return true
    if (clause.isContrast) return ONLY_A_REMARK.test(clause.text) && saysNothingMore(clause)
    const isAside = ABOUT_OTHERS.test(clause.text) || FOLLOW_UP.test(clause.text)
    return saysNothingMore(clause) || (isAside && isTrouble(clause))
  }
  if (!clauses.every(isNews)) return false
  if (!newTime || FOLLOW_UP.test(afterYes)) return true
  if (PLANS_IT.test(afterYes)) return false
  // "Yes, tomorrow" is a plan, but not "yes, for an hour", nor "yes, Friday at 4" on "Book the vet".
  return !newTime.isBare || newTime.hasPassed || /\bfor\s*$/.test(newTime.rest) || terms.setsATime
}
