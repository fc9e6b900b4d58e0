import { withoutIntention } from './task/intentions.js'
import { opensWithVerb } from './task/verbs.js'

// What the app and the reader both do to a title. The app loads this at launch, so it imports no date parser.

export const MAX_TITLE_LENGTH = 120

/** Length as people count it: an emoji outside the basic plane is one character, not two. */
export const lengthOf = text => [...text].length

export const oneLine = text => text.replace(/\s+/g, ' ').trim()

// Hermes has no Intl.Segmenter. This keeps flags, keycaps, skin tones, accents and joined emoji whole.
const SYMBOL = /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200d.)*/gu

/** The text on one line, cut at a word with "…" if it is longer than `max`. */
export function shorten(text, max) {
  const line = oneLine(text)
  if (lengthOf(line) <= max) return line
  let kept = ''
  for (const symbol of line.match(SYMBOL)) {
    if (lengthOf(kept + symbol) >= max) break
    kept += symbol
  }
  const lastSpace = line.lastIndexOf(' ', kept.length)
  // One very long word, or a script without spaces, is cut inside rather than dropped.
  const cut = lastSpace > kept.length / 2 ? kept.slice(0, lastSpace) : kept
  return `${cut.replace(/[\s,;:.]+$/, '')}…`
}

/** The title as it completes "Did you …?". */
function asTask(title) {
  const task = withoutIntention(title).replace(/[\s.,;:!?]+(["”’)]*)[\s.!?]*$/, '$1') || title
  // "Call" loses its capital; "QA", "I", "WhatsApp" and "John's" keep theirs.
  return task.replace(/^\p{Lu}(?=[\p{Ll}-]+(?![\p{L}\p{N}'’]))/u, letter => letter.toLowerCase())
}

/** A title for the question: `{ task, opensWithVerb }`. Without a verb, `task` is quoted as typed. */
export function taskOf(title) {
  const task = asTask(title)
  // Two sentences make no one question.
  return opensWithVerb(task) && !/\p{Ll}{3}[.!?] \p{Lu}/u.test(task)
    ? { task, opensWithVerb: true }
    : { task: title, opensWithVerb: false }
}
