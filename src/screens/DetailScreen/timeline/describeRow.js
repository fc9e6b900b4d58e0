import i18n from '../../../i18n'
import { dotted } from '../../../i18n/phrases'
import { describeLine } from '../rounds/describeRound'
import { describeEvent } from './describeEvent'

/*
The words of a timeline row, for the screen, the screen reader and the shared text alike:
{ look, title, time, changes: [{ label, from, to, size }], detail, remark, link, note }
`look` names the row's badge, `remark` is a further line under the `detail`, and `link` says what tapping the row does.
*/

const { t } = i18n

function describeRun({ at, since, count, isAnswered, isUnfolded, isInRound }, format) {
  return {
    look: 'checkin_sent',
    title: t(isAnswered || isInRound ? 'timeline.run.answered' : 'timeline.run.unanswered', { count }),
    detail: t('timeline.run.since', {
      when: format.daysAway(since) === format.daysAway(at) ? format.time(since) : format.day(since),
    }),
    link: t(isUnfolded ? 'timeline.hide' : count === 2 ? 'timeline.run.showBoth' : 'timeline.run.showAll'),
  }
}

const NEXT_TITLES = {
  checkin: 'timeline.next.checkin',
  nudge: 'timeline.next.again',
  reminder: 'timeline.next.reminder',
  waiting: 'timeline.next.waiting',
}

// The distance is measured from the time that the row shows, which quiet hours may have moved.
function describeDistanceToDue({ at, due }, format) {
  const { span, sign } = format.between(at, due)
  if (sign > 0) return t('timeline.next.beforeDue', { span })
  if (sign < 0) return false
  if (!due.dueDay) return t('timeline.next.dueThen')
  return t(format.isToday(due) && !format.isReadLater ? 'timeline.next.endOfToday' : 'timeline.next.endOfDay')
}

function describeReason(row, format) {
  const { kind, about, due, heldFrom, isUnanswered, nextRound } = row
  if (about === 'nextRound') return t('timeline.next.aboutNextRound', { when: format.when(nextRound) })
  if (kind === 'nudge') return isUnanswered && t('timeline.next.unanswered')
  if (about === 'notYet') return t('timeline.next.afterNotYet')
  if (about === 'leadPassed' && !due.dueDay) return !heldFrom && t('timeline.next.leadPassed')
  return (kind === 'reminder' || about === 'lead') && describeDistanceToDue(row, format)
}

function describeNext(row, format) {
  const { at, kind, about, heldFrom, isHeldPastDue, inAppOnly, isUnanswered, nextRound } = row
  const held = isHeldPastDue ? 'timeline.next.heldPastDue' : 'timeline.next.held'
  return {
    look: heldFrom ? 'nextHeld' : inAppOnly ? 'nextInApp' : 'next',
    title: t(NEXT_TITLES[about === 'notYet' ? 'nudge' : kind]),
    time: at && format.stamp(at),
    detail: dotted(
      describeReason(row, format),
      heldFrom && t(held, { time: format.time(heldFrom) }),
      inAppOnly && t('timeline.next.inAppOnly'),
    ),
    remark:
      isUnanswered && nextRound && about !== 'nextRound'
        ? t('timeline.next.nextRound', { date: format.day(nextRound) })
        : null,
    link: t('answer.askLater'),
  }
}

const TYPES = { event: describeEvent, run: describeRun, next: describeNext, round: describeLine }

export function describeRow(row, format) {
  // The entries of an earlier round stand under no day's heading, so each names its own day.
  const time = row.at && (row.isInRound ? format.stamp(row.at) : format.time(row.at))
  return { time, changes: [], ...TYPES[row.type](row, format) }
}

export const describeHeading = ({ at }, format) => (at ? format.heading(at) : t('timeline.earlierRounds'))

/** A described row as one sentence, in the words and the order that the screen shows, without its note. */
export function sentenceOf({ title, time, changes = [], detail, remark }) {
  const moves = changes.flatMap(({ label, from, to, size }) => [
    `${label ? `${label}: ` : ''}${from ? `${from} → ` : ''}${to}`,
    size,
  ])
  return [title, time, ...moves, ...[detail, remark].map(line => line?.replaceAll(' · ', ', '))]
    .filter(Boolean)
    .join(', ')
}
