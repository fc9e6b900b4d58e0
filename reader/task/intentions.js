import { caseless } from '../text/patterns.js'

const WHO = String.raw`(?:[^\s,]+ ){0,4}?`
const I_WOULD = String.raw`(?:that )?(?:i|we)(?:['’]?d|['’]ll| would| will| was going to| could)`
const I = String.raw`(?:(?:i|we)(?:['’]?m|['’]re|['’]ve|['’]ll|['’]d| am| are| have| will)? )?`
const ADVERB = '(?:(?:really|still|may|might|also|just|do|definitely|probably) )?'

const INTENDS = String.raw`(?:
  ${I}(?:promised?|told|said|assured|agreed|swore) ${WHO}${I_WOULD}
  |${I}(?:promised?|agreed|offered|committed|volunteered)(?: [^\s,]+)?? to
  |${WHO}(?:asked|wants|needs|told|expects) me to
  |${I}${ADVERB}(?:(?:need|have|got|ought|want|like|plan|planning|going|about|supposed|intend|aim|try)(?: you)? to|gotta|gonna
    |wanna|must|should|need 2)
  |(?:i|we)(?:['’]ll|['’]d| will| shall| would| can)|ill|will(?! (?:is|has|and|needs|wants|said|from|\w{3,}ing)\b)|let me(?! know| forget)|be able to|can(?! (?:of|opener|we|i|you|u)\b)
  |(?:can|could|will|would) (?:you|u)
  )(?= )`

/** Tests the words before a task: they end by stating an intention. */
export const INTENTION = caseless`\b(?:${INTENDS}|to) (?:(?:please|just|also|definitely|probably|really|actually) )*$`

const LEADS_IN = caseless`^(?:(?:${INTENDS}|please|kindly|(?:remember|remind me|be sure|make sure|(?:don['’]?t|do not
  |mustn['’]t|not)(?: let me)? forget) to) )+`

/** "I'll call mum", "I told Noor I'd call mum" and "remind me to call mum" all give "call mum". */
export const withoutIntention = words => words.replace(LEADS_IN, '')
