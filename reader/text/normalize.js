import { clockRules } from './clockTimes.js'
import { dateSpellingRules } from './dateSpellings.js'
import { numberWordRules } from './numberWords.js'
import { rewrite } from './rewrite.js'
import { maskRules } from './shields.js'
import { spellingRules } from './spelling.js'
import { spokenRules } from './spokenClock.js'

const RULES = [spellingRules, numberWordRules, maskRules, dateSpellingRules, clockRules, spokenRules].flat()

// Joiners and tags are parts of emoji and of some scripts' words, so they go only from beside plain characters.
const INVISIBLE =
  /(?![\u200c\u200d\u{e0020}-\u{e007f}])\p{Cf}|\u034f|(?<=[ -~])[\u200c\u200d]+|(?<=[a-z ])\ufe0f/giu
// Full-width characters, and the bold and italic letters that are pasted from social media.
const STYLED_LETTERS = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}]/gu
const EMPHASIS = /(?<![^\s("])(\*{1,3}|_{1,3}|`)([^\s*_`](?:[^\n`]{0,120}?[^\s*_`])??)\1(?![\w*]|\.\w)/g
const withoutEmphasis = text => text.replace(EMPHASIS, (marked, mark, words) => withoutEmphasis(words))

/**
 * The user's words with plain spaces, apostrophes and digits, and no emphasis. Line breaks stay. Titles are
 * cut from this.
 */
export const tidy = text =>
  withoutEmphasis(text.normalize('NFC').replace(INVISIBLE, ''))
    .replace(STYLED_LETTERS, letter => letter.normalize('NFKC'))
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s\p{Cc}]+/gu, gap => (gap.includes('\n') ? '\n ' : ' '))
    .trim()

// This keeps the text's length, so that positions still match. Accented letters become "x", or "\b" would
// find "mon" in "démon".
// Hermes misreads \P inside a class, hence the look-ahead.
const toPlainLowerCase = text =>
  text
    .replace(/(?![a-zA-Z])\p{L}/gu, letter => 'x'.repeat(letter.length))
    .replace(/[‐‑‒–—−]/g, '-')
    .replaceAll('\n', ';')
    .toLowerCase()

/** Rewrites tidy text into the lower-case spellings that the parsers read, with clock times as "h:mm". */
export const normalize = tidyText => rewrite(toPlainLowerCase(tidyText), RULES)
