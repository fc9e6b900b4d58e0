import { isRepeating, ON_TIME } from '../../../domain/commitment/state'
import { earliestDoneTime } from '../../../domain/commitment/doneTime'
import { distanceBetween } from '../../../domain/distance'
import { outcomeOf } from '../../../domain/history/outcome'
import { toMs } from '../../../domain/time'
import i18n from '../../../i18n'
import { capitalised, dotted, spanOf } from '../../../i18n/phrases'
import { describeRecord, describeSeriesEnd } from '../../../i18n/recordPhrases'

// Words for how a commitment or a round ended. An `outcome` is what `judgeEnding` gives.

const { t } = i18n

/** "Done 2 hours before it was due" */
export function describeVerdict({ kind, verdict, at, afterDue }, format) {
  if (verdict === 'onTime') return t(kind === 'done' ? 'outcome.onTime' : 'outcome.cancelled')
  if (verdict === 'onlyMarked') return t('outcome.marked', { when: format.moment(at) })
  if (verdict === 'notJudged') return t('outcome.dated', { when: format.moment(at) })
  return t(verdict === 'early' ? 'outcome.early' : 'outcome.late', {
    state: t(kind === 'done' ? 'state.done' : 'state.cancelled'),
    span: spanOf(afterDue),
  })
}

export const describeFirstDeadline = ({ afterFirstDue, doneAt }) =>
  afterFirstDue &&
  t(doneAt === ON_TIME ? 'outcome.firstDueEarlier' : 'outcome.firstDuePassed', {
    span: spanOf(afterFirstDue),
  })

/**
 * The phone's clock can seem to contradict a verdict from another zone, so this gives the time there.
 * "On time" names no time, and that of the tap would be read as when it was done.
 */
export function describeAnswerZone({ at, zone, doneAt }, format) {
  const timeThere = doneAt === ON_TIME ? null : format.elsewhere(at, zone)
  return timeThere && t('outcome.timeThere', { when: timeThere })
}

function describeFigures({ createdAt, resolvedAt }, { doneAt, zone }, { checkins, wasReopened }, format) {
  if (doneAt) return t('outcome.marked', { when: format.moment(resolvedAt) })
  const timeOpen = distanceBetween(createdAt, resolvedAt, zone)
  return dotted(
    timeOpen.count >= 0 &&
      t(wasReopened ? 'outcome.resolvedAfter' : 'outcome.openFor', { span: spanOf(timeOpen) }),
    checkins > 0 && t('outcome.checkins', { count: checkins }),
  )
}

/** A resolved commitment's `{ headline, lines }`, with the `outcome` behind them unless it is a series. */
export function describeResolved(commitment, summary, format) {
  if (isRepeating(commitment)) {
    const headline = `${describeSeriesEnd(commitment)} ${format.day(commitment.resolvedAt)}`
    return { headline, lines: [describeRecord(commitment, format.zone)].filter(Boolean) }
  }
  const outcome = outcomeOf(commitment)
  const lines = [
    describeFirstDeadline(outcome),
    describeAnswerZone(outcome, format),
    describeFigures(commitment, outcome, summary, format),
  ]
  return {
    headline: describeVerdict(outcome, format),
    lines: lines.filter(Boolean).map(capitalised),
    outcome,
  }
}

/** Why `doneAt` cannot be the time at which it was done, or null. */
export function describeDoneTimeProblem(doneAt, commitment, { tappedAt }, format) {
  if (toMs(doneAt) > toMs(tappedAt)) return t('outcome.tooLate', { when: format.moment(tappedAt) })
  const earliest = earliestDoneTime(commitment, format.zone)
  return toMs(doneAt) < earliest ? t('outcome.tooEarly', { when: format.day(earliest) }) : null
}
