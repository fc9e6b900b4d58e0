import i18n from '../../../i18n'
import { dotted } from '../../../i18n/phrases'
import { describeEvent } from './describeEvent'

/*
The words of a timeline row, for the screen, the screen reader and the shared text alike:
{ look, title, time, changes: [{ label, from, to, size }], detail, link, note }
*/

const { t } = i18n

function describeRun({ at, since, count, isAnswered, isUnfolded }, format) {
  return {
    look: 'checkin_sent',
    title: t(isAnswered ? 'timeline.run.answered' : 'timeline.run.unanswered', { count }),
    time: format.time(at),
    detail: t('timeline.run.since', {
      when: format.daysAway(since) === format.daysAway(at) ? format.time(since) : format.day(since),
    }),
    link: t(
      isUnfolded ? 'timeline.run.hide' : count === 2 ? 'timeline.run.showBoth' : 'timeline.run.showAll',
    ),
  }
}

const NEXT_TITLES = {
  first: 'timeline.next.checkin',
  again: 'timeline.next.again',
  reminder: 'timeline.next.reminder',
  waiting: 'timeline.next.waiting',
}

// Measured from the time that the row shows, which quiet hours may have moved.
function nearnessOf({ at, due }, format) {
  const { span, sign } = format.between(at, due)
  if (sign > 0) return t('timeline.next.beforeDue', { span })
  if (sign < 0) return false
  if (!due.dueDay) return t('timeline.next.dueThen')
  return t(format.isToday(due) && !format.isLasting ? 'timeline.next.endOfToday' : 'timeline.next.endOfDay')
}

function reasonFor(row, format) {
  const { kind, about, due, heldFrom, isUnanswered } = row
  if (kind === 'again') return isUnanswered && t('timeline.next.unanswered')
  if (about === 'notYet') return t('timeline.next.afterNotYet')
  if (about === 'leadPassed' && !due.dueDay) return !heldFrom && t('timeline.next.leadPassed')
  return (kind === 'reminder' || about === 'lead') && nearnessOf(row, format)
}

function describeNext(row, format) {
  const { at, kind, about, heldFrom, isHeldPastDue, inAppOnly } = row
  const held = isHeldPastDue ? 'timeline.next.heldPastDue' : 'timeline.next.held'
  return {
    look: heldFrom ? 'nextHeld' : inAppOnly ? 'nextInApp' : 'next',
    title: t(NEXT_TITLES[about === 'notYet' ? 'again' : kind]),
    time: at && format.stamp(at),
    detail: dotted(
      reasonFor(row, format),
      heldFrom && t(held, { time: format.time(heldFrom) }),
      inAppOnly && t('timeline.next.inAppOnly'),
    ),
  }
}

const TYPES = { event: describeEvent, run: describeRun, next: describeNext }

export const describeRow = (row, format) => ({ changes: [], ...TYPES[row.type](row, format) })

/** A described row as one sentence, in the words and the order that the screen shows. Its note stands apart. */
export function sentenceOf({ title, time, changes, detail }) {
  const moves = changes.flatMap(({ label, from, to, size }) => [
    `${label ? `${label}: ` : ''}${from ? `${from} → ` : ''}${to}`,
    size,
  ])
  return [title, time, ...moves, detail.replaceAll(' · ', ', ')].filter(Boolean).join(', ')
}
