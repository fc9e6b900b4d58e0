import { caseless } from '../text/patterns.js'
import { shield } from '../text/shields.js'
import { couldBeAName, isKnownName, personAt, PROOF, splitIntoWords } from './names.js'
import { FIRST_NAMES, isPlaceOrProduct, ROLES } from './people.js'
import { POSITIONS } from './positions.js'

const MAX_LENGTH = 80

function inAPosition(words) {
  const lower = words.map(word => word.lower)
  const upTo = (index, count) => [...lower.slice(Math.max(0, index - count), index), ''].join(' ')
  const cues = words.map((word, index) => upTo(index, 2))
  for (const { cue, proof: proofAt, isContacted } of POSITIONS) {
    for (let index = 0; index < words.length; index++) {
      if (!cue.test(cues[index]) || words[index - 1]?.ends) continue
      const proof = proofAt({ before: upTo(index, 8), after: lower.slice(index, index + 4).join(' ') })
      const person = proof !== undefined && personAt(words, index, { proof, isContacted })
      if (person) return person
    }
  }
  return undefined
}

/** "Tom's drill" and "my wife birthday", but not "at Tom's". */
const asAnOwner = words =>
  words.find((word, index) => {
    if (ROLES.has(word.lower)) return word.owns || words[index + 1]?.lower === 'birthday'
    const isAName = isKnownName(word) || (couldBeAName(word) && !isPlaceOrProduct(word.lower))
    return word.owns && isAName && !/^(?:at|the|my|from)$/.test(words[index - 1]?.lower)
  })?.typed

const GREETING = caseless`(?:^|[.!?] )(?:hi|hiya|hello|hey|dear|happy \w+|(?:good )?(?:morning|afternoon
  |evening)|(?:\w+ ){0,2}thanks|thank you|cheers|sorry|sure|ok(?:ay)?|yes|no (?:worries|problem)),? `

/** The one whom a pasted message greets. */
function asGreeted(message) {
  const greeting = GREETING.exec(message)
  if (!greeting) return undefined
  const words = splitIntoWords(`to ${message.slice(greeting.index + greeting[0].length).slice(0, 70)}`)
  const [, first, second] = words
  const isAddressed = first && (first.ends || second?.ends || isKnownName(first))
  if (!isAddressed || /^(?:team|mate|sir|guys|folks)$/.test(first.lower)) return undefined
  return personAt(words, 1, { proof: PROOF.capital })
}

/** The other party of a task, as the user wrote it, or null. `message` is the whole text around it. */
export function findPerson(task, message) {
  const words = splitIntoWords(shield(task))
  const byName = () => words.find(({ lower }) => FIRST_NAMES.has(lower) && lower !== 'mark')?.typed
  const person = inAPosition(words) ?? asGreeted(message) ?? asAnOwner(words) ?? byName()
  return person?.length <= MAX_LENGTH ? person : null
}
