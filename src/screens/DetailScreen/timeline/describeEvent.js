import { withLastDate } from '../../../domain/commitment/patterns'
import { ON_TIME } from '../../../domain/commitment/state'
import { dueBefore } from '../../../domain/history/dueHistory'
import { DAY, toMs } from '../../../domain/time'
import i18n from '../../../i18n'
import { capitalised, dotted, leadOf, spanOf } from '../../../i18n/phrases'
import { repeatInWords } from '../../../i18n/repeatPhrases'
import { describeAnswerZone, describeFirstDeadline } from '../overview/describeOutcome'

const { t } = i18n

const TITLES = {
  created: 'timeline.kind.created',
  checkin_sent: 'timeline.kind.checkin',
  done: 'timeline.kind.done',
  skipped: 'timeline.kind.skipped',
  not_yet: 'timeline.kind.notYet',
  rescheduled: 'timeline.kind.rescheduled',
  cancelled: 'timeline.kind.cancelled',
  edited: 'timeline.kind.edited',
  reopened: 'timeline.kind.reopened',
  note: 'timeline.kind.note',
}

const VERDICTS = {
  done: { early: 'timeline.early', onTime: 'timeline.onTime', late: 'timeline.afterDue' },
  cancelled: { early: 'timeline.beforeDue', onTime: 'timeline.whenDue', late: 'timeline.afterDue' },
}

function describeMove({ from, to }, { when, between }) {
  const { span, sign } = between(from, to)
  const size =
    sign === 0 ? t('timeline.sameDay') : t(sign > 0 ? 'timeline.later' : 'timeline.earlier', { span })
  const inWords = due => capitalised(due.dueDay ? t('timeline.anyTime', { when: when(due) }) : when(due))
  return { from: inWords(from), to: inWords(to), size }
}

// The pattern that held with this list. A last one that has an end was taken away.
function describePatterns(patterns, format) {
  const pattern = patterns?.at(-1)
  return pattern && !pattern.endsBefore ? repeatInWords(pattern, format) : null
}

function describeEdit({ event, due, move }, format) {
  const change = (field, label, inWords) =>
    event.changes[field] && {
      label,
      from: inWords(event.changes[field].from, dueBefore(event, due)),
      to: inWords(event.changes[field].to, due),
    }
  // The two patterns count from different rounds, so only their last dates can be compared.
  const repeat = change('patterns', t('timeline.field.repeat'), patterns =>
    capitalised(describePatterns(patterns?.map(withLastDate), format) ?? t('timeline.once')),
  )
  const changes = [
    change('title', t('timeline.field.title'), text => text),
    change('forWhom', t('timeline.field.forWhom'), name => name ?? t('timeline.nobody')),
    repeat?.from !== repeat?.to && repeat,
    move && { label: t('timeline.field.due'), ...describeMove(move, format) },
    change('leadMin', t('timeline.field.lead'), (minutes, dueThen) => capitalised(leadOf(minutes, dueThen))),
  ]
  return { changes: changes.filter(Boolean) }
}

function describeNewDue({ due, move }, format, how) {
  if (!move) return { details: [t('timeline.stillDue', { when: format.when(due) })] }
  const { size, ...change } = describeMove(move, format)
  return { changes: [change], details: [size, how] }
}

function describeEnding({ outcome }, format) {
  const { kind, verdict, doneAt, afterDue } = outcome
  const span = spanOf(afterDue)
  const remark = dotted(describeFirstDeadline(outcome), describeAnswerZone(outcome, format))
  if (verdict === 'onlyMarked') {
    const timing = afterDue.count > 0 ? t('timeline.afterDueDate', { span }) : t('timeline.afterReopening')
    return { title: t('timeline.kind.marked'), details: [timing], remark }
  }
  const given =
    doneAt === ON_TIME
      ? t('timeline.youSaid')
      : doneAt && t('timeline.youDidIt', { when: format.when(doneAt) })
  return { details: [verdict !== 'notJudged' && t(VERDICTS[kind][verdict], { span }), given], remark }
}

function describeNotYet({ event, asksAgainAt }, { when }) {
  const putOffUntil = event.changes?.nextCheckinAt?.to
  // The usual 24 hours go without saying.
  const isUnusual = putOffUntil && toMs(putOffUntil) !== toMs(event.at) + DAY
  const until = asksAgainAt
    ? t('timeline.askingAgain', { when: when(asksAgainAt) })
    : isUnusual && t('timeline.putOff', { when: when(putOffUntil) })
  return { details: [until, t('timeline.dueUnchanged')] }
}

function describeReopening(row, format) {
  if (row.event.lastRound) return { title: t('timeline.kind.pauseEnded') }
  if (!row.event.round) return describeNewDue(row, format, t('timeline.byReopening'))
  return { details: [t('due.at', { when: format.when(row.due) })] }
}

const describePause = ({ lastRound }, format) => ({
  look: 'paused',
  title: t('timeline.kind.paused'),
  details: [t('timeline.skipsThrough', { date: format.exactDay({ dueDay: lastRound }) })],
})

const KINDS = {
  created: ({ event, due }, format) => ({
    details: [t('due.at', { when: format.when(due) }), describePatterns(event.changes?.patterns?.to, format)],
  }),
  checkin_sent: ({ event: { changes } }) => ({
    details: [changes?.fireAt && t(changes.fireAt.to ? 'timeline.held' : 'timeline.inAppOnly')],
  }),
  not_yet: describeNotYet,
  rescheduled: (row, format) => ({
    ...(!row.move && { title: t('timeline.kind.kept') }),
    ...describeNewDue(row, format, row.event.via === 'button' && t('timeline.byHand')),
  }),
  reopened: describeReopening,
  edited: describeEdit,
  done: describeEnding,
  skipped: ({ event }, format) => (event.lastRound ? describePause(event, format) : {}),
  cancelled: (row, format) =>
    row.event.round ? { look: 'stopped', title: t('timeline.kind.stopped') } : describeEnding(row, format),
  note: () => ({}),
}

/** An entry's note. A reply's own words are set in quotes. */
export const describeNote = ({ note, via }) =>
  note && via === 'ai_reply' ? t('timeline.quoted', { text: note }) : note

export function describeEvent(row, format) {
  const { kind, via } = row.event
  // Under an earlier day's heading, "tomorrow" would be read as the day after that one.
  const formatForEntry = { ...format, when: format.isToday(row.at) ? format.when : format.exact }
  const { details = [], ...words } = KINDS[kind](row, formatForEntry)
  return {
    look: kind,
    title: t(TITLES[kind]),
    ...words,
    detail: dotted(
      via === 'notification' && t('timeline.byNotification'),
      ...details,
      via === 'ai_reply' && t('timeline.byReply'),
    ),
    note: describeNote(row.event),
  }
}
