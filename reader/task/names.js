import { regex, wordSet } from '../text/patterns.js'
import { LINKING_WORD } from '../text/vocabulary.js'
import { FIRST_NAMES } from './firstNames.js'
import { BUSINESSES, HONORIFICS, isPlaceOrProduct, NOT_NAMES, ROLES, WORDS_TOO } from './people.js'
import { isTaskVerb, NOUNS_TOO } from './verbs.js'

const DETERMINERS = wordSet('the my our a an his her their')
const IS_LINKING = regex`^${LINKING_WORD}$`
const ORDINARY_ENDING = /\w{3}(?:ing|tion|ment|ance|ness|ed|ly|age|ure|ity|[tpkgmx]s|xx)$/
const A_GROUP = /^(?:team|group|council|client|customer|staff|board|company|bank|family)$/
const WORD = /([$£€]?[\p{L}\d](?:[\p{L}\p{M}\d'&/_-]|\.(?=\w))*)(\.?)([,;:!?\n)"]?)/gu

/** Which words a place in the sentence accepts as a name. After "text", nearly any word is one. */
export const ACCEPTS = { listedName: 0, capitalized: 1, anyWord: 2 }

/**
 * Each word as `{ typed, lower, isPossessive, endsAName, hasCapital }`. A name cannot go on past a word
 * that `endsAName`.
 */
export function splitIntoWords(text, message = text) {
  // In "Pick Up Milk" capitals say nothing about names. The words left out of a task can still show that
  // they do.
  const capitalsTell = /(?:^| )\p{Ll}/u.test(`${text} ${message}`) || text.split(' ').length < 3
  return Array.from(text.matchAll(WORD), ({ 1: raw, 2: dot, 3: mark, index }) => {
    const word = raw.replace(/'s?$/i, '')
    const lower = word.toLowerCase()
    const isAbbreviated = dot && HONORIFICS.has(lower)
    const isPossessive = word !== raw
    const endsAName = Boolean(isPossessive || mark || (dot && !isAbbreviated))
    const hasCapital = capitalsTell && index > 0 && /^\p{Lu}['\p{Ll}]/u.test(word)
    return { typed: isAbbreviated ? word + dot : word, lower, isPossessive, endsAName, hasCapital }
  })
}

export const isKnownName = ({ lower, hasCapital }) =>
  FIRST_NAMES.has(lower) || (hasCapital && WORDS_TOO.has(lower))

export function couldBeAName(word) {
  if (!word) return false
  const { lower, hasCapital } = word
  const isListed = NOT_NAMES.has(lower) || IS_LINKING.test(lower) || isTaskVerb(lower) || NOUNS_TOO.has(lower)
  const isOrdinary = isListed || (!hasCapital && ORDINARY_ENDING.test(lower))
  return isKnownName(word) || (/^\p{L}[\p{L}\p{M}'-]+$/u.test(lower) && !isOrdinary)
}

const both = (first, second) => `${first.typed} ${second.typed}`

/** "landlord", "sales team", or the name in "my sister Ana". */
function roleAt(words, index, isContacted) {
  const isRole = word => word && (ROLES.has(word.lower) || (isContacted && BUSINESSES.has(word.lower)))
  const first = words[index]
  const second = first?.endsAName ? undefined : words[index + 1]
  const qualifies = isRole(first) || (couldBeAName(first) && !isKnownName(first))
  if (qualifies && isRole(second)) return both(first, second)
  const isAHoliday = first?.isPossessive && words[index + 1]?.lower === 'day'
  if (!isRole(first) || isAHoliday) return undefined
  if (second && (isKnownName(second) || (second.hasCapital && couldBeAName(second)))) return second.typed
  // "The team jerseys" and "the client database" are things.
  const describesAThing =
    !isContacted &&
    second &&
    A_GROUP.test(first.lower) &&
    !IS_LINKING.test(second.lower) &&
    second.lower !== 'know'
  return describesAThing ? undefined : first.typed
}

/** A trade that is not listed: "roofer", "piano tuner". */
function tradeAt(words, index) {
  const isTrade = word => couldBeAName(word) && /(?:[eo]r|ist|man|ian)$/.test(word.lower)
  const [first, second] = words.slice(index, index + 2)
  if (couldBeAName(first) && !first.endsAName && isTrade(second)) return both(first, second)
  return isTrade(first) ? first.typed : undefined
}

// A capitalized word before one of these is a brand: "the Octopus bill".
const BRANDED_THING = regex`^(?:bill|subscription|account|membership|order|card|plan|app|renewal|premium
  |policy|balance|fees?|password|login|day|panels?)$`

function isName(word, next, { accepts, isContacted }) {
  if (FIRST_NAMES.has(word.lower)) return true
  // "June 12", "Ubuntu 24.04"
  const isNumbered = !word.endsAName && /^\d/.test(next?.lower)
  if (WORDS_TOO.has(word.lower)) return accepts === ACCEPTS.anyWord || (word.hasCapital && !isNumbered)
  const isABrand = !word.endsAName && BRANDED_THING.test(next?.lower)
  if (!couldBeAName(word) || isABrand) return false
  // A company is the other party when it is contacted: "call Amazon", but not "order it from Amazon".
  if (isPlaceOrProduct(word.lower)) return isContacted && accepts === ACCEPTS.anyWord && word.hasCapital
  return accepts === ACCEPTS.anyWord || (accepts === ACCEPTS.capitalized && word.hasCapital && !isNumbered)
}

/** The person whose name starts at `index`, if there is one. */
export function personAt(words, index, { accepts, isContacted }) {
  const [first, second] = words.slice(index, index + 2)
  const trade = isContacted ? tradeAt(words, index + 1) : undefined
  const isAFamily =
    first.lower === 'the' && accepts > ACCEPTS.listedName && second?.hasCapital && /s$/.test(second.lower)
  if (isAFamily && index + 2 === words.length && !isPlaceOrProduct(second.lower)) return second.typed
  if (DETERMINERS.has(first.lower)) return roleAt(words, index + 1, isContacted) ?? trade
  const couple = words.slice(index, index + 4)
  if (couple.length === 4 && /^mr (?:and|&) mrs /.test(couple.map(({ lower }) => lower).join(' ')))
    return couple.map(({ typed }) => typed).join(' ')
  const hasSecondPart = !first.endsAName && couldBeAName(second)
  if (HONORIFICS.has(first.lower) && hasSecondPart) return both(first, second)
  const role = roleAt(words, index, isContacted)
  if (role || !isName(first, second, { accepts, isContacted })) return role
  return hasSecondPart && first.hasCapital && second.hasCapital ? both(first, second) : first.typed
}
