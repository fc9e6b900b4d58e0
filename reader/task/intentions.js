import { caseless } from '../text/patterns.js'
import { isTaskVerb, NOUNS_TOO } from './verbs.js'

const WHO = String.raw`(?:[^\s,]+ ){0,4}?`
const I_WOULD = String.raw`(?:that )?(?:i|we)(?:['’]?d|['’]ll| would| will| was going to| could)`
const I = String.raw`(?:(?:i|we)(?:['’]?m|['’]re|['’]ve|['’]ll|['’]d| am| are| have| will)? )?`
const ADVERB = '(?:(?:really|still|may|might|also|just|do|definitely|probably) )?'

const INTENDS = String.raw`(?:
  ${I}(?:promised?|told|said|assured|agreed|swore) ${WHO}${I_WOULD}
  |${I}(?:have )?(?:promised?|agreed|offered|committed|volunteered|been asked)(?: [^\s,]+)?? to
  |${WHO}(?:asked|wants|needs|told|expects) me to
  |${I}${ADVERB}(?:(?:need|have|got|ought|want|like|plan|planning|going|about|supposed|intend|aim
    |try)(?: you)? to|try and|gotta|gonna|wanna|must|should|need 2)
  |i(?:['’]?m| am) (?:due|meant) to|(?:i|we)(?:['’]d| had)? better|(?:it['’]?s )?my turn to
  |(?:i|we)(?:['’]ll|['’]d| will| shall| would| can)
  |(?:can|could|will|would) (?:you|u)|be able to
  )(?= )`

// With no subject these may be names or nouns: "Will's party", "can opener". They need a verb after them.
const AUXILIARY = '(?:will|can|ill|let me(?! know| forget))'
const OPENS_WITH_AUXILIARY = caseless`^${AUXILIARY} ${ADVERB}(?=([a-z-]+)( (?:the|it|them|my|your?)\b)?)`

/** Tests the words before a task: they end by stating an intention. */
export const INTENTION = caseless`\b(?:${INTENDS}|${AUXILIARY}|to) (?:(?:please|just|also|definitely|probably
  |really|actually) )*$`

const OPENS_WITH_INTENTION = caseless`^(?:(?:${INTENDS}|please|kindly|(?:remember|remind me|be sure
  |make sure|(?:don['’]?t
  |do not|mustn['’]t|not)(?: let me)? forget) to) )+`

/** "I'll call mum", "I told Noor I'd call mum" and "remind me to call mum" all give "call mum". */
export function withoutIntention(words) {
  const task = words.replace(OPENS_WITH_INTENTION, '')
  const [opening, next = '', object] = OPENS_WITH_AUXILIARY.exec(task.toLowerCase()) ?? []
  const takesAnObject = object && !/^(?:is|has|at|on|in|of|to|and|with|needs|wants)$/.test(next)
  const isVerb = isTaskVerb(next) || NOUNS_TOO.has(next) || takesAnObject
  return isVerb ? withoutIntention(task.slice(opening.length)) : task
}
