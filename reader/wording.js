import { withoutIntention } from './task/intentions.js'
import { opensWithVerb } from './task/verbs.js'
import { caseless } from './text/patterns.js'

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

// These count from the day on which they were typed, so a later question that used them would be untrue.
const RELATIVE_TIME = caseless`\b(?:today|tonight|tonite|tomm?orr?ow|yesterday|tmrw?|tmw|tomo|tomoz|tmoro
  |2morr?ow?|2day|2nite|eo[dwm]|(?:this|next|nxt|last|coming) (?:week(?:end)?|wk|month|year|morning
  |afternoon|arvo|evening|night|(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)
  |in (?:\d+ ?|(?:half )?an? (?:few |couple (?:of )?)?|(?:one|two|three|four|five|six|ten|twenty
  |thirty) )(?:m|mins?|minutes?|h|hrs?|hours?|days?|weeks?|fortnight|months?))s?\b`
const TWO_SENTENCES = /\p{Ll}{3}[.!?] \p{Lu}/u

/**
 * A title for the question "Did you …?", as `{ task, opensWithVerb }`. Where the title cannot complete that
 * sentence, `opensWithVerb` is false and `task` is the title as typed, for quoting.
 */
export function taskOf(title) {
  const task = asTask(title)
  return opensWithVerb(task) && !TWO_SENTENCES.test(task) && !RELATIVE_TIME.test(task)
    ? { task, opensWithVerb: true }
    : { task: title, opensWithVerb: false }
}
