// Finding commitments by their title, person, own words and notes.

const BEYOND_ASCII = /[\u0080-\uffff]/
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible marks.
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u00ad\u200b-\u200f\u2060\ufe0f]/g
const APOSTROPHES = /['`‘’ʼ]/g

// What Unicode does not take apart, as it is typed on a keyboard that lacks it.
const PLAIN = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ς: 'σ' },
  ...{ '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
}
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

const WORDS_BEFORE_MATCH = 2
const FITS_A_ROW = 40

/** Text as it is compared: without case, accents or apostrophes. */
function folded(text) {
  const lower = BEYOND_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(MARKS, '')
        .replace(SPECIAL, letter => PLAIN[letter])
    : text.toLowerCase()
  return lower.replace(APOSTROPHES, '')
}

/** The words that a commitment must all have, each anywhere in its text. */
export const termsOf = query => folded(query).split(/\s+/).filter(Boolean)

const notesOf = ({ events }) => events.map(({ note }) => note).filter(Boolean)

// A commitment never changes in place, so its text is prepared once.
const knownTexts = new WeakMap()

/**
 * The index that `find` takes, or null if more than `limit` commitments were new to it.
 * What was prepared is kept, so calling again goes on from there.
 */
export function indexOf(commitments, limit = Infinity) {
  let prepared = 0
  const texts = []
  for (const commitment of commitments) {
    let text = knownTexts.get(commitment)
    if (text === undefined) {
      if (prepared++ === limit) return null
      const { title, forWhom, rawText } = commitment
      text = folded([title, forWhom, rawText, ...notesOf(commitment)].join('\n'))
      knownTexts.set(commitment, text)
    }
    texts.push(text)
  }
  return { commitments, texts }
}

/** The commitments that have every term, in the index's order. */
export function find({ commitments, texts }, terms) {
  const found = []
  for (let at = 0; at < texts.length; at++) {
    let matched = 0
    while (matched < terms.length && texts[at].includes(terms[matched])) matched++
    if (matched === terms.length) found.push(commitments[at])
  }
  return found
}

const termsIn = (text, terms) => terms.filter(term => folded(text).includes(term))

function excerpt(text, terms) {
  const words = text.split(/\s+/)
  const match = words.findIndex(word => termsIn(word, terms).length > 0)
  const isInSight = words.slice(0, match + 1).join(' ').length <= FITS_A_ROW
  const start = isInSight ? 0 : Math.max(0, match - WORDS_BEFORE_MATCH)
  return (start > 0 ? '…' : '') + words.slice(start).join(' ')
}

/**
 * Why a commitment was found, where its title and person do not show it: `{ source, text }`, the newest 'note'
 * that has most of the other terms, or else the user's own 'words', from just before the match. Otherwise null.
 */
export function reasonFor(commitment, terms) {
  const shown = termsIn(`${commitment.title}\n${commitment.forWhom ?? ''}`, terms)
  const unseen = terms.filter(term => !shown.includes(term))
  if (unseen.length === 0) return null
  let best = { source: 'words', text: commitment.rawText, count: 1 }
  for (const text of notesOf(commitment)) {
    const count = termsIn(text, unseen).length
    if (count >= best.count) best = { source: 'note', text, count }
  }
  return { source: best.source, text: excerpt(best.text, unseen) }
}
