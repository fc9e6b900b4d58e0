import { dateOf, isAhead, isSameDue } from '../../domain/commitment/due'
import { leadFor } from '../../domain/commitment/lead'
import { flawIn, MAX_COUNT, MAX_INTERVAL, shortestGapInDays } from '../../domain/commitment/repeat'
import { planRounds, previewRounds, repeatProblem } from '../../domain/commitment/planRounds'
import { timeOfDayOf } from '../../domain/time'
import i18n from '../../i18n'
import { capitalised, leadOf, spanOf } from '../../i18n/phrases'
import { repeatInBrief, repeatInWords } from '../../i18n/repeatPhrases'

const { t } = i18n

const PROBLEMS = {
  interval: 'repeat.problem.interval',
  noWeekday: 'repeat.problem.noWeekday',
  dayOfMonth: 'repeat.problem.dayOfMonth',
  count: 'repeat.problem.count',
  until: 'repeat.problem.until',
  endsBeforeStart: 'repeat.problem.endsBeforeStart',
  leadTooLong: 'repeat.problem.leadTooLong',
}

/** A repeat with the start and the time of day of a due, as repeatPhrases.js takes it. */
export const patternStartingAt = (repeat, due, format) => ({
  ...repeat,
  start: dateOf(due, format.zone),
  time: due.dueDay ? null : timeOfDayOf(format.local(due)),
})

function problemInWords(problem, { repeat, due, leadMin }) {
  const lengths = problem === 'leadTooLong' && {
    lead: capitalised(leadOf(leadFor(due, leadMin), due)),
    gap: spanOf({ unit: 'days', count: shortestGapInDays(repeat) }),
  }
  return t(PROBLEMS[problem], { maxInterval: MAX_INTERVAL, maxCount: MAX_COUNT, ...lengths })
}

function laterStartInWords(due, firstDue, format) {
  const first = format.exactDay(firstDue)
  return isAhead(due, format.now, format.zone)
    ? t('repeat.dueUnmatched', { due: format.exactDay(due), first })
    : t('repeat.duePassed', { due: format.exact(due), first })
}

// In Edit, the due that is shown can be that of one moved round, so the time is taken from the pattern that is saved.
function patternToSave(form, commitment, format) {
  const saved = planRounds(form, commitment, format.now, format.zone)?.patterns.at(-1)
  const pattern = patternStartingAt(form.repeat, form, format)
  return saved ? { ...pattern, start: saved.start, time: saved.time, zone: saved.zone } : pattern
}

/**
 * What a form says of its repeat. `commitment` is the one being edited, or null.
 *   words, brief   the pattern, for the field and for a small button
 *   dates          the first three rounds, without one that is overdue
 *   note           that the first round is not the due that was picked, or that words which repeat are tracked once
 *   problem        why it cannot be saved
 *   firstDue       the due that saving would give
 */
export function describeRepeat(fields, { commitment = null, hasUnfitWords, format }) {
  const { repeat, due, leadMin } = fields
  if (!repeat) {
    const once = t('repeat.once')
    return { words: once, brief: once, note: hasUnfitWords ? t('repeat.trackedOnce') : null, firstDue: due }
  }
  const form = { ...due, leadMin, repeat }
  const problemKind = repeatProblem(form, commitment, format.now, format.zone)
  const problem = problemKind && problemInWords(problemKind, fields)
  if (flawIn(repeat))
    return { words: t('repeat.incomplete'), brief: t('repeat.label'), problem, firstDue: due }

  const brief = repeatInBrief(repeat, format)
  if (!due) return { words: repeatInWords(repeat, format), brief, problem, firstDue: null }

  const rounds = previewRounds(form, commitment, format.now, format.zone)
  const firstDue = rounds[0] ?? due
  const ahead = rounds.filter(round => isAhead(round, format.now, format.zone))
  return {
    words: repeatInWords(patternToSave(form, commitment, format), format),
    brief,
    dates: ahead.length > 0 && t('repeat.dates', { dates: ahead.map(format.exactDay).join(', ') }),
    note: !isSameDue(firstDue, due) && laterStartInWords(due, firstDue, format),
    problem,
    firstDue,
  }
}
