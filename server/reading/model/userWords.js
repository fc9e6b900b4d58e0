import { z } from 'zod'

const segmenter = new Intl.Segmenter('en', { granularity: 'word' })

// Case and accents are ignored, and a symbol such as "£" counts as a word. An apostrophe ends a word, so that
// "Ann" is found in "Ann's".
function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Diacritic}/gu, '')
    .replace(/['’]/g, ' ')
  return [...segmenter.segment(plain)]
    .filter(part => part.isWordLike || /\p{S}/u.test(part.segment))
    .map(part => part.segment)
}

/** Whether `phrase` has words, and the user wrote every one of them in `text`. A model can make words up. */
export function isFromUserWords(phrase, text) {
  const userWords = new Set(wordsOf(text))
  const words = wordsOf(phrase)
  return words.length > 0 && words.every(word => userWords.has(word))
}

/**
 * How the model names a time. `quote` holds the user's own words, which show that the time is not made up.
 * `english` says the same in words that the built-in reader can turn into a date.
 */
export const quotedTime = z.object({ quote: z.string(), english: z.string() }).nullable()
