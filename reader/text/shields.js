import { regex } from './patterns.js'
import { LINKING_WORD, PART_OF_DAY } from './vocabulary.js'

const SHIELDED = [
  // Quotes. An apostrophe or an inch mark opens none, since it follows a letter or a digit.
  /(?<![^\s(:])(?:"[^"\n]+"|'[^\s'](?:[^'\n]|'(?=\w))*'(?!\w))/,
  // Links, addresses, paths and file names, without the punctuation that follows them.
  regex`(?<![^\s(])(?=[^\s(]*?(?:://|www\.|\w@[a-z][\w-]*\.[a-z]|\w_\w|[a-z]{2}-\d+-\d+-\d|\d-\d+\.[a-z]{2}|[a-z]{2}\.[a-z]{2,}/|\w\.(?:com|org|net|io|co|pdf
    |docx?|xlsx?|pptx?|csv|txt|md|zip|png|jpe?g|mp[34]|mov|log|json|sql|key)\b))\S*[^\s.,;:!?)]`,
  // References such as INV-2027-03 and 12-08-4471.
  /\b[A-Z]{2,}-\d\d[\d/-]*\b(?![:a-z])|\b(?!20\d\d-)\d+-\d+-(?!20\d\d\b)\d{3,}\b/,
  // A name with a day in it: "Saturday Night Live", "28 Days Later", "my USA Today subscription".
  /(?<= [a-z]+ |^[A-Z][a-z]+ )(?:[A-Z][a-z]+day Night [A-Z][a-z]{2,}|\d+ (?:Days|Weeks) Later)/,
  regex`(?<=\b(?:the|my|our|an?) [A-Z]\w* )(?:[A-Z][a-z]+day|Tonight)(?= (?!${LINKING_WORD}\b|${PART_OF_DAY})[a-z])`,
].map(({ source }) => new RegExp(source, 'g'))

/** The text with an "x" for each character of a quote, link, file name or reference, whose dates are no deadline. */
export const shield = text =>
  SHIELDED.reduce((open, pattern) => open.replace(pattern, words => 'x'.repeat(words.length)), text)
