import { anyOf, regex } from '../text/patterns.js'
import { LINKING_WORD, TASK_VERB } from '../text/vocabulary.js'
import { couldBeAName, personAt, splitIntoWords } from './names.js'
import { FIRST_NAMES, ROLES } from './people.js'
import { TASK_VERBS } from './verbs.js'

const MAX_LENGTH = 80

const CONTACT =
  anyOf(`(?:call|ring|text)(?: back)?, phone, text, txt, e-?mail, message, msg, dm, ping, whatsapp, facetime,
  slack, contact, tell, ask, thank, remind, chase(?: up)?, nudge, invite, congratulate, wish, meet, brief, owe,
  venmo, repay, notify, answer, radio, page, skype, warn, consult,
  (?:reply|respond|back|talk|speak|write|apologi[sz]e|out|report) to,
  (?:up|in|base|meet|meeting|chat|call) with`)
const GIVE =
  anyOf(`send, forward, mail, post, hand, pass, offer, give, pay, lend, wire, bring, buy, get, show,
  make, write, cook, bake, book, teach, order`)
const LOOK_AFTER =
  anyOf(`${GIVE}, see, visit, help, pick up, collect, fetch, drop, drop off, take, drive, let, update,
  invoice, babysit, treat, wake, introduce, interview, pay back, check on`)

const HANDS_OVER = regex`\b(?:send|give|get|hand|handover|return|ship|deliver|submit|forward|transfer|pay|lend|post
  |mail|email|have|present|invoice|report|back|over|text|bring|owe|\w+s)\b`
const NO_RECIPIENT = regex`\b(?:go|going|drive|fly|flight|train|trip|travel|walk|move|switch|upgrade|upload|add
  |take|tickets?|head|introduce|migrate|convert)\b|\b(?:need|have|me|you|got|want|reminder|remind|remember
  |forget|time|how|try|promised?) \S+ $|\b(?:for|${TASK_VERB}) 2 $`
const FOR_AFTER_AN_OBJECT = regex`^(?!.*\b(?:reminder|alarm|timer|calendar|event|notification
  |alert)\b)(?:(?:\S+ ){2,}for|(?!${TASK_VERB} )\S+ 4) $`
const TAKES_A_THING = regex`^(?:watch|read|buy|cancel|renew|order|book|install|play|fix|finish|submit|use|open
  |check|add|please|${LINKING_WORD}) $`

const AN_OBJECT = /^\S+ (?:the|an?|my|our|his|her|their|some|that|those|[$£€]\S+)(?: |$)/
const NUMBERED_THING = /^\S+ \d[\d ]*$/
const LAST_WORD_SINGULAR = /^\S*[^s\s]$/
const A_REQUEST = /^(?:\S+ ){1,2}(?:asked|wants|needs|expects) (?!to\b)/

const always = () => true
const isGiven = ({ before, after }) =>
  AN_OBJECT.test(after) || (/\b(?:pay|lend|give|wire) $/.test(before) && /^\S+ (?:\d|back\b)/.test(after))

// Where the other party stands, the most telling place first. `cue` tests the two words before it, and `fits`
// the wider sentence. Where `sure` holds, any unknown word is a name; elsewhere it needs a capital or must be known.
const PLACES = [
  { cue: /\b(?:promised|told|assured) $/, sure: always, isContacted: true },
  { cue: /^$/, fits: ({ after }) => A_REQUEST.test(after), sure: always },
  {
    cue: regex`\b${CONTACT} $`,
    sure: ({ before, after }) =>
      !/\b(?:e-?mail|text|message) $/.test(before) || !/^\S+ (?:to|for) /.test(after),
    isContacted: true,
  },
  { cue: regex`\b${GIVE} $`, fits: isGiven, sure: always },
  {
    cue: /\b(?:to|2) $/,
    fits: ({ before, after }) =>
      !NO_RECIPIENT.test(before) && !AN_OBJECT.test(after) && !NUMBERED_THING.test(after),
    sure: ({ before, after }) =>
      (before.endsWith('to ') && HANDS_OVER.test(before)) || LAST_WORD_SINGULAR.test(after),
  },
  { cue: regex`\b${LOOK_AFTER} $` },
  { cue: /\b(?:with|w) $/, sure: ({ before }) => !/\b(?:help|deal|up|done|it) with $/.test(before) },
  {
    cue: /\b(?:for|4) $/,
    sure: ({ before, after }) => FOR_AFTER_AN_OBJECT.test(before) && LAST_WORD_SINGULAR.test(after),
  },
  {
    cue: /^\S+ $/,
    fits: ({ before, after }) => !TAKES_A_THING.test(before) && !ROLES.has(after.split(' ')[0]),
  },
]

function inAPlace(words) {
  const lower = words.map(word => word.lower)
  const upTo = (index, count) =>
    index === 0 ? '' : `${lower.slice(Math.max(0, index - count), index).join(' ')} `
  const cues = words.map((word, index) => upTo(index, 2))
  for (const { cue, fits, sure, isContacted } of PLACES) {
    for (let index = 0; index < words.length; index++) {
      if (!cue.test(cues[index])) continue
      const around = { before: upTo(index, 8), after: lower.slice(index, index + 4).join(' ') }
      const person =
        (fits?.(around) ?? true) && personAt(words, index, { isSure: sure?.(around), isContacted })
      if (person) return person
    }
  }
  return undefined
}

/** "Tom's drill" and "my wife birthday", but not "at Tom's". */
const asAnOwner = words =>
  words.find((word, index) => {
    if (ROLES.has(word.lower)) return word.owns || words[index + 1]?.lower === 'birthday'
    return word.owns && couldBeAName(word) && !/^(?:at|the)$/.test(words[index - 1]?.lower)
  })?.typed

const byFirstName = words =>
  words.find(({ lower, owns }) => FIRST_NAMES.has(lower) && !owns && !TASK_VERBS.has(lower))?.typed

/** The other party of a commitment, as the user wrote it, or null. */
export function findPerson(text) {
  const words = splitIntoWords(text)
  const person = inAPlace(words) ?? asAnOwner(words) ?? byFirstName(words)
  return person?.length <= MAX_LENGTH ? person : null
}
