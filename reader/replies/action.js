import { anyOf, phrases, regex } from '../text/patterns.js'
import { DAY_WORD, LINKING_WORD, MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'
import { clausesOf } from './signals.js'
import { plainWording } from './wording.js'

const UNSURE = phrases`(?<!(?:s?he|they) \w+ )not (?:sure|certain|remember|recall|know)(?! (?:to )?when),
  no (?:idea|clue)(?! when), unsure, yes and no, depends, either\b.*\bor, think so, who knows, hard to say,
  let me (?:check|think|see)`
const GUESS = phrases`maybe, perhaps, probably, possibly, might, (?<!did not )think, guess, believe,
  pretty sure, apparently, suppose`
const QUESTION = phrases`^(?:what|how)(?! about| a ), ^(?:why|who|where|when(?! i )|which|whats),
  ^(?:is|was|are|has|does) (?:it|this|that|there|she|he|they), ^(?:did|have|do|should|am) (?:i|we|you)`
const PROPOSAL = /\b(?:ok|fine|alright|possible|work)\W*$/
const TAKES_IT_BACK =
  /\b(?:(?<!said |says |was a |so |told \w+ )no|not|wait|so i thought|jk|kidding|joking)\W*$(?<!let's not\W*)/

const YES =
  anyOf(String.raw`yes, sure (?:did|have), (?:of )?course(?: i (?:did|have))?, absolutely, indeed, obviously(?=\W*$),
  certainly, you bet, (?:i|we) have(?=\W*$|[,.!]| already| yes| indeed), (?:check|correct)(?=\W*$)`)
// A past time alone answers "Did you …?" as well.
const A_PAST_TIME = anyOf(String.raw`(?:[\w.]+ ){1,5}ago, just now, earlier(?: today)?(?=\W*$), already,
  (?:yesterday|last night)(?: (?:morning|afternoon|evening))?(?: (?:at |around )?\d[\w:]*)?, last week, all good`)
const OPENS_WITH_YES = regex`^(?:(?:sorry|and|finally)\W+)?(?:${YES}\b\W*?\s?)+`
const ENDS_WITH_YES = regex`\byes\W*$|^${A_PAST_TIME}\W*$`
// "Yeah, I know" and "yes please" agree with being asked, and report nothing.
const ONLY_AGREES = regex`^\W*(?:sorry\W*$|(?:i know|about that|please|right\W*$|whatever|if|when|once|after|in a
  |my bad|oops|good (?:point|idea|call|shout)|i (?:should|need|want|must|can|really)|let|sure\W*$|so+\W*$)|\?)`
const OPENS_WITH_NO = regex`^(?:(?:sorry|oops|sadly|yes|actually|afraid)\W+)?(?:not yet|no\b(?! (?!(?:i|not|no|sorry
  |but|still|was|it|its|have|did|too|they|she|he|we|my|the|just|because|been|will|and|got|had|forgot)\b)\w))
  |^(?:oops|whoops|shoot|shit|crap|damn|d'?oh|1 (?:sec|moment))\W*$`

// A step and then "but" fell short, whatever follows: "got the tin out but the lid beat me".
const STEP_AND_BUT = regex`\b${PAST_VERB}\b.*\bbut\b(?! (?:it|they)(?:'s|'re| is| are) (?:on|in|up|\w+ed)\b)`
const EFFORT_AND_BUT = /\b(?:took|hard|tough|easy|late|forgot|think)\b.*\bbut\b/
const AWAITS_AN_ANSWER = phrases`repl(?:y|ied), heard, hear back, respon(?:se|ded), feedback, (?:got|get) back,
  a?waiting (?:for|on|to hear)`
const CLEARLY_UNDOES = phrases`no (?:answer|joy|luck), voicemail, bounced, not (?:pick up|answer|go through|find),
  still to do, (?:just|still) (?:need|have) to, to go, left$, will send (?:it|after|when|once)`
const ABOUT_OTHERS = /^(?:and |now )?(?:s?he|they|the|their|her|his|next)\b/
const ONLY_A_REMARK = /^(?:\w+ ){0,4}(?:late|worth it|took|cost|expensive|fine|good|ok)\b/

const MY_PLAN = phrases`(?<!she |he |they |it )will, going, rest, instead, try, do it, finish, let's, make it,
  how about, can (?:we|i), (?<!not )until, expect, hop(?:ing|efully), needed, (?:wants?|needs?|leave|give|put|hold) (?:it|them),
  give me, should be, (?<=\w me) in, deadline, due, extension`
const A_NEW_OCCASION = phrases`${MOVE_VERB}, will be, back on, now, new, make ?up, replacement, instead, re(?:booked|arranged|scheduled|play\w*),
  (?:doing|having|holding) it, offered, suggested, proposed, next (?:slot|available)`
const FILLER = regex`^(?:${LINKING_WORD}|${DAY_WORD}|yes|do|make|say|be|get|go|check|same|time|better|best
  |fine|how|what|can|could|me|us|more|another|gimme|perhaps|aim|just|like|sounds?|suits?|um+|hmm|ugh|oops
  |rather|am|s|m|d|free|back|later|earlier|due|deadline|new|date|possible|realistic|\w+ly|let|looks|safer
  |easier|earliest|job|agreed|reckon|good|wait|\w+ing)$`

const isOpen = ({ signal }) => signal === 'unfinished' || signal === 'obstacle'

/** The time with nothing but filler around it, as in "Friday then" and not in "nice weather today". */
function isBareTime({ rest }, terms) {
  const words = rest.replace(/\b(?:after|when|once|if)\b.*/, '').match(/[a-z]+/g) ?? []
  return words.every(word => FILLER.test(word) || word === terms.plain)
}

/** A reported deed stands unless a clause speaks against it. Whatever else follows it is news. */
function afterDeed({ clauses, wording, has, terms }) {
  const index = clauses.findLastIndex(({ signal }) => signal === 'done')
  // A message is sent whether or not it is answered, but a call that nobody answers was not had.
  const later = clauses.slice(index + 1).filter(({ text }) => terms.isACall || !AWAITS_AN_ANSWER.test(text))
  const contrast = later.find(({ isContrast, text }) => isContrast && !ONLY_A_REMARK.test(text))
  if (contrast) return isOpen(contrast) || contrast.signal === 'negative' ? 'not_yet' : 'unknown'
  const isUndone = ({ text, signal }) => signal === 'unfinished' && CLEARLY_UNDOES.test(text)
  if (later.some(isUndone)) return 'not_yet'
  if (later.some(({ signal }) => signal === 'unfinished') || has('move') || has('doubt')) return 'unknown'
  // Trouble before the deed is history only if the words say so: "was stuck but it's done now".
  const isStillTrouble =
    clauses.slice(0, index).some(isOpen) && !/\b(?:but|now|finally|then|so)\b/.test(wording)
  const isTakenBack = TAKES_IT_BACK.test(wording) || (wording.endsWith('?') && later.length === 0)
  const isGuess = clauses
    .slice(0, index + 2)
    .some(({ text }) => GUESS.test(text) && text.split(' ').length < 4)
  const isDenied = OPENS_WITH_NO.test(wording)
  return isStillTrouble || isTakenBack || isGuess || GUESS.test(clauses[index].text) || isDenied
    ? 'unknown'
    : 'done'
}

/** Whether a yes with no deed after it means done. People also say "yeah" before an excuse or a plan. */
function isClearYes({ clauses, wording, afterYes, newTime, terms }) {
  if (afterYes === undefined)
    return (
      ENDS_WITH_YES.test(wording) && !newTime && clauses.every(({ signal }) => !signal || signal === 'other')
    )
  if (ONLY_AGREES.test(afterYes) || TAKES_IT_BACK.test(wording) || GUESS.test(afterYes)) return false
  const isNews = ({ text, signal, isContrast }) => {
    if (isContrast) return ONLY_A_REMARK.test(text)
    const isAside = ABOUT_OTHERS.test(text) || /\b(?:again|next 1|too|follow up|chase)\b/.test(text)
    return !signal || signal === 'other' || (isAside && (signal === 'obstacle' || signal === 'negative'))
  }
  if (!clauses.every(isNews)) return false
  if (!newTime || /\b(?:again|next 1|follow up|chase)\b/.test(afterYes)) return true
  if (/\b(?:(?<!she |he |they |it )will|do it|going to|instead)\b/.test(afterYes)) return false
  return (
    newTime.hasPassed || /\bfor$/.test(newTime.rest.trim()) || terms.setsATime || !isBareTime(newTime, terms)
  )
}

function withCancel({ clauses, wording, has, newTime, terms }) {
  if (newTime) {
    const isReplaced = has('move') || MY_PLAN.test(wording) || A_NEW_OCCASION.test(newTime.rest)
    const isSkipped = /\bskip/.test(wording) && /\b(?:back|again|resume|as usual|as normal)\b/.test(wording)
    if (!isSkipped && (isReplaced || isBareTime(newTime, terms))) return 'reschedule'
    // After "they cancelled", a time may be the replacement. After an order to cancel it is only a reason.
    if (/\b(?:cancelled|off)\b/.test(wording)) return 'unknown'
  }
  if (has('keep') || has('move') || has('doubt') || GUESS.test(wording)) return 'unknown'
  if (TAKES_IT_BACK.test(wording) || wording.endsWith('?')) return 'unknown'
  if (has('done'))
    return /\bdone,|\balready\b|\bstop\b|\bnothing\b|\blist\b/.test(wording) ? 'done' : 'unknown'
  const since = clauses.slice(clauses.findLastIndex(({ signal }) => signal === 'cancel'))
  // An excuse after a cancel is its reason, but a plan is not: "cancel that, I'll do it".
  return since.some(({ text }) => /\b(?:i will|will do|yet|later|working on)\b/.test(text))
    ? 'unknown'
    : 'cancel'
}

function withNewTime({ clauses, wording, has, newTime, terms }) {
  if (has('move') || has('keep') || MY_PLAN.test(wording)) return 'reschedule'
  if (has('doubt')) return A_NEW_OCCASION.test(newTime.rest) ? 'reschedule' : 'unknown'
  const isStillOpen = clauses.some(isOpen)
  if (isStillOpen && /\b(?:will|yet)\b/.test(newTime.rest)) return 'reschedule'
  // On "Book the vet", "got a slot, 3pm Friday" may name what was booked.
  const mayBeBooked = terms.setsATime && !isStillOpen && !newTime.said?.shift
  if (mayBeBooked && /[,.] |\bin (?:on|for)\b/.test(wording)) return 'unknown'
  // Someone else's plan is no new time: "they are flying on Monday".
  if (/\b(?:s?he|they)\b/.test(newTime.rest) && !isStillOpen && !PROPOSAL.test(wording)) return 'unknown'
  if (isBareTime(newTime, terms) || /\bis (?:ok|fine)\b/.test(newTime.rest)) return 'reschedule'
  return wording.startsWith('not yet') ? 'not_yet' : 'unknown'
}

function withoutNewTime({ clauses, wording, has, afterYes }) {
  const isStillOpen = clauses.some(isOpen)
  if (has('doubt') || (GUESS.test(wording) && !isStillOpen)) return 'unknown'
  if (has('move')) return 'reschedule'
  if (OPENS_WITH_NO.test(wording)) return 'not_yet'
  const isAboutTheTask = has('unfinished') || /\b(?:but|will|not yet|forgot|know|sorry)\b/.test(wording)
  if (afterYes !== undefined && !isAboutTheTask) return 'unknown'
  const isDenied = clauses.some(({ isContrast, signal }) => isContrast && signal === 'negative')
  const fellShort = STEP_AND_BUT.test(wording) && !EFFORT_AND_BUT.test(wording) && afterYes === undefined
  return isStillOpen || has('keep') || isDenied || fellShort ? 'not_yet' : 'unknown'
}

/** The action that a normalized reply asks for, given the `newTime` that it offers. Doubt gives "unknown". */
export function actionOf(text, { terms, newTime }) {
  const wording = plainWording(text)
  if (QUESTION.test(wording) && !(newTime && PROPOSAL.test(wording))) return 'unknown'
  if (UNSURE.test(wording) && !(newTime && (newTime.isReminder || MY_PLAN.test(wording)))) return 'unknown'

  const afterYes = OPENS_WITH_YES.test(wording) ? wording.replace(OPENS_WITH_YES, '') : undefined
  const clauses = clausesOf(afterYes ?? wording, terms)
  const has = wanted => clauses.some(({ signal }) => signal === wanted)
  const reply = { wording, afterYes, clauses, has, newTime, terms }

  if (has('cancel') && !newTime?.isReminder) return withCancel(reply)
  if (has('done')) {
    const action = afterDeed(reply)
    // "Sent one but not the other, will do it tomorrow" goes on to its new time.
    if (action !== 'not_yet' || !newTime) return action
  }
  if (newTime?.isReminder) return 'not_yet'
  if (isClearYes(reply)) return 'done'
  return newTime ? withNewTime(reply) : withoutNewTime(reply)
}
