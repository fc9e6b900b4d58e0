import * as cues from './cues.js'
import { outcomeOf } from './outcome.js'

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
 *   keep      a refused cancel
 *   doubt     a hedged cancel
 *   other     something else was finished
 *   against   a negative, which may or may not be about the task
 */
export function signalOf(clause, terms) {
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
  if (isUnderWay && isNegated && !has(cues.UNFINISHED)) return 'doubt'
  if (has(cues.UNFINISHED) || has(cues.SETBACK) || isUnderWay) return 'not_yet'
  if (outcome && !isFact) return 'not_yet'
  if (outcome === 'task') return 'done'
  // "He can't come" says nothing of whether he was told.
  if (has(cues.PART_WAY) || (has(cues.UNDONE) && !/^(?:she|he|they|it does) /.test(clause))) return 'not_yet'
  return outcome ?? (isNegated ? 'against' : undefined)
}
