import { anyOf, regex } from '../text/patterns.js'
import { TASK_VERB } from '../text/vocabulary.js'
import { ACCEPTS } from './names.js'
import { BUSINESSES } from './people.js'

const CONTACT = anyOf(
  `(?:call|ring|text)(?: back)?, pay back, phone, txt, e-?mail, message, msg, dm, ping, whatsapp, facetime,
    slack, contact, tell, ask, thank, remind, chase(?: up)?, nudge, invite, congratulate, wish, meet, brief,
    owe, venmo, repay, notify, inform, warn,
    (?:reply|respond|revert|back|talk|speak|write|apologi[sz]e|out|report) to,
    (?:up|in|base|meet|meeting|chat|call|speak|talk) (?:with|w/?)`,
)
const GIVE = anyOf(
  `send, forward, mail, post, hand, offer, give, pay, lend, wire, transfer, bring, buy, get, show, make,
    write, cook, bake, book, teach`,
)
const LOOK_AFTER = anyOf(
  `see, seeing, meeting, calling, visit, help, pick, pick up, collect, fetch, drop, drop off, take, drive,
    let, invoice, wake, interview, (?:check|in|up) on, train, tutor, coach, treat, host,
    ask, join, surprise, sign, enrol, accompany, refund, reimburse, babysit, look after, mind, answer, onboard,
    loop in`,
)

const HANDS_OVER = regex`\b(?:send|give|get|hand(?:over)?|return|ship|deliver|submit|forward|transfer|pay|lend
  |post|e?mail|courier|have|present|invoice|back|over|round|text|bring|owe|explain|\w+s)\b`
const GOES_SOMEWHERE = regex`\b(?:go|going|drive|fly|flights?|train|trip|travel|walk|move|switch|upgrade
  |upload|add|take|tickets?|head|migrate|convert|export|save|push|deploy|up) (?:\S+ )*to $`
const TOGETHER = regex`\b(?:share|discuss|confirm|review|check|go|sync|agree|lunch|dinner|brunch|breakfast
  |coffee|drinks?|date|meeting|call|appointment|session|interview|tennis|walk|stay|book|schedule)\b`
const USES_A_PRODUCT =
  /\b(?:clean|wash|treat|spray|paint|pay|replace|open|edit|scan|test|make|build|fill|renew)\b/
const FOR_A_PURPOSE = regex`\b(?:reminder|alarm|calendar|pack|register|sign up|apply|study|revise|prepare
  |train|save|leave|tickets?|flights?|hotel|visa|pay|pass(?:es)?|van|car|directions|parking) (?:\S+ )?for $`

const AN_OBJECT = /^\S+ (?:the|an?|my|our|his|her|their|some|that|those|[$£€]\S+)(?: |$)/
const ASKS = /^(?:\S+ ){1,2}(?:(?:asked|wants|needs|expects) (?!to\b)|is (?:waiting|expecting|asking))/
const ONLY_OF_A_PERSON = regex`^\S+ (?:know|(?:up )?from (?:school|nursery|daycare|practice)|(?:up )?(?:at
  |from) the (?:station|airport)|to (?:school|nursery|daycare|practice|football|soccer|cricket|ballet
  |swimming|the (?:airport|station|dentist|doctors?)))`
const HELPED_WITH = regex`^\S+ (?:with|to|out|${TASK_VERB})\b`
const IS_TOLD_TO = regex`^\S+ to ${TASK_VERB}\b`
const HAS_DONE =
  /^\S+ (?:sent|lent|gave|left|wrote|asked|requested|wanted|wants|needs|mentioned|recommended)\b/
const ENDS_THERE = /^\S*[^s\s]$/

const anyWordIf = isCertain => (isCertain ? ACCEPTS.anyWord : ACCEPTS.capitalized)
const beforeWords =
  (pattern, accepted) =>
  ({ after }) =>
    pattern.test(after) ? accepted : undefined

function acceptedForContact({ before, after }) {
  // In "email report to Jo" the report is what is sent.
  const mayBeTheThing = /\b(?:e-?mail|text|message|chase|chase up) $/.test(before) && !AN_OBJECT.test(after)
  return anyWordIf(!mayBeTheThing || !/^\S+ (?!about|re\b|and|back|to (?:ask|say))/.test(after))
}

function acceptedForGift({ before, after }) {
  const isPaid = /\b(?:pay|lend|give|wire) $/.test(before) && /^\S+ (?:\d|back\b)/.test(after)
  return AN_OBJECT.test(after) || isPaid ? ACCEPTS.anyWord : undefined
}

function acceptedForCare({ before, after }) {
  const helpsWithATask = before.endsWith('help ') && HELPED_WITH.test(after)
  return anyWordIf(ONLY_OF_A_PERSON.test(after) || helpsWithATask)
}

/** A business counts when something is sent to it: "send the deposit to the venue". */
function acceptedIfSent({ before, after }) {
  const [, noun] = /^(?:the|my|our) (\S+)$/.exec(after) ?? []
  const isSent = /\b(?:send|e-?mail|forward|pay|confirm|check) /.test(before)
  return isSent && BUSINESSES.has(noun) ? ACCEPTS.listedName : undefined
}

const acceptedAfterFrom = ({ before }) =>
  /\b(?:borrow|get|collect|fetch) .*from $/.test(before) ? ACCEPTS.listedName : undefined

function acceptedAfterTo({ before, after }) {
  const opensATask = AN_OBJECT.test(after) || (/^(?:\S+ )?to $/.test(before) && !HANDS_OVER.test(before))
  if (opensATask || GOES_SOMEWHERE.test(before)) return ACCEPTS.listedName
  return anyWordIf(HANDS_OVER.test(before) && ENDS_THERE.test(after))
}

function acceptedAfterWith({ before, after }) {
  if (TOGETHER.test(before)) return anyWordIf(ENDS_THERE.test(after))
  return USES_A_PRODUCT.test(before) ? ACCEPTS.listedName : ACCEPTS.capitalized
}

// The places in a sentence where the other party can stand, the most reliable first. `cue` tests the two words
// before the place. `accepts` says which words count as a name there, or gives nothing if the rest of the
// sentence does not fit. `isContacted` lets a business count too: "call the garage".
export const POSITIONS = [
  { cue: /\b(?:promised|told) $/, accepts: () => ACCEPTS.anyWord, isContacted: true },
  { cue: /^$/, accepts: beforeWords(ASKS, ACCEPTS.anyWord) },
  { cue: regex`\b${CONTACT} $`, accepts: acceptedForContact, isContacted: true },
  { cue: regex`\b${GIVE} $`, accepts: acceptedForGift },
  // "Take Grandad to the optician" is for Grandad, so someone who is taken counts before where they go.
  {
    cue: /\b(?:tak(?:e|ing)|driv(?:e|ing)|drop(?:ping)?|walk(?:ing)?|run) $/,
    accepts: beforeWords(/^(?:\S+ ){1,3}to /, ACCEPTS.listedName),
  },
  { cue: /\bintroduce $/, accepts: () => ACCEPTS.capitalized },
  { cue: /\b(?:to|with) $/, accepts: acceptedIfSent, isContacted: true },
  { cue: /(?<!\bgo )\bto $/, accepts: acceptedAfterTo },
  { cue: /\b(?:with|w\/?) $/, accepts: acceptedAfterWith },
  { cue: regex`\b${LOOK_AFTER} $`, accepts: acceptedForCare },
  // "Send Wojtek slides", but not "bring Prosecco" or "book dentist".
  { cue: /\b(?:send|give|pay|lend|show|teach) $/, accepts: () => ACCEPTS.capitalized },
  {
    cue: /\bupdate $/,
    accepts: ({ after }) => (/^\S+ (?:on|about|re)\b/.test(after) ? ACCEPTS.capitalized : ACCEPTS.listedName),
  },
  { cue: /\b(?:bring|cook|bake) $/, accepts: () => ACCEPTS.listedName },
  // "Get Tarquin to sign it", "the contract Leopold sent".
  { cue: /\b(?:get|have) $/, accepts: beforeWords(IS_TOLD_TO, ACCEPTS.capitalized) },
  { cue: /(?<!\b(?:mrs?|ms|miss|dr))\b $/, accepts: beforeWords(HAS_DONE, ACCEPTS.capitalized) },
  {
    cue: /\b(?:for|4) $/,
    accepts: ({ before }) => (FOR_A_PURPOSE.test(before) ? ACCEPTS.listedName : ACCEPTS.capitalized),
  },
  { cue: /\bfrom $/, accepts: acceptedAfterFrom },
]
