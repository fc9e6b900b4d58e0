import { MAX_TITLE_LENGTH, oneLine, shorten } from '../wording.js'
import { withoutDue } from './withoutDue.js'

const isShouted = text => text.includes(' ') && text === text.toUpperCase()

/** The words of these clauses of `source`, without the `spans` that gave the due time. */
export function keptWords(source, clauses, spans) {
  // Other clauses become blanks, so that the spans still match. The punctuation after a clause stays with
  // it, up to the next word.
  let text = ''
  for (const { start, end } of clauses) {
    const from = source[start - 1] === '(' ? start - 1 : start
    const [punctuation] = /^[ .,;:!?()\n–—-]*/.exec(source.slice(end))
    text = text.slice(0, from).padEnd(from) + source.slice(from, end) + punctuation
  }
  const keptSpans = spans.filter(({ start, end }) => text.slice(start, end).trim())
  const words = withoutDue(text, keptSpans)
  const line = oneLine(words.replace(/(?<=[\p{L}\d]) *\n/gu, ','))
  return isShouted(source) ? line.toLowerCase() : line
}

const PLAIN_FIRST_LETTER = /^[a-zà-þ](?=[\p{Ll}'-]*(?:[\s,:]|$))/u
const capitalized = words => words.replace(PLAIN_FIRST_LETTER, letter => letter.toUpperCase())

/** Words as a title, with a capital unless the first is one like "iPhone" or a link. */
export const asTitle = words => shorten(capitalized(words), MAX_TITLE_LENGTH)
