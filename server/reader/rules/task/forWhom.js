import { anyOf, regex } from '../text/patterns.js'
import { couldBeAName, personAt, splitIntoWords } from './names.js'
import { FIRST_NAMES, ROLES } from './people.js'
import { TASK_VERBS } from './verbs.js'

const MAX_LENGTH = 80

const CONTACT =
  anyOf(`(?:call|ring|text)(?: back)?, phone, text, txt, e-?mail, message, msg, dm, ping, whatsapp, facetime, slack,
  contact, tell, ask, thank, remind, chase(?: up)?, nudge, invite, congratulate, wish, meet, brief, owe, venmo, repay,
  notify, (?:reply|respond|back|talk|speak|write|apologi[sz]e|out|report) to, (?:up|in|base|meet|meeting|chat|call) with`)
const GIVE = anyOf(
  'send, give, pay, lend, wire, bring, buy, get, show, make, write, cook, bake, book, teach, order',
)
const LOOK_AFTER =
  anyOf(`${GIVE}, see, visit, help, pick up, collect, fetch, drop, drop off, take, drive, let, update,
  invoice, babysit, treat, wake, introduce, interview, pay back, check on`)

const HANDS_OVER = regex`\b(?:send|give|get|hand|handover|return|ship|deliver|submit|forward|transfer|pay|lend|post|mail
  |email|have|present|invoice|report|back|over|text|bring|owe|\w+s)\b`
const INFINITIVE = /\b(?:need|have|me|got|want|go|going|reminder|remember|forget|time) to $/
const AN_OBJECT = /^\S+ (?:the|an?|my|our|his|her|their|some|that|those|[$£€]\S+)(?: |$)/

const isGiven = ({ before, after }) =>
  AN_OBJECT.test(after) || (/\b(?:pay|lend|give|wire) $/.test(before) && /^\S+ (?:\d|back\b)/.test(after))

// Where the other party stands, the most telling place first. `cue` tests the two words before it, and `fits`
// the wider sentence. Where `sure` holds, any unknown word is a name; elsewhere it needs a capital or must be known.
const PLACES = [
  { cue: /\b(?:promised|told|assured) $/, sure: () => true },
  {
    cue: /^$/,
    fits: ({ after }) => /^(?:\S+ ){1,2}(?:asked|wants|needs|expects) (?!to\b)/.test(after),
    sure: () => true,
  },
  {
    cue: regex`\b${CONTACT} $`,
    sure: ({ before, after }) =>
      !/\b(?:e-?mail|text|message) $/.test(before) || !/^\S+ (?:to|for) /.test(after),
    isContacted: true,
  },
  { cue: regex`\b${GIVE} $`, fits: isGiven, sure: () => true },
  {
    cue: /\bto $/,
    fits: ({ before, after }) =>
      HANDS_OVER.test(before) && !INFINITIVE.test(before) && !AN_OBJECT.test(after),
    sure: () => true,
  },
  { cue: regex`\b${LOOK_AFTER} $` },
  { cue: /\b(?:with|w) $/, sure: ({ before }) => !/\b(?:help|deal|up|done|it) with $/.test(before) },
  { cue: /\b(?:for|4) $/ },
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
