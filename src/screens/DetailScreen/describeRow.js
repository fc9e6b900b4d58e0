import { punctuality } from '../../domain/history'
import i18n from '../../i18n'
import { capitalised, dotted, leadOf } from '../../i18n/phrases'

/*
The words of a timeline row, for the screen, the screen reader and the shared text alike:
{ look, title, time, changes: [{ label, from, to, size }], detail, link, note }
*/

const { t } = i18n

function sizeOfMove({ from, to }, between) {
  const { span, sign } = between(from, to)
  return t(sign > 0 ? 'timeline.later' : 'timeline.earlier', { span })
}

function editedFields(changes, when, between) {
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
      size: field === 'dueAt' && sizeOfMove(changes.dueAt, between),
    }))
}

const moveOf = ({ dueAt }, when) =>
  dueAt ? [{ from: capitalised(when(dueAt.from)), to: capitalised(when(dueAt.to)) }] : []

const moveOrStay = ({ changes }, { dueThen, when, between }, how) => ({
  changes: moveOf(changes, when),
  details: changes.dueAt
    ? [sizeOfMove(changes.dueAt, between), how]
    : [t('timeline.stillDue', { when: when(dueThen) })],
})

function outcome({ kind, at }, { dueThen, between }) {
  const timing = punctuality(at, dueThen)
  return { details: [t(`timeline.${kind}.${timing}`, { span: between(dueThen, at).span })] }
}

const KINDS = {
  created: ({ changes }, { when }) => ({ details: [t('due.at', { when: when(changes.dueAt.to) })] }),
  checkin_sent: ({ changes }) => ({
    details: [changes?.fireAt && t(changes.fireAt.to ? 'timeline.held' : 'timeline.inAppOnly')],
  }),
  not_yet: ({ changes }, { when }) => ({
    details: [
      t('timeline.askingAgain', { when: when(changes.nextCheckinAt.to) }),
      t('timeline.dueUnchanged'),
    ],
  }),
  rescheduled: (event, scene) => moveOrStay(event, scene, event.via === 'button' && t('timeline.byHand')),
  reopened: (event, scene) => moveOrStay(event, scene, t('timeline.byReopening')),
  edited: ({ changes }, { when, between }) => ({
    changes: editedFields(changes, when, between),
    details: [],
  }),
  done: outcome,
  cancelled: outcome,
}

function describeEvent({ event, at, offersNote, dueThen }, format) {
  // Under an earlier day's heading, "tomorrow" would be read from that day.
  const when = format.isToday(at) ? format.when : format.exact
  const { changes = [], details } = KINDS[event.kind](event, { dueThen, when, between: format.between })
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

const NEXT_TITLES = { first: 'checkin', again: 'again', reminder: 'reminder', waiting: 'waiting' }

function describeNext({ at, kind, about, leadMin, heldFrom, isHeldPastDue, inAppOnly }, format) {
  const reasons = [
    kind === 'again' && t('timeline.next.unanswered'),
    about === 'notYet' && t('timeline.next.afterNotYet'),
    about === 'lead' && t('timeline.next.lead', { lead: leadOf(leadMin) }),
    about === 'leadPassed' && t('timeline.next.leadPassed'),
    about === 'endOfDay' && t('timeline.next.endOfDay'),
    heldFrom &&
      t(isHeldPastDue ? 'timeline.next.heldPastDue' : 'timeline.next.held', { time: format.time(heldFrom) }),
    inAppOnly && t('timeline.next.inAppOnly'),
  ]
  return {
    look: heldFrom ? 'nextHeld' : inAppOnly ? 'nextInApp' : 'next',
    title: t(`timeline.next.${about === 'notYet' ? 'again' : NEXT_TITLES[kind]}`),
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
