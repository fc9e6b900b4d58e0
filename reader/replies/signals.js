import * as cues from './cues.js'
import { outcomeOf } from './outcome.js'
import { CLAUSE_BREAK } from './wording.js'

/**
 * What one clause of a reply signals about the task whose `terms` are given:
 *
 *   done, move, cancel
 *   unfinished  the task itself fell short or is still to do, which contradicts a "done"
 *   obstacle    something is ahead or in the way, which means "not yet" alone but is only news after a "done"
 *   step        a preparation or a part was done, which means "not yet" where nothing else is said
 *   keep        a refused cancel
 *   doubt       a hedged cancel, or a hedged deed
 *   other       something else was finished
 *   negative    a negative, which may or may not be about the task
 */
function signalOf(clause, terms) {
  // On "Send the draft", "sent the draft" is no hedge: the title's own words are no cues.
  const isTitleWord = word =>
    (terms.names(word) && word !== terms.plain) || (word === 'out' && terms.isInTitle(word))
  const neutral = clause.replace(/[a-z]+/g, word => (isTitleWord(word) ? 'thing' : word))
  const has = (...some) => some.some(cue => cue.test(neutral))
  if (has(cues.BESIDE_THE_POINT)) return undefined
  if (has(/^(?:(?:actually|no) )*keep (?:it|this|that)\b/)) return 'keep'
  if (has(/\bleave it$/)) return 'doubt'
  const isNegated = has(cues.NEGATION)
  const outcome = outcomeOf(clause, terms)

  if (has(cues.FINISHED_LATER)) return isNegated ? 'unfinished' : 'move'
  if (has(cues.SKIP_IT) && !isNegated) return has(cues.NO_PLAIN_CANCEL) ? 'doubt' : 'cancel'
  if (has(cues.DROP_IT) && !(terms.endsAThing && outcome === 'task')) {
    // "No need to cancel" and "no longer needed cancel it" differ only in their punctuation, if at all.
    if (isNegated) return has(cues.NOT_WANTED, cues.NO_PLAIN_CANCEL) ? 'doubt' : 'keep'
    return has(cues.NO_PLAIN_CANCEL, cues.PART_WAY, cues.HEDGE, cues.FOR_NOW) ? 'doubt' : 'cancel'
  }
  if (has(cues.NOT_WANTED)) return has(cues.FOR_NOW) ? 'unfinished' : 'cancel'
  if (has(cues.MOVE_IT) && !isNegated) return 'move'

  const words = clause.split(' ')
  const isUnderWay = words.some(word => terms.ongoing.includes(word)) && outcome !== 'task'
  if (isUnderWay && isNegated && !has(cues.FOR_NOW)) return 'doubt'
  const isTaskAhead = isUnderWay || has(cues.WORK_LEFT) || (words.includes(terms.plain) && has(cues.TO_COME))
  if (has(cues.FAILED_TRY, cues.PART_WAY) || outcome === 'decoy') return 'unfinished'
  if (isTaskAhead && !has(cues.ANOTHER_OCCASION)) return 'unfinished'
  if (isNegated && (outcome || /^not (?:the |my )?thing\b/.test(neutral))) return 'unfinished'
  if (has(cues.STILL_AHEAD) || isUnderWay) return outcome === 'task' ? 'unfinished' : 'obstacle'
  if (has(cues.EXCUSE)) return outcome === 'task' ? 'doubt' : 'obstacle'
  if (outcome && has(cues.HEDGE)) return outcome === 'task' || has(/\bonly\b/) ? 'unfinished' : 'negative'
  if (outcome && has(cues.UNREAL)) return outcome === 'task' ? 'unfinished' : 'obstacle'
  // "Done for today" ends a daily task, and only a day's work on a long one.
  if (outcome === 'task') return has(/\bfor (?:today|the day)\b/) ? 'doubt' : 'done'
  // Where any one thing will do, as in buying and booking, "got the first one" is the whole task.
  if (outcome && has(cues.A_PART) && !terms.isOpenEnded && !terms.setsATime) return 'step'
  if (!outcome && has(cues.PREPARATION)) return 'step'
  if (isNegated) return has(cues.UNDONE) ? 'obstacle' : 'negative'
  return outcome
}

/** Whether a clause of `clausesOf` says that the task is still open. */
export const isOpen = ({ signal }) => signal === 'unfinished' || signal === 'obstacle'

const EACH_CONTRAST = /\b(?:but|though|although|however)\b/g

/** A reply's clauses in order, as `{ text, signal, isContrast }`. A contrast is one that follows "but". */
export const clausesOf = (wording, terms) =>
  wording
    .replace(EACH_CONTRAST, '$& ~')
    .split(CLAUSE_BREAK)
    .map(clause => ({ text: clause.replace('~', '').trim(), isContrast: clause.includes('~') }))
    .filter(({ text }) => text)
    .map(clause => ({ ...clause, signal: signalOf(clause.text, terms) }))
