import { wordSet } from '../text/patterns.js'
import { BUSINESSES, FIRST_NAMES, HONORIFICS, NOT_NAMES, ROLES } from './people.js'
import { TASK_VERBS } from './verbs.js'

const DETERMINERS = wordSet('the my our a an his her their')
const WORD = /([$£€]?[\p{L}\d][\p{L}\p{M}\d'&-]*)(\.?)([,;:!?]?)/gu

/** Each word as `{ typed, lower, owns, ends, hasCapital }`: `owns` if possessive, `ends` if no name runs on. */
export function splitIntoWords(text) {
  // In "Pick Up Milk" capitals say nothing about names.
  const capitalsTell = /(?:^| )\p{Ll}/u.test(text) || text.split(' ').length < 3
  return Array.from(text.matchAll(WORD), ({ 1: raw, 2: dot, 3: mark, index }) => {
    const word = raw.replace(/'s?$/i, '')
    const lower = word.toLowerCase()
    const isAbbreviated = dot && HONORIFICS.has(lower)
    const owns = /'s$|s'$/i.test(raw)
    return {
      typed: isAbbreviated ? word + dot : word,
      lower,
      owns,
      ends: Boolean(owns || mark || (dot && !isAbbreviated)),
      hasCapital: capitalsTell && index > 0 && /^\p{Lu}\p{Ll}/u.test(word),
    }
  })
}

export function couldBeAName(word) {
  if (!word) return false
  const { lower } = word
  const isOrdinary =
    NOT_NAMES.has(lower) || TASK_VERBS.has(lower) || /\w{3}(?:ing|tion|ment|ance|ness)$/.test(lower)
  return FIRST_NAMES.has(lower) || (/^\p{L}[\p{L}']/u.test(lower) && !isOrdinary)
}

const both = (first, second) => `${first.typed} ${second.typed}`

const withNextWord = (word, next) => (!word.ends && couldBeAName(next) ? both(word, next) : word.typed)

/** "landlord", "sales team", or the name in "my sister Ana". */
function roleAt(words, index, isContacted) {
  const isRole = word => word && (ROLES.has(word.lower) || (isContacted && BUSINESSES.has(word.lower)))
  const first = words[index]
  const second = first?.ends ? undefined : words[index + 1]
  const qualifies = isRole(first) || (couldBeAName(first) && !FIRST_NAMES.has(first.lower))
  if (qualifies && isRole(second)) return both(first, second)
  if (!isRole(first)) return undefined
  return FIRST_NAMES.has(second?.lower) ? second.typed : first.typed
}

/** The person whose name starts at `index`, if there is one. */
export function personAt(words, index, { isSure, isContacted }) {
  const [first, second] = words.slice(index, index + 2)
  if (DETERMINERS.has(first.lower)) {
    const isAddressed = couldBeAName(second) && (isContacted || (isSure && second.hasCapital))
    return (
      roleAt(words, index + 1, isContacted) ??
      (isAddressed ? withNextWord(second, words[index + 2]) : undefined)
    )
  }
  const runsOn = !first.ends && couldBeAName(second)
  if (HONORIFICS.has(first.lower) && runsOn) return both(first, second)
  const role = roleAt(words, index, isContacted)
  if (role || !couldBeAName(first)) return role
  if (!isSure && !FIRST_NAMES.has(first.lower) && !first.hasCapital) return undefined
  return runsOn && first.hasCapital && second.hasCapital ? both(first, second) : first.typed
}
