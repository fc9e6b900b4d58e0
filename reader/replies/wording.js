import { anyOf, glossary, regex, wordSet } from '../text/patterns.js'
import { intendedWord } from '../text/typos.js'

export const CLAUSE_BREAK = regex`[,;!?()…]|\.(?!\d)| - |\b(?:but|so(?! far)|because|though|although|however
  |and(?= (?:i|it|will|then|she|he|they|now|the|remind)\b))\b`

const SHORT_FORMS = glossary(`done: doen dnoe dne dun donee odne donw dond dome donezo doneski donzo;
  yes: y ya yah yaa yea yeah yeahh yeh yep yepp yup yupp yip yas yass yess yez yis yus ye yee aye yeppers
  yessir yse yws yed ys yeas yeap yeop yepper yuh yh yesh affirmative ofc mhm mmhmm mhmm;
  no,: nope nopee nah nahh naw nop negative nay; no: n noo; not: nto nt; yet: yte yt yett yey; have: hav;
  sent: snet; paid: payed piad; push: psuh; move: mvoe; them: em; you: u; please: pls plz; i am: im;
  never mind: nvm nevermind; do not know: idk dunno; going to: gonna; any more: anymore; though: tho;
  because: bc cos cuz coz; already: alr alrdy aldy; reschedule: resched; cancel: cxl cncl; not yet: notyet;
  cancelled: canceled; thanks: thx thnx thanx tks thks ty tysm ta cheers; ok: k kk okay okey; did it: didit;
  sorry: sry soz; on my way: omw; right now: rn; at the moment: atm`)

const OFTEN_MISTYPED = wordSet(
  'cancel cancelled finished completed reschedule postpone submitted sorted already',
)
const NOT_TYPOS = wordSet('cancer cancels finishes finisher complete rescheduled postponed sorter sported')

const spellOut = word =>
  SHORT_FORMS.get(word) ??
  (word.length > 4 && !NOT_TYPOS.has(word) ? intendedWord(word, OFTEN_MISTYPED) : undefined) ??
  word

// Thanks, greetings, laughter and names for the listener say nothing about the task. "See ya" has by now
// been spelled out as "see yes".
const PLEASANTRY = anyOf(String.raw`thank(?:s| you)(?: (?:so|very) much| a lot)?(?: for (?:\w+ ?){1,3})?,
  thank (?:god|goodness), sorry (?:for|about) the (?:delay|wait),
  have an? \w+ (?:day|night|evening|weekend|week|1|\w+day), (?:good|night) ?night,
  good (?:morning|evening|afternoon)(?!\w| (?:for|to)), (?:talk|speak|chat) (?:to you )?(?:soon|later),
  see (?:you|yes)(?: \w+)?, take care(?! of), god bless, bye, no (?:worries|problems?|probs?)(?! with),
  (?:do not|not to|no need to) worry(?! about), let me know if[^,.]*, sir, ma'?am, mate, dear, boss, bro,
  dude, buddy, yaar, lah?, na$, ji, lol, lmao, (?:ha){2,}h?, phew, yay, woo+(?:hoo)?, at last, x+o?x*o?$`)
const EACH_PLEASANTRY = new RegExp(regex`\b${PLEASANTRY}\b`, 'g')
const OPENING_NOISE =
  /^(?:[\s,.;!…-]|(?:oh|ah|um|erm|hmm?|ok|well(?! done)|hi|hey|ugh|argh|omg)\b(?=.*[a-z]))+/
const EMOJI = /[\u2190-\u2bff\ufe0f\u200d\u{1f000}-\u{1faff}]+/gu

/**
 * A normalized reply with its contractions, short forms and typos spelled out. An emoji that answers becomes
 * its word. Any other, like a pleasantry, becomes a comma, since people use both to end a clause.
 */
export const plainWording = text =>
  text
    .replace(/\b(?:can'?t|cannot)\b/g, 'can not')
    .replace(/\bwon'?t\b/g, 'will not')
    .replace(/\b(do|does|did|have?|has|had|is|was|are|were|could|should|would|need|ai)n'?t\b/g, '$1 not')
    .replace(/'ll\b|(?<=^i)ll\b/g, ' will')
    // A thumb after words only agrees with them: "will do 👍".
    .replace(/[✅✔☑✓]|^\W*[👍👌💯]|^(?:uh[ -]huh|mm[ -]hmm)/gu, ', yes,')
    .replace(/[👎❌]/gu, ', no,')
    .replace(EMOJI, ',')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/(?<!')\b[a-z]+\b(?!')/g, spellOut)
    .replace(EACH_PLEASANTRY, ',')
    .replace(OPENING_NOISE, '')
    .replace(/[\s,]+$/, '')

/** The plain wording of the clause that holds a date or a time, as `[before it, after it]`. */
export const clauseAround = ({ before, after }) => [
  plainWording(before.split(CLAUSE_BREAK).at(-1)),
  plainWording(after.split(CLAUSE_BREAK)[0]),
]
