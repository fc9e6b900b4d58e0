import { withoutIntention } from '../task/intentions.js'
import { opensWithVerb } from '../task/verbs.js'
import { caseless } from '../text/patterns.js'

const SUBJECT = String.raw`(?:i|we|you|he|she|they|it|let'?s)\b`
// The groups are the end of a sentence, and an unpunctuated break. Hermes's matchAll drops named groups.
const BREAK = new RegExp(
  caseless`((?:[!?;\n]|\.(?<!\b(?:mrs?|ms|dr|st|prof|no|vs|etc|approx|appt|[a-z])\.)(?= |$))[\s.!?]*)
    |[,:] |\.{2,}| [-–—]+ |—| ?[()] ?| (?=(?:but|so|and|then|because|as|cos) (?:then )?${SUBJECT}|and will )
    | ()(?=(?:i|we)(?:'ll| will| need to| have to)\b|(?:so|but) )`.source,
  'gi',
)
const REPORTS_SPEECH = /\b(?<!as )(?:told|said|promised?|remind\w*|forget|make sure)\b|\b(?:that|if)$/i

/** "I'll" opens a new clause after "no worries", but not after "tell Noor" or "I promised". */
const continuesClause = words => REPORTS_SPEECH.test(words) || opensWithVerb(withoutIntention(words))

/**
 * The clauses of shielded text, as `{ start, end, sentence }`, where `sentence` counts from 0.
 * No clause ends inside one of `spans`.
 */
export function splitIntoClauses(text, spans) {
  const clauses = []
  let start = 0
  let sentence = 0
  for (const { 0: mark, 1: stop, 2: beforeAPromise, index } of text.matchAll(BREAK)) {
    if (spans.some(span => span.start <= index && index + mark.length < span.end)) continue
    if (beforeAPromise !== undefined && continuesClause(text.slice(start, index))) continue
    if (index > start) clauses.push({ start, end: index, sentence })
    start = index + mark.length
    if (stop) sentence++
  }
  return start < text.length ? [...clauses, { start, end: text.length, sentence }] : clauses
}
