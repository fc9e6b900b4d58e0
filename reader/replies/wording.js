import { wordSet } from '../text/patterns.js'
import { intendedWord } from '../text/typos.js'

export const CLAUSE_BREAK =
  /[,;!?()]|\.(?!\d)| - |\b(?:but|so(?! far)|because|though|although|however|and(?= (?:i|it|will|then|she|he|they|now|the)\b))\b/

const SHORT_FORMS = new Map(
  Object.entries({
    done: 'doen dnoe dne dun donee doone odne donw dine donr',
    have: 'hav',
    sent: 'snet',
    paid: 'payed piad',
    push: 'psuh puhs',
    move: 'mvoe mv',
    yes: 'y ya yea yeah yeh yep yup yas yess aye yse',
    no: 'n nope nah naw noo nop',
    not: 'nto nt',
    yet: 'yte yt',
    'never mind': 'nvm nevermind',
    'do not know': 'idk dunno',
    'going to': 'gonna',
    'any more': 'anymore',
    'i will': 'imma',
    reschedule: 'resched',
    cancelled: 'canceled',
    cancel: 'cxl cncl',
  }).flatMap(([full, forms]) => forms.split(' ').map(form => [form, full])),
)

const OFTEN_MISTYPED = [
  'cancel',
  'cancelled',
  'finished',
  'completed',
  'reschedule',
  'postpone',
  'already',
  'submitted',
  'sorted',
]
const NOT_TYPOS = wordSet(
  'cancer cancels finishes finisher complete completes rescheduled postponed sorter sported sored',
)

const spellOut = word =>
  SHORT_FORMS.get(word) ??
  (word.length > 4 && !NOT_TYPOS.has(word) ? intendedWord(word, OFTEN_MISTYPED) : undefined) ??
  word

/** A normalized reply with its contractions, short forms and typos spelled out. */
export const plainWording = text =>
  text
    .replace(/\b(?:can'?t|cannot)\b/g, 'can not')
    .replace(/\bwon'?t\b/g, 'will not')
    .replace(/\b(do|does|did|have?|has|had|is|was|are|were|could|should|would|need|ai)n'?t\b/g, '$1 not')
    .replace(/'ll\b|(?<=^i)ll\b/g, ' will')
    .replace(/[✅✔☑✓👍]/gu, ' yes ')
    .replace(/[👎❌]/gu, ' no ')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/(?<!')\b[a-z]+\b/g, spellOut)
    .trim()
