import { anyOf, phrases, regex } from '../text/patterns.js'
import { DAY_WORD, LINKING_WORD, PAST_VERB } from '../text/vocabulary.js'
import { signalsOf } from './signals.js'
import { plainWording } from './wording.js'

const UNSURE = phrases`not (?:sure|certain|remember|recall|know)(?! (?:to )?when), no (?:idea|clue)(?! when),
  unsure, yes and no, depends, either\b.*\bor, think so, who knows, hard to say, let me (?:check|think|see)`
const GUESS = phrases`maybe, perhaps, probably, possibly, might, (?<!did not )think, guess, believe,
  pretty sure, apparently, suppose`
const QUESTION = phrases`^(?:what|how)(?! about| a ), ^(?:why|who|where|when(?! i )|which|whats),
  ^(?:is|was|are|has|does|did) (?:it|this|that|there|she|he|they), ^(?:did|have|do|should|am) (?:i|we|you)`
const PROPOSAL = /\b(?:ok|okay|fine|alright|possible|work)\W*$/

const PLEASANTRY = anyOf(`thanks, thank you, thx, ta, sir, mate, finally, sorry, lol, haha, oops, earlier,
  yesterday, last night, this morning, i am, it is, all good, just now`)
const YES = anyOf('yes, sure did, sure have, i have, of course, absolutely, indeed, check, correct')
const ONLY_YES = regex`^(?=.*\b${YES}\b)(?:\W|\b(?:${YES}|${PLEASANTRY})\b)+$|\b(?:so|but) yes\W*$`
const STARTS_WITH_NO =
  /^(?:(?:sorry|oh|ugh|sadly|um)\W+)?no\b(?! (?!i\b|not|sorry|but|still|was|it|have|did)\w)/
const TAKES_IT_BACK = /\b(?:(?<!said |says |was a |so )no|not|wait|jk|kidding|joking)\W*$(?<!let's not\W*)/
// A step and then "but" fell short, whatever follows: "got the tin out but the lid beat me".
const STEP_AND_BUT = regex`\b${PAST_VERB}\b.*\bbut\b(?! (?:it|they)(?:'s|'re| is| are) (?:on|in|up|\w+ed)\b)`
const EFFORT_AND_BUT = /\b(?:took|hard|tough|easy|late|forgot|think)\b.*\bbut\b/
const MY_PLAN = phrases`(?<!she |he |they |it )will, going, rest, instead, (?:remind|ask) me, try, do it,
  finish, let's, make it, how about, can (?:we|i), (?<!not )until, expect, hop(?:ing|efully),
  (?:wants|needs|leave|give|put) it, give me, should be, (?<=\w me) in`
const FILLER = regex`^(?:${LINKING_WORD}|${DAY_WORD}|yes|do|make|say|be|get|go|check|same|time|better|best
  |fine|how|what|can|could|me|us|more|another|gimme|perhaps|aim|just|like|sounds?|suits?|um+|hmm|ugh|oops
  |rather|am|s|m|d|free|back|later|earlier|due|deadline|new|date|possible|realistic|\w+ly|let|looks|safer
  |easier|earliest|job|agreed|reckon|good|\w+ing)$`

function withNewTime(found, wording, rest, terms) {
  const has = signal => found.includes(signal)
  const isPlanned = has('move') || has('keep') || MY_PLAN.test(wording)
  if (has('doubt') && !isPlanned) return 'unknown'
  // "Booked it for Friday" and "cancel, she is away next week" name a time without asking for it.
  if (has('cancel')) return isPlanned || !/[a-z]/.test(rest) ? 'reschedule' : 'cancel'
  if (found[0] === 'done' && /\bif\b/.test(rest)) return 'unknown'
  if (has('done') && found.at(-1) !== 'not_yet') return isPlanned ? 'unknown' : withDone(found, wording)
  if (isPlanned || (has('not_yet') && /\b(?:will|yet)\b/.test(rest))) return 'reschedule'
  // On "Book the vet", "got a slot, 3pm Friday" may name what was booked.
  if (terms.setsATime && !has('not_yet') && /[,.] |\bin (?:on|for)\b/.test(wording)) return 'unknown'
  // Someone else's plan is no new time: "they are flying on Monday".
  if (/\b(?:s?he|they)\b/.test(rest) && !has('not_yet')) return 'unknown'
  // "Friday then" is a new time, and "nice weather today" is not.
  const words = rest.replace(/\b(?:after|when|once|if)\b.*/, '').match(/[a-z]+/g) ?? []
  return words.every(word => FILLER.test(word) || word === terms.plain) ? 'reschedule' : 'unknown'
}

function withCancel(found, wording) {
  if (found.includes('keep') || found.includes('move')) return 'unknown'
  if (found.includes('done'))
    return /\bdone,|\balready\b|\bstop\b|\blist\b/.test(wording) ? 'done' : 'unknown'
  return found.lastIndexOf('not_yet') > found.lastIndexOf('cancel') ? 'unknown' : 'cancel'
}

/** "Done" needs no clause against it. Trouble before it is history: "was stuck but it's done now". */
function withDone(found, wording) {
  const since = found.slice(found.lastIndexOf('done'))
  if (since.includes('not_yet'))
    return /\b(?:reply|heard|response|waiting)\b/.test(wording) ? 'unknown' : 'not_yet'
  const isStillTrouble = found.includes('not_yet') && !/\b(?:but|now|finally|then)\b/.test(wording)
  const isContradicted = since.includes('against') || since.includes('but') || found.includes('move')
  return isStillTrouble || isContradicted || STARTS_WITH_NO.test(wording) ? 'unknown' : 'done'
}

function withoutNewTime(found, wording) {
  const has = signal => found.includes(signal)
  const endsIt = has('done') || has('cancel')
  if (has('doubt') || (GUESS.test(wording) && (endsIt || !has('not_yet')))) return 'unknown'
  if (endsIt && (TAKES_IT_BACK.test(wording) || wording.endsWith('?'))) return 'unknown'
  if (has('cancel')) return withCancel(found, wording)
  if (has('done')) return withDone(found, wording)
  if (has('move')) return 'reschedule'
  if (/^yes\b(?!.*\b(?:but|will|not yet)\b)/.test(wording) && has('not_yet')) return 'unknown'
  const fellShort = has('but') && STEP_AND_BUT.test(wording) && !EFFORT_AND_BUT.test(wording)
  if (has('not_yet') || has('keep') || fellShort || STARTS_WITH_NO.test(wording)) return 'not_yet'
  return ONLY_YES.test(wording) ? 'done' : 'unknown'
}

/** The action that a normalized reply asks for. Doubt gives "unknown". */
export function actionOf(text, { terms, newTime }) {
  const wording = plainWording(text)
  if (QUESTION.test(wording) && !(newTime && PROPOSAL.test(wording))) return 'unknown'
  if (UNSURE.test(wording) && !(newTime && MY_PLAN.test(wording))) return 'unknown'
  const found = signalsOf(wording, terms)
  if (newTime?.isReminder && !found.includes('done')) return 'not_yet'
  return newTime ? withNewTime(found, wording, newTime.rest, terms) : withoutNewTime(found, wording)
}
