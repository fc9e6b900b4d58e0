// Finding commitments by their title, person, own words and notes.

const BEYOND_ASCII = /[\u0080-\uffff]/
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible marks.
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u00ad\u200b-\u200f\u2060\ufe0f]/g
const APOSTROPHES = /['`‘’ʼ]/g

// Unicode gives these characters no plain form, so each maps to what a keyboard without it would type.
const PLAIN = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ς: 'σ' },
  ...{ '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
}
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

// Thai, Lao, Tibetan, Burmese, Khmer, Japanese and Chinese put no spaces between words, so a word can start anywhere.
const LETTER_OF_SPACED_SCRIPT = /(?![\u0e00-\u109f\u1780-\u17ff\u3000-\u9fff])[\p{L}\p{M}\p{N}]/u

const WORDS_BEFORE_MATCH = 2
const CHARACTERS_IN_A_ROW = 40

/** Text as it is compared: without case, accents or apostrophes. */
function normalise(text) {
  const lower = BEYOND_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(MARKS, '')
        .replace(SPECIAL, letter => PLAIN[letter])
    : text.toLowerCase()
  return lower.replace(APOSTROPHES, '')
}

/** The words that a commitment must all have. */
export const termsOf = query => normalise(query).split(/\s+/).filter(Boolean)

const hasAnywhere = (text, term) => text.includes(term)

// Most characters are spaces or a to z, and comparing them first saves the pattern's time.
const isWordCharacter = character =>
  character !== ' ' && ((character >= 'a' && character <= 'z') || LETTER_OF_SPACED_SCRIPT.test(character))

function hasAtWordStart(text, term) {
  for (let at = text.indexOf(term); at !== -1; at = text.indexOf(term, at + 1))
    if (at === 0 || !isWordCharacter(text[at - 1]) || !isWordCharacter(term[0])) return true
  return false
}

const notesOf = ({ events }) => events.map(({ note }) => note).filter(Boolean)

// A commitment never changes in place, so its text is normalised once.
const normalisedTexts = new WeakMap()

/**
 * The index that `search` takes, or null if more than `limit` commitments have not been indexed before.
 * The work done is kept, so the next call goes on from there.
 */
export function buildIndex(commitments, limit = Infinity) {
  let added = 0
  const texts = []
  for (const commitment of commitments) {
    let text = normalisedTexts.get(commitment)
    if (text === undefined) {
      if (added++ === limit) return null
      const { title, forWhom, rawText } = commitment
      text = normalise([title, forWhom, rawText, ...notesOf(commitment)].join('\n'))
      normalisedTexts.set(commitment, text)
    }
    texts.push(text)
  }
  return { commitments, texts }
}

// The part of an index that has every term. It can run over every commitment at a keystroke, so it makes no function
// or array for each.
function narrow({ commitments, texts }, terms, hasTerm) {
  const narrowed = { commitments: [], texts: [] }
  for (let at = 0; at < texts.length; at++) {
    let matched = 0
    while (matched < terms.length && hasTerm(texts[at], terms[matched])) matched++
    if (matched < terms.length) continue
    narrowed.commitments.push(commitments[at])
    narrowed.texts.push(texts[at])
  }
  return narrowed
}

// Typing on can only find fewer, so each index remembers its last search and what that found.
const lastSearches = new WeakMap()

function findAtWordStarts(index, terms) {
  const last = lastSearches.get(index)
  const isTypedOn = last?.terms.every((term, at) => terms[at]?.startsWith(term))
  const narrowed = narrow(isTypedOn ? last.narrowed : index, terms, hasAtWordStart)
  lastSearches.set(index, { terms, narrowed })
  return narrowed.commitments
}

/**
 * The commitments that have every word of the query, in the index's order. A word matches at the start of a word, and
 * inside words only if that finds nothing. The result is `{ found, terms, hasTerm }`, which `reasonFor` takes too.
 */
export function search(index, query) {
  const terms = termsOf(query)
  const found = findAtWordStarts(index, terms)
  if (found.length > 0) return { found, terms, hasTerm: hasAtWordStart }
  return { found: narrow(index, terms, hasAnywhere).commitments, terms, hasTerm: hasAnywhere }
}

/** The commitments made to one person, however the name's case, accents and spaces were typed. */
export function promisedTo(commitments, name) {
  const spellingOf = person => termsOf(person).join(' ')
  const wanted = spellingOf(name)
  return commitments.filter(({ forWhom }) => forWhom && spellingOf(forWhom) === wanted)
}

function excerpt(text, isMatch) {
  const words = text.split(/\s+/)
  const match = words.findIndex(isMatch)
  const isVisible = words.slice(0, match + 1).join(' ').length <= CHARACTERS_IN_A_ROW
  const start = isVisible ? 0 : Math.max(0, match - WORDS_BEFORE_MATCH)
  return (start > 0 ? '…' : '') + words.slice(start).join(' ')
}

/**
 * Why a commitment was found, or null if its title and person show that already. The reason is `{ source, text }`:
 * the newest 'note' that has most of the other terms, or else the user's own 'words', from just before the match.
 */
export function reasonFor(commitment, { terms, hasTerm }) {
  const rowText = normalise(`${commitment.title}\n${commitment.forWhom ?? ''}`)
  const otherTerms = terms.filter(term => !hasTerm(rowText, term))
  if (otherTerms.length === 0) return null
  const countTermsIn = text => otherTerms.filter(term => hasTerm(normalise(text), term)).length

  let best = { source: 'words', text: commitment.rawText, count: 1 }
  for (const text of notesOf(commitment)) {
    const count = countTermsIn(text)
    if (count >= best.count) best = { source: 'note', text, count }
  }
  return { source: best.source, text: excerpt(best.text, word => countTermsIn(word) > 0) }
}
