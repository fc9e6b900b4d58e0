import { PLEASANTRY } from '../message/kinds.js'
import { caseless } from '../text/patterns.js'
import { shield } from '../text/shields.js'
import { FIRST_NAMES } from './firstNames.js'
import { couldBeAName, isKnownName, personAt, ACCEPTS, splitIntoWords } from './names.js'
import { HONORIFICS, isPlaceOrProduct, ROLES } from './people.js'
import { POSITIONS } from './positions.js'
import { withoutPreambles } from './preambles.js'

const MAX_LENGTH = 80

function findByPosition(words) {
  const lower = words.map(word => word.lower)
  const wordsBefore = (index, count) => [...lower.slice(Math.max(0, index - count), index), ''].join(' ')
  const cues = words.map((word, index) => wordsBefore(index, 2))
  for (const { cue, accepts: acceptedAt, isContacted } of POSITIONS) {
    for (let index = 0; index < words.length; index++) {
      if (!cue.test(cues[index]) || words[index - 1]?.endsAName) continue
      const accepts = acceptedAt({
        before: wordsBefore(index, 8),
        after: lower.slice(index, index + 4).join(' '),
      })
      const person = accepts !== undefined && personAt(words, index, { accepts, isContacted })
      if (person) return person
    }
  }
  return undefined
}

/**
 * Finds the person in "Tom's drill" and "my wife birthday", but not "eat at Tom's", "order Domino's" or
 * "Mother's Day".
 */
const findOwner = words =>
  words.find((word, index) => {
    const next = words[index + 1]?.lower
    if (next === 'day') return false
    if (ROLES.has(word.lower)) return word.isPossessive || next === 'birthday'
    const isAName = isKnownName(word) || (couldBeAName(word) && !isPlaceOrProduct(word.lower))
    if (!word.isPossessive || !isAName) return false
    const previous = words[index - 1]?.lower
    if (previous === 'at') return /^(?:drop|leave|deliver|return)$/.test(words[0].lower)
    return !/^(?:the|my|from)$/.test(previous) && (next || previous === 'to' || isKnownName(word))
  })?.typed

const GREETING = caseless`(?:^|[.!?] )(?:hi|hiya|hello|hey|dear|happy \w+|(?:good )?(?:morning|afternoon
  |evening)|(?:\w+ ){0,2}thanks|thank you|cheers|sorry|sure(?: thing)?|of course|will do|yep|yeah|ok(?:ay)?
  |yes|no (?:worries|problem)),? `

/** Finds the person whom a pasted message greets. */
function findGreeted(message) {
  const greeting = GREETING.exec(message)
  if (!greeting) return undefined
  const words = splitIntoWords(`to ${message.slice(greeting.index + greeting[0].length).slice(0, 70)}`)
  const [, first, second] = words
  const isAddressed = first && (first.endsAName || second?.endsAName || isKnownName(first))
  if (!isAddressed || /^(?:team|mate|sir|guys|folks)$/.test(first.lower)) return undefined
  return personAt(words, 1, { accepts: ACCEPTS.capitalized })
}

// "Anjali - will send it" and "I'll send it, Helga".
const ADDRESSED =
  /^(?:@|(?=\S+ ?[,:–—-] (?:I\b|[Ww]ill\b|[Ww]e\b)))(\p{L}+)|\byour?\b[^\n]*, (\p{Lu}\p{Ll}+)\W*$/u

/** Finds the person whom a message names at its start or its end, with no greeting. */
function findAddressed(message) {
  const [, opening, closing] = ADDRESSED.exec(message) ?? []
  const name = opening ?? closing
  if (!name || withoutPreambles(name) !== name || PLEASANTRY.test(name)) return undefined
  return personAt(splitIntoWords(`to ${name}`), 1, { accepts: ACCEPTS.capitalized })
}

/** "Mrs Patel" is a person wherever she stands. */
function findByHonorific(words) {
  const index = words.findIndex(({ lower }, at) => HONORIFICS.has(lower) && words[at + 1]?.hasCapital)
  return index < 0 ? undefined : personAt(words, index, { accepts: ACCEPTS.capitalized })
}

/** The other party of a task, as the user wrote it, or null. `message` is the whole text around it. */
export function findPerson(task, message) {
  const words = splitIntoWords(shield(task), message)
  const findListedName = () => words.find(({ lower }) => FIRST_NAMES.has(lower) && lower !== 'mark')?.typed
  const person =
    findByPosition(words) ??
    findGreeted(message) ??
    findByHonorific(words) ??
    findOwner(words) ??
    findAddressed(message) ??
    findListedName()
  return person?.length <= MAX_LENGTH ? person : null
}
