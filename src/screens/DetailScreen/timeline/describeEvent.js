import { dueBefore } from '../../../domain/history/dueHistory'
import { ON_TIME } from '../../../domain/commitment/lifecycle'
import i18n from '../../../i18n'
import { capitalised, dotted, leadOf } from '../../../i18n/phrases'

const { t } = i18n

const TITLES = {
  created: 'timeline.kind.created',
  checkin_sent: 'timeline.kind.checkin',
  done: 'timeline.kind.done',
  not_yet: 'timeline.kind.notYet',
  rescheduled: 'timeline.kind.rescheduled',
  cancelled: 'timeline.kind.cancelled',
  edited: 'timeline.kind.edited',
  reopened: 'timeline.kind.reopened',
  note: 'timeline.kind.note',
}

const TIMINGS = {
  done: { early: 'timeline.early', onTime: 'timeline.onTime' },
  cancelled: { early: 'timeline.beforeDue', onTime: 'timeline.whenDue', late: 'timeline.afterDue' },
}

function changeOfDue({ from, to }, { when, between }) {
  const { span, sign } = between(from, to)
  const size =
    sign === 0 ? t('timeline.sameDay') : t(sign > 0 ? 'timeline.later' : 'timeline.earlier', { span })
  const side = due => capitalised(due.dueDay ? t('timeline.anyTime', { when: when(due) }) : when(due))
  return { from: side(from), to: side(to), size }
}

function edits({ event, due, move }, scene) {
  const change = (field, label, word) =>
    event.changes[field] && {
      label,
      from: word(event.changes[field].from, dueBefore(event, due)),
      to: word(event.changes[field].to, due),
    }
  const deed = at => at && capitalised(at === ON_TIME ? t('timeline.onTime') : scene.when(at))
  return [
    change('title', t('timeline.field.title'), text => text),
    change('forWhom', t('timeline.field.forWhom'), name => name ?? t('timeline.nobody')),
    move && { label: t('timeline.field.due'), ...changeOfDue(move, scene) },
    change('leadMin', t('timeline.field.lead'), (minutes, dueThen) => capitalised(leadOf(minutes, dueThen))),
    change('doneAt', t('timeline.field.doneAt'), deed),
  ].filter(Boolean)
}

function moved({ due, move }, scene, how) {
  if (!move) return { details: [t('timeline.stillDue', { when: scene.when(due) })] }
  const { size, ...change } = changeOfDue(move, scene)
  return { changes: [change], details: [size, how] }
}

function ended({ event, due, verdict }, { between }) {
  const { span, sign } = between(due, event.at)
  if (verdict !== 'marked') return { details: [t(TIMINGS[event.kind][verdict], { span })] }
  return {
    title: t('timeline.kind.marked'),
    details: [sign > 0 ? t('timeline.afterDueDate', { span }) : t('timeline.afterReopening')],
  }
}

const KINDS = {
  created: ({ due }, { when }) => ({ details: [t('due.at', { when: when(due) })] }),
  checkin_sent: ({ event: { changes } }) => ({
    details: [changes?.fireAt && t(changes.fireAt.to ? 'timeline.held' : 'timeline.inAppOnly')],
  }),
  not_yet: ({ asksAgainAt }, { when }) => ({
    details: [
      asksAgainAt && t('timeline.askingAgain', { when: when(asksAgainAt) }),
      t('timeline.dueUnchanged'),
    ],
  }),
  rescheduled: (row, scene) => ({
    ...(!row.move && { title: t('timeline.kind.kept') }),
    ...moved(row, scene, row.event.via === 'button' && t('timeline.byHand')),
  }),
  reopened: (row, scene) => moved(row, scene, t('timeline.byReopening')),
  edited: (row, scene) => ({ changes: edits(row, scene) }),
  done: ended,
  cancelled: ended,
  note: () => ({}),
}

export function describeEvent(row, format) {
  const { kind, via, note } = row.event
  // Under an earlier day's heading, "tomorrow" would be read from that day.
  const scene = { when: format.isToday(row.at) ? format.when : format.exact, between: format.between }
  const { title = t(TITLES[kind]), changes = [], details = [] } = KINDS[kind](row, scene)
  const isReply = via === 'ai_reply'
  return {
    look: row.isInRun ? 'inRun' : kind,
    title,
    time: format.time(row.at),
    changes,
    detail: dotted(
      via === 'notification' && t('timeline.byNotification'),
      ...details,
      isReply && t('timeline.byReply'),
    ),
    note: note && isReply ? t('timeline.quoted', { text: note }) : note,
  }
}
