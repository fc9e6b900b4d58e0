import { anyOf, regex } from '../text/patterns.js'
import { DAY_WORD, LINKING_WORD } from '../text/vocabulary.js'
import { signalsOf } from './signals.js'
import { plainWording } from './wording.js'

const UNSURE = regex`\b(?:not (?:sure|certain|remember|recall|know)|unsure|no (?:idea|clue)|yes and no|depends
  |either\b.*\bor|maybe\b.*\bmaybe|think so|to (?:double )?check$|who knows|hard to say|let me (?:check|think
  |see)|we will see|yes right)\b(?! when)`
const GUESS =
  /\b(?:maybe|perhaps|probably|possibly|might|(?<!did not )think|guess|believe|pretty sure|apparently|suppose)\b/
const QUESTION = regex`^(?:(?:what|how)(?! about| a )|why|who|where|when(?! i )|which|whats
  |(?:is|was|are|has|does) (?:it|this|that|there|she|he|they)|(?:did|have|do|should|am) (?:i|we|you)|did (?:she|he|they))\b`
const PROPOSAL = /\b(?:ok|okay|fine|alright|possible|work)\W*$/

const PLEASANTRY = String.raw`(?:\W|\b${anyOf(`thanks, thank you, thx, ta, sir, mate, finally, sorry, lol, haha, oops, earlier,
  yesterday, last night, this morning, i am, it is, all good, just now`)}\b)*`
const ONLY_YES = regex`^${PLEASANTRY}(?:(?:yes|sure did|sure have|i have|of course|absolutely|indeed|check|correct)\b${PLEASANTRY})+$`
const STARTS_WITH_NO =
  /^(?:(?:sorry|oh|ugh|sadly|um)\W+)?no\b(?! (?!i\b|not|sorry|but|still|sir|mate|was|it|have|did)\w)/
const TAKES_IT_BACK = /\b(?:(?<!said |says |was a |so )no|not|wait|jk|kidding|joking)\W*$(?<!let's not\W*)/
const DISMISSES_THE_REMINDER =
  /^\W*(?:already )?done,|\bno need\W+(?:i )?already|\b(?:never mind|the reminder|stop|off (?:my|the) list)\b/
const MY_PLAN = regex`\b(?:(?<!she |he |they |it )will|going to|rest|instead|remind me|try|do it|finish|let's|make it|how about|can (?:we|i)
  |ask me|(?<!covered |valid |good |not )until|expect|hoping|hopefully|wants it|needs it|give (?:me|it)|should be|leave it|again|going|(?<=\w me) in)\b`
const FILLER = regex`^(?:${LINKING_WORD}|${DAY_WORD}|yes|do|make|say|be|get|go|check|same|time|better|best|good|fine|how|what|can|could|me|us|need|more
  |another|gimme|perhaps|aim|just|like|sounds?|suits?|um+|hmm|ugh|oops|actually|rather|am|s|m|d|free|back|later|earlier|ready|due|deadline
  |new|date|possible|alright|realistic|likely|looks|safer|easier|earliest|job|agreed|reckon|first|\w+ing)$`

function withNewTime(found, wording, rest, terms) {
  const has = signal => found.includes(signal)
  const isPlanned = has('move') || has('keep') || MY_PLAN.test(wording)
  // "Friday then" is a new time, and "nice weather today" is not.
  const words = rest.replace(/\b(?:after|when|once)\b.*/, '').match(/[a-z]+/g) ?? []
  const isOnlyATime = words.every(word => FILLER.test(word) || word === terms.plain)
  if (has('doubt') && !isPlanned) return 'unknown'
  // "Booked it for Friday" and "cancel, she is away next week" name a time without asking for it.
  if (has('cancel')) return isPlanned || words.length === 0 ? 'reschedule' : 'cancel'
  if (found[0] === 'done' && /\bif\b/.test(rest)) return 'unknown'
  if (has('done') && !has('not_yet')) return isPlanned || has('other') || has('against') ? 'unknown' : 'done'
  if (isPlanned || has('not_yet')) return 'reschedule'
  if (ONLY_YES.test(wording)) return 'done'
  // On "Book the vet", "got a slot, 3pm Friday" names what was booked.
  if (terms.setsATime && /\b(?:got|slot|in for|they|appointment)\b/.test(wording)) return 'unknown'
  return isOnlyATime ? 'reschedule' : 'unknown'
}

function withCancel(found, wording) {
  const has = signal => found.includes(signal)
  if (has('keep') || has('move') || wording.endsWith('?')) return 'unknown'
  if (has('done')) {
    if (DISMISSES_THE_REMINDER.test(wording)) return 'done'
    return /\b(?:cancel|no need|no longer|not needed)\b/.test(wording) ? 'cancel' : 'unknown'
  }
  return found.lastIndexOf('not_yet') > found.lastIndexOf('cancel') ? 'unknown' : 'cancel'
}

/** "Done" needs no clause against it. Trouble that came before it is history: "was stuck but it's done now". */
function withDone(found, wording) {
  const since = found.slice(found.lastIndexOf('done'))
  if (since.includes('not_yet'))
    return /\b(?:repl(?:y|ied)|heard|response|waiting)\b/.test(wording) ? 'unknown' : 'not_yet'
  const isOvercome = /\b(?:but|now|finally|then)\b/.test(wording)
  const isContradicted =
    since.includes('against') ||
    found.includes('move') ||
    (found.includes('not_yet') && !isOvercome) ||
    STARTS_WITH_NO.test(wording) ||
    wording.endsWith('?') ||
    wording.includes('instead')
  return isContradicted || since.includes('but') ? 'unknown' : 'done'
}

function withoutNewTime(found, wording) {
  const has = signal => found.includes(signal)
  const endsIt = has('done') || has('cancel')
  if (has('doubt') || (GUESS.test(wording) && (endsIt || !has('not_yet')))) return 'unknown'
  if (endsIt && TAKES_IT_BACK.test(wording)) return has('not_yet') ? 'not_yet' : 'unknown'
  if (has('cancel')) return withCancel(found, wording)
  if (has('done')) return withDone(found, wording)
  if (has('move')) return 'reschedule'
  const fellShort = has('other') && (has('against') || has('but') || wording.includes('instead'))
  if (/^yes\b(?!.*\b(?:but|will|not yet)\b)/.test(wording) && has('not_yet')) return 'unknown'
  if (has('not_yet') || has('keep') || fellShort || STARTS_WITH_NO.test(wording)) return 'not_yet'
  return ONLY_YES.test(wording) ? 'done' : 'unknown'
}

/** The action that a normalized reply asks for. Doubt gives "unknown". */
export function actionOf(text, { terms, newTime }) {
  const wording = plainWording(text)
  if (QUESTION.test(wording) && !(newTime && PROPOSAL.test(wording))) return 'unknown'
  if (UNSURE.test(wording) && !(newTime && MY_PLAN.test(wording))) return 'unknown'
  const found = signalsOf(wording, terms)
  return newTime ? withNewTime(found, wording, newTime.rest, terms) : withoutNewTime(found, wording)
}
