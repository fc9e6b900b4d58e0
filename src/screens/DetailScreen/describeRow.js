import { punctuality } from '../../domain/history'
import { MINUTE, toMs } from '../../domain/time'
import i18n from '../../i18n'
import { capitalised, dotted, leadOf, spanOf } from '../../i18n/phrases'

/*
The words of a timeline row, for the screen, the screen reader and the shared text alike:
{ look, title, time, changes: [{ label, from, to, size }], detail, link, note }
*/

const { t } = i18n

function sizeOfMove({ from, to }) {
  const moved = toMs(to) - toMs(from)
  return t(moved > 0 ? 'timeline.later' : 'timeline.earlier', { span: spanOf(moved) })
}

function editedFields(changes, when) {
  const wordings = {
    title: text => text,
    forWhom: name => name ?? t('timeline.nobody'),
    dueAt: instant => capitalised(when(instant)),
    leadMin: minutes => capitalised(leadOf(minutes)),
  }
  return Object.entries(wordings)
    .filter(([field]) => changes[field])
    .map(([field, word]) => ({
      label: t(`timeline.field.${field}`),
      from: word(changes[field].from),
      to: word(changes[field].to),
      size: field === 'dueAt' && sizeOfMove(changes.dueAt),
    }))
}

const moveOf = ({ dueAt }, when) =>
  dueAt ? [{ from: capitalised(when(dueAt.from)), to: capitalised(when(dueAt.to)) }] : []

const moveOrStay = ({ changes }, { dueThen, when }, how) => ({
  changes: moveOf(changes, when),
  details: changes.dueAt
    ? [sizeOfMove(changes.dueAt), how]
    : [t('timeline.stillDue', { when: when(dueThen) })],
})

function outcome({ kind, at }, { dueThen }) {
  const { timing, by } = punctuality(at, dueThen)
  return { details: [t(`timeline.${kind}.${timing}`, { span: spanOf(by) })] }
}

const KINDS = {
  created: ({ changes }, { when }) => ({ details: [t('due.at', { when: when(changes.dueAt.to) })] }),
  checkin_sent: ({ changes }) => ({ details: [changes?.fireAt && t('timeline.held')] }),
  not_yet: ({ changes }, { when }) => ({
    details: [
      t('timeline.askingAgain', { when: when(changes.nextCheckinAt.to) }),
      t('timeline.dueUnchanged'),
    ],
  }),
  rescheduled: (event, scene) => moveOrStay(event, scene, event.via === 'button' && t('timeline.byHand')),
  reopened: (event, scene) => moveOrStay(event, scene, t('timeline.byReopening')),
  edited: ({ changes }, { when }) => ({ changes: editedFields(changes, when), details: [] }),
  done: outcome,
  cancelled: outcome,
}

function describeEvent({ event, at, offersNote, dueThen }, format) {
  // Under an earlier day's heading, "tomorrow" would be read from that day.
  const when = format.isToday(at) ? format.when : format.exact
  const { changes = [], details } = KINDS[event.kind](event, { dueThen, when })
  const isReply = event.via === 'ai_reply'
  return {
    look: event.kind,
    title: t(`timeline.kind.${event.kind}`),
    time: format.time(at),
    changes,
    detail: dotted(...details, isReply && t('timeline.byReply')),
    link: offersNote && t('timeline.addNote'),
    note: isReply ? t('timeline.quoted', { text: event.note }) : event.note,
  }
}

function describeRun({ at, since, count, isAnswered, isUnfolded }, format) {
  return {
    look: 'run',
    title: t(isAnswered ? 'timeline.run.answered' : 'timeline.run.unanswered', { count }),
    time: format.time(at),
    detail: t('timeline.run.since', { when: format.isToday(since) ? format.time(since) : format.day(since) }),
    link: t(`timeline.run.${isUnfolded ? 'hide' : count === 2 ? 'showBoth' : 'showAll'}`),
  }
}

function describeNext(
  { at, isRepeat, afterNotYet, leadMin, hasLeadPassed, heldFrom, isHeldPastDue, inAppOnly },
  format,
) {
  const reasons = [
    isRepeat && t('timeline.next.unanswered'),
    afterNotYet && t('timeline.next.afterNotYet'),
    leadMin > 0 && t('timeline.next.lead', { span: spanOf(leadMin * MINUTE) }),
    hasLeadPassed && t('timeline.next.leadPassed'),
    heldFrom &&
      t(isHeldPastDue ? 'timeline.next.heldPastDue' : 'timeline.next.held', { time: format.time(heldFrom) }),
    inAppOnly && t('timeline.next.inAppOnly'),
  ]
  return {
    look: heldFrom ? 'nextHeld' : inAppOnly ? 'nextInApp' : 'next',
    title: t(`timeline.next.${at === null ? 'waiting' : isRepeat || afterNotYet ? 'again' : 'checkin'}`),
    time: at && format.stamp(at),
    detail: dotted(...reasons),
  }
}

const TYPES = { event: describeEvent, run: describeRun, next: describeNext }

export const describeRow = (row, format) => ({ changes: [], ...TYPES[row.type](row, format) })

/** A described row as one sentence, in the words and the order that the screen shows. */
export function sentenceOf({ title, time, changes, detail, note }) {
  const moves = changes.flatMap(({ label, from, to, size }) => [
    `${label ? `${label}: ` : ''}${from} → ${to}`,
    size,
  ])
  return [title, time, ...moves, detail.replaceAll(' · ', ', '), note].filter(Boolean).join(', ')
}
