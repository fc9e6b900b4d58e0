import { withoutIntention } from '../task/intentions.js'
import { opensWithVerb } from '../task/verbs.js'
import { glossary, regex, wordSet } from '../text/patterns.js'
import { MOVE_VERB } from '../text/vocabulary.js'
import { DROP_IT } from './cues.js'

// Verbs that do the same job, and the past forms that report it.
const FAMILIES = [
  [
    'send email e-mail mail post forward share deliver',
    'sent emailed mailed posted forwarded shared messaged circulated',
  ],
  ['call ring phone speak talk', 'called rang rung phoned spoke spoken talked chatted'],
  [
    'tell text message inform ask reply answer notify ping let',
    'told texted messaged informed replied emailed answered responded wrote asked explained',
  ],
  ['pay transfer repay settle', 'paid transferred settled wired'],
  ['buy order get pick collect fetch', 'bought ordered got purchased picked collected grabbed'],
  ['book reserve schedule arrange', 'booked reserved scheduled confirmed got bought'],
  ['submit file hand lodge upload apply', 'submitted filed handed lodged uploaded sent'],
  ['return drop give take bring lend', 'returned dropped gave given took taken brought handed lent'],
  ['sort organise organize', 'booked bought ordered collected'],
  ['practice practise rehearse', 'practiced practised rehearsed played'],
  ['fix repair mend', 'fixed repaired mended patched'],
  ['meet see visit go attend', 'met saw seen visited went attended'],
  ['reschedule postpone push rebook delay defer', 'moved pushed rescheduled postponed rebooked swapped'],
].map(family => family.map(wordSet))

// What reports some kinds of task as done without their verb.
const RESULTS = [
  ['go walk run swim visit attend see meet', /^(?:i |we |i've |just |already )*(?:(?:got|came) back|been)$/],
  ['get pick collect fetch buy', /^(?:i |we )?have (?:him|her|it|them)$/],
  ['return drop give take bring', /^(?:i )?left (?:it|them) (?:with|(?:in|on|at) (?:her|his|their))\b/],
].map(([verbs, words]) => [wordSet(verbs), words])

const IRREGULAR = glossary(`write: wrote written; make: made; feed: fed; run: ran; sell: sold; find: found;
  build: built; withdraw: withdrew withdrawn; hang: hung; sweep: swept; read: read; proofread: proofread;
  put: put; set: set; cut: cut; shut: shut; drink: drank; eat: ate; swim: swam; teach: taught; throw: threw;
  draw: drew; drive: drove; choose: chose`)
const NEEDS_AN_ANSWER = wordSet('call ring phone speak talk chase ask check get find')
const SETS_A_TIME = wordSet('book reserve schedule arrange reschedule rebook postpone move order make')
const SMALL_WORDS = wordSet('the and for with about from that this our his her their not off out back')

const stem = word => word.replace(/'?s$/, '')

function formsOf(verb, ending) {
  const root = verb.replace(/e$/, '')
  return [root + ending, root + root.at(-1) + ending, root.replace(/y$/, 'i') + ending]
}

/**
 * The words by which a reply can speak of this task:
 *
 *   plain          its verb, and `ongoing`, its -ing forms
 *   past           the past forms of that verb and of those that do the same job
 *   result         a pattern for its result, where its kind of task has one: "got back" on "Go for a run"
 *   names          whether a word is one of the title's own, small words aside
 *   isInTitle      the same, small words included
 *   people         the title's capitalized words, whose deeds are not the user's: "Jo called" on "Call Jo"
 *   needsAnAnswer  whether it is done only once somebody has answered, as a call is
 *   setsATime      whether doing it fixes some other time, as booking does
 *   endsAThing     whether doing it sounds like a cancel, as "call off the trip" does
 *   isOpenEnded    whether it leaves its object open, as "buy a present" does
 */
export function termsOf(title) {
  const task = withoutIntention(title).toLowerCase()
  const words = task.match(/[\p{L}\d'-]+/gu) ?? []
  // On "Pay the rent", "sent the money" speaks of the task.
  const implied = /^(?:pay|transfer|repay)\b/.test(task) ? ['money', 'payment'] : []
  const nouns = new Set([...words, ...implied].filter(word => !SMALL_WORDS.has(word)).map(stem))
  // "Descale kettle" opens with a verb that no list has, so any first word gets its regular forms.
  const [verb = ''] = words
  // To get the tap fixed is not to get the tap.
  const isCausative = /^(?:get|have)$/.test(verb) && words.at(-1).endsWith('ed')
  const family = (!isCausative && FAMILIES.find(([verbs]) => verbs.has(verb))?.[1]) || []
  const irregular = [...IRREGULAR.keys()].filter(form => IRREGULAR.get(form) === verb)
  // In "do the stock count" and "get the tap fixed" the last word says what is done.
  const deeds = /^(?:do|get|have)$/.test(verb) ? [verb, words.at(-1).replace(/ed$/, '')] : [verb]
  return {
    plain: opensWithVerb(task) ? verb : undefined,
    ongoing: formsOf(verb, 'ing'),
    past: new Set([...deeds.flatMap(deed => formsOf(deed, 'ed')), `${verb}'d`, ...family, ...irregular]),
    names: word => word.length > 2 && nouns.has(stem(word)),
    isInTitle: word => words.includes(word),
    people: new Set(title.match(/(?<= )[A-Z][a-z]+/g)?.map(name => name.toLowerCase())),
    needsAnAnswer: NEEDS_AN_ANSWER.has(verb),
    result: RESULTS.find(([verbs]) => verbs.has(verb))?.[1],
    setsATime: SETS_A_TIME.has(verb),
    endsAThing: DROP_IT.test(task),
    isOpenEnded: /^(?:buy|get|order|find)\b|\b(?:an?|something) /.test(task),
  }
}

// Verbs that would otherwise be taken as said to the app: "cancel", "push", "drop".
const ALSO_A_COMMAND = regex`^(?:cancel|delete|remove|scrap|drop|skip|rebook|defer|${MOVE_VERB})$`

// A message that promises something may be a holding reply, so its words are kept.
const WHAT_WAS_TOLD = regex`(?<=^(?:i )?(?:told|texted|messaged) (?:him|her|them)) (?:that|i|we|it)\b
  (?![^,.;]*(?:'ll|'d|\b(?:will|would|later|need|but)\b))[^,.;]*`

/**
 * On "Cancel the gym", "I'll cancel it" is "I'll do it", and "cancelled it" is "accomplished it". On "Tell
 * Jo", "told her it's postponed" is "told her", since what she was told says nothing about the task.
 */
export function inTaskTerms(text, { plain, ongoing, past }) {
  if (past.has('told')) return text.replace(WHAT_WAS_TOLD, '')
  if (!ALSO_A_COMMAND.test(plain)) return text
  return text.replace(/[a-z]+/g, word => {
    if (word === plain) return 'do'
    if (ongoing.includes(word)) return 'doing'
    return past.has(word) ? 'accomplished' : word
  })
}
