import * as cues from './cues.js'
import { outcomeOf } from './outcome.js'
import { CLAUSE_BREAK } from './wording.js'

/**
 * What one clause of a reply signals about the task whose `terms` are given:
 *
 *   done, not_yet, move, cancel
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
  const has = (...some) => some.some(cue => cue.test(neutral))
  if (has(cues.BESIDE_THE_POINT)) return undefined
  if (has(/^(?:(?:actually|no) )*keep (?:it|this|that)\b/)) return 'keep'
  if (has(/\bleave it$/)) return 'doubt'
  const isNegated = has(cues.NEGATION)
  const outcome = outcomeOf(clause, terms)

  if (has(cues.FINISHED_LATER)) return isNegated ? 'not_yet' : 'move'
  if (has(cues.DROP_IT) && !(terms.endsAThing && outcome === 'task')) {
    // "No need to cancel" and "no longer needed cancel it" differ only in their punctuation, if at all.
    if (isNegated) return has(cues.NOT_WANTED, cues.NO_PLAIN_CANCEL) ? 'doubt' : 'keep'
    return has(cues.NO_PLAIN_CANCEL, cues.PART_WAY, cues.HEDGE, cues.FOR_NOW) ? 'doubt' : 'cancel'
  }
  if (has(cues.NOT_WANTED)) return has(cues.FOR_NOW) ? 'not_yet' : 'cancel'
  if (has(cues.MOVE_IT) && !isNegated) return 'move'
  const isUnderWay = clause.split(' ').some(word => terms.ongoing.includes(word)) && outcome !== 'task'
  if (isUnderWay && isNegated && !has(cues.FOR_NOW)) return 'doubt'
  if (has(cues.SETBACK, cues.PART_WAY, cues.STILL_AHEAD) || isUnderWay || outcome === 'decoy')
    return 'not_yet'
  if (outcome && (isNegated || has(cues.HEDGE)))
    return outcome === 'task' || isNegated ? 'not_yet' : 'against'
  if (outcome && has(cues.UNREAL)) return 'not_yet'
  if (outcome === 'task') return 'done'
  if (isNegated && has(cues.UNDONE)) return 'not_yet'
  return isNegated || has(/\bagain$/) ? 'against' : outcome
}

/** Each clause's signal, in order. A clause that opens with "but" and signals nothing else gives "but". */
export function signalsOf(wording, terms) {
  const found = []
  for (const clause of wording.replace(/\b(?:but|though|although|however)\b/g, '$& ~').split(CLAUSE_BREAK)) {
    const isContrast = clause.includes('~')
    const signal = signalOf(clause.replace('~', '').trim(), terms)
    // After "sent it", trouble may be about the task ("it bounced") or not ("the wifi was down").
    if (signal === 'not_yet' && !isContrast && found.includes('done')) found.push('against')
    else if (signal === 'against' && isContrast) found.push('not_yet')
    else if (isContrast && (!signal || signal === 'other')) found.push('but')
    else if (signal) found.push(signal)
  }
  return found
}
