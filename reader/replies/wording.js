import { glossary, regex, wordSet } from '../text/patterns.js'
import { intendedWord } from '../text/typos.js'

export const CLAUSE_BREAK = regex`[,;!?()]|\.(?!\d)| - |\b(?:but|so(?! far)|because|though|although|however
  |and(?= (?:i|it|will|then|she|he|they|now|the|remind)\b))\b`

const SHORT_FORMS =
  glossary(`done: doen dnoe dne dun donee odne donw; have: hav; sent: snet; paid: payed piad;
  push: psuh; move: mvoe; yes: y ya yea yeah yeh yep yup yas yess aye; no: n nope nah naw noo; not: nto nt;
  yet: yte yt; never mind: nvm nevermind; do not know: idk dunno; going to: gonna; any more: anymore;
  already: alr; though: tho; reschedule: resched; cancel: cxl cncl`)

const OFTEN_MISTYPED = wordSet('cancel cancelled finished completed reschedule postpone submitted sorted')
const NOT_TYPOS = wordSet('cancer cancels finishes finisher complete rescheduled postponed sorter sported')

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

/** The plain wording of the clause that holds a date or a time, as `[before it, after it]`. */
export const clauseAround = ({ before, after }) =>
  [before.split(CLAUSE_BREAK).at(-1), after.split(CLAUSE_BREAK)[0]].map(plainWording)
