import { anyOf, regex } from '../text/patterns.js'
import { DAY_WORD, LINKING_WORD, TASK_VERB } from '../text/vocabulary.js'
import { signalOf } from './signals.js'
import { plainWording } from './wording.js'

export const CLAUSE_BREAK =
  /[,;!?]|\.(?!\d)| - |\b(?:but|so|because|though|although|and(?= (?:i|it|will|then|she|he|they|now)\b))\b/

const UNSURE = regex`\b(?:not (?:sure|certain|remember|recall|know)|unsure|no (?:idea|clue)|yes and no|depends
  |either\b.*\bor|maybe\b.*\bmaybe|think so|to (?:double )?check$|who knows|hard to say|let me (?:check|think
  |see)|we will see|yes right)\b`
const GUESS = regex`\b(?:maybe|perhaps|probably|possibly|might|(?<!did not )think|guess|believe|pretty sure
  |apparently|suppose)\b`
const QUESTION = regex`^(?:(?:what|how)(?! about)|why|who|where|when(?! i )|which|whats
  |(?:is|was|are|has|does) (?:it|this|that|there|she|he|the|they)|(?:did|have|do|should|am) (?:i|we|you)
  |did (?:she|he|they))\b`
const PROPOSAL = /\b(?:ok|okay|fine|alright|possible|work)\W*$/

const AFTERTHOUGHT = anyOf(`thanks, thank you, thx, ta, sir, mate, finally, sorry, lol, haha, oops, earlier,
  yesterday, last night, i am, it is, all good, just now`)
const PLEASANTRY = String.raw`(?:\W|\b${AFTERTHOUGHT}\b)*`
const ONLY_YES = regex`^${PLEASANTRY}(?:(?:yes|sure did|sure have|i have|of course|absolutely|indeed
  |affirmative|check|correct)\b${PLEASANTRY})+$`
const STARTS_WITH_NO = /^(?:(?:sorry|oh|ugh|sadly|um)\W+)?no\b(?! (?:problem|prob|worries|need|longer|point))/
const TAKES_IT_BACK = /\b(?:(?<!said |says |was a |so )no|not|wait|jk|kidding|joking)\W*$(?<!let's not\W*)/
const DISMISSES_THE_REMINDER = regex`^\W*(?:already )?done,|\bno need\W+(?:i )?already|\b(?:never mind
  |the reminder|stop|off (?:my|the) list)\b`
const MY_PLAN = regex`\b(?:(?<!she |he |they |it )will|going to|rest|instead|remind me|try|do it|finish|let's
  |make it|how about|can (?:we|i)|ask me|until|expect|hoping|hopefully|wants it|needs it|give (?:me|it)
  |should be)\b`

const FILLER = regex`^(?:${LINKING_WORD}|${TASK_VERB}|${DAY_WORD}|yes|same|time|better|best|good|fine|say|how
  |what|can|could|me|us|now|need|more|another|gimme|perhaps|aim\w*|just|about|like|sounds?|suits?|um+|hmm|ugh
  |oops|actually|rather|then|be|am|s|m|d|free|back|later|earlier|ready|due|deadline|new|date|possible|alright
  |realistic|likely|think|reckon|first|thing|\w+ing)$`

/** A reply that names a time and signals nothing: "Friday then" is a new time, "nice weather today" is not. */
function onlyATime(wording, rest) {
  if (/^yes\b.*\b(?:this morning|earlier|today)\W*$/.test(wording))
    return /\btoday/.test(wording) ? 'unknown' : 'done'
  const words = rest.match(/[a-z]+/g) ?? []
  return words.every(word => FILLER.test(word)) ? 'reschedule' : 'unknown'
}

function withNewTime(signals, wording, rest) {
  const isPlanned = signals.has('move') || signals.has('keep') || MY_PLAN.test(wording)
  if (signals.has('doubt') && !isPlanned) return 'unknown'
  // "Booked it for Friday" and "cancel, she is away next week" name a time without asking for it.
  if (signals.has('cancel')) return isPlanned ? 'reschedule' : 'cancel'
  if (signals.size === 0 && !isPlanned) return onlyATime(wording, rest)
  if (!signals.has('done') || signals.has('not_yet')) return 'reschedule'
  if (!isPlanned) return 'done'
  return /^\W*(?:yes\W+)?(?:all )?(?:done|finished)\s*[,.!]/.test(wording) ? 'unknown' : 'reschedule'
}

function withoutNewTime(signals, last, wording) {
  const has = signal => signals.has(signal)
  if (has('doubt') || GUESS.test(wording)) return has('not_yet') && signals.size === 1 ? 'not_yet' : 'unknown'
  if (TAKES_IT_BACK.test(wording) && (has('done') || has('cancel')))
    return has('not_yet') ? 'not_yet' : 'unknown'
  if (has('cancel')) {
    if (has('keep') || has('move') || wording.endsWith('?')) return 'unknown'
    if (has('done')) {
      if (DISMISSES_THE_REMINDER.test(wording)) return 'done'
      return /\b(?:cancel|no need|no longer|not needed)\b/.test(wording) ? 'cancel' : 'unknown'
    }
    return has('not_yet') && last !== 'cancel' ? 'unknown' : 'cancel'
  }
  if (has('done')) {
    if (has('not_yet') && last !== 'done') return 'not_yet'
    const isContradicted = has('move') || STARTS_WITH_NO.test(wording) || wording.endsWith('?')
    return isContradicted || (has('not_yet') && !/\b(?:but|now|finally)\b/.test(wording)) ? 'unknown' : 'done'
  }
  if (has('move')) return 'reschedule'
  if (has('not_yet') || has('keep') || STARTS_WITH_NO.test(wording)) return 'not_yet'
  return ONLY_YES.test(wording) ? 'done' : 'unknown'
}

/** The action that a normalized reply asks for. Doubt gives "unknown". */
export function actionOf(text, { title, newTime }) {
  const namesNewTime = newTime !== null
  const wording = plainWording(text)
  if (QUESTION.test(wording) && !(namesNewTime && PROPOSAL.test(wording))) return 'unknown'
  const found = wording
    .split(CLAUSE_BREAK)
    .map(clause => signalOf(clause.trim(), title))
    .filter(Boolean)
  const signals = new Set(found)
  if (UNSURE.test(wording) && !(namesNewTime && MY_PLAN.test(wording))) return 'unknown'
  return namesNewTime
    ? withNewTime(signals, wording, newTime.rest)
    : withoutNewTime(signals, found.at(-1), wording)
}
