import * as cues from './cues.js'
import { outcomeOf } from './outcome.js'
import { CLAUSE_BREAK } from './wording.js'

function signalOfDropping(clause, { isNegated, isHedged }) {
  if (cues.CONDITION.test(clause)) return 'doubt'
  // "No need to cancel" and "no longer needed cancel it" differ only in their punctuation, if at all.
  if (isNegated) return cues.NOT_WANTED.test(clause) ? 'doubt' : 'keep'
  return isHedged || cues.FOR_NOW.test(clause) || cues.DROPS_SOMETHING_ELSE.test(clause) ? 'doubt' : 'cancel'
}

/**
 * What one clause of a reply signals about the task whose `terms` are given:
 *
 *   done, not_yet, move, cancel
 *   setback   a "not_yet" that also undoes a "done": "rang, no answer"
 *   keep      a refused cancel
 *   doubt     a hedged cancel
 *   other     something else was finished
 *   against   a negative, which may or may not be about the task
 */
function signalOf(clause, terms) {
  // On "Send the draft", "sent the draft" is no hedge: the title's own words are no cues.
  const neutral = clause.replace(/[a-z]+/g, word =>
    terms.names(word) && word !== terms.plain ? 'thing' : word,
  )
  const has = cue => cue.test(neutral)
  if (has(cues.BESIDE_THE_POINT)) return undefined
  if (has(cues.KEEP_IT)) return 'keep'
  const isNegated = has(cues.NEGATION)
  const isHedged = has(cues.HEDGE)
  const isFact = !isNegated && !isHedged && !has(cues.UNREAL)
  const outcome = outcomeOf(clause, terms)

  if (has(cues.FINISHED_LATER)) return isNegated ? 'not_yet' : 'move'
  if (has(cues.SAYS_DROP_IT)) return signalOfDropping(clause, { isNegated, isHedged })
  if (has(cues.NOT_WANTED)) return has(cues.FOR_NOW) ? 'not_yet' : 'cancel'
  if (has(cues.SAYS_MOVE) && !isNegated) return 'move'
  const isUnderWay = clause.split(' ').some(word => terms.ongoing.includes(word)) && outcome !== 'task'
  if (isUnderWay && isNegated && !has(cues.FOR_NOW)) return 'doubt'
  if (has(cues.SETBACK)) return 'setback'
  if (has(cues.UNFINISHED) || isUnderWay) return 'not_yet'
  if (outcome && !isFact) return 'not_yet'
  if (outcome === 'task') return 'done'
  // "He can't come" says nothing of whether he was told.
  if (has(cues.PART_WAY) || (has(cues.UNDONE) && !/^(?:she|he|they|it does) /.test(clause))) return 'not_yet'
  return outcome ?? (isNegated ? 'against' : undefined)
}

/** Each clause's signal, in order. A clause that opens with "but" and signals nothing else gives "but". */
export function signalsOf(wording, terms) {
  const found = []
  for (const clause of wording.replace(/\b(?:but|though|although|however)\b/g, '$& ~').split(CLAUSE_BREAK)) {
    const isContrast = clause.includes('~')
    const signal = signalOf(clause.replace('~', '').trim(), terms) ?? (isContrast && 'but')
    // In "ordered, need to collect it" what remains may be another task.
    const mayBeAnotherTask = signal === 'not_yet' && !isContrast && found.includes('done')
    if (signal) found.push(mayBeAnotherTask ? 'against' : signal === 'setback' ? 'not_yet' : signal)
  }
  return found
}
