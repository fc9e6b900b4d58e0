import { anyOf, regex, wordSet } from '../text/patterns.js'
import { BUSINESSES, FIRST_NAMES, HONORIFICS, NOT_NAMES, ROLES } from './people.js'
import { TASK_VERBS } from './verbs.js'

const MAX_LENGTH = 80

const DETERMINERS = wordSet('the my our a an his her their')
const CONTACT =
  anyOf(`call, ring, phone, text, txt, e-?mail, message, msg, dm, ping, whatsapp, facetime, slack, contact,
  tell, ask, thank, remind, chase(?: up)?, nudge, invite, congratulate, wish, meet, brief, owe, venmo, repay, notify,
  (?:reply|respond|back|talk|speak|write|apologi[sz]e|out|report) to, (?:up|in|base|meet|meeting|chat|call) with`)
const HANDS_OVER =
  /\b(?:send|give|get|hand|handover|return|ship|deliver|submit|forward|transfer|pay|lend|post|mail|email|have|present|invoice|report)\b/
const TAKES_TWO_OBJECTS =
  /\b(?:send|give|pay|lend|bring|buy|get|show|make|write|cook|bake|book|teach|order|post|wire) $/
const SECOND_OBJECT = /^(?:the|an?|my|our|his|her|their|some|back|that|those|[$£€]?\d.*)$/

// The places where the other party stands, the most telling first. In a `sure` one, any unknown word is a name.
const PLACES = [
  { before: /\b(?:promised|told|assured) $/, sure: () => true },
  {
    before: /^$/,
    fits: ({ after }) => /^(?:\S+ ){0,2}(?:asked|wants|needs|expects) /.test(after),
    sure: () => true,
  },
  {
    before: regex`\b${CONTACT} $`,
    sure: ({ before, after }) =>
      !/\b(?:email|e-mail|text|message) $/.test(before) || !/^\S+ (?:to|for) /.test(after),
    contacted: true,
  },
  { before: TAKES_TWO_OBJECTS, sure: ({ after }) => SECOND_OBJECT.test(after.split(' ')[1] ?? '') },
  {
    before:
      /\b(?:see|visit|help|pick up|collect|fetch|drop|drop off|take|drive|let|update|invoice|babysit|treat|wake|introduce|interview|on) $/,
  },
  {
    before: /\bto $/,
    sure: ({ before, after }) =>
      HANDS_OVER.test(before) &&
      !SECOND_OBJECT.test(after.split(' ')[1] ?? '') &&
      !/\b(?:need|have|me|got|want|go|going|reminder|remember|forget) to $/.test(before),
  },
  { before: /\b(?:with|w) $/, sure: ({ before }) => !/\b(?:help|deal|up|done|it) with $/.test(before) },
  { before: /\b(?:for|4) $/ },
]

const isCapitalised = word => /^\p{Lu}\p{Ll}/u.test(word)

function splitIntoWords(text) {
  return Array.from(
    text.matchAll(/([$£€]?[\p{L}\d][\p{L}\p{M}\d'&-]*)(\.?)([,;:!?]?)/gu),
    ([, raw, dot, mark]) => {
      const word = raw.replace(/'s?$/i, '')
      const lower = word.toLowerCase()
      const isAbbreviated = dot && HONORIFICS.has(lower)
      return {
        word: isAbbreviated ? word + dot : word,
        lower,
        owns: word !== raw,
        ends: Boolean(mark || (dot && !isAbbreviated)),
      }
    },
  )
}

const couldBeAName = each =>
  each &&
  /^\p{L}{2}/u.test(each.lower) &&
  !NOT_NAMES.has(each.lower) &&
  !TASK_VERBS.has(each.lower) &&
  !/\w{3}ing$/.test(each.lower)
const spell = words => words.map(({ word }) => word).join(' ')

function roleAt(words, index, contacted) {
  const isRole = each => each && (ROLES.has(each.lower) || (contacted && BUSINESSES.has(each.lower)))
  const [first, second] = words.slice(index, index + 2)
  if (!first) return null
  if (
    isRole(second) &&
    !first.ends &&
    !first.owns &&
    (isRole(first) || (couldBeAName(first) && !FIRST_NAMES.has(first.lower)))
  )
    return spell([first, second])
  if (!isRole(first)) return null
  return second && !first.ends && !first.owns && FIRST_NAMES.has(second.lower) ? second.word : first.word
}

/** The person whose name starts at `index`, if there is one. */
function personAt(words, index, { isSure, contacted, capitalsTell }) {
  const [first, second] = words.slice(index, index + 2)
  if (DETERMINERS.has(first.lower)) return roleAt(words, index + 1, contacted)
  const continues = !first.ends && !first.owns && couldBeAName(second)
  if (HONORIFICS.has(first.lower) && continues) return spell([first, second])
  const role = roleAt(words, index, contacted)
  if (role || !couldBeAName(first)) return role
  if (!isSure && !FIRST_NAMES.has(first.lower) && !(capitalsTell && index > 0 && isCapitalised(first.word)))
    return null
  return continues && capitalsTell && isCapitalised(first.word) && isCapitalised(second.word)
    ? spell([first, second])
    : first.word
}

function search(words) {
  const lower = words.map(each => each.lower)
  // In "Pick Up Milk" capitals say nothing about names.
  const capitalsTell = words.length < 3 || words.some(({ word }) => /^\p{Ll}/u.test(word))
  const sides = words.map((_, index) => ({
    before: index === 0 ? '' : `${lower.slice(Math.max(0, index - 8), index).join(' ')} `,
    previous: index === 0 ? '' : `${lower.slice(Math.max(0, index - 2), index).join(' ')} `,
    after: lower.slice(index, index + 4).join(' '),
  }))
  for (const { before, fits, sure, contacted } of PLACES) {
    for (const [index, around] of sides.entries()) {
      if (!before.test(around.previous) || (fits && !fits(around))) continue
      const person = personAt(words, index, { isSure: sure?.(around), contacted, capitalsTell })
      if (person) return person
    }
  }
  const owner = words.find(
    (each, index) =>
      (each.owns && couldBeAName(each) && !/^(?:at|the)$/.test(lower[index - 1])) ||
      (ROLES.has(each.lower) && (each.owns || lower[index + 1] === 'birthday')),
  )
  return (owner ?? words.find(each => FIRST_NAMES.has(each.lower) && !each.owns))?.word
}

/** The other party of a commitment, as the user wrote it, or null. */
export function findPerson(text) {
  const person = search(splitIntoWords(text))
  if (!person || person.length > MAX_LENGTH) return null
  return text === text.toUpperCase() ? person.toLowerCase() : person
}
