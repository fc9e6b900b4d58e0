import { caseless } from '../text/patterns.js'
import { isTaskVerb, NOUNS_TOO } from './verbs.js'

const WHO = String.raw`(?:[^\s,]+ ){0,4}?`
const I_WOULD = String.raw`(?:that )?(?:i|we)(?:['’]?d|['’]ll| would| will| was going to| could)`
const I = String.raw`(?:(?:i|we)(?:['’]?m|['’]re|['’]ve|['’]ll|['’]d| am| are| have| will)? )?`
const ADVERB = '(?:(?:really|still|may|might|also|just|do|definitely|probably) )?'

const INTENDS = String.raw`(?:
  ${I}(?:promised?|told|said|assured|agreed|swore) ${WHO}${I_WOULD}
  |${I}(?:promised?|agreed|offered|committed|volunteered)(?: [^\s,]+)?? to
  |${WHO}(?:asked|wants|needs|told|expects) me to
  |${I}${ADVERB}(?:(?:need|have|got|ought|want|like|plan|planning|going|about|supposed|intend|aim
    |try)(?: you)? to|gotta|gonna|wanna|must|should|need 2)
  |(?:i|we)(?:['’]ll|['’]d| will| shall| would| can)
  |(?:can|could|will|would) (?:you|u)|be able to
  )(?= )`

// With no subject these may be names or nouns: "Will's party", "can opener". They need a verb after them.
const BARE = '(?:will|can|ill|let me(?! know| forget))'
const BARE_LEAD = caseless`^${BARE} ${ADVERB}(?=([a-z-]+)( (?:the|it|them|my|your?)\b)?)`

/** Tests the words before a task: they end by stating an intention. */
export const INTENTION = caseless`\b(?:${INTENDS}|${BARE}|to) (?:(?:please|just|also|definitely|probably
  |really|actually) )*$`

const LEADS_IN = caseless`^(?:(?:${INTENDS}|please|kindly|(?:remember|remind me|be sure|make sure|(?:don['’]?t
  |do not|mustn['’]t|not)(?: let me)? forget) to) )+`

/** "I'll call mum", "I told Noor I'd call mum" and "remind me to call mum" all give "call mum". */
export function withoutIntention(words) {
  const task = words.replace(LEADS_IN, '')
  const [lead, next = '', object] = BARE_LEAD.exec(task.toLowerCase()) ?? []
  const takesAnObject = object && !/^(?:is|has|at|on|in|of|to|and|with|needs|wants)$/.test(next)
  const isVerb = isTaskVerb(next) || NOUNS_TOO.has(next) || takesAnObject
  return isVerb ? withoutIntention(task.slice(lead.length)) : task
}
