import { clockRules } from './clockTimes.js'
import { dateSpellingRules } from './dateSpellings.js'
import { numberWordRules } from './numberWords.js'
import { rewrite } from './rewrite.js'
import { maskRules } from './shields.js'
import { spellingRules } from './spelling.js'
import { spokenRules } from './spokenClock.js'

const RULES = [spellingRules, numberWordRules, maskRules, dateSpellingRules, clockRules, spokenRules].flat()

/** The user's words with plain spaces, apostrophes and digits. Line breaks stay. Titles are cut from this. */
export const tidy = text =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u2060\u00ad]/g, '')
    .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s\p{Cc}]+/gu, gap => (gap.includes('\n') ? '\n ' : ' '))
    .trim()

// Keeps every position. Accented letters become plain ones, or "\b" would find "mon" in "démon".
// Hermes misreads \P inside a class, hence the look-ahead.
const fold = text =>
  text
    .replace(/(?![a-zA-Z])\p{L}/gu, letter => 'x'.repeat(letter.length))
    .replace(/[‐‑‒–—−]/g, '-')
    .replaceAll('\n', ';')
    .toLowerCase()

/** Rewrites tidy text into the lower-case spellings that the parsers read, with clock times as "h:mm". */
export const normalize = tidyText => rewrite(fold(tidyText), RULES)
