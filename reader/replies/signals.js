import * as cues from './cues.js'

const IRREGULAR_PAST = new Map(
  `send sent, pay paid, buy bought, bring brought, give gave given, take took taken, write wrote written,
  make made, meet met, see saw seen, tell told, ring rang rung, speak spoke spoken, go went, get got, feed fed,
  run ran, sell sold, find found, read read, put put, lend lent, build built, drive drove, hang hung, have had`
    .split(/,\s+/)
    .map(forms => forms.split(' '))
    .map(([verb, ...past]) => [verb, past]),
)

/** Whether the clause reports the commitment's own verb in the past: "moved it" for "Move the car". */
function reportsTask(clause, title) {
  const [verb] = /^[a-z]{2,}/.exec(title.toLowerCase()) ?? []
  if (!verb || /\bcalled(?: it)? off\b/.test(clause)) return false
  const regular = [`${verb}ed`, `${verb}d`, `${verb}${verb.at(-1)}ed`, `${verb.slice(0, -1)}ied`]
  const forms = IRREGULAR_PAST.get(verb) ?? regular
  return clause.split(/\W+/).some(word => forms.includes(word))
}

function signalOfDropping(clause, { isNegated, isHedged }) {
  if (cues.CONDITION.test(clause)) return 'doubt'
  // "No need to cancel" and "no longer needed cancel it" differ only in their punctuation, if at all.
  if (isNegated) return cues.NOT_WANTED.test(clause) ? 'doubt' : 'keep'
  return isHedged || cues.FOR_NOW.test(clause) ? 'doubt' : 'cancel'
}

/**
 * What one clause of a reply signals: "done", "not_yet", "move", "cancel", "keep" (a refused cancel),
 * "doubt" (a hedged one) or nothing.
 */
export function signalOf(clause, title) {
  const has = cue => cue.test(clause)
  if (has(cues.BESIDE_THE_POINT)) return undefined
  if (has(cues.KEEP_IT)) return 'keep'
  const isNegated = has(cues.NEGATION)
  const isHedged = has(cues.HEDGE)
  const isFact = !isNegated && !isHedged && !has(cues.UNREAL)
  const isAboutTask = reportsTask(clause, title)

  if (has(cues.FINISHED_LATER)) return isNegated ? 'not_yet' : 'move'
  if (isFact && isAboutTask) return 'done'
  if (has(cues.SAYS_DROP_IT)) return signalOfDropping(clause, { isNegated, isHedged })
  if (has(cues.NOT_WANTED)) return has(cues.FOR_NOW) ? 'not_yet' : 'cancel'
  if (has(cues.SAYS_MOVE)) return isNegated ? undefined : 'move'
  if (has(cues.UNFINISHED)) return 'not_yet'
  if (has(cues.SAYS_FINISHED) || isAboutTask) return isFact ? 'done' : 'not_yet'
  return has(cues.PART_WAY) || has(cues.UNDONE) ? 'not_yet' : undefined
}
